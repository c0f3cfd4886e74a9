import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useServices } from "@/lib/services";
import { MiniPlayer } from "./MiniPlayer";

/** Docks the mini player below `children`. It then covers the bottom inset instead of them. */
export function PlayerLayout({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const previewDocument = useStore(useServices().playback.store, (state) => state.previewDocument);
  const hasPlayer = previewDocument !== null && !isKeyboardVisible;
  const contentInsets = useMemo(
    () => (hasPlayer && insets.bottom > 0 ? { ...insets, bottom: 0 } : insets),
    [hasPlayer, insets],
  );
  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>
        <View className="flex-1">{children}</View>
      </SafeAreaInsetsContext>
      {hasPlayer && <MiniPlayer previewDocument={previewDocument} />}
    </>
  );
}
