import type { SpeechDependencies } from "@joinery/core/speech/createSpeechServices";
import { audioPlayer } from "./audioPlayer";
import { fileSharer } from "./fileSharer";
import { SilentPlayerMediaSession } from "./SilentPlayerMediaSession";
import { speechEngine } from "./speechEngine";

export function createSpeechAdapters(): SpeechDependencies {
  return { speechEngine, audioPlayer, mediaSession: new SilentPlayerMediaSession(), fileSharer };
}
