import { BillOfLadingFields } from "@iom/core/contract/bills-of-lading";
import { parseBillOfLading } from "@iom/reader/bill-of-lading/parse-bill-of-lading";
import { z } from "zod";
import type { DraftOf } from "../../ui/form/use-form";
import { EvidenceStore, type FieldSource } from "../documents/evidence-store";
import type { CapturedDocument } from "../documents/read-document";

const VOYAGE_FIELDS = [
  "number",
  "vesselName",
  "voyage",
  "vesselImo",
  "portLoading",
  "portDischarge",
  "etd",
  "eta",
];

/** Each container's row has a `rowId`, which ties it to where it was read. */
export const BillFields = BillOfLadingFields.extend({
  containers: z.array(BillOfLadingFields.shape.containers.element.extend({ rowId: z.string() })),
});

export type BillValues = DraftOf<typeof BillFields>;

/** Empty fields when there is no document, or it could not be read. */
export function startBillReview(
  document: CapturedDocument | null,
  currentNumber: string | null,
): { values: BillValues; evidence: EvidenceStore } {
  const { regions, doubts, telexRelease, ...draft } = parseBillOfLading(
    document?.failure === null ? document.pages.map((page) => page.text) : [],
  );
  const numbers: (string | null)[] =
    draft.containers.length > 0 ? draft.containers : [currentNumber];
  const containers = numbers.map((number, index) => ({ number, rowId: `container-${index}` }));

  const evidence = new EvidenceStore();
  evidence.addPages(document?.pages ?? []);
  evidence.recordFields({ regions, doubts }, [
    ...containers.map(({ rowId }, index): FieldSource => [rowId, `containers.${index}`]),
    ...VOYAGE_FIELDS.map((name): FieldSource => [name, name]),
    ["isTelexReleased", "telexRelease"],
  ]);

  const values: BillValues = {
    ...draft,
    containers,
    targetIndex: Math.max(numbers.indexOf(currentNumber), 0),
    etaSource: draft.eta ? "document" : "typed",
    isTelexReleased: telexRelease,
  };
  return { values, evidence };
}
