import type { PreviewDocument } from "@joinery/core/preview/previewDocument";
import { type Href, router } from "expo-router";

export function getPreviewHref({
  projectId,
  itemId,
}: Pick<PreviewDocument, "projectId" | "itemId">): string {
  return `/projects/${projectId}/preview${itemId ? `?itemId=${itemId}` : ""}`;
}

/** A screen opened by a link has no history, so it goes to `fallbackHref` instead. */
export function goBack(fallbackHref: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

/** Opens `href` directly above the project list, which stays tappable in the tablet's sidebar. */
export function openFromList(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.push(href);
}
