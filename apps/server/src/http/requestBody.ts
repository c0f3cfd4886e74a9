import type { IncomingMessage } from "node:http";
import { setImmediate } from "node:timers/promises";
import type { HttpBindings } from "@hono/node-server";
import type { Context } from "hono";
import pLimit from "p-limit";
import type { RequestLease } from "../admission/AdmissionController";
import { MINUTE_MS } from "../common/durations";
import { createDisconnectError, createPayloadTooLargeError, HttpError } from "../common/HttpError";

/** About 2 kbit/s, so that concurrent uploads can share a 50 kbit/s link that also stalls. */
export const MIN_UPLOAD_BYTES_PER_MINUTE = 16 * 1024;
/** Exceeds every route's body limit. */
const MAX_DISCARDED_BYTES = 100 * 1024 * 1024;
/** Discards 8 chunks per event-loop iteration, so that fast senders do not delay other requests. */
const limitDiscards = pLimit(8);

/**
 * Starts reading a request body. It calls `reserveBytes` with the Content-Length before it returns,
 * or with the running total of a chunked body before each chunk. `reserveBytes` throws to refuse.
 */
type BodyOpener = (reserveBytes: (byteCount: number) => void) => AsyncIterable<Buffer>;

export interface Upload {
  openBody: BodyOpener;
  lease: RequestLease;
}

function openChunkSource(incoming: IncomingMessage): Buffer[] | AsyncIterable<Buffer> {
  // Destroying the stream would close the socket before the error response is sent.
  if (!incoming.complete || incoming.destroyed)
    return incoming.iterator({ destroyOnReturn: false });
  // Most bodies are already buffered, and reading them directly is faster than creating an iterator.
  const chunks: Buffer[] = [];
  for (let chunk = incoming.read(); chunk; chunk = incoming.read()) chunks.push(chunk);
  return chunks;
}

async function* readChunks(
  incoming: IncomingMessage,
  checkByteCount: (byteCount: number) => void,
): AsyncIterable<Buffer> {
  let byteCount = 0;
  let previousByteCount = 0;
  const enforceMinRate = (): void => {
    if (byteCount - previousByteCount < MIN_UPLOAD_BYTES_PER_MINUTE) incoming.destroy();
    previousByteCount = byteCount;
  };
  const timer = incoming.complete ? undefined : setInterval(enforceMinRate, MINUTE_MS).unref();
  try {
    for await (const chunk of openChunkSource(incoming)) {
      byteCount += chunk.length;
      checkByteCount(byteCount);
      yield chunk;
    }
  } catch (error) {
    throw error instanceof HttpError ? error : createDisconnectError();
  } finally {
    clearInterval(timer);
  }
}

export function getContentEncoding(context: Context): string {
  return context.req.header("Content-Encoding")?.toLowerCase() || "identity";
}

/** Refuses a body of more than `maxBytes` with 413, and one in none of `encodings` with 415. */
export function createBodyOpener(
  context: Context,
  maxBytes: number,
  encodings = ["identity"],
): BodyOpener {
  const assertWithinLimit = (byteCount: number): void => {
    if (byteCount > maxBytes) throw createPayloadTooLargeError(`body exceeds ${maxBytes} bytes`);
  };
  // Node's parser enforces Content-Length.
  const declaredByteCount = Number(context.req.header("Content-Length") ?? 0);
  assertWithinLimit(declaredByteCount);
  if (!encodings.includes(getContentEncoding(context))) {
    const message = `Content-Encoding must be ${encodings.join(" or ")}`;
    throw new HttpError(415, "unsupported_encoding", message);
  }
  return (reserveBytes) => {
    reserveBytes(declaredByteCount);
    return readChunks((context.env as HttpBindings).incoming, (byteCount) => {
      assertWithinLimit(byteCount);
      if (byteCount > declaredByteCount) reserveBytes(byteCount);
    });
  };
}

/**
 * Reads the rest of a rejected request. Many clients read no response until they have sent the whole
 * body, so closing the connection instead would turn a 401, 413 or 429 into a network error.
 */
export async function discardUnreadBody(incoming: IncomingMessage): Promise<void> {
  const chunks = readChunks(incoming, (byteCount) => {
    if (byteCount > MAX_DISCARDED_BYTES) incoming.destroy();
  });
  try {
    for await (const _chunk of chunks) await limitDiscards(setImmediate);
  } catch {
    // The connection is closed, so no input remains.
  }
}
