import type { DocumentPosition, PreviewBlock } from "@joinery/core/preview/previewDocument";
import { memo, type ReactNode, useMemo } from "react";
import { Text, View } from "react-native";
import { useStore } from "zustand";
import { COLUMN_CLASSES } from "@/components/Screen";
import { useServices } from "@/lib/services";
import type { PreviewAppearance } from "../hooks/usePreviewAppearance";
import { BlockCardFrame } from "./BlockCardFrame";
import { MarkdownContent } from "./MarkdownContent";
import { BlockReadingContext, getLastLinePadding, ReadableText } from "./ReadableText";

interface BlockViewProps {
  block: PreviewBlock;
  blockIndex: number;
  appearance: PreviewAppearance;
  onHeightChange(blockIndex: number, height: number): void;
  onPositionPress: ((position: DocumentPosition) => void) | undefined;
}

export const BlockView = memo(function BlockView({
  block,
  blockIndex,
  appearance,
  onHeightChange,
  onPositionPress,
}: BlockViewProps): ReactNode {
  // Null for every other block, so that a highlight step renders only the blocks that it touches.
  const highlight = useStore(useServices().playback.store, (state) =>
    state.highlight && state.previewDocument?.blocks[state.highlight.blockIndex] === block
      ? state.highlight
      : null,
  );
  const onWordPress = useMemo(
    () => onPositionPress && ((offset: number) => onPositionPress({ blockIndex, offset })),
    [onPositionPress, blockIndex],
  );
  const reading = useMemo(() => ({ highlight, onWordPress }), [highlight, onWordPress]);
  const { text, nodes } = block.getContent();
  const { fontSize, lineHeight, colors } = appearance;
  const content = nodes ? (
    <MarkdownContent nodes={nodes} styles={appearance.markdownStyles} />
  ) : (
    <Text className="font-mono" style={{ fontSize, lineHeight, color: colors.text }}>
      <ReadableText text={text} />
      {getLastLinePadding(text)}
    </Text>
  );
  return (
    <View
      testID="block"
      className={`${COLUMN_CLASSES} ${blockIndex === 0 ? "pt-3" : ""}`}
      onLayout={({ nativeEvent }) => onHeightChange(blockIndex, nativeEvent.layout.height)}
    >
      <BlockReadingContext value={reading}>
        {block.card ? (
          <BlockCardFrame card={block.card} backgroundColor={appearance.cardColor}>
            {content}
          </BlockCardFrame>
        ) : (
          content
        )}
      </BlockReadingContext>
    </View>
  );
});
