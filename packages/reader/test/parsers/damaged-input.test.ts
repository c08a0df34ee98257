import { parseBillOfLading } from "@iom/reader/bill-of-lading/parse-bill-of-lading";
import { classifyDocument } from "@iom/reader/classify-document";
import type { TextPage } from "@iom/reader/positioned-text";
import { applyPackingList } from "@iom/reader/proforma/apply-packing-list";
import { parseProforma } from "@iom/reader/proforma/parse-proforma";
import fc from "fast-check";
import { expect, test } from "vitest";
import { drawPage } from "./draw-page";

const PAGE = drawPage(`
  YIWU HENGMIAO CO., LTD.      Invoice No.: HM260383    Vessel: ANTARES / 612W

  Code      Description     Pcs/Ctn   Ctns   Qty   Price   Disc.   Amount    Total CBM
  HM-0339   Stoneware mug   36        20     720   0.50    10      324.00    1.08
  HM-0340   Salad bowl      24        10     240   1.15    0       276.00    0.92
  HM-0341   Serving tray    6         50     300   2.00    0       600.00    2.40
                                                   Freight         100.00
                                                   Total USD       1,300.00
  Deposit:   390.00         ETA:   12/06/2026      CSQU3054383
  IBAN:      DE89 3704 0044 0532 0130 00           SWIFT:   COBADEFF
`);

const damagedText = fc.oneof(
  fc.string({ unit: "grapheme" }),
  fc.constantFrom(
    "0",
    "0.00",
    "-1",
    "100%",
    "1e99",
    "9".repeat(40),
    ...PAGE.boxes.map((box) => box.text),
  ),
  fc.constantFrom("1", "1 ", "1.", "A", "(", "NO ").map((text) => text.repeat(2000)),
);
const damage = fc.oneof(
  { weight: 12, arbitrary: fc.constant({}) },
  { weight: 2, arbitrary: fc.record({ text: damagedText }) },
  {
    weight: 1,
    arbitrary: fc.dictionary(fc.constantFrom("x", "y", "width", "height"), fc.double(), {
      maxKeys: 1,
    }),
  },
);
const damagedPage: fc.Arbitrary<TextPage> = fc
  .tuple(fc.constantFrom("pdf", "ocr", "sheet"), fc.tuple(...PAGE.boxes.map(() => damage)))
  .map(([origin, changes]) => ({
    ...PAGE,
    origin,
    boxes: PAGE.boxes.map((box, index) => ({ ...box, ...changes[index] })),
  }));

test.each([
  ["parseProforma", parseProforma],
  ["parseBillOfLading", parseBillOfLading],
  ["classifyDocument", classifyDocument],
  ["applyPackingList", (pages: TextPage[]) => applyPackingList(parseProforma([PAGE]), pages, 1)],
])("%s never throws on a damaged page", { timeout: 30_000 }, (_, parsePages) => {
  const property = fc.property(damagedPage, (page) => {
    expect(() => parsePages([page])).not.toThrow();
  });
  fc.assert(property, { seed: 20_260_419, numRuns: 30 });
});

test("a document without pages gives an empty draft", () => {
  expect(parseProforma([])).toMatchObject({ ref: null, total: null, lines: [], doubts: [] });
});
