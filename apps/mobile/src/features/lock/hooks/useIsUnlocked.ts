import { useStore } from "zustand";
import { useServices } from "@/lib/services";

export function useIsUnlocked(): boolean {
  return useStore(useServices().lockStore, (state) => state.isUnlocked);
}
