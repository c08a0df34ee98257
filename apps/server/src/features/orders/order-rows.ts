import { groupBy, indexById, listUnique } from "@iom/core/collections";
import { AppError } from "@iom/core/errors";
import {
  isOffShelf,
  reservesUnits,
  storeOrderLifecycle,
  type StoreOrderAction,
} from "@iom/core/lifecycles/store-order-lifecycle";
import { getCurrentQty } from "@iom/core/rules/store-orders";
import { sql, type Selectable, type Updateable } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { updateRows } from "../../db/records";
import type { StoreOrderLines, StoreOrders } from "../../db/schema.generated";
import { notifyWatchers } from "../restock-watches/restock-watches";
import { lockProducts } from "../stock/stock-balances";

export interface StoredOrderLine extends Selectable<StoreOrderLines> {
  sku: string;
  name: string;
  thumbnailFileKey: string | null;
  /** The quantity of the latest step. */
  qty: number;
}

export interface StoredOrder extends Selectable<StoreOrders> {
  lines: StoredOrderLine[];
}

export type LineChange = { id: string } & Partial<Selectable<StoreOrderLines>>;

export function listProductIds(orders: readonly StoredOrder[]): string[] {
  return listUnique(orders.flatMap((order) => order.lines).map((line) => line.productId));
}

export function assertNotInvoiced(orders: readonly StoredOrder[]): void {
  const invoiced = orders.find((order) => order.invoiceId !== null);
  if (invoiced) throw new AppError("order_invoiced", { number: invoiced.number });
}

export async function addOrderLines<Order extends { id: string }>(
  ctx: Context,
  orders: readonly Order[],
): Promise<(Order & { lines: StoredOrderLine[] })[]> {
  const rows = await ctx.db
    .selectFrom("storeOrderLines")
    .innerJoin("products", "products.id", "productId")
    .selectAll("storeOrderLines")
    .select(["sku", "name", "thumbnailFileKey"])
    .where("storeOrderId", "=", anyOf(orders.map((order) => order.id)))
    .orderBy("position")
    .execute();
  const lines = rows.map((row) => ({ qty: getCurrentQty(row), ...row }));
  const linesByOrder = groupBy(lines, (line) => line.storeOrderId);
  return orders.map((order) => ({ ...order, lines: linesByOrder.get(order.id) ?? [] }));
}

/** Returns the orders oldest first. Throws `invalid_transition` unless each allows `action`. */
export async function lockOrders(
  ctx: Context,
  ids: readonly string[],
  action: StoreOrderAction,
): Promise<StoredOrder[]> {
  const orders = await ctx.db
    .selectFrom("storeOrders")
    .selectAll()
    .where("id", "=", anyOf(ids))
    .orderBy("seq")
    .forNoKeyUpdate()
    .execute();
  if (orders.length < listUnique(ids).length) throw new AppError("not_found");
  for (const { status } of orders) storeOrderLifecycle.assertAction(status, action);
  return addOrderLines(ctx, orders);
}

export async function lockOrder(
  ctx: Context,
  id: string,
  action: StoreOrderAction,
): Promise<StoredOrder> {
  const [order] = await lockOrders(ctx, [id], action);
  if (!order) throw new AppError("not_found");
  return order;
}

interface OrderChanges {
  /** The same for every order. */
  fields?: Updateable<StoreOrders>;
  lines?: readonly LineChange[];
}

function listReducedProductIds(
  orders: readonly StoredOrder[],
  changes: readonly LineChange[],
): string[] {
  const changesById = indexById(changes);
  return orders
    .flatMap((order) => order.lines)
    .filter((line) => getCurrentQty({ ...line, ...changesById.get(line.id) }) < line.qty)
    .map((line) => line.productId);
}

async function updateReservations(
  ctx: Context,
  orders: readonly Pick<StoredOrder, "id" | "status" | "invoiceId">[],
): Promise<void> {
  const reservingIds = orders.filter(reservesUnits).map((order) => order.id);
  const isReserved = sql<boolean>`(store_order_id = any(${reservingIds}))`;
  await ctx.db
    .updateTable("storeOrderLines")
    .set({ isReserved })
    .where("storeOrderId", "=", anyOf(orders.map((order) => order.id)))
    .where("isReserved", "<>", isReserved)
    .execute();
}

/** The only function that changes the status or the quantities of locked orders. */
export async function applyOrderAction(
  ctx: Context,
  orders: readonly StoredOrder[],
  action: StoreOrderAction,
  { fields, lines = [] }: OrderChanges = {},
): Promise<void> {
  const rows = orders.map((order) => {
    const status = storeOrderLifecycle.getNextStatus(order.status, action);
    const pickedAt = order.pickedAt ?? (isOffShelf(status) ? ctx.now : null);
    const { id, version, invoiceId } = order;
    return { invoiceId, ...fields, id, version: version + 1, status, pickedAt };
  });
  await updateRows(ctx, "storeOrders", rows);
  await updateRows(ctx, "storeOrderLines", lines);
  await updateReservations(ctx, rows);

  const releasedIds =
    action === "cancel" ? listProductIds(orders) : listReducedProductIds(orders, lines);
  if (releasedIds.length === 0) return;
  await lockProducts(ctx, releasedIds);
  await notifyWatchers(ctx, releasedIds);
}
