/** UTF-16 offsets. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** A character class of the scripts without spaces between words: Thai to Khmer, kana and Han. */
export const UNSPACED_SCRIPT_CLASS =
  "[\\u0e00-\\u109f\\u1780-\\u17ff\\u3005-\\u3007\\u3040-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\uff66-\\uff9f\\u{20000}-\\u{3ffff}]";

// Hermes has no Intl.Segmenter, so two characters of an unspaced script count as a word.
const WORD = new RegExp(
  `(?:${UNSPACED_SCRIPT_CLASS}\\p{M}*){1,2}|[\\p{L}\\p{N}](?:(?!${UNSPACED_SCRIPT_CLASS})[\\p{L}\\p{N}\\p{M}'’])*`,
  "gu",
);

/** Each matches up to its last break: after a sentence, a clause, a word, then a whole character. */
const BREAK_PATTERNS = [
  /^.*(?:[.!?…؟।]["'”’)\]]*\s|[。！？][」』）”]*)(?=.)/s,
  /^.*(?:[,;:،]\s|[，、；：])(?=.)/s,
  /^.*[\s,;|](?=.)/s,
  /^.*[^\u200d](?!\p{M}|\u200d|[\u{1f3fb}-\u{1f3ff}])(?=.)/su,
];

export function findWordOffsets(text: string): number[] {
  return Array.from(text.matchAll(WORD), ({ index }) => index);
}

function findBreakLength(text: string, start: number, maxLength: number): number {
  // Two more code units let the patterns see the whole character after the last possible break.
  const followingLength = (text.codePointAt(start + maxLength) ?? 0) > 0xffff ? 2 : 1;
  const candidate = text.slice(start, start + maxLength + followingLength);
  for (const pattern of BREAK_PATTERNS) {
    const length = pattern.exec(candidate)?.[0].length ?? 0;
    if (length > maxLength / 4 && length <= maxLength) return length;
  }
  return maxLength;
}

/** Splits `range` of `text` into adjacent ranges of at most `maxLength`, at the most natural breaks. */
export function splitRange(text: string, range: TextRange, maxLength: number): TextRange[] {
  const ranges: TextRange[] = [];
  let { start } = range;
  while (range.end - start > maxLength) {
    const end = start + findBreakLength(text, start, maxLength);
    ranges.push({ start, end });
    start = end;
  }
  ranges.push({ start, end: range.end });
  return ranges;
}
