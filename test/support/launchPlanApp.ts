import { EventEmitter } from "@joinery/core/common/EventEmitter";
import { createPlanServices } from "@joinery/core/createAccessServices";
import { PRODUCT_IDS, StoreBilling } from "@joinery/core/plans/StoreBilling";
import type { PaidPlan } from "@joinery/platform/billing";
import type { NativeStore, StorePurchase } from "@joinery/platform/nativeStore";
import { vi } from "vitest";
import { createTestDevice, launchTestApp } from "./createTestDevice";

export function createPurchase(plan: PaidPlan, fields: Partial<StorePurchase> = {}): StorePurchase {
  const productId = PRODUCT_IDS[plan];
  return { productId, token: `${plan}-token`, state: "purchased", isAcknowledged: true, ...fields };
}

/** A test device with a mock of the store-billing module, whose account has no purchases. */
export function createPlanDevice() {
  const nativeStore = {
    queryOffers: vi.fn<NativeStore["queryOffers"]>(async (productIds) =>
      productIds.map((productId) => ({
        productId,
        offerToken: `${productId}-offer`,
        displayPrice: "2,99 €",
        priceMicros: 2_990_000,
      })),
    ),
    launchPurchase: vi.fn<NativeStore["launchPurchase"]>(async ({ productId }) => ({
      status: "completed",
      purchases: [{ productId, token: "new-token", state: "purchased", isAcknowledged: false }],
    })),
    queryPurchases: vi.fn<NativeStore["queryPurchases"]>(async () => []),
    acknowledgePurchase: vi.fn<NativeStore["acknowledgePurchase"]>(async () => undefined),
    syncPurchases: vi.fn(async () => true),
    addListener: vi.fn(),
  };
  return { ...createTestDevice(), nativeStore, purchaseUpdates: new EventEmitter<void>() };
}

/** Starts the plan services on the production `StoreBilling`. Requires fake timers. */
export async function launchPlanApp(device = createPlanDevice()) {
  const billing = new StoreBilling(device.nativeStore, device.logSink);
  const context = { ...device, ...(await launchTestApp(device)), billing };
  const services = await createPlanServices(context);
  await vi.advanceTimersByTimeAsync(0);
  return { ...context, ...services };
}
