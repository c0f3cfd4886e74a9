import type { AudioPlayer } from "@joinery/platform/audioPlayer";
import { UserError } from "../../common/UserError";
import type { ScriptCursor } from "../ReadingScript";
import type { SpeechDriver, SpeechRun } from "../SpeechDriver";
import type { AudioCache } from "./AudioCache";
import { ChunkPlanner, type SpeechChunk } from "./speechChunks";

/** A cached clip loads sooner than this, and shows no loading state. */
const BUFFERING_DELAY_MS = 100;
const FAILURE_MESSAGE = "Couldn't play this audio. Retry, or clear the saved audio in Settings.";

interface Dependencies {
  audioCache: AudioCache;
  audioPlayer: AudioPlayer;
}

// The service reports no word times. These two inverse functions share a clip among its sentences
// by estimated duration; a fraction runs from 0 at the start of the clip to 1 at its end.

/** Keeps a round trip through seconds from landing on the previous character. */
const ROUNDING_TOLERANCE_SECONDS = 0.001;

function getFractionAtCursor(chunk: SpeechChunk, cursor: ScriptCursor): number {
  const index = cursor.sentenceIndex - chunk.firstSentenceIndex;
  const precedingSeconds = chunk.sentenceSeconds
    .slice(0, index)
    .reduce((sum, value) => sum + value, 0);
  const sentenceFraction = cursor.offset / (chunk.sentences[index]?.text.length ?? 1);
  const seconds = precedingSeconds + sentenceFraction * (chunk.sentenceSeconds[index] ?? 0);
  return seconds / chunk.totalSeconds;
}

function getCursorAtFraction(chunk: SpeechChunk, fraction: number): ScriptCursor {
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

/** Plays one clip per chunk, and requests the next clip while the current one plays. */
export class AiVoiceDriver implements SpeechDriver {
  constructor(private readonly dependencies: Dependencies) {}

  async speakSentences(run: SpeechRun): Promise<void> {
    const { audioCache, audioPlayer } = this.dependencies;
    const { sentences, startCursor, settings, signal } = run;
    const reportCursor = (cursor: ScriptCursor): void =>
      run.onProgress(cursor, { start: 0, end: sentences[cursor.sentenceIndex]?.text.length ?? 0 });
    const planner = new ChunkPlanner(sentences, settings, audioCache);
    const prefetchNextChunk = async (previous: SpeechChunk): Promise<SpeechChunk | undefined> => {
      const nextChunk = await planner.planNextChunk(previous);
      // The cache keeps a failure, which is reported when playback reaches the chunk.
      if (nextChunk && !signal.aborted) audioCache.loadClip(nextChunk.request).catch(() => {});
      return nextChunk;
    };

    let nextChunk: SpeechChunk | undefined = await planner.planFirstChunk(
      startCursor.sentenceIndex,
    );
    while (nextChunk && !signal.aborted) {
      const chunk: SpeechChunk = nextChunk;
      const sentenceIndex = chunk.firstSentenceIndex;
      const cursor =
        sentenceIndex > startCursor.sentenceIndex ? { sentenceIndex, offset: 0 } : startCursor;
      reportCursor(cursor);
      const timer = setTimeout(run.onBuffering, BUFFERING_DELAY_MS);
      const { uri, durationSec } = await audioCache
        .loadClip(chunk.request)
        .finally(() => clearTimeout(timer));
      if (signal.aborted) return;
      reportCursor(cursor);

      const startSeconds = getFractionAtCursor(chunk, cursor) * durationSec;
      const onProgress = (seconds: number): void =>
        reportCursor(getCursorAtFraction(chunk, Math.max(seconds, startSeconds) / durationSec));
      const playbackPromise = audioPlayer
        .playFile({ uri, startSeconds, rate: settings.rate, signal, onProgress })
        .catch((error) => {
          throw new UserError(FAILURE_MESSAGE, { cause: error });
        });
      [nextChunk] = await Promise.all([prefetchNextChunk(chunk), playbackPromise]);
    }
  }
}
