import type { TranslateEngineId } from "./catalog";

export const PROVIDER_TIMEOUT_MS = 30_000;

/**
 * Text limits count UTF-16 code units. At three bytes each, 30,000 fit the request limits of Google
 * and DeepL. Language models have a lower limit because they must finish within the timeout.
 */
export const MAX_TRANSLATION_LENGTHS: Record<TranslateEngineId, number> = {
  system: 5_000,
  onDevice: 30_000,
  google: 30_000,
  deepl: 30_000,
  openai: 10_000,
  anthropic: 10_000,
  gemini: 10_000,
};

export const MAX_PROMPT_LENGTH = 30_000;
export const MAX_INSTRUCTIONS_LENGTH = 4_000;
export const MAX_ANALYZED_IMAGE_BYTES = 5 * 1024 * 1024;

/** Applies to one synthesis request, summed over its turns. */
export const MAX_SPEECH_TEXT_LENGTH = 1_000;
export const MAX_SPEECH_STYLE_LENGTH = 500;

/** AI voices are mono, signed 16-bit PCM at this rate. */
export const SPEECH_SAMPLE_RATE = 24_000;

export const MAX_AAC_DURATION_MINUTES = 30;
export const MAX_AAC_INPUT_BYTES = MAX_AAC_DURATION_MINUTES * 60 * SPEECH_SAMPLE_RATE * 2 + 1024;
/** Covers the wait for a worker and the encoding. In the app, it also covers the upload. */
export const AAC_TIMEOUT_MS = 300_000;
