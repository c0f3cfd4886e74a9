import type { UnofficialStatusCode } from "hono/utils/http-status";
import { HttpError } from "./HttpError";

/** Nobody receives this error. Its status keeps a disconnect from being logged as a failure. */
export function assertClientConnected(requestSignal: AbortSignal): void {
  if (!requestSignal.aborted) return;
  throw new HttpError(499 as UnofficialStatusCode, "canceled", "The client closed the connection");
}
