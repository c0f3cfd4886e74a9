import { findPartitionIndex } from "@joinery/core/common/collections";
import type { DocumentPosition, PreviewBlock } from "@joinery/core/preview/previewDocument";
import { estimateLineCount, type RowLayout, RowOffsets } from "@/lib/listLayout";

const CARD_CHROME_HEIGHT = 60;
const DOUBLE_WIDTH_CHARACTERS = /[\u3000-\u9fff\uac00-\ud7a3\uff01-\uff60]/g;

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

  readonly setBlockHeight = (index: number, height: number): void => {
    // A list under another screen measures 0.
    if (height === 0) return;
    this.correctionFactors.set(index, height / (this.estimatedHeights[index] ?? height));
    this.offsets.invalidateFrom(index);
  };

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

  /** Estimates the middle of the line at `position`, since nested text cannot be measured. */
  findAnchorAtPosition({ blockIndex, offset }: DocumentPosition): ScrollAnchor {
    const text = this.blocks[blockIndex]?.getContent().text ?? "";
    const countLines = (part: string): number =>
      estimateLineCount(
        part.replace(DOUBLE_WIDTH_CHARACTERS, "  "),
        this.metrics.charactersPerLine,
      );
    return { blockIndex, fraction: (countLines(text.slice(0, offset)) - 0.5) / countLines(text) };
  }

  private getHeight(index: number): number {
    return (this.estimatedHeights[index] ?? 0) * (this.correctionFactors.get(index) ?? 1);
  }
}
