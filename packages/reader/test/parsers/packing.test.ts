import { applyPackingList } from "@iom/reader/proforma/apply-packing-list";
import { matchPackingLines } from "@iom/reader/proforma/match-packing-lines";
import { parseProforma } from "@iom/reader/proforma/parse-proforma";
import { describe, expect, test } from "vitest";
import { drawPage } from "./draw-page";

const parseLine = (layout: string) => parseProforma([drawPage(layout)]).lines[0];

describe("packing on a proforma", () => {
  test.each([
    ["Pkgs", true],
    ["Ctns", false],
  ])("a pack size derived from a count of %s is doubted: %s", (heading, isDoubted) => {
    const { doubts } = parseProforma([
      drawPage(`
      Description     ${heading}   Qty     Price   Amount
      Stoneware mug   50     1,800   0.62    1116.00
    `),
    ]);
    expect(doubts.includes("lines.0.unitsPerCarton")).toBe(isDoubted);
  });

  test.each([
    ["Carton size (mm)", "500x400x300", 60_000],
    ["Master carton (inches)", "20 x 10 x 10", 32_774],
    ["CBM/Ctn", "0.06", 60_000],
    ["Total CBM", "3.00", 60_000],
    ["Carton m", "0.06", 60_000],
    ["CBM", "0.06", 60_000],
    ["CBM", "3.00", 60_000],
    ["Cu.ft/Ctn", "2.5", 70_792],
    ["Product size", "12x8x10cm", null],
  ])("%s of %s gives a carton of %s cm³", (heading, cell, expected) => {
    const line = parseLine(`
      Description     Ctns   Qty     Price   Amount   ${heading}
      Stoneware mug   50     1,800   0.62    1116.00  ${cell}
    `);
    expect(line.cartonCm3).toBe(expected);
  });

  test.each([
    ["CBM", "T.CBM"],
    ["CBM", "Volume"],
  ])("of %s and %s, the one that the cartons multiply is a carton's", (first, second) => {
    const { lines, doubts } = parseProforma([
      drawPage(`
      Description     Ctns   Qty   Price   Amount   ${first}     ${second}
      Stoneware mug   2      720   0.62    446.40   0.120   0.240
    `),
    ]);
    expect(lines[0].cartonCm3).toBe(120_000);
    expect(doubts).not.toContain("lines.0.cartonCm3");
  });

  test.each([
    [2, "0.120", true],
    [1, "0.120", false],
    [50, "0.060", false],
    [50, "3.000", false],
  ])("with %s cartons, a lone CBM of %s is doubted: %s", (cartonCount, volume, isDoubted) => {
    const { doubts } = parseProforma([
      drawPage(`
      Description     Qty     Price   Amount    CBM     Ctns
      Stoneware mug   1,800   0.62    1116.00   ${volume}   ${cartonCount}
    `),
    ]);
    expect(doubts.includes("lines.0.cartonCm3")).toBe(isDoubted);
  });

  test.each([
    ["Quantity", true],
    ["Qty (pcs)", false],
  ])("under %s, a description's case of 6 is doubted: %s", (heading, isDoubted) => {
    const { doubts } = parseProforma([
      drawPage(`
      Description            Price   Amount     ${heading}
      Earl Grey, case of 6   11.40   1,368.00   120
    `),
    ]);
    expect(doubts.includes("lines.0.unitsPerCarton")).toBe(isDoubted);
  });

  test("bottles a case are the pack size", () => {
    const line = parseLine(`
      Artículo        Cajas   Bot./Caja   Cantidad   Precio   Importe
      Rioja Crianza   300     6           1.800      3,95     7.110,00
    `);
    expect(line.unitsPerCarton).toBe(6);
  });

  test("a pack size is doubted where both counts are headed as cartons", () => {
    const { doubts } = parseProforma([
      drawPage(`
      Description     Cases   Magnums/case   Qty     Price   Amount
      Rioja Crianza   300     6              1,800   3.95    7,110.00
    `),
    ]);
    expect(doubts).toContain("lines.0.unitsPerCarton");
  });

  test("a packing of 12/144PCS is 144 a carton", () => {
    const line = parseLine(`
      Description   Packing     Qty      Price   Amount
      Notebook A5   12/144PCS   14,400   0.34    4,896.00
    `);
    expect(line.unitsPerCarton).toBe(144);
  });

  test("packing is read from a note under the description", () => {
    const line = parseLine(`
      Description                        Qty     Price   Amount
      Stoneware mug                      1,800   0.62    1116.00
      Packing: 36 pcs/ctn, 50x40x30 cm
    `);
    expect(line).toMatchObject({
      description: "Stoneware mug",
      unitsPerCarton: 36,
      cartonCm3: 60_000,
    });
  });

  test("a line priced by the dozen is packed in dozens", () => {
    const line = parseLine(`
      Description   Qty (doz)   Price   Amount      Pcs/Ctn
      Crew socks    1,850       26.17   48,414.50   600
    `);
    expect(line).toMatchObject({ qty: 1850, piecesPerUnit: 12, unitsPerCarton: 50 });
  });

  test("a line priced by the carton has one unit per carton", () => {
    const line = parseLine(`
      Désignation                Qté (cartons)   P.U.    Montant
      Savon cube, carton de 36   82              48,57   3 982,74
    `);
    expect(line).toMatchObject({ qty: 82, piecesPerUnit: 36, unitsPerCarton: 1 });
  });

  test.each(["24", "31"])("a case quantity of %s for 744 units gives cartons of 24", (cell) => {
    const line = parseLine(`
      Description     Case Qty   Ordered   Price   Amount
      Stoneware mug   ${cell}         744       0.50    372.00
    `);
    expect(line.unitsPerCarton).toBe(24);
  });

  test.each([
    ["Caixas / Boxes", "31"],
    ["C/T", "31"],
    ["No. of M/C", "31"],
    ["Pz x cart.", "24"],
    ["No. of bales", "31"],
    ["Carton Nos.", "10 - 40"],
    ["In/Out", "6/24"],
  ])("%s of %s for 744 units gives cartons of 24", (heading, cell) => {
    const line = parseLine(`
      Description     Qty   Price   Amount   ${heading}
      Stoneware mug   744   0.50    372.00   ${cell}
    `);
    expect(line.unitsPerCarton).toBe(24);
  });

  test("an unknown column that divides every quantity is a doubtful pack size", () => {
    const { lines, doubts } = parseProforma([
      drawPage(`
        Description     Buc/bax   Qty    Price   Amount
        Stoneware mug   24        744    0.50    372.00
        Salad bowl      12        204    2.00    408.00
        Dinner plate    36        468    1.00    468.00
      `),
    ]);
    expect(lines[0].unitsPerCarton).toBe(24);
    expect(doubts).toContain("lines.0.unitsPerCarton");
  });

  test("the larger of two box sizes is the carton's", () => {
    const line = parseLine(`
      Description     Box size   Carton size   Qty   Price   Amount
      Stoneware mug   12x10x9    50x40x30      744   0.50    372.00
    `);
    expect(line.cartonCm3).toBe(60_000);
  });

  test("a quantity that is not printed is cartons × pack", () => {
    const line = parseLine(`
      Description     Ctns   Pcs/Ctn   Price   Amount
      Stoneware mug   50     36        0.62    1116.00
    `);
    expect(line).toMatchObject({ qty: 1800, unitsPerCarton: 36 });
  });
});

describe("a packing list", () => {
  const PROFORMA = drawPage(`
    PROFORMA INVOICE

    Code     Description     Qty        Price   Amount
    SK-100   Crew socks      1850 DOZ   2.00    3,700.00
    HM-339   Stoneware mug   720 PCS    0.62    446.40
  `);
  const PACKING_LIST = drawPage(`
    PACKING LIST

    Code     Description   Ctns   Pcs/Ctn   Qty (pcs)   Total CBM
    HM-339   Mugs          20     36        720         1.08
    SK-100   Socks         37     600       22200       3.70
  `);
  const draft = applyPackingList(parseProforma([PROFORMA]), [PACKING_LIST], 3);

  test("fills each line's packing in its priced unit", () => {
    expect(draft.lines).toMatchObject([
      { unitsPerCarton: 50, cartonCm3: 100_000 },
      { unitsPerCarton: 36, cartonCm3: 54_000 },
    ]);
  });

  test("gives the pieces in a carton to a line priced by the carton", () => {
    const proforma = drawPage(`
      Code     Description     Qty       Price   Amount
      HM-339   Stoneware mug   20 CTNS   22.32   446.40
    `);
    const { lines } = applyPackingList(parseProforma([proforma]), [PACKING_LIST], 1);
    expect(lines).toMatchObject([{ piecesPerUnit: 36, unitsPerCarton: 1 }]);
  });

  test("has its regions on its own pages", () => {
    expect(draft.regions["lines.0.cartonCm3"].pageIndex).toBe(3);
  });

  test("doubts a value that it changes", () => {
    const edited = {
      ...draft,
      lines: draft.lines.map((line) => ({ ...line, unitsPerCarton: 50 })),
    };
    expect(applyPackingList(edited, [PACKING_LIST], 1).doubts).toEqual(["lines.1.unitsPerCarton"]);
  });

  test("in the proforma's own file adds packing, not lines", () => {
    expect(parseProforma([PROFORMA, PACKING_LIST]).lines).toEqual(draft.lines);
  });
});

describe("matchPackingLines", () => {
  const mug = { sku: null, description: "Stoneware mug", qty: 720 };

  test("the quantity decides between equal descriptions", () => {
    expect(matchPackingLines([mug], [{ ...mug, qty: 360 }, mug])).toEqual([
      { packingIndex: 1, isDoubtful: false },
    ]);
  });

  test("a description alone is a doubtful match", () => {
    expect(matchPackingLines([mug], [{ ...mug, qty: 360 }])).toEqual([
      { packingIndex: 0, isDoubtful: true },
    ]);
  });

  test("different codes never match", () => {
    expect(matchPackingLines([{ ...mug, sku: "A-1" }], [{ ...mug, sku: "A-2" }])).toEqual([null]);
  });
});

describe("packing in shorthand", () => {
  test.each(["50 CAR @ 36 PC", "(50 c/t x 36 pcs, 0.06 M3/ctn)"])("%s is 36 a carton", (note) => {
    const line = parseLine(`
      Description                        Qty     Price   Amount
      Stoneware mug                      1,800   0.62    1116.00
      ${note}
    `);
    expect(line.unitsPerCarton).toBe(36);
  });

  test("a pack of 1 x 36 is 36 a carton", () => {
    const line = parseLine(`
      Description     Pcs/Ctn   Qty     Price   Amount
      Stoneware mug   1 x 36    1,800   0.62    1116.00
    `);
    expect(line.unitsPerCarton).toBe(36);
  });

  test.each([
    ["3.000CBM", 60_000],
    ["127.5 CFT", 72_208],
  ])("the volume %s names its own unit", (cell, expected) => {
    const line = parseLine(`
      Description     Ctns   Qty     Price   Amount    Meas.
      Stoneware mug   50     1,800   0.62    1116.00   ${cell}
    `);
    expect(line.cartonCm3).toBe(expected);
  });

  test("short headings under a shared one describe the carton", () => {
    const line = parseLine(`
                                                Carton information
      Description     Qty     Price   Amount    pcs   L    W    H
      Stoneware mug   1,800   0.62    1116.00   36    60   40   30
    `);
    expect(line).toMatchObject({ unitsPerCarton: 36, cartonCm3: 72_000 });
  });
});
