import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";

export function PlayerLabel({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <View className="min-h-11 flex-1 justify-center pr-2 pl-3">
      <Text variant="bodyMedium" numberOfLines={1} className="text-left">
        {title}
      </Text>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {detail}
      </Text>
    </View>
  );
}
