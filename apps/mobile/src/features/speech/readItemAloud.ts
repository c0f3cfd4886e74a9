import type { Services } from "@joinery/core/createServices";
import type { ProjectItem } from "@joinery/core/items/projectItem";
import { createPreviewDocument } from "@joinery/core/preview/createPreviewDocument";
import { router } from "expo-router";
import { getPreviewHref } from "@/lib/navigation";

/** Starts reading `item`, then opens its preview, which shows the highlight. */
export async function readItemAloud(services: Services, item: ProjectItem): Promise<void> {
  const { itemCache, output, playback, previewSettingsStore, projectCatalog } = services;
  const { projectId, id: itemId } = item;
  const project = projectCatalog.getProject(projectId);
  const isMarkdown = previewSettingsStore.getState().markdownMode;
  const previewDocument = await itemCache.runWithItems(projectId, (items) =>
    createPreviewDocument(
      output.createContext(project, items, output.randomValuesStore.getState()),
      { projectId, itemId, isMarkdown, style: "A" },
    ),
  );
  if (previewDocument) await playback.startReading(previewDocument);
  router.navigate(getPreviewHref({ projectId, itemId }));
}
