import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import type { Tone } from "./Text";

interface SpinnerProps {
  label?: string;
  tone?: Tone;
}

export function Spinner({ label = "Loading", tone = "secondary" }: SpinnerProps): ReactNode {
  const { palette } = useTheme();
  return <ActivityIndicator aria-label={label} color={palette[tone]} />;
}
