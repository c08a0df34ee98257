import {
  DISCHARGE_PORT_LABEL,
  LOADING_PORT_LABEL,
  NUMBER_LABEL,
  ON_BOARD_LABEL,
  TRANSPORT_TITLE,
  VESSEL_LABEL,
} from "./bill-of-lading/vocabulary";
import { buildLayout, type Layout } from "./layout/build-layout";
import { findTitle } from "./layout/title";
import type { TextPage } from "./positioned-text";
import { readLines } from "./proforma/lines/read-lines";
import { INVOICE_TITLE, PACKING_LIST_TITLE } from "./proforma/titles";
import { readTables } from "./table/read-tables";

export type DocumentKind = "proforma" | "packing-list" | "bill-of-lading" | "unknown";

const TITLES = {
  "bill-of-lading": TRANSPORT_TITLE,
  proforma: INVOICE_TITLE,
  "packing-list": PACKING_LIST_TITLE,
};
const TRANSPORT_LABELS = [
  NUMBER_LABEL,
  VESSEL_LABEL,
  LOADING_PORT_LABEL,
  DISCHARGE_PORT_LABEL,
  ON_BOARD_LABEL,
];
const MIN_TRANSPORT_LABEL_COUNT = 3;

/** Tells a document's kind by its title, or by its content if it has none. */
export function classifyDocument(pages: readonly TextPage[]): DocumentKind {
  const layout = buildLayout(pages);
  return findTitle(layout.rows, TITLES) ?? classifyContent(layout);
}

function classifyContent(layout: Layout): DocumentKind {
  const lines = readTables(layout).flatMap(readLines);
  if (lines.some((line) => line.unitPrice && line.description)) return "proforma";

  const labels = TRANSPORT_LABELS.filter((label) =>
    layout.rows.some((row) => label.test(row.folded)),
  );
  if (labels.length >= MIN_TRANSPORT_LABEL_COUNT) return "bill-of-lading";
  return lines.some((line) => line.unitsPerCarton) ? "packing-list" : "unknown";
}
