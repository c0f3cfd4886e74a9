import Papa from "papaparse";
import { UserError } from "../common/UserError";
import { MAX_IMPORT_ITEM_COUNT } from "./importLimits";
import { recognizeSeparator } from "./recognizeSeparator";

/** Excel's optional first line, which names the separator. */
const SEPARATOR_DECLARATION = /^"?sep=(.)"?(?=\n)/i;

interface TableRows {
  texts: string[];
  quoteError?: { code: Papa.ParseError["code"]; rowNumber: number };
}

/** Stops at the first quote error, and one item past the limit. */
function readRows(text: string, config: Papa.ParseConfig<string[]>): TableRows {
  const rows: TableRows = { texts: [] };
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    newline: "\n",
    fastMode: false,
    ...config,
    step({ data: cells, errors: [error] }, parser) {
      rowNumber += 1;
      if (error) rows.quoteError = { code: error.code, rowNumber };
      const values = cells.map((cell) => cell.trim()).filter((cell) => cell !== "");
      if (values.length > 0) rows.texts.push(values.join(", "));
      if (error || rows.texts.length > MAX_IMPORT_ITEM_COUNT) parser.abort();
    },
  });
  return rows;
}

function getRowTexts({ texts, quoteError }: TableRows): string[] {
  if (!quoteError) return texts;
  throw new UserError(
    `There is an unclosed or misplaced quote in row ${quoteError.rowNumber}. Correct it and choose the file again.`,
  );
}

export function parseCsv(text: string): string[] {
  const delimiter = SEPARATOR_DECLARATION.exec(text)?.[1] ?? recognizeSeparator(text);
  return getRowTexts(readRows(text.replace(SEPARATOR_DECLARATION, ""), { delimiter }));
}

/** Many programs write TSV without quoting, so a cell such as `"Hi," she said` is literal text. */
export function parseTsv(text: string): string[] {
  if (!text.includes("\t")) return parseCsv(text);
  const body = text.replace(SEPARATOR_DECLARATION, "");
  const rows = readRows(body, { delimiter: "\t" });
  const hasLiteralQuotes = rows.quoteError?.code === "InvalidQuotes";
  return getRowTexts(hasLiteralQuotes ? readRows(body, { delimiter: "\t", fastMode: true }) : rows);
}
