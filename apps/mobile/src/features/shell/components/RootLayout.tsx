import { usePathname } from "expo-router";
import { createContext, type ReactNode, use, useLayoutEffect } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { DoubleTapOverlay } from "@/components/Pressable";
import { SheetHost } from "@/components/sheet/Sheet";
import { closeSheet, removeSheet, useSheetStore } from "@/components/sheet/sheetStore";
import { ToastHost } from "@/components/ToastHost";
import { PrivacyOverlay } from "@/features/lock/components/PrivacyOverlay";
import { useIncomingShares } from "@/features/warehouse/hooks/useIncomingShares";
import { useQueryInvalidation } from "@/hooks/useLiveQuery";
import { useServices } from "@/lib/services";
import { hideToast } from "@/lib/toastStore";
import { ThemeProvider } from "@/theme/ThemeProvider";
import { PaneLayout } from "./PaneLayout";

/** Carries the entry point's overlay through the router to the root layout. */
export const OverlayContext = createContext<ReactNode>(null);

function removeOverlays(): void {
  removeSheet();
  hideToast();
}

/** Draws the open sheet above `children`, which assistive technology then skips. */
function SheetLayer({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isSheetOpen = useSheetStore((state) => state.isOpen);
  const pathname = usePathname();

  // biome-ignore lint/correctness/useExhaustiveDependencies: a change of `pathname` is the trigger.
  useLayoutEffect(closeSheet, [pathname]);
  useQueryInvalidation(removeOverlays);

  return (
    <>
      <View
        // Otherwise `aria-hidden` toggles view flattening, which detaches the native screen stack.
        collapsable={false}
        aria-hidden={isSheetOpen}
        className="flex-1"
        style={{ paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {children}
      </View>
      <SheetHost />
      {isSheetOpen && <ToastHost position={{ top: insets.top + 8 }} />}
    </>
  );
}

export function RootLayout(): ReactNode {
  const colorScheme = useStore(useServices().settingsStore, (settings) => settings.colorScheme);
  const overlay = use(OverlayContext);
  useIncomingShares();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider preference={colorScheme}>
          <SheetLayer>
            <PaneLayout />
            {overlay}
          </SheetLayer>
          <DoubleTapOverlay />
          <PrivacyOverlay />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
