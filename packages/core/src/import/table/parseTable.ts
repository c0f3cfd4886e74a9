import { groupByKey } from "../../common/collections";
import type { ImportColumn, ImportDocument } from "../importDocument";
import { assertImportItemCount } from "../importLimits";
import type { TextScanner } from "../TextScanner";
import { readRows, type TableRow, trimCells } from "./readRows";
import {
  NO_SEPARATOR,
  recognizeSeparator,
  SAMPLE_ROW_COUNT,
  splitUnambiguously,
} from "./recognizeSeparator";

/** Excel's optional first line, which names the separator. */
const SEPARATOR_DECLARATION = /^"?sep=([^"])"?(?=\n)/i;

interface TableOptions {
  format: "csv" | "tsv";
  separator: string | undefined;
}

function formatRow(cells: readonly string[]): string {
  return (cells.includes("") ? cells.filter((cell) => cell !== "") : cells).join(", ");
}

/** Returns the cell count that most rows can have, with or without their ambiguous separators. */
function countColumns(rows: readonly TableRow[], separator: string): number {
  const cellCounts = rows.slice(0, SAMPLE_ROW_COUNT).flatMap(({ cells, source }) => {
    const minimum = source.includes('"')
      ? cells.length
      : splitUnambiguously(source, separator).length;
    const counts = [...new Set([Math.min(minimum, cells.length), cells.length])];
    // An earlier count wins a tie: `a,1,2` has three cells, and `a;b; c` has two.
    return (separator === "," ? counts.reverse() : counts).filter((count) => count > 1);
  });
  const groups = [...groupByKey(cellCounts, (count) => count).values()];
  const maxLength = Math.max(...groups.map(({ length }) => length));
  return groups.find(({ length }) => length === maxLength)?.[0] ?? 1;
}

/** A column with an empty or repeated header cell is named by its number. */
function createColumns(headerCells: readonly string[]): ImportColumn[] {
  const usedNames = new Set([""]);
  return headerCells.map((cell, index) => {
    const name = usedNames.has(cell) ? `Column ${index + 1}` : cell;
    usedNames.add(name);
    return { name, texts: [] };
  });
}

/** In an unquoted row with too many cells, the separators of `a; b` or `1,000` are text. */
function fitCells({ cells, source }: TableRow, separator: string, columnCount: number): string[] {
  if (cells.length <= columnCount || source.includes('"')) return cells;
  const fittedCells = splitUnambiguously(source, separator);
  return fittedCells.length === columnCount ? trimCells(fittedCells) : cells;
}

function chooseSeparator(text: string, { format, separator }: TableOptions): string {
  const namedSeparator = separator ?? SEPARATOR_DECLARATION.exec(text)?.[1];
  if (namedSeparator !== undefined) return namedSeparator;
  if (format === "csv") return recognizeSeparator(text);
  return text.includes("\t") ? "\t" : NO_SEPARATOR;
}

export async function parseTable(
  text: string,
  scanner: TextScanner,
  options: TableOptions,
): Promise<ImportDocument> {
  const separator = chooseSeparator(text, options);
  const rows: TableRow[] = [];
  const strayQuoteRowNumbers: number[] = [];
  await readRows(text.replace(SEPARATOR_DECLARATION, ""), scanner, separator, (row) => {
    if (row.cells.length > 0) rows.push(row);
    if (row.hasStrayQuote) strayQuoteRowNumbers.push(row.rowNumber);
    // Skipping the header and its titles can bring a slightly longer table within the limit.
    assertImportItemCount(rows.length - SAMPLE_ROW_COUNT);
  });

  // The header is the first row that is as wide as most. The rows above it are titles.
  const columnCount = countColumns(rows, separator);
  const headerIndex = rows.findIndex(({ cells }) => cells.length >= columnCount);
  const headerRows = rows
    .splice(0, headerIndex + 1)
    .map((row) => fitCells(row, separator, columnCount));
  const headerTexts = headerRows.map(formatRow);
  const columns = createColumns(headerRows.at(-1) ?? []);
  const extraCellRowNumbers: number[] = [];
  const bodyTexts: string[] = [];
  await scanner.scanValues(rows, (row) => {
    const cells = fitCells(row, separator, columns.length);
    bodyTexts.push(formatRow(cells));
    if (cells.length > columns.length) extraCellRowNumbers.push(row.rowNumber);
    cells.forEach((cell, index) => {
      if (cell) columns[index]?.texts.push(cell);
    });
  });
  const choices = columns.length > 1 ? columns.filter(({ texts }) => texts.length > 0) : [];
  return {
    texts: headerTexts.concat(bodyTexts),
    header: { kind: "row", texts: headerTexts, bodyTexts },
    columns,
    columnChoices: choices.map(({ name }) => name),
    separator,
    strayQuoteRowNumbers,
    extraCellRowNumbers,
  };
}
