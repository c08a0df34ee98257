import { expect, test } from "vitest";
import {
  BLANK_FACTS,
  completeLine,
  markTyped,
} from "../../../src/features/proformas/complete-line";
import { computePriceChange } from "../../../src/features/proformas/line-figures";

const PRODUCT = { productId: "mug", unitsPerCarton: 24, cartonCm3: 50_000 };

function completePrintedLine(printed, facts = {}, line = {}) {
  return completeLine(line, {
    ...BLANK_FACTS,
    ...facts,
    printed: { ...BLANK_FACTS.printed, ...printed },
  });
}

test("50 dozen a carton are 600 pieces", () => {
  expect(completePrintedLine({ unit: "DOZ", piecesPerUnit: 12, unitsPerCarton: 50 })).toMatchObject(
    {
      unitsPerPricedUnit: 12,
      unitsPerCarton: 600,
    },
  );
});

test.each(["SET", "CTNS", "KG"])("the size of a %s is asked for", (unit) => {
  expect(completePrintedLine({ unit }).unitsPerPricedUnit).toBeNull();
});

test("the carton follows a typed unit size", () => {
  const line = completePrintedLine(
    { unit: "SET", unitsPerCarton: 8 },
    { typedFields: ["unitsPerPricedUnit"] },
    { unitsPerPricedUnit: 3 },
  );
  expect(line.unitsPerCarton).toBe(24);
});

test.each([
  [{ unit: "SETS" }, { pricedUnit: "set", unitsPerPricedUnit: 3 }, 3],
  [{ unit: null }, { pricedUnit: "DOZ", unitsPerPricedUnit: 12 }, 12],
  [{ unit: "DZ", piecesPerUnit: 12 }, { pricedUnit: "DOZ", unitsPerPricedUnit: 2 }, 2],
  [{ unit: "PCS", piecesPerUnit: 1 }, { pricedUnit: "DOZ", unitsPerPricedUnit: 12 }, 1],
  [{ unit: "SET" }, { pricedUnit: "PCS", unitsPerPricedUnit: 1 }, null],
  [{ unit: "CTN", piecesPerUnit: 24 }, { pricedUnit: "CTNS", unitsPerPricedUnit: 12 }, null],
])("printed %j after an order of %j has unit size %s", (printed, lastOrder, expected) => {
  expect(completePrintedLine(printed, { lastOrder }).unitsPerPricedUnit).toBe(expected);
});

test("changing pieces to dozens replaces a typed unit size", () => {
  const facts = markTyped(markTyped(BLANK_FACTS, "unitsPerPricedUnit"), "pricedUnit");
  expect(completeLine({ pricedUnit: "DOZ", unitsPerPricedUnit: 1 }, facts).unitsPerPricedUnit).toBe(
    12,
  );
});

test("packing that is not printed comes from the product", () => {
  expect(completePrintedLine({}, { product: PRODUCT })).toMatchObject({
    unitsPerCarton: 24,
    cartonCm3: 50_000,
  });
});

test("the product's volume is not used for a carton of another size", () => {
  expect(completePrintedLine({ unitsPerCarton: 48 }, { product: PRODUCT }).cartonCm3).toBeNull();
});

test("prices are compared per stock unit", () => {
  const lastOrder = { lastUnitPrice: "0.50", lastCurrency: "USD", unitsPerPricedUnit: 1 };
  expect(
    computePriceChange({ unitPrice: "6.30", unitsPerPricedUnit: 12 }, "USD", lastOrder).toString(),
  ).toBe("5");
});
