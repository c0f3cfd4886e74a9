import { splitByLines } from "../items/splitText";

/** Separates the cells of a table row, as in text copied from a browser or word processor. */
export const CELL_SEPARATOR = "\t";

/** Returns the non-blank lines of text extracted from markup, without trailing whitespace. */
export function splitVisibleLines(text: string): string[] {
  return splitByLines(text).map((line) => line.trimEnd());
}
