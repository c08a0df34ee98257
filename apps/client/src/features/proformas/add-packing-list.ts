import { applyPackingList } from "@iom/reader/proforma/apply-packing-list";
import type { ProformaLine } from "@iom/reader/proforma/draft";
import { parseProforma } from "@iom/reader/proforma/parse-proforma";
import type { EvidenceStore, FieldSource } from "../documents/evidence-store";
import type { CapturedDocument } from "../documents/read-document";
import type { LineFacts } from "./complete-line";
import type { LineStore } from "./line-store";
import type { ReviewLine } from "./review-values";

const PACKING_FIELDS = [
  { formField: "unitsPerPricedUnit", draftField: "piecesPerUnit" },
  { formField: "unitsPerCarton", draftField: "unitsPerCarton" },
  { formField: "cartonCm3", draftField: "cartonCm3" },
] as const;
type PackingField = (typeof PACKING_FIELDS)[number];

/** The line as it now stands in the form, which may have been corrected or typed by hand. */
function toDraftLine(line: ReviewLine, { printed }: LineFacts): ProformaLine {
  return {
    ...printed,
    sku: line.supplierCode ?? null,
    description: line.description ?? null,
    qty: Number(line.pricedQty) || null,
    unit: line.pricedUnit ?? null,
    piecesPerUnit: printed.piecesPerUnit ?? (Number(line.unitsPerPricedUnit) || null),
    unitPrice: null,
  };
}

/** Fills in the packing of the lines that `document` lists, and returns how many those are. */
export function addPackingList(
  document: CapturedDocument,
  store: LineStore,
  evidence: EvidenceStore,
): number {
  const lines = store.listLines();
  const packed = applyPackingList(
    {
      ...parseProforma([]),
      lines: lines.map((line) => toDraftLine(line, store.getFacts(line.id))),
    },
    document.pages.map((page) => page.text),
    evidence.pages.getValue().length,
  );
  // The draft had no regions, so those that it has now are the packing list's.
  const listReadFields = (index: number): PackingField[] =>
    PACKING_FIELDS.filter(({ draftField }) => `lines.${index}.${draftField}` in packed.regions);
  const filledCount = lines.filter((_, index) => listReadFields(index).length > 0).length;
  if (filledCount === 0) return 0;

  const sources = lines.flatMap(({ id }, index) =>
    listReadFields(index).map(({ formField, draftField }): FieldSource => [
      `${id}.${formField}`,
      `lines.${index}.${draftField}`,
    ]),
  );
  evidence.addPages(document.pages);
  evidence.recordFields(packed, sources);
  store.updateFacts((facts, _, index) => ({
    ...facts,
    printed: packed.lines[index] ?? facts.printed,
    typedFields: facts.typedFields.filter((field) =>
      listReadFields(index).every(({ formField }) => formField !== field),
    ),
  }));
  return filledCount;
}
