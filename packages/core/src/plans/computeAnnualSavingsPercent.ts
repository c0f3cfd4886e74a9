import type { PlanOffer } from "@joinery/platform/billing";

/** Compares the annual price with twelve monthly payments. Rounds down, and is 0 without a saving. */
export function computeAnnualSavingsPercent(offers: readonly PlanOffer[]): number {
  const annualPrice = offers.find(({ plan }) => plan === "annual")?.priceMicros;
  const monthlyPrice = offers.find(({ plan }) => plan === "monthly")?.priceMicros;
  if (!annualPrice || !monthlyPrice) return 0;
  const twelveMonthPrice = 12 * monthlyPrice;
  return Math.max(0, Math.floor((100 * (twelveMonthPrice - annualPrice)) / twelveMonthPrice));
}
