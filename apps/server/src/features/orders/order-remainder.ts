import { groupBy, sumIntegers } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { AppError } from "@iom/core/errors";
import type { Context } from "../../context";
import { insertOrder } from "./insert-order";
import { addOrderLines, lockOrder, type StoredOrder, type StoredOrderLine } from "./order-rows";

interface Remainder {
  /** The orders already made from the remainder. */
  orders: StoredOrder[];
  /** The ordered units that are neither supplied nor on one of `orders`. */
  lines: StoredOrderLine[];
}

export async function loadRemainder(ctx: Context, source: StoredOrder): Promise<Remainder> {
  const rows = await ctx.db
    .selectFrom("storeOrders")
    .selectAll()
    .where("sourceOrderId", "=", source.id)
    .orderBy("seq")
    .execute();
  const orders = await addOrderLines(ctx, rows);
  const laterLines = groupBy(
    orders.flatMap((order) => order.lines),
    (line) => line.productId,
  );

  const lines = source.lines.map((line) => {
    const suppliedQty = source.status === "cancelled" ? 0 : line.qty;
    const laterQuantities = (laterLines.get(line.productId) ?? []).map((later) => later.orderedQty);
    return { ...line, qty: line.orderedQty - suppliedQty - sumIntegers(laterQuantities) };
  });
  return { orders, lines: lines.filter((line) => line.qty > 0) };
}

/** The new order waits in the inbox, where it can be confirmed once its units are available. */
export async function orderRemainder(
  ctx: Context,
  input: InputOf<"orderRemainder">,
): Promise<Saved> {
  const source = await lockOrder(ctx, input.sourceOrderId, "orderRemainder");
  const { lines } = await loadRemainder(ctx, source);
  if (lines.length === 0) throw new AppError("no_remainder");
  await insertOrder(ctx, { ...input, storeId: source.storeId, status: "submitted", lines });
  return { id: input.id };
}
