import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactNode, SyntheticEvent } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Pressable } from "./Pressable";

/** A browser would move the focus out of a field, which closes the keyboard. */
const KEEP_FOCUS_PROPS = { onMouseDown: (event: SyntheticEvent): void => event.preventDefault() };

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  /** Shown after the box, inside its touch target. */
  children?: ReactNode;
  className?: string;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  children,
  className = "",
}: CheckboxProps): ReactNode {
  return (
    <Pressable
      {...KEEP_FOCUS_PROPS}
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className={`min-h-11 flex-row items-center gap-2.5 pr-2.5 pl-3.5 active:opacity-60 ${className}`}
    >
      <View
        className={`h-[22px] w-[22px] items-center justify-center rounded-[7px] border ${isChecked ? "border-primary bg-primary" : "border-gray-9"}`}
      >
        {isChecked && <Icon icon={CheckIcon} size={14} tone="on-primary" weight="bold" />}
      </View>
      {children}
    </Pressable>
  );
}
