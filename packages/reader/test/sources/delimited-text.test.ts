import { expect, test } from "vitest";
import { readDelimitedText } from "../../src/sources/delimited-text";
import { convertSheets } from "../../src/sources/sheets";
import { SOURCE_LIMITS } from "../../src/sources/source-limits";
import { findBox, listTexts } from "./page-queries";

test.each([
  ["tabs", "Mug, white\t1,200\t0.85", ["Mug, white", "1,200", "0.85"]],
  ["semicolons", "Verrerie, Lyon\nMug;0,85;1020,00", ["Verrerie, Lyon", "Mug", "0,85", "1020,00"]],
  ["commas", 'red; blue; green,"1,200",0.85', ["red; blue; green", "1,200", "0.85"]],
  ["commas and a tab in a cell", "Mug\twhite,1200,0.85", ["Mug\twhite", "1200", "0.85"]],
  ["a line break in a cell", '"Plate 10""\nwhite"\t24', ['Plate 10"', "white", "24"]],
  ["unescaped quotes", '"Luna" vase\t6\nBowl\t12', ['"Luna" vase', "6", "Bowl", "12"]],
  ["mixed line endings", "A\t1\r\nB\t2\nC\t3\rD\t4", ["A", "1", "B", "2", "C", "3", "D", "4"]],
])("rows with %s are split into cells", (_, text, expected) => {
  expect(listTexts(readDelimitedText(text))).toEqual(expected);
});

test("an empty cell keeps the following cells in their columns", () => {
  const page = readDelimitedText("Code\tName\tQty\n\tMug\t24");
  expect(findBox(page, "24").x).toBe(findBox(page, "Qty").x);
});

test("too many rows are refused", () => {
  const text = "Mug\t1\n".repeat(SOURCE_LIMITS.sheetRowCount + 1);
  expect(() => readDelimitedText(text)).toThrow(expect.objectContaining({ reason: "too_large" }));
});

test.each([
  ["UTF-8", Buffer.from("Théière en grès émaillé;12,50 €")],
  ["UTF-16", Buffer.from("\uFEFFThéière en grès émaillé;12,50 €", "utf16le")],
  ["Windows-1252", Buffer.from("Théière en grès émaillé;12,50 \x80", "latin1")],
])("a file in %s keeps its accents and euro sign", (_, bytes) => {
  const [page] = convertSheets(bytes, "delimited_text");
  expect(listTexts(page)).toEqual(["Théière en grès émaillé", "12,50 €"]);
});
