import type { AudioPlayer } from "@joinery/platform/audioPlayer";
import { UserError } from "../../common/UserError";
import type { ScriptCursor } from "../ReadingScript";
import type { SpeechDriver, SpeechRun } from "../SpeechDriver";
import type { AudioCache } from "./AudioCache";
import { getCursorAtFraction, getFractionAtCursor } from "./chunkTiming";
import { createClipRequest, groupIntoChunks } from "./speechChunks";

/** A cached clip loads sooner than this, and shows no loading state. */
const BUFFERING_DELAY_MS = 100;
const FAILURE_MESSAGE = "Couldn't play this audio. Retry, or clear the saved audio in Settings.";

interface Dependencies {
  audioCache: AudioCache;
  audioPlayer: AudioPlayer;
}

/** Plays one clip per chunk, and requests the next clip while the current one plays. */
export class AiVoiceDriver implements SpeechDriver {
  constructor(private readonly dependencies: Dependencies) {}

  async speakSentences(run: SpeechRun): Promise<void> {
    const { audioCache, audioPlayer } = this.dependencies;
    const { sentences, startCursor, settings, signal } = run;
    const reportCursor = (cursor: ScriptCursor): void =>
      run.onProgress(cursor, { start: 0, end: sentences[cursor.sentenceIndex]?.text.length ?? 0 });
    const chunks = groupIntoChunks(sentences).filter(
      (chunk) => chunk.firstSentenceIndex + chunk.sentences.length > startCursor.sentenceIndex,
    );

    for (const [index, chunk] of chunks.entries()) {
      if (signal.aborted) return;
      const cursor =
        index === 0 ? startCursor : { sentenceIndex: chunk.firstSentenceIndex, offset: 0 };
      reportCursor(cursor);
      const timer = setTimeout(run.onBuffering, BUFFERING_DELAY_MS);
      const { uri, durationSec } = await audioCache
        .loadClip(createClipRequest(chunk, settings))
        .finally(() => clearTimeout(timer));
      if (signal.aborted) return;
      reportCursor(cursor);

      const nextChunk = chunks[index + 1];
      // If this fails, the next iteration requests the clip again and reports the error.
      if (nextChunk) audioCache.loadClip(createClipRequest(nextChunk, settings)).catch(() => {});

      const startSeconds = getFractionAtCursor(chunk, cursor) * durationSec;
      const onProgress = (seconds: number): void =>
        reportCursor(getCursorAtFraction(chunk, Math.max(seconds, startSeconds) / durationSec));
      await audioPlayer
        .playFile({ uri, startSeconds, rate: settings.rate, signal, onProgress })
        .catch((error) => {
          throw new UserError(FAILURE_MESSAGE, { cause: error });
        });
    }
  }
}
