/** Neither platform reports a download's percentage, so progress is a stage. */
export type TranslateStage = "downloading" | "translating";

export interface TranslateRequest {
  text: string;
  /** A BCP 47 tag. The engine detects the source language. */
  targetLanguage: string;
  signal: AbortSignal;
  /** Required by cloud engines. */
  apiKey?: string;
  /** Used by language models only; defaults to the provider's default model. */
  model?: string;
  /** Called by an engine that downloads a language pack before it translates. */
  onProgress?(stage: TranslateStage): void;
}

export interface TranslateEngine {
  /** Set by an engine whose results need Google's attribution because they come from ML Kit. */
  usesMlKit?: boolean;
  /**
   * A device engine rejects with a `ProviderFailure` whose code is `engine_unavailable`,
   * `unsupported_language`, `download_failed`, `engine_failed` or `dismissed`.
   */
  translateText(request: TranslateRequest): Promise<string>;
}
