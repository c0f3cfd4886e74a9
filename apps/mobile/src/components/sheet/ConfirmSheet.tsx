import type { ReactNode } from "react";
import { runAction } from "@/lib/runAction";
import { Button } from "../Button";
import { Text } from "../Text";
import { Sheet } from "./Sheet";
import { closeSheet } from "./sheetStore";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): unknown;
}

/** Asks before an action that has no Undo. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} closeLabel="Cancel">
      <Text tone="secondary" className="mb-2">
        {message}
      </Text>
      <Button
        variant="destructive"
        label={confirmLabel}
        onPress={() => {
          closeSheet();
          void runAction(onConfirm);
        }}
      />
    </Sheet>
  );
}
