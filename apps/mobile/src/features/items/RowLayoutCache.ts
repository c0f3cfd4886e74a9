import type { ProjectItem } from "@joinery/core/items/projectItem";

export const MAX_ROW_LINE_COUNT = 3;
/** More than three lines hold at any width, and little enough to lay out quickly. */
export const MAX_ROW_TEXT_LENGTH = 400;
const LINE_HEIGHT = 21;
const ROW_PADDING_HEIGHT = 27;
/** The checkbox, color dot and drag handle. */
const ROW_CONTROLS_WIDTH = 116;
const CHARACTER_WIDTH = 7.5;
const DEFAULT_LINE_LENGTH = 32;
const FIRST_WIDE_CODE_UNIT = 0x2e80;

interface RowLayout {
  index: number;
  offset: number;
  length: number;
}

/** Runs for every row of a long list, so it judges the character width by the first character. */
function estimateLineCount(text: string, lineLength: number): number {
  const characterCount = text.charCodeAt(0) >= FIRST_WIDE_CODE_UNIT ? lineLength / 2 : lineLength;
  if (text.length > characterCount * (MAX_ROW_LINE_COUNT - 1)) return MAX_ROW_LINE_COUNT;
  const minLineCount = text.includes("\n") ? text.split("\n", MAX_ROW_LINE_COUNT).length : 1;
  return Math.max(minLineCount, Math.ceil(text.length / characterCount));
}

/**
 * Gives a list the offset of any row, so that it can jump there without rendering the rows before
 * it. A row's height is an estimate until the row has been measured.
 */
export class RowLayoutCache {
  private readonly measuredHeights = new Map<string, number>();
  private items: ArrayLike<ProjectItem> = [];
  /** `offsets[index]` is the top of row `index`. It covers a prefix of `items` and grows on demand. */
  private offsets = [0];
  private lineLength?: number;
  private fontScale = 1;

  /** Only the first width counts: new estimates after a rotation would move a scrolled list. */
  setListWidth(width: number, fontScale: number): void {
    if (this.lineLength || width <= ROW_CONTROLS_WIDTH) return;
    this.lineLength = (width - ROW_CONTROLS_WIDTH) / (CHARACTER_WIDTH * fontScale);
    this.fontScale = fontScale;
    this.offsets = [0];
  }

  isRowMeasured(itemId: string): boolean {
    return this.measuredHeights.has(itemId);
  }

  setRowHeight(item: ProjectItem, height: number): void {
    // A list under another screen measures 0.
    if (height === 0) return;
    if (height !== this.getRowHeight(item)) this.offsets = [0];
    this.measuredHeights.set(item.id, height);
  }

  readonly getItemLayout = (
    items: ArrayLike<ProjectItem> | null | undefined,
    index: number,
  ): RowLayout => {
    if (items && items !== this.items) {
      this.items = items;
      this.offsets = [0];
    }
    const offset = this.getOffset(index);
    return { index, offset, length: this.getOffset(index + 1) - offset };
  };

  private getOffset(index: number): number {
    const { offsets } = this;
    for (let lastIndex = offsets.length - 1; lastIndex < index; lastIndex += 1) {
      const item = this.items[lastIndex];
      offsets.push((offsets[lastIndex] ?? 0) + (item ? this.getRowHeight(item) : 0));
    }
    return offsets[index] ?? 0;
  }

  private getRowHeight(item: ProjectItem): number {
    return this.measuredHeights.get(item.id) ?? this.estimateRowHeight(item);
  }

  private estimateRowHeight({ text }: ProjectItem): number {
    const lineCount = estimateLineCount(text, this.lineLength ?? DEFAULT_LINE_LENGTH);
    return lineCount * LINE_HEIGHT * this.fontScale + ROW_PADDING_HEIGHT;
  }
}
