import { splitRange, type TextRange } from "../preview/textBoundaries";

/** Far below the input limit of every speech engine, and of one AI voice request. */
export const MAX_SENTENCE_LENGTH = 300;

const SENTENCE_END = /[\r\n]|[.!?…؟।]["'”’)\]]*(?=\s)|[。！？]+[」』）”]*|$/g;
/** A title, an initial, or a dotted abbreviation such as "e.g.". */
const ABBREVIATION = /(?:^|[\s(])(?:Mr|Mrs|Ms|Dr|Prof|St|vs|[A-Z]|(?:[A-Za-z]\.)+[A-Za-z])\.$/;
const MAX_ABBREVIATION_LENGTH = 9;
const LIST_NUMBER = /^\s*\d{1,3}\.$/;
const SPEAKABLE_CHARACTER = /[\p{L}\p{N}\p{Extended_Pictographic}]/u;

/** Returns the trimmed sentences of `text`, without those that have nothing to speak. */
export function findSentenceRanges(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = 0;
  for (const { 0: terminator, index } of text.matchAll(SENTENCE_END)) {
    const end = index + terminator.length;
    const tail = text.slice(Math.max(start, end - MAX_ABBREVIATION_LENGTH), end);
    if (terminator === "." && (ABBREVIATION.test(tail) || LIST_NUMBER.test(tail))) continue;
    for (const range of splitRange(text, { start, end }, MAX_SENTENCE_LENGTH)) {
      const sentence = text.slice(range.start, range.end);
      if (!SPEAKABLE_CHARACTER.test(sentence)) continue;
      ranges.push({
        start: range.end - sentence.trimStart().length,
        end: range.start + sentence.trimEnd().length,
      });
    }
    start = end;
  }
  return ranges;
}
