import { getUserMessage } from "@joinery/core/common/UserError";
import { ProviderError } from "@joinery/core/providers/ProviderError";
import { router } from "expo-router";
import { KeyIcon } from "phosphor-react-native/src/icons/Key";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Pill } from "@/components/Pill";
import { Text } from "@/components/Text";

interface ProviderErrorRowProps {
  error: unknown;
  onRetry(): void;
}

/** Shows a failed provider call with Retry and, when a key or model is at fault, a link to Settings. */
export function ProviderErrorRow({ error, onRetry }: ProviderErrorRowProps): ReactNode {
  const { kind, isFixedInSettings }: Partial<ProviderError> =
    error instanceof ProviderError ? error : {};
  const message = getUserMessage(error);
  const openSettings = (): void =>
    router.push(kind === "unknownModel" ? "/settings/ai-tasks" : "/settings/provider-keys");
  return (
    <View role="alert" className="min-h-11 flex-row flex-wrap items-center justify-end gap-x-2">
      <View className="min-w-[160px] flex-1 flex-row items-center gap-1.5">
        {kind === "missingKey" ? (
          <Button
            variant="text"
            icon={KeyIcon}
            label={message}
            onPress={openSettings}
            className="-ml-2 shrink"
          />
        ) : (
          <>
            <Icon icon={WarningCircleIcon} size={16} tone="danger" />
            <Text variant="caption" tone="danger" className="flex-1 py-1">
              {message}
            </Text>
          </>
        )}
      </View>
      <View className="flex-row gap-2">
        {isFixedInSettings && kind !== "missingKey" && (
          <Pill label="Settings" accessibleName="Open Settings" onPress={openSettings} />
        )}
        {kind !== "tooLong" && <Pill label="Retry" onPress={onRetry} />}
      </View>
    </View>
  );
}
