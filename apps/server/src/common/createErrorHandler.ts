import type { ErrorPayload } from "@joinery/shared/errorPayload";
import type { ErrorHandler } from "hono";
import type { Logger } from "pino";
import { HttpError } from "./HttpError";

export function createErrorHandler(logger: Logger): ErrorHandler {
  function convertError(error: unknown): HttpError {
    if (error instanceof HttpError) return error;
    logger.error({ error }, "Request failed");
    return new HttpError(500, "internal_error", "Internal server error");
  }

  return (error, context) => {
    const { status, code, message, headers } = convertError(error);
    return context.json({ error: { code, message } } satisfies ErrorPayload, status, headers);
  };
}
