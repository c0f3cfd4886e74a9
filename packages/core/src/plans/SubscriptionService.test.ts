import {
  createPlanDevice,
  createPurchase,
  launchPlanApp,
} from "@joinery/test/support/launchPlanApp";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { getUserMessage } from "../common/UserError";
import { computeAnnualSavingsPercent } from "./SubscriptionService";

it.each([
  { input: { monthly: 2_990_000, annual: 19_990_000 }, expected: 44 },
  { input: { monthly: 1_000_000, annual: 10_800_000 }, expected: 10 },
  { input: { monthly: 1_000_000, annual: 13_000_000 }, expected: 0 },
  { input: { annual: 13_000_000 }, expected: 0 },
])("returns $expected for $input", ({ input, expected }) => {
  const offers = Object.entries(input).map(([plan, priceMicros]) => ({ plan, priceMicros }));
  expect(computeAnnualSavingsPercent(offers)).toBe(expected);
});

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const STORE_ERROR = new Error("SERVICE_UNAVAILABLE");

async function launchSubscribedApp(durationMs = 30 * DAY_MS) {
  const device = createPlanDevice();
  const purchase = createPurchase("monthly", { expiresAtMs: Date.now() + durationMs });
  device.nativeStore.queryPurchases.mockResolvedValue([purchase]);
  const app = await launchPlanApp(device);
  expect(app.planPolicy.isPremium()).toBe(true);
  return { ...app, device };
}

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

describe("refresh", () => {
  it.each([
    { name: "a store event", trigger: (app) => app.purchaseUpdates.emit() },
    { name: "a return to the foreground", trigger: (app) => app.setForeground(true) },
    { name: "a reconnection", trigger: (app) => app.setOnline(true) },
  ])("applies a refund after $name", async ({ trigger }) => {
    const app = await launchSubscribedApp();
    app.nativeStore.queryPurchases.mockResolvedValue([]);
    trigger(app);
    await vi.advanceTimersByTimeAsync(0);
    expect(app.planPolicy.isPremium()).toBe(false);
  });

  it.each([
    { name: "ends a plan that was not renewed", input: [], expected: false },
    { name: "keeps a renewed plan", input: [createPurchase("monthly")], expected: true },
  ])("$name while the app runs", async ({ input, expected }) => {
    const app = await launchSubscribedApp(10 * MINUTE_MS);
    app.nativeStore.queryPurchases.mockResolvedValue(input);
    await vi.advanceTimersByTimeAsync(9 * MINUTE_MS);
    expect(app.nativeStore.queryPurchases).toHaveBeenCalledTimes(1);
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    expect(app.nativeStore.queryPurchases).toHaveBeenCalledTimes(2);
    expect(app.planPolicy.isPremium()).toBe(expected);
  });

  it("keeps the last known plan through a store error and a relaunch", async () => {
    const { device } = await launchSubscribedApp();
    device.nativeStore.queryPurchases.mockRejectedValue(STORE_ERROR);
    expect((await launchPlanApp(device)).planPolicy.isPremium()).toBe(true);
  });

  it.each([
    { daysPastExpiry: -1, expected: true },
    { daysPastExpiry: 29, expected: true },
    { daysPastExpiry: 31, expected: false },
  ])(
    "offline $daysPastExpiry days past the paid period, isPremium is $expected",
    async ({ daysPastExpiry, expected }) => {
      const { device } = await launchSubscribedApp(30 * DAY_MS);
      device.nativeStore.queryPurchases.mockResolvedValue([]);
      device.setOnline(false);
      vi.setSystemTime(Date.now() + (30 + daysPastExpiry) * DAY_MS);
      expect((await launchPlanApp(device)).planPolicy.isPremium()).toBe(expected);
    },
  );

  it("drops an answer that was requested before a purchase", async () => {
    const app = await launchPlanApp();
    const staleAnswer = Promise.withResolvers<[]>();
    app.nativeStore.queryPurchases.mockReturnValueOnce(staleAnswer.promise);
    const refresh = app.subscription.refreshEntitlement();
    await app.subscription.purchasePlan("annual");
    staleAnswer.resolve([]);
    await refresh;
    expect(app.planPolicy.store.getState().plan).toBe("annual");
  });

  it("launches without waiting for the store", async () => {
    const device = createPlanDevice();
    device.nativeStore.queryPurchases.mockReturnValue(Promise.withResolvers<[]>().promise);
    expect((await launchPlanApp(device)).planPolicy.isPremium()).toBe(false);
  });
});

describe("user requests", () => {
  it("restores a plan that the store finds", async () => {
    const app = await launchPlanApp();
    app.nativeStore.queryPurchases.mockResolvedValue([createPurchase("annual")]);
    await app.subscription.restorePurchases();
    expect(app.planPolicy.store.getState().plan).toBe("annual");
  });

  it("refuses to restore offline, and keeps the plan", async () => {
    const app = await launchSubscribedApp();
    app.nativeStore.queryPurchases.mockResolvedValue([]);
    app.setOnline(false);
    await expect(app.subscription.restorePurchases()).rejects.toThrow("You're offline");
    expect(app.planPolicy.isPremium()).toBe(true);
  });

  it.each(["pending", "canceled"] as const)("grants nothing for a %s purchase", async (status) => {
    const app = await launchPlanApp();
    app.nativeStore.launchPurchase.mockResolvedValue({ status, purchases: [] });
    expect(await app.subscription.purchasePlan("annual")).toEqual({ status });
    expect(app.planPolicy.isPremium()).toBe(false);
  });

  it.each([
    { input: "queryOffers", sendRequest: (subscription) => subscription.listOffers() },
    { input: "queryOffers", sendRequest: (subscription) => subscription.purchasePlan("annual") },
    { input: "queryPurchases", sendRequest: (subscription) => subscription.restorePurchases() },
  ])(
    "fails after 10 s without an answer to $input, and can retry",
    async ({ input, sendRequest }) => {
      const { subscription, nativeStore } = await launchPlanApp();
      nativeStore[input].mockReturnValueOnce(Promise.withResolvers().promise);
      const result = sendRequest(subscription).catch(getUserMessage);
      await vi.advanceTimersByTimeAsync(10_000);
      expect(await result).toMatch("Check your connection");
      await expect(sendRequest(subscription)).resolves.toBeDefined();
    },
  );

  it("grants nothing when the store is unavailable", async () => {
    const { subscription, planPolicy, nativeStore } = await launchPlanApp();
    for (const method of Object.values(nativeStore)) method.mockRejectedValue(STORE_ERROR);
    await subscription.refreshEntitlement();
    await expect(subscription.listOffers()).rejects.toThrow("Couldn't reach the store");
    await expect(subscription.restorePurchases()).rejects.toThrow("Couldn't reach the store");
    await expect(subscription.purchasePlan("annual")).rejects.toThrow("didn't go through");
    expect(planPolicy.isPremium()).toBe(false);
  });
});
