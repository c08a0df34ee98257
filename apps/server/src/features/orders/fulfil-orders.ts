import { AppError, createFieldError } from "@iom/core/errors";
import type { Context } from "../../context";
import { applyOrderAction, lockOrder, lockOrders, type StoredOrder } from "./order-rows";

/** A line of which only `qty` units were picked or delivered. */
export interface ShortLine {
  lineId: string;
  qty: number;
}

/** Field errors name the entries of `shortLines` as `lines.N.qty`. */
export function indexShortLines<Line extends ShortLine>(
  orders: readonly StoredOrder[],
  shortLines: readonly Line[],
): Map<string, Line> {
  const lines = orders.flatMap((order) => order.lines);
  const qtyByLine = new Map(lines.map((line) => [line.id, line.qty]));
  for (const [index, { lineId, qty }] of shortLines.entries()) {
    const maximum = qtyByLine.get(lineId);
    if (maximum === undefined) throw new AppError("invalid_reference");
    if (qty > maximum) throw createFieldError(`lines.${index}.qty`, "too_large", { maximum });
  }
  return new Map(shortLines.map((line) => [line.lineId, line]));
}

/**
 * Lines absent from `shortLines` are picked in full, and the units not picked are released.
 * An order of which nothing is picked is cancelled.
 */
export async function recordPick(
  ctx: Context,
  orderId: string,
  shortLines: readonly (ShortLine & { reason: string | null })[],
): Promise<void> {
  const order = await lockOrder(ctx, orderId, "pick");
  const shortLinesById = indexShortLines([order], shortLines);
  const lines = order.lines.map((line) => {
    const { qty = line.qty, reason = null } = shortLinesById.get(line.id) ?? {};
    return { id: line.id, pickedQty: qty, shortPickReason: qty < line.qty ? reason : null };
  });
  const isEmpty = lines.every((line) => line.pickedQty === 0);
  await applyOrderAction(ctx, [order], isEmpty ? "cancel" : "pick", { lines });
}

export async function startDelivery(ctx: Context, orderIds: readonly string[]): Promise<void> {
  await applyOrderAction(ctx, await lockOrders(ctx, orderIds, "startDelivery"), "startDelivery");
}

/**
 * Lines absent from `shortLines` are delivered in full, and the units not delivered are released.
 * An order of which nothing is delivered stays reserved, and can be planned again.
 */
export async function recordDelivery(
  ctx: Context,
  orderIds: readonly string[],
  shortLines: readonly ShortLine[],
): Promise<void> {
  const orders = await lockOrders(ctx, orderIds, "deliver");
  const shortLinesById = indexShortLines(orders, shortLines);

  const delivered = [];
  const returned = [];
  const lines = [];
  for (const order of orders) {
    const orderLines = order.lines.map(({ id, qty }) => ({
      id,
      deliveredQty: shortLinesById.get(id)?.qty ?? qty,
    }));
    if (orderLines.some((line) => line.deliveredQty > 0)) {
      delivered.push(order);
      lines.push(...orderLines);
    } else if (order.status === "out_for_delivery") {
      returned.push(order);
    }
  }
  await applyOrderAction(ctx, delivered, "deliver", { lines });
  await applyOrderAction(ctx, returned, "returnUndelivered");
}

/** The orders become `prepared` again, with their reservation and their delivery date. */
export async function returnUndelivered(ctx: Context, orderIds: readonly string[]): Promise<void> {
  const orders = await lockOrders(ctx, orderIds, "returnUndelivered");
  await applyOrderAction(ctx, orders, "returnUndelivered");
}
