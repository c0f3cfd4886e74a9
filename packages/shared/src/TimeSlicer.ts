import { AbortError } from "./runAbortable";

/** Leaves a margin below 100 ms for the step that is running when a slice ends. */
const SLICE_DURATION_MS = 30;

/** Divides long synchronous work into tasks, so that touches and frames are handled between them. */
export class TimeSlicer {
  private sliceStartMs = Date.now();

  constructor(private readonly signal?: AbortSignal) {}

  /** A hot loop checks this before `yieldIfDue`, which allocates a promise. */
  isDue(): boolean {
    return Date.now() - this.sliceStartMs >= SLICE_DURATION_MS;
  }

  /** Rejects with an `AbortError` once `signal` has aborted. */
  async yieldIfDue(): Promise<void> {
    if (this.isDue()) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      this.sliceStartMs = Date.now();
    }
    if (this.signal?.aborted) throw new AbortError("canceled");
  }
}
