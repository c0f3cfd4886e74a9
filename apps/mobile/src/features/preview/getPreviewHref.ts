import type { PreviewDocument } from "@joinery/core/preview/previewDocument";

export function getPreviewHref({
  projectId,
  itemId,
}: Pick<PreviewDocument, "projectId" | "itemId">): string {
  return `/projects/${projectId}/preview${itemId ? `?itemId=${itemId}` : ""}`;
}
