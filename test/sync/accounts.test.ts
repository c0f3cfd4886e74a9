import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from "vitest";
import { createUniqueEmail, pullAllRecords } from "../servers/apiRequests";
import { startTestServer, type TestServer } from "../servers/startTestServer";
import { createTestDevice } from "../support/createTestDevice";
import { readItemTexts } from "./createSyncFixture";
import { addImage, launchSyncApp, readAllRecords, type SyncApp } from "./launchSyncApp";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.resetRateLimits());
afterAll(() => server.stop());

function launchApp(device = createTestDevice()) {
  return launchSyncApp({ ...device, apiUrl: server.url });
}

async function signIn({ account }: SyncApp, email: string) {
  await account.requestSignInCode(email);
  return account.signIn(email, server.smtpServer.readCode(email.trim().toLowerCase()));
}

async function launchSyncedApp(email = createUniqueEmail()) {
  const app = await launchApp();
  await signIn(app, email);
  expect(await app.sync.runBackgroundSync()).toBe(true);
  return app;
}

async function createAccountWithData() {
  const email = createUniqueEmail();
  const app = await launchSyncedApp(email);
  const projectId = await app.projects.createProject("Project");
  await app.items.addItems(projectId, ["synced"]);
  const objectKey = await addImage(app, projectId);
  expect(await app.sync.runBackgroundSync()).toBe(true);
  return { app, email, projectId, objectKey };
}

async function countSessions(email: string) {
  const { rowCount } = await server.database.pool.query(
    "SELECT FROM sessions JOIN accounts ON accounts.id = account_id WHERE email = $1",
    [email],
  );
  return rowCount;
}

describe("sign-in", () => {
  it("treats an address with other case and spaces as the same owner", async () => {
    const { app, email } = await createAccountWithData();
    await app.account.signOut();
    expect(await signIn(app, ` ${email.toUpperCase()} `)).toBeNull();
    expect(app.account.store.getState().email).toBe(email);
  });

  it("stays signed out after a wrong code", async () => {
    const { account } = await launchApp();
    await expect(account.signIn(createUniqueEmail(), "123456")).rejects.toThrow("code is wrong");
    expect(account.store.getState()).toMatchObject({ email: null, ownerEmail: null });
  });

  it("says how long to wait after too many codes", async () => {
    const { account } = await launchApp();
    const email = createUniqueEmail();
    for (let index = 0; index < 5; index += 1) await account.requestSignInCode(email);
    await expect(account.requestSignInCode(email)).rejects.toThrow(/Try again in \d+ (hour|min)/);
  });

  it("verifies an owner code without starting a session", async () => {
    const { app, email } = await createAccountWithData();
    await app.account.signOut();
    await app.account.requestOwnerCode();
    await app.account.verifyOwnerCode(server.smtpServer.readCode(email));
    expect(app.account.store.getState().email).toBeNull();
    await vi.waitUntil(async () => (await countSessions(email)) === 0, 10_000);
  });
});

describe("sign-out", () => {
  it("revokes the token, and keeps the data and the queue for the next sign-in", async () => {
    const { app, email, projectId } = await createAccountWithData();
    await app.account.signOut();
    await vi.waitUntil(async () => (await countSessions(email)) === 0, 10_000);
    await app.items.addItems(projectId, ["unsynced"]);
    const relaunched = await launchApp(app.device);
    expect(relaunched.account.store.getState()).toMatchObject({ email: null, ownerEmail: email });
    await signIn(relaunched, email);
    await relaunched.sync.syncNow();
    expect(await readItemTexts(await launchSyncedApp(email))).toEqual(["synced", "unsynced"]);
  });

  it("removes the local data on request, and leaves the server's", async () => {
    const { app, email, objectKey } = await createAccountWithData();
    await app.account.signOut({ removeLocalData: true });
    expect(await readAllRecords(app)).toEqual([]);
    expect(await app.fileStorage.listFiles()).toEqual([]);
    expect(app.projectCatalog.store.getState().entries).toEqual([]);
    await signIn(app, email);
    await app.sync.runBackgroundSync();
    expect(await readItemTexts(app)).toEqual(["synced"]);
    expect(await app.fileStorage.readFile(objectKey)).toEqual(Uint8Array.of(1, 2, 3));
  });
});

describe("signing in with another address", () => {
  async function startAccountSwitch() {
    const { app, email, projectId } = await createAccountWithData();
    await app.account.signOut();
    await app.items.addItems(projectId, ["unsynced 1", "unsynced 2"]);
    const otherAccount = await server.signIn();
    return { app, email, otherAccount, accountSwitch: await signIn(app, otherAccount.email) };
  }

  it("states the number of unsynced changes, and changes nothing when canceled", async () => {
    const { app, email, otherAccount, accountSwitch } = await startAccountSwitch();
    expect(accountSwitch).toMatchObject({ ownerEmail: email, unsyncedChangeCount: 2 });
    await app.sync.syncNow();
    accountSwitch?.cancel();
    expect(app.account.store.getState()).toMatchObject({ email: null, ownerEmail: email });
    expect(await readItemTexts(app)).toHaveLength(3);
    expect(await pullAllRecords(otherAccount)).toEqual([]);
  });

  it("replaces the local data when confirmed, and uploads none of it", async () => {
    const { app, otherAccount, accountSwitch } = await startAccountSwitch();
    await accountSwitch?.confirm();
    expect(await app.sync.runBackgroundSync()).toBe(true);
    expect(app.account.store.getState().email).toBe(otherAccount.email);
    expect(await readAllRecords(app)).toEqual([]);
    expect(await pullAllRecords(otherAccount)).toEqual([]);
  });

  it("adds the local projects on request, and leaves the first account as it was", async () => {
    const { app, email, otherAccount, accountSwitch } = await startAccountSwitch();
    await accountSwitch?.addLocalData();
    expect(await app.sync.runBackgroundSync()).toBe(true);
    const reader = await launchSyncedApp(otherAccount.email);
    expect(await readItemTexts(reader)).toEqual(["synced", "unsynced 1", "unsynced 2"]);
    expect(await reader.fileStorage.listFiles()).toHaveLength(1);
    expect(await readItemTexts(await launchSyncedApp(email))).toEqual(["synced"]);
  });
});

describe("account deletion", () => {
  it("leaves the local data unowned, so that any account can adopt it", async () => {
    const { app, objectKey } = await createAccountWithData();
    await app.account.deleteAccount();
    expect(app.account.store.getState()).toMatchObject({ email: null, ownerEmail: null });
    const otherEmail = createUniqueEmail();
    expect(await signIn(app, otherEmail)).toBeNull();
    await app.sync.runBackgroundSync();
    const reader = await launchSyncedApp(otherEmail);
    expect(await readItemTexts(reader)).toEqual(["synced"]);
    expect(await reader.fileStorage.readFile(objectKey)).not.toBeNull();
  });

  it("first pulls the records and files that only the server has", async () => {
    const { email, objectKey } = await createAccountWithData();
    const app = await launchApp();
    await signIn(app, email);
    await app.account.deleteAccount();
    expect(await readItemTexts(app)).toEqual(["synced"]);
    expect(await app.fileStorage.readFile(objectKey)).toEqual(Uint8Array.of(1, 2, 3));
    expect(await countSessions(email)).toBe(0);
  });

  it("warns another device, whose queue is empty, before it switches accounts", async () => {
    const { app, email } = await createAccountWithData();
    await (await launchSyncedApp(email)).account.deleteAccount();
    const expected = { isSynced: false, unsyncedChangeCount: 0 };
    expect(await app.account.summarizeRemoval()).toMatchObject(expected);
    expect(await signIn(app, createUniqueEmail())).toMatchObject(expected);
  });

  it("asks before uploading when the same address has a new account id", async () => {
    const { app, email } = await createAccountWithData();
    await (await launchSyncedApp(email)).account.deleteAccount();
    await app.sync.syncNow();
    expect(app.account.store.getState().needsSignIn).toBe(true);
    const accountSwitch = await signIn(app, email);
    expect(accountSwitch).toMatchObject({ ownerEmail: email, nextEmail: email });
    await app.sync.runBackgroundSync();
    const reader = await launchSyncedApp(email);
    expect(await readAllRecords(reader)).toEqual([]);

    await accountSwitch?.addLocalData();
    for (const { sync } of [app, reader]) await sync.runBackgroundSync();
    expect(await readItemTexts(reader)).toEqual(["synced"]);
    expect(await readAllRecords(reader)).toEqual(await readAllRecords(app));
  });
});
