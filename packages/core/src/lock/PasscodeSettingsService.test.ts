import { grantPremium } from "@joinery/test/support/createTestDevice";
import {
  EMAIL_CODE,
  enterWrongPasscodes,
  launchLockApp,
  launchWithHiddenProject,
  PASSCODE,
  WRONG_PASSCODE,
} from "@joinery/test/support/launchLockApp";
import { describe, expect, it } from "vitest";

import { AuthorizationRequiredError } from "./PasscodeSettingsService";

const NEW_PASSCODE = "1379";

/** The state of a second device after its first sync. */
async function launchWithoutPasscode() {
  const app = await launchLockApp();
  grantPremium(app);
  await app.projects.setHidden(await app.projects.createProject("Secret"), true);
  return app;
}

async function launchInLockout() {
  const app = await launchWithHiddenProject();
  await enterWrongPasscodes(app, 5);
  return app;
}

it("changes the passcode only with the current one", async () => {
  const { lock, passcodeSettings } = await launchWithHiddenProject();
  await expect(passcodeSettings.authorizeWithPasscode(WRONG_PASSCODE)).rejects.toThrow("Wrong");
  const authorization = await passcodeSettings.authorizeWithPasscode(PASSCODE);
  await passcodeSettings.setPasscode(NEW_PASSCODE, authorization);
  await expect(lock.unlockWithPasscode(PASSCODE)).rejects.toThrow("Wrong passcode");
  await expect(lock.unlockWithPasscode(NEW_PASSCODE)).resolves.toBeUndefined();
});

it("removes the passcode only with the current one, and keeps projects hidden", async () => {
  const { lock, passcodeSettings, getVisibleTitles } = await launchWithHiddenProject();
  await lock.unlockWithPasscode(PASSCODE);
  await expect(passcodeSettings.removePasscode(WRONG_PASSCODE)).rejects.toThrow("Wrong passcode");
  await passcodeSettings.removePasscode(PASSCODE);
  expect(await lock.loadPasscodeStatus()).toMatchObject({ hasPasscode: false });
  expect(getVisibleTitles()).toEqual([]);
  await expect(lock.unlockWithPasscode(PASSCODE)).rejects.toThrow("Set a passcode first");
});

it.each([
  { name: "a lock", input: (app) => app.lock.lockNow() },
  {
    name: "one use",
    input: (app, authorization) => app.passcodeSettings.setPasscode(PASSCODE, authorization),
  },
])("revokes an authorization after $name", async ({ input }) => {
  const app = await launchWithHiddenProject();
  const authorization = await app.passcodeSettings.authorizeWithPasscode(PASSCODE);
  await input(app, authorization);
  await expect(app.passcodeSettings.setPasscode(NEW_PASSCODE, authorization)).rejects.toThrow(
    AuthorizationRequiredError,
  );
});

describe.each([
  { name: "a first passcode on a device with hidden projects", launchApp: launchWithoutPasscode },
  { name: "the reset of a forgotten passcode", launchApp: launchInLockout },
])("$name", ({ launchApp }) => {
  it("is refused without the owner's authentication", async () => {
    const { passcodeSettings, device } = await launchApp();
    device.deviceAuthentication.authenticateWithScreenLock.mockResolvedValue(false);
    await expect(passcodeSettings.authorizeWithEmailCode("000000")).rejects.toThrow("wrong");
    const deniedResult = await passcodeSettings.authorizeWithScreenLock();
    for (const authorization of [undefined, deniedResult, Symbol("PasscodeAuthorization")]) {
      await expect(passcodeSettings.setPasscode(NEW_PASSCODE, authorization)).rejects.toThrow(
        AuthorizationRequiredError,
      );
    }
  });

  it.each([
    { method: "the screen lock", input: (settings) => settings.authorizeWithScreenLock() },
    { method: "an emailed code", input: (settings) => settings.authorizeWithEmailCode(EMAIL_CODE) },
  ])("is allowed after $method", async ({ input }) => {
    const { lock, passcodeSettings, getVisibleTitles } = await launchApp();
    await passcodeSettings.setPasscode(NEW_PASSCODE, await input(passcodeSettings));
    await lock.unlockWithPasscode(NEW_PASSCODE);
    expect(getVisibleTitles()).toEqual(["Secret"]);
  });
});

it("does not accept the prompt of a device that has no screen lock", async () => {
  const { passcodeSettings, device } = await launchWithHiddenProject();
  const capabilities = { hasScreenLock: false, biometricType: null };
  device.deviceAuthentication.getCapabilities.mockResolvedValue(capabilities);
  expect(await passcodeSettings.authorizeWithScreenLock()).toBeNull();
});

it("requires authorization while a deleted hidden project can be restored", async () => {
  const { lock, passcodeSettings, projects, recovery, lockStore, projectId } =
    await launchWithHiddenProject();
  await lock.unlockWithPasscode(PASSCODE);
  await projects.deleteProject(projectId);
  await passcodeSettings.removePasscode(PASSCODE);
  expect(await passcodeSettings.isAuthorizationRequired()).toBe(true);
  lockStore.setState({ isUnlocked: true });
  const [entry] = await recovery.listEntries({ cause: "deletion" });
  await recovery.deleteEntries([entry.id]);
  lockStore.setState({ isUnlocked: false });
  expect(await passcodeSettings.isAuthorizationRequired()).toBe(false);
});
