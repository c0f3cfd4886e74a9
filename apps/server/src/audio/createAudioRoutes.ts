import type { HttpBindings } from "@hono/node-server";
import { AAC_TIMEOUT_MS, MAX_AAC_INPUT_BYTES } from "@joinery/shared/providers/limits";
import { Hono } from "hono";
import type { RateLimiter } from "../admission/RateLimiter";
import { createBodyOpener } from "../http/requestBody";
import type { AacExportService } from "./AacExportService";

/** Needs no session, because a plan does not require an account. */
export function createAudioRoutes(exportService: AacExportService, rateLimiter: RateLimiter): Hono {
  return new Hono().post(
    "/audio/aac",
    rateLimiter.limitByNetwork({ name: "aac", maxPointCount: 30, windowSeconds: 600 }),
    async (context) => {
      const { incoming } = context.env as HttpBindings;
      // Waiting and encoding can exceed the server's idle timeout.
      incoming.setTimeout(2 * AAC_TIMEOUT_MS);
      const upload = {
        openBody: createBodyOpener(context, MAX_AAC_INPUT_BYTES),
        lease: context.get("lease"),
      };
      const mp4Buffer = await exportService.exportAudio(upload, context.req.raw.signal);
      return context.body(new Uint8Array(mp4Buffer), 200, { "Content-Type": "audio/mp4" });
    },
  );
}
