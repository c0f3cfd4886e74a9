import type { ProjectItem } from "@joinery/core/items/projectItem";
import type { Project } from "@joinery/shared/records";
import { useLayoutEffect } from "react";
import { useStore } from "zustand";
import { reportActionError } from "@/lib/runAction";
import { useServices } from "@/lib/services";

export interface ProjectProps {
  project: Project;
}

/** Returns undefined for a missing, deleted or locked project. */
export function useProject(projectId: string): Project | undefined {
  return useStore(
    useServices().projectCatalog.store,
    (state) => state.entriesById.get(projectId)?.project,
  );
}

/** Returns the project's live items in order, or undefined while they load. */
export function useProjectItems(projectId: string): readonly ProjectItem[] | undefined {
  const { itemCache } = useServices();
  useLayoutEffect(() => {
    const handle = itemCache.openProject(projectId);
    handle.loadPromise.catch(reportActionError);
    return handle.release;
  }, [itemCache, projectId]);
  return useStore(itemCache.store, (itemsByProjectId) => itemsByProjectId[projectId]);
}

export function useHasHiddenProjects(): boolean {
  return useStore(useServices().projectCatalog.store, (state) => state.hiddenProjectCount > 0);
}

export function useIsUnlocked(): boolean {
  return useStore(useServices().lockStore, (state) => state.isUnlocked);
}
