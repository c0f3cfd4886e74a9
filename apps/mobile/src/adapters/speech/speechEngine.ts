import type { SpeechEngine } from "@joinery/platform/speechEngine";
import { getAvailableVoicesAsync, speak, stop } from "expo-speech";
import { Platform } from "react-native";
import { enableBackgroundAudio } from "./enableBackgroundAudio";
import { waitForCompletion } from "./waitForCompletion";

let initialization: Promise<unknown> | undefined;

export const speechEngine: SpeechEngine = {
  listVoices: async () =>
    (await getAvailableVoicesAsync()).map(({ identifier, name, language }) => ({
      id: identifier,
      name,
      language,
    })),

  async speakText({ text, voiceId, language, rate, signal, onBoundary }): Promise<void> {
    // Until its engine has started, Android queues utterances where `stop` does not reach them.
    // Listing the voices waits for that start.
    initialization ??= Promise.allSettled([
      enableBackgroundAudio(),
      Platform.OS === "android" && getAvailableVoicesAsync(),
    ]);
    await initialization;
    await waitForCompletion(signal, (complete) => {
      speak(text, {
        voice: voiceId,
        language,
        rate,
        onBoundary: ({ charIndex, charLength }: { charIndex: number; charLength: number }) =>
          onBoundary(charIndex, charIndex + charLength),
        onDone: () => complete(),
        onStopped: () => complete(new Error("The system stopped the utterance")),
        onError: complete,
      });
      return () => {
        if (signal.aborted) void stop();
      };
    });
  },
};
