import { createPlanDevice, createPurchase } from "@joinery/test/support/launchPlanApp";
import { describe, expect, it } from "vitest";
import { PRODUCT_IDS, StoreBilling } from "./StoreBilling";

const FREE = { plan: "free", expiresAt: null };

function createBilling() {
  const { nativeStore, logSink } = createPlanDevice();
  return { nativeStore, billing: new StoreBilling(nativeStore, logSink) };
}

describe("entitlement", () => {
  it.each([
    { name: "no purchase", input: [], expected: FREE },
    {
      name: "a Google Play purchase, which has no expiry date",
      input: [createPurchase("monthly")],
      expected: { plan: "monthly", expiresAt: null },
    },
    {
      name: "an App Store grace period, whose expiry date has passed",
      input: [createPurchase("annual", { expiresAtMs: Date.UTC(2020, 0, 1) })],
      expected: { plan: "annual", expiresAt: "2020-01-01T00:00:00.000Z" },
    },
    {
      name: "both plans",
      input: [createPurchase("monthly"), createPurchase("annual")],
      expected: { plan: "annual", expiresAt: null },
    },
    {
      name: "another product",
      input: [createPurchase("annual", { productId: "x" })],
      expected: FREE,
    },
    ...(["pending", "ended", "unverified"] as const).map((state) => ({
      name: `state ${state}`,
      input: [createPurchase("annual", { state })],
      expected: FREE,
    })),
  ])("resolves $name", async ({ input, expected }) => {
    const { billing, nativeStore } = createBilling();
    nativeStore.queryPurchases.mockResolvedValue(input);
    expect(await billing.entitlement()).toEqual(expected);
  });

  it("acknowledges only paid purchases that are outstanding", async () => {
    const { billing, nativeStore } = createBilling();
    nativeStore.queryPurchases.mockResolvedValue([
      createPurchase("monthly"),
      ...(["purchased", "pending", "ended", "unverified"] as const).map((state) =>
        createPurchase("annual", { state, token: state, isAcknowledged: false }),
      ),
    ]);
    await billing.entitlement();
    expect(nativeStore.acknowledgePurchase.mock.calls).toEqual([["purchased"], ["ended"]]);
  });
});

describe("getPlans", () => {
  it("returns the regular price and not a promotion", async () => {
    const { billing, nativeStore } = createBilling();
    const offer = { productId: PRODUCT_IDS.monthly, offerToken: "", priceMicros: 1 };
    nativeStore.queryOffers.mockResolvedValue([
      { ...offer, offerId: "trial", displayPrice: "¥0" },
      { ...offer, offerId: null, displayPrice: "¥300" },
    ]);
    expect(await billing.getPlans()).toMatchObject([{ plan: "monthly", displayPrice: "¥300" }]);
  });

  it("rejects when the store knows neither product", async () => {
    const { billing, nativeStore } = createBilling();
    nativeStore.queryOffers.mockResolvedValue([]);
    await expect(billing.getPlans()).rejects.toThrow("no offer");
  });
});

describe("purchase", () => {
  it("grants the plan even when the acknowledgement fails", async () => {
    const { billing, nativeStore } = createBilling();
    nativeStore.acknowledgePurchase.mockRejectedValue(new Error("SERVICE_UNAVAILABLE"));
    expect(await billing.purchase("annual")).toMatchObject({ entitlement: { plan: "annual" } });
    expect(nativeStore.acknowledgePurchase).toHaveBeenCalledWith("new-token");
  });

  it.each([
    { input: { status: "canceled", purchases: [] }, expected: "canceled" },
    { input: { status: "pending", purchases: [] }, expected: "pending" },
    {
      input: { status: "completed", purchases: [createPurchase("annual", { state: "pending" })] },
      expected: "pending",
    },
  ])("maps flow status $input.status to $expected", async ({ input, expected }) => {
    const { billing, nativeStore } = createBilling();
    nativeStore.launchPurchase.mockResolvedValue(input);
    expect(await billing.purchase("annual")).toEqual({ status: expected });
  });

  it("rejects a transaction whose signature is invalid", async () => {
    const { billing, nativeStore } = createBilling();
    const purchases = [createPurchase("annual", { state: "unverified" })];
    nativeStore.launchPurchase.mockResolvedValue({ status: "completed", purchases });
    await expect(billing.purchase("annual")).rejects.toThrow("no verified purchase");
  });

  it("replaces the active subscription at a plan change", async () => {
    const { billing, nativeStore } = createBilling();
    nativeStore.queryPurchases.mockResolvedValue([createPurchase("monthly")]);
    await billing.purchase("annual");
    expect(nativeStore.launchPurchase.mock.calls[0][0]).toMatchObject({
      productId: PRODUCT_IDS.annual,
      offerToken: `${PRODUCT_IDS.annual}-offer`,
      replacedPurchase: { productId: PRODUCT_IDS.monthly, token: "monthly-token" },
    });
  });

  it.each([
    { input: createPurchase("annual"), expected: "completed" },
    { input: createPurchase("monthly", { state: "pending" }), expected: "pending" },
  ])("sells no second subscription beside a $input.state one", async ({ input, expected }) => {
    const { billing, nativeStore } = createBilling();
    nativeStore.queryPurchases.mockResolvedValue([input]);
    expect(await billing.purchase("annual")).toMatchObject({ status: expected });
    expect(nativeStore.launchPurchase).not.toHaveBeenCalled();
  });
});

it("reports a restore whose sign-in prompt was canceled", async () => {
  const { billing, nativeStore } = createBilling();
  nativeStore.syncPurchases.mockResolvedValue(false);
  expect(await billing.restore()).toEqual({ status: "canceled" });
});

it.each(["getPlans", "purchase", "restore", "entitlement"] as const)(
  "rejects %s in a build without the native module",
  async (methodName) => {
    const billing = new StoreBilling(null, createPlanDevice().logSink);
    await expect(billing[methodName]("annual")).rejects.toThrow("can't make purchases");
  },
);
