import { Readable } from "node:stream";
import type { HttpBindings } from "@hono/node-server";
import { objectKeySchema } from "@joinery/shared/records";
import { Hono } from "hono";
import type { SessionMiddleware } from "../accounts/createSessionMiddleware";
import { HttpError } from "../common/HttpError";
import type { MediaService } from "./MediaService";

function parseObjectKey(value: string): string {
  const result = objectKeySchema.safeParse(value);
  if (result.success) return result.data;
  throw new HttpError(400, "invalid_request", `key: ${result.error.issues[0]?.message}`);
}

/** Reports a client's disconnection as its error instead of the server's. */
async function* readBodyChunks({ incoming }: HttpBindings): AsyncIterable<Uint8Array> {
  try {
    // Destroying the stream would close the socket before the error response is sent.
    yield* incoming.iterator({ destroyOnReturn: false });
  } catch {
    throw new HttpError(400, "invalid_request", "The request body is incomplete");
  }
}

export function createMediaRoutes(
  mediaService: MediaService,
  requireSession: SessionMiddleware,
): Hono {
  return new Hono()
    .put("/media/:key", requireSession, async (context) => {
      const key = parseObjectKey(context.req.param("key"));
      await mediaService.saveObject(context.get("session").accountId, key, {
        chunks: readBodyChunks(context.env as HttpBindings),
        declaredByteCount: Number(context.req.header("Content-Length") ?? 0),
      });
      return context.body(null, 204);
    })
    .get("/media/:key", requireSession, async (context) => {
      const key = parseObjectKey(context.req.param("key"));
      const file = await mediaService.openObject(context.get("session").accountId, key);
      const headers = {
        "Content-Type": "application/octet-stream",
        "Content-Length": String((await file.stat()).size),
        "Content-Disposition": `attachment; filename="${key}"`,
        "Cache-Control": "no-store",
      };
      // Hono routes HEAD here and discards the body, which would leave the file open.
      if (context.req.method === "HEAD") {
        await file.close();
        return context.body(null, 200, headers);
      }
      return context.body(Readable.toWeb(file.createReadStream()) as ReadableStream, 200, headers);
    });
}
