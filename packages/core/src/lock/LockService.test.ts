import { grantPremium } from "@joinery/test/support/createTestDevice";
import {
  enterWrongPasscodes,
  launchLockApp,
  launchWithHiddenProject,
  PASSCODE,
} from "@joinery/test/support/launchLockApp";
import { describe, expect, it } from "vitest";

describe("hiding", () => {
  it("needs a plan, and then a passcode", async () => {
    const app = await launchLockApp();
    const projectId = await app.projects.createProject("Secret");
    await expect(app.lock.hideProject(projectId)).rejects.toMatchObject({ reason: "hiding" });
    grantPremium(app);
    expect(await app.lock.hideProject(projectId)).toBe("passcodeRequired");
    expect(app.getVisibleTitles()).toEqual(["Secret"]);
  });

  it("shows a hidden project from an unlock until Lock now or a relaunch", async () => {
    const app = await launchWithHiddenProject();
    expect(app.getVisibleTitles()).toEqual([]);
    await app.lock.unlockWithPasscode(PASSCODE);
    expect(app.getVisibleTitles()).toEqual(["Secret"]);
    expect((await launchLockApp(app.device)).getVisibleTitles()).toEqual([]);
    app.lock.lockNow();
    expect(app.getVisibleTitles()).toEqual([]);
  });

  it.each(
    Object.entries({
      sendOutput: ({ output, projectId }) => output.sendOutput(projectId, "clipboard"),
      readSummary: ({ projects, projectId }) => projects.readSummary(projectId),
      setHidden: ({ projects, projectId }) => projects.setHidden(projectId, false),
      setPreviewStyle: ({ projects, projectId }) => projects.setPreviewStyle(projectId, "B"),
      duplicateProject: ({ projects, projectId }) => projects.duplicateProject(projectId),
      deleteProject: ({ projects, projectId }) => projects.deleteProject(projectId),
      moveItemToProject: async ({ items, projects, projectId, itemIds }) =>
        items.moveItemToProject({ id: itemIds[0], projectId }, await projects.createProject("X")),
    }),
  )("refuses %s while locked", async (_name, callService) => {
    const app = await launchWithHiddenProject();
    await expect(callService(app)).rejects.toThrow("This project is no longer available.");
  });

  it("after expiry, stays hidden and can be unlocked and unhidden, but hides nothing else", async () => {
    const { lock, projects, planPolicy, projectId, getVisibleTitles } =
      await launchWithHiddenProject();
    planPolicy.store.setState({ plan: "free" });
    expect(getVisibleTitles()).toEqual([]);
    await lock.unlockWithPasscode(PASSCODE);
    await expect(projects.duplicateProject(projectId)).rejects.toMatchObject({ reason: "hiding" });
    await projects.setHidden(projectId, false);
    lock.lockNow();
    expect(getVisibleTitles()).toEqual(["Secret"]);
    await expect(projects.setHidden(projectId, true)).rejects.toMatchObject({ reason: "hiding" });
  });
});

describe("biometric unlock", () => {
  it("is off until the passcode enables it, and then resets the attempt count", async () => {
    const app = await launchWithHiddenProject();
    expect(await app.lock.unlockWithBiometrics()).toBe(false);
    await app.passcodeSettings.enableBiometrics(PASSCODE);
    const relaunchedApp = await launchLockApp(app.device);
    await enterWrongPasscodes(relaunchedApp, 4);
    expect(await relaunchedApp.lock.unlockWithBiometrics()).toBe(true);
    expect(relaunchedApp.getVisibleTitles()).toEqual(["Secret"]);
    expect(await enterWrongPasscodes(relaunchedApp, 1)).toEqual(["Wrong passcode. 4 tries left."]);
  });

  it.each([
    { name: "a denial", input: (prompt) => prompt.mockResolvedValue(false) },
    { name: "an error", input: (prompt) => prompt.mockRejectedValue(new Error("no activity")) },
  ])("falls back to the passcode after $name", async ({ input }) => {
    const app = await launchWithHiddenProject();
    await app.passcodeSettings.enableBiometrics(PASSCODE);
    input(app.device.deviceAuthentication.authenticateWithBiometrics);
    expect(await app.lock.unlockWithBiometrics()).toBe(false);
    expect(app.isUnlocked()).toBe(false);
    await app.lock.unlockWithPasscode(PASSCODE);
    expect(app.isUnlocked()).toBe(true);
  });

  it.each([
    { name: "during a lockout", input: (app) => enterWrongPasscodes(app, 5) },
    { name: "once disabled", input: (app) => app.passcodeSettings.disableBiometrics() },
    { name: "without a passcode", input: (app) => app.passcodeSettings.removePasscode(PASSCODE) },
  ])("does not prompt $name", async ({ input }) => {
    const app = await launchWithHiddenProject();
    await app.passcodeSettings.enableBiometrics(PASSCODE);
    await input(app);
    expect(await app.lock.unlockWithBiometrics()).toBe(false);
    expect(app.device.deviceAuthentication.authenticateWithBiometrics).not.toHaveBeenCalled();
  });
});
