/** A clock that the user cannot set. It may pause during sleep and restart from 0 between launches. */
export interface MonotonicClock {
  getUptimeMs(): number;
}
