import type { Item } from "@joinery/shared/records";
import { onTestFinished, vi } from "vitest";
import { createInMemorySyncServer } from "../servers/createInMemorySyncServer";
import type { SyncBackendOptions } from "../servers/SyncBackend";
import { createTestDevice } from "../support/createTestDevice";
import { createBackendTransport } from "./createBackendTransport";
import type { TransportRequest, TransportResponse } from "./createTransportAdapter";
import { deriveUuid } from "./deriveUuid";
import { launchSyncApp, readAllRecords, type SyncApp } from "./launchSyncApp";

export const EMAIL = "user@example.com";
export const ACCOUNT_ID = deriveUuid(EMAIL);
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** A result of undefined passes the request on to the server. */
type Interceptor = (
  request: TransportRequest,
) => TransportResponse | undefined | Promise<TransportResponse | undefined>;

export function isPush(request: TransportRequest) {
  return request.body?.changes?.length > 0;
}

export function withholdResponse() {
  return new Promise<never>(() => {});
}

export async function advanceTime(durationMs = 0) {
  await vi.advanceTimersByTimeAsync(durationMs);
}

/** Runs "Sync now" on each of `apps` in turn, and waits for its media transfers. */
export async function syncInOrder(...apps: SyncApp[]) {
  for (const app of apps) {
    await app.sync.syncNow();
    await advanceTime();
  }
}

function selectTexts(records: readonly unknown[]) {
  return (records as Item[])
    .filter(({ entityType, deleted }) => entityType === "item" && !deleted)
    .map(({ text }) => text)
    .sort();
}

export async function readItemTexts(app: SyncApp) {
  return selectTexts(await readAllRecords(app));
}

/** Installs fake timers for the current test, and creates an in-memory server. */
export function createSyncFixture(backendOptions?: SyncBackendOptions) {
  vi.useFakeTimers({ now: Date.UTC(2030, 0, 1) });
  onTestFinished(() => void vi.useRealTimers().restoreAllMocks());
  const backend = createInMemorySyncServer(backendOptions);
  const sendToServer = createBackendTransport(backend);

  async function launchApp(device = createTestDevice()) {
    const requests: (TransportRequest & { timeMs: number })[] = [];
    let interceptor: Interceptor | undefined;
    const app = await launchSyncApp(device, async (request) => {
      requests.push({ ...request, timeMs: Date.now() });
      return (await interceptor?.(request)) ?? sendToServer(request);
    });
    return {
      ...app,
      /** Returns the requests since the previous call. */
      takeRequests: () => requests.splice(0),
      getSyncState: app.sync.store.getState,
      setInterceptor(nextInterceptor?: Interceptor) {
        interceptor = nextInterceptor;
      },
    };
  }

  async function launchSignedInApp(device = createTestDevice()) {
    const app = await launchApp(device);
    await app.account.signIn(EMAIL, "123456");
    app.takeRequests();
    return app;
  }

  async function readServerTexts(accountId = ACCOUNT_ID) {
    return selectTexts((await backend.handleSync(accountId, { since: null, changes: [] })).changes);
  }

  return { backend, sendToServer, launchApp, launchSignedInApp, readServerTexts };
}

/** Creates two devices that have synced one project. `item` holds the first of `texts`. */
export async function createSyncedDevices(texts = ["original"], options?: SyncBackendOptions) {
  const fixture = createSyncFixture(options);
  const phone = await fixture.launchSignedInApp();
  const tablet = await fixture.launchSignedInApp();
  const projectId = await phone.projects.createProject("Shared");
  const { itemIds } = await phone.items.addItems(projectId, texts);
  await syncInOrder(phone, tablet);
  await advanceTime(1000);
  phone.takeRequests();
  tablet.takeRequests();
  const item = { id: itemIds[0] as string, projectId };
  return { ...fixture, phone, tablet, projectId, itemIds, item };
}
