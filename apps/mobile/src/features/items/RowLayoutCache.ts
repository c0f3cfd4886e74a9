import type { ProjectItem } from "@joinery/core/items/projectItem";
import { estimateLineCount, type RowLayout, RowOffsets } from "@/lib/listLayout";

export const MAX_ROW_LINE_COUNT = 3;
/** More than three lines hold at any width, and little enough to lay out quickly. */
export const MAX_ROW_TEXT_LENGTH = 400;
const LINE_HEIGHT = 21;
const ROW_PADDING_HEIGHT = 27;
/** The checkbox, color dot and drag handle. */
const ROW_CONTROLS_WIDTH = 116;
const CHARACTER_WIDTH = 7.5;
const DEFAULT_LINE_LENGTH = 32;
const DEFAULT_LIST_HEIGHT = 570;
const FIRST_WIDE_CODE_UNIT = 0x2e80;

/** The layout of item rows. A row's height is an estimate until the row has been measured. */
export class RowLayoutCache {
  private readonly measuredHeights = new Map<string, number>();
  private items: ArrayLike<ProjectItem> = [];
  private readonly offsets = new RowOffsets((index) => {
    const item = this.items[index];
    return item ? this.getRowHeight(item) : 0;
  });
  private lineLength?: number;
  private fontScale = 1;
  private listHeight = DEFAULT_LIST_HEIGHT;

  /** Only the first width counts: new estimates after a rotation would move a scrolled list. */
  setListSize({ width, height }: { width: number; height: number }, fontScale: number): void {
    if (height > 0) this.listHeight = height;
    if (this.lineLength || width <= ROW_CONTROLS_WIDTH) return;
    this.lineLength = (width - ROW_CONTROLS_WIDTH) / (CHARACTER_WIDTH * fontScale);
    this.fontScale = fontScale;
    this.offsets.invalidateFrom(0);
  }

  /** Returns how many of the first `items` fill the list, and at least 1. */
  countFittingRows(items: readonly ProjectItem[]): number {
    let rowCount = 1;
    while (rowCount < items.length && this.getItemLayout(items, rowCount).offset < this.listHeight)
      rowCount += 1;
    return rowCount;
  }

  isRowMeasured(itemId: string): boolean {
    return this.measuredHeights.has(itemId);
  }

  setRowHeight(item: ProjectItem, height: number): void {
    // A list under another screen measures 0.
    if (height === 0) return;
    if (height !== this.getRowHeight(item)) this.offsets.invalidateFrom(0);
    this.measuredHeights.set(item.id, height);
  }

  readonly getItemLayout = (
    items: ArrayLike<ProjectItem> | null | undefined,
    index: number,
  ): RowLayout => {
    if (items && items !== this.items) {
      this.items = items;
      this.offsets.invalidateFrom(0);
    }
    return this.offsets.getLayout(index);
  };

  private getRowHeight(item: ProjectItem): number {
    return this.measuredHeights.get(item.id) ?? this.estimateRowHeight(item);
  }

  private estimateRowHeight({ text }: ProjectItem): number {
    // This runs for every row of a long list, so the first character decides the character width.
    const widthFactor = text.charCodeAt(0) >= FIRST_WIDE_CODE_UNIT ? 2 : 1;
    const charactersPerLine = (this.lineLength ?? DEFAULT_LINE_LENGTH) / widthFactor;
    const lineCount = estimateLineCount(text, charactersPerLine, MAX_ROW_LINE_COUNT);
    return lineCount * LINE_HEIGHT * this.fontScale + ROW_PADDING_HEIGHT;
  }
}
