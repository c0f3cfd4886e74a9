import type { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import type { Tone } from "./Text";

export type IconComponent = typeof CheckIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: Tone;
  weight?: "regular" | "bold" | "fill";
}

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  tone = "foreground",
  weight,
}: IconProps): ReactNode {
  const { palette } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={palette[tone]} weight={weight} />
    </View>
  );
}
