import type { AppLifecycle } from "@joinery/platform/appLifecycle";
import { AppState } from "react-native";

// iOS reports "inactive" under Face ID, store and control-center dialogs.
const isForeground = (): boolean => AppState.currentState !== "background";

export const appLifecycle: AppLifecycle = {
  isForeground,
  subscribe(listener): () => void {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener("change", () => {
      if (isForeground() === wasForeground) return;
      wasForeground = !wasForeground;
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};
