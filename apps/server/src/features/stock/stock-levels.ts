import { indexById } from "@iom/core/collections";
import type { StockLevels } from "@iom/core/contract/stock";
import type { CalendarDate } from "@iom/core/dates";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { lockProducts } from "./stock-balances";

const currentQty = sql`coalesce(delivered_qty, picked_qty, confirmed_qty, ordered_qty)`;

/** The lines of the orders from confirmed through delivered, each with its latest quantity. */
export const committedOrderLines = sql`(
  select store_order_id, store_id, delivery_date, picked_at, invoice_id, product_id,
    ${currentQty} as qty
  from store_orders join store_order_lines on store_order_id = store_orders.id
  where status in ('confirmed', 'prepared', 'out_for_delivery', 'delivered')
)`;

/** An order holds its units until it is invoiced. */
const reservations = sql`(
  select store_order_id, product_id, ${currentQty} as qty from store_order_lines where is_reserved
)`;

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

/** Without `productIds`, every product matches. */
export function matchesProducts(productIds: readonly string[] | undefined): RawBuilder<boolean> {
  return productIds ? sql`product_id = any(${productIds})` : sql`true`;
}

export interface Reservation {
  storeOrderId: string;
  storeId: string;
  storeName: string;
  deliveryDate: CalendarDate | null;
  productId: string;
  qty: number;
}

/** The orders that hold units of these products. Lock the products first to act on the result. */
export async function listReservations(
  ctx: Context,
  productIds: readonly string[],
): Promise<Reservation[]> {
  const { rows } = await sql<Reservation>`
    select store_order_id, store_id, stores.name as store_name, delivery_date, product_id, qty
    from ${reservations} reservation
    join store_orders on store_orders.id = store_order_id
    join stores on stores.id = store_id
    where product_id = any(${productIds}) and qty > 0
    order by delivery_date, store_order_id
  `.execute(ctx.db);
  return rows;
}

interface OverbookedProduct {
  id: string;
  name: string;
  /** The reserved units that are not on hand. */
  shortfall: number;
}

export async function findOverbookedProduct(
  ctx: Context,
  productIds: readonly string[],
): Promise<OverbookedProduct | undefined> {
  const { rows } = await sql<OverbookedProduct>`
    select id, name, reserved - on_hand as shortfall
    from products, lateral (
      select sum(qty) as reserved from ${reservations} reservation where product_id = products.id
    ) total
    where id = any(${productIds}) and reserved > on_hand
    order by id
  `.execute(ctx.db);
  return rows[0];
}

/** The reserved units by product id, for `productIds` or else for every product. */
export async function sumReservedUnits(
  ctx: Context,
  productIds?: readonly string[],
): Promise<Map<string, number>> {
  const { rows } = await sql<{ id: string; qty: number }>`
    select product_id as id, sum(qty) as qty from ${reservations} reservation
    where ${matchesProducts(productIds)}
    group by product_id
  `.execute(ctx.db);
  return new Map(rows.map(({ id, qty }) => [id, qty]));
}

async function subtractReservations(
  ctx: Context,
  products: readonly { id: string; onHand: number }[],
): Promise<Map<string, number>> {
  const reserved = await sumReservedUnits(
    ctx,
    products.map((product) => product.id),
  );
  return new Map(
    products.map(({ id, onHand }) => [id, Math.max(onHand - (reserved.get(id) ?? 0), 0)]),
  );
}

/** The available units by product id, never below zero. */
export async function readAvailability(
  ctx: Context,
  productIds: readonly string[],
): Promise<Map<string, number>> {
  const products = await ctx.db
    .selectFrom("products")
    .select(["id", "onHand"])
    .where("id", "=", anyOf(productIds))
    .execute();
  return subtractReservations(ctx, products);
}

/** Like `readAvailability`, but the units stay available until the transaction ends. */
export async function lockAvailability(
  ctx: Context,
  productIds: readonly string[],
): Promise<Map<string, number>> {
  // Two statements, so that the second sees what the previous holder of the locks committed.
  return subtractReservations(ctx, await lockProducts(ctx, productIds));
}

/** Adds the reserved, available, incoming and quoted units to each product, in one query. */
export async function addStockLevels<Product extends { id: string; onHand: number }>(
  ctx: Context,
  products: readonly Product[],
): Promise<(Product & StockLevels)[]> {
  const { rows } = await sql<{ id: string; reserved: number; incoming: number; quoted: number }>`
    select product_id as id,
      coalesce(sum(qty) filter (where level = 'reserved'), 0)::bigint as reserved,
      coalesce(sum(qty) filter (where level = 'incoming'), 0)::bigint as incoming,
      coalesce(sum(qty) filter (where level = 'quoted'), 0)::bigint as quoted
    from (
      select product_id, qty, 'reserved' as level from ${reservations} reservation
      union all
      select product_id, qty, case when is_ordered then 'incoming' else 'quoted' end
      from ${awaitedLots} lot
    ) quantity
    where product_id = any(${products.map((product) => product.id)})
    group by product_id
  `.execute(ctx.db);

  const levelsByProduct = indexById(rows);
  return products.map((product) => {
    const { reserved = 0, incoming = 0, quoted = 0 } = levelsByProduct.get(product.id) ?? {};
    return { ...product, reserved, available: product.onHand - reserved, incoming, quoted };
  });
}
