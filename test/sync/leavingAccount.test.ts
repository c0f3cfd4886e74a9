import { IncompleteSyncError } from "@joinery/core/account/AccountService";
import { createLockServices } from "@joinery/core/createAccessServices";
import { UnlockRequiredError } from "@joinery/core/projects/UnlockRequiredError";
import { describe, expect, it } from "vitest";
import { createOpenProject } from "../support/createTestDevice";
import { createLockDevice, PASSCODE } from "../support/launchLockApp";
import {
  advanceTime,
  createSyncedDevices,
  EMAIL,
  readItemTexts,
  syncInOrder,
} from "./createSyncFixture";
import { createErrorResponse, NETWORK_FAILURE } from "./createTransportAdapter";

const OTHER_EMAIL = "other@example.com";
const CODE = "123456";

/** Returns a signed-in, locked device with `PASSCODE` and one hidden project. */
async function createLockedDevice() {
  const { phone, projectId, item } = await createSyncedDevices();
  const app = { ...phone, ...createLockServices({ ...createLockDevice(), ...phone }) };
  await app.passcodeSettings.setPasscode(PASSCODE);
  await app.lock.hideProject(projectId);
  return { app, projectId, item, isUnlocked: () => app.lockStore.getState().isUnlocked };
}

describe("the removal summary", () => {
  it("reports a sync only after it has pushed the waiting changes", async () => {
    const { phone, item, readServerTexts } = await createSyncedDevices();
    await phone.items.updateItem(item, { text: "edited" });
    expect(await phone.account.summarizeRemoval()).toMatchObject({ isLossless: true });
    expect(await readServerTexts()).toEqual(["edited"]);
  });

  it.each([
    { name: "no network", input: NETWORK_FAILURE },
    { name: "a refused token", input: createErrorResponse(401) },
  ])("reports no sync with $name, although the queue is empty", async ({ input }) => {
    const { phone } = await createSyncedDevices();
    phone.setInterceptor(() => input);
    expect(await phone.account.summarizeRemoval()).toMatchObject({
      isSynced: false,
      unsyncedChangeCount: 0,
    });
  });

  it("counts a conflict, and refuses a removal that was accepted without it", async () => {
    const { phone, tablet, item } = await createSyncedDevices();
    const acceptedSummary = await phone.account.summarizeRemoval();
    await phone.items.updateItem(item, { text: "older" });
    await advanceTime(1000);
    await tablet.items.updateItem(item, { text: "newer" });
    await syncInOrder(tablet);
    await expect(phone.account.signOut({ removeLocalData: true, acceptedSummary })).rejects.toThrow(
      "Nothing was removed",
    );
    expect(await phone.account.summarizeRemoval()).toMatchObject({
      conflictCount: 1,
      isLossless: false,
    });
  });

  it("refuses a removal when the account has vanished since the summary", async () => {
    const { phone } = await createSyncedDevices();
    const acceptedSummary = await phone.account.summarizeRemoval();
    phone.setInterceptor(() => createErrorResponse(401));
    await expect(phone.account.signOut({ removeLocalData: true, acceptedSummary })).rejects.toThrow(
      "Nothing was removed",
    );
    expect(await readItemTexts(phone)).toEqual(["original"]);
  });
});

it("empties every table but the warehouse", async () => {
  const { phone } = await createSyncedDevices();
  const execute = phone.sqlDatabase.executeStatement;
  const tableNames = (
    await execute("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'")
  ).flat();
  const readFilledTableNames = async () =>
    (
      await execute(tableNames.map((name) => `SELECT '${name}' FROM ${name}`).join(" UNION "))
    ).flat();
  const filledTableNames = await readFilledTableNames();
  for (const name of tableNames.filter((other) => !filledTableNames.includes(other))) {
    const columns = await execute(`SELECT 1 FROM pragma_table_info('${name}')`);
    await execute(`INSERT INTO ${name} VALUES (${columns})`);
  }
  expect(await readFilledTableNames()).toHaveLength(tableNames.length);
  phone.lockStore.setState({ isUnlocked: true });
  await phone.account.signOut({ removeLocalData: true });
  expect(await readFilledTableNames()).toEqual(["warehouse_entries"]);
});

it("deletes nothing in another account that the local projects are added to", async () => {
  const { phone, tablet, projectId } = await createSyncedDevices();
  await phone.projects.deleteProject(projectId);
  for (const app of [tablet, phone]) {
    await (await app.account.signIn(OTHER_EMAIL, CODE))?.addLocalData();
    await syncInOrder(app, tablet);
  }
  for (const app of [tablet, phone]) expect(await readItemTexts(app)).toEqual(["original"]);
});

describe("hidden content", () => {
  it("includes an unsaved draft, which the summary counts and the removal erases", async () => {
    const { app, projectId } = await createLockedDevice();
    await app.lock.unlockWithPasscode(PASSCODE);
    const draft = app.drafts.createProjectDraft(app.projectCatalog.getProject(projectId), "title");
    await app.projects.deleteProject(projectId);
    draft.setText("private title");
    await draft.save();
    await app.sqlDatabase.executeStatement("DELETE FROM recovery_entries");
    app.lock.lockNow();
    const expected = { isSynced: true, unsavedDraftCount: 1, isLossless: false };
    expect(await app.account.summarizeRemoval()).toMatchObject(expected);
    await expect(app.account.signOut({ removeLocalData: true })).rejects.toThrow(
      UnlockRequiredError,
    );
    expect(await app.settingsStorage.getItem("drafts")).toContain("private title");

    await app.lock.unlockWithPasscode(PASSCODE);
    await app.account.signOut({ removeLocalData: true });
    await advanceTime();
    expect(app.drafts.getProjectIds()).toEqual([]);
    expect(await app.settingsStorage.getItem("drafts")).toBeNull();
  });

  it("includes the copy history of an item that moved to a hidden project", async () => {
    const { app, projectId } = await createLockedDevice();
    await app.lock.unlockWithPasscode(PASSCODE);
    const visibleProject = await createOpenProject(app, ["private text"]);
    await app.output.sendOutput(visibleProject.projectId, "clipboard");
    await app.items.moveItemToProject(visibleProject.getItems()[0], projectId);
    await app.projects.deleteProject(projectId);
    await app.sqlDatabase.executeStatement("DELETE FROM recovery_entries");
    app.lock.lockNow();
    await expect(app.account.assertCanDeleteAccount()).rejects.toThrow(UnlockRequiredError);
    await app.sqlDatabase.executeStatement("DELETE FROM copy_history");
    await expect(app.account.assertCanDeleteAccount()).resolves.toBeUndefined();
  });

  it("includes a deleted hidden project that can be restored", async () => {
    const { app, projectId } = await createLockedDevice();
    await app.lock.unlockWithPasscode(PASSCODE);
    await app.projects.deleteProject(projectId);
    await app.account.deleteAccount();
    expect(await app.account.isUnlockRequiredToSignIn()).toBe(true);
    await expect(app.account.signIn(OTHER_EMAIL, CODE)).rejects.toThrow(UnlockRequiredError);
  });

  it.each([
    { name: "removing", input: (account) => account.signOut({ removeLocalData: true }) },
    { name: "deleting the account", input: (account) => account.deleteAccount() },
    {
      name: "replacing",
      input: async (account) => (await account.signIn(OTHER_EMAIL, CODE)).confirm(),
    },
    {
      name: "adding to another account",
      input: async (account) => (await account.signIn(OTHER_EMAIL, CODE)).addLocalData(),
    },
  ])("needs an unlock before $name, and locks after it", async ({ input }) => {
    const { app, isUnlocked } = await createLockedDevice();
    await expect(input(app.account)).rejects.toThrow(UnlockRequiredError);
    expect(app.account.store.getState().email).toBe(EMAIL);
    await app.lock.unlockWithPasscode(PASSCODE);
    await input(app.account);
    expect(app.account.store.getState().ownerEmail).not.toBe(EMAIL);
    expect(isUnlocked()).toBe(false);
  });

  it("locks at a sign-out and a sign-in, but not when the session expires", async () => {
    const { app, isUnlocked } = await createLockedDevice();
    for (const changeSession of [
      () => app.account.signOut(),
      () => app.account.signIn(EMAIL, CODE),
    ]) {
      await app.lock.unlockWithPasscode(PASSCODE);
      await changeSession();
      expect(isUnlocked()).toBe(false);
    }
    await app.lock.unlockWithPasscode(PASSCODE);
    app.setInterceptor(() => createErrorResponse(401));
    await syncInOrder(app);
    expect(app.account.store.getState().needsSignIn).toBe(true);
    expect(isUnlocked()).toBe(true);
  });

  it.each([true, false])(
    "keeps the passcode for another address only if entered: %s",
    async (input) => {
      const { app, projectId } = await createLockedDevice();
      await app.lock.unlockWithPasscode(PASSCODE);
      await app.projects.setHidden(projectId, false);
      if (!input) app.lock.lockNow();
      await (await app.account.signIn(OTHER_EMAIL, CODE))?.addLocalData();
      expect(await app.lock.loadPasscodeStatus()).toMatchObject({ hasPasscode: input });
    },
  );

  it("leaves the next user neither the passcode nor biometric unlock", async () => {
    const { app } = await createLockedDevice();
    await app.passcodeSettings.enableBiometrics(PASSCODE);
    await app.lock.unlockWithPasscode(PASSCODE);
    await app.account.signOut({ removeLocalData: true });
    await app.account.signIn(OTHER_EMAIL, CODE);
    expect(app.lock.passcodeStore.getState().hasPasscode).toBe(false);
    await expect(app.lock.unlockWithPasscode(PASSCODE)).rejects.toThrow("Set a passcode first");
    expect(await app.lock.unlockWithBiometrics()).toBe(false);
  });
});

describe("deleting the account", () => {
  const isDeletion = ({ method }) => method === "DELETE";

  it("sends no deletion after a failed pull, unless the user skips the pull", async () => {
    const { phone } = await createSyncedDevices();
    phone.setInterceptor(({ url }) => (url === "/sync" ? NETWORK_FAILURE : undefined));
    const error = await phone.account.deleteAccount().catch((reason) => reason);
    expect(error).toBeInstanceOf(IncompleteSyncError);
    expect(error.message).toMatch("Couldn't reach the server.");
    expect(phone.takeRequests().filter(isDeletion)).toEqual([]);
    await phone.account.deleteAccount({ skipsSync: true });
    expect(phone.takeRequests().filter(isDeletion)).toHaveLength(1);
  });

  it("sends no deletion when canceled during the pull", async () => {
    const { phone } = await createSyncedDevices();
    const controller = new AbortController();
    phone.setInterceptor(() => void controller.abort());
    await expect(phone.account.deleteAccount({ signal: controller.signal })).rejects.toThrow(
      "wasn't deleted",
    );
    expect(phone.takeRequests().filter(isDeletion)).toEqual([]);
  });

  it.each([
    { name: "no response", input: NETWORK_FAILURE, expected: "may or may not be deleted" },
    { name: "status 504", input: createErrorResponse(504), expected: "may or may not be deleted" },
    { name: "status 429", input: createErrorResponse(429), expected: "Too many attempts" },
  ])("stays signed in after $name, and says: $expected", async ({ input, expected }) => {
    const { phone } = await createSyncedDevices();
    phone.setInterceptor((request) => (isDeletion(request) ? input : undefined));
    await expect(phone.account.deleteAccount()).rejects.toThrow(expected);
    expect(phone.account.store.getState()).toMatchObject({ email: EMAIL, ownerEmail: EMAIL });
  });
});
