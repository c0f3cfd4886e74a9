import type { ProviderId } from "@joinery/shared/providers/catalog";
import type { HonoRequest } from "hono";

export type MockOutcome = "complete" | "truncated" | "refused";

/** A request's content, in the same form for every provider. */
export interface MockInput {
  apiKey: string;
  text: string;
  model?: string;
  instructions?: string;
  /** The JSON Schema of structured output. */
  responseSchema?: object;
  targetLanguage?: string;
  image?: { mediaType: string; base64: string };
  turns?: { voice: string; text: string; style?: string }[];
}

export interface MockEndpoint {
  provider: ProviderId;
  path: string;
  /** Throws when the headers or `body` depart from the provider's contract. */
  parseRequest(request: HonoRequest, body: unknown): MockInput;
  buildResponse(answer: string, outcome: MockOutcome, input: MockInput): object;
}

/** Returns `value` without its required `prefix`. */
export function parseCredential(value: string | undefined, prefix = "") {
  if (!value?.startsWith(prefix) || value === prefix) {
    throw new Error(`Expected a credential with the prefix "${prefix}"`);
  }
  return value.slice(prefix.length);
}
