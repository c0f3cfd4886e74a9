export interface PlayRequest {
  uri: string;
  startSeconds: number;
  rate: number;
  signal: AbortSignal;
  onProgress(positionSeconds: number): void;
}

export interface AudioPlayer {
  /** Resolves at the end of the file, or when `signal` aborts, which stops the audio. */
  playFile(request: PlayRequest): Promise<void>;
}
