import type {
  Billing,
  BillingResult,
  PaidPlan,
  PlanOffer,
  StoreEntitlement,
} from "@joinery/platform/billing";
import type { Clock } from "@joinery/platform/clock";
import type { NetworkStatus } from "@joinery/platform/networkStatus";
import type { Logger } from "../common/createLogger";
import { UserError } from "../common/UserError";
import type { PlanPolicy } from "./PlanPolicy";
import { addStoreTimeout } from "./StoreBilling";

/** Compares the annual price with twelve monthly payments. Rounds down, and is 0 without a saving. */
export function computeAnnualSavingsPercent(offers: readonly PlanOffer[]): number {
  const annualPrice = offers.find(({ plan }) => plan === "annual")?.priceMicros;
  const monthlyPrice = offers.find(({ plan }) => plan === "monthly")?.priceMicros;
  if (!annualPrice || !monthlyPrice) return 0;
  const twelveMonthPrice = 12 * monthlyPrice;
  return Math.max(0, Math.floor((100 * (twelveMonthPrice - annualPrice)) / twelveMonthPrice));
}

/** How long a plan outlasts `expiresAt` without an answer. The longest store grace period is 28 days. */
const MAX_UNCONFIRMED_RENEWAL_MS = 30 * 24 * 60 * 60_000;
/** Timers do not follow changes of the device clock, so the expiry timer is restarted this often. */
const EXPIRY_CHECK_INTERVAL_MS = 60_000;

const OFFLINE_MESSAGE = "You're offline. Connect to the internet, then try again.";
const UNREACHABLE_MESSAGE = "Couldn't reach the store. Check your connection.";
const PURCHASE_FAILURE_MESSAGE =
  "The purchase didn't go through. Check your connection and your payment method, then try again.";

interface SubscriptionServiceDependencies {
  billing: Billing;
  planPolicy: PlanPolicy;
  networkStatus: NetworkStatus;
  clock: Clock;
  logger: Logger;
}

/** Keeps the plan in `planPolicy` equal to the store's latest answer. */
export class SubscriptionService {
  /** Increases with each refresh and each applied answer, so that a stale answer is dropped. */
  private revision = 0;
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: SubscriptionServiceDependencies) {}

  listOffers(): Promise<PlanOffer[]> {
    const request = addStoreTimeout(this.dependencies.billing.getPlans());
    return this.mapStoreError(request, UNREACHABLE_MESSAGE);
  }

  async purchasePlan(plan: PaidPlan): Promise<BillingResult> {
    const request = this.dependencies.billing.purchase(plan);
    return this.applyResult(await this.mapStoreError(request, PURCHASE_FAILURE_MESSAGE));
  }

  async restorePurchases(): Promise<BillingResult> {
    const { billing, networkStatus } = this.dependencies;
    if (!networkStatus.isOnline()) throw new UserError(OFFLINE_MESSAGE);
    return this.applyResult(await this.mapStoreError(billing.restore(), UNREACHABLE_MESSAGE));
  }

  /** Never rejects. Without a reliable answer, the last known entitlement holds. */
  async refreshEntitlement(): Promise<void> {
    this.revision += 1;
    const { revision } = this;
    const entitlement = await this.readReliableEntitlement();
    if (revision !== this.revision) return;
    if (entitlement) this.applyEntitlement(entitlement);
    else if (this.getTimeUntilExpiryMs() < -MAX_UNCONFIRMED_RENEWAL_MS)
      this.applyEntitlement({ plan: "free", expiresAt: null });
    else this.restartExpiryTimer();
  }

  private async readReliableEntitlement(): Promise<StoreEntitlement | null> {
    const { billing, networkStatus, logger } = this.dependencies;
    try {
      const entitlement = await billing.entitlement();
      // Offline, the store answers from a cache that lacks the latest renewal.
      return entitlement.plan === "free" && !networkStatus.isOnline() ? null : entitlement;
    } catch (error) {
      logger.warn("billing.entitlement failed", error);
      return null;
    }
  }

  private applyResult(result: BillingResult): BillingResult {
    if (result.status === "completed") this.applyEntitlement(result.entitlement);
    return result;
  }

  private applyEntitlement({ plan, expiresAt }: StoreEntitlement): void {
    const { store } = this.dependencies.planPolicy;
    this.revision += 1;
    if (plan !== store.getState().plan || expiresAt !== store.getState().expiresAt)
      store.setState({ plan, expiresAt });
    this.restartExpiryTimer();
  }

  private getTimeUntilExpiryMs(): number {
    const { planPolicy, clock } = this.dependencies;
    const { expiresAt } = planPolicy.store.getState();
    return expiresAt ? Date.parse(expiresAt) - clock.getTimeMs() : Number.POSITIVE_INFINITY;
  }

  /** The stores send no event when a plan expires. */
  private restartExpiryTimer(): void {
    clearTimeout(this.expiryTimer);
    if (this.getTimeUntilExpiryMs() === Number.POSITIVE_INFINITY) return;
    this.expiryTimer = setTimeout(() => {
      if (this.getTimeUntilExpiryMs() > 0) this.restartExpiryTimer();
      else void this.refreshEntitlement();
    }, EXPIRY_CHECK_INTERVAL_MS);
  }

  private mapStoreError<Result>(request: Promise<Result>, message: string): Promise<Result> {
    const { networkStatus, logger } = this.dependencies;
    return request.catch((error: unknown) => {
      if (error instanceof UserError) throw error;
      logger.warn("Store request failed", error);
      throw new UserError(networkStatus.isOnline() ? message : OFFLINE_MESSAGE);
    });
  }
}
