import type { HttpBindings } from "@hono/node-server";
import { AAC_TIMEOUT_MS } from "@joinery/shared/providers/limits";
import { Hono } from "hono";
import type { RateLimiter } from "../admission/RateLimiter";
import type { AacExportService } from "./AacExportService";

/** Needs no session, because a plan does not require an account. */
export function createAudioRoutes(exportService: AacExportService, rateLimiter: RateLimiter): Hono {
  return new Hono().post(
    "/audio/aac",
    (context, next) => {
      context.get("lease").reserveResource("exportCount", 1);
      return next();
    },
    rateLimiter.limitByNetwork({ name: "aac", maxPointCount: 30, windowSeconds: 600 }),
    async (context) => {
      // Waiting and encoding can outlast the server's idle timeout.
      (context.env as HttpBindings).incoming.setTimeout(2 * AAC_TIMEOUT_MS);
      const mp4Buffer = await exportService.exportAudio(context.req.raw);
      return context.body(new Uint8Array(mp4Buffer), 200, { "Content-Type": "audio/mp4" });
    },
  );
}
