import { findPartitionIndex } from "../common/collections";
import type { DictionaryFields } from "../dictionary/dictionaryEntry";
import type { TextRange } from "../preview/textBoundaries";
import { findTermMatches, getWordSeparator } from "./findTermMatches";

interface DictionaryResult {
  spokenText: string;
  /** Maps a range of `spokenText` to `text`. Any part of a reading maps to its whole term. */
  getSourceRange(start: number, end: number): TextRange;
}

/** Replaces the terms in `text` with their readings. A reading is never scanned again. */
export function applyDictionary(
  text: string,
  entries: readonly DictionaryFields[],
): DictionaryResult {
  let spokenText = "";
  let sourceOffset = 0;
  const replacements = findTermMatches(text, entries).map((source, index, matches) => {
    const { start, end, reading } = source;
    const nextMatch = matches[index + 1];
    const before = text.slice(sourceOffset, start);
    const after = nextMatch?.start === end ? nextMatch.reading : text.slice(end, end + 2);
    const spokenStart = spokenText.length + before.length;
    spokenText +=
      before + getWordSeparator(before, reading) + reading + getWordSeparator(reading, after);
    sourceOffset = end;
    return { source, spokenStart, spokenEnd: spokenText.length };
  });
  spokenText += text.slice(sourceOffset);

  function getCodeUnitSource(spokenOffset: number): TextRange {
    const nextIndex = findPartitionIndex(
      replacements.length,
      (index) => (replacements[index]?.spokenStart ?? 0) > spokenOffset,
    );
    const replacement = replacements[nextIndex - 1];
    if (replacement && spokenOffset < replacement.spokenEnd) return replacement.source;
    const start = spokenOffset + (replacement ? replacement.source.end - replacement.spokenEnd : 0);
    return { start: Math.min(start, text.length), end: Math.min(start + 1, text.length) };
  }

  return {
    spokenText,
    getSourceRange: (spokenStart, spokenEnd) => {
      const { start } = getCodeUnitSource(spokenStart);
      return { start, end: spokenEnd > spokenStart ? getCodeUnitSource(spokenEnd - 1).end : start };
    },
  };
}
