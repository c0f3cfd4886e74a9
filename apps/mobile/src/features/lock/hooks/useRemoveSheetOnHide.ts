import { useGlobalSearchParams } from "expo-router";
import { useEffect } from "react";
import { removeSheet } from "@/components/sheet/sheetStore";
import { useServices } from "@/lib/services";

/** Removes the open project's sheet when sync hides that project while the app is locked. */
export function useRemoveSheetOnHide(): void {
  const catalogStore = useServices().projectCatalog.store;
  const { projectId = "" } = useGlobalSearchParams<{ projectId?: string }>();
  useEffect(
    () =>
      catalogStore.subscribe((state, previous) => {
        const isRemoved = previous.entriesById.has(projectId) && !state.entriesById.has(projectId);
        if (isRemoved && state.hiddenProjectCount > previous.hiddenProjectCount) removeSheet();
      }),
    [catalogStore, projectId],
  );
}
