import { setImmediate } from "node:timers/promises";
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
import type { z } from "zod";
import type { RateLimiter } from "../admission/RateLimiter";
import { processJsonBody, readJsonBody } from "../http/jsonBody";
import { generateCompletion } from "./generateCompletion";
import type { ProviderSettings } from "./providerSettings";
import { synthesizeSpeech } from "./synthesizeSpeech";
import { translateText } from "./translateText";
import { UpstreamCallRunner } from "./UpstreamCallRunner";
import type { UpstreamCall } from "./upstreamCall";

/** Fits the longest valid text even when JSON escapes every character to six bytes. */
const MAX_TEXT_BODY_BYTES = 256 * 1024;
const MAX_IMAGE_BODY_BYTES = MAX_TEXT_BODY_BYTES + Math.ceil((MAX_ANALYZED_IMAGE_BYTES * 4) / 3);

/** The received bytes, the parsed string, and the SDK's request as a string and as bytes. */
const BODY_COPY_COUNT = 4;

const IMAGE_BODY_OPTIONS = {
  schema: analyzeImageRequestSchema,
  maxBytes: MAX_IMAGE_BODY_BYTES,
  copyCount: BODY_COPY_COUNT,
};

function readPayload<Payload>(context: Context, schema: z.ZodType<Payload>): Promise<Payload> {
  return readJsonBody(context, {
    schema,
    maxBytes: MAX_TEXT_BODY_BYTES,
    copyCount: BODY_COPY_COUNT,
  });
}

/** These routes need no session. Each has its own rate limit, so one feature cannot starve another. */
export function createProviderRoutes(
  dependencies: ProviderSettings & { logger: Logger; rateLimiter: RateLimiter },
): Hono {
  const runner = new UpstreamCallRunner(dependencies);

  function limitPerMinute(name: string, maxPointCount: number): MiddlewareHandler {
    return dependencies.rateLimiter.limitByNetwork({ name, maxPointCount, windowSeconds: 60 });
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
    .post("/providers/translate", limitPerMinute("translate", 300), async (context) => {
      const payload = await readPayload(context, translateRequestSchema);
      return respondWithText(context, payload, translateText);
    })
    .post("/providers/generate", limitPerMinute("generate", 120), async (context) => {
      const payload = await readPayload(context, generateRequestSchema);
      return respondWithText(context, payload, generateCompletion);
    })
    .post("/providers/analyze-image", limitPerMinute("analyze-image", 30), async (context) => {
      const call = await processJsonBody(context, IMAGE_BODY_OPTIONS, async (payload) => {
        const pendingResponse = respondWithText(context, payload, generateCompletion);
        // The exclusive operation covers the SDK's encoding of the image, but not the provider's delay.
        await Promise.race([pendingResponse, setImmediate()]);
        return { pendingResponse };
      });
      return call.pendingResponse;
    })
    .post("/providers/speech", limitPerMinute("speech", 600), async (context) => {
      const payload = await readPayload(context, speechRequestSchema);
      const wavBytes = await runner.runCall(context.req, "gemini", (call) =>
        synthesizeSpeech(payload, call),
      );
      context.get("lease").reserveResource("memoryBytes", wavBytes.length);
      return context.body(wavBytes, 200, { "Content-Type": "audio/wav" });
    });
}
