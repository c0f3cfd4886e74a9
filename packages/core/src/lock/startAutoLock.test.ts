import { launchWithHiddenProject, PASSCODE } from "@joinery/test/support/launchLockApp";
import { beforeEach, expect, it, vi } from "vitest";

let app: Awaited<ReturnType<typeof launchWithHiddenProject>>;

beforeEach(async () => {
  vi.useFakeTimers();
  app = await launchWithHiddenProject();
  await app.lock.unlockWithPasscode(PASSCODE);
  app.setForeground(false);
  return () => vi.useRealTimers();
});

it.each([
  { name: "59 s", input: { clockMs: 59_999, uptimeMs: 59_999 }, expected: true },
  { name: "60 s", input: { clockMs: 60_000, uptimeMs: 60_000 }, expected: false },
  {
    name: "an hour of device sleep",
    input: { clockMs: 3_600_000, uptimeMs: 900 },
    expected: false,
  },
  { name: "a clock set back", input: { clockMs: 5_000, uptimeMs: 30_000 }, expected: false },
])("after a suspension with $name, isUnlocked is $expected", ({ input, expected }) => {
  vi.setSystemTime(Date.now() + input.clockMs);
  app.monotonicClock.getUptimeMs = () => performance.now() + input.uptimeMs;
  app.setForeground(true);
  expect(app.isUnlocked()).toBe(expected);
});

it("locks after 60 s while the app keeps running in the background", () => {
  vi.advanceTimersByTime(60_000);
  expect(app.isUnlocked()).toBe(false);
});

it("cancels the timeout when the app returns in time", () => {
  vi.advanceTimersByTime(30_000);
  app.setForeground(true);
  vi.advanceTimersByTime(3_600_000);
  expect(app.isUnlocked()).toBe(true);
});

it("accepts a system prompt that is answered after an auto-lock", async () => {
  const { authenticateWithBiometrics, authenticateWithScreenLock } =
    app.device.deviceAuthentication;
  for (const authenticate of [authenticateWithBiometrics, authenticateWithScreenLock]) {
    authenticate.mockImplementation(async () => {
      app.setForeground(false);
      vi.advanceTimersByTime(62_000);
      app.setForeground(true);
      return true;
    });
  }
  await app.passcodeSettings.enableBiometrics(PASSCODE);
  await app.passcodeSettings.setPasscode(
    "1379",
    await app.passcodeSettings.authorizeWithScreenLock(),
  );
  expect(app.isUnlocked()).toBe(false);
  await app.lock.unlockWithBiometrics();
  expect(app.isUnlocked()).toBe(true);
});

it("locks again on return when an unlock completed in the background", async () => {
  vi.advanceTimersByTime(62_000);
  await app.lock.unlockWithPasscode(PASSCODE);
  app.setForeground(true);
  expect(app.isUnlocked()).toBe(false);
});
