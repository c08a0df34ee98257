import { expect, test } from "vitest";
import { roundUnitCost } from "../src/money/round-unit-cost";

test.for([
  ["3.798111", "EUR", "3.8"],
  ["0.705", "EUR", "0.71"],
  ["0.034567", "EUR", "0.035"],
  ["0.004249", "EUR", "0.0042"],
  ["0", "EUR", "0"],
  ["1234.5", "JPY", "1235"],
  ["5.44", "JPY", "5.4"],
])("a unit cost of %s %s is listed as %s", ([unitCost, currency, expected]) => {
  expect(roundUnitCost(unitCost, currency).toString()).toBe(expected);
});
