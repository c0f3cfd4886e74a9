import { getUserMessage } from "@joinery/core/common/UserError";
import { ProviderError } from "@joinery/core/providers/ProviderError";
import { router } from "expo-router";
import { KeyIcon } from "phosphor-react-native/src/icons/Key";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Pill } from "@/components/Pill";
import { Text } from "@/components/Text";
import { useServices } from "@/lib/services";
import { openProviderKeys } from "../aiNavigation";

interface ProviderErrorRowProps {
  error: unknown;
  onRetry(): void;
}

/** Shows a failed provider call with Retry and, when a key or model is at fault, a link to Settings. */
export function ProviderErrorRow({ error, onRetry }: ProviderErrorRowProps): ReactNode {
  const { code, provider, isFixedInSettings }: Partial<ProviderError> =
    error instanceof ProviderError ? error : {};
  const hasKey = useStore(useServices().providerKeys.store, (keys) =>
    Boolean(provider && keys[provider]),
  );
  const message = getUserMessage(error);
  const openSettings = (): void =>
    code === "provider_unknown_model"
      ? router.navigate("/settings/ai-tasks")
      : openProviderKeys(provider);

  if (code === "missing_key" && !hasKey) {
    return (
      <View role="alert" className="-ml-2 items-start">
        <Button variant="text" icon={KeyIcon} label={message} onPress={openSettings} />
      </View>
    );
  }
  const isKeyAdded = code === "missing_key";
  const tone = isKeyAdded ? "secondary" : "danger";
  return (
    <View role="alert" className="min-h-11 flex-row flex-wrap items-center justify-end gap-x-2">
      <View className="shrink grow flex-row items-center gap-1.5">
        <Icon icon={isKeyAdded ? KeyIcon : WarningCircleIcon} size={16} tone={tone} />
        <Text variant="caption" tone={tone} className="shrink py-2">
          {isKeyAdded ? "Key added" : message}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {isFixedInSettings && !isKeyAdded && (
          <Pill label="Settings" accessibleName="Open Settings" onPress={openSettings} />
        )}
        {code !== "too_long" && <Pill label="Retry" onPress={onRetry} />}
      </View>
    </View>
  );
}
