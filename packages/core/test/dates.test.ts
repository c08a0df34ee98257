import { expect, test } from "vitest";
import { addDays, toCalendarDate } from "../src/dates";

test.each([
  ["Europe/Paris", "2027-01-01"],
  ["America/Martinique", "2026-12-31"],
])("23:30 UTC on 31 December is, in %s, %s", (timeZone, expected) => {
  expect(toCalendarDate(new Date("2026-12-31T23:30:00Z"), timeZone)).toBe(expected);
});

test("adding days crosses a leap day and a clock change", () => {
  expect(addDays("2028-02-28", 30)).toBe("2028-03-29");
});
