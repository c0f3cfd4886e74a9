import type { ErrorPayload } from "@joinery/shared/errorPayload";
import type { ErrorHandler } from "hono";
import type { Logger } from "pino";
import { HttpError } from "./HttpError";

/** Logs an unexpected error and replaces it with a 500 that has no details. */
export function convertToHttpError(error: unknown, logger: Logger): HttpError {
  if (error instanceof HttpError) return error;
  logger.error({ error }, "Request failed");
  return new HttpError(500, "internal_error", "Internal server error");
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    const { status, code, message, headers } = convertToHttpError(error, logger);
    return context.json({ error: { code, message } } satisfies ErrorPayload, status, headers);
  };
}
