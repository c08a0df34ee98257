import { groupBy } from "@iom/core/collections";
import type { UnplannedStore } from "@iom/core/contract/rounds";
import type { CalendarDate } from "@iom/core/dates";
import { countCartons } from "@iom/core/rules/store-orders";
import { sql } from "kysely";
import type { Context } from "../../context";
import { PLACE_COLUMNS, toPlace } from "../addresses/read-places";
import { addOrderLines } from "../orders/order-rows";

const isOnOpenStop = sql<boolean>`exists (
  select from planned_orders where store_order_id = store_orders.id and outcome is null
)`;

const wasAttempted = sql<boolean>`exists (
  select from planned_orders where store_order_id = store_orders.id and outcome is not null
)`;

/** With their orders for `date`, and the earlier ones that are overdue or came back undelivered. */
export async function listUnplannedStores(
  ctx: Context,
  date: CalendarDate,
): Promise<UnplannedStore[]> {
  if (date < ctx.today) return [];
  const rows = await ctx.db
    .selectFrom("storeOrders")
    .innerJoin("stores", "stores.id", "storeId")
    .select(["storeOrders.id", "storeId", "number", "status", "deliveryDate", ...PLACE_COLUMNS])
    .where(sql<boolean>`status in ('confirmed', 'prepared')`)
    .where("deliveryDate", "<=", date)
    .where((eb) =>
      eb.or([eb("deliveryDate", "=", date), eb("deliveryDate", "<", ctx.today), wasAttempted]),
    )
    .where((eb) => eb.not(isOnOpenStop))
    .orderBy("deliveryDate")
    .orderBy("seq")
    .$narrowType<{ deliveryDate: CalendarDate }>()
    .execute();

  const ordersByStore = groupBy(await addOrderLines(ctx, rows), (order) => order.storeId);
  return [...ordersByStore].map(([id, orders]) => ({
    ...toPlace(orders[0]),
    id,
    dueOn: orders[0].deliveryDate,
    cartonCount: countCartons(orders.flatMap((order) => order.lines)),
    orders: orders.map((order) => ({ ...order, cartonCount: countCartons(order.lines) })),
  }));
}
