import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { hideToast, useToastStore } from "@/lib/toastStore";
import { Icon } from "./Icon";
import { Pill } from "./Pill";
import { Text } from "./Text";

/** Shows the current toast. Touches outside its button reach the screen below. */
export function ToastHost({
  position,
}: {
  position: Pick<ViewStyle, "top" | "bottom">;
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

const styles = StyleSheet.create({
  passThrough: { pointerEvents: "box-none" },
  inert: { pointerEvents: "none" },
});
