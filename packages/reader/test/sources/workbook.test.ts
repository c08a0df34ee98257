import { CFB, utils, write, type BookType, type WorkBook, type WorkSheet } from "@e965/xlsx";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { SOURCE_LIMITS } from "../../src/sources/source-limits";
import { readWorkbook } from "../../src/sources/workbook";
import { findBox, listTexts } from "./page-queries";

function writeWorkbook(workbook: WorkBook, bookType: BookType = "xlsx") {
  return new Uint8Array(write(workbook, { type: "array", bookType }));
}

function readSheet(rows: unknown[][], properties: WorkSheet = {}) {
  const sheet = { ...utils.aoa_to_sheet(rows), ...properties };
  return readWorkbook(writeWorkbook(utils.book_new(sheet)))[0];
}

function expectRefusal(bytes: Uint8Array, reason: string) {
  expect(() => readWorkbook(bytes)).toThrow(expect.objectContaining({ reason }));
}

describe("cell text", () => {
  test.each([
    [0.125, "0.00", "0.125"],
    [0.125, '"US$"0.00', "US$0.125"],
    [2.5, "0", "2.5"],
    [1234567.5, "#,##0.00", "1234567.50"],
    [-412.534, "#,##0.00", "-412.534"],
    [0.1 + 0.2, "General", "0.3"],
    [0.305, "0%", "30.5%"],
    [1200, '#,##0" PCS"', "1200 PCS"],
    [42, "00000", "00042"],
    [12345678, "0000-0000", "1234-5678"],
    [622848012345678, "General", "622848012345678"],
    [0.0625, '0.00" m3"', "0.0625 m3"],
    [1234.567, "#\\ ##0.00", "1234.567"],
    [1.5, "# ?/?", "1.5"],
    [46392, "m/d/yy", "2027-01-05"],
  ])("%d formatted as %s reads %s", (value, format, expected) => {
    expect(listTexts(readSheet([[{ t: "n", v: value, z: format }]]))).toEqual([expected]);
  });

  test("an error value is left out", () => {
    expect(listTexts(readSheet([["Total", { t: "e", v: 0x07 }]]))).toEqual(["Total"]);
  });
});

describe("layout", () => {
  test("a merged cell spans its columns", () => {
    const rows = [["Carton size"], ["L", "W", "H"]];
    const page = readSheet(rows, { "!merges": [utils.decode_range("A1:C1")] });
    const heading = findBox(page, "Carton size");
    expect(heading.x).toBe(findBox(page, "L").x);
    expect(heading.x + heading.width).toBe(findBox(page, "H").x + findBox(page, "H").width);
  });

  test("the lines of a cell stay above the next row", () => {
    const page = readSheet([["Mug\nwhite\nboxed"], ["Bowl"]]);
    const lastLine = findBox(page, "boxed");
    expect(lastLine.y + lastLine.height).toBeLessThan(findBox(page, "Bowl").y);
  });

  test("hidden rows are left out", () => {
    const page = readSheet([["Mug"], ["Cancelled"]], { "!rows": [{}, { hidden: true }] });
    expect(listTexts(page)).toEqual(["Mug"]);
  });

  test("hidden columns are left out", () => {
    const page = readSheet([["Mug", "Old price"]], { "!cols": [{}, { hidden: true }] });
    expect(listTexts(page)).toEqual(["Mug"]);
  });

  test.each(["xlsx", "xls"] as const)("each visible sheet of an .%s file is a page", (bookType) => {
    const workbook = utils.book_new();
    for (const name of ["Invoice", "Costs", "Packing"]) {
      utils.book_append_sheet(workbook, utils.aoa_to_sheet([[name]]), name);
    }
    utils.book_append_sheet(workbook, utils.aoa_to_sheet([]), "Empty");
    utils.book_set_sheet_visibility(workbook, "Costs", 1);
    const pages = readWorkbook(writeWorkbook(workbook, bookType));
    expect(pages.map(listTexts)).toEqual([["Invoice"], ["Packing"]]);
  });

  test("an HTML table saved as .xls keeps its decimal commas", () => {
    const pages = readWorkbook(strToU8("<table><tr><td>Théière</td><td>12,50</td></tr></table>"));
    expect(listTexts(pages[0])).toEqual(["Théière", "12,50"]);
  });
});

describe("refusals", () => {
  test("a sheet with too many rows is too large", () => {
    const rows = Array.from({ length: SOURCE_LIMITS.sheetRowCount + 1 }, () => [1]);
    expectRefusal(writeWorkbook(utils.book_new(utils.aoa_to_sheet(rows))), "too_large");
  });

  test("a ZIP bomb is too large", () => {
    const content = new Uint8Array(SOURCE_LIMITS.workbookInflatedBytes + 1);
    expectRefusal(zipSync({ "xl/workbook.xml": content }, { level: 1 }), "too_large");
  }, 20_000);

  test.for([
    ["a cell", "</sheetData>", '<row r="2"><c r="ZZZZZZ2"><v>1</v></c></row>$&'],
    ["a column style", "<sheetData>", '<cols><col min="1" max="900000000" width="9"/></cols>$&'],
    ["a hyperlink", "</sheetData>", '$&<hyperlinks><hyperlink ref="A1:XFD1048576"/></hyperlinks>'],
  ])("%s with a huge range is too large", ([, tag, replacement]) => {
    const path = "xl/worksheets/sheet1.xml";
    const entries = unzipSync(writeWorkbook(utils.book_new(utils.aoa_to_sheet([["Mug"]]))));
    entries[path] = strToU8(strFromU8(entries[path]).replace(tag, replacement));
    expectRefusal(zipSync(entries), "too_large");
  });

  test("a SpreadsheetML merge with a huge range is too large", () => {
    const cell = '<Cell ss:MergeAcross="16000" ss:MergeDown="1000000"><Data>Mug</Data></Cell>';
    const xml = `<Workbook><Worksheet><Table><Row>${cell}</Row></Table></Worksheet></Workbook>`;
    expectRefusal(strToU8(xml), "too_large");
  });

  test("a truncated workbook is unreadable", () => {
    const bytes = writeWorkbook(utils.book_new(utils.aoa_to_sheet([["Mug"]])));
    expectRefusal(bytes.slice(0, 2000), "unreadable");
  });

  test("an archive of other files is unsupported", () => {
    expectRefusal(zipSync({ "notes.txt": strToU8("notes") }), "unsupported_type");
  });

  test("a Word 97 document is unsupported", () => {
    const container = CFB.utils.cfb_new();
    CFB.utils.cfb_add(container, "WordDocument", [0]);
    expectRefusal(CFB.write(container, { type: "buffer" }), "unsupported_type");
  });

  test("a password-protected workbook is encrypted", () => {
    const container = CFB.utils.cfb_new();
    CFB.utils.cfb_add(container, "EncryptedPackage", [0]);
    expectRefusal(CFB.write(container, { type: "buffer" }), "encrypted");
  });
});
