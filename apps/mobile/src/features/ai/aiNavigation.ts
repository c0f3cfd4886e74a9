import { formatCount } from "@joinery/core/common/formatCount";
import type { ItemService } from "@joinery/core/items/ItemService";
import type { ProviderId } from "@joinery/shared/providers/catalog";
import { router } from "expo-router";
import { showUndoToast } from "@/lib/runAction";
import { scrollToItem } from "@/lib/scrollTargetStore";

/** Opens the key form of `provider`, or the list of providers without one. */
export function openProviderKeys(provider?: ProviderId): void {
  // `router.navigate` would replace the list, because the form has the same route.
  router.push(
    { pathname: "/settings/provider-keys", params: provider && { provider } },
    { dangerouslySingular: (name, params) => `${name}?provider=${params.provider}` },
  );
}

/** Returns to the project, scrolls to the first of the added items and offers Undo. */
export function showAddedItems(
  projectId: string,
  { itemIds, undo }: Awaited<ReturnType<ItemService["addItems"]>>,
): void {
  router.dismissTo(`/projects/${projectId}`);
  if (itemIds[0]) scrollToItem(itemIds[0]);
  showUndoToast(`${formatCount(itemIds.length, "item")} added`, undo);
}
