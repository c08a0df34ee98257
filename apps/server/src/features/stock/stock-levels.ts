import { getRequired, indexById } from "@iom/core/collections";
import type { StockLevels } from "@iom/core/contract/stock";
import { sql } from "kysely";
import type { Context } from "../../context";
import { reservedQty } from "./reservations";

/** The lots of open imports, each with the units that it has yet to deliver. A quote is not an order. */
export const awaitedLots = sql`(
  select lots.id, lots.seq, product_id, import_id, container_id, status <> 'quoted' as is_ordered,
    lots.qty - (
      select coalesce(sum(good_qty + damaged_qty + missing_qty), 0) from receipt_lines where lot_id = lots.id
    ) as qty
  from imports
  join import_lines on import_id = imports.id
  join lots on import_line_id = import_lines.id
  where status not in ('received', 'cancelled')
)`;

/** Adds the reserved, available, incoming and quoted units to each product, in one query. */
export async function addStockLevels<Product extends { id: string; onHand: number }>(
  ctx: Context,
  products: readonly Product[],
): Promise<(Product & StockLevels)[]> {
  const productIds = products.map((product) => product.id);
  const { rows } = await sql<{ id: string } & Omit<StockLevels, "onHand" | "available">>`
    select id, ${reservedQty} as reserved, coalesce(incoming, 0) as incoming, coalesce(quoted, 0) as quoted
    from unnest(${productIds}::uuid[]) products (id)
    left join (
      select product_id as id,
        sum(qty) filter (where is_ordered)::bigint as incoming,
        sum(qty) filter (where not is_ordered)::bigint as quoted
      from ${awaitedLots} lot
      where product_id = any(${productIds})
      group by product_id
    ) awaited using (id)
  `.execute(ctx.db);

  const levelsByProduct = indexById(rows);
  return products.map((product) => {
    const { reserved, incoming, quoted } = getRequired(levelsByProduct, product.id);
    return { reserved, available: product.onHand - reserved, incoming, quoted, ...product };
  });
}
