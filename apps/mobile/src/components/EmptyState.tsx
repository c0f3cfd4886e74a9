import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  description: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-card bg-accent-4">
        <Icon icon={icon} size={30} tone="primary" />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="secondary" className="max-w-[340px] text-center">
        {description}
      </Text>
      {children && <View className="mt-3 gap-1">{children}</View>}
    </View>
  );
}
