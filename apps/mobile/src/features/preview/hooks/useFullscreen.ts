import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useBackButton } from "@/hooks/useBackButton";
import { useLayoutStore } from "@/hooks/useWindowLayout";

function setFullscreen(isFullscreen: boolean): void {
  useLayoutStore.setState({ isFullscreen });
}

/** Fullscreen ends with Android's back button, and when the screen loses focus. */
export function useFullscreen(): [isFullscreen: boolean, setFullscreen: typeof setFullscreen] {
  const isFullscreen = useLayoutStore((state) => state.isFullscreen);
  useBackButton(isFullscreen, () => setFullscreen(false));
  useFocusEffect(useCallback(() => () => setFullscreen(false), []));
  return [isFullscreen, setFullscreen];
}
