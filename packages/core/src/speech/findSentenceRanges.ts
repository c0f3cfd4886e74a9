import { splitRange, type TextRange } from "../preview/textBoundaries";

/** Far below the input limit of every speech engine, and of one AI voice request. */
export const MAX_SENTENCE_LENGTH = 300;

const SENTENCE_END = /[\r\n]|[.!?…؟।]["'”’)\]]*(?=\s)|[。！？]+[」』）”]*|$/g;
const CONTEXT_LENGTH = 16;

/** Matches a text that ends in one of the space-separated `words` and then `suffix`. */
function createEndingPattern(words: string, flags = "", suffix = ""): RegExp {
  return new RegExp(`(?:^|[\\s("“„«])(?:${words.replaceAll(" ", "|")})${suffix}\\.$`, `u${flags}`);
}

/** A period continues its sentence when the text after it and the text up to it match a rule. */
const CONTINUATION_RULES: [after: RegExp, before: RegExp][] = [
  [/^ ?[\p{Ll}&]/u, /\.$/],
  // Titles, initials, and dotted abbreviations such as "e.g.".
  [
    /^/,
    createEndingPattern(
      "Mr Mrs Ms Dr Dra Prof St Mt Rev Capt Sr Sra Srta Mme Mlle Hr Fr Sig Dott vs cf bzw vgl ggf inkl ул им \\p{Lu} (?:\\p{L}\\.)+\\p{L}",
    ),
  ],
  // The first half of a spaced abbreviation such as "z. B.".
  [/^\s\p{L}\./u, createEndingPattern("\\p{L}")],
  [
    /^\s[\d$€£]/,
    createEndingPattern(
      "figs? nos? vol ch sec art eq tab ref pp? approx ca tel ext nr abb abs kap bd núm pág рис стр табл jan feb mar apr jun jul aug sept? oct nov dec",
      "i",
    ),
  ],
  // A list number, and German ordinals after an article or before a month.
  [/^/, /^\s*\d{1,3}\.$/],
  [/^/, createEndingPattern("am im vom zum zur beim der die das dem den des", "i", "\\s\\d{1,3}")],
  [
    /^\s(?:Januar|Februar|März|April|Mai|Ju[nl]i|August|(?:Septem|Okto|Novem|Dezem)ber)\b/,
    /\b\d\d?\.$/,
  ],
];
const SPEAKABLE_CHARACTER = /[\p{L}\p{N}\p{Extended_Pictographic}]/u;

function isSentenceContinued(text: string, { start, end }: TextRange): boolean {
  const textBefore = text.slice(Math.max(start, end - CONTEXT_LENGTH), end);
  const textAfter = text.slice(end, end + CONTEXT_LENGTH);
  return CONTINUATION_RULES.some(
    ([after, before]) => after.test(textAfter) && before.test(textBefore),
  );
}

/** Returns the trimmed sentences of `text`, without those that have nothing to speak. */
export function findSentenceRanges(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = 0;
  for (const { 0: terminator, index } of text.matchAll(SENTENCE_END)) {
    const end = index + terminator.length;
    if (terminator === "." && isSentenceContinued(text, { start, end })) continue;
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
