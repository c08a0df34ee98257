import { z } from "zod";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { DecimalText, Id } from "./fields";
import { ImportLine } from "./imports";
import { definePage } from "./paging";
import { ProductIdentity, ProductQuery } from "./products";
import { StockLevels } from "./stock";

/** About the time that production and sea freight take. */
export const DEFAULT_COVER_MONTHS = 4;

const CoverMonths = z.int().min(1).max(24).default(DEFAULT_COVER_MONTHS);

export const RestockSuggestion = ProductIdentity.extend({
  ...StockLevels.shape,
  isLow: z.boolean(),
  monthlySales: z.int(),
  daysLeft: z.int().nullable(),
  suggestedQty: z.int(),
  /** The supplier of the product's latest import. */
  supplierId: Id.nullable(),
  supplierName: z.string().nullable(),
});
export type RestockSuggestion = z.output<typeof RestockSuggestion>;

export const RestockOrder = z.object({
  supplierId: Id,
  supplierName: z.string(),
  productCount: z.int(),
});
export type RestockOrder = z.output<typeof RestockOrder>;

export const restockEndpoints = defineEndpoints({
  listRestockSuggestions: {
    summary: "List by family the products that are below their threshold or will run short.",
    method: "GET",
    path: "/api/restock/suggestions",
    access: ANY_MEMBER,
    input: ProductQuery.extend({ coverMonths: CoverMonths }),
    output: definePage(RestockSuggestion),
  },
  listRestockOrders: {
    summary: "List the suppliers that the restock suggestions call on.",
    method: "GET",
    path: "/api/restock/orders",
    access: ANY_MEMBER,
    input: z.object({ coverMonths: CoverMonths }),
    output: z.array(RestockOrder),
  },
  getRestockLines: {
    summary: "Get the lines of an import that would order a supplier's restock suggestions.",
    method: "GET",
    path: "/api/restock/orders/:supplierId",
    access: ["purchasePrices"],
    input: z.object({ supplierId: Id, coverMonths: CoverMonths }),
    output: z.object({
      /** The supplier's latest import, whose terms and currency the new one takes. */
      importId: Id,
      /** The price is null when the latest one was in another currency. */
      lines: z.array(
        ImportLine.omit({ amount: true }).extend({ unitPrice: DecimalText.nullable() }),
      ),
    }),
  },
});
