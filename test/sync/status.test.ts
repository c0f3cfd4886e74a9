import { describeSyncStatus } from "@joinery/core/sync/describeSyncStatus";
import { writeCursor } from "@joinery/core/sync/syncCursor";
import type { SyncResponse } from "@joinery/shared/syncPayloads";
import { describe, expect, it } from "vitest";
import {
  createSyncedDevices,
  createSyncFixture,
  readItemTexts,
  syncInOrder,
} from "./createSyncFixture";
import { createErrorResponse, NETWORK_FAILURE, type Transport } from "./createTransportAdapter";
import { addImage, type SyncApp } from "./launchSyncApp";

function getStatus({ sync }: SyncApp) {
  const input = { ...sync.store.getState(), needsSignIn: false, isOnline: true };
  return describeSyncStatus(input, () => "just now");
}

function rewriteResponses(sendToServer: Transport, rewrite: (response: SyncResponse) => object) {
  return async (request: Parameters<Transport>[0]) => {
    const { data } = (await sendToServer(request)) as { data: SyncResponse };
    return { status: 200, data: rewrite(data) };
  };
}

it("is not up to date before the first sync", async () => {
  const app = await createSyncFixture().launchSignedInApp();
  expect(getStatus(app)).toMatchObject({ summary: "Waiting to sync", details: ["Not synced yet"] });
});

it("is never up to date while a file is waiting", async () => {
  const { phone, tablet, projectId } = await createSyncedDevices();
  await addImage(phone, projectId);
  phone.setInterceptor(({ method }) => (method === "PUT" ? NETWORK_FAILURE : undefined));
  const titles = new Set();
  tablet.sync.store.subscribe(() => titles.add(getStatus(tablet).title));
  await syncInOrder(phone, tablet);
  expect([...titles]).toEqual(["Syncing…", "Waiting for files"]);
  expect(getStatus(tablet).details).toContain("1 file to download");
  phone.setInterceptor();
  await syncInOrder(phone, tablet);
  expect(getStatus(tablet)).toMatchObject({ title: "Up to date", summary: "Synced just now" });
});

it("sends no change to an older server, and keeps the queue until it is updated", async () => {
  const { phone, projectId, item, sendToServer, readServerTexts } = await createSyncedDevices();
  await phone.items.updateItem(item, { text: "edited" });
  await addImage(phone, projectId);
  phone.setInterceptor(rewriteResponses(sendToServer, ({ protocolVersion, ...fields }) => fields));
  expect(await phone.sync.syncEverything()).toBe(false);
  expect(phone.takeRequests()).toMatchObject([{ body: { protocolVersion: 2, changes: [] } }]);
  expect(getStatus(phone).summary).toBe("The server needs an update · 3 changes waiting");
  phone.setInterceptor();
  expect(await phone.sync.syncEverything()).toBe(true);
  expect(await readServerTexts()).toEqual(["edited"]);
});

describe("a pulled record with color 8", () => {
  async function pullUnreadableRecord() {
    const fixture = await createSyncedDevices();
    const { phone, tablet, item, sendToServer } = fixture;
    tablet.setInterceptor(
      rewriteResponses(sendToServer, (response) => ({
        ...response,
        changes: response.changes.map((change) => ({ ...(change as object), color: 8 })),
      })),
    );
    for (const text of ["first", "second"]) {
      await phone.items.updateItem(item, { text });
      await syncInOrder(phone, tablet);
    }
    tablet.setInterceptor();
    return fixture;
  }

  it("is counted once, and asks for an update across relaunches", async () => {
    const { tablet, launchApp } = await pullUnreadableRecord();
    for (const app of [tablet, await launchApp(tablet.device)]) {
      expect(await app.sync.syncEverything()).toBe(false);
      expect(getStatus(app)).toMatchObject({
        summary: "Update Joinery",
        details: ["1 change needs a newer version of Joinery", "Last synced just now"],
      });
    }
  });

  it("is no longer counted when a readable version arrives", async () => {
    const { phone, tablet, item } = await pullUnreadableRecord();
    await phone.items.updateItem(item, { text: "third" });
    await syncInOrder(phone, tablet);
    expect(getStatus(tablet).title).toBe("Up to date");
  });

  it("arrives after an update has reset the cursor", async () => {
    const { tablet } = await pullUnreadableRecord();
    await tablet.database.runTransaction((transaction) => writeCursor(transaction, null));
    await syncInOrder(tablet);
    expect(await readItemTexts(tablet)).toEqual(["second"]);
    expect(getStatus(tablet).title).toBe("Up to date");
  });
});

describe("syncEverything", () => {
  it("fails when signed out", async () => {
    expect(await (await createSyncFixture().launchApp()).sync.syncEverything()).toBe(false);
  });

  it.each([
    { method: "POST", input: NETWORK_FAILURE },
    { method: "POST", input: createErrorResponse(401) },
    { method: "PUT", input: createErrorResponse(413, "quota_exceeded") },
  ])("fails when a $method gets $input", async ({ method, input }) => {
    const { phone, projectId } = await createSyncedDevices();
    await addImage(phone, projectId);
    phone.setInterceptor((request) => (request.method === method ? input : undefined));
    expect(await phone.sync.syncEverything()).toBe(false);
  });
});
