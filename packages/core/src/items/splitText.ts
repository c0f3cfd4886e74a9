const COMMAS = ",，、､،﹐";
const OPENING_BRACKETS = "([{<（［｛「『【«„“";
const CLOSING_BRACKETS = ")]}>）］｝」』】»“”";
const QUOTE = '"';

/** Marks the code units that `findSeparatorIndexes` examines. */
const SIGNIFICANT_CODES = new Uint8Array(0x10000);
for (const character of `${COMMAS}${OPENING_BRACKETS}${CLOSING_BRACKETS}${QUOTE}\\`)
  SIGNIFICANT_CODES[character.charCodeAt(0)] = 1;

/** A bracket or quote that opens or closes nothing: `:(`, `;-)`, `a < b`, `>_<`, `->`. */
const LITERAL_BRACKET_PATTERN =
  /(?<=(?:^|[\s,，、])>?[:;=]['-]?)[()[\]](?![\w(])|<(?![A-Za-z\u00c0-\u1fff\u3040-\ud7af])|(?<=[\s=-])>/y;

/** Returns the non-blank lines of `text`, with their indentation. */
export function splitByLines(text: string): string[] {
  return text.split(/\r\n?|\n/).filter((line) => line.trim() !== "");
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

/** Finds the most frequent comma character outside numbers, matched brackets and quotes. */
function findSeparatorIndexes(text: string): number[] {
  const indexesByComma = new Map(Array.from(COMMAS, (comma): [string, number[]] => [comma, []]));
  const openIndexesByType: number[][] = Array.from(OPENING_BRACKETS, () => []);
  let openQuoteIndex: number | undefined;
  for (let index = 0, { length } = text; index < length; index += 1) {
    if (SIGNIFICANT_CODES[text.charCodeAt(index)] === 0) continue;
    const character = text.charAt(index);
    const commaIndexes = indexesByComma.get(character);
    let openIndex: number | undefined;
    if (commaIndexes) {
      if (character !== "," || !isDigit(text[index + 1]) || !isDigit(text[index - 1]))
        commaIndexes.push(index);
    } else if (character === "\\") {
      if (!indexesByComma.has(text.charAt(index + 1))) index += 1;
    } else if (character === QUOTE) {
      openIndex = openQuoteIndex;
      // After a digit, it is an inch mark.
      openQuoteIndex = openIndex !== undefined || isDigit(text[index - 1]) ? undefined : index;
    } else {
      LITERAL_BRACKET_PATTERN.lastIndex = index;
      if (LITERAL_BRACKET_PATTERN.test(text)) continue;
      openIndex = openIndexesByType[CLOSING_BRACKETS.indexOf(character)]?.pop();
      if (openIndex === undefined)
        openIndexesByType[OPENING_BRACKETS.indexOf(character)]?.push(index);
    }
    if (openIndex === undefined) continue;
    for (const indexes of indexesByComma.values())
      while ((indexes.at(-1) ?? -1) > openIndex) indexes.pop();
  }
  return [...indexesByComma.values()].reduce((longest, indexes) =>
    indexes.length > longest.length ? indexes : longest,
  );
}

/** Returns the non-blank parts between the separators, with their white space. */
function sliceParts(text: string, separatorIndexes: readonly number[]): string[] {
  return [-1, ...separatorIndexes]
    .map((index, partIndex) => text.slice(index + 1, separatorIndexes[partIndex]))
    .filter((part) => part.trim() !== "");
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
  const keepsStart = parts[0]?.length === firstIndex && text.startsWith(parts[0]);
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
