import { formatCount } from "../common/formatCount";
import type { TaskOptions } from "../common/SlicedTask";
import { getUserMessage } from "../common/UserError";
import { hasPlaceholders } from "../templates/placeholders";
import { type ImportDocument, selectTexts, type TextSelection } from "./importDocument";
import { getImportFormat, type ImportFormat } from "./importFormats";
import { type ImportFile, parseImportDocument } from "./parseImportFile";
import { TextScanner } from "./TextScanner";

/** People write templates in these. In the other formats, `%d` is usually code. */
const TEMPLATE_FORMATS: readonly ImportFormat[] = ["txt", "md", "csv", "tsv"];

export interface AnalyzedDocument extends ImportDocument {
  format: ImportFormat;
  hasPlaceholders: boolean;
}

export interface PlanChoices extends TextSelection {
  fillsPlaceholders?: boolean;
}

/** What the import form shows for one file and the user's choices. */
export interface ImportPlan {
  document: AnalyzedDocument;
  /** Undefined also when the file does not offer the chosen column. */
  column: string | undefined;
  fillsPlaceholders: boolean;
  /** Empty when there is an `errorMessage`. */
  texts: readonly string[];
  skippedTexts: readonly string[];
  warning: string;
  errorMessage?: string;
}

/** Rejects with a `UserError` when no choice in the form would make the file importable. */
export async function analyzeImportFile(
  file: ImportFile,
  options: TaskOptions = {},
): Promise<AnalyzedDocument> {
  const document = await parseImportDocument(file, { ...options, includesKeys: true });
  if (!document.columnChoices?.length && !document.header?.texts.length) selectTexts(document, {});
  let isPlaceholderFound = false;
  await new TextScanner({ signal: options.signal }).scanValues(document.texts, (text) => {
    isPlaceholderFound ||= hasPlaceholders(text);
  });
  return {
    ...document,
    format: getImportFormat(file.fileName),
    hasPlaceholders: isPlaceholderFound,
  };
}

function formatRows([rowNumber, ...otherNumbers]: readonly number[]): string {
  const suffix =
    otherNumbers.length > 0 ? ` and ${formatCount(otherNumbers.length, "other row")}` : "";
  return `row ${rowNumber}${suffix}`;
}

function getWarning(document: AnalyzedDocument, column: string | undefined): string {
  const { format, isMalformed, strayQuoteRowNumbers, extraCellRowNumbers } = document;
  const sentences: string[] = [];
  if (isMalformed) {
    const language = format === "json" ? "JSON" : "YAML";
    sentences.push(`This file couldn't be read as ${language}, so each line becomes an item.`);
  }
  if (strayQuoteRowNumbers?.length)
    sentences.push(
      `There are stray quotes in ${formatRows(strayQuoteRowNumbers)}. They are kept as text.`,
    );
  if (extraCellRowNumbers?.length && column !== undefined)
    sentences.push(
      `There are more cells than columns in ${formatRows(extraCellRowNumbers)}, so text may be cut short there.`,
    );
  return sentences.join(" ");
}

export function planImport(document: AnalyzedDocument, choices: PlanChoices): ImportPlan {
  const column = document.columnChoices?.find((name) => name === choices.column);
  const header = choices.isHeaderSkipped && column === undefined ? document.header : undefined;
  const plan = {
    document,
    column,
    fillsPlaceholders: choices.fillsPlaceholders ?? TEMPLATE_FORMATS.includes(document.format),
    skippedTexts: header?.texts ?? [],
    warning: getWarning(document, column),
  };
  if (header?.bodyTexts.length === 0)
    return { ...plan, texts: [], errorMessage: "Nothing is left to import. Turn off skipping." };
  try {
    return { ...plan, texts: selectTexts(document, { ...choices, column }) };
  } catch (error) {
    return { ...plan, texts: [], errorMessage: getUserMessage(error) };
  }
}
