import type { TranslateEngine } from "@joinery/platform/translateEngine";
import { ProviderFailure } from "@joinery/shared/providers/ProviderFailure";
import { type ReactNode, useEffect } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet, openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { createFakeTranslateEngine } from "../providers/createFakeProviders";

interface TranslatorDialogProps {
  translatedText: string;
  onReplace(translatedText: string): void;
  onDismiss(failure: ProviderFailure): void;
}

function TranslatorDialog({
  translatedText,
  onReplace,
  onDismiss,
}: TranslatorDialogProps): ReactNode {
  useEffect(() => () => onDismiss(new ProviderFailure("dismissed")), [onDismiss]);
  return (
    <Sheet title="System translator" closeLabel="Cancel">
      <Text numberOfLines={8}>{translatedText}</Text>
      <Text variant="caption" tone="secondary">
        On a phone or tablet, the system's translator opens here.
      </Text>
      <Button
        label="Replace with translation"
        onPress={() => {
          onReplace(translatedText);
          closeSheet();
        }}
      />
    </Sheet>
  );
}

export const browserSystemEngine: TranslateEngine = {
  async translateText(request): Promise<string> {
    const text = await createFakeTranslateEngine("system").translateText(request);
    return new Promise((resolve, reject) =>
      openSheet(<TranslatorDialog translatedText={text} onReplace={resolve} onDismiss={reject} />),
    );
  },
};
