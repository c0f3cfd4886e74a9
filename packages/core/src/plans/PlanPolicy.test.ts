import {
  createOpenProject,
  createTestDevice,
  grantPremium,
  launchTestApp,
  type TestApp,
} from "@joinery/test/support/createTestDevice";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

const COPY_LIMIT_ERROR = { reason: "copyLimit" };

async function copyRepeatedly(app: TestApp, copyCount: number) {
  for (let index = 0; index < copyCount; index += 1) await app.output.sendText("A", "clipboard");
}

beforeEach(() => {
  vi.stubEnv("TZ", "UTC");
  vi.useFakeTimers({ now: new Date("2027-06-10T12:00:00Z") });
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

describe("daily copy limit", () => {
  it("counts copies and shares of the output and of an item together, across a relaunch", async () => {
    const device = createTestDevice();
    const app = await launchTestApp(device);
    const { projectId, getItems } = await createOpenProject(app, ["A"]);
    for (const destination of ["clipboard", "shareSheet"] as const) {
      await app.output.sendOutput(projectId, destination);
      await app.output.sendText(await app.output.getItemOutput(getItems()[0]), destination);
    }
    const relaunchedApp = await launchTestApp(device);
    expect(relaunchedApp.planPolicy.getRemainingCopyCount()).toBe(6);
    await copyRepeatedly(relaunchedApp, 6);
    await expect(relaunchedApp.output.sendOutput(projectId, "shareSheet")).rejects.toMatchObject(
      COPY_LIMIT_ERROR,
    );
    expect([...device.copiedTexts, ...device.sharedTexts]).toHaveLength(10);
  });

  it("does not count a failed, canceled or empty copy", async () => {
    const app = await launchTestApp();
    const { projectId } = await createOpenProject(app);
    vi.spyOn(app.clipboard, "setText").mockResolvedValue(false);
    vi.spyOn(app.shareSheet, "shareText").mockResolvedValue(false);
    await expect(app.output.sendText("A", "clipboard")).rejects.toThrow("Couldn't copy");
    await expect(app.output.sendText("A", "shareSheet")).resolves.toBe(false);
    await expect(app.output.sendOutput(projectId, "clipboard")).rejects.toThrow("Select at least");
    expect(app.planPolicy.getRemainingCopyCount()).toBe(10);
  });

  it("performs only one of two rapid taps on the tenth copy", async () => {
    const app = await launchTestApp();
    const { projectId } = await createOpenProject(app, ["A"]);
    await copyRepeatedly(app, 9);
    const results = await Promise.allSettled([
      app.output.sendOutput(projectId, "clipboard"),
      app.output.sendOutput(projectId, "clipboard"),
    ]);
    expect(results).toMatchObject([{ value: true }, { reason: COPY_LIMIT_ERROR }]);
    expect(app.copiedTexts).toHaveLength(10);
  });

  it("has no limit with a plan, and leaves all free copies for the day of expiry", async () => {
    const app = await launchTestApp();
    grantPremium(app);
    await copyRepeatedly(app, 11);
    app.planPolicy.store.setState({ plan: "free" });
    expect(app.planPolicy.getRemainingCopyCount()).toBe(10);
  });

  it.each([
    { timeZone: "UTC", dayStart: "2027-06-10T00:00Z", expectedHours: 24 },
    { timeZone: "Asia/Tokyo", dayStart: "2027-12-31T00:00+09:00", expectedHours: 24 },
    { timeZone: "Asia/Kathmandu", dayStart: "2027-06-10T00:00+05:45", expectedHours: 24 },
    { timeZone: "Pacific/Kiritimati", dayStart: "2027-06-10T00:00+14:00", expectedHours: 24 },
    { timeZone: "Pacific/Pago_Pago", dayStart: "2027-06-10T00:00-11:00", expectedHours: 24 },
    { timeZone: "America/New_York", dayStart: "2027-03-14T00:00-05:00", expectedHours: 23 },
    { timeZone: "America/New_York", dayStart: "2027-11-07T00:00-04:00", expectedHours: 25 },
    { timeZone: "Australia/Lord_Howe", dayStart: "2024-10-06T00:00+10:30", expectedHours: 23.5 },
    // Santiago changes its clocks at midnight: one day repeats 23:00, and one has no 00:00.
    { timeZone: "America/Santiago", dayStart: "2024-04-06T00:00-03:00", expectedHours: 25 },
    { timeZone: "America/Santiago", dayStart: "2024-09-07T00:00-04:00", expectedHours: 24 },
  ])(
    "resets $expectedHours hours after $dayStart in $timeZone",
    async ({ timeZone, dayStart, expectedHours }) => {
      vi.stubEnv("TZ", timeZone);
      vi.setSystemTime(new Date(dayStart));
      const app = await launchTestApp();
      await copyRepeatedly(app, 10);
      vi.advanceTimersByTime(expectedHours * 3_600_000 - 1);
      await expect(copyRepeatedly(app, 1)).rejects.toMatchObject(COPY_LIMIT_ERROR);
      vi.advanceTimersByTime(1);
      await copyRepeatedly(app, 1);
      expect(app.planPolicy.getRemainingCopyCount()).toBe(9);
    },
  );

  it("does not reset when the date is set back and then forward again", async () => {
    const app = await launchTestApp();
    await copyRepeatedly(app, 9);
    vi.setSystemTime("2027-06-09T12:00:00Z");
    await copyRepeatedly(app, 1);
    expect(app.planPolicy.getRemainingCopyCount()).toBe(0);
    vi.setSystemTime("2027-06-10T12:00:00Z");
    expect(app.planPolicy.getRemainingCopyCount()).toBe(0);
  });

  it("does not reset when the time zone moves to the previous day", async () => {
    vi.stubEnv("TZ", "Pacific/Kiritimati");
    const app = await launchTestApp();
    await copyRepeatedly(app, 10);
    vi.stubEnv("TZ", "Pacific/Honolulu");
    expect(app.planPolicy.getRemainingCopyCount()).toBe(0);
  });

  it("recovers from a clock that was years ahead", async () => {
    vi.setSystemTime("2037-06-10T12:00:00Z");
    const app = await launchTestApp();
    await copyRepeatedly(app, 10);
    vi.setSystemTime("2027-06-10T12:00:00Z");
    expect(app.planPolicy.getRemainingCopyCount()).toBe(10);
  });
});
