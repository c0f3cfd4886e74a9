import { useEffect } from "react";
import { removeSheet } from "@/components/sheet/sheetStore";
import { useServices } from "@/lib/services";

/** Removes the open sheet, which may show a project's text, when sync hides one in a locked app. */
export function useRemoveSheetOnHide(): void {
  const catalogStore = useServices().projectCatalog.store;
  useEffect(
    () =>
      catalogStore.subscribe((state, previous) => {
        if (state.hiddenProjectCount <= previous.hiddenProjectCount) return;
        if (previous.entries.some(({ project }) => !state.entriesById.has(project.id)))
          removeSheet();
      }),
    [catalogStore],
  );
}
