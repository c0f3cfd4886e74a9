import { EventEmitter } from "@joinery/core/common/EventEmitter";
import type { MediaSession, NowPlaying } from "@joinery/platform/mediaSession";
import { type AudioPlayer, createAudioPlayer, setIsAudioActiveAsync } from "expo-audio";
import { enableBackgroundAudio } from "./enableBackgroundAudio";

/**
 * expo-speech has no lock-screen controls, so a player that loops silence holds them. Remote
 * commands act on that player natively, and its status changes report them. It also keeps the app
 * running in the background between utterances and while an AI voice clip downloads.
 */
export class SilentPlayerMediaSession implements MediaSession {
  private readonly remoteCommands = new EventEmitter<boolean>();
  private player: AudioPlayer | null = null;
  private nowPlaying: NowPlaying | null = null;
  private wasPlayerPlaying = false;

  subscribe(listener: (isPlaying: boolean) => void): () => void {
    return this.remoteCommands.subscribe(listener);
  }

  async setNowPlaying(nowPlaying: NowPlaying | null): Promise<void> {
    const previousTitle = this.nowPlaying?.title;
    this.nowPlaying = nowPlaying;
    if (!nowPlaying) return this.releasePlayer();
    const metadata = { title: nowPlaying.title, artist: "Joinery" };
    if (!this.player) {
      this.player = await this.createPlayer();
      // A live stream has no scrubber, which would otherwise show the position in the silent file.
      this.player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
    } else if (nowPlaying.title !== previousTitle) {
      this.player.updateLockScreenMetadata(metadata);
    }
    if (nowPlaying.isPlaying) this.player.play();
    else this.player.pause();
    this.wasPlayerPlaying = !this.player.paused;
  }

  private async createPlayer(): Promise<AudioPlayer> {
    await enableBackgroundAudio();
    await setIsAudioActiveAsync(true);
    const player = createAudioPlayer(require("../../../assets/silence.wav"), {
      keepAudioSessionActive: true,
    });
    player.loop = true;
    player.addListener("playbackStatusUpdate", ({ isBuffering }) => {
      // An event may predate our own last command, so this reads the player's current state.
      if (player !== this.player || isBuffering || player.paused !== this.wasPlayerPlaying) return;
      this.wasPlayerPlaying = !this.wasPlayerPlaying;
      if (this.wasPlayerPlaying !== this.nowPlaying?.isPlaying)
        this.remoteCommands.emit(this.wasPlayerPlaying);
    });
    return player;
  }

  private async releasePlayer(): Promise<void> {
    const { player } = this;
    if (!player) return;
    this.player = null;
    player.pause();
    player.clearLockScreenControls();
    player.remove();
    player.release();
    // Lets the audio of other apps resume.
    await setIsAudioActiveAsync(false);
  }
}
