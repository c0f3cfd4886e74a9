import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 6_000;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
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
