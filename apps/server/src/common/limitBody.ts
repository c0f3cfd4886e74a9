import type { HttpBindings } from "@hono/node-server";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { assertClientConnected } from "./assertClientConnected";
import { MINUTE_MS } from "./durations";
import { HttpError } from "./HttpError";

/** Bounds how long a stalled upload holds memory. The app times out sooner. */
const UPLOAD_TIMEOUT_MS = MINUTE_MS;

export function createBodyTooLargeError(maxBytes: number): HttpError {
  return new HttpError(413, "payload_too_large", `Request body exceeds ${maxBytes} bytes`);
}

/** For a body that is read into memory: rejects more than `maxBytes` with 413. */
export function limitBody(maxBytes: number): MiddlewareHandler {
  const enforceLimit = bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw createBodyTooLargeError(maxBytes);
    },
  });
  return async (context, next) => {
    const { incoming } = context.env as HttpBindings;
    const timer = setTimeout(
      () => incoming.complete || incoming.socket.destroy(),
      UPLOAD_TIMEOUT_MS,
    );
    // Node's parser enforces Content-Length, and `bodyLimit` would allocate a web stream to check it.
    const isWithinLimit = Number(context.req.header("Content-Length")) <= maxBytes;
    try {
      await (isWithinLimit ? next() : enforceLimit(context, next));
    } catch (error) {
      assertClientConnected(context.req.raw.signal);
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };
}
