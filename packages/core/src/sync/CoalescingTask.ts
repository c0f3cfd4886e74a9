import { Mutex } from "../common/Mutex";

/** Runs `task` one at a time. All requests made during a run share one further run. */
export class CoalescingTask {
  private readonly mutex = new Mutex();
  private scheduledRun: Promise<void> | null = null;

  constructor(private readonly task: () => Promise<void>) {}

  /** Resolves when a run that started after this call has ended. */
  requestRun(): Promise<void> {
    this.scheduledRun ??= this.mutex.runExclusive(() => {
      this.scheduledRun = null;
      return this.task();
    });
    return this.scheduledRun;
  }

  /** Resolves when the runs requested so far have ended. */
  waitUntilIdle(): Promise<void> {
    return this.mutex.runExclusive(async () => undefined);
  }
}
