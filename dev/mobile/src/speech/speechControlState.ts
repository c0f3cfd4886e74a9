export interface SpeechControlState {
  /** Selects the fake engine even when real voices exist. */
  isFakeForced: boolean;
  /** Null holds each word until `advanceWord` is called. */
  wordDurationMs: number | null;
  /** Every text given to the fake engine. */
  spokenTexts: string[];
  advanceWord(): void;
}
