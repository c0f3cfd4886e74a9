import { useIsFocused } from "expo-router";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { createContext, type ReactNode, use, useLayoutEffect, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View, type ViewStyle } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hideStaleToast, hideToast, useToastStore } from "@/lib/toastStore";
import { Icon } from "./Icon";
import { Pill } from "./Pill";
import { useSheetStore } from "./sheet/sheetStore";
import { Text } from "./Text";

const TOAST_MARGIN = 8;
const FLOATING_BUTTON_HEIGHT = 48;

/** Shows the current toast. Touches outside its button reach the screen below. */
export function ToastHost({
  position,
}: {
  position: Pick<ViewStyle, "top" | "right" | "bottom">;
}): ReactNode {
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <View className="absolute inset-x-0 items-center px-4" style={[styles.passThrough, position]}>
      <View
        role={isError ? "alert" : "status"}
        className="min-h-11 max-w-full flex-row items-center rounded-[14px] bg-foreground pr-1.5 pl-4"
        style={styles.passThrough}
      >
        <View className="shrink flex-row items-center gap-2 py-2 pr-2.5" style={styles.inert}>
          {isError && <Icon icon={WarningCircleIcon} size={18} tone="background" />}
          <Text variant="bodyMedium" tone="background" className="shrink">
            {message}
          </Text>
        </View>
        {action && (
          <View>
            <Pill
              label={action.label}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          </View>
        )}
      </View>
    </View>
  );
}

type ToastInsets = { bottom?: number; right?: number };

const ToastInsetsContext = createContext<(insets: ToastInsets) => void>(() => undefined);

/** Returns the `onLayout` handler of a panel at `edge` of its screen, which toasts then avoid. */
export function useToastInset(edge: keyof ToastInsets): (event: LayoutChangeEvent) => void {
  const setInsets = use(ToastInsetsContext);
  useLayoutEffect(() => () => setInsets({}), [setInsets]);
  return ({ nativeEvent: { layout } }) =>
    setInsets({ [edge]: edge === "bottom" ? layout.height : layout.width });
}

function ScreenToastHost({ bottom = 0, right = 0 }: ToastInsets): ReactNode {
  const safeAreaInsets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const isSheetOpen = useSheetStore((state) => state.isOpen);
  if (!useIsFocused() || isSheetOpen) return null;
  const floatingButtonTop = Math.max(safeAreaInsets.bottom, 16) + FLOATING_BUTTON_HEIGHT;
  const coveredHeight = keyboardHeight + bottom || floatingButtonTop;
  return <ToastHost position={{ right, bottom: coveredHeight + TOAST_MARGIN }} />;
}

/** Wraps each screen of the stack, and shows toasts clear of its panels and the keyboard. */
export function ToastLayout({ children }: { children: ReactNode }): ReactNode {
  const [insets, setInsets] = useState<ToastInsets>({});
  useLayoutEffect(hideStaleToast, []);
  return (
    <ToastInsetsContext value={setInsets}>
      {children}
      <ScreenToastHost {...insets} />
    </ToastInsetsContext>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: "box-none" },
  inert: { pointerEvents: "none" },
});
