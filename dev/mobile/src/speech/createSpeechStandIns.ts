import type { ServiceDependencies } from "@joinery/core/createServices";
import type { SpeechEngine } from "@joinery/platform/speechEngine";
import { Platform } from "react-native";
import { testHooks } from "../testHooks";
import { browserFileSharer } from "./browserFileSharer";
import { fakeSpeechEngine, speechControls } from "./fakeSpeechEngine";

declare module "../testHooks" {
  interface TestHooks {
    speechControls?: typeof speechControls;
  }
}

/** In a browser expo-audio drops the promise of `play()`, which rejects when a pause follows quickly. */
function ignoreInterruptedPlay(event: PromiseRejectionEvent): void {
  if (event.reason?.name === "AbortError" && event.reason.message.includes("play()"))
    event.preventDefault();
}

export function createSpeechStandIns({
  speechEngine,
}: ServiceDependencies): Partial<ServiceDependencies> {
  const isBrowser = Platform.OS === "web";
  const hasVoices = (): boolean => !isBrowser || globalThis.speechSynthesis?.getVoices().length > 0;
  const selectEngine = (): SpeechEngine =>
    hasVoices() && !speechControls.getState().isFakeForced ? speechEngine : fakeSpeechEngine;

  testHooks.speechControls = speechControls;
  if (isBrowser) {
    addEventListener("unhandledrejection", ignoreInterruptedPlay);
    // A browser starts loading its voices at the first request for them.
    addEventListener("pointerdown", hasVoices, { once: true, capture: true });
  }
  return {
    speechEngine: {
      listVoices: () => selectEngine().listVoices(),
      speakText: (request) => selectEngine().speakText(request),
    },
    ...(isBrowser && { fileSharer: browserFileSharer }),
  };
}
