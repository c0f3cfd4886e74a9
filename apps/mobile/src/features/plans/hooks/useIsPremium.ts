import { useStore } from "zustand";
import { useServices } from "@/lib/services";

export function useIsPremium(): boolean {
  const { planPolicy } = useServices();
  return useStore(planPolicy.store, () => planPolicy.isPremium());
}
