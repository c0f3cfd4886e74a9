/**
 * A clock that the user cannot set. React Native's `performance.now()` is `mach_absolute_time` on
 * iOS and `CLOCK_MONOTONIC` on Android: both count from boot and pause while the device sleeps.
 */
export interface MonotonicClock {
  getUptimeMs(): number;
}
