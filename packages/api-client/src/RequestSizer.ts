import { ApiError } from "./ApiError";
import { REQUEST_TIMEOUT_MS } from "./sendRequest";

const FAST_REQUEST_MS = REQUEST_TIMEOUT_MS / 4;

/**
 * Adapts a request size to the link. An interrupted request loses all its bytes, so the size halves
 * after one, and doubles again only while requests are fast.
 */
export class RequestSizer {
  constructor(
    private readonly minSize: number,
    private readonly maxSize: number,
    public size: number = maxSize,
  ) {}

  /** Only for a request that `size` limited: a smaller one says nothing about the link's rate. */
  recordSuccess(durationMs: number): void {
    if (durationMs < FAST_REQUEST_MS) this.size = Math.min(this.maxSize, this.size * 2);
  }

  recordFailure(error: unknown, durationMs: number, usedSize: number = this.size): void {
    if (!(error instanceof ApiError)) return;
    // An immediate network error, as when the device is offline, is independent of the size.
    const isInterrupted = error.code === "network" && durationMs >= FAST_REQUEST_MS;
    if (isInterrupted || error.code === "timeout" || error.status === 413)
      this.size = Math.max(this.minSize, Math.floor(Math.min(usedSize, this.size) / 2));
  }
}
