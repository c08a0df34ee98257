import type { ImportFields } from "@iom/core/contract/imports";
import type { SupplierProduct } from "@iom/core/contract/suppliers";
import { keySupplierItems } from "@iom/core/rules/supplier-items";
import type { ProformaDraft, ProformaLine } from "@iom/reader/proforma/draft";
import type { DraftOf } from "../../ui/form/use-form";

export type ReviewValues = DraftOf<typeof ImportFields>;
export type ReviewLine = NonNullable<ReviewValues["lines"]>[number];

export const BLANK_LINE: ReviewLine = { productId: null, unitsPerPricedUnit: 1 };

function toReviewLine(line: ProformaLine): ReviewLine {
  const unitsPerPricedUnit = line.piecesPerUnit ?? 1;
  return {
    productId: null,
    supplierCode: line.sku,
    description: line.description,
    pricedQty: line.qty?.toString(),
    pricedUnit: line.unit,
    unitsPerPricedUnit,
    unitPrice: line.unitPrice,
    // The reader counts priced units per carton, and we count stock units.
    unitsPerCarton: line.unitsPerCarton && line.unitsPerCarton * unitsPerPricedUnit,
    cartonCm3: line.cartonCm3,
  };
}

export function toReviewValues(draft: ProformaDraft | null): ReviewValues {
  if (!draft) return { lines: [BLANK_LINE], charges: [] };
  const { ref, currency, incoterm, charges, bank } = draft;
  return {
    ref,
    currency,
    incoterm,
    depositPct: draft.depositPct?.toString(),
    lines: draft.lines.length > 0 ? draft.lines.map(toReviewLine) : [BLANK_LINE],
    charges,
    bank: {
      accountNumber: bank.iban ?? bank.accountNumber,
      swift: bank.swift,
      beneficiary: bank.beneficiary,
    },
  };
}

/** Links each line to the product that this supplier's item was last saved as. */
export function linkKnownProducts(
  lines: readonly ReviewLine[],
  known: readonly SupplierProduct[],
): ReviewLine[] {
  const knownByKey = new Map(known.map((item) => [item.itemKey, item]));
  return keySupplierItems(lines).map(({ itemKey, line }) => ({
    ...line,
    productId: knownByKey.get(itemKey)?.productId ?? null,
  }));
}
