export type Speaker = "S1" | "S2";

/** Text is spoken verbatim, so it carries no speaker labels. */
export type SpeechScript =
  | { kind: "monologue"; voice: string; text: string }
  | {
      kind: "dialogue";
      voices: Record<Speaker, string>;
      turns: { speaker: Speaker; text: string }[];
    };

export interface SynthesizeRequest {
  script: SpeechScript;
  /** A plain-language direction, such as "calm and slow". */
  style?: string;
  apiKey: string;
  signal: AbortSignal;
}

export interface VoiceSynth {
  /** Resolves to a mono 16-bit WAV file of one chunk of text. */
  synthesizeSpeech(request: SynthesizeRequest): Promise<Uint8Array>;
}
