import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface NoticeProps {
  message: string;
  isError?: boolean;
  action?: Pick<ButtonProps, "label" | "onPress">;
}

/** An inline banner that stays until its cause is gone. */
export function Notice({ message, isError, action }: NoticeProps): ReactNode {
  return (
    <View
      role={isError ? "alert" : undefined}
      className={`flex-row items-center gap-2 rounded-pill pr-1.5 pl-3 ${isError ? "bg-danger-surface" : "bg-accent-3"}`}
    >
      <Icon
        icon={isError ? WarningCircleIcon : InfoIcon}
        size={18}
        tone={isError ? "danger" : "primary"}
      />
      <Text variant="caption" className="min-w-0 flex-1 py-3">
        {message}
      </Text>
      {action && <Button variant="text" isSmall {...action} />}
    </View>
  );
}
