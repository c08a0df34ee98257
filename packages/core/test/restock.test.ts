import { expect, test } from "vitest";
import { computePace, computeSuggestedQty } from "../src/rules/restock";
import { forecastStock, getOrderByDay } from "../src/rules/stock-forecast";

const FACTS = {
  available: 0,
  incoming: 0,
  waitingQty: 0,
  threshold: null,
  unitsPerCarton: null,
  soldQty: 0,
  stockedDays: 90,
  typedMonthlySales: null,
};

const TEN_A_DAY = { qty: 900, dayCount: 90 };

test.for([
  {
    rule: "a shortfall of one unit takes a carton",
    facts: { threshold: 1, unitsPerCarton: 24 },
    expected: 24,
  },
  {
    rule: "whole cartons are not rounded up",
    facts: { threshold: 48, unitsPerCarton: 24 },
    expected: 48,
  },
  {
    rule: "a first sale counts as a month's",
    facts: { soldQty: 30, stockedDays: 1 },
    expected: 60,
  },
  {
    rule: "the pace is over the days in stock",
    facts: { soldQty: 90, stockedDays: 45 },
    expected: 120,
  },
  {
    rule: "typed sales replace a short history",
    facts: { soldQty: 30, stockedDays: 29, typedMonthlySales: 200 },
    expected: 400,
  },
  {
    rule: "a month of history replaces typed sales",
    facts: { soldQty: 30, stockedDays: 30, typedMonthlySales: 200 },
    expected: 60,
  },
  {
    rule: "returns above sales are no demand",
    facts: { soldQty: -20, threshold: 10 },
    expected: 10,
  },
  { rule: "units reserved beyond the stock are ordered", facts: { available: -5 }, expected: 5 },
  { rule: "a surplus orders nothing", facts: { soldQty: 90, incoming: 500 }, expected: 0 },
])("over 60 days, $rule", ({ facts, expected }) => {
  const product = { ...FACTS, ...facts };
  const pace = computePace(product, product.typedMonthlySales);
  expect(computeSuggestedQty({ ...product, pace }, 60)).toBe(expected);
});

test.for([
  {
    rule: "goods that arrive on the day of the run-out leave no gap",
    arrivals: [{ day: 10, qty: 205 }],
    expected: { gaps: [], depletionDay: 31 },
  },
  {
    rule: "sales missed during a gap are not caught up",
    arrivals: [{ day: 25, qty: 200 }],
    expected: { gaps: [{ startDay: 10, endDay: 25 }], depletionDay: 45 },
  },
  {
    rule: "an arrival that only serves waiting stores does not end a gap",
    waitingQty: 155,
    arrivals: [
      { day: 5, qty: 30 },
      { day: 20, qty: 120 },
    ],
    expected: { gaps: [{ startDay: 0, endDay: 20 }], depletionDay: 30 },
  },
])("with 105 units selling 10 a day, $rule", ({ waitingQty = 0, arrivals, expected }) => {
  expect(forecastStock({ available: 105, waitingQty, pace: TEN_A_DAY }, arrivals)).toMatchObject(
    expected,
  );
});

test.for([
  { leadDays: 7, expected: 3 },
  { leadDays: 20, expected: -10 },
  { leadDays: 25, expected: 20 },
])(
  "with a gap from day 10 to 25, a lead time of $leadDays orders on day $expected",
  ({ leadDays, expected }) => {
    const forecast = { gaps: [{ startDay: 10, endDay: 25 }], depletionDay: 45 };
    expect(getOrderByDay(forecast, leadDays)).toBe(expected);
  },
);
