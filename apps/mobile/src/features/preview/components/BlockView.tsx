import { truncateNodes } from "@joinery/core/preview/markdown/markdownNode";
import type {
  BlockContent,
  DocumentPosition,
  PreviewBlock,
} from "@joinery/core/preview/previewDocument";
import { memo, type ReactNode, useMemo } from "react";
import { Text, View } from "react-native";
import { useStore } from "zustand";
import { COLUMN_CLASSES } from "@/components/Screen";
import { useServices } from "@/lib/services";
import type { BlockLayout } from "../BlockLayout";
import type { PreviewAppearance } from "../hooks/usePreviewAppearance";
import { BlockCardFrame } from "./BlockCardFrame";
import { MarkdownContent } from "./MarkdownContent";
import { BlockReadingContext, getLastLinePadding, NO_READING, ReadableText } from "./ReadableText";

function BlockText({
  text,
  nodes,
  appearance,
}: BlockContent & { appearance: PreviewAppearance }): ReactNode {
  const { fontSize, lineHeight, colors, markdownStyles } = appearance;
  if (nodes) return <MarkdownContent nodes={nodes} styles={markdownStyles} />;
  return (
    <Text className="font-mono" style={{ fontSize, lineHeight, color: colors.text }}>
      <ReadableText text={text} />
      {getLastLinePadding(text)}
    </Text>
  );
}

interface BlockViewProps {
  block: PreviewBlock;
  blockIndex: number;
  appearance: PreviewAppearance;
  layout: BlockLayout;
  onPositionPress: ((position: DocumentPosition) => void) | undefined;
}

export const BlockView = memo(function BlockView({
  block,
  blockIndex,
  appearance,
  layout,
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
  const prefixLength =
    highlight && layout.needsLineMeasurement(blockIndex) ? highlight.start + 1 : 0;
  const content = (
    <View>
      <BlockText text={text} nodes={nodes} appearance={appearance} />
      {/* Nested text cannot be measured, so a hidden copy that ends at the highlight finds its line. */}
      {prefixLength > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute inset-x-0 top-0 opacity-0 web:invisible"
          onLayout={({ nativeEvent }) =>
            layout.setLineBottom(blockIndex, nativeEvent.layout.height)
          }
        >
          <BlockReadingContext value={NO_READING}>
            <BlockText
              text={text.slice(0, prefixLength)}
              nodes={nodes && truncateNodes(nodes, prefixLength)}
              appearance={appearance}
            />
          </BlockReadingContext>
        </View>
      )}
    </View>
  );
  return (
    <View
      testID="block"
      className={`${COLUMN_CLASSES} ${blockIndex === 0 ? "pt-3" : ""}`}
      onLayout={({ nativeEvent }) => layout.setBlockHeight(blockIndex, nativeEvent.layout.height)}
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
