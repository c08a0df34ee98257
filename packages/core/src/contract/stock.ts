import { z } from "zod";
import { LANDED_COST_RIGHTS } from "../permissions";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { DateText, DecimalText, Id } from "./fields";
import { definePage, PageQuery } from "./paging";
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
    input: PageQuery.pick({ offset: true, limit: true }).extend({ productId: Id }),
    output: definePage(StockMove),
  },
});
