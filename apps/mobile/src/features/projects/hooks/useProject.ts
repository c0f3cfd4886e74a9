import type { Project } from "@joinery/shared/records";
import { useStore } from "zustand";
import { useServices } from "@/lib/services";

/** Returns undefined for a missing, deleted or locked project. */
export function useProject(projectId: string): Project | undefined {
  return useStore(
    useServices().projectCatalog.store,
    (state) => state.entriesById.get(projectId)?.project,
  );
}
