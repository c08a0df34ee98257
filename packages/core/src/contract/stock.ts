import { z } from "zod";
import { LANDED_COST_RIGHTS } from "../permissions";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { DateText, DecimalText, Id } from "./fields";
import { definePage, PageQuery } from "./paging";
import { restricted } from "./restricted";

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
