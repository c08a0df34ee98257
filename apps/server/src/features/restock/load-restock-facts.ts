import { indexById } from "@iom/core/collections";
import { addDays, type CalendarDate } from "@iom/core/dates";
import { PACE_WINDOW_DAYS } from "@iom/core/rules/restock";
import { sql } from "kysely";
import type { Context } from "../../context";
import { matchesProducts } from "../stock/matches-products";
import { awaitedLots } from "../stock/stock-levels";
import { orderDate } from "../suppliers/lead-times";

// Each query covers `productIds`, or else every product in one pass.

export interface DemandHistory {
  soldQty: number;
  stockedDays: number;
  watcherCount: number;
}

export interface IncomingLot {
  id: string;
  productId: string;
  importId: string;
  ref: string;
  supplierId: string;
  qty: number;
  arrivedOn: CalendarDate | null;
  eta: CalendarDate | null;
  orderedOn: CalendarDate | null;
}

export async function loadDemandHistories(
  ctx: Context,
  productIds?: readonly string[],
): Promise<Map<string, DemandHistory>> {
  const windowStart = addDays(ctx.today, -PACE_WINDOW_DAYS);
  // A move that refills an empty stock adds the days since, and one that empties it takes them back.
  const { rows } = await sql<DemandHistory & { id: string }>`
    select product_id as id, sum(sold_qty) as sold_qty, sum(stocked_days) as stocked_days,
      sum(watcher_count) as watcher_count
    from (
      select product_id, -qty as sold_qty, 0 as stocked_days, 0 as watcher_count
      from stock_moves where kind in ('sale', 'credit') and moved_on > ${windowStart}
      union all
      select product_id, 0, sign(qty)::int * (${ctx.today}::date - greatest(moved_on, ${windowStart})), 0
      from stock_moves where on_hand_after = 0 or on_hand_after = qty
      union all
      select product_id, 0, 0, 1
      from restock_watches join stores on stores.id = store_id
      where notified_at is null and not is_archived
    ) history
    where ${matchesProducts(productIds)}
    group by product_id
  `.execute(ctx.db);
  return indexById(rows);
}

/** By product id: the supplier of the latest order, or failing one of the latest quote. */
export async function loadUsualSupplierIds(
  ctx: Context,
  productIds?: readonly string[],
): Promise<Map<string, string>> {
  const { rows } = await sql<{ productId: string; supplierId: string }>`
    select distinct on (product_id) product_id, supplier_id
    from import_lines
    join imports on imports.id = import_id
    join suppliers on suppliers.id = supplier_id
    where ${matchesProducts(productIds)} and status <> 'cancelled' and not is_archived
    order by product_id, status = 'quoted', seq desc
  `.execute(ctx.db);
  return new Map(rows.map((row) => [row.productId, row.supplierId]));
}

/** The `incoming` units of the stock levels, with their dates. */
export async function listIncomingLots(
  ctx: Context,
  productIds?: readonly string[],
): Promise<IncomingLot[]> {
  // Materialised, so that each lot's quantity and each order's date are computed once.
  const { rows } = await sql<IncomingLot>`
    with lot as materialized (
      select * from ${awaitedLots} lot where ${matchesProducts(productIds)} and is_ordered
    ), orders as materialized (
      select id as import_id, ref, supplier_id, ${orderDate} as ordered_on from imports
      where id = any(array(select distinct import_id from lot))
    )
    select lot.id, product_id, import_id, ref, supplier_id, arrived_on, eta, qty, ordered_on
    from lot
    join orders using (import_id)
    left join containers on containers.id = container_id
    where qty > 0
    order by lot.seq
  `.execute(ctx.db);
  return rows;
}
