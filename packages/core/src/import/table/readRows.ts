import { CsvError, parse } from "csv-parse/browser/esm";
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

/** Calls `handleRow` for each non-blank row. Only an unclosed quote is refused. */
export async function readRows(
  text: string,
  scanner: TextScanner,
  separator: string,
  handleRow: (row: TableRow) => void,
): Promise<void> {
  const delimiter = separator === NO_SEPARATOR ? ABSENT_DELIMITER : separator;

  function addRow(rowNumber: number, cells: string[], source: string): void {
    let row: TableRow = { rowNumber, cells, source, hasStrayQuote: false };
    if (cells.some((cell) => cell.startsWith('"'))) row = inspectQuotes(row, delimiter);
    row.cells = trimCells(row.cells);
    if (row.cells.length > 0) handleRow(row);
  }

  // csv-parse reads byte by byte, which takes many times as long as `split` without a JIT compiler.
  if (!text.includes('"')) {
    let lineCount = 0;
    return scanner.scanLines(text, (line) => {
      lineCount += 1;
      if (line) addRow(lineCount, line.split(delimiter), line);
    });
  }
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
      addRow(getRowCount(), record, raw.replace(/^\n+/, ""));
      return null;
    },
  });
  const getRowCount = (): number => parser.info.records + parser.info.empty_lines;
  const completion = new Promise<Error | undefined>((resolve) => {
    parser.on("error", resolve).on("end", () => resolve(undefined));
  });
  await scanner.scanRanges(text, (start, end) => parser.write(text.slice(start, end)));
  parser.resume().end();
  const error = await completion;
  if (error) throw error instanceof CsvError ? createUnclosedQuoteError(getRowCount() + 1) : error;
}
