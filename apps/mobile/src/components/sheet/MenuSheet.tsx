import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { runAction } from "@/lib/runAction";
import { Icon, type IconComponent } from "../Icon";
import { Pressable } from "../Pressable";
import { Text } from "../Text";
import { Sheet } from "./Sheet";
import { closeSheet } from "./sheetStore";

export interface MenuOption {
  /** Needed only when labels can repeat. */
  id?: string;
  label: string;
  detail?: string;
  icon?: IconComponent;
  /** Makes the option a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  /** Runs through `runAction` as the sheet closes. It may open another sheet. */
  onSelect(): unknown;
}

export function MenuRow({
  label,
  detail,
  icon,
  isSelected,
  isDestructive,
  onSelect,
}: Omit<MenuOption, "id">): ReactNode {
  const selectionTone = isSelected ? "primary" : "foreground";
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={() => {
        closeSheet();
        void runAction(onSelect);
      }}
      className="-mx-2 min-h-[46px] flex-row items-center gap-3 rounded-pill px-2 py-2 active:bg-gray-4"
    >
      {icon && <Icon icon={icon} tone={isDestructive ? "danger" : "secondary"} />}
      <Text
        variant="bodyMedium"
        tone={isDestructive ? "danger" : selectionTone}
        numberOfLines={2}
        className="flex-1 text-left"
      >
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" tone="secondary" numberOfLines={1} className="max-w-[45%]">
          {detail}
        </Text>
      ) : null}
      {isSelected !== undefined && (
        <View className="w-5">
          {isSelected && <Icon icon={CheckIcon} size={18} tone="primary" weight="bold" />}
        </View>
      )}
    </Pressable>
  );
}

interface MenuSheetProps {
  title: string;
  options: readonly MenuOption[];
  /** Shown above the options. */
  children?: ReactNode;
}

/** A sheet of actions, or a picker when its options have `isSelected`. */
export function MenuSheet({ title, options, children }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} closeLabel="Close">
      {children}
      <View>
        {options.map(({ id, ...option }) => (
          <MenuRow key={id ?? option.label} {...option} />
        ))}
      </View>
    </Sheet>
  );
}
