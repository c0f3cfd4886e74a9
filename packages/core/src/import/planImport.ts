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
  warning: string | undefined;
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

function getWarning({
  format,
  isMalformed,
  strayQuoteRowNumbers = [],
}: AnalyzedDocument): string | undefined {
  if (isMalformed)
    return `This file couldn't be read as ${format === "json" ? "JSON" : "YAML"}, so each line becomes an item.`;
  const [rowNumber] = strayQuoteRowNumbers;
  if (rowNumber === undefined) return undefined;
  const otherCount = strayQuoteRowNumbers.length - 1;
  const rows = `row ${rowNumber}${otherCount > 0 ? ` and ${formatCount(otherCount, "other row")}` : ""}`;
  return `There are stray quotes in ${rows}. They are kept as text.`;
}

export function planImport(document: AnalyzedDocument, choices: PlanChoices): ImportPlan {
  const column = document.columnChoices?.find((name) => name === choices.column);
  const header = choices.isHeaderSkipped && column === undefined ? document.header : undefined;
  const plan = {
    document,
    column,
    fillsPlaceholders: choices.fillsPlaceholders ?? TEMPLATE_FORMATS.includes(document.format),
    skippedTexts: header?.texts ?? [],
    warning: getWarning(document),
  };
  if (header?.bodyTexts.length === 0)
    return { ...plan, texts: [], errorMessage: "Nothing is left to import. Turn off skipping." };
  try {
    return { ...plan, texts: selectTexts(document, { ...choices, column }) };
  } catch (error) {
    return { ...plan, texts: [], errorMessage: getUserMessage(error) };
  }
}
