import type { PreviewBlock, PreviewDocument } from "@joinery/core/preview/previewDocument";
import { type ReactNode, useCallback, useMemo, useState } from "react";
import { FlatList, type ListRenderItem, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useReadAlong } from "@/features/speech/hooks/useReadAlong";
import { BlockLayout } from "../BlockLayout";
import { useDocumentScroll } from "../hooks/useDocumentScroll";
import { usePinchZoom, usePreviewAppearance } from "../hooks/usePreviewAppearance";
import { BlockView } from "./BlockView";

const MAX_TEXT_WIDTH = 688;
const HORIZONTAL_MARGINS = 32;
/** Lets the last line scroll clear of the button that ends fullscreen. */
const BOTTOM_PADDING = 72;
/** The average advance of a character, with the space that wrapping wastes, in font sizes. */
const CHARACTER_WIDTH_RATIO = 0.6;

const getBlockKey = (_block: PreviewBlock, index: number): string => String(index);

interface DocumentViewProps {
  previewDocument: PreviewDocument;
}

/** The virtualized blocks of a document, with pinch zoom. */
export function DocumentView({ previewDocument }: DocumentViewProps): ReactNode {
  const { blocks, isMarkdown, style } = previewDocument;
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const appearance = usePreviewAppearance(isMarkdown);
  const pinchGesture = usePinchZoom();

  const layout = useMemo(() => new BlockLayout(blocks), [blocks]);
  const textWidth = Math.min(width - HORIZONTAL_MARGINS, MAX_TEXT_WIDTH);
  layout.setMetrics({
    lineHeight: appearance.lineHeight * fontScale,
    charactersPerLine: textWidth / (appearance.fontSize * fontScale * CHARACTER_WIDTH_RATIO),
  });
  const [initialBlockCount] = useState(() => layout.findAnchorAtY(height).blockIndex + 1);
  const { listProps, followPosition } = useDocumentScroll(layout, appearance);
  const readFromPosition = useReadAlong(previewDocument, followPosition);

  const renderBlock = useCallback<ListRenderItem<PreviewBlock>>(
    ({ item, index }) => (
      <BlockView
        // A new layout has no measurements, and only a remounted block reports an unchanged height.
        key={layout.id}
        block={item}
        blockIndex={index}
        appearance={appearance}
        layout={layout}
        onPositionPress={readFromPosition}
      />
    ),
    [appearance, layout, readFromPosition],
  );

  return (
    <GestureDetector gesture={pinchGesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={{
          flex: 1,
          backgroundColor: style === "A" ? appearance.colors.background : undefined,
        }}
      >
        <FlatList
          {...listProps}
          role="region"
          aria-label="Preview text"
          tabIndex={0}
          // A scroll container resets `touch-action`, and the browser would zoom the page.
          className="web:touch-pan-y"
          data={blocks}
          keyExtractor={getBlockKey}
          renderItem={renderBlock}
          getItemLayout={layout.getItemLayout}
          initialNumToRender={initialBlockCount}
          windowSize={5}
          contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
        />
      </View>
    </GestureDetector>
  );
}
