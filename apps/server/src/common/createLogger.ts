import { type DestinationStream, type LevelWithSilent, type Logger, pino } from "pino";

interface ErrorSummary {
  type: string;
  /** A SQLSTATE, or a system or library error code. */
  code?: string;
  stackFrames?: string[];
  cause?: ErrorSummary;
}

/** Omits messages and details, in which Drizzle, pg and SMTP servers quote request data. */
function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { type: typeof error };
  const { message, stack = "", cause } = error;
  const messageIndex = stack.indexOf(message);
  const stackLines = messageIndex < 0 ? [] : stack.slice(messageIndex + message.length).split("\n");
  return {
    type: error.constructor.name,
    code: "code" in error && typeof error.code === "string" ? error.code : undefined,
    stackFrames: stackLines.slice(1).map((line) => line.trim()),
    cause: cause === undefined ? undefined : summarizeError(cause),
  };
}

/** Log an exception as `{ error }`, the key whose serializer removes request data. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: summarizeError } }, destination);
}
