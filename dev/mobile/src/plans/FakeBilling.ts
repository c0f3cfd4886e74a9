import { EventEmitter } from "@joinery/core/common/EventEmitter";
import type {
  Billing,
  BillingResult,
  PaidPlan,
  PlanOffer,
  StoreEntitlement,
} from "@joinery/platform/billing";
import type { KeyValueStorage } from "@joinery/platform/keyValueStorage";
import { createStore } from "zustand/vanilla";

const STORAGE_KEY = "dev.storeAccount";
const DAY_MS = 24 * 60 * 60_000;
const PLAN_DURATIONS_MS = { free: 0, monthly: 30 * DAY_MS, annual: 365 * DAY_MS };
const FREE_ENTITLEMENT: StoreEntitlement = { plan: "free", expiresAt: null };

export type StoreBehavior = "success" | "canceled" | "pending" | "failure" | "unreachable";

/** A store whose account survives a relaunch. */
export class FakeBilling implements Billing {
  readonly controls = createStore(() => ({ behavior: "success" as StoreBehavior, isOnline: true }));
  readonly updates = new EventEmitter<void>();

  constructor(private readonly storage: KeyValueStorage) {}

  async getPlans(): Promise<PlanOffer[]> {
    this.assertReachable();
    return [
      { plan: "annual", displayPrice: "$19.99", priceMicros: 19_990_000 },
      { plan: "monthly", displayPrice: "$2.99", priceMicros: 2_990_000 },
    ];
  }

  async purchase(plan: PaidPlan): Promise<BillingResult> {
    this.assertReachable();
    const { behavior } = this.controls.getState();
    if (behavior === "canceled" || behavior === "pending") return { status: behavior };
    if (behavior !== "success") throw new Error(`Purchase refused: behavior=${behavior}`);
    await this.saveSubscription(plan);
    return this.restore();
  }

  async restore(): Promise<BillingResult> {
    return { status: "completed", entitlement: await this.entitlement() };
  }

  async entitlement(): Promise<StoreEntitlement> {
    this.assertReachable();
    const subscription = JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? "{}");
    return Date.parse(subscription.expiresAt) > Date.now() ? subscription : FREE_ENTITLEMENT;
  }

  /** Changes the store account without notifying the app. */
  saveSubscription(
    plan: StoreEntitlement["plan"],
    durationMs = PLAN_DURATIONS_MS[plan],
  ): Promise<void> {
    const expiresAt = new Date(Date.now() + durationMs).toISOString();
    return this.storage.setItem(STORAGE_KEY, JSON.stringify({ plan, expiresAt }));
  }

  private assertReachable(): void {
    const { behavior, isOnline } = this.controls.getState();
    if (behavior === "unreachable" || !isOnline)
      throw new Error(`Request refused: behavior=${behavior}, isOnline=${isOnline}`);
  }
}
