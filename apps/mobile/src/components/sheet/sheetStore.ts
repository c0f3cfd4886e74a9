import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";
import { hideToast, useToastStore } from "@/lib/toastStore";

/** Longer than the closing animation. */
const UNMOUNT_DELAY_MS = 300;

interface SheetState {
  content: ReactElement | null;
  /** Differs for each `openSheet` call, so that no sheet inherits another's state. */
  contentKey: number;
  /** False while `content` animates out. */
  isOpen: boolean;
}

export const useSheetStore = create<SheetState>(() => ({
  content: null,
  contentKey: 0,
  isOpen: false,
}));

/** Shows `content`, which renders a `Sheet`, in place of any open sheet. Its props do not update. */
export function openSheet(content: ReactElement): void {
  Keyboard.dismiss();
  // The Undo of an earlier change would overwrite what is changed in the sheet.
  if (useToastStore.getState().toast?.action) hideToast();
  useSheetStore.setState(({ contentKey }) => ({
    content,
    contentKey: contentKey + 1,
    isOpen: true,
  }));
}

/**
 * Opens a sheet and resolves to the value that it passes to `submitAnswer`, which also closes it.
 * Resolves to undefined when the sheet is dismissed, replaced or removed by a lock.
 */
export function requestSheetAnswer<Answer>(
  renderSheet: (submitAnswer: (answer: Answer) => void) => ReactElement,
): Promise<Answer | undefined> {
  return new Promise((resolve) => {
    const isShown = (): boolean => {
      const state = useSheetStore.getState();
      return state.isOpen && state.content === content;
    };
    const content = renderSheet((answer) => {
      resolve(answer);
      if (isShown()) closeSheet();
    });
    openSheet(content);
    const unsubscribe = useSheetStore.subscribe(() => {
      if (isShown()) return;
      unsubscribe();
      resolve(undefined);
    });
  });
}

export function closeSheet(): void {
  const { isOpen, contentKey } = useSheetStore.getState();
  if (!isOpen) return;
  Keyboard.dismiss();
  useSheetStore.setState({ isOpen: false });
  setTimeout(() => {
    if (useSheetStore.getState().contentKey === contentKey) removeSheet();
  }, UNMOUNT_DELAY_MS);
}

/** Closes the sheet without an animation. */
export function removeSheet(): void {
  useSheetStore.setState({ content: null, isOpen: false });
}
