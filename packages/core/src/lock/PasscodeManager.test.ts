import { hash } from "node:crypto";
import {
  enterWrongPasscodes,
  launchLockApp,
  launchWithHiddenProject,
  PASSCODE,
  WRONG_PASSCODE,
} from "@joinery/test/support/launchLockApp";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { LockoutError } from "./PasscodeManager";

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

describe("storage", () => {
  it("holds a salted hash that differs between devices", async () => {
    const apps = [await launchWithHiddenProject(), await launchWithHiddenProject()];
    const [first, second] = apps.map((app) => JSON.parse(app.secureStorage.values.get("passcode")));
    expect(first.salt).toMatch(/^[0-9a-f]{32}$/);
    expect(first.hash).toBe(hash("sha256", `${first.salt}:${PASSCODE}`));
    expect(first.hash).not.toBe(second.hash);
    expect(Object.values(first)).not.toContain(PASSCODE);
  });

  it.each(["", "123", "12345", "12a4", "１２３４"])("refuses the passcode %j", async (input) => {
    const { passcodeSettings } = await launchLockApp();
    await expect(passcodeSettings.setPasscode(input)).rejects.toThrow("four digits");
  });

  it.each(["getItem", "setItem"] as const)("stays locked when %s fails", async (methodName) => {
    const app = await launchWithHiddenProject();
    vi.spyOn(app.secureStorage, methodName).mockRejectedValue(new Error("keychain error"));
    await expect(app.lock.unlockWithPasscode(PASSCODE)).rejects.toThrow("secure storage");
    expect(await enterWrongPasscodes(app, 1)).toEqual([expect.stringMatching("secure storage")]);
    expect(app.isUnlocked()).toBe(false);
  });

  it("treats a corrupt record as a forgotten passcode", async () => {
    const { lock, passcodeSettings, secureStorage, isUnlocked } = await launchWithHiddenProject();
    await secureStorage.setItem("passcode", "{");
    await expect(lock.unlockWithPasscode(PASSCODE)).rejects.toThrow("Wrong passcode");
    await passcodeSettings.setPasscode("1111", await passcodeSettings.authorizeWithScreenLock());
    await lock.unlockWithPasscode("1111");
    expect(isUnlocked()).toBe(true);
  });
});

describe("lockout", () => {
  it("refuses even the correct passcode for 60 s after 5 wrong entries", async () => {
    const app = await launchWithHiddenProject();
    expect((await enterWrongPasscodes(app, 5)).slice(2)).toEqual([
      "Wrong passcode. 2 tries left.",
      "Wrong passcode. 1 try left.",
      new LockoutError().message,
    ]);
    vi.advanceTimersByTime(59_999);
    await expect(app.lock.unlockWithPasscode(PASSCODE)).rejects.toThrow(LockoutError);
    vi.advanceTimersByTime(1);
    await app.lock.unlockWithPasscode(PASSCODE);
    expect(app.isUnlocked()).toBe(true);
  });

  it("starts again after 5 further wrong entries", async () => {
    const app = await launchWithHiddenProject();
    await enterWrongPasscodes(app, 5);
    vi.advanceTimersByTime(60_000);
    await enterWrongPasscodes(app, 4);
    expect(app.lock.getRemainingLockoutMs()).toBe(0);
    await enterWrongPasscodes(app, 1);
    expect(app.lock.getRemainingLockoutMs()).toBe(60_000);
  });

  it("accepts a correct fifth entry, which resets the count", async () => {
    const app = await launchWithHiddenProject();
    await enterWrongPasscodes(app, 4);
    await app.lock.unlockWithPasscode(PASSCODE);
    expect(await enterWrongPasscodes(app, 1)).toEqual(["Wrong passcode. 4 tries left."]);
  });

  it("keeps the attempt count and the countdown across relaunches", async () => {
    const app = await launchWithHiddenProject();
    await enterWrongPasscodes(app, 3);
    await enterWrongPasscodes(await launchLockApp(app.device), 2);
    vi.advanceTimersByTime(20_000);
    const { lock } = await launchLockApp(app.device);
    await expect(lock.unlockWithPasscode(PASSCODE)).rejects.toThrow(LockoutError);
    expect(lock.getRemainingLockoutMs()).toBe(40_000);
  });

  it("runs until 60 s after a reboot", async () => {
    vi.advanceTimersByTime(3_600_000);
    const app = await launchWithHiddenProject();
    await enterWrongPasscodes(app, 5);
    app.monotonicClock.getUptimeMs = () => 25_000;
    const { lock } = await launchLockApp(app.device);
    await expect(lock.unlockWithPasscode(PASSCODE)).rejects.toThrow(LockoutError);
    expect(lock.getRemainingLockoutMs()).toBe(35_000);
  });

  it("is not shortened by a reboot whose uptime passes the stored one", async () => {
    const app = await launchWithHiddenProject();
    app.monotonicClock.getUptimeMs = () => 30_000;
    await enterWrongPasscodes(app, 5);
    app.monotonicClock.getUptimeMs = () => 40_000;
    const { lock } = await launchLockApp(app.device);
    await expect(lock.unlockWithPasscode(PASSCODE)).rejects.toThrow(LockoutError);
    expect(lock.getRemainingLockoutMs()).toBe(50_000);
  });

  it.each([86_400_000, -86_400_000])("ignores a device clock change of %d ms", async (offsetMs) => {
    const app = await launchWithHiddenProject();
    await enterWrongPasscodes(app, 5);
    vi.setSystemTime(Date.now() + offsetMs);
    const { lock } = await launchLockApp(app.device);
    await lock.loadPasscodeStatus();
    expect(lock.getRemainingLockoutMs()).toBe(60_000);
  });

  it("counts an attempt during which the app was killed", async () => {
    const app = await launchWithHiddenProject();
    vi.spyOn(app.cryptography, "computeSha256").mockReturnValueOnce(new Promise(() => undefined));
    void app.lock.unlockWithPasscode(WRONG_PASSCODE);
    await vi.advanceTimersByTimeAsync(0);
    const messages = await enterWrongPasscodes(await launchLockApp(app.device), 1);
    expect(messages).toEqual(["Wrong passcode. 3 tries left."]);
  });

  it("counts concurrent attempts, on every path that checks the passcode", async () => {
    const { lock, passcodeSettings } = await launchWithHiddenProject();
    const results = await Promise.allSettled([
      lock.unlockWithPasscode(WRONG_PASSCODE),
      lock.unlockWithPasscode(WRONG_PASSCODE),
      passcodeSettings.authorizeWithPasscode(WRONG_PASSCODE),
      passcodeSettings.removePasscode(WRONG_PASSCODE),
      passcodeSettings.enableBiometrics(WRONG_PASSCODE),
      lock.unlockWithPasscode(PASSCODE),
      passcodeSettings.removePasscode(PASSCODE),
    ]);
    expect(results.slice(4)).toMatchObject(Array(3).fill({ reason: expect.any(LockoutError) }));
  });
});
