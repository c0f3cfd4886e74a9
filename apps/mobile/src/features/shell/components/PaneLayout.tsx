import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ToastLayout } from "@/components/ToastHost";
import { ProjectListScreen } from "@/features/home/components/ProjectListScreen";
import { PlayerLayout } from "@/features/speech/components/PlayerLayout";
import { useLayoutStore, useWindowLayout } from "@/hooks/useWindowLayout";
import { useTheme } from "@/theme/ThemeProvider";

/** The screen stack, with the project list as a sidebar on a tablet. */
export function PaneLayout(): ReactNode {
  const { palette } = useTheme();
  const { isTablet, sidebarWidth } = useWindowLayout();
  const isFullscreen = useLayoutStore((state) => state.isFullscreen);
  return (
    <View className="flex-1 flex-row">
      {isTablet && !isFullscreen && (
        <View role="navigation" className="border-border border-r" style={{ width: sidebarWidth }}>
          <ProjectListScreen />
        </View>
      )}
      <View role="main" className="flex-1">
        <PlayerLayout>
          <Stack
            screenLayout={({ children }) => <ToastLayout>{children}</ToastLayout>}
            screenOptions={{
              headerShown: false,
              contentStyle: { backgroundColor: palette.background },
            }}
          />
        </PlayerLayout>
      </View>
    </View>
  );
}
