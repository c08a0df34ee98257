import { expect, test } from "vitest";
import { computeRestockNeed } from "../src/rules/restock";

const FACTS = {
  available: 0,
  incoming: 0,
  threshold: null,
  unitsPerCarton: null,
  soldQty: 0,
  ageDays: 365,
};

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
  { rule: "a first sale counts as a month's", facts: { soldQty: 30, ageDays: 1 }, expected: 60 },
  {
    rule: "a recent product's pace is over its own age",
    facts: { soldQty: 90, ageDays: 45 },
    expected: 120,
  },
  {
    rule: "returns above sales are no demand",
    facts: { soldQty: -20, threshold: 10 },
    expected: 10,
  },
  { rule: "units reserved beyond the stock are ordered", facts: { available: -5 }, expected: 5 },
  { rule: "a surplus orders nothing", facts: { soldQty: 90, incoming: 500 }, expected: 0 },
])("over 60 days, $rule", ({ facts, expected }) => {
  expect(computeRestockNeed({ ...FACTS, ...facts }, 60).suggestedQty).toBe(expected);
});
