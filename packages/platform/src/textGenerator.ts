export interface GenerateRequest {
  provider: string;
  model: string;
  apiKey: string;
  /** The system prompt. Text that the user wrote belongs in `prompt`. */
  instructions?: string;
  prompt: string;
  /** Asks for structured output: the JSON text of `{ titles: string[] }`. The caller validates it. */
  responseFormat?: "titles";
  signal: AbortSignal;
}

export interface TextGenerator {
  /** Resolves to a complete, non-blank answer. A truncated or refused one rejects. */
  generateText(request: GenerateRequest): Promise<string>;
}
