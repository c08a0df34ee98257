import { utils } from "@e965/xlsx";
import { strFromU8, unzipSync } from "fflate";
import { isZipArchive } from "./inflated-size";
import { assertSize, SOURCE_LIMITS } from "./source-limits";

const RANGE_TAG = /<(?:\w+:)?(hyperlink|col|Cell)\s[^<>]*>/g;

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

function listXmlParts(bytes: Uint8Array): Uint8Array[] {
  if (!isZipArchive(bytes)) return [bytes];
  const entries = unzipSync(bytes, {
    filter: ({ name, originalSize }) =>
      name.endsWith(".xml") && originalSize <= SOURCE_LIMITS.workbookInflatedBytes,
  });
  return Object.values(entries);
}

/**
 * SheetJS creates an object for each cell of a hyperlink, a column style or a SpreadsheetML merge,
 * so one short tag can exhaust memory.
 */
export function assertDeclaredRanges(bytes: Uint8Array): void {
  for (const part of listXmlParts(bytes)) {
    let cellCount = 0;
    for (const [tag, tagName] of strFromU8(part, true).matchAll(RANGE_TAG)) {
      cellCount += Math.abs(countRangeCells(tag, tagName));
    }
    assertSize("rangeCellCount", cellCount);
  }
}
