import type { ShareSheet } from "@joinery/platform/shareSheet";
import { setStringAsync } from "expo-clipboard";
import { type ReactNode, useEffect } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet, openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";

interface ShareDialogProps {
  text: string;
  onResult(isShared: boolean): void;
}

function ShareDialog({ text, onResult }: ShareDialogProps): ReactNode {
  useEffect(() => () => onResult(false), [onResult]);
  return (
    <Sheet title="Share" closeLabel="Cancel">
      <Text variant="mono" numberOfLines={8}>
        {text.slice(0, 2_000)}
      </Text>
      <Text variant="caption" tone="secondary">
        On a phone or tablet, the system's share sheet opens here.
      </Text>
      <Button
        label="Send to clipboard"
        onPress={async () => {
          onResult(await setStringAsync(text));
          closeSheet();
        }}
      />
    </Sheet>
  );
}

export const browserShareSheet: ShareSheet = {
  shareText: (text) =>
    new Promise((resolve) => openSheet(<ShareDialog text={text} onResult={resolve} />)),
};
