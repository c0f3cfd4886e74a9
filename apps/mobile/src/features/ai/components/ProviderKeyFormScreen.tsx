import { zodResolver } from "@hookform/resolvers/zod";
import { PROVIDER_NAMES, type ProviderId } from "@joinery/shared/providers/catalog";
import { providerKeySchema } from "@joinery/shared/providers/payloads";
import { openURL } from "expo-linking";
import { KeyIcon } from "phosphor-react-native/src/icons/Key";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { FormField } from "@/components/FormField";
import { ScrollScreen } from "@/components/Screen";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { openSheet, requestSheetAnswer } from "@/components/sheet/sheetStore";
import { VERBATIM_INPUT_PROPS } from "@/components/TextField";
import { useContinuation } from "@/lib/continuation";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";
import { PROVIDER_ACCOUNTS } from "../providerDescriptions";
import { ConsentSheet } from "./ConsentSheet";

const PARENT_HREF = "/settings/provider-keys";
const formSchema = z.object({ key: providerKeySchema });

export function ProviderKeyFormScreen({ provider }: { provider: ProviderId }): ReactNode {
  const { providerKeys } = useServices();
  const maskedKey = useStore(providerKeys.store, (maskedKeys) => maskedKeys[provider]);
  const closeWithSuccess = useContinuation(PARENT_HREF, PARENT_HREF);
  const name = PROVIDER_NAMES[provider];
  const { company, consoleUrl } = PROVIDER_ACCOUNTS[provider];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { key: "" },
  });

  const saveKey = handleSubmit(({ key }) =>
    runAction(async () => {
      const hasConsent = await requestSheetAnswer<true>((submitAnswer) => (
        <ConsentSheet provider={provider} onAgree={() => submitAnswer(true)} />
      ));
      if (!hasConsent) return;
      await providerKeys.saveKey(provider, key);
      closeWithSuccess();
      showToast({ message: `${name} key saved` });
    }),
  );

  function confirmRemoval(): void {
    openSheet(
      <ConfirmSheet
        title={`Remove the ${name} key?`}
        message={`It is removed from this device only, and stays valid with ${company}. You'll need to paste it again to use ${name}.`}
        confirmLabel="Remove"
        onConfirm={() => providerKeys.removeKey(provider)}
      />,
    );
  }

  return (
    <ScrollScreen title={`${name} key`} parentHref={PARENT_HREF}>
      {maskedKey && (
        <CardSection>
          <CardRow icon={KeyIcon} title="Saved key" value={maskedKey} />
          <CardRow icon={TrashIcon} title="Remove key" isDestructive onPress={confirmRemoval} />
        </CardSection>
      )}
      <FormField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="key"
        label={maskedKey ? "New API key" : "API key"}
        placeholder="Paste your key"
        hint={`Kept in this device's secure storage. When you use ${name}, the key and your text pass through the Joinery server to ${company}.`}
        secureTextEntry
        autoFocus={!maskedKey}
        returnKeyType="done"
        onSubmitEditing={() => saveKey()}
      />
      <Button label="Save key" onPress={saveKey} />
      <Button
        variant="text"
        label={`Get a key from ${company}`}
        onPress={() => runAction(() => openURL(consoleUrl))}
      />
    </ScrollScreen>
  );
}
