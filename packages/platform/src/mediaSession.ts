export interface NowPlaying {
  title: string;
  isPlaying: boolean;
}

/** The lock-screen and control-center controls. A playing session keeps the app running. */
export interface MediaSession {
  /** Null removes the controls. */
  setNowPlaying(nowPlaying: NowPlaying | null): Promise<void>;
  /** Reports play and pause from the controls, a headset or an interruption such as a call. */
  subscribe(listener: (isPlaying: boolean) => void): () => void;
}
