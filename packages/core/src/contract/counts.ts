import { z } from "zod";
import { LANDED_COST_RIGHTS } from "../permissions";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import {
  ById,
  DateText,
  DecimalText,
  Id,
  NoOutput,
  optional,
  QuantityOrZero,
  Saved,
} from "./fields";
import { definePage, SearchQuery } from "./paging";
import { ProductIdentity, ProductQuery } from "./products";
import { restricted } from "./restricted";

export const StockCountSummary = z.object({
  id: Id,
  startedOn: DateText,
  /** Null while the count is in progress. */
  postedOn: DateText.nullable(),
  /** Of the products counted. */
  families: z.array(z.string()),
  lineCount: z.int(),
  differenceCount: z.int(),
});
export type StockCountSummary = z.output<typeof StockCountSummary>;

export const StockCount = StockCountSummary.extend({
  /** The net value of the differences. */
  value: restricted(LANDED_COST_RIGHTS, DecimalText),
  /** Differences that `value` leaves out. */
  missingCostCount: z.int(),
});
export type StockCount = z.output<typeof StockCount>;

/** A product in a count. Its quantities are null until it is counted. */
export const CountLine = ProductIdentity.extend({
  barcode: z.string().nullable(),
  countedQty: z.int().nullable(),
  /** What should have been on the shelf at the time of counting. */
  expectedQty: z.int().nullable(),
  difference: z.int(),
  value: restricted(LANDED_COST_RIGHTS, DecimalText.nullable()),
});
export type CountLine = z.output<typeof CountLine>;

export const countEndpoints = defineEndpoints({
  listStockCounts: {
    summary: "List stock counts, latest first.",
    method: "GET",
    path: "/api/stock-counts",
    access: ANY_MEMBER,
    input: SearchQuery,
    output: definePage(StockCountSummary),
  },
  getStockCount: {
    summary: "Get a stock count with the value of its differences.",
    method: "GET",
    path: "/api/stock-counts/:id",
    access: ANY_MEMBER,
    input: ById,
    output: StockCount,
  },
  listCountLines: {
    summary: "List products with what a stock count found.",
    method: "GET",
    path: "/api/stock-counts/:stockCountId/lines",
    access: ANY_MEMBER,
    input: ProductQuery.extend({
      stockCountId: Id,
      filter: z.enum(["all", "uncounted", "counted", "different"]).default("all"),
    }),
    output: definePage(CountLine),
  },
  startStockCount: {
    summary: "Start a stock count. The team shares it, and only one can be in progress.",
    method: "POST",
    path: "/api/stock-counts",
    access: ["stock"],
    isOnlineOnly: true,
    input: ById,
    output: Saved,
  },
  saveCountLine: {
    summary: "Record the units of a product found on the shelf. Null makes it uncounted again.",
    method: "PUT",
    path: "/api/stock-counts/:stockCountId/lines/:productId",
    access: ["stock"],
    input: z.object({
      stockCountId: Id,
      productId: Id,
      countedQty: QuantityOrZero.nullable(),
      /** For a line that is sent later than it was counted. Now by default. */
      countedAt: optional(z.iso.datetime()),
    }),
    output: NoOutput,
  },
  postStockCount: {
    summary: "Post a count's differences as stock moves. Uncounted products do not change.",
    method: "POST",
    path: "/api/stock-counts/:id/posting",
    access: ["stock"],
    isOnlineOnly: true,
    input: ById,
    output: NoOutput,
  },
  discardStockCount: {
    summary: "Delete the count in progress.",
    method: "DELETE",
    path: "/api/stock-counts/:id",
    access: ["stock"],
    input: ById,
    output: NoOutput,
  },
});
