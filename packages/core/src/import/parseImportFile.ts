import { splitByLines } from "../items/splitText";
import { decodeText, EncodingError } from "./decodeText";
import { getImportFormat, type ImportFormat } from "./importFormats";
import { assertImportItems, assertImportSize } from "./importLimits";
import { parseSrt, parseVtt } from "./parseCaptions";
import { parseHtml } from "./parseHtml";
import { parseMarkdown } from "./parseMarkdown";
import { parseCsv, parseTsv } from "./parseTable";
import { parseRtf } from "./rtf/parseRtf";

export interface ImportFile {
  fileName: string;
  bytes: Uint8Array;
  /** A WHATWG label. It applies when `bytes` has no byte order mark. */
  encoding?: string;
}

/** A program that writes CRLF to a Windows text stream produces CR CR LF. */
const LINE_ENDINGS = /\r\r?\n|\r/g;

/** Each takes text with LF line endings. Other text formats give one item per line. */
const TEXT_PARSERS: Partial<Record<ImportFormat, (text: string) => string[]>> = {
  md: parseMarkdown,
  csv: parseCsv,
  tsv: parseTsv,
  html: parseHtml,
  srt: parseSrt,
  vtt: parseVtt,
};

function parseText(text: string, format: ImportFormat): string[] {
  if (text.includes("\0")) throw new EncodingError();
  return (TEXT_PARSERS[format] ?? splitByLines)(text.replace(LINE_ENDINGS, "\n"));
}

/** Returns the text of each item in the file, or throws a `UserError` that names the cause. */
export function parseImportFile({ fileName, bytes, encoding }: ImportFile): string[] {
  const format = getImportFormat(fileName);
  assertImportSize(bytes.length);
  const texts =
    format === "rtf" ? parseRtf(bytes, encoding) : parseText(decodeText(bytes, encoding), format);
  assertImportItems(texts);
  return texts;
}
