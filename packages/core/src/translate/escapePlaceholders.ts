import { findPlaceholders } from "../output/placeholders";

/**
 * Returns the item text whose output is exactly `text`. `nextCharacter` is what will follow it,
 * which could otherwise form a placeholder with a final `%`.
 */
export function escapePlaceholders(text: string, nextCharacter = ""): string {
  let escapedText = "";
  let offset = 0;
  for (const { index, token } of findPlaceholders(text + nextCharacter)) {
    const endIndex = index + token.length;
    escapedText += text.slice(offset, index) + text.slice(index, endIndex).replaceAll("%", "%%");
    offset = endIndex;
  }
  return escapedText + text.slice(offset);
}
