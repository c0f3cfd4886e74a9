import type { ReactNode } from "react";
import { View } from "react-native";
import { LABEL_COLORS } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeProvider";

interface ColorDotProps {
  /** An `Item.color`; 0 draws a faint gray dot. */
  color: number;
  size?: number;
  children?: ReactNode;
}

export function ColorDot({ color, size = 10, children }: ColorDotProps): ReactNode {
  const { palette } = useTheme();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: LABEL_COLORS[color] ?? palette["gray-6"],
      }}
    >
      {children}
    </View>
  );
}
