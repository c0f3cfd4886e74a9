import type { PreviewBlock } from "@joinery/core/preview/previewDocument";
import { memo, type ReactNode } from "react";
import { Text, View } from "react-native";
import { COLUMN_CLASSES } from "@/components/Screen";
import type { PreviewAppearance } from "../hooks/usePreviewAppearance";
import { BlockCardFrame } from "./BlockCardFrame";
import { MarkdownContent } from "./MarkdownContent";
import { getLastLinePadding, ReadableText } from "./ReadableText";

interface BlockViewProps {
  block: PreviewBlock;
  blockIndex: number;
  appearance: PreviewAppearance;
  onHeightChange(blockIndex: number, height: number): void;
}

export const BlockView = memo(function BlockView({
  block,
  blockIndex,
  appearance,
  onHeightChange,
}: BlockViewProps): ReactNode {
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
      {block.card ? (
        <BlockCardFrame card={block.card} backgroundColor={appearance.cardColor}>
          {content}
        </BlockCardFrame>
      ) : (
        content
      )}
    </View>
  );
});
