import { findPartitionIndex } from "@joinery/core/common/collections";
import { EventEmitter } from "@joinery/core/common/EventEmitter";
import type { DocumentPosition, PreviewBlock } from "@joinery/core/preview/previewDocument";
import { estimateLineCount, type RowLayout, RowOffsets } from "@/lib/listLayout";

const CARD_CHROME_HEIGHT = 60;
/** In a taller block, an estimate from character counts can put a line outside the viewport. */
const MAX_ESTIMATED_BLOCK_HEIGHT = 200;

interface TextMetrics {
  lineHeight: number;
  charactersPerLine: number;
}

/** A point of the document that stays the same when the text is resized. */
interface ScrollAnchor {
  blockIndex: number;
  /** From 0 at the top of the block to 1 at its bottom. */
  fraction: number;
}

let nextLayoutId = 0;

/** Vertical positions of all blocks, so that the list can jump to one that it has not rendered. */
export class BlockLayout {
  readonly id = nextLayoutId++;
  readonly lineMeasurements = new EventEmitter<number>();
  private measuredLine: { blockIndex: number; y: number } | undefined;
  private metrics: TextMetrics = { lineHeight: 0, charactersPerLine: 0 };
  private estimatedHeights: number[] = [];
  /** Measured over estimated height. Unlike a height, it stays useful after the text is resized. */
  private readonly correctionFactors = new Map<number, number>();
  private readonly offsets = new RowOffsets((index) => this.getHeight(index));

  constructor(private readonly blocks: readonly PreviewBlock[]) {}

  setMetrics(metrics: TextMetrics): void {
    const { lineHeight, charactersPerLine } = this.metrics;
    if (metrics.lineHeight === lineHeight && metrics.charactersPerLine === charactersPerLine)
      return;
    this.metrics = metrics;
    this.estimatedHeights = this.blocks.map(
      ({ sourceText, card }) =>
        estimateLineCount(sourceText, metrics.charactersPerLine) * metrics.lineHeight +
        (card?.isFirstBlock ? CARD_CHROME_HEIGHT : 0),
    );
    this.offsets.invalidateFrom(0);
  }

  setBlockHeight(index: number, height: number): void {
    // A list under another screen measures 0.
    if (height === 0) return;
    this.correctionFactors.set(index, height / (this.estimatedHeights[index] ?? height));
    this.offsets.invalidateFrom(index);
  }

  readonly getItemLayout = (_blocks: unknown, index: number): RowLayout =>
    this.offsets.getLayout(index);

  getAnchorY({ blockIndex, fraction }: ScrollAnchor): number {
    return this.offsets.getOffset(blockIndex) + fraction * this.getHeight(blockIndex);
  }

  findAnchorAtY(y: number): ScrollAnchor {
    const lastIndex = this.blocks.length - 1;
    const blockIndex = findPartitionIndex(
      lastIndex,
      (index) => this.offsets.getOffset(index + 1) > y,
    );
    return {
      blockIndex,
      fraction: (y - this.offsets.getOffset(blockIndex)) / this.getHeight(blockIndex),
    };
  }

  needsLineMeasurement(blockIndex: number): boolean {
    return this.getHeight(blockIndex) > MAX_ESTIMATED_BLOCK_HEIGHT;
  }

  /** Records where the highlighted line ends, from the top of its block's text. */
  setLineBottom(blockIndex: number, bottom: number): void {
    const textTop = this.blocks[blockIndex]?.card?.isFirstBlock ? CARD_CHROME_HEIGHT / 2 : 0;
    this.measuredLine = { blockIndex, y: textTop + bottom - this.metrics.lineHeight / 2 };
    this.lineMeasurements.emit(blockIndex);
  }

  /** Returns the middle of the highlighted line at `position`, estimated until it is measured. */
  findAnchorAtPosition({ blockIndex, offset }: DocumentPosition): ScrollAnchor {
    if (this.measuredLine?.blockIndex === blockIndex && this.needsLineMeasurement(blockIndex))
      return { blockIndex, fraction: this.measuredLine.y / this.getHeight(blockIndex) };
    const text = this.blocks[blockIndex]?.getContent().text ?? "";
    const countLines = (part: string): number =>
      estimateLineCount(part, this.metrics.charactersPerLine);
    return { blockIndex, fraction: (countLines(text.slice(0, offset)) - 0.5) / countLines(text) };
  }

  private getHeight(index: number): number {
    return (this.estimatedHeights[index] ?? 0) * (this.correctionFactors.get(index) ?? 1);
  }
}
