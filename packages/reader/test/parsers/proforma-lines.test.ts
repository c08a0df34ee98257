import { parseProforma } from "@iom/reader/proforma/parse-proforma";
import { describe, expect, test } from "vitest";
import { CHARACTER_WIDTH, drawPage, LINE_PITCH } from "./draw-page";
import { parsePhoto, parseText } from "./parse-layout";

describe("columns", () => {
  test("every field of a line is read", () => {
    const { lines } = parseText(`
      Item No.   Description     Pcs/Ctn   Ctns   Qty (pcs)   Price   Amount      Carton size
      HM-0339    Stoneware mug   36        200    7,200       $0.62   $4,464.00   45x40x30cm
    `);
    expect(lines).toEqual([
      {
        sku: "HM-0339",
        description: "Stoneware mug",
        qty: 7200,
        unit: "PCS",
        piecesPerUnit: 1,
        unitsPerCarton: 36,
        cartonCm3: 54_000,
        unitPrice: "0.62",
        amount: "4464.00",
      },
    ]);
  });

  test("arithmetic finds the columns of a table without a header", () => {
    const { lines } = parseText(`
      HM-0339   Stoneware mug   17   36   612   0.62   379.44
      HM-0340   Salad bowl      23   24   552   1.15   634.80
    `);
    expect(lines[1]).toMatchObject({
      sku: "HM-0340",
      qty: 552,
      unitsPerCarton: 24,
      unitPrice: "1.15",
    });
  });

  test("serial numbers are not codes", () => {
    const { lines } = parseText(`
      Item   Description     Qty   Price   Amount
      1      Stoneware mug   100   0.62    62.00
      2      Salad bowl      200   1.15    230.00
    `);
    expect(lines.map((line) => line.sku)).toEqual([null, null]);
  });

  test("the supplier's code wins over a barcode", () => {
    const { lines } = parseText(`
      JAN Code        Item Code   Item Name    Qty   Price   Amount
      4970785009326   W-0791      Salad bowl   200   115     23,000
    `);
    expect(lines[0].sku).toBe("W-0791");
  });

  test("cells that the source merged are separated", () => {
    const { lines } = parseText(`
      No Code    Description     Qty Price Amount
      10 HM-0339 Stoneware mug   300 0.62 186.00
      20 HM-0340 Salad bowl      200 1.15 230.00
    `);
    expect(lines[1]).toMatchObject({ sku: "HM-0340", description: "Salad bowl", qty: 200 });
  });

  test("a page without a header continues the table", () => {
    const { lines } = parseProforma([
      drawPage(`
        Code   Description     Price   Qty   Amount
        8812   Stoneware mug   3       100   300
      `),
      drawPage(`
        9004   Salad bowl      4       250   1000
      `),
    ]);
    expect(lines[1]).toMatchObject({ sku: "9004", qty: 250, unitPrice: "4" });
  });

  test("a field's region is where it is printed", () => {
    const { regions } = parseText(
      "Description   Qty   Price   Amount\nSalad bowl    200   1.15    230.00",
    );
    expect(regions["lines.0.qty"]).toEqual({
      pageIndex: 0,
      x: 14 * CHARACTER_WIDTH,
      y: LINE_PITCH,
      width: 3 * CHARACTER_WIDTH,
      height: 10,
    });
  });
});

describe("rows", () => {
  test.each([
    ["top", "Stoneware mug   100   0.62    62.00\nwith lid\nSalad bowl      200   1.15    230.00"],
    [
      "bottom",
      "Stoneware mug\nwith lids       100   0.62    62.00\nSalad bowl      200   1.15    230.00",
    ],
  ])("a wrapped description is joined when figures are at the %s", (_, body) => {
    const { lines } = parseText(`Description     Qty   Price   Amount\n${body}`);
    expect(lines.map((line) => line.description)).toEqual([
      expect.stringContaining("Stoneware mug with lid"),
      "Salad bowl",
    ]);
  });

  test("a line can have its text on one row and its figures on the next", () => {
    const { lines } = parseText(`
      Material   Description
                 Quantity      Price    Value
      HM-0339    Stoneware mug
                 100 PC        0,62     62,00
      HM-0340    Salad bowl
                 200 PC        1,15     230,00
    `);
    expect(lines[1]).toMatchObject({ sku: "HM-0340", description: "Salad bowl", qty: 200 });
  });

  test("colours under merged cells share the code, description and price", () => {
    const { lines } = parseText(`
      Style    Description   Colour   Qty   Price   Amount
      TS-100   Polo shirt    Navy     100   4.10    410.00
                             Red      250           1,025.00
    `);
    expect(lines[1]).toMatchObject({
      sku: "TS-100",
      description: "Polo shirt",
      qty: 250,
      unitPrice: "4.10",
    });
  });

  test("a bilingual description keeps its Latin half", () => {
    const { lines } = parseText(`
      Description           Qty   Price   Amount
      压蒜器 Garlic press      100   0.88    88.00
    `);
    expect(lines[0].description).toBe("Garlic press");
  });

  test("goods can be listed as sentences", () => {
    const { lines } = parseText("1. HM-0339 Stoneware mug, 720 pcs x $0.62 = $446.40");
    expect(lines).toMatchObject([{ sku: "HM-0339", description: "Stoneware mug", qty: 720 }]);
  });

  test("a blank form has no lines", () => {
    const { lines } = parseText(`
      Description   Qty   Price   Amount
                          0.00    0.00
    `);
    expect(lines).toEqual([]);
  });
});

describe("prices", () => {
  test.each([
    ["1.560", "4,21 €", "6.567,60 €"],
    ["1 560", "4,21", "6 567,60"],
    ["1'560", "4.21", "6'567.60"],
    ["1560pcs", "USD4.21/pc", "USD6,567.60"],
  ])("%s × %s = %s is 1560 at 4.21", (quantity, price, amount) => {
    const { lines } = parseText(`
      Description   Qty         Price         Amount
      Bath towel    ${quantity.padEnd(12)}${price.padEnd(14)}${amount}
    `);
    expect(lines).toMatchObject([{ qty: 1560, unitPrice: "4.21", amount: "6567.60" }]);
  });

  test("a price per thousand becomes a unit price", () => {
    const { lines } = parseText(`
      Description   Qty       Price/1000   Amount
      Paper cups    162,000   34.63        5,610.06
    `);
    expect(lines).toMatchObject([{ qty: 162_000, unitPrice: "0.03463" }]);
  });

  test("line discounts are taken off the price in turn", () => {
    const { lines } = parseText(`
      Descrizione   Q.tà   Prezzo   Sconti   Importo
      Piatto fondo  100    8,00     50+10    360,00
    `);
    expect(lines[0].unitPrice).toBe("3.6");
  });

  test("a free sample costs zero", () => {
    const { lines } = parseText(`
      Description     Qty   Price   Amount
      Stoneware mug   100   0.62    62.00
      Salad bowl      2     F.O.C   -
    `);
    expect(lines[1]).toMatchObject({ qty: 2, unitPrice: "0" });
  });

  const WRONG_PRICE = `
    Description     Qty   Price   Amount
    Stoneware mug   300   0.62    186.00
    Salad bowl      240   1.75    276.00
  `;

  test("a misread price is repaired from the amount, and doubted", () => {
    const { lines, doubts } = parsePhoto(WRONG_PRICE);
    expect(lines[1].unitPrice).toBe("1.15");
    expect(doubts).toContain("lines.1.unitPrice");
  });

  test("a supplier's own miscalculation is kept as printed, and doubted", () => {
    const { lines, doubts } = parseText(WRONG_PRICE);
    expect(lines[1].unitPrice).toBe("1.75");
    expect(doubts).toEqual(["lines.1.qty", "lines.1.unitPrice", "lines.1.amount"]);
  });

  test("a quantity past the limit becomes null and a doubt", () => {
    const { lines, doubts } = parseText(`
      Description   Qty           Price   Amount
      Steel pins    900,000,000   0.01    9,000,000.00
    `);
    expect(lines[0].qty).toBeNull();
    expect(doubts).toEqual(["lines.0.qty"]);
  });
});

test("figures that wrap under their currency marks stay in their line", () => {
  const { lines } = parseText(`
    Description   Qty      Price       Amount
    Storage box   580      US$ 5.91    US$ 3,427.80
    Yoga mat      12,200   US$         US$
                           13.15       160,430.00
  `);
  expect(lines[1]).toMatchObject({ description: "Yoga mat", qty: 12_200, unitPrice: "13.15" });
});

test("an amount can carry the mark of a taxable line", () => {
  const { lines } = parseText(`
    Description   Qty   Price   Amount
    Canvas bag    192   2.00    384.00T
  `);
  expect(lines[0].amount).toBe("384.00");
});

test("headings aligned left name the figures aligned right of a printed spreadsheet", () => {
  const { lines } = parseText(`
    Name          Qty           Price          Total           Pcs/ctn         Ctns
    Dog bed               400            4.6            1840              20            20
    Cat tree              100           23.5            2350               1           100
  `);
  expect(lines).toMatchObject([
    { qty: 400, unitPrice: "4.6", unitsPerCarton: 20 },
    { qty: 100, unitPrice: "23.5", unitsPerCarton: 1 },
  ]);
});

test("a fee for a container's pallets is a charge, not goods", () => {
  const { lines, charges } = parseText(`
    Description   Qty   Price   Amount
    Floor tile    960   7.70    7,392.00
    Pallet fee    24    10.00   240.00
    Total                       7,632.00
  `);
  expect(lines).toHaveLength(1);
  expect(charges).toMatchObject([{ amount: "240.00" }]);
});

test("a price per Mpcs is for a thousand, and is not doubted", () => {
  const { lines, doubts } = parseText(`
    Description   Qty (pcs)   USD/Mpcs   Amount
    Hex bolt      15,000      4.20       63.00
  `);
  expect(lines[0].unitPrice).toBe("0.0042");
  expect(doubts).not.toContain("lines.0.unitPrice");
});

test("a Mexican tax classification is not the product's code", () => {
  const { lines } = parseText(`
    Cantidad   Clave SAT   Código   Descripción    Precio   Importe
    600        50202206    MZ-750   Mezcal joven   14.50    8,700.00
  `);
  expect(lines[0].sku).toBe("MZ-750");
});
