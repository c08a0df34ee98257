import { CFB, utils, write } from "@e965/xlsx";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { expect, test } from "vitest";
import { openSpreadsheet } from "../../src/spreadsheets/open-spreadsheet";

const TOO_LARGE = { failure: { reason: "too_large" } };

/** Its link is on the cell B2. */
function buildWorkbook(bookType): Buffer {
  const sheet = utils.aoa_to_sheet([
    ["SKU", "Name"],
    ["A1", "Mug"],
  ]);
  sheet.B2.l = { Target: "https://example.com/mug" };
  return write(utils.book_new(sheet), { bookType, type: "buffer" });
}

/** Inserts a record, `count` times, before the last one of an .xls file. */
function addXlsRecord(type: number, values: number[], count = 1): Uint8Array {
  const container = CFB.parse(buildWorkbook("biff8"));
  const stream = Buffer.from(CFB.find(container, "/Workbook").content);
  const record = Buffer.from(Uint16Array.of(type, 2 * values.length, ...values).buffer);
  const end = stream.lastIndexOf(Buffer.of(0x0a, 0, 0, 0));
  const records = Array.from({ length: count }, () => record);
  const content = Buffer.concat([stream.subarray(0, end), ...records, stream.subarray(end)]);
  CFB.utils.cfb_add(container, "/Workbook", content);
  return CFB.write(container, { type: "buffer" });
}

function editZipPart(bookType: string, name: string, edit: (part: Uint8Array) => Uint8Array) {
  const entries = unzipSync(buildWorkbook(bookType));
  return zipSync({ ...entries, [name]: edit(entries[name]) });
}

test.for(["biff8", "biff5", "xlsb", "ods"])("a %s workbook with a link opens", (bookType) => {
  const { guessedSheet } = openSpreadsheet(new Uint8Array(buildWorkbook(bookType)), "products");
  expect(guessedSheet.rows[1].cells).toEqual(["A1", "Mug"]);
});

test.for([
  ["a hyperlink over every cell", addXlsRecord(0x01b8, [0, 0xffff, 0, 0xffff])],
  ["a tooltip over every cell", addXlsRecord(0x0800, [0x0800, 0, 0xffff, 0, 0xffff])],
  ["a repeated style of every column", addXlsRecord(0x007d, [0, 0xffff, 2048, 15, 0, 0], 20)],
])("an .xls file with %s is refused", ([, bytes]) => {
  expect(openSpreadsheet(bytes, "products")).toEqual(TOO_LARGE);
});

test("an .xlsb file with a hyperlink over every cell is refused", () => {
  const bytes = editZipPart("xlsb", "xl/worksheets/sheet1.bin", (part) => {
    const sheet = Buffer.from(part);
    const rangeOffset = sheet.lastIndexOf(Buffer.from(Uint32Array.of(1, 1, 1, 1).buffer));
    sheet.set(new Uint8Array(Uint32Array.of(0, 1_048_575, 0, 16_383).buffer), rangeOffset);
    return sheet;
  });
  expect(openSpreadsheet(bytes, "products")).toEqual(TOO_LARGE);
});

function repeatOdsCell(cellEnd: string): Uint8Array {
  const row =
    '<table:table-row table:number-rows-repeated="1000000">' +
    `<table:table-cell table:number-columns-repeated="16384"${cellEnd}</table:table-row>`;
  return editZipPart("ods", "content.xml", (part) =>
    strToU8(strFromU8(part).replace("</table:table>", `${row}$&`)),
  );
}

test("an .ods file that repeats a value over the whole sheet is refused", () => {
  const bytes = repeatOdsCell("><text:p>1</text:p></table:table-cell>");
  expect(openSpreadsheet(bytes, "products")).toEqual(TOO_LARGE);
});

test("an .ods file that ends in repeated empty cells opens", () => {
  expect(openSpreadsheet(repeatOdsCell("/>"), "products").guessedSheet.rows).toHaveLength(2);
});
