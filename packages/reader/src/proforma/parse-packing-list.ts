import { LIMITS } from "@iom/core/limits";
import { EvidenceRecorder } from "../evidence";
import { buildLayout } from "../layout/build-layout";
import type { ReadingEvidence, TextPage } from "../positioned-text";
import { readTables } from "../table/read-tables";
import type { Table } from "../table/table";
import type { ProformaLine } from "./draft";
import { readLines } from "./lines/read-lines";
import { recordLine } from "./record-rows";

/** A packing list's rows are a proforma's lines, as a rule without prices. */
export interface PackingList extends ReadingEvidence {
  lines: ProformaLine[];
}

export function parsePackingList(pages: readonly TextPage[]): PackingList {
  return readPackingList(readTables(buildLayout(pages)));
}

export function readPackingList(tables: Table[]): PackingList {
  const recorder = new EvidenceRecorder();
  const lines = tables
    .flatMap(readLines)
    .slice(0, LIMITS.documentLineCount)
    .map((line, index) => recordLine(recorder, `lines.${index}`, line));
  return { lines, ...recorder.getEvidence() };
}
