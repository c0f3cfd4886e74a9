import { ApiError } from "@joinery/api-client/ApiError";
import type { Clock } from "@joinery/platform/clock";
import { EventEmitter } from "../common/EventEmitter";

const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
/** Keeps a faulty `Retry-After` within the range of `setTimeout`. */
const MAX_RETRY_AFTER_MS = 24 * 60 * 60_000;

/**
 * - `manual` ("Sync now") and `retry` (the backoff's own timer) always run.
 * - `resume` (launch, foreground, reconnect, sign-in, background task) waits only for
 *   `Retry-After`, since the cause of the last failure may be gone.
 * - `scheduled` (interval, local write) waits for the whole backoff.
 */
export type SyncTrigger = "manual" | "retry" | "resume" | "scheduled";

export class RetryBackoff {
  /** Emits the delay until the next retry, or null when none is needed. */
  readonly retryDelays = new EventEmitter<number | null>();
  private failureCount = 0;
  private failureTimeMs = 0;
  private delaysMs: Partial<Record<SyncTrigger, number>> = {};

  constructor(private readonly clock: Clock) {}

  isTriggerAllowed(trigger: SyncTrigger): boolean {
    const elapsedMs = this.clock.getTimeMs() - this.failureTimeMs;
    // A clock that was set back must not extend the delay.
    return elapsedMs < 0 || elapsedMs >= (this.delaysMs[trigger] ?? 0);
  }

  /** The delay is 5–10 s after one failure and doubles up to 2.5–5 min. */
  recordFailure(error: unknown): void {
    const retryAfterMs = (error instanceof ApiError && error.retryAfterMs) || 0;
    this.failureCount += 1;
    const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** this.failureCount);
    const serverDelayMs = Math.min(retryAfterMs, MAX_RETRY_AFTER_MS);
    const delayMs = Math.max(serverDelayMs, Math.round((maxDelayMs * (1 + Math.random())) / 2));
    this.failureTimeMs = this.clock.getTimeMs();
    this.delaysMs = { resume: serverDelayMs, scheduled: delayMs };
    this.retryDelays.emit(delayMs);
  }

  resetFailures(): void {
    this.failureCount = 0;
    this.delaysMs = {};
    this.retryDelays.emit(null);
  }
}
