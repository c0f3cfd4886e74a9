import { useStore } from "zustand";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useServices } from "@/lib/services";

/** Returns infinity for a paid plan. */
export function useRemainingCopyCount(): number {
  const { planPolicy } = useServices();
  // Midnight resets the count without a store change.
  useCurrentMinute();
  return useStore(planPolicy.store, () => planPolicy.getRemainingCopyCount());
}
