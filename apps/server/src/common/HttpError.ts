import type { ContentfulStatusCode } from "hono/utils/http-status";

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
