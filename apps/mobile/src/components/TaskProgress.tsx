import type { ReactNode } from "react";
import { View } from "react-native";
import type { RunningTask } from "@/hooks/useTask";
import { Button } from "./Button";
import { Text } from "./Text";

/** Takes the place of the button that started a long task. */
export function TaskProgress({
  label,
  fraction,
  onCancel,
}: RunningTask & { label: string }): ReactNode {
  const percentage = Math.floor(fraction * 100);
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        className="flex-1 gap-2"
      >
        <View className="flex-row justify-between gap-2">
          <Text variant="captionMedium" className="shrink">
            {label}
          </Text>
          <Text variant="caption" tone="secondary">
            {percentage}%
          </Text>
        </View>
        <View className="h-1.5 overflow-hidden rounded-full bg-gray-6">
          <View className="h-full bg-primary" style={{ width: `${percentage}%` }} />
        </View>
      </View>
      <Button variant="text" label="Cancel" onPress={onCancel} className="-mr-2" />
    </View>
  );
}
