import type { TextRange } from "../preview/textBoundaries";
import type { ScriptCursor, Sentence } from "./ReadingScript";
import type { VoiceSettings } from "./voiceSettings";

export interface SpeechRun {
  sentences: readonly Sentence[];
  startCursor: ScriptCursor;
  settings: VoiceSettings;
  signal: AbortSignal;
  /** Reports where to resume, and which range of that sentence to highlight. */
  onProgress(cursor: ScriptCursor, range: TextRange): void;
  /** Reports that the audio for the current position is not available yet. */
  onBuffering(): void;
}

/** One kind of voice. It holds no playback state: a pause aborts a run, and a resume starts one. */
export interface SpeechDriver {
  /** Resolves after the last sentence. Makes no sound once `run.signal` has aborted. */
  speakSentences(run: SpeechRun): Promise<void>;
}
