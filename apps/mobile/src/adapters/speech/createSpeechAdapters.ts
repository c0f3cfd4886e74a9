import type { SpeechDependencies } from "@joinery/core/speech/createSpeechServices";

export function createSpeechAdapters(): SpeechDependencies {
  return {};
}
