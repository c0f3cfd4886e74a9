import { useStore } from "zustand";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useServices } from "@/lib/services";

export const PLAN_NAMES = { free: "Free plan", monthly: "Monthly", annual: "Annual" };

export function useIsPremium(): boolean {
  const { planPolicy } = useServices();
  return useStore(planPolicy.store, () => planPolicy.isPremium());
}

export function useIsAutoCopyActive(): boolean {
  const { autoCopy, planPolicy } = useServices();
  useStore(autoCopy.store);
  return useStore(planPolicy.store, () => autoCopy.isActive());
}

/** Returns infinity for a paid plan. */
export function useRemainingCopyCount(): number {
  const { planPolicy } = useServices();
  // Midnight resets the count without a store change.
  useCurrentMinute();
  return useStore(planPolicy.store, () => planPolicy.getRemainingCopyCount());
}
