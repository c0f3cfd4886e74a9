export type PaidPlan = "monthly" | "annual";

export interface PlanOffer {
  plan: PaidPlan;
  /** The recurring price as the store formats it. */
  displayPrice: string;
  /** The same price in millionths of the currency unit. */
  priceMicros: number;
}

export interface StoreEntitlement {
  plan: PaidPlan | "free";
  /** The end of the paid period. It is null on Google Play, and in the past during a grace period. */
  expiresAt: string | null;
}

export type BillingResult =
  { status: "completed"; entitlement: StoreEntitlement } | { status: "pending" | "canceled" };

/** The app store's billing. Every method rejects when the store fails or is unreachable. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: PaidPlan): Promise<BillingResult>;
  /** May ask for the store account's password, so it runs only on a user action. */
  restore(): Promise<BillingResult>;
  entitlement(): Promise<StoreEntitlement>;
}

/** Reports changes that no call caused: a renewal, a refund, or the approval of a pending purchase. */
export interface PurchaseUpdates {
  subscribe(listener: () => void): void;
}
