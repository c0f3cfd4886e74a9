export interface SystemVoice {
  id: string;
  name: string;
  /** A BCP 47 tag. */
  language: string;
}

export interface SpeakRequest {
  text: string;
  /** Must be an id from `listVoices`. Takes precedence over `language`. */
  voiceId: string | undefined;
  /** A primary language subtag. Defaults to the device's language. */
  language: string | undefined;
  rate: number;
  signal: AbortSignal;
  /** Reports the range of `text` that is about to be spoken. Some engines never call it. */
  onBoundary(start: number, end: number): void;
}

/** The device's text-to-speech voices. */
export interface SpeechEngine {
  listVoices(): Promise<SystemVoice[]>;
  /** Resolves when the text has been spoken, or when `signal` aborts, which stops the speech. */
  speakText(request: SpeakRequest): Promise<void>;
}
