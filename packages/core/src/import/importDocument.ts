import { UserError } from "../common/UserError";
import { assertImportItems } from "./importLimits";

/** The items that one column of a table, or one key of a JSON or YAML file, gives. */
export interface ImportColumn {
  name: string;
  texts: string[];
}

/** A parsed file, before the user chooses which part of it to import. */
export interface ImportDocument {
  /** One text per line, paragraph or row. */
  texts: string[];
  /** Divides `texts` at a table's header row or at the end of Markdown front matter. */
  header?: { kind: "row" | "frontMatter"; texts: string[]; bodyTexts: string[] };
  columns?: ImportColumn[];
  /** The names of the `columns` that the form offers. */
  columnChoices?: string[];
  /** True for a JSON or YAML file that does not parse. */
  isMalformed?: boolean;
  /** Present for a table. The empty string means that rows are not split. */
  separator?: string;
  /** The numbers of the table rows in which a quote neither closes a cell nor is doubled. */
  strayQuoteRowNumbers?: number[];
  /** The numbers of the table rows that have more cells than the header. */
  extraCellRowNumbers?: number[];
}

export interface TextSelection {
  /** A header cell or a key. A document without columns ignores it. */
  column?: string;
  isHeaderSkipped?: boolean;
}

/** Prefers an exact match to one in another letter case. */
export function findColumn(
  { columns = [] }: ImportDocument,
  columnName: string,
): ImportColumn | undefined {
  const foldedName = columnName.toLowerCase();
  return (
    columns.find(({ name }) => name === columnName) ??
    columns.find(({ name }) => name.toLowerCase() === foldedName)
  );
}

function getSelectedTexts(document: ImportDocument, selection: TextSelection): string[] {
  if (selection.column === undefined || !document.columns?.length)
    return (selection.isHeaderSkipped && document.header?.bodyTexts) || document.texts;
  const column = findColumn(document, selection.column);
  if (column) return column.texts;
  throw new UserError(`This file has no column or key named “${selection.column}”.`);
}

/** Returns the text of each item, or throws a `UserError` when the items exceed a limit. */
export function selectTexts(document: ImportDocument, selection: TextSelection): string[] {
  const texts = getSelectedTexts(document, selection);
  assertImportItems(texts);
  return texts;
}
