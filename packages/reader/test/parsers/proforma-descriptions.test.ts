import { describe, expect, test } from "vitest";
import { parseLines } from "./parse-layout";

describe("at a page break", () => {
  const listDescriptions = (firstRow: string) =>
    parseLines(
      `
        Code     Description             Qty   Price   Amount
        HM-339   Stoneware mug, glazed   720   0.62    446.40
      `,
      `
        Code     Description             Qty   Price   Amount
                 ${firstRow}
        HM-340   Salad bowl              100   1.15    115.00
      `,
    ).map((line) => line.description);

  test("a description that runs on is joined", () => {
    expect(listDescriptions("inside and outside")).toEqual([
      "Stoneware mug, glazed inside and outside",
      "Salad bowl",
    ]);
  });

  test("a group heading is not joined to the line before it", () => {
    expect(listDescriptions("Bowls and dishes")[0]).toBe("Stoneware mug, glazed");
  });
});

test("a dash separates a code from a wrapped description", () => {
  const lines = parseLines(`
    Description                        Qty   Price   Amount
    KLP558 - Canvas bag with printed   80    8.13    650.40
    logo
    XTK338 - Cushion cover             50    2.00    100.00
  `);
  expect(lines[0]).toMatchObject({ sku: "KLP558", description: "Canvas bag with printed logo" });
});

test("a code without a label can be under the description", () => {
  const lines = parseLines(`
    Item                    Qty   Price   Amount
    Canvas bag              80    8.13    650.40
    KHK-EX-85 8 per case
  `);
  expect(lines).toMatchObject([{ sku: "KHK-EX-85", description: "Canvas bag", unitsPerCarton: 8 }]);
});

test("variants with their own codes share a merged description and packing", () => {
  const lines = parseLines(`
    Description   Code      Pcs/Ctn   Qty   Price   Amount
    Canvas bag    SM73-MW   48        192   2.00    384.00
                  MT70-KR             336           672.00
  `);
  expect(lines[1]).toMatchObject({ sku: "MT70-KR", description: "Canvas bag", unitsPerCarton: 48 });
});

test("text under a row of a code and figures belongs to that row", () => {
  const lines = parseLines(`
    Item No. / Description   Qty   Price   Amount
    LR8504F                  240   2.00    480.00
    Scented candle
    Total: 10 CTNS
    SL0757N                  96    4.00    384.00
    Vacuum flask
  `);
  expect(lines.map((line) => line.description)).toEqual(["Scented candle", "Vacuum flask"]);
});

test.each(["Logo mould", "Export pallets"])("a few of %s are a charge, not goods", (label) => {
  const lines = parseLines(`
    Description      Qty   Price   Amount
    Canvas bag       192   2.00    384.00
    ${label.padEnd(17)}2     60.00   120.00
  `);
  expect(lines).toHaveLength(1);
});

test("a block of specifications stays in the description", () => {
  const [line] = parseLines(`
    Description           Qty   Price   Amount
    Electric kettle       192   2.00    384.00
    Material: SUS304
    Colour: black
    Voltage: 220-240V
  `);
  expect(line.description).toBe("Electric kettle Material: SUS304 Colour: black Voltage: 220-240V");
});

test.each(["4 CAR @ 48 PC", "Liefertermin: KW 14/2026", "Schedule B: 8205.59.0000"])(
  "the note %s is no part of the description",
  (note) => {
    const [line] = parseLines(`
      Description                  Qty   Price   Amount
      Canvas bag                   192   2.00    384.00
      ${note}
    `);
    expect(line.description).toBe("Canvas bag");
  },
);

test.each([
  ["XL-565 Canvas bag", "XL-565"],
  ["9S622:Canvas bag", "9S622"],
  ["Art. No. F630 Canvas bag", "F630"],
])("the description %s starts with the code %s", (text, sku) => {
  const lines = parseLines(`
    Description                   Qty   Price   Amount
    ${text.padEnd(30)}192   2.00    384.00
  `);
  expect(lines).toMatchObject([{ sku, description: "Canvas bag" }]);
});

test.each(["GW-154", "HS-2210"])("%s above a description is a code, not a note", (sku) => {
  const lines = parseLines(`
    Code / Description   Qty   Price   Amount
    ${sku.padEnd(21)}192   2.00    384.00
    Canvas bag
  `);
  expect(lines).toMatchObject([{ sku, description: "Canvas bag" }]);
});

test.each(["Your item", "PO No"])("the supplier's code is preferred to %s", (heading) => {
  const [line] = parseLines(`
    ${heading.padEnd(12)}Our item   Description   Qty   Price   Amount
    44718       SS058      Canvas bag    192   2.00    384.00
  `);
  expect(line.sku).toBe("SS058");
});

test("a tariff number that touches the description is separated from it", () => {
  const [line] = parseLines(`
    Ref.     NCM        Description   Qty   Price   Amount
    SS058    4202.22.00 Canvas bag    192   2.00    384.00
  `);
  expect(line.description).toBe("Canvas bag");
});

test("a single logo mould is a charge, not goods", () => {
  const lines = parseLines(`
    Description   Qty   Price   Amount
    Canvas bag    192   2.00    384.00
    Logo mould    1     60.00   60.00
  `);
  expect(lines).toHaveLength(1);
});

test("a code can be labelled as the item", () => {
  const lines = parseLines(`
    Description     Qty   Price   Amount
    Canvas bag      192   2.00    384.00
    Item: HS-5982
  `);
  expect(lines).toMatchObject([{ sku: "HS-5982", description: "Canvas bag" }]);
});
