import { listUnique, sumIntegers } from "@iom/core/collections";
import { AppError } from "@iom/core/errors";
import type { Decimal } from "@iom/core/money/decimal";
import type { Context } from "../../context";
import { moveStock, type StockLine } from "../stock/move-stock";
import { findOverbookedProduct, listReservations } from "../stock/stock-levels";
import { movesStock } from "./line-costs";
import type { NewSalesLine } from "./sales-lines";

/** Runs after `outgoing` has left the stock. Names the order that is delivered last. */
async function assertReservationsKept(ctx: Context, outgoing: readonly StockLine[]): Promise<void> {
  const productIds = listUnique(outgoing.map((line) => line.productId));
  const product = await findOverbookedProduct(ctx, productIds);
  const lastOrder = product && (await listReservations(ctx, [product.id])).at(-1);
  if (!lastOrder) return;

  const soldLines = outgoing.filter((line) => line.productId === product.id);
  const soldQty = -sumIntegers(soldLines.map((line) => line.qty));
  throw new AppError("stock_reserved", {
    name: product.name,
    available: Math.max(soldQty - product.shortfall, 0),
    reserved: lastOrder.qty,
    storeOrderId: lastOrder.storeOrderId,
    storeName: lastOrder.storeName,
    ...(lastOrder.deliveryDate && { deliveryDate: lastOrder.deliveryDate }),
  });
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
