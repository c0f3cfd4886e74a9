import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSheetStore } from "@/components/sheet/sheetStore";
import { ToastHost } from "@/components/ToastHost";
import { ProjectListScreen } from "@/features/home/components/ProjectListScreen";
import { PlayerLayout } from "@/features/speech/components/PlayerLayout";
import { useIsTablet } from "@/hooks/useIsTablet";
import { useLayoutStore } from "@/lib/layoutStore";
import { useTheme } from "@/theme/ThemeProvider";

/** The height of the output bar's buttons and live output, which a toast must not cover. */
const TOAST_CLEARANCE = 98;

/** Places toasts above the screen's primary action, or above the keyboard. */
function ScreenToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const isSheetOpen = useSheetStore((state) => state.isOpen);
  if (isSheetOpen) return null;
  return (
    <ToastHost
      position={{
        bottom: Math.max(Math.max(insets.bottom, 16) + TOAST_CLEARANCE, keyboardHeight + 16),
      }}
    />
  );
}

/** The screen stack, with the project list as a sidebar on a tablet. */
export function PaneLayout(): ReactNode {
  const { palette } = useTheme();
  const isTablet = useIsTablet();
  const isFullscreen = useLayoutStore((state) => state.isFullscreen);
  return (
    <View className="flex-1 flex-row">
      {isTablet && !isFullscreen && (
        <View role="navigation" className="w-[38%] max-w-[380px] border-border border-r">
          <ProjectListScreen />
        </View>
      )}
      <View role="main" className="flex-1">
        <PlayerLayout>
          <Stack
            screenOptions={{
              headerShown: false,
              contentStyle: { backgroundColor: palette.background },
            }}
          />
          <ScreenToastHost />
        </PlayerLayout>
      </View>
    </View>
  );
}
