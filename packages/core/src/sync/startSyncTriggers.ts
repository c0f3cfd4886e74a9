import type { AppLifecycle } from "@joinery/platform/appLifecycle";
import type { NetworkStatus } from "@joinery/platform/networkStatus";
import type { RecordRepository } from "../records/RecordRepository";
import type { SessionManager } from "../session/SessionManager";
import type { RetryBackoff, SyncTrigger } from "./RetryBackoff";
import type { SyncService } from "./SyncService";

const SYNC_INTERVAL_MS = 5 * 60_000;
const WRITE_DEBOUNCE_MS = 2_000;
const MAINTENANCE_DELAY_MS = 15_000;

type TimerName = "interval" | "write" | "retry" | "mediaRetry" | "maintenance";

interface SyncTriggerDependencies {
  sync: SyncService;
  sessions: SessionManager;
  backoff: RetryBackoff;
  records: RecordRepository;
  appLifecycle: AppLifecycle;
  networkStatus: NetworkStatus;
  runMaintenance(): void;
}

/** Runs the launch sync and subscribes to every other trigger. Returns a function that stops them. */
export function startSyncTriggers({
  sync,
  sessions,
  backoff,
  records,
  appLifecycle,
  networkStatus,
  runMaintenance,
}: SyncTriggerDependencies): () => void {
  const timers = new Map<TimerName, ReturnType<typeof setTimeout>>();
  const requestSync = (trigger: SyncTrigger): void => void sync.requestSync(trigger);

  /** Returns true when the timer was pending. */
  function cancelTimer(name: TimerName): boolean {
    clearTimeout(timers.get(name));
    return timers.delete(name);
  }

  function restartTimer(name: TimerName, delayMs: number, callback: () => void): void {
    cancelTimer(name);
    const handleTimeout = (): void => {
      timers.delete(name);
      callback();
    };
    timers.set(name, setTimeout(handleTimeout, delayMs));
  }

  function scheduleRetries(name: TimerName, source: RetryBackoff, retry: () => void): () => void {
    return source.retryDelays.subscribe((delayMs) => {
      if (delayMs === null || !appLifecycle.isForeground()) cancelTimer(name);
      else restartTimer(name, delayMs, retry);
    });
  }

  function restartInterval(): void {
    restartTimer("interval", SYNC_INTERVAL_MS, () => {
      restartInterval();
      requestSync("scheduled");
    });
  }

  function handleForeground(): void {
    restartInterval();
    requestSync("resume");
  }

  function handleBackground(): void {
    cancelTimer("interval");
    // The system suspends timers in the background, so the last edit is sent now.
    if (cancelTimer("write")) requestSync("scheduled");
    runMaintenance();
  }

  const subscriptions = [
    appLifecycle.subscribe((isForeground) =>
      isForeground ? handleForeground() : handleBackground(),
    ),
    networkStatus.subscribe((isOnline) => {
      if (isOnline) requestSync("resume");
    }),
    sessions.changes.subscribe(() => requestSync("resume")),
    records.changes.subscribe(({ origin }) => {
      if (origin === "local")
        restartTimer("write", WRITE_DEBOUNCE_MS, () => requestSync("scheduled"));
    }),
    scheduleRetries("retry", backoff, () => requestSync("retry")),
    scheduleRetries("mediaRetry", sync.mediaBackoff, () => sync.requestTransfers("retry")),
  ];
  if (appLifecycle.isForeground()) handleForeground();
  restartTimer("maintenance", MAINTENANCE_DELAY_MS, runMaintenance);

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    for (const timer of timers.values()) clearTimeout(timer);
  };
}
