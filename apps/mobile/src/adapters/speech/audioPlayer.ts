import type { AudioPlayer } from "@joinery/platform/audioPlayer";
import { createAudioPlayer } from "expo-audio";
import { waitForCompletion } from "./waitForCompletion";

const PROGRESS_INTERVAL_MS = 100;

export const audioPlayer: AudioPlayer = {
  playFile: ({ uri, startSeconds, rate, signal, onProgress }) =>
    waitForCompletion(signal, (complete) => {
      // Without `keepAudioSessionActive`, iOS deactivates audio after each file.
      const player = createAudioPlayer(
        { uri },
        { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true },
      );
      let hasStarted = false;

      async function startPlayer(): Promise<void> {
        hasStarted = true;
        if (startSeconds > 0) await player.seekTo(startSeconds, 0, 0);
        if (signal.aborted) return;
        player.setPlaybackRate(rate, "high");
        player.play();
      }

      const subscription = player.addListener("playbackStatusUpdate", (status) => {
        if (status.error) complete(new Error(status.error));
        else if (status.didJustFinish) complete();
        else if (hasStarted) onProgress(status.currentTime);
        else if (status.isLoaded) startPlayer().catch(complete);
      });
      // A local file may have loaded before the listener was added.
      if (player.isLoaded) startPlayer().catch(complete);
      return () => {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      };
    }),
};
