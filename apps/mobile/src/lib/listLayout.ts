export interface RowLayout {
  index: number;
  offset: number;
  length: number;
}

/** Estimates how many lines `text` wraps to. Counting stops at `maxLineCount`. */
export function estimateLineCount(
  text: string,
  charactersPerLine: number,
  maxLineCount = Number.POSITIVE_INFINITY,
): number {
  let lineCount = 0;
  for (let start = 0; start <= text.length && lineCount < maxLineCount;) {
    const breakIndex = text.indexOf("\n", start);
    const end = breakIndex === -1 ? text.length : breakIndex;
    lineCount += Math.ceil((end - start) / charactersPerLine) || 1;
    start = end + 1;
  }
  return Math.min(lineCount, maxLineCount);
}

/** Prefix sums of row heights, with which a list can jump to a row that it has not rendered. */
export class RowOffsets {
  /** The tops of a prefix of the rows. It grows on demand. */
  private readonly offsets = [0];

  constructor(private readonly getHeight: (index: number) => number) {}

  /** Call when the height of row `index` or of any later row has changed. */
  invalidateFrom(index: number): void {
    this.offsets.length = Math.min(this.offsets.length, index + 1);
  }

  getOffset(index: number): number {
    const { offsets } = this;
    for (let lastIndex = offsets.length - 1; lastIndex < index; lastIndex += 1)
      offsets.push((offsets[lastIndex] ?? 0) + this.getHeight(lastIndex));
    return offsets[index] ?? 0;
  }

  getLayout(index: number): RowLayout {
    return { index, offset: this.getOffset(index), length: this.getHeight(index) };
  }
}
