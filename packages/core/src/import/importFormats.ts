import { UserError } from "../common/UserError";

export const IMPORT_FORMATS = [
  "txt",
  "md",
  "csv",
  "tsv",
  "json",
  "html",
  "rtf",
  "yaml",
  "yml",
  "xml",
  "ini",
  "toml",
  "tex",
  "log",
  "srt",
  "vtt",
] as const;

export type ImportFormat = (typeof IMPORT_FORMATS)[number];

const FORMATS_BY_EXTENSION = new Map<string, ImportFormat>([
  ...IMPORT_FORMATS.map((format) => [`.${format}`, format] as const),
  [".htm", "html"],
  [".markdown", "md"],
]);

/** In lowercase, with its dot. */
export function getExtension(fileName: string): string {
  return fileName.slice(fileName.lastIndexOf(".")).toLowerCase();
}

/** Throws a `UserError` for an unsupported extension. */
export function getImportFormat(fileName: string): ImportFormat {
  const format = FORMATS_BY_EXTENSION.get(getExtension(fileName));
  if (format) return format;
  throw new UserError(
    `This file type isn't supported. Choose one of these: ${IMPORT_FORMATS.join(", ")}.`,
  );
}
