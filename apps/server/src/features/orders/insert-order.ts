import type { PricedQuantity } from "@iom/core/rules/store-orders";
import type { Insertable } from "kysely";
import type { Context } from "../../context";
import { insertRecord, insertRows } from "../../db/records";
import type { StoreOrders } from "../../db/schema.generated";
import { takeNextNumber } from "../sales/document-numbers";

export interface NewOrderLine extends PricedQuantity {
  productId: string;
  name: string;
  unitsPerCarton: number;
}

interface NewOrder extends Omit<Insertable<StoreOrders>, "number"> {
  id: string;
  status: "submitted" | "confirmed";
  lines: readonly NewOrderLine[];
}

/** Returns the order's number. Call it last: the counter stays locked until the commit. */
export async function insertOrder(ctx: Context, { lines, ...order }: NewOrder): Promise<string> {
  const isConfirmed = order.status === "confirmed";
  const rows = lines.map(({ productId, qty, unitPrice, unitsPerCarton }, position) => ({
    storeOrderId: order.id,
    position,
    productId,
    unitsPerCarton,
    unitPrice,
    orderedQty: qty,
    confirmedQty: isConfirmed ? qty : null,
    isReserved: isConfirmed,
  }));
  // The lines go first, under a deferred foreign key, to shorten the counter's lock.
  await insertRows(ctx, "storeOrderLines", rows);
  const number = await takeNextNumber(ctx, "order");
  await insertRecord(ctx, "storeOrders", { ...order, number });
  return number;
}
