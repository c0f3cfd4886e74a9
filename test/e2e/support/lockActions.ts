import type { AppDriver } from "./AppDriver";
import { grantPremium } from "./grantPremium";

export const TEST_PASSCODE = "2580";

/** Hides a project through the services, with a plan and `TEST_PASSCODE`. The app stays locked. */
export async function hideProject(app: AppDriver, projectId: string) {
  await grantPremium(app);
  await app.page.evaluate(
    async (input) => {
      const { lock, passcodeSettings } = joinery.services;
      if ((await lock.hideProject(input.projectId)) === "hidden") return;
      await passcodeSettings.setPasscode(input.passcode);
      await lock.hideProject(input.projectId);
    },
    { projectId, passcode: TEST_PASSCODE },
  );
}

/** Taps `passcode` on the keypad once the previous entry has been cleared. */
export async function enterPasscode(app: AppDriver, passcode: string) {
  await app.page.getByRole("img", { name: "0 of 4 digits entered" }).waitFor();
  for (const digit of passcode) await app.tap(digit);
}

export function unlockProjects({ page }: AppDriver) {
  return page.evaluate((code) => joinery.services.lock.unlockWithPasscode(code), TEST_PASSCODE);
}

export function setPageVisibility({ page }: AppDriver, visibilityState: "visible" | "hidden") {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

/** Keeps the app in the background for 62 s. Requires `page.clock.install`. */
export async function triggerAutoLock(app: AppDriver) {
  await setPageVisibility(app, "hidden");
  await app.page.clock.fastForward("01:02");
  await setPageVisibility(app, "visible");
}
