import { splitRange, type TextRange } from "./textBoundaries";

/** A longer line continues in the next block, which looks like an early wrap. */
export const MAX_BLOCK_LENGTH = 2_000;
const MAX_MULTILINE_BLOCK_LENGTH = 500;
const MAX_BLOCK_LINE_COUNT = 12;

/** Groups the lines of `text` into blocks. The line feed between two blocks belongs to neither. */
export function findBlockRanges(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  let lineCount = 0;
  for (let start = 0; start <= text.length;) {
    const lineFeedIndex = text.indexOf("\n", start);
    const end = lineFeedIndex < 0 ? text.length : lineFeedIndex;
    const lastRange = ranges.at(-1);
    if (
      lastRange &&
      lineCount < MAX_BLOCK_LINE_COUNT &&
      end - lastRange.start <= MAX_MULTILINE_BLOCK_LENGTH
    ) {
      lastRange.end = end;
      lineCount += 1;
    } else {
      for (const range of splitRange(text, { start, end }, MAX_BLOCK_LENGTH)) ranges.push(range);
      lineCount = 1;
    }
    start = end + 1;
  }
  return ranges;
}
