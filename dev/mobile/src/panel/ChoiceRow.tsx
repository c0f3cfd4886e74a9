import type { ReactNode } from "react";
import { View } from "react-native";
import { Pill } from "@/components/Pill";
import { Text } from "@/components/Text";

interface ChoiceRowProps<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A card row of radio buttons. */
export function ChoiceRow<Value extends string>({
  title,
  labels,
  selectedValue,
  onSelect,
}: ChoiceRowProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={title} className="border-border border-t px-3.5 py-2.5">
      <Text variant="bodyMedium">{title}</Text>
      <View className="flex-row flex-wrap" style={{ columnGap: 8 }}>
        {(Object.keys(labels) as Value[]).map((value) => (
          <Pill
            key={value}
            role="radio"
            label={labels[value]}
            isActive={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </View>
  );
}
