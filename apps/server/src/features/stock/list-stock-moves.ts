import type { InputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type { StockMove } from "@iom/core/contract/stock";
import { UNIT_PRICE_SCALE } from "@iom/core/money/decimal";
import { sql } from "kysely";
import type { Context } from "../../context";
import { fetchPage } from "../../db/paging";
import { isCostEditable } from "./manual-moves";

const unitCost = sql<string | null>`trim_scale(round(move.value / move.qty, ${UNIT_PRICE_SCALE}))`;

export function listStockMoves(
  ctx: Context,
  query: InputOf<"listStockMoves">,
): Promise<Page<StockMove>> {
  const moves = ctx.db
    .selectFrom("stockMoves as move")
    .leftJoin("receipts", "receipts.id", "move.refId")
    .leftJoin("imports", "imports.id", "receipts.importId")
    .leftJoin("salesDocs", "salesDocs.id", "move.refId")
    .leftJoin("stockCounts", "stockCounts.id", "move.refId")
    .selectAll("move")
    .select([
      "stockCounts.id as stockCountId",
      unitCost.as("unitCost"),
      isCostEditable.as("isCostEditable"),
    ])
    .select(["imports.id as importId", "salesDocs.id as salesDocId"])
    .select((eb) => eb.fn.coalesce("imports.ref", "salesDocs.number").as("reference"))
    .where("move.productId", "=", query.productId)
    .$if(query.filter === "costs", (builder) =>
      builder.where((eb) => eb("move.kind", "=", "receipt").or(isCostEditable)),
    )
    .orderBy("move.seq", "desc");
  return fetchPage(moves, query);
}
