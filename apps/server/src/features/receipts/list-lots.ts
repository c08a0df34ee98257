import type { Lot } from "@iom/core/contract/receipts";
import { sql } from "kysely";
import type { Context } from "../../context";

const outstandingQty = sql<number>`lots.qty - (
  select coalesce(sum(good_qty + damaged_qty + missing_qty), 0)
  from receipt_lines where lot_id = lots.id
)`;

export function listLots(ctx: Context, importId: string): Promise<Lot[]> {
  return ctx.db
    .selectFrom("importLines as line")
    .innerJoin("lots", "lots.importLineId", "line.id")
    .innerJoin("products", "products.id", "line.productId")
    .select(["lots.id", "importLineId", "containerId", "productId", "sku", "name"])
    .select(["line.unitsPerCarton", "lots.qty", outstandingQty.as("outstandingQty")])
    .where("importId", "=", importId)
    .orderBy("line.position")
    .orderBy("lots.seq")
    .execute();
}
