import { randomBytes } from "node:crypto";
import { readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { createHttpClient } from "@joinery/api-client/createHttpClient";
import { MediaClient } from "@joinery/api-client/MediaClient";
import { afterAll, expect, it } from "vitest";
import { putMedia } from "../servers/apiRequests";
import { startTestServer } from "../servers/startTestServer";
import { createTestDevice } from "../support/createTestDevice";
import { addImage, launchSyncApp, readAllRecords } from "./launchSyncApp";

const server = await startTestServer();
afterAll(server.stop);

async function launchSignedInApp(email: string) {
  const app = await launchSyncApp({ ...createTestDevice(), apiUrl: server.url });
  await server.resetRateLimits();
  await app.account.requestSignInCode(email);
  await app.account.signIn(email, server.smtpServer.readCode(email));
  return app;
}

it("syncs compressed pushes and ranged downloads unchanged", async () => {
  const phone = await launchSignedInApp("transfer@example.com");
  const tablet = await launchSignedInApp("transfer@example.com");
  const projectId = await phone.projects.createProject("Shared");
  await phone.items.addItems(projectId, Array(5).fill("東京😀\uFEFF".repeat(20_000)));
  const bytes = randomBytes(500_000);
  const objectKey = await addImage(phone, projectId, bytes);
  for (const app of [phone, tablet]) expect(await app.sync.syncEverything()).toBe(true);
  expect(await readAllRecords(tablet)).toEqual(await readAllRecords(phone));
  expect(bytes.equals(await tablet.fileStorage.readFile(objectKey))).toBe(true);
});

it("does not mix the versions of an object that is replaced between two ranges", async () => {
  const account = await server.signIn();
  const replacement = randomBytes(500_000);
  await putMedia(account, "photo.jpg", randomBytes(500_000));
  const httpClient = createHttpClient(server.url);
  httpClient.interceptors.response.use(async (response) => {
    if (response.status === 206) await putMedia(account, "photo.jpg", replacement);
    return response;
  });
  const bytes = await new MediaClient(httpClient).downloadObject("photo.jpg", account);
  expect(replacement.equals(bytes)).toBe(true);
});

it("uploads a photo again when a restored backup has its record but not its upload", async () => {
  const phone = await launchSignedInApp("restore@example.com");
  const objectKey = await addImage(phone, await phone.projects.createProject("Shared"));
  await phone.sync.syncEverything();
  await server.database.pool.query("DELETE FROM media_objects WHERE key = $1", [objectKey]);
  for (const name of await readdir(server.mediaDirectory))
    if (name !== "tmp") await rm(join(server.mediaDirectory, name), { recursive: true });

  const tablet = await launchSignedInApp("restore@example.com");
  await tablet.sync.runBackgroundSync();
  expect(tablet.sync.store.getState().pendingDownloadCount).toBe(1);
  for (const app of [phone, tablet]) await app.sync.runBackgroundSync();
  expect(await tablet.fileStorage.readFile(objectKey)).toEqual(Uint8Array.of(1, 2, 3));
});
