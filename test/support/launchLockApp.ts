import { UserError } from "@joinery/core/common/UserError";
import { createLockServices } from "@joinery/core/createAccessServices";
import type { DeviceAuthentication } from "@joinery/platform/deviceAuthentication";
import { vi } from "vitest";

import { createTestDevice, grantPremium, launchTestApp } from "./createTestDevice";

export const PASSCODE = "2580";
export const WRONG_PASSCODE = "0000";
export const EMAIL_CODE = "123456";

export function createLockDevice() {
  return {
    ...createTestDevice(),
    monotonicClock: { getUptimeMs: () => performance.now() },
    appSwitcher: { setSnapshotObscured: vi.fn(async (_isObscured: boolean) => undefined) },
    deviceAuthentication: {
      getCapabilities: vi.fn<DeviceAuthentication["getCapabilities"]>(async () => ({
        hasScreenLock: true,
        biometricType: "faceId",
      })),
      authenticateWithBiometrics: vi.fn(async () => true),
      authenticateWithScreenLock: vi.fn(async () => true),
    },
    account: {
      store: { subscribe: vi.fn(), getState: vi.fn(), getInitialState: vi.fn(), setState: vi.fn() },
      async verifyOwnerCode(code: string) {
        if (code !== EMAIL_CODE) throw new UserError("That code is wrong.");
      },
    },
  };
}

/** Starts the lock services. Passing the result's `device` again simulates a relaunch. */
export async function launchLockApp(device = createLockDevice()) {
  const context = { ...device, ...(await launchTestApp(device)) };
  return {
    ...context,
    ...createLockServices(context),
    device,
    isUnlocked: () => context.lockStore.getState().isUnlocked,
    getVisibleTitles: () =>
      context.projectCatalog.store.getState().entries.map(({ project }) => project.title),
  };
}

/** Starts a locked premium app with `PASSCODE` and one hidden project, "Secret". */
export async function launchWithHiddenProject() {
  const app = await launchLockApp();
  grantPremium(app);
  const projectId = await app.projects.createProject("Secret");
  const { itemIds } = await app.items.addItems(projectId, ["secret text"]);
  await app.passcodeSettings.setPasscode(PASSCODE);
  await app.lock.hideProject(projectId);
  return { ...app, projectId, itemIds };
}

/** Returns the error message of each attempt. */
export async function enterWrongPasscodes(
  { lock }: Awaited<ReturnType<typeof launchLockApp>>,
  attemptCount: number,
) {
  const messages: string[] = [];
  while (messages.length < attemptCount)
    messages.push(await lock.unlockWithPasscode(WRONG_PASSCODE).catch((error) => error.message));
  return messages;
}
