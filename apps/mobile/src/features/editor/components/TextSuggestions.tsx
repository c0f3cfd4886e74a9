import { truncateText } from "@joinery/core/common/strings";
import type { TextAnalysis } from "@joinery/core/editor/analyzeItemText";
import type { ItemEditor } from "@joinery/core/editor/ItemEditor";
import type { SplitOption } from "@joinery/core/items/splitText";
import { ScissorsIcon } from "phosphor-react-native/src/icons/Scissors";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "@/components/Icon";
import { Pill } from "@/components/Pill";
import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";

interface TextSuggestionsProps {
  editor: ItemEditor;
  analysis: TextAnalysis;
  onSplit(option: SplitOption): void;
}

/** What the editor's text comes out as, and the offers to escape, convert or split it. */
export function TextSuggestions({ editor, analysis, onSplit }: TextSuggestionsProps): ReactNode {
  const { pastedRange } = useStore(editor.store);
  const { result, foreignField, splitOptions } = analysis;

  return (
    <>
      {result !== undefined && (
        <Text variant="caption" tone="secondary" numberOfLines={2} className="my-1">
          Result: {result}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {pastedRange && (
          <Pill isActive label="Keep % as typed" onPress={() => editor.escapePastedText()} />
        )}
        {foreignField !== undefined && (
          <Pill
            isActive
            label={`Turn ${truncateText(foreignField, 18)} into fields`}
            onPress={() => editor.convertForeignFields()}
          />
        )}
        {splitOptions.map((option) => (
          <Pressable
            key={option.mode}
            role="button"
            onPress={() => onSplit(option)}
            className="min-h-11 flex-row items-center gap-1.5 pr-2 active:opacity-60"
          >
            <Icon icon={ScissorsIcon} size={15} tone="secondary" />
            <Text variant="captionMedium" tone="secondary">
              Split by {option.mode} ({option.partCount})
            </Text>
          </Pressable>
        ))}
      </View>
    </>
  );
}
