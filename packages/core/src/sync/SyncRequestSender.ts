import { RequestSizer } from "@joinery/api-client/RequestSizer";
import {
  type SerializedChange,
  type SyncClient,
  sumByteCounts,
} from "@joinery/api-client/SyncClient";
import { REQUEST_TIMEOUT_MS } from "@joinery/api-client/sendRequest";
import type { Clock } from "@joinery/platform/clock";
import { MAX_SYNC_CHANGE_COUNT } from "@joinery/shared/limits";
import type { SyncResponse } from "@joinery/shared/syncPayloads";
import type { CorrectedClock } from "../records/CorrectedClock";
import type { Session } from "../session/session";

/** The largest batch thus holds 1 MB of JSON, which Hermes parses in one short task. */
const BYTES_PER_RECORD = 512;
/** A new device is idle and shows nothing until its first page arrives, so that page is small. */
const FIRST_PAGE_SIZE = 500;

export interface BatchLimits {
  recordCount: number;
  /** Before compression. A single larger record forms a batch of its own. */
  byteCount: number;
}

interface SyncRequestSenderDependencies {
  syncClient: SyncClient;
  clock: Clock;
  correctedClock: CorrectedClock;
}

/** Sends sync requests, and derives the batch limits and the clock offset from their timing. */
export class SyncRequestSender {
  /** Its unit is one record or `BYTES_PER_RECORD`, whichever limit a batch reaches first. */
  private readonly sizer = new RequestSizer(1, MAX_SYNC_CHANGE_COUNT);

  constructor(private readonly dependencies: SyncRequestSenderDependencies) {}

  /** They apply to pushed batches and to pulled pages. */
  getBatchLimits(): BatchLimits {
    return { recordCount: this.sizer.size, byteCount: this.sizer.size * BYTES_PER_RECORD };
  }

  async sendChanges(
    session: Session,
    since: string | null,
    changes: readonly SerializedChange[],
  ): Promise<SyncResponse> {
    const { syncClient, clock } = this.dependencies;
    const { recordCount, byteCount } = this.getBatchLimits();
    const sentSize = Math.max(changes.length, sumByteCounts(changes) / BYTES_PER_RECORD);
    const startTimeMs = clock.getTimeMs();
    try {
      const pageSize = since === null ? Math.min(recordCount, FIRST_PAGE_SIZE) : recordCount;
      const envelope = { since, pageSize, pageBytes: byteCount };
      const response = await syncClient.exchangeChanges(envelope, changes, session);
      this.recordSuccess(sentSize, response, startTimeMs);
      return response;
    } catch (error) {
      this.sizer.recordFailure(error, clock.getTimeMs() - startTimeMs, sentSize || recordCount);
      throw error;
    }
  }

  private recordSuccess(sentSize: number, response: SyncResponse, startTimeMs: number): void {
    const { clock, correctedClock } = this.dependencies;
    const durationMs = clock.getTimeMs() - startTimeMs;
    // After a suspension, a clock change or a long transfer, the midpoint is not the server's time.
    if (durationMs < 0 || durationMs > REQUEST_TIMEOUT_MS) return;
    if (response.wallClockTime) {
      const midpointMs = startTimeMs + Math.round(durationMs / 2);
      correctedClock.offsetMs = Date.parse(response.wallClockTime) - midpointMs;
    }
    // Only a large request counts: the empty pull before each push would undo every halving.
    if (response.hasMore || sentSize > this.sizer.size / 2) this.sizer.recordSuccess(durationMs);
  }
}
