import type { Speaker } from "@joinery/platform/voiceSynth";
import { findPartitionIndex } from "../common/collections";
import type { DictionaryFields } from "../dictionary/dictionaryEntry";
import type { DocumentPosition, PreviewDocument } from "../preview/previewDocument";
import type { TextRange } from "../preview/textBoundaries";
import { applyDictionary } from "./applyDictionary";
import { findSentenceRanges } from "./findSentenceRanges";

/** The first group matches only at the start of a line. */
const SPEAKER_LABEL = /(?:(^[ \t]*)S|S)([12])[*_]*[:：]/gim;
const LABEL_AT_ITEM_START = /^[\s*_]*S[12][*_]*[:：]/i;

export interface Sentence {
  /** With dictionary readings, and without markup or a speaker label. */
  text: string;
  speaker: Speaker;
  /** Where `text` starts in the whole spoken text. */
  spokenOffset: number;
}

/** A position in the spoken text. `offset` is relative to the sentence. */
export interface ScriptCursor {
  sentenceIndex: number;
  offset: number;
}

/** A range of a block's displayed text. */
export interface Highlight extends TextRange {
  blockIndex: number;
}

interface SpeakerLabel {
  offset: number;
  speaker: Speaker;
}

/** A label starts a line or an item. Line feeds replace it, so that offsets stay the same. */
function removeSpeakerLabels(
  displayedText: string,
  itemTexts: readonly string[],
): { unlabeledText: string; labels: SpeakerLabel[] } {
  const labels: SpeakerLabel[] = [];
  const matchCount = displayedText.match(SPEAKER_LABEL)?.length;
  if (!matchCount) return { unlabeledText: displayedText, labels };
  // Markdown changes offsets, so a match is identified by its order among all matches.
  const itemStartFlags = itemTexts.flatMap(
    (text) =>
      text.match(SPEAKER_LABEL)?.map((_, index) => index === 0 && LABEL_AT_ITEM_START.test(text)) ??
      [],
  );
  let matchIndex = -1;
  const unlabeledText = displayedText.replace(
    SPEAKER_LABEL,
    (label, indentation, digit, offset) => {
      matchIndex += 1;
      const isItemStart = itemStartFlags.length === matchCount && itemStartFlags[matchIndex];
      if (indentation === undefined && !isItemStart) return label;
      labels.push({ offset, speaker: digit === "1" ? "S1" : "S2" });
      return "\n".repeat(label.length);
    },
  );
  return { unlabeledText, labels };
}

/** What is spoken for a document, with the mapping between spoken and displayed positions. */
export class ReadingScript {
  readonly sentences: Sentence[];
  /** Where each block starts in the blocks' texts joined by line feeds. */
  private readonly blockOffsets: number[] = [];
  private readonly getSourceRange: (start: number, end: number) => TextRange;

  constructor(
    { blocks, itemTexts }: PreviewDocument,
    readonly entries: readonly DictionaryFields[],
  ) {
    let displayedText = "";
    for (const block of blocks) {
      this.blockOffsets.push(displayedText.length);
      displayedText += `${block.getContent().text}\n`;
    }
    const { unlabeledText, labels } = removeSpeakerLabels(displayedText, itemTexts);
    const { spokenText, getSourceRange } = applyDictionary(unlabeledText, entries);
    this.getSourceRange = getSourceRange;
    this.sentences = findSentenceRanges(spokenText).map(({ start, end }) => {
      const nextLabelIndex = findPartitionIndex(
        labels.length,
        (index) => (labels[index]?.offset ?? 0) > getSourceRange(start, start).start,
      );
      const speaker = labels[nextLabelIndex - 1]?.speaker ?? "S1";
      return { text: spokenText.slice(start, end), speaker, spokenOffset: start };
    });
  }

  /** Maps `range`, which is relative to the sentence's text, to the displayed text. */
  getHighlight(sentenceIndex: number, range: TextRange): Highlight {
    const { blockOffsets } = this;
    const { start, end } = this.mapRange(sentenceIndex, range.start, range.end);
    const blockIndex =
      findPartitionIndex(blockOffsets.length, (index) => (blockOffsets[index] ?? 0) > start) - 1;
    const blockOffset = blockOffsets[blockIndex] ?? 0;
    return { blockIndex, start: start - blockOffset, end: end - blockOffset };
  }

  /** Returns the first spoken position at or after `position`, or else the last sentence. */
  findCursor({ blockIndex, offset }: DocumentPosition): ScriptCursor {
    const sourceOffset = (this.blockOffsets[blockIndex] ?? 0) + offset;
    const getLength = (index: number): number => this.sentences[index]?.text.length ?? 0;
    const sentenceIndex = findPartitionIndex(
      this.sentences.length - 1,
      (index) => this.mapRange(index, 0, getLength(index)).end > sourceOffset,
    );
    const spokenOffset = findPartitionIndex(
      getLength(sentenceIndex),
      (index) => this.mapRange(sentenceIndex, index, index + 1).end > sourceOffset,
    );
    return { sentenceIndex, offset: spokenOffset < getLength(sentenceIndex) ? spokenOffset : 0 };
  }

  hasSameSpeech({ sentences }: ReadingScript): boolean {
    return (
      sentences.length === this.sentences.length &&
      this.sentences.every(
        ({ text, speaker }, index) =>
          text === sentences[index]?.text && speaker === sentences[index].speaker,
      )
    );
  }

  /** Finds `cursor` of `previous` in this script: the nearest equal sentence, else the same proportion. */
  translateCursor(previous: ReadingScript, cursor: ScriptCursor): ScriptCursor {
    const { length } = this.sentences;
    const text = previous.sentences[cursor.sentenceIndex]?.text;
    const estimatedIndex = Math.floor((cursor.sentenceIndex * length) / previous.sentences.length);
    for (let distance = 0; distance < length; distance += 1) {
      for (const sentenceIndex of [estimatedIndex - distance, estimatedIndex + distance])
        if (this.sentences[sentenceIndex]?.text === text) return { ...cursor, sentenceIndex };
    }
    return { sentenceIndex: estimatedIndex, offset: 0 };
  }

  private mapRange(sentenceIndex: number, start: number, end: number): TextRange {
    const spokenOffset = this.sentences[sentenceIndex]?.spokenOffset ?? 0;
    return this.getSourceRange(spokenOffset + start, spokenOffset + end);
  }
}
