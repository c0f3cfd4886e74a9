import { inspect } from "node:util";
import { expect, it, vi } from "vitest";
import { createTestDevice } from "../support/createTestDevice";
import {
  ACCOUNT_ID,
  createSyncedDevices,
  createSyncFixture,
  EMAIL,
  isPush,
  readItemTexts,
  syncInOrder,
} from "./createSyncFixture";
import { createErrorResponse, NETWORK_FAILURE } from "./createTransportAdapter";
import { readAllRecords, type SyncApp } from "./launchSyncApp";

async function overwriteOwner({ sqlDatabase }: SyncApp) {
  await sqlDatabase.executeStatement("UPDATE sync_state SET account_id = 'other'");
  return undefined;
}

it.each([
  { input: ["not an address", "123456"], expected: "Enter an email address" },
  { input: [EMAIL, "12345"], expected: "Enter the six digits" },
] as const)("refuses $input without a request", async ({ input: [email, code], expected }) => {
  const app = await createSyncFixture().launchApp();
  await expect(app.account.signIn(email, code)).rejects.toThrow(expected);
  expect(app.takeRequests()).toEqual([]);
});

it("clears a token that survived a reinstall", async () => {
  const { phone, launchApp } = await createSyncedDevices();
  const { secureStorage } = phone.device;
  const reinstalled = await launchApp({ ...createTestDevice(), secureStorage });
  expect(secureStorage.values.size).toBe(0);
  expect(reinstalled.account.store.getState().email).toBeNull();
});

it("sends no request with a token whose account does not own the data", async () => {
  const { phone, launchApp } = await createSyncedDevices();
  await overwriteOwner(phone);
  const relaunched = await launchApp(phone.device);
  await syncInOrder(phone, relaunched);
  expect([...phone.takeRequests(), ...relaunched.takeRequests()]).toEqual([]);
  expect(relaunched.account.store.getState().email).toBeNull();
});

it("commits no response after the owner changed", async () => {
  const { phone, tablet, item } = await createSyncedDevices();
  await phone.items.updateItem(item, { text: "edited" });
  tablet.setInterceptor(() => overwriteOwner(tablet));
  await syncInOrder(phone, tablet);
  expect(await readItemTexts(tablet)).toEqual(["original"]);
});

it("stores nothing from a request that was in flight when the data was removed", async () => {
  const { phone, tablet, item } = await createSyncedDevices();
  await phone.items.updateItem(item, { text: "edited" });
  tablet.setInterceptor(async ({ url }) => {
    if (url === "/sync") await tablet.account.signOut({ removeLocalData: true });
    return undefined;
  });
  await syncInOrder(phone, tablet);
  expect(await readAllRecords(tablet)).toEqual([]);
  expect(tablet.getSyncState()).toMatchObject({ status: "idle", lastSyncAt: null });
});

it("signs out while offline", async () => {
  const { phone } = await createSyncedDevices();
  phone.setInterceptor(() => NETWORK_FAILURE);
  await phone.account.signOut();
  await syncInOrder(phone);
  expect(phone.takeRequests()).toMatchObject([{ url: "/auth/logout" }]);
});

it("launches and asks for sign-in when secure storage is unreadable", async () => {
  const { phone, launchApp } = await createSyncedDevices();
  vi.spyOn(phone.device.secureStorage, "getItem").mockRejectedValue(new Error("Keystore error"));
  const relaunched = await launchApp(phone.device);
  expect(relaunched.account.store.getState()).toMatchObject({ email: EMAIL, needsSignIn: true });
});

it("requires an unlock before a sign-in that would upload hidden projects", async () => {
  const app = await createSyncFixture().launchApp();
  await app.database.runTransaction((transaction) =>
    app.projects.insertProject(transaction, "Private", { isHidden: true }),
  );
  await expect(app.account.signIn(EMAIL, "123456")).rejects.toThrow("Unlock");
  app.lockStore.setState({ isUnlocked: true });
  expect(await app.account.signIn(EMAIL, "123456")).toBeNull();
});

it("keeps the token and user text out of logs and plain storage", async () => {
  const { phone, item } = await createSyncedDevices();
  await phone.items.updateItem(item, { text: "confidential" });
  phone.setInterceptor((request) => (isPush(request) ? createErrorResponse(500) : undefined));
  await phone.sync.syncNow();
  const output = inspect([phone.logEntries, phone.settingsStorage.values], { depth: null });
  expect(output).toContain("status=500");
  expect(output).not.toMatch(new RegExp(`confidential|${ACCOUNT_ID}`));
});
