import { MAX_ITEM_TEXT_LENGTH, MAX_SYNC_BODY_BYTES } from "@joinery/shared/limits";
import { describe, expect, it, vi } from "vitest";
import {
  ACCOUNT_ID,
  advanceTime,
  createSyncedDevices,
  isPush,
  readItemTexts,
  syncInOrder,
} from "./createSyncFixture";
import { NETWORK_FAILURE } from "./createTransportAdapter";
import { readAllRecords, readReplacedTexts, type SyncApp } from "./launchSyncApp";

const LONG_TEXT = "語".repeat(MAX_ITEM_TEXT_LENGTH);

function failStatements({ sqlDatabase }: SyncApp, pattern: RegExp) {
  const { executeStatement } = sqlDatabase;
  return vi
    .spyOn(sqlDatabase, "executeStatement")
    .mockImplementation((sql, parameters) =>
      pattern.test(sql)
        ? Promise.reject(new Error("SQLITE_FULL"))
        : executeStatement(sql, parameters),
    );
}

describe("run", () => {
  it("pulls every page before it pushes", async () => {
    const { phone, tablet, projectId, item } = await createSyncedDevices();
    await phone.items.addItems(projectId, Array(4500).fill("text"));
    await tablet.items.updateItem(item, { text: "edited" });
    await syncInOrder(phone, tablet);
    const takeChangeCounts = (app: typeof phone) =>
      app.takeRequests().map(({ body }) => body.changes.length);
    expect(takeChangeCounts(phone)).toEqual([0, 2000, 2000, 500]);
    expect(takeChangeCounts(tablet)).toEqual([0, 0, 0, 1]);
    expect(await readItemTexts(tablet)).toHaveLength(4501);
  });

  it("keeps each request under the body limit", async () => {
    const { phone, tablet, projectId } = await createSyncedDevices([]);
    await phone.items.addItems(projectId, Array(20).fill(LONG_TEXT));
    await syncInOrder(phone, tablet);
    for (const { body } of phone.takeRequests())
      expect(Buffer.byteLength(JSON.stringify(body))).toBeLessThan(MAX_SYNC_BODY_BYTES);
    expect(await readItemTexts(tablet)).toHaveLength(20);
  });

  it("coalesces the triggers during a run into one more run", async () => {
    const { phone } = await createSyncedDevices();
    phone.setInterceptor(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    const startTimeMs = Date.now();
    for (let triggerIndex = 0; triggerIndex < 5; triggerIndex += 1) {
      void phone.sync.syncNow();
      await advanceTime(100);
    }
    await advanceTime(10_000);
    expect(phone.takeRequests().map(({ timeMs }) => timeMs - startTimeMs)).toEqual([0, 1000]);
  });

  it("commits a page's records, queue changes and cursor together or not at all", async () => {
    const { phone, tablet, item } = await createSyncedDevices();
    await tablet.items.updateItem(item, { text: "earlier" });
    await advanceTime(1000);
    await phone.items.updateItem(item, { text: "later" });
    const failure = failStatements(tablet, /^UPDATE sync_state/);
    await syncInOrder(phone, tablet);
    expect(tablet.getSyncState()).toMatchObject({ status: "error", waitingCount: 1 });
    expect(await readItemTexts(tablet)).toEqual(["earlier"]);
    expect(await readReplacedTexts(tablet)).toEqual([]);
    failure.mockRestore();
    await tablet.sync.syncNow();
    expect(await readItemTexts(tablet)).toEqual(["later"]);
  });
});

describe("enqueue", () => {
  it("keeps one entry per record, across a relaunch", async () => {
    const { phone, item, launchApp } = await createSyncedDevices();
    for (const text of ["a", "b", "c"]) await phone.items.updateItem(item, { text });
    const relaunched = await launchApp(phone.device);
    await relaunched.sync.syncNow();
    const changes = relaunched.takeRequests().flatMap(({ body }) => body.changes);
    expect(changes).toMatchObject([{ id: item.id, text: "c" }]);
  });

  it("rolls a write back when its queue entry cannot be written", async () => {
    const { phone, item } = await createSyncedDevices();
    failStatements(phone, /INTO sync_queue/);
    await expect(phone.items.updateItem(item, { text: "edited" })).rejects.toThrow("Couldn't save");
    expect(await readItemTexts(phone)).toEqual(["original"]);
  });
});

describe("dequeue", () => {
  it("keeps a record that was edited while its request was in flight", async () => {
    const { phone, item, readServerTexts } = await createSyncedDevices();
    await phone.items.updateItem(item, { text: "sent" });
    phone.setInterceptor(async (request) => {
      if (isPush(request)) await phone.items.updateItem(item, { text: "edited meanwhile" });
      return undefined;
    });
    await phone.sync.syncNow();
    expect(await readServerTexts()).toEqual(["edited meanwhile"]);
  });

  it("removes a record when its own version arrives after a lost response", async () => {
    const { phone, item, sendToServer } = await createSyncedDevices();
    await phone.items.updateItem(item, { text: "edited" });
    phone.setInterceptor((request) =>
      isPush(request) ? sendToServer(request).then(() => NETWORK_FAILURE) : undefined,
    );
    await syncInOrder(phone, phone);
    expect(phone.takeRequests().map(isPush)).toEqual([false, true, false]);
    expect(phone.getSyncState()).toMatchObject({ status: "idle", waitingCount: 0 });
    expect(await readReplacedTexts(phone)).toEqual([]);
  });

  it.each([
    { name: "an accepted record", deliveryCount: 1 },
    { name: "a winner appended for a duplicated request", deliveryCount: 2 },
  ])("keeps $name while hasMore is true, so a restore loses nothing", async ({ deliveryCount }) => {
    const { phone, tablet, projectId, item, backend, sendToServer } = await createSyncedDevices();
    await phone.items.updateItem(item, { text: "edited" });
    phone.setInterceptor(async (request) => {
      if (!isPush(request)) return undefined;
      await tablet.items.addItems(projectId, ["a", "b"]);
      await tablet.sync.syncNow();
      const snapshot = await backend.takeSnapshot(ACCOUNT_ID);
      request.body.pageSize = 1;
      if (deliveryCount > 1) await sendToServer(request);
      const response = await sendToServer(request);
      await backend.restoreSnapshot(ACCOUNT_ID, snapshot);
      phone.setInterceptor(() => NETWORK_FAILURE);
      return response;
    });
    await phone.sync.syncNow();
    phone.setInterceptor();
    await syncInOrder(phone, tablet);
    expect(await readItemTexts(tablet)).toEqual(["a", "b", "edited"]);
  });

  it("converges when the winners over a batch exceed one response", async () => {
    const { phone, tablet, projectId, itemIds } = await createSyncedDevices(Array(30).fill("text"));
    // The tablet's tombstones win its own merge, and lose on the server once they are corrected.
    tablet.clock.getTimeMs = () => Date.now() + 3_600_000;
    phone.clock.getTimeMs = () => Date.now() + 30_000;
    for (const id of itemIds) {
      await phone.items.updateItem({ id, projectId }, { text: LONG_TEXT });
      await tablet.items.deleteItem({ id, projectId });
    }
    await syncInOrder(phone, tablet);
    expect(tablet.getSyncState()).toMatchObject({ status: "idle", waitingCount: 0 });
    expect(await readAllRecords(tablet)).toEqual(await readAllRecords(phone));
  });
});
