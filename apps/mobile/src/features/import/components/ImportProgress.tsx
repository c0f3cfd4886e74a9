import { formatCount } from "@joinery/core/common/formatCount";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";

interface ImportProgressProps {
  savedItemCount: number;
  itemCount: number;
}

export function ImportProgress({ savedItemCount, itemCount }: ImportProgressProps): ReactNode {
  const label = `Importing ${formatCount(itemCount, "item")}`;
  const percentage = Math.floor((savedItemCount / itemCount) * 100);
  return (
    <View className="flex-1 items-center justify-center gap-3 px-6">
      <Text variant="title" className="text-center">
        {label}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        className="h-2 w-full max-w-[340px] overflow-hidden rounded-full bg-gray-6"
      >
        <View className="h-full bg-primary" style={{ width: `${percentage}%` }} />
      </View>
      <Text tone="secondary">{percentage}%</Text>
    </View>
  );
}
