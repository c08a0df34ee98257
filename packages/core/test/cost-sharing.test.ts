import fc from "fast-check";
import { expect, test } from "vitest";
import { roundParts } from "../src/money/allocate";
import { sumDecimals, toDecimal } from "../src/money/decimal";
import { COST_BASES, shareBills } from "../src/rules/cost-sharing";

const measures = fc.integer({ min: 1, max: 1e9 }).map((value) => toDecimal(value).div(700));

const lotLists = fc
  .array(
    fc.record({
      containerId: fc.constantFrom("first", "second"),
      importId: fc.constantFrom("A", "B", "C"),
      volumeCm3: measures,
      weightKg: measures,
      goodsValue: measures.map((value) => value.plus(1)),
      dutyPct: fc.integer({ min: 1, max: 40 }).map(toDecimal),
    }),
    { minLength: 1, maxLength: 12 },
  )
  .map((lots) =>
    lots.map((lot, index) => ({ ...lot, id: `lot${index}`, importLineId: `line${index}` })),
  );

const billLists = fc.array(
  fc.record({
    cents: fc.integer({ min: -1e6, max: 1e8 }),
    basis: fc.constantFrom(...COST_BASES),
    scope: fc.constantFrom(
      ["containerId"],
      ["importId"],
      ["containerId", "importId"],
      ["importId", "importLineId"],
    ),
    lotIndex: fc.nat(),
  }),
  { minLength: 1, maxLength: 8 },
);

function createBill({ cents, basis, scope, lotIndex }, lots) {
  const lot = lots[lotIndex % lots.length];
  return {
    containerId: null,
    importId: null,
    importLineId: null,
    ...Object.fromEntries(scope.map((key) => [key, lot[key]])),
    type: basis !== "duty" && cents > 0 ? "freight" : "customs",
    basis,
    cost: toDecimal(cents).div(100),
  };
}

test("the shares of every bill are whole cents that add up to its cost", () => {
  const property = fc.property(lotLists, billLists, (lots, billSpecs) => {
    const bills = billSpecs.map((spec) => createBill(spec, lots));
    const shares = [...shareBills(lots, bills, 2).values()].flat();
    for (const bill of bills) {
      const amounts = shares.filter((share) => share.bill === bill).map(({ amount }) => amount);
      expect(sumDecimals(amounts).toFixed(2)).toBe(bill.cost.toFixed(2));
      expect(amounts.every((amount) => amount.round(2).eq(amount))).toBe(true);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test("rounded parts add up to the rounded total, each within a cent of its value", () => {
  const values = fc.array(fc.integer().map((value) => toDecimal(value).div(7000)));
  const property = fc.property(values, (parts) => {
    const rounded = [...roundParts(new Map(parts.entries()), 2).values()];
    expect(sumDecimals(rounded).eq(sumDecimals(parts).round(2))).toBe(true);
    expect(rounded.every((part, index) => part.minus(parts[index]).abs().lt("0.01"))).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});
