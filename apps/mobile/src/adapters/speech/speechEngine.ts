import type { SpeechEngine } from "@joinery/platform/speechEngine";
import { runAbortable } from "@joinery/shared/runAbortable";
import { getAvailableVoicesAsync, speak, stop } from "expo-speech";
import { Platform } from "react-native";
import { enableBackgroundAudio } from "./enableBackgroundAudio";
import { waitForCompletion } from "./waitForCompletion";

/** An Android engine that fails to start, or has been shut down, sends no event. */
const START_TIMEOUT_MS = 10_000;

let initialization: Promise<unknown> | undefined;

function startEngine(): Promise<unknown> {
  // Until its engine has started, Android queues utterances where `stop` does not reach them.
  // Listing the voices waits for that start.
  initialization ??= Promise.allSettled([
    enableBackgroundAudio(),
    Platform.OS === "android" && getAvailableVoicesAsync(),
  ]);
  return initialization;
}

export const speechEngine: SpeechEngine = {
  listVoices: async () =>
    (await runAbortable(getAvailableVoicesAsync, { timeoutMs: START_TIMEOUT_MS })).map(
      ({ identifier, name, language }) => ({
        id: identifier,
        name,
        language,
      }),
    ),

  async speakText({ text, voiceId, language, rate, signal, onBoundary }): Promise<void> {
    await runAbortable(startEngine, { timeoutMs: START_TIMEOUT_MS });
    await waitForCompletion(signal, (complete) => {
      const startTimer = setTimeout(() => {
        complete(new Error(`The utterance did not start: timeoutMs=${START_TIMEOUT_MS}`));
        void stop();
      }, START_TIMEOUT_MS);
      speak(text, {
        voice: voiceId,
        language,
        rate,
        onStart: () => clearTimeout(startTimer),
        onBoundary: ({ charIndex, charLength }: { charIndex: number; charLength: number }) =>
          onBoundary(charIndex, charIndex + charLength),
        onDone: () => complete(),
        onStopped: () => complete(new Error("The system stopped the utterance")),
        onError: complete,
      });
      return () => {
        clearTimeout(startTimer);
        if (signal.aborted) void stop();
      };
    });
  },
};
