import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import { usePressStore } from "./pressStore";

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 6_000;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

interface ToastState {
  toast: Toast | null;
  /** The `pressCount` at which `toast` appeared. */
  pressCount?: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

/** True when the toast appeared after the latest press. */
function isToastCurrent(): boolean {
  return useToastStore.getState().pressCount === usePressStore.getState().pressCount;
}

export function showToast(toast: Toast): void {
  // An Undo is offered after its commit, which can follow the failure of a later press.
  if (toast.action && !toast.isError && useToastStore.getState().toast?.isError && isToastCurrent())
    return;
  useToastStore.setState({ toast, pressCount: usePressStore.getState().pressCount });
  AccessibilityInfo.announceForAccessibility(toast.message);
  setTimeout(
    () => {
      if (useToastStore.getState().toast === toast) hideToast();
    },
    toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
  );
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Hides the toast unless it reports the result of the latest press. */
export function hideStaleToast(): void {
  if (!isToastCurrent()) hideToast();
}
