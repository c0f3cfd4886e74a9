export interface IncomingShare {
  texts: string[];
  imageUris: string[];
  /** The files that are not images. */
  otherFileUris: string[];
  /**
   * Identifies the content of a share that launched the app on Android. The system delivers that
   * share again whenever it recreates the activity.
   */
  launchKey?: string;
}

/** Content that other apps send through the system's share sheet. */
export interface ShareReceiver {
  /** Also reports the share that launched the app. Returns a function that removes `listener`. */
  subscribe(listener: (share: IncomingShare) => void): () => void;
  /** Deletes the copy of a shared file that was made for this app. */
  releaseFile(fileUri: string): Promise<void>;
  /** Removes the system's record of the last share. */
  resetIntent(): Promise<void>;
}
