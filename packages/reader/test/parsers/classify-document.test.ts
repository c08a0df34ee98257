import { classifyDocument } from "@iom/reader/classify-document";
import { expect, test } from "vitest";
import { drawPage } from "./draw-page";

test.each([
  ["P R O F O R M A   I N V O I C E\nBalance against copy of bill of lading", "proforma"],
  ["Invoice No.: 4471\nPACKING LIST", "packing-list"],
  ["ARRIVAL NOTICE / INVOICE", "bill-of-lading"],
  ["Stoneware mug   100   0.62   62.00\nSalad bowl      200   1.15   230.00", "proforma"],
  ["Vessel: ANTARES\nPOL: NINGBO\nPOD: LE HAVRE", "bill-of-lading"],
  ["Minutes of the annual meeting", "unknown"],
  ["", "unknown"],
])("%j is classified as %s", (layout, expected) => {
  expect(classifyDocument([drawPage(layout)])).toBe(expected);
});
