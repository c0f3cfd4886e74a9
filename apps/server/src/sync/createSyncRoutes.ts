import { MAX_SYNC_BODY_BYTES } from "@joinery/shared/limits";
import { syncRequestSchema } from "@joinery/shared/syncPayloads";
import { Hono } from "hono";
import type { SessionMiddleware } from "../accounts/createSessionMiddleware";
import { limitBody } from "../common/limitBody";
import { sendCompressedJson } from "../common/sendCompressedJson";
import { validateJson } from "../common/validateJson";
import type { SyncService } from "./SyncService";

export function createSyncRoutes(
  syncService: SyncService,
  requireSession: SessionMiddleware,
): Hono {
  return new Hono().post(
    "/sync",
    requireSession,
    limitBody(MAX_SYNC_BODY_BYTES),
    validateJson(syncRequestSchema),
    async (context) => {
      const request = context.req.valid("json");
      const json = await syncService.handleRequest(context.get("session"), request);
      return sendCompressedJson(context, json);
    },
  );
}
