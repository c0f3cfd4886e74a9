import type { BillingResult, PaidPlan } from "@joinery/platform/billing";

export type StoreRequest = PaidPlan | "restore";

/** Returns what to tell the user, or null after they canceled. */
export function describeBillingResult(request: StoreRequest, result: BillingResult): string | null {
  if (result.status !== "completed") {
    return result.status === "pending"
      ? "Your purchase is waiting for approval or payment. Premium starts as soon as the store confirms it."
      : null;
  }
  const { plan } = result.entitlement;
  if (plan === "free")
    return "No subscription was found. Check that you're signed in to the store account that you bought it with.";
  if (request === "restore" || request === plan) return `Your ${plan} plan is active.`;
  return `Your plan changes to ${request} at the next renewal.`;
}
