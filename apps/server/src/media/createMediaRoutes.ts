import type { FileHandle } from "node:fs/promises";
import { Readable } from "node:stream";
import { MAX_MEDIA_OBJECT_BYTES } from "@joinery/shared/limits";
import { objectKeySchema } from "@joinery/shared/records";
import type { MissingMediaResponse } from "@joinery/shared/syncPayloads";
import { type Context, Hono } from "hono";
import parseRange, { type Range } from "range-parser";
import type { SessionMiddleware } from "../accounts/createSessionMiddleware";
import { createInvalidRequestError, HttpError } from "../common/HttpError";
import { createBodyOpener } from "../http/requestBody";
import { sendCompressedJson } from "../http/sendCompressedJson";
import type { MediaService } from "./MediaService";

const UNSATISFIABLE_RANGE = -1;
/** The buffers of the file stream, the web stream and the socket. */
const DOWNLOAD_BUFFER_BYTES = 256 * 1024;

function parseObjectKey(value: string): string {
  const result = objectKeySchema.safeParse(value);
  if (result.success) return result.data;
  throw createInvalidRequestError(`key: ${result.error.issues[0]?.message}`);
}

/** Returns undefined, for the whole file, unless the request has one byte range of this version. */
function selectRange({ req }: Context, byteCount: number, entityTag: string): Range | undefined {
  const header = req.header("Range");
  const isSameVersion = (req.header("If-Range") ?? entityTag) === entityTag;
  if (!header?.startsWith("bytes=") || !isSameVersion || byteCount === 0) return undefined;
  const ranges = parseRange(byteCount, header);
  if (ranges === UNSATISFIABLE_RANGE) {
    throw new HttpError(416, "invalid_range", `Range is outside the object's ${byteCount} bytes`, {
      "Content-Range": `bytes */${byteCount}`,
    });
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

/** Closes `file`, at the latest when the response body ends. */
async function sendFile(context: Context, file: FileHandle, key: string): Promise<Response> {
  await using cleanup = new AsyncDisposableStack();
  cleanup.use(file);
  const { size, mtimeMs } = await file.stat();
  const entityTag = `"${size}-${mtimeMs}"`;
  const range = selectRange(context, size, entityTag);
  const status = range ? 206 : 200;
  const headers = {
    "Content-Type": "application/octet-stream",
    "Content-Length": String(range ? range.end - range.start + 1 : size),
    "Content-Disposition": `attachment; filename="${key}"`,
    "Cache-Control": "no-store",
    "Accept-Ranges": "bytes",
    ETag: entityTag,
    ...(range && { "Content-Range": `bytes ${range.start}-${range.end}/${size}` }),
  };
  // Hono routes HEAD to the GET handler and discards the body without canceling it.
  if (context.req.method === "HEAD") return context.body(null, status, headers);
  cleanup.move();
  const body = Readable.toWeb(file.createReadStream(range), { strategy: { highWaterMark: 1 } });
  return context.body(body as ReadableStream, status, headers);
}

export function createMediaRoutes(
  mediaService: MediaService,
  requireSession: SessionMiddleware,
): Hono {
  return new Hono()
    .put("/media/:key", requireSession, async (context) => {
      const key = parseObjectKey(context.req.param("key"));
      await mediaService.saveObject(context.get("session").accountId, key, {
        openBody: createBodyOpener(context, MAX_MEDIA_OBJECT_BYTES),
        lease: context.get("lease"),
      });
      return context.body(null, 204);
    })
    .get("/media/:key", requireSession, async (context) => {
      const key = parseObjectKey(context.req.param("key"));
      context.get("lease").reserveResource("memoryBytes", DOWNLOAD_BUFFER_BYTES);
      const file = await mediaService.openObject(context.get("session").accountId, key);
      return sendFile(context, file, key);
    })
    .get("/missing-media", requireSession, (context) =>
      context.get("lease").runExclusively(async () => {
        const objectKeys = await mediaService.findMissingKeys(context.get("session").accountId);
        const response: MissingMediaResponse = { objectKeys };
        return sendCompressedJson(context, JSON.stringify(response));
      }),
    );
}
