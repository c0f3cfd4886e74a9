import type { ScriptCursor } from "../ReadingScript";
import type { SpeechChunk } from "./speechChunks";

// The service reports no word times. These two inverse functions share a clip among its sentences
// by estimated duration; a fraction runs from 0 at the start of the clip to 1 at its end.

/** Keeps a round trip through seconds from landing on the previous character. */
const ROUNDING_TOLERANCE_SECONDS = 0.001;

export function getFractionAtCursor(chunk: SpeechChunk, cursor: ScriptCursor): number {
  const index = cursor.sentenceIndex - chunk.firstSentenceIndex;
  const precedingSeconds = chunk.sentenceSeconds
    .slice(0, index)
    .reduce((sum, value) => sum + value, 0);
  const sentenceFraction = cursor.offset / (chunk.sentences[index]?.text.length ?? 1);
  const seconds = precedingSeconds + sentenceFraction * (chunk.sentenceSeconds[index] ?? 0);
  return seconds / chunk.totalSeconds;
}

export function getCursorAtFraction(chunk: SpeechChunk, fraction: number): ScriptCursor {
  let seconds = fraction * chunk.totalSeconds + ROUNDING_TOLERANCE_SECONDS;
  let index = 0;
  for (const sentenceSeconds of chunk.sentenceSeconds.slice(0, -1)) {
    if (seconds < sentenceSeconds) break;
    seconds -= sentenceSeconds;
    index += 1;
  }
  const length = chunk.sentences[index]?.text.length ?? 1;
  const offset = Math.floor((seconds / (chunk.sentenceSeconds[index] ?? 1)) * length);
  return { sentenceIndex: chunk.firstSentenceIndex + index, offset: Math.min(offset, length - 1) };
}
