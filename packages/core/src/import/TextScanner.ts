import { SlicedTask } from "../common/SlicedTask";
import { MAX_IMPORT_ITEM_COUNT } from "./importLimits";

/** The slowest parser takes about 20 ms for a chunk of this length on Hermes. */
const CHUNK_LENGTH = 4_096;

/** Feeds a parser its input in time slices. */
export class TextScanner extends SlicedTask {
  /** Calls `handleRange` with consecutive ranges of `text` that split no surrogate pair. */
  async scanRanges(text: string, handleRange: (start: number, end: number) => void): Promise<void> {
    for (let start = 0; start < text.length;) {
      let end = Math.min(start + CHUNK_LENGTH, text.length);
      if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
      handleRange(start, end);
      await this.yieldIfDue(end / text.length);
      start = end;
    }
  }

  async scanValues<Value>(
    values: readonly Value[],
    handleValue: (value: Value) => void,
  ): Promise<void> {
    for (const value of values) {
      handleValue(value);
      if (this.isDue()) await this.yieldIfDue();
    }
  }

  /** `text` has LF line endings. */
  scanLines(text: string, handleLine: (line: string) => void): Promise<void> {
    let lineStart = 0;
    return this.scanRanges(text, (_, end) => {
      if (lineStart >= end) return;
      const lineBreakIndex = text.indexOf("\n", end - 1);
      const lineEnd = lineBreakIndex === -1 ? text.length : lineBreakIndex;
      for (const line of text.slice(lineStart, lineEnd).split("\n")) handleLine(line);
      lineStart = lineEnd + 1;
    });
  }

  /** Returns the non-blank lines with their indentation, up to one past the item limit. */
  async collectLines(text: string, formatLine = (line: string): string => line): Promise<string[]> {
    const lines: string[] = [];
    await this.scanLines(text, (line) => {
      if (lines.length <= MAX_IMPORT_ITEM_COUNT && line.trim() !== "") lines.push(formatLine(line));
    });
    return lines;
  }
}
