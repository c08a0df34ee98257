import { z } from "zod";
import { LIMITS } from "../limits";
import { ARRIVAL_SOURCES } from "../rules/expected-arrival";
import { PACE_SOURCES } from "../rules/restock";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { ById, DateText, DecimalText, Id, optional, QuantityOrZero, Saved } from "./fields";
import { ImportLine } from "./imports";
import { definePage } from "./paging";
import { ProductIdentity, ProductQuery } from "./products";
import { StockLevels } from "./stock";

/** About the time that production and sea freight take. */
export const DEFAULT_COVER_MONTHS = 4;

const CoverMonths = z.int().min(1).max(24).default(DEFAULT_COVER_MONTHS);

export const LeadTime = z.object({
  supplierId: Id,
  supplierName: z.string(),
  /** From an order to its receipt. Typed, or else null, while `importCount` is zero. */
  leadDays: z.int().nullable(),
  importCount: z.int(),
});
export type LeadTime = z.output<typeof LeadTime>;

const RestockDates = z.object({
  monthlySales: z.int(),
  paceSource: z.enum(PACE_SOURCES),
  /** The stores whose bell is on. */
  watcherCount: z.int(),
  /** How long the available units last. Null, like the dates, when nothing sells. */
  daysLeft: z.int().nullable(),
  /** The first day without stock, counting the goods that arrive in time. */
  runsOutOn: DateText.nullable(),
  /** The periods without stock before an arrival. */
  gaps: z.array(z.object({ startsOn: DateText, dayCount: z.int() })),
  /** May be past. Null without a lead time. */
  orderBy: DateText.nullable(),
});
export type RestockDates = z.output<typeof RestockDates>;

export const ProductForecast = RestockDates.extend({
  soldQty: z.int(),
  stockedDays: z.int(),
  waitingQty: z.int(),
  /** The usual supplier's. */
  leadTime: LeadTime.nullable(),
  /** When the last of the dated incoming goods is sold. */
  coveredUntil: DateText.nullable(),
  incomingLots: z.array(
    z.object({
      id: Id,
      importId: Id,
      ref: z.string(),
      qty: z.int(),
      /** A lot without one is not counted. */
      arrival: z.object({ date: DateText, source: z.enum(ARRIVAL_SOURCES) }).nullable(),
    }),
  ),
});
export type ProductForecast = z.output<typeof ProductForecast>;

export const RestockSuggestion = ProductIdentity.extend({
  ...StockLevels.shape,
  ...RestockDates.shape,
  isLow: z.boolean(),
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
    summary: "List the products that are low or will run short, with their order-by dates.",
    method: "GET",
    path: "/api/restock/suggestions",
    access: ANY_MEMBER,
    input: ProductQuery.extend({
      coverMonths: CoverMonths,
      sort: z.enum(["family", "urgency"]).default("family"),
    }),
    output: definePage(RestockSuggestion),
  },
  getProductForecast: {
    summary: "Get when a product runs out and must be ordered, and what those dates rest on.",
    method: "GET",
    path: "/api/products/:id/forecast",
    access: ANY_MEMBER,
    input: ById,
    output: ProductForecast,
  },
  setMonthlySales: {
    summary:
      "Set or clear the units a month that a product with a short history is expected to sell.",
    method: "PUT",
    path: "/api/products/:id/monthly-sales",
    access: ["stock"],
    input: ById.extend({ monthlySales: optional(QuantityOrZero) }),
    output: Saved,
  },
  getLeadTime: {
    summary: "Get a supplier's lead time, and how many imports it is measured on.",
    method: "GET",
    path: "/api/suppliers/:id/lead-time",
    access: ANY_MEMBER,
    input: ById,
    output: LeadTime,
  },
  setLeadTime: {
    summary: "Set or clear the lead time to use until a supplier's imports give one.",
    method: "PUT",
    path: "/api/suppliers/:id/lead-time",
    access: ANY_MEMBER,
    input: ById.extend({ leadDays: optional(z.int().min(1).max(LIMITS.forecastDays)) }),
    output: Saved,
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
