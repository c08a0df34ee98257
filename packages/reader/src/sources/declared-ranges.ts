import { CFB, utils } from "@e965/xlsx";
import { strFromU8, unzipSync } from "fflate";
import { countXlsbRangeCells, countXlsRangeCells } from "./binary-ranges";
import { isZipArchive } from "./inflated-size";
import { assertSize, SOURCE_LIMITS } from "./source-limits";

const RANGE_TAG = /<(?:\w+:)?(hyperlink|col|Cell)\s[^<>]*>/g;
/** Rows, and the cells that have content, of an OpenDocument sheet. */
const REPEATABLE_TAG = /<(?:\w+:)?table-(row|cell)(?:\s[^<>]*)?(?<!\/)>/g;
const XLSB_SHEET_NAME = /sheets\/[^/]+\.bin$/;
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

/** SheetJS declares its reader of compound files as `any`. */
const compoundFiles = CFB as {
  parse(bytes: Uint8Array): object;
  find(container: object, path: string): { content: ArrayLike<number> } | null;
};

function getAttribute(tag: string, name: string): string {
  return new RegExp(`\\b${name}\\s*=\\s*["']([^"']*)`).exec(tag)?.[1] ?? "";
}

function countRangeCells(tag: string, tagName: string | undefined): number {
  const getNumber = (name: string): number => Number(getAttribute(tag, name)) || 0;
  if (tagName === "col") return getNumber("max") - getNumber("min");
  if (tagName === "Cell") return (getNumber("MergeAcross") + 1) * (getNumber("MergeDown") + 1) - 1;
  const { s: start, e: end } = utils.decode_range(getAttribute(tag, "ref"));
  return (end.c - start.c + 1) * (end.r - start.r + 1);
}

function countRepeatedCells(xml: string): number {
  let cellCount = 0;
  let rowCount = 1;
  for (const [tag, tagName] of xml.matchAll(REPEATABLE_TAG)) {
    const getCount = (name: string): number => Math.abs(Number(getAttribute(tag, name))) || 1;
    if (tagName === "row") rowCount = getCount("number-rows-repeated");
    else cellCount += rowCount * getCount("number-columns-repeated") - 1;
  }
  return cellCount;
}

function countXmlRangeCells(part: Uint8Array): number {
  const xml = strFromU8(part, true);
  let cellCount = countRepeatedCells(xml);
  for (const [tag, tagName] of xml.matchAll(RANGE_TAG)) {
    cellCount += Math.abs(countRangeCells(tag, tagName));
  }
  return cellCount;
}

function countCompoundFileRangeCells(bytes: Uint8Array): number {
  // A copy, because the reader adds methods to the array that it is given.
  const container = compoundFiles.parse(bytes.slice());
  const entry =
    compoundFiles.find(container, "/Workbook") ?? compoundFiles.find(container, "/Book");
  return entry ? countXlsRangeCells(Uint8Array.from(entry.content)) : 0;
}

/** One count for each part of the file. */
function listRangeCellCounts(bytes: Uint8Array): number[] {
  if (COMPOUND_FILE_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    return [countCompoundFileRangeCells(bytes)];
  }
  if (!isZipArchive(bytes)) return [countXmlRangeCells(bytes)];

  const entries = unzipSync(bytes, {
    filter: ({ name, originalSize }) =>
      (name.endsWith(".xml") || XLSB_SHEET_NAME.test(name)) &&
      originalSize <= SOURCE_LIMITS.workbookInflatedBytes,
  });
  return Object.entries(entries).map(([name, part]) =>
    name.endsWith(".xml") ? countXmlRangeCells(part) : countXlsbRangeCells(part),
  );
}

/**
 * SheetJS visits or creates each cell of a hyperlink, a column style, a SpreadsheetML merge or a
 * repeat, so one short tag or record can exhaust time or memory.
 */
export function assertDeclaredRanges(bytes: Uint8Array): void {
  for (const cellCount of listRangeCellCounts(bytes)) assertSize("rangeCellCount", cellCount);
}
