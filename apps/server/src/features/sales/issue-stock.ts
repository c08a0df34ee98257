import { groupBy, sumIntegers } from "@iom/core/collections";
import { AppError } from "@iom/core/errors";
import type { Decimal } from "@iom/core/money/decimal";
import type { Context } from "../../context";
import { moveStock, type StockLine } from "../stock/move-stock";
import { lockProducts } from "../stock/stock-balances";
import { listReservations } from "../stock/stock-levels";
import { movesStock } from "./line-costs";
import type { NewSalesLine } from "./sales-lines";

/** Runs after `outgoing` has left the stock. Names the order that is delivered last. */
async function assertReservationsKept(ctx: Context, outgoing: readonly StockLine[]): Promise<void> {
  const linesByProduct = groupBy(outgoing, (line) => line.productId);
  const reservations = await listReservations(ctx, [...linesByProduct.keys()]);
  if (reservations.length === 0) return;

  const reservationsByProduct = groupBy(reservations, (reservation) => reservation.productId);
  for (const { id, name, onHand } of await lockProducts(ctx, [...reservationsByProduct.keys()])) {
    const orders = reservationsByProduct.get(id) ?? [];
    const shortfall = sumIntegers(orders.map((order) => order.qty)) - onHand;
    const lastOrder = orders.at(-1);
    if (!lastOrder || shortfall <= 0) continue;

    const soldQty = -sumIntegers((linesByProduct.get(id) ?? []).map((line) => line.qty));
    throw new AppError("stock_reserved", {
      name,
      available: Math.max(soldQty - shortfall, 0),
      reserved: lastOrder.qty,
      storeOrderId: lastOrder.storeOrderId,
      storeName: lastOrder.storeName,
      ...(lastOrder.deliveryDate && { deliveryDate: lastOrder.deliveryDate }),
    });
  }
}

/** Takes an invoice's goods out of stock. Returns each move's signed value, by product id. */
export async function issueStock(
  ctx: Context,
  invoice: { id: string; lines: readonly NewSalesLine[]; takesReservedStock: boolean },
): Promise<Map<string, Decimal | null>> {
  const lines = invoice.lines
    .filter(movesStock)
    .map(({ productId, qty }) => ({ productId, qty: -qty }));
  const moveValues = await moveStock(ctx, { kind: "sale", refId: invoice.id, lines });
  if (!invoice.takesReservedStock) await assertReservationsKept(ctx, lines);
  return moveValues;
}
