import type { SyncRepository } from "@joinery/server/sync/SyncRepository";
import { type RecordQuotaSettings, SyncService } from "@joinery/server/sync/SyncService";
import type { SyncRequest, SyncResponse } from "@joinery/shared/syncPayloads";

export interface SyncBackendOptions extends RecordQuotaSettings {
  getTimeMs?(): number;
}

/** A sync server that is called without sockets or tokens. */
export interface SyncBackend<Snapshot = unknown> {
  /** `accountId` is a UUID; the account is created on first use. */
  handleSync(accountId: string, request: SyncRequest): Promise<SyncResponse>;
  /** Backs up one account. */
  takeSnapshot(accountId: string): Promise<Snapshot>;
  restoreSnapshot(accountId: string, snapshot: Snapshot): Promise<void>;
  stop(): Promise<void>;
}

export function createSyncService(repository: SyncRepository, options: SyncBackendOptions) {
  return new SyncService({ repository, getTimeMs: () => Date.now(), ...options });
}
