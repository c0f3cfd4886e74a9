export class AbortError extends Error {
  constructor(readonly reason: "timeout" | "canceled") {
    super(`Operation aborted: reason=${reason}`);
    this.name = "AbortError";
  }
}

export interface AbortableCall {
  signal: AbortSignal;
  /** Replaces the remaining time. Does nothing once the call has settled. */
  restartTimeout(timeoutMs: number): void;
}

/** Rejects with an `AbortError` on timeout or cancellation, even when `operation` ignores its signal. */
export async function runAbortable<Result>(
  operation: (call: AbortableCall) => Promise<Result>,
  { timeoutMs, signal }: { timeoutMs?: number; signal?: AbortSignal },
): Promise<Result> {
  if (signal?.aborted) throw new AbortError("canceled");
  const controller = new AbortController();
  let reason: AbortError["reason"] = "canceled";
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;
  const abortCall = (): void => controller.abort();
  const restartTimeout = (delayMs: number): void => {
    clearTimeout(timer);
    if (isSettled) return;
    timer = setTimeout(() => {
      reason = "timeout";
      abortCall();
    }, delayMs);
  };
  const abortPromise = new Promise<never>((_, reject) => {
    controller.signal.addEventListener("abort", () => reject(new AbortError(reason)));
  });
  if (timeoutMs !== undefined) restartTimeout(timeoutMs);
  signal?.addEventListener("abort", abortCall);
  try {
    const call = { signal: controller.signal, restartTimeout };
    return await Promise.race([abortPromise, operation(call)]);
  } finally {
    isSettled = true;
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortCall);
  }
}
