import type { ProjectItem } from "@joinery/core/items/projectItem";
import { useLayoutEffect } from "react";
import { useStore } from "zustand";
import { reportActionError } from "@/lib/runAction";
import { useServices } from "@/lib/services";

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
