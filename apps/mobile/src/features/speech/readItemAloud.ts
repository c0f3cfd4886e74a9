import type { Services } from "@joinery/core/createServices";
import type { ProjectItem } from "@joinery/core/items/projectItem";
import { createPreviewDocument } from "@joinery/core/preview/createPreviewDocument";
import { router } from "expo-router";
import { getPreviewHref } from "@/lib/navigation";

/** Starts reading `item`, then opens its preview, which shows the highlight. */
export async function readItemAloud(services: Services, item: ProjectItem): Promise<void> {
  const { output, playback, previewSettingsStore } = services;
  const { projectId, id: itemId } = item;
  const isMarkdown = previewSettingsStore.getState().markdownMode;
  output.refreshTime();
  const previewDocument = createPreviewDocument(await output.loadContext(projectId), {
    projectId,
    itemId,
    isMarkdown,
    style: "A",
  });
  if (previewDocument) await playback.startReading(previewDocument);
  router.navigate(getPreviewHref({ projectId, itemId }));
}
