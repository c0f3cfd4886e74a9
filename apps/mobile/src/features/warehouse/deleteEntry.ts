import type { UndoAction } from "@joinery/core/items/ItemService";
import type { WarehouseService } from "@joinery/core/warehouse/WarehouseService";
import { showUndoToast } from "@/lib/runAction";
import { useToastStore } from "@/lib/toastStore";

let lastDeletion: { toast: unknown; undoActions: UndoAction[] } | undefined;

/** Consecutive deletions share one Undo, because no recovery list holds warehouse entries. */
export async function deleteEntry(warehouse: WarehouseService, entryId: string): Promise<void> {
  const undoActions = [await warehouse.deleteEntry(entryId)];
  if (lastDeletion?.toast === useToastStore.getState().toast)
    undoActions.push(...lastDeletion.undoActions);
  const message =
    undoActions.length > 1 ? `${undoActions.length} entries deleted` : "Entry deleted";
  showUndoToast(message, () => Promise.all(undoActions.map((undo) => undo())));
  lastDeletion = { toast: useToastStore.getState().toast, undoActions };
}
