import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconComponent } from "./Icon";
import { Pressable } from "./Pressable";
import { Text, type Tone } from "./Text";

const ROW_CLASSES = "min-h-12 flex-row items-center gap-3 border-border border-t px-3.5";

interface RowLabelProps {
  title: string;
  description?: string;
  icon?: IconComponent;
  iconTone?: Tone;
  isDestructive?: boolean;
}

function RowLabel({
  title,
  description,
  icon,
  iconTone = "secondary",
  isDestructive,
}: RowLabelProps): ReactNode {
  return (
    <>
      {icon && <Icon icon={icon} tone={isDestructive ? "danger" : iconTone} />}
      <View className="flex-1 py-2.5">
        <Text variant="bodyMedium" tone={isDestructive ? "danger" : "foreground"} numberOfLines={3}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface CardRowProps extends RowLabelProps {
  value?: string;
  /** Controls at the end of a row that has no `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function CardRow({ value, trailing, onPress, ...labelProps }: CardRowProps): ReactNode {
  const content = (
    <>
      <RowLabel {...labelProps} />
      {value ? (
        <Text variant="caption" tone="secondary" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASSES} active:bg-gray-4`}>
      {content}
      {!labelProps.isDestructive && <Icon icon={CaretRightIcon} size={16} tone="secondary" />}
    </Pressable>
  );
}

interface ActionRowProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
}

/** The last row of a card, which adds to it. */
export function ActionRow({ icon, label, onPress }: ActionRowProps): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASSES} active:bg-gray-4`}>
      <Icon icon={icon} size={22} tone="primary" />
      <Text variant="bodyMedium" tone="primary" numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that its touch target is large. */
export function SwitchRow({ isOn, onChange, ...labelProps }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={`${ROW_CLASSES} active:bg-gray-4`}
    >
      <RowLabel {...labelProps} />
      <View
        className={`w-12 rounded-full p-[3px] ${isOn ? "items-end bg-primary" : "items-start bg-gray-9"}`}
      >
        <View className="h-[22px] w-[22px] rounded-full bg-card" />
      </View>
    </Pressable>
  );
}
