import { groupBy } from "@iom/core/collections";
import type { UnplannedStore } from "@iom/core/contract/rounds";
import type { CalendarDate } from "@iom/core/dates";
import { countCartons } from "@iom/core/rules/store-orders";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { PLACE_COLUMNS, toPlace } from "../addresses/read-places";
import { addOrderLines } from "../orders/order-rows";

/** A query of its own: as a subquery, the view is joined again for each order of a new company. */
async function filterUnplanned<Order extends { id: string; deliveryDate: CalendarDate }>(
  ctx: Context,
  orders: readonly Order[],
  date: CalendarDate,
): Promise<Order[]> {
  const stops = await ctx.db
    .selectFrom("plannedOrders")
    .select(["storeOrderId", "outcome"])
    .where("storeOrderId", "=", anyOf(orders.map((order) => order.id)))
    .execute();
  const stopsByOrder = groupBy(stops, (stop) => stop.storeOrderId);
  return orders.filter(({ id, deliveryDate }) => {
    const ownStops = stopsByOrder.get(id);
    if (ownStops) return ownStops.every((stop) => stop.outcome !== null);
    return deliveryDate === date || deliveryDate < ctx.today;
  });
}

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
    .where("status", "in", ["confirmed", "prepared"])
    .where("deliveryDate", "<=", date)
    .orderBy("deliveryDate")
    .orderBy("seq")
    .$narrowType<{ deliveryDate: CalendarDate }>()
    .execute();

  const unplannedOrders = await addOrderLines(ctx, await filterUnplanned(ctx, rows, date));
  const ordersByStore = groupBy(unplannedOrders, (order) => order.storeId);
  return [...ordersByStore].map(([id, orders]) => ({
    ...toPlace(orders[0]),
    id,
    dueOn: orders[0].deliveryDate,
    cartonCount: countCartons(orders.flatMap((order) => order.lines)),
    orders: orders.map((order) => ({ ...order, cartonCount: countCartons(order.lines) })),
  }));
}
