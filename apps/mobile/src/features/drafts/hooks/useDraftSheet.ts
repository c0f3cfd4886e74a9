import type { Draft } from "@joinery/core/drafts/Draft";
import { useEffect } from "react";
import { closeSheet, useSheetStore } from "@/components/sheet/sheetStore";
import { showUndoToast } from "@/lib/runAction";

/**
 * Holds `draft` open for as long as its sheet is, however that closes. Returns the action of Done,
 * which closes the sheet and shows `successMessage` only after the commit.
 */
export function useDraftSheet(draft: Draft, successMessage: string): () => Promise<void> {
  const isOpen = useSheetStore((state) => state.isOpen);
  useEffect(() => {
    if (!isOpen) return;
    const closeDraft = draft.open();
    return () => void closeDraft();
  }, [draft, isOpen]);

  return async () => {
    const { contentKey } = useSheetStore.getState();
    if (!(await draft.save())) return;
    // A lock or another sheet may have replaced this one during the commit.
    const sheet = useSheetStore.getState();
    if (!sheet.isOpen || sheet.contentKey !== contentKey) return;
    closeSheet();
    const undo = draft.createUndoAction();
    if (undo) showUndoToast(successMessage, undo);
  };
}
