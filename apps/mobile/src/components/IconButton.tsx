import type { ReactNode } from "react";
import { Icon, type IconComponent } from "./Icon";
import { Pressable } from "./Pressable";
import type { Tone } from "./Text";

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
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={`items-center justify-center rounded-full active:opacity-50 ${VARIANT_CLASSES[variant]} ${isDisabled ? "opacity-30" : ""}`}
    >
      <Icon icon={icon} size={22} tone={variant === "filled" ? "on-primary" : tone} />
    </Pressable>
  );
}
