import { findWordOffsets } from "@joinery/core/preview/textBoundaries";
import type { SpeechEngine } from "@joinery/platform/speechEngine";
import { createStore } from "zustand/vanilla";
import { waitForCompletion } from "@/adapters/speech/waitForCompletion";
import type { SpeechControlState } from "./speechControlState";

export const speechControls = createStore<SpeechControlState>(() => ({
  isFakeForced: false,
  wordDurationMs: 320,
  spokenTexts: [],
  advanceWord: () => {},
}));

/** Makes no sound, and reports word boundaries as a device does. */
export const fakeSpeechEngine: SpeechEngine = {
  listVoices: async () => [
    { id: "silent-en", name: "Silent English", language: "en-US" },
    { id: "silent-ja", name: "Silent Japanese", language: "ja-JP" },
  ],
  speakText: ({ text, rate, signal, onBoundary }) =>
    waitForCompletion(signal, (complete) => {
      const wordOffsets = findWordOffsets(text);
      let timer = setTimeout(advanceWord);

      function advanceWord(): void {
        clearTimeout(timer);
        const start = wordOffsets.shift();
        if (start === undefined) {
          complete();
          return;
        }
        const word = text.slice(start, wordOffsets[0]).replace(/[^\p{L}\p{M}\p{N}]+$/u, "");
        const { wordDurationMs } = speechControls.getState();
        if (wordDurationMs !== null) timer = setTimeout(advanceWord, wordDurationMs / rate);
        onBoundary(start, start + word.length);
      }

      speechControls.setState(({ spokenTexts }) => ({
        spokenTexts: [...spokenTexts, text],
        advanceWord,
      }));
      return () => clearTimeout(timer);
    }),
};
