import { addDays, countDaysBetween, DAY_MS, HOUR_MS, toCalendarDate } from "@iom/core/dates";
import type { Clock } from "@iom/server/ports";

/** Real time plus an offset, so that demo data and tests can act on other days. */
export class MovableClock implements Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  /** Moves by calendar days of `timeZone`, counted from the real date. */
  moveToDay(daysFromToday: number, timeZone: string): void {
    const expectedDate = addDays(toCalendarDate(new Date(), timeZone), daysFromToday);
    this.offsetMs = daysFromToday * DAY_MS;
    // Near midnight, a daylight saving change in between gives the adjacent date.
    const actualDate = toCalendarDate(this.now(), timeZone);
    this.offsetMs += countDaysBetween(actualDate, expectedDate) * HOUR_MS;
  }
}
