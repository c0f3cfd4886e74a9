import { truncateText } from "@joinery/core/common/strings";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Pressable } from "@/components/Pressable";
import { Text, type TextProps } from "@/components/Text";

/** More than one line holds, and short enough for a screen reader. */
const MAX_LINE_LENGTH = 160;

interface SelectionRowProps {
  title: string;
  subtitle?: string;
  /** Applies to `title` and `subtitle`. */
  variant: TextProps["variant"];
  detail: string;
  onPress(): void;
  /** The buttons at the end of the row. */
  children: ReactNode;
}

/** A saved selection or a recent copy. */
export function SelectionRow({
  title,
  subtitle,
  variant,
  detail,
  onPress,
  children,
}: SelectionRowProps): ReactNode {
  return (
    <View className="flex-row items-center border-border border-t pr-1">
      <Pressable role="button" onPress={onPress} className="flex-1 py-2.5 pl-3.5 active:opacity-60">
        <Text variant={variant} numberOfLines={1} className="text-left">
          {truncateText(title, MAX_LINE_LENGTH)}
        </Text>
        {subtitle ? (
          <Text variant={variant} tone="primary" numberOfLines={1} className="text-left">
            {truncateText(subtitle, MAX_LINE_LENGTH)}
          </Text>
        ) : null}
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      </Pressable>
      {children}
    </View>
  );
}
