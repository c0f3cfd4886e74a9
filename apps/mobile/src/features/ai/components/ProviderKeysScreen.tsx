import { PROVIDER_IDS, PROVIDER_NAMES } from "@joinery/shared/providers/catalog";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { ScrollScreen } from "@/components/Screen";
import { useServices } from "@/lib/services";
import { openProviderKeys } from "../aiNavigation";
import { PROVIDER_ACCOUNTS } from "../providerDescriptions";
import { ProviderKeyFormScreen } from "./ProviderKeyFormScreen";

/** Lists the providers, or shows the key form of the one in the `provider` parameter. */
export function ProviderKeysScreen(): ReactNode {
  const maskedKeys = useStore(useServices().providerKeys.store);
  const params = useLocalSearchParams<{ provider?: string }>();
  const selectedProvider = PROVIDER_IDS.find((provider) => provider === params.provider);
  if (selectedProvider)
    return <ProviderKeyFormScreen key={selectedProvider} provider={selectedProvider} />;
  return (
    <ScrollScreen title="Provider keys" parentHref="/settings">
      <CardSection footer="Keys stay in this device's secure storage and don't sync. When you use a provider, its key and your text or photo pass through the Joinery server to that provider. Joinery keeps no copy. The provider bills you directly.">
        {PROVIDER_IDS.map((provider) => (
          <CardRow
            key={provider}
            title={PROVIDER_NAMES[provider]}
            description={PROVIDER_ACCOUNTS[provider].usage}
            value={maskedKeys[provider] ?? "Add"}
            onPress={() => openProviderKeys(provider)}
          />
        ))}
      </CardSection>
    </ScrollScreen>
  );
}
