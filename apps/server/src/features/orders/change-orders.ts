import type { InputOf } from "@iom/core/contract/api";
import { assertNotPast, type Context } from "../../context";
import { announceOrders } from "./order-mail";
import { applyOrderAction, assertNotInvoiced, lockOrders } from "./order-rows";

export async function scheduleOrders(
  ctx: Context,
  { ids, deliveryDate }: InputOf<"scheduleOrders">,
): Promise<void> {
  assertNotPast(ctx, deliveryDate, "deliveryDate");
  const orders = (await lockOrders(ctx, ids, "schedule"))
    .filter((order) => order.deliveryDate !== deliveryDate)
    .map((order) => ({ ...order, deliveryDate }));
  await applyOrderAction(ctx, orders, "schedule", { fields: { deliveryDate } });
  await announceOrders(ctx, "scheduled", orders);
}

export async function closeOrders(
  ctx: Context,
  action: "reject" | "cancel",
  { ids, reason: closingReason }: InputOf<"cancelOrders">,
): Promise<void> {
  const orders = (await lockOrders(ctx, ids, action)).map((order) => ({ ...order, closingReason }));
  assertNotInvoiced(orders);
  await applyOrderAction(ctx, orders, action, { fields: { closingReason } });
  await announceOrders(ctx, action === "reject" ? "rejected" : "cancelled", orders);
}

export async function handOverOrders(ctx: Context, ids: readonly string[]): Promise<void> {
  const orders = await lockOrders(ctx, ids, "handOver");
  const lines = orders
    .flatMap((order) => order.lines)
    .map(({ id, qty }) => ({ id, deliveredQty: qty }));
  await applyOrderAction(ctx, orders, "handOver", { fields: { deliveryDate: ctx.today }, lines });
}
