/**
 * Calls `startOperation`, and settles when it calls `complete` or when `signal` aborts, whichever
 * is first. The function that `startOperation` returns then runs once, before the promise settles.
 * `startOperation` must not call `complete` synchronously.
 */
export function waitForCompletion(
  signal: AbortSignal,
  startOperation: (complete: (error?: Error) => void) => () => void,
): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve, reject) => {
    let isCompleted = false;
    const handleAbort = (): void => complete();
    function complete(error?: Error): void {
      if (isCompleted) return;
      isCompleted = true;
      signal.removeEventListener("abort", handleAbort);
      releaseOperation();
      if (error) reject(error);
      else resolve();
    }
    const releaseOperation = startOperation(complete);
    signal.addEventListener("abort", handleAbort);
  });
}
