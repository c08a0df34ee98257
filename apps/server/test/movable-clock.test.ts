import { toCalendarDate } from "@iom/core/dates";
import { afterEach, expect, test, vi } from "vitest";
import { MovableClock } from "../../../dev/movable-clock";

afterEach(() => void vi.useRealTimers());

test.for([
  { now: "2027-06-01T00:30+02:00", dayCount: -147, expected: "2027-01-05" },
  { now: "2027-03-01T23:30+01:00", dayCount: 40, expected: "2027-04-10" },
  { now: "2027-01-11T23:30+01:00", dayCount: 1, expected: "2027-01-12" },
])("$dayCount days from $now is $expected in Paris", ({ now, dayCount, expected }) => {
  vi.setSystemTime(now);
  const clock = new MovableClock();

  clock.moveToDay(dayCount, "Europe/Paris");

  expect(toCalendarDate(clock.now(), "Europe/Paris")).toBe(expected);
});
