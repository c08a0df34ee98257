import type { InputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type { StockMove } from "@iom/core/contract/stock";
import type { Context } from "../../context";
import { fetchPage } from "../../db/paging";

export function listStockMoves(
  ctx: Context,
  query: InputOf<"listStockMoves">,
): Promise<Page<StockMove>> {
  const moves = ctx.db
    .selectFrom("stockMoves as move")
    .leftJoin("receipts", "receipts.id", "move.refId")
    .leftJoin("imports", "imports.id", "receipts.importId")
    .leftJoin("salesDocs", "salesDocs.id", "move.refId")
    .selectAll("move")
    .select(["imports.id as importId", "salesDocs.id as salesDocId"])
    .select((eb) => eb.fn.coalesce("imports.ref", "salesDocs.number").as("reference"))
    .where("move.productId", "=", query.productId)
    .orderBy("move.seq", "desc");
  return fetchPage(moves, query);
}
