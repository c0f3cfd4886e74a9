import { MAX_ITEM_TEXT_LENGTH } from "@joinery/shared/limits";
import Papa from "papaparse";
import { splitByLines } from "../items/splitText";

/** The first wins a tie, so the decimal comma in `mist;1,5` is not taken for the separator. */
const SEPARATORS = ["\t", ";", ",", "|"];
const SEPARATOR_OR_QUOTE = /[\t;,|"]/;
/** Prompt syntax such as `{red|blue}` or `[cat|dog]`. */
const PROMPT_ALTERNATIVES = /[{[][^{}[\]"|\n]*\|[^{}[\]"\n]*[}\]]/g;
/** Papa Parse compares ten rows. */
const SAMPLE_LENGTH = 10 * MAX_ITEM_TEXT_LENGTH;

/** Returns a comma when no separator gives the rows several cells. */
export function recognizeSeparator(text: string): string {
  const lines = splitByLines(text.slice(0, SAMPLE_LENGTH).replace(PROMPT_ALTERNATIVES, "_"));
  const tableLines = lines.filter((line) => SEPARATOR_OR_QUOTE.test(line));
  // One single-cell row, such as a title, makes Papa Parse reject the separator of two columns.
  const sampleLines = tableLines.length > lines.length / 2 ? tableLines : lines;
  return Papa.parse(sampleLines.join("\n"), {
    newline: "\n",
    fastMode: false,
    delimitersToGuess: SEPARATORS,
    preview: 1,
  }).meta.delimiter;
}
