import type { Localization } from "@joinery/platform/localization";
import type { SpeechEngine } from "@joinery/platform/speechEngine";
import { UserError } from "../../common/UserError";
import { findWordOffsets } from "../../preview/textBoundaries";
import type { SpeechDriver, SpeechRun } from "../SpeechDriver";
import { containsKana, detectLanguage } from "./detectLanguage";

/** An engine that reports no word by then gets a sentence highlight instead. */
const BOUNDARY_TIMEOUT_MS = 600;
const FAILURE_MESSAGE = "This voice couldn't speak. Retry, or choose another voice.";

interface Dependencies {
  speechEngine: SpeechEngine;
  localization: Localization;
}

/** Speaks one sentence per utterance. Android cannot pause, so a run resumes at the last word. */
export class SystemVoiceDriver implements SpeechDriver {
  constructor(private readonly dependencies: Dependencies) {}

  async speakSentences(run: SpeechRun): Promise<void> {
    const { sentences, startCursor, settings, signal } = run;
    const voiceId = await this.findInstalledVoiceId(settings.systemVoice?.id);
    const locale = this.dependencies.localization.getLocale();
    const isJapaneseDocument = sentences.some(({ text }) => containsKana(text));
    for (let index = startCursor.sentenceIndex; index < sentences.length; index += 1) {
      if (signal.aborted) return;
      const text = sentences[index]?.text ?? "";
      // The cursor of an AI voice is an estimate, and may be inside a word.
      const wordOffsets = index === startCursor.sentenceIndex ? findWordOffsets(text) : [];
      const offset = wordOffsets.filter((start) => start <= startCursor.offset).at(-1) ?? 0;
      const language = detectLanguage(text, locale, isJapaneseDocument);
      await this.speakUtterance(run, { sentenceIndex: index, offset }, { text, voiceId, language });
    }
  }

  private async speakUtterance(
    { settings, signal, onProgress }: SpeechRun,
    startCursor: SpeechRun["startCursor"],
    sentence: { text: string; voiceId: string | undefined; language: string | undefined },
  ): Promise<void> {
    const { offset } = startCursor;
    const { length } = sentence.text;
    onProgress(startCursor, { start: offset, end: offset });
    const timer = setTimeout(
      () => onProgress(startCursor, { start: offset, end: length }),
      BOUNDARY_TIMEOUT_MS,
    );
    try {
      await this.dependencies.speechEngine.speakText({
        ...sentence,
        text: sentence.text.slice(offset),
        rate: settings.rate,
        signal,
        onBoundary: (start, end) => {
          if (!(start >= 0 && end > start && offset + start < length)) return;
          clearTimeout(timer);
          const range = { start: offset + start, end: Math.min(offset + end, length) };
          onProgress({ ...startCursor, offset: range.start }, range);
        },
      });
    } catch (error) {
      throw new UserError(FAILURE_MESSAGE, { cause: error });
    } finally {
      clearTimeout(timer);
    }
  }

  /** The user may have uninstalled the voice, and iOS then neither speaks nor reports an error. */
  private async findInstalledVoiceId(voiceId: string | undefined): Promise<string | undefined> {
    if (!voiceId) return undefined;
    return (await this.dependencies.speechEngine.listVoices()).find(({ id }) => id === voiceId)?.id;
  }
}
