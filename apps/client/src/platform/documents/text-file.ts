import type { LocalFile } from "../local-file";
import { createTemporaryFile } from "./temporary-file";

/** States the encoding, which a few short rows are not enough to detect. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Wraps rows copied from a spreadsheet, so that they are read like any other file. */
export function createTextFile(text: string): LocalFile {
  return createTemporaryFile("rows.tsv", "text/tab-separated-values", BYTE_ORDER_MARK + text);
}
