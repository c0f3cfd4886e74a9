import { expect, it } from "vitest";
import {
  advanceTime,
  createSyncedDevices,
  createSyncFixture,
  EMAIL,
  MINUTE_MS,
  readItemTexts,
} from "./createSyncFixture";
import { NETWORK_FAILURE } from "./createTransportAdapter";
import { addImage, type SyncApp } from "./launchSyncApp";

async function startTriggers() {
  const fixture = await createSyncedDevices();
  fixture.phone.syncTriggers.start();
  await advanceTime();
  return { ...fixture, launchRequests: fixture.phone.takeRequests() };
}

it("syncs at launch", async () => {
  expect((await startTriggers()).launchRequests).toMatchObject([{ url: "/sync" }]);
});

it("syncs every five minutes in the foreground only", async () => {
  const { phone } = await startTriggers();
  const startTimeMs = Date.now();
  await advanceTime(16 * MINUTE_MS);
  phone.setForeground(false);
  await advanceTime(60 * MINUTE_MS);
  const minutes = phone.takeRequests().map(({ timeMs }) => (timeMs - startTimeMs) / MINUTE_MS);
  expect(minutes).toEqual([5, 10, 15]);
});

it.each([
  { name: "a return to the foreground", input: (app: SyncApp) => app.setForeground },
  { name: "a reconnect", input: (app: SyncApp) => app.setOnline },
])("syncs on $name", async ({ input }) => {
  const { phone } = await startTriggers();
  input(phone)(false);
  await advanceTime();
  expect(phone.takeRequests()).toEqual([]);
  input(phone)(true);
  await advanceTime();
  expect(phone.takeRequests()).toHaveLength(1);
});

it("syncs two seconds after the last local write", async () => {
  const { phone, item, readServerTexts } = await startTriggers();
  for (const text of ["first", "second"]) {
    await phone.items.updateItem(item, { text });
    await advanceTime(1999);
  }
  expect(phone.takeRequests()).toEqual([]);
  await advanceTime(1);
  expect(await readServerTexts()).toEqual(["second"]);
});

it("sends a debounced write when the app enters the background", async () => {
  const { phone, item, readServerTexts } = await startTriggers();
  await phone.items.updateItem(item, { text: "edited" });
  phone.setForeground(false);
  await advanceTime();
  expect(await readServerTexts()).toEqual(["edited"]);
});

it("does not treat a pulled change as a local write", async () => {
  const { phone, tablet, item } = await startTriggers();
  await tablet.items.updateItem(item, { text: "edited" });
  await tablet.sync.syncNow();
  await phone.sync.syncNow();
  await advanceTime(MINUTE_MS);
  expect(phone.takeRequests()).toHaveLength(1);
});

it("syncs records and media in a background task, and reports the result", async () => {
  const { phone, tablet, projectId, item, launchApp } = await createSyncedDevices();
  await phone.items.updateItem(item, { text: "edited" });
  const objectKey = await addImage(phone, projectId);
  const backgroundApp = await launchApp(phone.device);
  backgroundApp.setInterceptor(() => NETWORK_FAILURE);
  expect(await backgroundApp.sync.runBackgroundSync()).toBe(false);
  backgroundApp.setInterceptor();
  expect(await backgroundApp.sync.runBackgroundSync()).toBe(true);
  expect(await tablet.sync.runBackgroundSync()).toBe(true);
  expect(await tablet.fileStorage.readFile(objectKey)).not.toBeNull();
  expect(await readItemTexts(tablet)).toEqual(["edited"]);
});

it("sends no request while signed out, and uploads everything at the first sign-in", async () => {
  const { launchApp, readServerTexts } = createSyncFixture();
  const app = await launchApp();
  app.syncTriggers.start();
  const projectId = await app.projects.createProject("Local");
  await app.items.addItems(projectId, ["a", "b"]);
  await addImage(app, projectId);
  for (const isActive of [false, true]) {
    app.setOnline(isActive);
    app.setForeground(isActive);
  }
  await app.sync.syncNow();
  await app.sync.runBackgroundSync();
  await advanceTime(20 * MINUTE_MS);
  expect(app.takeRequests()).toEqual([]);

  await app.account.signIn(EMAIL, "123456");
  await advanceTime();
  expect(await readServerTexts()).toEqual(["a", "b"]);
  expect(app.takeRequests().at(-1)?.method).toBe("PUT");
});
