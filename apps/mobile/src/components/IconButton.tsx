import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconComponent } from "./Icon";
import { Pressable } from "./Pressable";
import { Text, type Tone } from "./Text";

const VARIANT_CLASSES = {
  plain: "h-11 w-11",
  outlined: "h-12 w-12 border border-border bg-card",
  filled: "h-12 w-12 bg-primary",
};

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
  /** Shown on the icon when positive. */
  badgeCount?: number;
  isDisabled?: boolean;
  /** Acts on every tap, for a stepper. */
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  tone,
  badgeCount = 0,
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityValue={badgeCount > 0 ? { text: String(badgeCount) } : undefined}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={`items-center justify-center rounded-full active:opacity-50 ${VARIANT_CLASSES[variant]} ${isDisabled ? "opacity-30" : ""}`}
    >
      <Icon icon={icon} size={22} tone={variant === "filled" ? "on-primary" : tone} />
      {badgeCount > 0 && (
        <View className="absolute top-1 right-0.5 min-w-4 rounded-full bg-primary px-1">
          <Text
            variant="badge"
            tone="on-primary"
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
