import type { ReactNode } from "react";
import { View } from "react-native";
import { LABEL_COLORS } from "@/theme/palettes";

interface ColorDotProps {
  /** An `Item.color`; 0 draws an outline. */
  color: number;
  size?: number;
  children?: ReactNode;
}

export function ColorDot({ color, size = 10, children }: ColorDotProps): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-full border-gray-8 ${color === 0 ? "border" : ""}`}
      style={{ width: size, height: size, backgroundColor: LABEL_COLORS[color] }}
    >
      {children}
    </View>
  );
}
