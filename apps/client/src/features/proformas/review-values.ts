import { NewImportFields } from "@iom/core/contract/imports";
import { optional } from "@iom/core/contract/fields";
import { SupplierFields } from "@iom/core/contract/suppliers";
import type { Control } from "react-hook-form";
import type { DraftOf, Form } from "../../ui/form/use-form";

/** A supplier created on the spot takes the import's currency. */
export const ReviewFields = NewImportFields.extend({
  newSupplier: optional(SupplierFields.pick({ name: true, country: true })),
}).transform(({ newSupplier, ...fields }) => ({
  ...fields,
  newSupplier: newSupplier && { ...newSupplier, currency: fields.currency },
}));

export type ReviewValues = DraftOf<typeof ReviewFields>;
export type ReviewLine = NonNullable<ReviewValues["lines"]>[number];
export type ReviewForm = Form<ReviewValues>;
export type ReviewControl = Control<ReviewValues>;

/** Each field of a line, in tab order, with its name in the reader's draft. */
export const LINE_SOURCES = {
  supplierCode: "sku",
  description: "description",
  pricedQty: "qty",
  pricedUnit: "unit",
  unitPrice: "unitPrice",
  unitsPerPricedUnit: "piecesPerUnit",
  unitsPerCarton: "unitsPerCarton",
  cartonCm3: "cartonCm3",
} as const;

export type LineField = keyof typeof LINE_SOURCES;

export const LINE_FIELDS = Object.keys(LINE_SOURCES) as LineField[];
