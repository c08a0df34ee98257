import { listUnique } from "@iom/core/collections";
import type { SupplierProduct } from "@iom/core/contract/suppliers";
import { toComparisonKey } from "@iom/core/text";
import type { ProformaLine } from "@iom/reader/proforma/draft";
import { countPieces, isCartonUnit } from "@iom/reader/proforma/lines/read-unit";
import { foldText } from "@iom/reader/text/fold-text";
import type { ReviewLine } from "./review-values";

/** 50 pieces a carton are 4.1666… dozen, which does not multiply back exactly. */
const PACK_SIZE_TOLERANCE = 1e-6;
const CARTON_KEY = "CARTON";

export type LinkedProduct = Pick<
  SupplierProduct,
  "productId" | "sku" | "name" | "unitsPerCarton" | "cartonCm3"
>;

/** What is known about a line besides its fields. */
export interface LineFacts {
  printed: Pick<ProformaLine, "unit" | "piecesPerUnit" | "unitsPerCarton" | "cartonCm3" | "amount">;
  /** The fields that the person has set, which are never derived again. */
  typedFields: readonly string[];
  product: LinkedProduct | null;
  lastOrder: SupplierProduct | null;
}

export const BLANK_FACTS: LineFacts = {
  printed: { unit: null, piecesPerUnit: null, unitsPerCarton: null, cartonCm3: null, amount: null },
  typedFields: [],
  product: null,
  lastOrder: null,
};

/** A size that was set for one unit does not carry over to another. */
export function markTyped(facts: LineFacts, field: string): LineFacts {
  const keptFields = facts.typedFields.filter(
    (typed) => field !== "pricedUnit" || typed !== "unitsPerPricedUnit",
  );
  return { ...facts, typedFields: listUnique([...keptFields, field]) };
}

/** Goods with no unit are priced by the piece. */
function getFixedSize(unit: string | null): number | null {
  return unit?.trim() ? (countPieces(foldText(unit)) ?? null) : 1;
}

/** The same for "DZ" and "dozens", or "SET" and "sets". */
function getUnitKey(unit: string | null): string | number {
  if (isCartonUnit(foldText(unit ?? ""))) return CARTON_KEY;
  return getFixedSize(unit) ?? toComparisonKey(unit ?? "").replace(/S$/, "");
}

/** Stock units in one priced unit. Null when the user must enter it. */
function deriveUnitSize(unit: string | null, { printed, lastOrder }: LineFacts): number | null {
  const unitKey = getUnitKey(unit);
  const printedSize = unitKey === getUnitKey(printed.unit) ? printed.piecesPerUnit : null;
  if (!lastOrder || unitKey !== getUnitKey(lastOrder.pricedUnit)) {
    return printedSize ?? getFixedSize(unit);
  }

  const lastSize = lastOrder.unitsPerPricedUnit;
  // Either the carton has changed, or our stock unit is not the supplier's piece.
  const isAmbiguous =
    unitKey === CARTON_KEY && lastSize > 1 && (printedSize ?? lastSize) !== lastSize;
  return isAmbiguous ? null : lastSize;
}

/** The document counts priced units per carton, and we count stock units. */
function derivePackSize(unitSize: unknown, { printed, product }: LineFacts): number | null {
  if (printed.unitsPerCarton === null) return product?.unitsPerCarton ?? null;
  if (typeof unitSize !== "number") return null;
  const packSize = printed.unitsPerCarton * unitSize;
  return Math.abs(packSize - Math.round(packSize)) < PACK_SIZE_TOLERANCE
    ? Math.round(packSize)
    : null;
}

/** Fills the fields that were not typed: from the document, then the last order and the product. */
export function completeLine(line: ReviewLine, facts: LineFacts): ReviewLine {
  const { printed, product, lastOrder, typedFields } = facts;
  function resolveField<Field extends keyof ReviewLine>(
    field: Field,
    derived: ReviewLine[Field],
  ): ReviewLine[Field] {
    return typedFields.includes(field) ? line[field] : derived;
  }

  const pricedUnit = resolveField("pricedUnit", printed.unit ?? lastOrder?.pricedUnit) ?? null;
  const unitsPerPricedUnit = resolveField("unitsPerPricedUnit", deriveUnitSize(pricedUnit, facts));
  const unitsPerCarton = resolveField("unitsPerCarton", derivePackSize(unitsPerPricedUnit, facts));
  // The product's volume is that of its usual carton only.
  const usualCm3 = product && product.unitsPerCarton === unitsPerCarton ? product.cartonCm3 : null;
  return {
    ...line,
    productId: product?.productId ?? null,
    isNewProduct: product === null && typedFields.includes("productId"),
    pricedUnit,
    unitsPerPricedUnit,
    unitsPerCarton,
    cartonCm3: resolveField("cartonCm3", printed.cartonCm3 ?? usualCm3),
  };
}
