import { ApiError } from "@joinery/api-client/ApiError";
import type { SyncClient } from "@joinery/api-client/SyncClient";
import { REQUEST_TIMEOUT_MS } from "@joinery/api-client/sendRequest";
import type { Clock } from "@joinery/platform/clock";
import { MAX_SYNC_CHANGE_COUNT } from "@joinery/shared/limits";
import type { SyncResponse } from "@joinery/shared/syncPayloads";
import type { CorrectedClock } from "../records/CorrectedClock";
import type { Session } from "../session/session";

const FAST_REQUEST_MS = REQUEST_TIMEOUT_MS / 4;

interface SyncRequestSenderDependencies {
  syncClient: SyncClient;
  clock: Clock;
  correctedClock: CorrectedClock;
}

/** Sends sync requests, and derives the batch size and the clock offset from their timing. */
export class SyncRequestSender {
  /** The number of records per request, in both directions. */
  batchSize = MAX_SYNC_CHANGE_COUNT;

  constructor(private readonly dependencies: SyncRequestSenderDependencies) {}

  async sendChanges(
    session: Session,
    since: string | null,
    serializedChanges: readonly string[],
  ): Promise<SyncResponse> {
    const { syncClient, clock } = this.dependencies;
    const sentCount = serializedChanges.length;
    const startTimeMs = clock.getTimeMs();
    try {
      const envelope = { since, pageSize: this.batchSize };
      const response = await syncClient.exchangeChanges(envelope, serializedChanges, session);
      this.recordSuccess(sentCount, response, startTimeMs);
      return response;
    } catch (error) {
      // A batch of long texts can be far smaller than `batchSize`, so its own length is halved.
      if (error instanceof ApiError && (error.code === "timeout" || error.status === 413))
        this.batchSize = Math.max(1, Math.floor((sentCount || this.batchSize) / 2));
      throw error;
    }
  }

  private recordSuccess(sentCount: number, response: SyncResponse, startTimeMs: number): void {
    const { clock, correctedClock } = this.dependencies;
    const durationMs = clock.getTimeMs() - startTimeMs;
    // Such a duration means that the app was suspended or its clock was changed meanwhile.
    if (durationMs < 0 || durationMs > REQUEST_TIMEOUT_MS) return;
    if (response.wallClockTime) {
      const midpointMs = startTimeMs + Math.round(durationMs / 2);
      correctedClock.offsetMs = Date.parse(response.wallClockTime) - midpointMs;
    }
    // Only a full request counts: the empty pull before each push would undo every halving.
    const isFull = Math.max(sentCount, response.changes.length) >= this.batchSize;
    if (isFull && durationMs < FAST_REQUEST_MS)
      this.batchSize = Math.min(MAX_SYNC_CHANGE_COUNT, this.batchSize * 2);
  }
}
