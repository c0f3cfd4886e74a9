import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import { COLUMN_CLASSES } from "./Screen";
import { useToastInset } from "./ToastHost";

interface BottomBarProps {
  label: string;
  children: ReactNode;
}

/** A raised panel at the bottom edge, for the screen's primary action. */
export function BottomBar({ label, children }: BottomBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { isShort } = useWindowLayout();
  const handleLayout = useToastInset("bottom");
  return (
    <View
      role="region"
      aria-label={label}
      onLayout={handleLayout}
      className="rounded-t-[20px] border-border border-x border-t bg-card"
      style={{
        paddingBottom: Math.max(insets.bottom, isShort ? 8 : 16),
        boxShadow: "0 -4px 16px rgba(0, 0, 0, 0.06)",
      }}
    >
      <View className={`${COLUMN_CLASSES} ${isShort ? "pt-2" : "pt-3"}`}>{children}</View>
    </View>
  );
}
