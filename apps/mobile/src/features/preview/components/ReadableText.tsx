import { findWordOffsets, type TextRange } from "@joinery/core/preview/textBoundaries";
import { createContext, memo, type ReactNode, use, useMemo } from "react";
import { Text } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";

interface BlockReading {
  highlight: TextRange | null;
  /** Receives an offset in the block. Without it, words are not tappable. */
  onWordPress: ((offset: number) => void) | undefined;
}

export const NO_READING: BlockReading = { highlight: null, onWordPress: undefined };

/** Reaches the text inside a block's Markdown tree without rendering the tree again. */
export const BlockReadingContext = createContext(NO_READING);

/** A text view collapses an empty last line, so such a line needs a space. */
export function getLastLinePadding(text: string): string | null {
  return text === "" || text.endsWith("\n") ? " " : null;
}

interface WordProps {
  text: string;
  offset: number;
  onPress(offset: number): void;
}

const Word = memo(function Word({ text, offset, onPress }: WordProps): ReactNode {
  // Without a role, a screen reader would announce every word as a link.
  return (
    <Text cssInterop={false} role="none" onPress={() => onPress(offset)}>
      {text}
    </Text>
  );
});

interface ReadableTextProps {
  text: string;
  /** Where `text` starts in its block. */
  blockOffset?: number;
  /** A link handles its own taps. */
  isLink?: boolean;
}

/** Inline text with tappable words and the read-aloud highlight. */
export function ReadableText({ text, blockOffset = 0, isLink }: ReadableTextProps): ReactNode {
  const { palette } = useTheme();
  const { highlight, onWordPress } = use(BlockReadingContext);
  const onPress = isLink ? undefined : onWordPress;
  const wordOffsets = useMemo(() => (onPress ? findWordOffsets(text) : []), [text, onPress]);

  function renderRange(start: number, end: number): ReactNode[] {
    if (start === end) return [];
    if (!onPress) return [text.slice(start, end)];
    const offsets = [start, ...wordOffsets.filter((offset) => offset > start && offset < end)];
    return offsets.map((offset, index) => (
      <Word
        key={offset}
        text={text.slice(offset, offsets[index + 1] ?? end)}
        offset={blockOffset + offset}
        onPress={onPress}
      />
    ));
  }

  const start = Math.max((highlight?.start ?? 0) - blockOffset, 0);
  const end = Math.min((highlight?.end ?? 0) - blockOffset, text.length);
  if (start >= end) return renderRange(0, text.length);
  return [
    ...renderRange(0, start),
    <Text
      key="highlight"
      testID="highlight"
      style={{ backgroundColor: palette.primary, color: palette["on-primary"] }}
    >
      {renderRange(start, end)}
    </Text>,
    ...renderRange(end, text.length),
  ];
}
