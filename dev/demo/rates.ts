import type { ApiClient } from "@iom/core/contract/client";
import type { DecimalString } from "@iom/core/money/decimal";
import { toDemoDate, type DemoSchedule } from "./demo-schedule";

const FIRST_RATE_DAY = -147;

/** Invented: euros per dollar, drifting around 0.88. */
export function getDemoDollarRate(day: number): DecimalString {
  return (0.88 + 0.012 * Math.sin(day / 23 + 0.4)).toFixed(4);
}

/** A typed rate every week, the last one today. */
export function scheduleRates(schedule: DemoSchedule, api: ApiClient): void {
  for (let day = FIRST_RATE_DAY; day <= 0; day += 7) {
    schedule.addStep(day, () =>
      api.setRate({ currency: "USD", date: toDemoDate(day), rate: getDemoDollarRate(day) }),
    );
  }
}
