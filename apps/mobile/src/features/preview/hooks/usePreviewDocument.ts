import { createPreviewDocument } from "@joinery/core/preview/createPreviewDocument";
import type { PreviewDocument } from "@joinery/core/preview/previewDocument";
import type { Project } from "@joinery/shared/records";
import { useLayoutEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useProjectItems } from "@/hooks/useProjects";
import { useServices } from "@/lib/services";

/**
 * Returns undefined while the items load, and null when there is nothing to show. The time advances
 * when the preview opens, after a copy or share, and on return to the foreground.
 */
export function usePreviewDocument(
  { id: projectId, title, delimiter, styleAB: style }: Project,
  itemId: string | undefined,
): PreviewDocument | null | undefined {
  const { output, previewSettingsStore } = useServices();
  const items = useProjectItems(projectId);
  const isMarkdown = useStore(previewSettingsStore, (settings) => settings.markdownMode);
  const values = useStore(output.store);
  useLayoutEffect(() => output.refreshTime(), [output]);
  const latestDocument = useMemo(
    () =>
      items &&
      createPreviewDocument(
        output.createPreviewContext({ id: projectId, title, delimiter }, items, values),
        { projectId, itemId, isMarkdown, style },
      ),
    [output, items, title, delimiter, values, projectId, itemId, isMarkdown, style],
  );
  // biome-ignore lint/correctness/useExhaustiveDependencies: values that leave the text unchanged must not reset the measured layout.
  return useMemo(
    () => latestDocument,
    [latestDocument?.outputText, items, itemId, isMarkdown, style],
  );
}
