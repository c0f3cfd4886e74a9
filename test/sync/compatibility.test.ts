import type { SyncResponse } from "@joinery/shared/syncPayloads";
import { expect, it } from "vitest";
import {
  ACCOUNT_ID,
  advanceTime,
  createSyncedDevices,
  readItemTexts,
  syncInOrder,
} from "./createSyncFixture";
import { addImage, readAllRecords } from "./launchSyncApp";

it("uploads every record and media object again after a server restore", async () => {
  const { phone, tablet, projectId, item, backend } = await createSyncedDevices();
  const snapshot = await backend.takeSnapshot(ACCOUNT_ID);
  await phone.items.deleteItem(item);
  await phone.items.addItems(projectId, ["after the backup"]);
  const objectKey = await addImage(phone, projectId);
  await syncInOrder(phone);
  await backend.restoreSnapshot(ACCOUNT_ID, snapshot);
  await advanceTime(1000);
  await tablet.items.addItems(projectId, ["after the restore"]);
  phone.takeRequests();
  await syncInOrder(tablet, phone, tablet);
  expect(phone.takeRequests().at(-1)).toMatchObject({ method: "PUT", url: `/media/${objectKey}` });
  for (const app of [phone, tablet])
    expect(await readItemTexts(app)).toEqual(["after the backup", "after the restore"]);
});

it.each([
  {
    name: "only protocolVersion, serverTime and changes",
    input: ({ protocolVersion, serverTime, changes }: SyncResponse) => ({
      protocolVersion,
      serverTime,
      changes,
    }),
  },
  {
    name: "unknown fields and entity types",
    input: (response: SyncResponse) => ({
      ...response,
      protocolVersion: 3,
      changes: [
        { entityType: "tag", id: ACCOUNT_ID },
        ...response.changes.map((change) => ({ ...(change as object), isPinned: true })),
      ],
    }),
  },
])("syncs with a server that sends $name", async ({ input }) => {
  const { phone, tablet, projectId, item, sendToServer } = await createSyncedDevices();
  tablet.setInterceptor(async (request) => {
    const { data } = (await sendToServer(request)) as { data: SyncResponse };
    return { status: 200, data: input(data) };
  });
  await phone.items.updateItem(item, { text: "edited" });
  await tablet.items.addItems(projectId, ["added"]);
  await syncInOrder(phone, tablet, phone);
  expect(tablet.getSyncState()).toMatchObject({ status: "idle", waitingCount: 0 });
  expect(await readAllRecords(tablet)).toEqual(await readAllRecords(phone));
});

it("accepts records from a client that omits the field timestamps", async () => {
  const { phone, backend } = await createSyncedDevices();
  const [project, item] = await readAllRecords(phone);
  const updatedAt = new Date().toISOString();
  const changes = [
    { ...project, updatedAt, isHidden: true, isHiddenUpdatedAt: undefined },
    { ...item, updatedAt, text: "edited", textUpdatedAt: undefined },
  ];
  await backend.handleSync(ACCOUNT_ID, { since: null, changes });
  await phone.sync.syncNow();
  expect(await readAllRecords(phone)).toEqual(changes);
});
