import { AuthClient } from "@joinery/api-client/AuthClient";
import { MediaClient } from "@joinery/api-client/MediaClient";
import { SyncClient } from "@joinery/api-client/SyncClient";
import { AccountService } from "./account/AccountService";
import { AuthGateway } from "./account/AuthGateway";
import { LocalData } from "./account/LocalData";
import { createLogger } from "./common/createLogger";
import type { BaseContext } from "./createBaseServices";

import { SessionManager } from "./session/SessionManager";
import { createPersistedStore } from "./settings/createPersistedStore";
import { MediaGarbageCollector } from "./sync/media/MediaGarbageCollector";
import { MediaTransferService } from "./sync/media/MediaTransferService";
import { RetryBackoff } from "./sync/RetryBackoff";
import { SyncRequestSender } from "./sync/SyncRequestSender";
import { SyncService } from "./sync/SyncService";
import { startSyncTriggers } from "./sync/startSyncTriggers";
import { syncMetadataSchema } from "./sync/syncMetadata";

export interface SyncServices {
  account: AccountService;
  sync: SyncService;

  /** Automatic sync and cleanup. No timer runs and no request is sent on its own before `start`. */
  syncTriggers: { start(): void; stop(): void };
}

export async function createSyncServices(context: BaseContext): Promise<SyncServices> {
  const { httpClient } = context;
  const logger = createLogger(context.logSink, "sync");
  const sessions = new SessionManager({ ...context, logger });
  const [metadataStore] = await Promise.all([
    createPersistedStore(context.settingsStorage, "sync", syncMetadataSchema),
    sessions.loadSession(),
  ]);
  context.correctedClock.offsetMs = metadataStore.getState().clockOffsetMs;

  const backoff = new RetryBackoff(context.clock);
  const dependencies = { ...context, logger, sessions, metadataStore, backoff };
  const garbageCollector = new MediaGarbageCollector(dependencies);
  const logCleanupError = (error: unknown): void => logger.warn("Cleanup failed", error);
  await garbageCollector.sweepMarkedFiles().catch(logCleanupError);

  const auth = new AuthGateway({ ...dependencies, authClient: new AuthClient(httpClient) });

  const sync = new SyncService({
    ...dependencies,
    requestSender: new SyncRequestSender({
      ...dependencies,
      syncClient: new SyncClient(httpClient, context.bodyCompressor),
    }),
    mediaTransfers: new MediaTransferService({
      ...dependencies,
      mediaClient: new MediaClient(httpClient),
    }),
  });
  const runMaintenance = (): void => {
    garbageCollector.markUnreferencedFiles().catch(logCleanupError);
    context.recovery.deleteExpiredEntries().catch(logCleanupError);
  };

  let stopTriggers: (() => void) | undefined;
  return {
    account: new AccountService({
      ...dependencies,
      auth,
      sync,
      localData: new LocalData({ ...dependencies, garbageCollector }),
    }),
    sync,

    syncTriggers: {
      start: () => {
        stopTriggers ??= startSyncTriggers({ ...dependencies, sync, runMaintenance });
      },
      stop: () => {
        stopTriggers?.();
        stopTriggers = undefined;
      },
    },
  };
}
