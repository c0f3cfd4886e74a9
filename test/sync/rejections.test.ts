import { MAX_CLOCK_SKEW_MS } from "@joinery/shared/limits";
import { describe, expect, it } from "vitest";
import {
  advanceTime,
  createSyncedDevices,
  DAY_MS,
  isPush,
  readItemTexts,
  syncInOrder,
} from "./createSyncFixture";
import { readAllRecords, type SyncApp } from "./launchSyncApp";

async function readItem(app: SyncApp) {
  return (await readAllRecords(app)).find((record) => record.entityType === "item");
}

describe("clock skew", () => {
  it.each([
    { input: { text: "edited" }, expected: "2030-01-01T00:00:01.000Z" },
    { input: { color: 3 }, expected: "2030-01-01T00:00:00.000Z" },
  ])("corrects and resends a future write of $input", async ({ input, expected }) => {
    const { phone, tablet, item } = await createSyncedDevices();
    phone.clock.getTimeMs = () => Date.now() + DAY_MS;
    await phone.items.updateItem(item, input);
    await syncInOrder(phone, tablet);
    const expectedItem = { ...input, updatedAt: new Date().toISOString(), textUpdatedAt: expected };
    for (const app of [phone, tablet]) expect(await readItem(app)).toMatchObject(expectedItem);
  });

  it.each([DAY_MS, -DAY_MS])("compensates a skew of %i ms after a relaunch", async (skewMs) => {
    const { phone, item, launchApp } = await createSyncedDevices();
    phone.clock.getTimeMs = () => Date.now() + skewMs;
    await phone.sync.syncNow();
    const relaunched = await launchApp(phone.device);
    await relaunched.items.updateItem(item, { text: "edited" });
    expect((await readItem(relaunched))?.updatedAt).toBe(new Date().toISOString());
  });

  it("defers a text repair that the server keeps rejecting to the next run", async () => {
    const { phone, tablet, item } = await createSyncedDevices();
    await phone.items.updateItem(item, { text: "edited" });
    tablet.clock.getTimeMs = () => Date.now() + MAX_CLOCK_SKEW_MS;
    await tablet.items.updateItem(item, { color: 3 });
    await syncInOrder(tablet, phone);
    // The repair, its correction, which loses, and the repair of that.
    expect(phone.takeRequests().filter(isPush)).toHaveLength(3);
    await advanceTime(1000);
    await phone.sync.requestSync("scheduled");
    await tablet.sync.syncNow();
    expect(await readItemTexts(tablet)).toEqual(["edited"]);
  });
});

describe("other rejections", () => {
  async function exceedQuota() {
    const fixture = await createSyncedDevices(["original"], { maxAccountRecordCount: 2 });
    const { phone, projectId, item } = fixture;
    const { itemIds } = await phone.items.addItems(projectId, ["over quota"]);
    await phone.items.updateItem(item, { text: "edited" });
    await phone.sync.syncNow();
    phone.takeRequests();
    return { ...fixture, rejectedItem: { id: itemIds[0] as string, projectId } };
  }

  it("lists the record with its reason, and syncs the others", async () => {
    const { phone, rejectedItem, readServerTexts } = await exceedQuota();
    const message = "An item wasn't synced because your account is full.";
    expect(await readServerTexts()).toEqual(["edited"]);
    expect(phone.getSyncState()).toMatchObject({
      status: "idle",
      waitingCount: 1,
      rejectedRecords: [{ ...rejectedItem, reason: "quota_exceeded", message }],
    });
  });

  it.each([
    { input: "nothing", expected: 0 },
    { input: "an edit", expected: 1 },
    { input: "a relaunch", expected: 1 },
    { input: "Sync now", expected: 1 },
  ])("resends the record $expected times after $input", async ({ input, expected }) => {
    const { phone, rejectedItem, launchApp } = await exceedQuota();
    const app = input === "a relaunch" ? await launchApp(phone.device) : phone;
    if (input === "an edit") await app.items.updateItem(rejectedItem, { color: 1 });
    await app.sync.requestSync(input === "Sync now" ? "manual" : "scheduled");
    expect(app.takeRequests().filter(isPush)).toHaveLength(expected);
  });

  it("clears an invalid record's rejection once an edit makes it valid", async () => {
    const { phone, item } = await createSyncedDevices();
    await phone.items.updateItem(item, { color: 99 });
    await phone.sync.syncNow();
    expect(phone.getSyncState().rejectedRecords).toMatchObject([{ reason: "invalid_record" }]);
    await phone.items.updateItem(item, { color: 1 });
    await phone.sync.syncNow();
    expect(phone.getSyncState()).toMatchObject({ waitingCount: 0, rejectedRecords: [] });
  });
});
