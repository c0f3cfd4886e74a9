import type { ProviderId } from "@joinery/shared/providers/catalog";
import { MAX_ANALYZED_IMAGE_BYTES } from "@joinery/shared/providers/limits";
import {
  analyzeImageRequestSchema,
  generateRequestSchema,
  speechRequestSchema,
  translateRequestSchema,
} from "@joinery/shared/providers/payloads";
import { type Context, Hono, type MiddlewareHandler } from "hono";
import type { Logger } from "pino";
import { limitBody } from "../common/limitBody";
import { validateJson } from "../common/validateJson";
import type { RateLimiter } from "../rateLimits/RateLimiter";
import { generateCompletion } from "./generateCompletion";
import type { ProviderSettings } from "./providerSettings";
import { synthesizeSpeech } from "./synthesizeSpeech";
import { translateText } from "./translateText";
import { UpstreamCallRunner } from "./UpstreamCallRunner";
import type { UpstreamCall } from "./upstreamCall";

/** Fits the longest valid text even when JSON escapes every character to six bytes. */
const MAX_TEXT_BODY_BYTES = 256 * 1024;
const MAX_IMAGE_BODY_BYTES = MAX_TEXT_BODY_BYTES + Math.ceil((MAX_ANALYZED_IMAGE_BYTES * 4) / 3);

/** These routes need no session. Each has its own rate limit, so one feature cannot starve another. */
export function createProviderRoutes(
  dependencies: ProviderSettings & { logger: Logger; rateLimiter: RateLimiter },
): Hono {
  const runner = new UpstreamCallRunner(dependencies);

  function limitPerMinute(name: string, maxRequestCount: number): MiddlewareHandler {
    return dependencies.rateLimiter.limitByIpAddress({ name, maxRequestCount, windowSeconds: 60 });
  }

  async function respondWithText<Payload extends { provider: ProviderId }>(
    context: Context,
    payload: Payload,
    requestText: (payload: Payload, call: UpstreamCall) => Promise<string>,
  ): Promise<Response> {
    const text = await runner.runCall(context.req, payload.provider, (call) =>
      requestText(payload, call),
    );
    return context.json({ text });
  }

  return new Hono()
    .post(
      "/providers/translate",
      limitPerMinute("translate", 300),
      limitBody(MAX_TEXT_BODY_BYTES),
      validateJson(translateRequestSchema),
      (context) => respondWithText(context, context.req.valid("json"), translateText),
    )
    .post(
      "/providers/generate",
      limitPerMinute("generate", 120),
      limitBody(MAX_TEXT_BODY_BYTES),
      validateJson(generateRequestSchema),
      (context) => respondWithText(context, context.req.valid("json"), generateCompletion),
    )
    .post(
      "/providers/analyze-image",
      limitPerMinute("analyze-image", 30),
      limitBody(MAX_IMAGE_BODY_BYTES),
      validateJson(analyzeImageRequestSchema),
      (context) => respondWithText(context, context.req.valid("json"), generateCompletion),
    )
    .post(
      "/providers/speech",
      limitPerMinute("speech", 600),
      limitBody(MAX_TEXT_BODY_BYTES),
      validateJson(speechRequestSchema),
      async (context) => {
        const wavBytes = await runner.runCall(context.req, "gemini", (call) =>
          synthesizeSpeech(context.req.valid("json"), call),
        );
        return context.body(wavBytes, 200, { "Content-Type": "audio/wav" });
      },
    );
}
