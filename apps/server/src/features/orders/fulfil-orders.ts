import type { Context } from "../../context";
import { applyOrderAction, lockOrder, lockOrders } from "./order-rows";
import { indexShortLines, type ShortLine } from "./short-lines";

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
