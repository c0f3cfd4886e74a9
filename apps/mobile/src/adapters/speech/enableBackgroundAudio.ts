import { setAudioModeAsync } from "expo-audio";

/** On iOS the mode also applies to system voices, which the silent switch would otherwise mute. */
export function enableBackgroundAudio(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // Lock-screen controls require exclusive audio.
    interruptionMode: "doNotMix",
  });
}
