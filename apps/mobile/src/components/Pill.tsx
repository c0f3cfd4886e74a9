import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconComponent } from "./Icon";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

interface PillProps {
  label: string;
  accessibleName?: string;
  onPress(): void;
  /** Read by a screen reader after the name. */
  hint?: string;
  /** A checkbox or radio reports `isActive` as its checked state. */
  role?: "button" | "checkbox" | "radio";
  /** Makes a button report `isActive` as its pressed state. */
  isToggle?: boolean;
  isActive?: boolean;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Shows a caret, for a pill that opens a picker. */
  hasMenu?: boolean;
}

/** A compact control. Its touch target is taller than its outline. */
export function Pill({
  label,
  accessibleName = label,
  onPress,
  hint,
  role = "button",
  isToggle,
  isActive = false,
  icon,
  leading,
  hasMenu,
}: PillProps): ReactNode {
  const tone = isActive ? "primary" : "foreground";
  const activeClasses = `bg-accent-3 ${role === "button" && !isToggle ? "border-accent-3" : "border-primary"}`;
  return (
    <Pressable
      role={role}
      aria-label={accessibleName}
      accessibilityHint={hint}
      aria-checked={role === "button" ? undefined : isActive}
      {...(isToggle && { "aria-pressed": isActive, accessibilityState: { selected: isActive } })}
      onPress={onPress}
      className="min-h-11 min-w-11 shrink justify-center active:opacity-60"
    >
      <View
        className={`min-h-[34px] flex-row items-center justify-center gap-1.5 rounded-pill border px-3 ${isActive ? activeClasses : "border-border bg-card"}`}
      >
        {icon ? <Icon icon={icon} size={15} tone={tone} /> : leading}
        <Text variant="captionMedium" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {hasMenu && <Icon icon={CaretDownIcon} size={13} tone={tone} />}
      </View>
    </Pressable>
  );
}
