import type { AppLifecycle } from "@joinery/platform/appLifecycle";
import type { Clock } from "@joinery/platform/clock";
import type { MonotonicClock } from "@joinery/platform/monotonicClock";
import type { AccountService } from "../account/AccountService";
import type { Logger } from "../common/createLogger";
import type { LockService } from "./LockService";

const BACKGROUND_TIMEOUT_MS = 60_000;
const MAX_CLOCK_DRIFT_MS = 2_000;

interface AutoLockDependencies {
  lock: LockService;
  appLifecycle: AppLifecycle;
  clock: Clock;
  monotonicClock: MonotonicClock;
  account: Pick<AccountService, "store">;
  logger: Logger;
}

/** Locks after `BACKGROUND_TIMEOUT_MS` in the background, and at each sign-in and sign-out. */
export function startAutoLock({
  lock,
  appLifecycle,
  clock,
  monotonicClock,
  account,
  logger,
}: AutoLockDependencies): void {
  /** Returns the function to call when the app is in the foreground again. */
  function beginBackgroundPeriod(): () => void {
    const startTimeMs = clock.getTimeMs();
    const startUptimeMs = monotonicClock.getUptimeMs();
    // The timer fires only while audio keeps the app running.
    const timer = setTimeout(() => lock.lockNow(), BACKGROUND_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      // The device clock can be set, and the monotonic clock pauses in sleep, so both are checked.
      const elapsedMs = clock.getTimeMs() - startTimeMs;
      const elapsedUptimeMs = monotonicClock.getUptimeMs() - startUptimeMs;
      const wasClockSetBack = elapsedMs < elapsedUptimeMs - MAX_CLOCK_DRIFT_MS;
      if (elapsedMs >= BACKGROUND_TIMEOUT_MS || wasClockSetBack) lock.lockNow();
    };
  }

  let endBackgroundPeriod: (() => void) | undefined;
  appLifecycle.subscribe((isForeground) => {
    endBackgroundPeriod?.();
    endBackgroundPeriod = isForeground ? undefined : beginBackgroundPeriod();
  });
  account.store.subscribe(({ needsSignIn }) => {
    if (needsSignIn) return;
    lock.lockNow();
    // Removing the local data has also removed the passcode.
    lock.loadPasscodeStatus().catch((error) => logger.warn("loadPasscodeStatus failed", error));
  });
}
