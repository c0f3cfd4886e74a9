import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { HttpError } from "./HttpError";

export function createBodyTooLargeError(maxBytes: number): HttpError {
  return new HttpError(413, "payload_too_large", `Request body exceeds ${maxBytes} bytes`);
}

/** Rejects a body of more than `maxBytes` with 413. */
export function limitBody(maxBytes: number): MiddlewareHandler {
  const enforceLimit = bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw createBodyTooLargeError(maxBytes);
    },
  });
  // Node's parser enforces Content-Length, and `bodyLimit` would allocate a web stream to check it.
  return (context, next) =>
    Number(context.req.header("Content-Length")) <= maxBytes ? next() : enforceLimit(context, next);
}
