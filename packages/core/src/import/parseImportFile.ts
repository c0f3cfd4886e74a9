import type { TaskOptions } from "../common/SlicedTask";
import { decodeText, EncodingError } from "./decodeText";
import { type ImportDocument, selectTexts, type TextSelection } from "./importDocument";
import { getImportFormat } from "./importFormats";
import { assertImportSize } from "./importLimits";
import { parseSrt, parseVtt } from "./parseCaptions";
import { parseHtml } from "./parseHtml";
import { parseKeys } from "./parseKeys";
import { parseMarkdown } from "./parseMarkdown";
import { parseRtf } from "./rtf/parseRtf";
import { TextScanner } from "./TextScanner";
import { parseTable } from "./table/parseTable";

export interface ImportFile {
  fileName: string;
  bytes: Uint8Array;
  /** A WHATWG label. It applies when `bytes` has no byte order mark. */
  encoding?: string;
  /** Replaces the recognized separator of a table. The empty string leaves rows unsplit. */
  separator?: string;
}

interface DocumentOptions extends TaskOptions {
  /** Parses a JSON or YAML file for its keys, besides splitting it into lines. */
  includesKeys: boolean;
}

/** Rejects with a `UserError` that names the cause. */
export async function parseImportDocument(
  { fileName, bytes, encoding, separator }: ImportFile,
  options: DocumentOptions,
): Promise<ImportDocument> {
  const format = getImportFormat(fileName);
  assertImportSize(bytes.length);
  const scanner = new TextScanner(options);
  if (format === "rtf") return { texts: await parseRtf(bytes, scanner, encoding) };
  const text = await decodeText(bytes, scanner, encoding);
  if (text.includes("\0")) throw new EncodingError();
  switch (format) {
    case "md":
      return parseMarkdown(text, scanner);
    case "csv":
    case "tsv":
      return parseTable(text, scanner, { format, separator });
    case "html":
      return parseHtml(text, scanner);
    case "srt":
      return parseSrt(text, scanner);
    case "vtt":
      return parseVtt(text, scanner);
    case "json":
    case "yaml":
    case "yml": {
      const keys = options.includesKeys ? await parseKeys(text, scanner, format) : {};
      return { ...keys, texts: await scanner.collectLines(text) };
    }
    default:
      return { texts: await scanner.collectLines(text) };
  }
}

/** Resolves to the unescaped text of each item, or rejects with a `UserError` that names the cause. */
export async function parseImportFile(file: ImportFile & TextSelection): Promise<string[]> {
  const document = await parseImportDocument(file, { includesKeys: file.column !== undefined });
  return selectTexts(document, file);
}
