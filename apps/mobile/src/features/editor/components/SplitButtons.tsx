import { formatCount } from "@joinery/core/common/formatCount";
import type { ItemDraft } from "@joinery/core/editor/ItemDraft";
import { findSplitOptions, type SplitOption } from "@joinery/core/items/splitText";
import { ScissorsIcon } from "phosphor-react-native/src/icons/Scissors";
import { type ReactNode, useDeferredValue, useMemo } from "react";
import { View } from "react-native";
import { Pill } from "@/components/Pill";
import { closeSheet } from "@/components/sheet/sheetStore";
import { runAction, showUndoToast } from "@/lib/runAction";

/** Offers to turn a text with several lines or commas into several items. */
export function SplitButtons({ draft, text }: { draft: ItemDraft; text: string }): ReactNode {
  const deferredText = useDeferredValue(text);
  const options = useMemo(() => findSplitOptions(deferredText), [deferredText]);
  if (options.length === 0) return null;

  async function splitDraft({ mode, partCount }: SplitOption): Promise<void> {
    const undo = await draft.splitItem(mode);
    if (!undo) return;
    closeSheet();
    showUndoToast(`Split into ${formatCount(partCount, "item")}`, undo);
  }

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Pill
          key={option.mode}
          isActive
          icon={ScissorsIcon}
          label={`Split by ${option.mode} (${option.partCount})`}
          onPress={() => runAction(() => splitDraft(option))}
        />
      ))}
    </View>
  );
}
