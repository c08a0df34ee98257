import { expect, test } from "vitest";
import { parseLines } from "./parse-layout";

test.each([
  "1,200 x Stoneware mug 350 ml",
  "1200 pcs of Stoneware mug 350 ml",
  "Stoneware mug 350 ml, 1,200 pcs",
  "Stoneware mug 350 ml (1200pcs)",
  "Stoneware mug 350 ml - Qty: 1200",
])("the quantity is taken out of the description %s", (description) => {
  const lines = parseLines(`
    Description                             Price   Amount
    ${description.padEnd(40)}0.62    744.00
  `);
  expect(lines).toMatchObject([{ description: "Stoneware mug 350 ml", qty: 1200 }]);
});

test("one column can hold codes, descriptions, quantities and cartons", () => {
  const lines = parseLines(`
    Marks   Quantities and descriptions   Unit price    Amount
    N/M     ART.NO.F630 Vacuum flask      USD4.64/PC    USD389.76
            84 PCS (7 CTNS)
            ART.NO.T600 Folding chair     USD5.00/PC    USD600.00
            120 PCS (30 CTNS)
  `);
  expect(lines).toMatchObject([
    { sku: "F630", description: "Vacuum flask", qty: 84, unitsPerCarton: 12 },
    { sku: "T600", description: "Folding chair", qty: 120, unitsPerCarton: 4 },
  ]);
});

test("a sentence of a list can wrap", () => {
  const lines = parseLines(`
    1. Dinner plate, size 28, assorted colours, 648 pcs at USD
    2.00 = USD 1,296.00
    2. Salad bowl, 720 pcs at USD 1.50 = USD 1,080.00
  `);
  expect(lines).toMatchObject([
    { description: "Dinner plate, size 28, assorted colours", qty: 648, unitPrice: "2.00" },
    { description: "Salad bowl", qty: 720, unitPrice: "1.50" },
  ]);
});
