import { type ReactNode, use, useEffect, useEffectEvent, useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";
import { TABLE_CELL_PADDING } from "../createMarkdownStyles";
import { BlockReadingContext } from "./ReadableText";

/** A block ignores its own scroll events for this long after it has followed another block. */
const FOLLOW_TIMEOUT_MS = 250;

interface TableOffset {
  x: number;
  /** Identifies the block that the user scrolled. */
  source?: unknown;
}

/** The horizontal offset of each table, keyed by the array that its blocks share. */
const offsetStores = new WeakMap<readonly number[], StoreApi<TableOffset>>();

interface MarkdownTableProps {
  /** Multiples of `fontSize`. */
  columnWidths: readonly number[];
  cellOffsets: readonly number[];
  fontSize: number;
  children: ReactNode;
}

/** One block of a table. It scrolls sideways with the table's other blocks, and with the highlight. */
export function MarkdownTable({
  columnWidths,
  cellOffsets,
  fontSize,
  children,
}: MarkdownTableProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const viewportWidthRef = useRef(0);
  const followTimeRef = useRef(0);
  const offsetStore = offsetStores.get(columnWidths) ?? createStore<TableOffset>(() => ({ x: 0 }));
  offsetStores.set(columnWidths, offsetStore);

  function followOffset(): void {
    followTimeRef.current = Date.now();
    scrollRef.current?.scrollTo({ x: offsetStore.getState().x, animated: false });
  }
  useEffect(() => offsetStore.subscribe(({ source }) => source !== scrollRef && followOffset()));

  const getColumnX = (index: number): number =>
    columnWidths
      .slice(0, index)
      .reduce((x, width) => x + width * fontSize * fontScale + 2 * TABLE_CELL_PADDING, 0);

  const { highlight } = use(BlockReadingContext);
  const spokenColumnIndex =
    highlight &&
    (cellOffsets.filter((offset) => offset <= highlight.start).length - 1) % columnWidths.length;
  const revealColumn = useEffectEvent((index: number) => {
    const x = Math.min(getColumnX(index), getColumnX(index + 1) - viewportWidthRef.current);
    offsetStore.setState({ x: Math.max(x, 0), source: undefined });
  });
  useEffect(() => {
    if (spokenColumnIndex !== null) revealColumn(spokenColumnIndex);
  }, [spokenColumnIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      persistentScrollbar
      role="group"
      aria-label="Table"
      tabIndex={0}
      scrollEventThrottle={16}
      contentContainerStyle={{ flexGrow: 1, width: getColumnX(columnWidths.length) }}
      onLayout={({ nativeEvent }) => {
        viewportWidthRef.current = nativeEvent.layout.width;
      }}
      onContentSizeChange={() => offsetStore.getState().x > 0 && followOffset()}
      onScroll={({ nativeEvent }) => {
        if (Date.now() - followTimeRef.current > FOLLOW_TIMEOUT_MS)
          offsetStore.setState({ x: nativeEvent.contentOffset.x, source: scrollRef });
      }}
    >
      <View className="flex-1">{children}</View>
    </ScrollView>
  );
}
