export interface Clock {
  /** Device time in milliseconds since the Unix epoch. */
  getTimeMs(): number;
}
