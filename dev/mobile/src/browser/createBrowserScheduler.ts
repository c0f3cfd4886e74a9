import type { BackgroundScheduler } from "@joinery/platform/backgroundScheduler";

const INTERVAL_MS = 15 * 60_000;

/** Runs the task on a timer while the tab is hidden. */
export function createBrowserScheduler(): BackgroundScheduler {
  let isTaskEnabled = false;
  return {
    defineTask(task): void {
      setInterval(() => isTaskEnabled && document.hidden && task(), INTERVAL_MS);
    },
    async setEnabled(isEnabled): Promise<void> {
      isTaskEnabled = isEnabled;
    },
  };
}
