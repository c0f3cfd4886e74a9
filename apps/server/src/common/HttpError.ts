import type { ContentfulStatusCode, UnofficialStatusCode } from "hono/utils/http-status";

/** An expected failure. The error handler sends `code` and `message` to the client. */
export class HttpError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.name = "HttpError";
  }
}

export function createInvalidRequestError(message: string): HttpError {
  return new HttpError(400, "invalid_request", message);
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, "unauthorized", "The bearer token is missing, invalid or expired", {
    "WWW-Authenticate": "Bearer",
  });
}

export function createPayloadTooLargeError(message: string): HttpError {
  return new HttpError(413, "payload_too_large", message);
}

export function createRateLimitError(limitName: string, delaySeconds: number): HttpError {
  const message = `The ${limitName} limit is exceeded; retry in ${delaySeconds} s`;
  return new HttpError(429, "rate_limited", message, { "Retry-After": String(delaySeconds) });
}

/** No client receives this error. Status 499 distinguishes a disconnect from a failure in logs. */
export function createDisconnectError(): HttpError {
  return new HttpError(499 as UnofficialStatusCode, "canceled", "The client closed the connection");
}

export function assertClientConnected(requestSignal: AbortSignal): void {
  if (requestSignal.aborted) throw createDisconnectError();
}
