import type { ProjectItem } from "@joinery/core/items/projectItem";

export const MAX_ROW_LINE_COUNT = 3;
/** More than three lines hold at any width, and little enough to lay out quickly. */
export const MAX_ROW_TEXT_LENGTH = 400;
const LINE_HEIGHT = 21;
const ROW_PADDING_HEIGHT = 27;
const ESTIMATED_LINE_LENGTH = 36;

interface RowLayout {
  index: number;
  offset: number;
  length: number;
}

function estimateRowHeight({ text }: ProjectItem): number {
  const lineCount = Math.min(
    MAX_ROW_LINE_COUNT,
    Math.ceil(text.length / ESTIMATED_LINE_LENGTH) || 1,
  );
  return lineCount * LINE_HEIGHT + ROW_PADDING_HEIGHT;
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

  readonly setRowHeight = (item: ProjectItem, height: number): void => {
    // A list under another screen measures 0.
    if (height === 0 || height === this.getRowHeight(item)) return;
    this.measuredHeights.set(item.id, height);
    this.offsets = [0];
  };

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
    return this.measuredHeights.get(item.id) ?? estimateRowHeight(item);
  }
}
