import { z } from "zod";
import { LANDED_COST_RIGHTS } from "../permissions";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { DateText, DecimalText, Id, Name, NoOutput, optional, Quantity, UnitPrice } from "./fields";
import { definePage, PageRange } from "./paging";
import { restricted } from "./restricted";

export const StockLevels = z.object({
  onHand: z.int(),
  /** The uninvoiced units of store orders, from confirmed through delivered. */
  reserved: z.int(),
  /** On hand less reserved. Negative when an invoice or a loss took reserved units. */
  available: z.int(),
  /** Still to be received from imports past the quote. */
  incoming: z.int(),
  /** On imports that are only quoted. */
  quoted: z.int(),
});
export type StockLevels = z.output<typeof StockLevels>;

/** Only `found` adds units. */
export const ADJUSTMENT_REASONS = ["damaged", "lost", "sample", "own_use", "found"] as const;

export const AdjustmentFields = z.object({
  reason: z.enum(ADJUSTMENT_REASONS),
  qty: Quantity,
  note: optional(Name),
});

export const OpeningStockFields = z.object({ qty: Quantity, unitCost: UnitPrice });

export const StockMove = z.object({
  id: Id,
  kind: z.enum(["receipt", "sale", "credit", "count", "opening", "adjustment"]),
  movedOn: DateText,
  qty: z.int(),
  onHandAfter: z.int(),
  /** The import's reference or the sales document's number. */
  reference: z.string().nullable(),
  importId: Id.nullable(),
  salesDocId: Id.nullable(),
  stockCountId: Id.nullable(),
  reason: z.enum(ADJUSTMENT_REASONS).nullable(),
  note: z.string().nullable(),
  /** No import gives it a cost, so `setMoveCost` can. */
  isCostEditable: z.boolean(),
  unitCost: restricted(LANDED_COST_RIGHTS, DecimalText.nullable()),
  value: restricted(LANDED_COST_RIGHTS, DecimalText.nullable()),
  unitCostAfter: restricted(LANDED_COST_RIGHTS, DecimalText.nullable()),
});
export type StockMove = z.output<typeof StockMove>;

export const stockEndpoints = defineEndpoints({
  listStockMoves: {
    summary: "List a product's stock moves, latest first.",
    method: "GET",
    path: "/api/products/:productId/moves",
    access: ANY_MEMBER,
    input: PageRange.extend({
      productId: Id,
      /** `costs` keeps the moves that bring a cost of their own. */
      filter: z.enum(["all", "costs"]).default("all"),
    }),
    output: definePage(StockMove),
  },
  adjustStock: {
    summary: "Remove units for a reason, or add units that were found, at the average cost.",
    method: "POST",
    path: "/api/products/:productId/adjustments",
    access: ["stock"],
    input: AdjustmentFields.extend({ productId: Id }),
    output: NoOutput,
  },
  addOpeningStock: {
    summary: "Enter the units that were bought before using the app. Once per product.",
    method: "POST",
    path: "/api/products/:productId/opening-stock",
    access: ["stock", ...LANDED_COST_RIGHTS],
    input: OpeningStockFields.extend({ productId: Id }),
    output: NoOutput,
  },
  setMoveCost: {
    summary: "Correct the unit cost of opening stock, and revalue the moves that followed.",
    method: "PUT",
    path: "/api/stock-moves/:id/cost",
    access: ["stock", ...LANDED_COST_RIGHTS],
    input: z.object({ id: Id, unitCost: UnitPrice }),
    output: NoOutput,
  },
});
