import type {
  Billing,
  BillingResult,
  PaidPlan,
  PlanOffer,
  StoreEntitlement,
} from "@joinery/platform/billing";
import type { NativeStore, StoreOffer, StorePurchase } from "@joinery/platform/nativeStore";
import { runAbortable } from "@joinery/shared/runAbortable";
import type { Logger } from "../common/createLogger";
import { UserError } from "../common/UserError";

export const PRODUCT_IDS: Record<PaidPlan, string> = {
  annual: "app.joinery.premium.annual",
  monthly: "app.joinery.premium.monthly",
};

/** In order of precedence, for a store account that holds both. */
const PAID_PLANS: readonly PaidPlan[] = ["annual", "monthly"];

const REQUEST_TIMEOUT_MS = 10_000;

/** For a request that shows no dialog. Neither store guarantees an answer. */
export function addStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return runAbortable(() => request, { timeoutMs: REQUEST_TIMEOUT_MS });
}

function findPurchase(
  purchases: readonly StorePurchase[],
  state: StorePurchase["state"],
): (StorePurchase & { plan: PaidPlan }) | undefined {
  return PAID_PLANS.flatMap((plan) =>
    purchases
      .filter((purchase) => purchase.productId === PRODUCT_IDS[plan] && purchase.state === state)
      .map((purchase) => ({ ...purchase, plan })),
  )[0];
}

function resolveEntitlement(purchases: readonly StorePurchase[]): StoreEntitlement {
  const { plan = "free", expiresAtMs } = findPurchase(purchases, "purchased") ?? {};
  return { plan, expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : null };
}

function resolveResult(purchases: readonly StorePurchase[]): BillingResult {
  const entitlement = resolveEntitlement(purchases);
  const isPending = entitlement.plan === "free" && findPurchase(purchases, "pending");
  return isPending ? { status: "pending" } : { status: "completed", entitlement };
}

/** Production billing. `optionalStore` is null in a build without the store-billing module. */
export class StoreBilling implements Billing {
  constructor(
    private readonly optionalStore: NativeStore | null,
    private readonly logger: Logger,
  ) {}

  async getPlans(): Promise<(PlanOffer & StoreOffer)[]> {
    const offers = await this.getStore().queryOffers(Object.values(PRODUCT_IDS));
    const planOffers = PAID_PLANS.flatMap((plan) => {
      // The Paywall states the regular price, so a promotion with other terms is never sold.
      const offer = offers.find((other) => other.productId === PRODUCT_IDS[plan] && !other.offerId);
      return offer ? [{ ...offer, plan }] : [];
    });
    if (planOffers.length === 0) throw new Error("queryOffers returned no offer for PRODUCT_IDS");
    return planOffers;
  }

  async purchase(plan: PaidPlan): Promise<BillingResult> {
    const ownedPurchases = await this.readPurchases();
    const activePurchase = findPurchase(ownedPurchases, "purchased");
    if (activePurchase?.plan === plan) return resolveResult(ownedPurchases);
    // Google Play would sell a second subscription beside a pending one.
    if (findPurchase(ownedPurchases, "pending")) return { status: "pending" };

    const offer = (await addStoreTimeout(this.getPlans())).find((other) => other.plan === plan);
    if (!offer) throw new Error(`The store has no offer: plan=${plan}`);
    const { status, purchases } = await this.getStore().launchPurchase({
      productId: offer.productId,
      offerToken: offer.offerToken,
      replacedPurchase: activePurchase ?? null,
    });
    if (status !== "completed") return { status };
    await this.acknowledgePurchases(purchases);
    const result = resolveResult(purchases);
    if (result.status === "completed" && result.entitlement.plan === "free")
      throw new Error(`launchPurchase returned no verified purchase: plan=${plan}`);
    return result;
  }

  async restore(): Promise<BillingResult> {
    if (!(await this.getStore().syncPurchases())) return { status: "canceled" };
    return resolveResult(await this.readPurchases());
  }

  async entitlement(): Promise<StoreEntitlement> {
    return resolveEntitlement(await this.readPurchases());
  }

  private async readPurchases(): Promise<StorePurchase[]> {
    const purchases = await addStoreTimeout(this.getStore().queryPurchases());
    await this.acknowledgePurchases(purchases);
    return purchases;
  }

  /** Google Play refunds a purchase left unacknowledged for three days. The next read retries. */
  private async acknowledgePurchases(purchases: readonly StorePurchase[]): Promise<void> {
    for (const { token, state, isAcknowledged } of purchases) {
      if (isAcknowledged || state === "pending" || state === "unverified") continue;
      await addStoreTimeout(this.getStore().acknowledgePurchase(token)).catch((error) =>
        this.logger.warn("acknowledgePurchase failed", error),
      );
    }
  }

  private getStore(): NativeStore {
    if (!this.optionalStore) throw new UserError("This version of Joinery can't make purchases.");
    return this.optionalStore;
  }
}
