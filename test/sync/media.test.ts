import { expect, it, vi } from "vitest";
import {
  advanceTime,
  createSyncedDevices,
  MINUTE_MS,
  syncInOrder,
  withholdResponse,
} from "./createSyncFixture";
import { createErrorResponse, NETWORK_FAILURE } from "./createTransportAdapter";
import { addImage } from "./launchSyncApp";

it("transfers an object once, after the records", async () => {
  const { phone, tablet, projectId } = await createSyncedDevices();
  const handleDownload = vi.fn();
  tablet.mediaDownloads.subscribe(handleDownload);
  const objectKey = await addImage(phone, projectId, Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
  await syncInOrder(phone, tablet, phone, tablet);
  const takeRoutes = (app: typeof phone) =>
    app.takeRequests().map(({ method, url }) => `${method} ${url}`);
  const secondRun = ["POST /sync", "GET /missing-media"];
  expect(takeRoutes(phone)).toEqual([
    "POST /sync",
    "POST /sync",
    `PUT /media/${objectKey}`,
    ...secondRun,
  ]);
  expect(takeRoutes(tablet)).toEqual(["POST /sync", `GET /media/${objectKey}`, ...secondRun]);
  expect(await tablet.fileStorage.readFile(objectKey)).toEqual(Uint8Array.of(2, 3));
  expect(handleDownload.mock.calls).toEqual([[objectKey]]);
});

it("syncs text while an upload is stalled", async () => {
  const { phone, projectId, item, readServerTexts } = await createSyncedDevices();
  phone.setInterceptor(({ method }) => (method === "PUT" ? withholdResponse() : undefined));
  await addImage(phone, projectId);
  await syncInOrder(phone);
  await phone.items.updateItem(item, { text: "edited" });
  await syncInOrder(phone);
  expect(await readServerTexts()).toEqual(["edited"]);
  expect(phone.getSyncState()).toMatchObject({ status: "idle", waitingCount: 1 });
});

it("keeps a failed upload and its pending download across relaunches", async () => {
  const { phone, tablet, projectId, launchApp } = await createSyncedDevices();
  phone.setInterceptor(({ method }) => (method === "PUT" ? NETWORK_FAILURE : undefined));
  const objectKey = await addImage(phone, projectId);
  await syncInOrder(phone, tablet);
  expect(phone.getSyncState().mediaError).toBe(
    "Some images or audio weren't synced. Couldn't reach the server.",
  );
  expect(tablet.getSyncState()).toMatchObject({ pendingDownloadCount: 1, mediaError: null });
  expect(await tablet.fileStorage.getFileUri(objectKey)).toBeNull();
  await syncInOrder(await launchApp(phone.device), await launchApp(tablet.device));
  expect(await tablet.fileStorage.getFileUri(objectKey)).not.toBeNull();
});

it.each([
  { input: createErrorResponse(500), expected: { attemptCount: 3, message: "had a problem" } },
  { input: createErrorResponse(413), expected: { attemptCount: 2, message: "too large" } },
  {
    input: createErrorResponse(413, "quota_exceeded"),
    expected: { attemptCount: 2, message: "account is full" },
  },
])("uploads other objects when one fails with $expected.message", async ({ input, expected }) => {
  const { phone, tablet, projectId } = await createSyncedDevices();
  const failingUrl = `/media/${await addImage(phone, projectId)}`;
  const objectKey = await addImage(phone, projectId);
  phone.setInterceptor(({ url }) => (url === failingUrl ? input : undefined));
  await syncInOrder(phone, tablet);
  expect(await tablet.fileStorage.readFile(objectKey)).not.toBeNull();
  // A refused upload is retried by "Sync now", but not by an automatic run.
  await phone.sync.runBackgroundSync();
  await syncInOrder(phone);
  const attempts = phone.takeRequests().filter(({ url }) => url === failingUrl);
  expect(attempts).toHaveLength(expected.attemptCount);
  expect(phone.getSyncState().mediaError).toContain(expected.message);
});

it("asks for sign-in when a transfer gets 401", async () => {
  const { phone, projectId } = await createSyncedDevices();
  await addImage(phone, projectId);
  phone.setInterceptor(({ method }) => (method === "PUT" ? createErrorResponse(401) : undefined));
  await syncInOrder(phone);
  expect(phone.account.store.getState().needsSignIn).toBe(true);
  expect(phone.getSyncState().waitingCount).toBe(1);
});

it("does not upload an object whose record was deleted", async () => {
  const { phone, projectId } = await createSyncedDevices();
  await addImage(phone, projectId);
  await phone.projects.deleteProject(projectId);
  await syncInOrder(phone);
  expect(phone.takeRequests().map(({ url }) => url)).toEqual(["/sync", "/sync"]);
  expect(phone.getSyncState().waitingCount).toBe(0);
});

it("downloads the object of a project that was duplicated before the object arrived", async () => {
  const { phone, tablet, projectId } = await createSyncedDevices();
  const objectKey = await addImage(phone, projectId);
  tablet.setInterceptor(({ method }) => (method === "GET" ? NETWORK_FAILURE : undefined));
  await syncInOrder(phone, tablet);
  await tablet.projects.duplicateProject(projectId);
  tablet.setInterceptor();
  await syncInOrder(tablet);
  expect(await tablet.fileStorage.readFile(objectKey)).not.toBeNull();
  expect(tablet.getSyncState()).toMatchObject({ waitingCount: 0, pendingDownloadCount: 0 });
});

it("deletes only unreferenced files, at the next launch", async () => {
  const { phone, projectId, launchApp } = await createSyncedDevices();
  const sharedObjectKey = await addImage(phone, projectId);
  await phone.projects.duplicateProject(projectId);
  await addImage(phone, projectId);
  await phone.projects.deleteProject(projectId);
  const [entry] = await phone.recovery.listEntries({ cause: "deletion" });
  await phone.recovery.deleteEntries([entry.id]);
  phone.syncTriggers.start();
  await advanceTime(MINUTE_MS);
  expect(await phone.fileStorage.listFiles()).toHaveLength(2);
  await launchApp(phone.device);
  expect(await phone.fileStorage.listFiles()).toMatchObject([{ objectKey: sharedObjectKey }]);
});
