import { MAX_SYNC_BODY_BYTES } from "@joinery/shared/limits";
import { syncRequestSchema } from "@joinery/shared/syncPayloads";
import { Hono } from "hono";
import type { SessionMiddleware } from "../accounts/createSessionMiddleware";
import { processJsonBody } from "../http/jsonBody";
import { sendCompressedJson } from "../http/sendCompressedJson";
import type { SyncService } from "./SyncService";

const BODY_OPTIONS = { schema: syncRequestSchema, maxBytes: MAX_SYNC_BODY_BYTES };

export function createSyncRoutes(
  syncService: SyncService,
  requireSession: SessionMiddleware,
): Hono {
  return new Hono().post("/sync", requireSession, (context) =>
    processJsonBody(context, BODY_OPTIONS, async (request) => {
      // The response size is unknown until the page has been read and the changes committed.
      context.get("lease").assertClientCapacity("memoryBytes", MAX_SYNC_BODY_BYTES);
      const json = await syncService.handleRequest(context.get("session"), request);
      return sendCompressedJson(context, json);
    }),
  );
}
