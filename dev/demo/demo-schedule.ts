import { addDays, toCalendarDate, type CalendarDate } from "@iom/core/dates";
import type { MovableClock } from "../movable-clock";

export const DEMO_TIME_ZONE = "Europe/Paris";

/** Days count from today: -30 is a month ago. */
export function toDemoDate(day: number): CalendarDate {
  return addDays(toCalendarDate(new Date(), DEMO_TIME_ZONE), day);
}

/** Collects the steps of each feature, then runs those up to today in date order. */
export class DemoSchedule {
  private readonly steps: { day: number; run: () => Promise<unknown> }[] = [];

  constructor(private readonly clock: MovableClock) {}

  addStep(day: number, run: () => Promise<unknown>): void {
    if (day <= 0) this.steps.push({ day, run });
  }

  async runSteps(): Promise<void> {
    for (const { day, run } of this.steps.sort((a, b) => a.day - b.day)) {
      this.clock.moveToDay(day, DEMO_TIME_ZONE);
      await run();
    }
    this.clock.offsetMs = 0;
  }
}
