/** The `separator` of a table whose rows are not split. */
export const NO_SEPARATOR = "";
/** Splitting here and joining the cells again leaves a row unchanged. */
const SPACED_COMMA = ", ";

export const SEPARATOR_OPTIONS = [
  { label: "Comma", separator: "," },
  { label: "Comma + space", separator: SPACED_COMMA },
  { label: "Semicolon", separator: ";" },
  { label: "Tab", separator: "\t" },
  { label: "Pipe", separator: "|" },
  { label: "None", separator: NO_SEPARATOR },
] as const;

/**
 * Matches each separator where prose would not have it: not before a space, not inside a number
 * and not in prompt syntax such as `{red|blue}`. An earlier one wins a tie.
 */
const UNAMBIGUOUS_PATTERNS = new Map([
  ["\t", /\t/],
  [";", /;(?! )/],
  [",", /,(?! )(?!(?<=\d,)\d)/],
  ["|", /\|(?! )(?![^{}[\]]{0,200}[}\]])/],
]);
const QUOTED_CELL = /(^|[\t;|]|,(?= *")) *"[^"]*(?:""[^"]*)*" *(?=[\t;,|]|$)/gm;
const QUOTED_CELL_MASK = "_";
const SAMPLE_LENGTH = 100_000;
const SAMPLE_LINE_LENGTH = 2_000;
export const SAMPLE_ROW_COUNT = 100;
const MAX_TITLES_ABOVE_ONE_ROW = 2;

/** Splits `row` only where `separator` cannot be part of the text. */
export function splitUnambiguously(row: string, separator: string): string[] {
  return row.split(UNAMBIGUOUS_PATTERNS.get(separator) ?? separator);
}

/**
 * Returns how many of `rows` have as many cells as the header, or 0 unless `separator` splits most
 * rows below the titles.
 */
function scoreSeparator(rows: readonly string[], separator: string): number {
  // A separator that only ends unquoted text, as in `best quality,` or `let a = 1;`, is text.
  const header = rows.find((row) => {
    const [firstCell, ...otherCells] = splitUnambiguously(row, separator);
    return otherCells.some((cell) => cell || !firstCell || firstCell === QUOTED_CELL_MASK);
  });
  if (header === undefined) return 0;
  const columnCount = header.split(separator).length;
  const titleCount = rows.findIndex((row) => row.includes(separator));
  let splitRowCount = 0;
  let score = 0;
  for (const row of rows) {
    const cellCount = splitUnambiguously(row, separator).length;
    const fitsHeader = cellCount === columnCount || row.split(separator).length === columnCount;
    // Below a header, the commas of `1,2,3` separate cells.
    if (cellCount === 1 && !(fitsHeader && separator === ",")) continue;
    splitRowCount += 1;
    if (fitsHeader) score += 1;
  }
  const isLastRowOfList = splitRowCount === 1 && titleCount > MAX_TITLES_ABOVE_ONE_ROW;
  return splitRowCount > (rows.length - titleCount) / 2 && !isLastRowOfList ? score : 0;
}

/** When in doubt, returns a separator that leaves the rows unchanged. */
export function recognizeSeparator(text: string): string {
  const rows = text
    .trimStart()
    .slice(0, SAMPLE_LENGTH)
    .replace(QUOTED_CELL, `$1${QUOTED_CELL_MASK}`)
    .split(/\n+/, SAMPLE_ROW_COUNT)
    .map((row) => row.slice(0, SAMPLE_LINE_LENGTH))
    .filter((row) => row.trim() !== "");
  let best = { separator: NO_SEPARATOR, score: 0 };
  for (const separator of UNAMBIGUOUS_PATTERNS.keys()) {
    const score = scoreSeparator(rows, separator);
    if (score > best.score) best = { separator, score };
  }
  if (best.score > 0) return best.separator;
  return rows.every((row) => row.includes(SPACED_COMMA)) ? SPACED_COMMA : NO_SEPARATOR;
}
