import { useStore } from "zustand";
import { useServices } from "@/lib/services";

export function useIsAutoCopyActive(): boolean {
  const { autoCopy, planPolicy } = useServices();
  useStore(autoCopy.store);
  return useStore(planPolicy.store, () => autoCopy.isActive());
}
