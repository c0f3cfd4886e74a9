import { REQUEST_TIMEOUT_MS } from "@joinery/api-client/sendRequest";
import { MAX_SYNC_CHANGE_COUNT } from "@joinery/shared/limits";

const FAST_REQUEST_MS = REQUEST_TIMEOUT_MS / 4;

/** The number of records per request, in both directions. */
export class AdaptiveBatchSize {
  value = MAX_SYNC_CHANGE_COUNT;

  /** `sentCount` is 0 for a pull. A batch of long texts can be far smaller than `value`. */
  recordFailure(sentCount: number): void {
    this.value = Math.max(1, Math.floor((sentCount || this.value) / 2));
  }

  /** Only a full request counts: the empty pull before each push would undo every halving. */
  recordSuccess(recordCount: number, durationMs: number): void {
    if (recordCount >= this.value && durationMs < FAST_REQUEST_MS)
      this.value = Math.min(MAX_SYNC_CHANGE_COUNT, this.value * 2);
  }
}
