import type { Lot } from "@iom/core/contract/receipts";
import { sql } from "kysely";
import type { Context } from "../../context";

const receivedQuantities = sql<Pick<Lot, "damagedQty" | "missingQty" | "outstandingQty">>`(
  select coalesce(sum(damaged_qty), 0) as damaged_qty, coalesce(sum(missing_qty), 0) as missing_qty,
    lots.qty - coalesce(sum(good_qty + damaged_qty + missing_qty), 0) as outstanding_qty
  from receipt_lines where lot_id = lots.id
)`;

export function listLots(ctx: Context, importId: string): Promise<Lot[]> {
  return ctx.db
    .selectFrom("importLines as line")
    .innerJoin("lots", "lots.importLineId", "line.id")
    .innerJoin("products", "products.id", "line.productId")
    .crossJoinLateral(receivedQuantities.as("received"))
    .select(["lots.id", "importLineId", "containerId", "productId", "sku", "name"])
    .select(["line.unitsPerCarton", "lots.qty", "damagedQty", "missingQty", "outstandingQty"])
    .where("importId", "=", importId)
    .orderBy("line.position")
    .orderBy("lots.seq")
    .execute();
}
