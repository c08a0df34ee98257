import type { Clock } from "@iom/server/ports";

/** Real time plus an offset, so that demo data and tests can act on other days. */
export class MovableClock implements Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
