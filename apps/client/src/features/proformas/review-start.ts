import type { Import, ImportLine } from "@iom/core/contract/imports";
import { omitHidden, type Hidden } from "@iom/core/permissions";
import { INCOTERMS } from "@iom/core/rules/incoterms";
import type { ProformaDraft, ProformaLine } from "@iom/reader/proforma/draft";
import { parseProforma } from "@iom/reader/proforma/parse-proforma";
import { randomUUID } from "expo-crypto";
import { EvidenceStore, type FieldSource } from "../documents/evidence-store";
import type { CapturedDocument } from "../documents/read-document";
import { BLANK_FACTS, completeLine, type LineFacts } from "./complete-line";
import type { FactsByLine } from "./line-store";
import { LINE_SOURCES, type ReviewLine, type ReviewValues } from "./review-values";

/** All that an import's form starts from. */
export interface ReviewStart {
  values: ReviewValues;
  facts: FactsByLine;
  evidence: EvidenceStore;
  draft: ProformaDraft | null;
}

export function createBlankLine(): ReviewLine {
  const line = {
    id: randomUUID(),
    supplierCode: null,
    description: null,
    pricedQty: null,
    unitPrice: null,
  };
  return completeLine(line, BLANK_FACTS);
}

function toReviewLine(printed: ProformaLine): ReviewLine {
  const line = {
    id: randomUUID(),
    supplierCode: printed.sku,
    description: printed.description,
    pricedQty: printed.qty?.toString() ?? null,
    unitPrice: printed.unitPrice,
  };
  return completeLine(line, { ...BLANK_FACTS, printed });
}

function recordEvidence(evidence: EvidenceStore, draft: ProformaDraft, values: ReviewValues): void {
  function listRowSources(
    array: "lines" | "charges",
    fields: Record<string, string>,
  ): FieldSource[] {
    return (values[array] ?? []).flatMap(({ id }, index) =>
      Object.entries(fields).map(
        ([field, source]) => [`${id}.${field}`, `${array}.${index}.${source}`] as const,
      ),
    );
  }

  // A doubt on all the lines means that some were left out, which has a banner of its own.
  evidence.recordFields({ ...draft, doubts: draft.doubts.filter((path) => path !== "lines") }, [
    ...["ref", "currency", "incoterm", "depositPct"].map((name) => [name, name] as const),
    ...listRowSources("lines", LINE_SOURCES),
    ...listRowSources("charges", { label: "label", amount: "amount" }),
    ["bank.accountNumber", draft.bank.iban ? "bank.iban" : "bank.accountNumber"],
    ["bank.swift", "bank.swift"],
    ["bank.beneficiary", "bank.beneficiary"],
  ]);
  // These are compared with something else, which is what raises a doubt about them.
  evidence.recordFields({ ...draft, doubts: [] }, [
    ["supplierId", "supplierName"],
    ["newSupplier.name", "supplierName"],
    ["total", "total"],
    ...listRowSources("lines", { amount: "amount" }),
  ]);
}

/** Empty fields when there is no document, or it could not be read. */
export function startFromDocument(
  document: CapturedDocument | null,
  supplierId: string | null,
): ReviewStart {
  const evidence = new EvidenceStore();
  evidence.addPages(document?.pages ?? []);
  const draft = parseProforma(
    document?.failure === null ? document.pages.map((page) => page.text) : [],
  );
  const { ref, currency, incoterm, bank } = draft;
  const readLines = draft.lines.map((printed) => ({ printed, line: toReviewLine(printed) }));

  const values: ReviewValues = {
    supplierId,
    newSupplier: null,
    status: "quoted",
    ref,
    currency,
    incoterm,
    depositPct: draft.depositPct?.toString() ?? null,
    lines: readLines.length > 0 ? readLines.map(({ line }) => line) : [createBlankLine()],
    charges: draft.charges.map((charge) => ({ ...charge, id: randomUUID() })),
    bank: {
      accountNumber: bank.iban ?? bank.accountNumber,
      swift: bank.swift,
      beneficiary: bank.beneficiary,
    },
  };
  recordEvidence(evidence, draft, values);
  const facts = new Map(
    readLines.map(({ line, printed }) => [line.id, { ...BLANK_FACTS, printed }]),
  );
  return { values, facts, evidence, draft: document?.failure === null ? draft : null };
}

type LineContent = Omit<ImportLine, "amount" | "unitPrice"> & { unitPrice: string | Hidden | null };

/** An import whose lines may lack a price. */
export type ImportContent = Omit<Import, "lines"> & { lines: LineContent[] };

/** A saved line is as good as typed. Only its carton still follows a corrected unit size. */
function toSavedFacts(line: LineContent): LineFacts {
  const { productId, sku, description, pricedUnit, unitsPerPricedUnit, unitsPerCarton, cartonCm3 } =
    line;
  return {
    printed: {
      unit: pricedUnit,
      piecesPerUnit: unitsPerPricedUnit,
      unitsPerCarton: unitsPerCarton && unitsPerCarton / unitsPerPricedUnit,
      cartonCm3,
      amount: null,
    },
    typedFields: ["productId", "pricedUnit", "unitsPerPricedUnit"],
    product: { productId, sku, name: description, unitsPerCarton, cartonCm3 },
    lastOrder: null,
  };
}

export function startFromImport(order: ImportContent): ReviewStart {
  const { supplierId, ref, currency, bank } = order;
  const values: ReviewValues = {
    supplierId,
    newSupplier: null,
    ref,
    currency,
    incoterm: INCOTERMS.find((incoterm) => incoterm === order.incoterm) ?? null,
    depositPct: omitHidden(order.depositPct) ?? null,
    lines: order.lines.map((line) => ({
      ...line,
      isNewProduct: false,
      unitPrice: omitHidden(line.unitPrice) ?? null,
    })),
    charges: order.charges.map((charge) => ({
      ...charge,
      amount: omitHidden(charge.amount) ?? null,
    })),
    bank,
  };
  const facts = new Map(order.lines.map((line) => [line.id, toSavedFacts(line)]));
  return { values, facts, evidence: new EvidenceStore(), draft: null };
}

/** The reference and the bank details belong to one proforma, so they are not repeated. */
export function startRepeat(order: ImportContent): ReviewStart {
  const start = startFromImport({
    ...order,
    ref: "",
    lines: order.lines.map((line) => ({ ...line, id: randomUUID() })),
    charges: order.charges.map((charge) => ({ ...charge, id: randomUUID() })),
    bank: { accountNumber: null, swift: null, beneficiary: null },
  });
  return { ...start, values: { ...start.values, status: "quoted" } };
}
