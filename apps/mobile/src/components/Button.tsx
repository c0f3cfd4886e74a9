import type { ReactNode } from "react";
import { Icon, type IconComponent } from "./Icon";
import { Pressable } from "./Pressable";
import { Spinner } from "./Spinner";
import { Text, type Tone } from "./Text";

const VARIANTS = {
  primary: { classes: "min-h-12 bg-primary px-5", tone: "on-primary" },
  secondary: { classes: "min-h-12 border border-border bg-card px-5", tone: "foreground" },
  destructive: { classes: "min-h-12 bg-danger px-5", tone: "on-primary" },
  text: { classes: "min-h-11 min-w-11 px-2", tone: "primary" },
} satisfies Record<string, { classes: string; tone: Tone }>;

export interface ButtonProps {
  label: string;
  /** Replaces `label` for assistive technology. It must contain the visible words. */
  accessibleName?: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  accessibleName = label,
  onPress,
  variant = "primary",
  icon,
  isSmall,
  isBusy,
  isDisabled,
  className = "",
}: ButtonProps): ReactNode {
  const { classes, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70 ${classes} ${isDisabled ? "opacity-40" : ""} ${className}`}
    >
      {isBusy ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={isSmall ? 16 : 20} />
      )}
      <Text
        variant={isSmall ? "captionMedium" : "button"}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
