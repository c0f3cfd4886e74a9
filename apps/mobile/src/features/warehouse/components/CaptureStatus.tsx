import { formatCount } from "@joinery/core/common/formatCount";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { COLUMN_CLASSES } from "@/components/Screen";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { useServices } from "@/lib/services";

/** Shows the shares that are not in the warehouse yet. */
export function CaptureStatus(): ReactNode {
  const { captureQueue } = useServices();
  const { remainingCount, failures } = useStore(captureQueue.store);
  if (remainingCount > 0) {
    return (
      <View className={`${COLUMN_CLASSES} pb-2`}>
        <Notice message={`Saving ${formatCount(remainingCount, "share")}…`} />
      </View>
    );
  }
  if (!failures[0]) return null;
  const failureLabel = formatCount(failures.length, "share");

  function confirmDiscard(): void {
    openSheet(
      <ConfirmSheet
        title={`Discard ${failureLabel}?`}
        message="What wasn't saved is removed from Joinery. You can share it again from the other app."
        confirmLabel="Discard"
        onConfirm={() => captureQueue.discardFailedCaptures()}
      />,
    );
  }

  return (
    <View className={COLUMN_CLASSES}>
      <Notice isError message={`${failureLabel} still waiting. ${failures[0].message}`} />
      <View className="flex-row justify-end gap-2">
        <Button variant="text" isSmall label="Discard" onPress={confirmDiscard} />
        <Button
          variant="text"
          isSmall
          label="Try again"
          onPress={() => captureQueue.retryFailedCaptures()}
        />
      </View>
    </View>
  );
}
