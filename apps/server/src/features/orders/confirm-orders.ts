import { getRequired } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { ReviewedLine } from "@iom/core/contract/orders";
import { AppError, createFieldError } from "@iom/core/errors";
import { findShortage, findUnpricedLine } from "@iom/core/rules/store-orders";
import { assertNotPast, type Context } from "../../context";
import { lockAvailability } from "../stock/reservations";
import { announceOrders } from "./order-mail";
import {
  applyOrderAction,
  listProductIds,
  lockOrders,
  type LineChange,
  type StoredOrder,
} from "./order-rows";
import { indexShortLines } from "./short-lines";

/** The orders with their reviewed quantities and prices. */
function applyReview(
  orders: readonly StoredOrder[],
  review: readonly ReviewedLine[],
): StoredOrder[] {
  const reviewByLine = indexShortLines(orders, review);
  return orders.map((order) => {
    const lines = order.lines.map((line) => {
      const { qty, unitPrice } = reviewByLine.get(line.id) ?? line;
      return { ...line, qty, unitPrice: line.unitPrice ?? unitPrice };
    });
    if (lines.every((line) => line.qty === 0)) throw createFieldError("lines", "empty_order");
    const unpriced = findUnpricedLine(lines);
    if (unpriced) {
      throw new AppError("price_missing", { number: order.number, name: unpriced.name });
    }
    return { ...order, lines };
  });
}

function listLineChanges(orders: readonly StoredOrder[]): LineChange[] {
  return orders
    .flatMap((order) => order.lines)
    .map(({ id, qty, unitPrice }) => ({ id, confirmedQty: qty, unitPrice }));
}

/** Serves the orders in turn, and names the first one that does not fit. */
async function assertAvailable(ctx: Context, orders: readonly StoredOrder[]): Promise<void> {
  const availability = await lockAvailability(ctx, listProductIds(orders));
  for (const { number, lines } of orders) {
    const shortage = findShortage(lines, availability);
    if (shortage) throw new AppError("order_not_available", { ...shortage, number });
    for (const { productId, qty } of lines) {
      availability.set(productId, getRequired(availability, productId) - qty);
    }
  }
}

export async function confirmOrders(
  ctx: Context,
  { ids, deliveryDate, lines }: InputOf<"confirmOrders">,
): Promise<void> {
  assertNotPast(ctx, deliveryDate, "deliveryDate");
  const orders = await lockOrders(ctx, ids, "confirm");
  const confirmed = applyReview(orders, lines).map((order) => ({ ...order, deliveryDate }));
  await assertAvailable(ctx, confirmed);
  await applyOrderAction(ctx, orders, "confirm", {
    fields: { deliveryDate },
    lines: listLineChanges(confirmed),
  });
  await announceOrders(ctx, "confirmed", confirmed);
}

export async function reduceOrder(
  ctx: Context,
  { id, lines }: InputOf<"reduceOrder">,
): Promise<void> {
  const orders = await lockOrders(ctx, [id], "reduce");
  const reduced = applyReview(orders, lines).filter((order) =>
    order.lines.some((line) => line.qty !== line.confirmedQty),
  );
  await applyOrderAction(ctx, orders, "reduce", { lines: listLineChanges(reduced) });
  await announceOrders(ctx, "reduced", reduced);
}
