import { createPreviewDocument } from "@joinery/core/preview/createPreviewDocument";
import type { PreviewDocument } from "@joinery/core/preview/previewDocument";
import type { Project } from "@joinery/shared/records";
import { useMemo, useState } from "react";
import { useStore } from "zustand";
import { useProjectItems } from "@/hooks/useProjects";
import { useServices } from "@/lib/services";

/**
 * Returns undefined while the items load, and null when there is nothing to show. The time and the
 * random values are those of the moment that the preview opened.
 */
export function usePreviewDocument(
  { id: projectId, title, delimiter, styleAB: style }: Project,
  itemId: string | undefined,
): PreviewDocument | null | undefined {
  const { output, clock, previewSettingsStore } = useServices();
  const items = useProjectItems(projectId);
  const isMarkdown = useStore(previewSettingsStore, (settings) => settings.markdownMode);
  const [randomValues] = useState(output.randomValuesStore.getState);
  const [now] = useState(() => new Date(clock.getTimeMs()));
  return useMemo(
    () =>
      items &&
      createPreviewDocument(
        { ...output.createContext({ title, delimiter }, items, randomValues), now },
        { projectId, itemId, isMarkdown, style },
      ),
    [output, items, title, delimiter, randomValues, now, projectId, itemId, isMarkdown, style],
  );
}
