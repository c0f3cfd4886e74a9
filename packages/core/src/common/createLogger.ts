import type { LogSink } from "@joinery/platform/logSink";

export interface Logger {
  warn(message: string, error: unknown): void;
  error(message: string, error: unknown): void;
}

/** Drizzle's wrapper errors quote query parameters, which are user text. Their cause does not. */
function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? getRootCause(error.cause) : error;
}

export function createLogger(logSink: LogSink, scope: string): Logger {
  return {
    warn: (message, error) => logSink.warn(`[${scope}] ${message}`, getRootCause(error)),
    error: (message, error) => logSink.error(`[${scope}] ${message}`, getRootCause(error)),
  };
}
