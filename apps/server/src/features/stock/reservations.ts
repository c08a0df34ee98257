import type { CalendarDate } from "@iom/core/dates";
import { sql } from "kysely";
import type { Context } from "../../context";
import { matchesProducts } from "./matches-products";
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

/** One index lookup per product, even when statistics predate a burst of orders. */
export const reservedQty = sql<number>`(
  select coalesce(sum(qty), 0) from ${reservations} reservation where product_id = products.id
)`;

export interface Reservation {
  storeOrderId: string;
  orderNumber: string;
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
    select store_order_id, store_orders.number as order_number, store_id,
      stores.name as store_name, delivery_date, product_id, qty
    from ${reservations} reservation
    join store_orders on store_orders.id = store_order_id
    join stores on stores.id = store_id
    where product_id = any(${productIds}) and qty > 0
    order by delivery_date, store_orders.seq
  `.execute(ctx.db);
  return rows;
}

export interface OverbookedProduct {
  id: string;
  name: string;
  onHand: number;
}

/** Those of `productIds` with more units reserved than on hand. */
export async function listOverbookedProducts(
  ctx: Context,
  productIds: readonly string[],
): Promise<OverbookedProduct[]> {
  const { rows } = await sql<OverbookedProduct>`
    select id, name, on_hand from products
    where id = any(${productIds}) and ${reservedQty} > on_hand
    order by name, id
  `.execute(ctx.db);
  return rows;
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

/** The available units by product id, never below zero. */
export async function readAvailability(
  ctx: Context,
  productIds: readonly string[],
): Promise<Map<string, number>> {
  const { rows } = await sql<{ id: string; qty: number }>`
    select id, greatest(on_hand - ${reservedQty}, 0) as qty from products where id = any(${productIds})
  `.execute(ctx.db);
  return new Map(rows.map(({ id, qty }) => [id, qty]));
}

/** Like `readAvailability`, but the units stay available until the transaction ends. */
export async function lockAvailability(
  ctx: Context,
  productIds: readonly string[],
): Promise<Map<string, number>> {
  // Two statements, so that the second sees what the previous holder of the locks committed.
  await lockProducts(ctx, productIds);
  return readAvailability(ctx, productIds);
}
