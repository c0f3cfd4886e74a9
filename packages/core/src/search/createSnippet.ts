import { foldText } from "../common/foldText";

/** Lengths count characters. The context is short enough to keep the match within three lines. */
const LEADING_CONTEXT_LENGTH = 24;
const CHUNK_LENGTH = 64;
const SNIPPET_CHUNK_COUNT = 6;

/** Marks, invisible characters and Hangul vowels and finals fold with the character before. */
const COMBINING_SUFFIX = "[\\p{M}\\p{Default_Ignorable_Code_Point}\\uff9e\\uff9f\\u1160-\\u11ff]*";
const CHARACTER = new RegExp(`.${COMBINING_SUFFIX}`, "gu");
const CHUNK = new RegExp(`.{1,${CHUNK_LENGTH}}${COMBINING_SUFFIX}`, "gu");

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/**
 * Splits `text` by `pattern` and marks the segments that overlap a term. Folding changes lengths,
 * so each segment is folded alone to map the offsets of a match back to the source.
 */
function markSegments(text: string, pattern: RegExp, terms: readonly string[]): TextSegment[] {
  const sourceTexts: string[] = text.match(pattern) ?? [];
  const foldedTexts = sourceTexts.map(foldText);
  const foldedText = foldedTexts.join("");
  const matchFlags = new Uint8Array(foldedText.length);
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    for (; index !== -1; index = foldedText.indexOf(term, index + term.length))
      matchFlags.fill(1, index, index + term.length);
  }
  let offset = 0;
  return sourceTexts.map((sourceText, index) => {
    const endOffset = offset + (foldedTexts[index]?.length ?? 0);
    let isMatch = false;
    for (; offset < endOffset; offset += 1) isMatch ||= matchFlags[offset] === 1;
    return { text: sourceText, isMatch };
  });
}

function mergeSegments(segments: readonly TextSegment[]): TextSegment[] {
  const mergedSegments: TextSegment[] = [];
  for (const segment of segments) {
    const previous = mergedSegments.at(-1);
    if (previous?.isMatch === segment.isMatch) previous.text += segment.text;
    else mergedSegments.push({ ...segment });
  }
  return mergedSegments;
}

/** Returns the index where the context before the first match starts: a word start, if it has one. */
function findContextStart(characters: readonly TextSegment[]): number {
  const matchIndex = characters.findIndex(({ isMatch }) => isMatch);
  const startIndex = matchIndex - LEADING_CONTEXT_LENGTH;
  if (startIndex <= 0) return 0;
  const context = characters.slice(startIndex, matchIndex);
  return startIndex + context.findIndex(({ text }) => text === " ") + 1;
}

/** Returns the part of `text` around its first match, on one line, with the folded `terms` marked. */
export function createSnippet(text: string, terms: readonly string[]): TextSegment[] {
  // A coarse pass finds the match, so that only the text around it is folded by character.
  const chunks = markSegments(text.trim().replace(/\s{2,}|[^\S \ufeff]/g, " "), CHUNK, terms);
  const startChunkIndex = Math.max(0, chunks.findIndex(({ isMatch }) => isMatch) - 1);
  const endChunkIndex = startChunkIndex + SNIPPET_CHUNK_COUNT;
  const excerpt = chunks.slice(startChunkIndex, endChunkIndex).map((chunk) => chunk.text);
  const characters = markSegments(excerpt.join(""), CHARACTER, terms);
  const startIndex = findContextStart(characters);
  const ellipsis = { text: "…", isMatch: false };
  return mergeSegments([
    ...(startIndex > 0 ? [ellipsis] : []),
    ...characters.slice(startIndex),
    ...(endChunkIndex < chunks.length ? [ellipsis] : []),
  ]);
}
