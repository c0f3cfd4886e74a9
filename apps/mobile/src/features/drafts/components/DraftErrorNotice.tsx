import type { Draft } from "@joinery/core/drafts/Draft";
import { PaywallError } from "@joinery/core/plans/PaywallError";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button, type ButtonProps } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { closeSheet } from "@/components/sheet/sheetStore";
import { reportActionError, runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";

interface DraftErrorNoticeProps {
  draft: Draft;
  /** The way to leave the draft unsaved. */
  exitAction?: Pick<ButtonProps, "label" | "onPress">;
}

/** Says why `draft` is not saved, if so, and offers the ways to keep its text. */
export function DraftErrorNotice({
  draft,
  exitAction = { label: "Close and keep draft", onPress: closeSheet },
}: DraftErrorNoticeProps): ReactNode {
  const { output } = useServices();
  const { text, saveError, needsPlan } = useStore(draft.store);
  if (!saveError) return null;

  async function copyDraft(): Promise<void> {
    await output.copyUncountedText(text);
    showToast({ message: "Copied" });
  }

  return (
    <View>
      <Notice
        isError
        message={needsPlan ? `Not saved. ${saveError}` : saveError}
        action={
          needsPlan
            ? {
                label: "Upgrade",
                onPress: () => reportActionError(new PaywallError("readOnlyProject")),
              }
            : { label: "Retry", onPress: () => draft.save() }
        }
      />
      <View className="-mb-2 flex-row flex-wrap justify-between">
        <Button variant="text" isSmall label="Copy text" onPress={() => runAction(copyDraft)} />
        <Button variant="text" isSmall {...exitAction} />
      </View>
    </View>
  );
}
