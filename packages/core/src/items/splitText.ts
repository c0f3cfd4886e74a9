const COMMAS = ",，、､،﹐";
const OPENERS = '([{<（［｛「『【«„“"';
const CLOSERS = ')]}>）］｝」』】»“”"';

/** A type is the character's index in `OPENERS` or `CLOSERS`, or -1. */
const SYNTAX_ENTRIES = Array.from(`\\${COMMAS}${OPENERS}${CLOSERS}`, (character) => ({
  character,
  isComma: COMMAS.includes(character),
  openerType: OPENERS.indexOf(character),
  closerType: CLOSERS.indexOf(character),
}));
/** The scan runs at each keystroke, and on Hermes a table is several times faster than a search. */
const ENTRY_INDEXES_BY_CODE = new Int8Array(0x10000).fill(-1);
for (const [index, { character }] of SYNTAX_ENTRIES.entries())
  ENTRY_INDEXES_BY_CODE[character.charCodeAt(0)] = index;

/** A bracket that opens or closes nothing: `:(`, `;-)`, `a < b`, `>_<`, `->`. */
const LITERAL_BRACKET_PATTERN =
  /(?<=(?:^|[\s,，、])>?[:;=]-?)[()[\]](?![\w(])|<(?!\p{L})|(?<=[=-])>/uy;

/** Returns the non-blank lines of `text`, with their indentation. */
export function splitByLines(text: string): string[] {
  return text.split(text.includes("\r") ? /\r\n?|\n/ : "\n").filter((line) => line.trim() !== "");
}

export interface SplitText {
  texts: string[];
  /** Joins `texts` into the original text, apart from empty parts and uneven white space. */
  delimiter: string;
}

function isDigit(character: string | undefined): boolean {
  return character !== undefined && character >= "0" && character <= "9";
}

/** The first of the most frequent values. */
function findMostFrequent(values: readonly string[]): string | undefined {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((first, second) => second[1] - first[1])[0]?.[0];
}

function isLiteralBracket(text: string, index: number): boolean {
  const previous = text[index - 1];
  const isCandidate = previous === ":" || previous === ";" || previous === "=" || previous === "-";
  if (!isCandidate && text[index] !== "<") return false;
  LITERAL_BRACKET_PATTERN.lastIndex = index;
  return LITERAL_BRACKET_PATTERN.test(text);
}

/** Finds the most frequent comma character outside numbers, matched brackets and quotes. */
function findSeparatorIndexes(text: string): number[] {
  const commaIndexes: number[] = [];
  const openIndexesByType: number[][] = Array.from(OPENERS, () => []);
  for (let index = 0, { length } = text; index < length; index += 1) {
    const entryIndex = ENTRY_INDEXES_BY_CODE[text.charCodeAt(index)] ?? -1;
    const entry = entryIndex !== -1 && SYNTAX_ENTRIES[entryIndex];
    if (!entry) continue;
    const { character, isComma, openerType, closerType } = entry;
    if (isComma) {
      if (character !== "," || !isDigit(text[index + 1]) || !isDigit(text[index - 1]))
        commaIndexes.push(index);
    } else if (character === "\\") {
      if (!COMMAS.includes(text.charAt(index + 1))) index += 1;
    } else if (!isLiteralBracket(text, index)) {
      const openIndex = closerType === -1 ? undefined : openIndexesByType[closerType]?.pop();
      const isInchMark = character === '"' && isDigit(text[index - 1]);
      if (openIndex !== undefined)
        while ((commaIndexes.at(-1) ?? -1) > openIndex) commaIndexes.pop();
      else if (openerType !== -1 && !isInchMark) openIndexesByType[openerType]?.push(index);
    }
  }
  const usedCommas = [...COMMAS].filter((comma) => text.includes(comma));
  if (usedCommas.length <= 1) return commaIndexes;
  return usedCommas
    .map((comma) => commaIndexes.filter((index) => text[index] === comma))
    .reduce((longest, indexes) => (indexes.length > longest.length ? indexes : longest));
}

/** Returns the non-blank parts between the separators, with their white space. */
function sliceParts(text: string, separatorIndexes: readonly number[]): string[] {
  const parts: string[] = [];
  let start = 0;
  for (const end of separatorIndexes.concat(text.length)) {
    const part = text.slice(start, end);
    if (part.trimEnd() !== "") parts.push(part);
    start = end + 1;
  }
  return parts;
}

/** Splits at the most frequent comma character. `(red, blue:1.2)`, `"a, b"` and `1,5` stay whole. */
export function splitByCommas(text: string): SplitText {
  const separatorIndexes = findSeparatorIndexes(text);
  const [firstIndex = text.length] = separatorIndexes;
  const parts = sliceParts(text, separatorIndexes);
  const spellings = parts.slice(1).map((part, index) => {
    const previousPart = parts[index] ?? "";
    const spaceBefore = previousPart.slice(previousPart.trimEnd().length);
    return spaceBefore + text.charAt(firstIndex) + part.slice(0, -part.trimStart().length);
  });
  // White space at either end of `text` stays, unless it is beside a comma.
  const keepsStart = text.slice(0, firstIndex).trim() !== "";
  const keepsEnd = text.slice((separatorIndexes.at(-1) ?? -1) + 1).trim() !== "";
  const texts = parts.map((part, index) => {
    const trimmedPart = index === 0 && keepsStart ? part : part.trimStart();
    return index === parts.length - 1 && keepsEnd ? trimmedPart : trimmedPart.trimEnd();
  });
  return { texts, delimiter: findMostFrequent(spellings) ?? ", " };
}

/** The delimiter is a blank line when most lines are followed by one. */
function splitAtLineBreaks(text: string): SplitText {
  const gaps = text.trim().replace(/\r\n?/g, "\n").match(/\n\s*/g) ?? [];
  const spellings = gaps.map((gap) => (gap.includes("\n", 1) ? "\n\n" : "\n"));
  return { texts: splitByLines(text), delimiter: findMostFrequent(spellings) ?? "\n" };
}

export const SPLITTERS = { lines: splitAtLineBreaks, commas: splitByCommas };

export type SplitMode = keyof typeof SPLITTERS;

export interface SplitOption {
  mode: SplitMode;
  partCount: number;
}

/** Returns the modes that split `text` into several parts. */
export function findSplitOptions(text: string): SplitOption[] {
  const options: SplitOption[] = [
    { mode: "lines", partCount: splitByLines(text).length },
    { mode: "commas", partCount: sliceParts(text, findSeparatorIndexes(text)).length },
  ];
  return options.filter(({ partCount }) => partCount > 1);
}
