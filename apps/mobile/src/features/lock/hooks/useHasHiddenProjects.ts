import { useStore } from "zustand";
import { useServices } from "@/lib/services";

export function useHasHiddenProjects(): boolean {
  return useStore(useServices().projectCatalog.store, (state) => state.hiddenProjectCount > 0);
}
