const OPENING_BRACKETS = "([{<（［｛「『【";
const CLOSING_BRACKETS = ")]}>）］｝」』】";
const SEPARATORS = ",，、\r\n";
const DIGIT_GROUP_COMMA = /^\d,\d{3}(?!\d)/;

/** Returns the non-blank lines of `text`, with their indentation. */
export function splitByLines(text: string): string[] {
  return text.split(/\r\n?|\n/).filter((line) => line.trim() !== "");
}

/**
 * Splits at commas and line breaks outside matched brackets, so `(red, blue:1.2)` stays whole.
 * An unmatched bracket, as in `>_<` or `:(`, is ordinary text, and so is the comma in `10,000`.
 */
export function splitByCommas(text: string): string[] {
  const separatorIndexes: number[] = [];
  const openIndexesByType: number[][] = Array.from(OPENING_BRACKETS, () => []);
  for (let index = 0; index < text.length; index += 1) {
    const character = text.charAt(index);
    if (SEPARATORS.includes(character)) {
      if (!DIGIT_GROUP_COMMA.test(text.slice(index - 1, index + 5))) separatorIndexes.push(index);
      continue;
    }
    // `<` opens only a tag such as `<lora:name:0.6>`, not an emoticon or a comparison.
    if (character === "<" && !/\p{L}/u.test(text.charAt(index + 1))) continue;
    openIndexesByType[OPENING_BRACKETS.indexOf(character)]?.push(index);
    const openIndex = openIndexesByType[CLOSING_BRACKETS.indexOf(character)]?.pop() ?? index;
    while ((separatorIndexes.at(-1) ?? -1) > openIndex) separatorIndexes.pop();
  }
  return [-1, ...separatorIndexes]
    .map((separatorIndex, partIndex) =>
      text.slice(separatorIndex + 1, separatorIndexes[partIndex]).trim(),
    )
    .filter((part) => part !== "");
}

export const SPLITTERS = { lines: splitByLines, commas: splitByCommas };

export type SplitMode = keyof typeof SPLITTERS;

export interface SplitOption {
  mode: SplitMode;
  partCount: number;
}

/** Returns the modes that split `text` into several parts, without one that adds nothing. */
export function findSplitOptions(text: string): SplitOption[] {
  const lineCount = splitByLines(text).length;
  const commaPartCount = splitByCommas(text).length;
  const options: SplitOption[] = [];
  if (lineCount > 1) options.push({ mode: "lines", partCount: lineCount });
  if (commaPartCount > 1 && commaPartCount !== lineCount)
    options.push({ mode: "commas", partCount: commaPartCount });
  return options;
}
