import type { Clock } from "@joinery/platform/clock";

/** The device clock plus its last measured offset from the server's. It timestamps records. */
export class CorrectedClock implements Clock {
  offsetMs = 0;

  constructor(private readonly deviceClock: Clock) {}

  getTimeMs(): number {
    return this.deviceClock.getTimeMs() + this.offsetMs;
  }

  getTimestamp(): string {
    return new Date(this.getTimeMs()).toISOString();
  }
}
