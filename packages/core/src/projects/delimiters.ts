export const DEFAULT_DELIMITER = "\\n";

/** Values are in the form that a user types, which is the form that `Project.delimiter` stores. */
export const DELIMITER_PRESETS = [
  { label: "Newline", value: DEFAULT_DELIMITER },
  { label: "Blank line", value: "\\n\\n" },
  { label: "Comma", value: "," },
  { label: "Comma + space", value: ", " },
  { label: "Tab", value: "\\t" },
  { label: "Space", value: " " },
  { label: "Semicolon", value: ";" },
  { label: "Pipe", value: "|" },
] as const;

export function unescapeDelimiter(delimiter: string): string {
  return delimiter.replaceAll("\\n", "\n").replaceAll("\\t", "\t");
}

export function findDelimiterPreset(
  delimiter: string,
): (typeof DELIMITER_PRESETS)[number] | undefined {
  return DELIMITER_PRESETS.find(
    ({ value }) => unescapeDelimiter(value) === unescapeDelimiter(delimiter),
  );
}
