import { createAnthropic } from "@ai-sdk/anthropic";
import { createGoogle } from "@ai-sdk/google";
import { createOpenAI } from "@ai-sdk/openai";
import { createXai } from "@ai-sdk/xai";
import { type AiProviderId, DEFAULT_MODELS } from "@joinery/shared/providers/catalog";
import { ProviderFailure } from "@joinery/shared/providers/ProviderFailure";
import {
  type AnalyzeImagePayload,
  type GeneratePayload,
  titlesAnswerSchema,
} from "@joinery/shared/providers/payloads";
import {
  generateText,
  type LanguageModel,
  NoObjectGeneratedError,
  Output,
  type UserContent,
} from "ai";
import {
  buildSdkSettings,
  SDK_CALL_OPTIONS,
  type SdkProviderSettings,
  type UpstreamCall,
} from "./upstreamCall";

const MAX_OUTPUT_TOKENS = 16_384;

type SdkProviderFactory = (settings: SdkProviderSettings) => {
  languageModel(modelId: string): Exclude<LanguageModel, string>;
};

const SDK_PROVIDER_FACTORIES: Record<AiProviderId, SdkProviderFactory> = {
  openai: createOpenAI,
  anthropic: createAnthropic,
  gemini: createGoogle,
  xai: createXai,
};

function buildUserContent(payload: GeneratePayload | AnalyzeImagePayload): UserContent {
  if (!("image" in payload)) return payload.prompt;
  const { mediaType, base64 } = payload.image;
  return [
    // The SDK downloads untagged data that parses as a URL.
    { type: "file", mediaType, data: { type: "data", data: base64 } },
    { type: "text", text: payload.prompt },
  ];
}

/** Resolves only to a non-blank answer that the model finished by itself. */
export async function generateCompletion(
  payload: GeneratePayload | AnalyzeImagePayload,
  call: UpstreamCall,
): Promise<string> {
  const { provider, model, instructions, responseFormat } = payload;
  const sdkProvider = SDK_PROVIDER_FACTORIES[provider](buildSdkSettings(provider, call));
  const { text = "", finishReason } = await generateText({
    ...SDK_CALL_OPTIONS,
    // A model given as a string would go through the SDK vendor's hosted gateway.
    model: sdkProvider.languageModel(model),
    instructions: instructions || undefined,
    messages: [{ role: "user", content: buildUserContent(payload) }],
    output: responseFormat && Output.object({ schema: titlesAnswerSchema }),
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    // Reasoning uses up the timeout, but a model that the user entered may reject the setting.
    reasoning: model === DEFAULT_MODELS[provider] ? "none" : "provider-default",
    providerOptions: { openai: { store: false }, xai: { store: false } },
    abortSignal: call.signal,
    // Warnings report settings that the SDK adapted to the model, and would bypass our logger.
    onWarning: () => {},
  }).catch((error) => {
    // The error holds the text and finish reason of an answer that does not match the schema.
    if (NoObjectGeneratedError.isInstance(error)) return error;
    throw error;
  });
  if (finishReason === "length") throw new ProviderFailure("provider_truncated");
  if (finishReason === "content-filter") throw new ProviderFailure("provider_refused");
  if (finishReason !== "stop") throw new ProviderFailure("provider_unavailable");
  if (!text.trim()) throw new ProviderFailure("provider_refused");
  return text.trim();
}
