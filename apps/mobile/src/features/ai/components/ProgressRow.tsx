import type { ReactNode } from "react";
import { View } from "react-native";
import { Pill } from "@/components/Pill";
import { Spinner } from "@/components/Spinner";
import { Text } from "@/components/Text";

interface ProgressRowProps {
  message: string;
  onCancel?(): void;
}

/** Shows a provider call in progress, in the position where its result or error will appear. */
export function ProgressRow({ message, onCancel }: ProgressRowProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-2.5">
      <Spinner label={message} />
      <Text aria-hidden variant="caption" tone="secondary" className="flex-1">
        {message}
      </Text>
      {onCancel && <Pill label="Cancel" onPress={onCancel} />}
    </View>
  );
}
