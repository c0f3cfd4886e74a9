import { createPremiumDevice } from "./mocks/createDevice";
import { isAndroid } from "./mocks/nativeModule";
import { launchApp, takeLogMessages } from "./support/launchApp";

const PASSCODE = "2580";
const BIOMETRIC_KEY = isAndroid ? "Unlock with biometrics" : "Unlock with Face ID";

describe("lock", () => {
  async function launchWithHiddenProject() {
    const app = await launchApp(createPremiumDevice());
    const { lock, passcodeSettings, projects } = app.services;
    await passcodeSettings.setPasscode(PASSCODE);
    await passcodeSettings.enableBiometrics(PASSCODE);
    await lock.hideProject(await projects.createProject("Diary"));
    return app;
  }

  it("falls back to the keypad, and locks after a minute in the background", async () => {
    const app = await launchWithHiddenProject();
    const { device, screen } = app;
    await app.tap("Unlock hidden projects");
    await app.answerDialog(device.authentication.dialog, { success: false, error: "user_cancel" });
    expect(screen.queryByText("Diary", { includeHiddenElements: true })).toBeNull();
    for (const digit of PASSCODE) await app.tap(digit);
    await screen.findByText("Diary");
    expect(device.screenCapture.isObscured).toBe(true);

    device.setAppState("background");
    await screen.findByLabelText("Joinery is covered for privacy");
    // No timer fires in the background.
    const clockSpy = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 61_000);
    device.setAppState("active");
    clockSpy.mockRestore();
    await app.findButton("Unlock hidden projects");
    expect(screen.queryByText("Diary", { includeHiddenElements: true })).toBeNull();
    expect(device.screenCapture.isObscured).toBe(false);
  });

  it("unlocks by biometrics after a prompt that never answered", async () => {
    const app = await launchWithHiddenProject();
    const { dialog } = app.device.authentication;
    await app.tap("Unlock hidden projects");
    await app.waitFor(() => expect(dialog.isOpen()).toBe(true));
    await app.tap("Back");
    await app.tap("Unlock hidden projects");
    if (isAndroid) {
      // The automatic prompt is refused with `app_cancel`, which cancels the first one.
      await app.waitFor(() => expect(dialog.isOpen()).toBe(false));
      await app.tap(BIOMETRIC_KEY);
    }
    await app.waitFor(() => expect(dialog.requests).toHaveLength(2));
    await app.answerDialog(dialog, { success: true });
    await app.screen.findByText("Diary");
  });
});

describe("purchase", () => {
  const SUBSCRIBE_BUTTON = "Subscribe for $20 a year";

  it("grants a plan only for a completed purchase, and acknowledges it", async () => {
    const app = await launchApp();
    const { dialog, purchases } = app.device.store;
    await app.openLink("/paywall");
    for (const answer of ["canceled", "failed"]) {
      await app.tap(SUBSCRIBE_BUTTON);
      await app.answerDialog(dialog, answer);
    }
    await app.screen.findByText(/The purchase didn't go through/);
    expect(takeLogMessages()).toEqual([expect.stringContaining("The store refused")]);
    expect(app.services.planPolicy.isPremium()).toBe(false);

    await app.tap(SUBSCRIBE_BUTTON);
    await app.answerDialog(dialog, "completed");
    await app.waitFor(() => expect(app.services.planPolicy.isPremium()).toBe(true));
    expect(purchases).toMatchObject([{ isAcknowledged: true }]);
  });

  it("grants a plan when the store reports a purchase that was pending or unanswered", async () => {
    const app = await launchApp();
    const { store, events } = app.device;
    await app.openLink("/paywall");
    await app.tap(SUBSCRIBE_BUTTON);
    await app.answerDialog(store.dialog, "pending");
    await app.screen.findByText(/waiting for approval or payment/);
    // Only Google Play lists the pending purchase, so StoreKit opens a second dialog.
    await app.tap(SUBSCRIBE_BUTTON);
    await app.waitForDoubleTapTimeout();
    expect(store.dialog.isOpen()).toBe(!isAndroid);
    expect(app.services.planPolicy.isPremium()).toBe(false);

    store.completePurchase();
    events.emit("onPurchasesUpdated");
    await app.waitFor(() => expect(app.services.planPolicy.isPremium()).toBe(true));
  });
});
