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
import { navigateWithContinuation } from "@/lib/continuation";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";

interface ProviderErrorRowProps {
  error: unknown;
  onRetry(): void;
  /** Runs on the return from the key form. A sheet, which that navigation closes, reopens itself. */
  onKeySaved?(): void;
}

/** Shows a failed provider call with Retry and, when a key or model is at fault, a link to Settings. */
export function ProviderErrorRow({ error, onRetry, onKeySaved }: ProviderErrorRowProps): ReactNode {
  const { code, provider, keyRevision, isFixedInSettings }: Partial<ProviderError> =
    error instanceof ProviderError ? error : {};
  const hasNewKey = useStore(
    useServices().providerKeys.revisionStore,
    (revisions) => provider !== undefined && revisions[provider] !== keyRevision,
  );
  const message = getUserMessage(error);

  function openSettings(): void {
    if (provider && code !== "provider_unknown_model")
      navigateWithContinuation(
        "/settings/provider-keys",
        { provider },
        onKeySaved && (() => runAction(onKeySaved)),
      );
    else router.navigate("/settings/ai-tasks");
  }

  if (code === "missing_key" && !hasNewKey) {
    return (
      <View role="alert" className="-ml-2 items-start">
        <Button variant="text" icon={KeyIcon} label={message} onPress={openSettings} />
      </View>
    );
  }
  const tone = hasNewKey ? "secondary" : "danger";
  return (
    <View
      role={hasNewKey ? "status" : "alert"}
      className="min-h-11 flex-row flex-wrap items-center justify-end gap-x-2"
    >
      <View className="shrink grow flex-row items-center gap-1.5">
        <Icon icon={hasNewKey ? KeyIcon : WarningCircleIcon} size={16} tone={tone} />
        <Text variant="caption" tone={tone} className="shrink py-2">
          {hasNewKey ? "Key added" : message}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {isFixedInSettings && !hasNewKey && (
          <Pill label="Settings" accessibleName="Open Settings" onPress={openSettings} />
        )}
        {code !== "too_long" && <Pill label="Retry" onPress={onRetry} />}
      </View>
    </View>
  );
}
