import { CsvError, parse } from "csv-parse/browser/esm";
import { formatCount } from "../../common/formatCount";
import { UserError } from "../../common/UserError";
import type { TextScanner } from "../TextScanner";
import { NO_SEPARATOR } from "./recognizeSeparator";

export interface TableRow {
  /** From 1. Blank rows count. */
  rowNumber: number;
  /** Trimmed, without the empty cells at the end of the row. */
  cells: string[];
  source: string;
  hasStrayQuote: boolean;
}

/** Decoded text never contains it, so it splits nothing. */
const ABSENT_DELIMITER = "\0";
/** The limit of spreadsheet programs. */
const MAX_COLUMN_COUNT = 16_384;

export function trimCells(cells: readonly string[]): string[] {
  const trimmedCells = cells.map((cell) => cell.trim());
  while (trimmedCells.at(-1) === "") trimmedCells.pop();
  return trimmedCells;
}

function createUnclosedQuoteError(rowNumber: number): UserError {
  return new UserError(
    `There is an unclosed quote in row ${rowNumber}. Correct it and choose the file again.`,
  );
}

function quoteCell(cell: string): string {
  return `"${cell.replaceAll('"', '""')}"`;
}

/**
 * csv-parse keeps the quotes of a cell that continues after its closing quote, and does not report
 * it. Comparing each cell with `source` tells padding from a stray or an unclosed quote.
 */
function inspectQuotes(row: TableRow, delimiter: string): TableRow {
  const { source } = row;
  let hasStrayQuote = false;
  let offset = 0;
  const cells = row.cells.map((cell) => {
    while (source[offset] === " ") offset += 1;
    const content = [cell, cell.trimEnd().slice(1, -1)].find((candidate) =>
      source.startsWith(quoteCell(candidate), offset),
    );
    const length = content === undefined ? cell.length : quoteCell(content).length;
    offset = source.indexOf(delimiter.charAt(0), offset + length) + 1;
    if (content !== undefined || !cell.startsWith('"')) return content ?? cell;
    // The quote that opens a cell of a later row has ended this one.
    const laterLines = cell.split("\n").slice(1);
    if (laterLines.some((line) => `${delimiter}${line}`.includes(`${delimiter}"`)))
      throw createUnclosedQuoteError(row.rowNumber);
    if (row.cells.length === 1) return source;
    hasStrayQuote = true;
    return cell;
  });
  return { ...row, cells, hasStrayQuote };
}

function createRow(rowNumber: number, cells: string[], source: string): TableRow {
  if (cells.length <= MAX_COLUMN_COUNT) return { rowNumber, cells, source, hasStrayQuote: false };
  throw new UserError(`Row ${rowNumber} has more than ${formatCount(MAX_COLUMN_COUNT, "column")}.`);
}

interface RowReader {
  scanner: TextScanner;
  delimiter: string;
  handleRow(row: TableRow): void;
}

/**
 * The fast path: reads up to the first row whose quotes break RFC 4180. csv-parse reads byte by
 * byte, which takes over ten times as long on Hermes.
 */
async function readRegularRows(
  text: string,
  { scanner, delimiter, handleRow }: RowReader,
): Promise<{ rowCount: number; remainingText: string }> {
  const cellEnd = `(${delimiter.replace(/[^\w\s]/g, "\\$&")})|\\n|$`;
  const cellPattern = new RegExp(`(?:"([^"]*(?:""[^"]*)*)"|([^"\\n]*?))(?:${cellEnd})`, "y");
  let offset = 0;
  let rowCount = 0;

  function readCells(): { cells: string[]; end: number } | undefined {
    const lineBreakIndex = text.indexOf("\n", offset);
    const line = text.slice(offset, lineBreakIndex === -1 ? undefined : lineBreakIndex);
    if (!line.includes('"'))
      return { cells: line.split(delimiter, MAX_COLUMN_COUNT + 1), end: offset + line.length + 1 };
    const cells: string[] = [];
    cellPattern.lastIndex = offset;
    for (let match = cellPattern.exec(text); match; match = cellPattern.exec(text)) {
      cells.push(match[1]?.replaceAll('""', '"') ?? match[2] ?? "");
      if (!match[3] || cells.length > MAX_COLUMN_COUNT)
        return { cells, end: cellPattern.lastIndex };
    }
    return undefined;
  }

  while (offset < text.length) {
    const row = readCells();
    if (!row) break;
    rowCount += 1;
    handleRow(createRow(rowCount, row.cells, text.slice(offset, row.end)));
    offset = row.end;
    if (scanner.isDue()) await scanner.yieldIfDue(offset / text.length);
  }
  return { rowCount, remainingText: text.slice(offset) };
}

async function readIrregularRows(
  text: string,
  precedingRowCount: number,
  { scanner, delimiter, handleRow }: RowReader,
): Promise<void> {
  const parser = parse({
    delimiter,
    record_delimiter: "\n",
    ltrim: true,
    raw: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    on_record(output) {
      // The typings omit the shape that `raw` gives.
      const { record, raw } = output as unknown as { record: string[]; raw: string };
      const row = createRow(getRowCount(), record, raw.replace(/^\n+/, ""));
      handleRow(record.some((cell) => cell.startsWith('"')) ? inspectQuotes(row, delimiter) : row);
      return null;
    },
  });
  const getRowCount = (): number =>
    precedingRowCount + parser.info.records + parser.info.empty_lines;
  const completion = new Promise<Error | undefined>((resolve) => {
    parser.on("error", resolve).on("end", () => resolve(undefined));
  });
  await scanner.scanRanges(text, (start, end) => parser.write(text.slice(start, end)));
  parser.resume().end();
  const error = await completion;
  if (error) throw error instanceof CsvError ? createUnclosedQuoteError(getRowCount() + 1) : error;
}

/** Calls `handleRow` for each non-blank row. Stray quotes are kept, and an unclosed one is refused. */
export async function readRows(
  text: string,
  scanner: TextScanner,
  separator: string,
  handleRow: (row: TableRow) => void,
): Promise<void> {
  const reader: RowReader = {
    scanner,
    delimiter: separator === NO_SEPARATOR ? ABSENT_DELIMITER : separator,
    handleRow(row): void {
      row.cells = trimCells(row.cells);
      if (row.cells.length > 0) handleRow(row);
    },
  };
  const { rowCount, remainingText } = await readRegularRows(text, reader);
  if (remainingText) await readIrregularRows(remainingText, rowCount, reader);
}
