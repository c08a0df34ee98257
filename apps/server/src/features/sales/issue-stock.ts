import { listUnique, sumIntegers } from "@iom/core/collections";
import { AppError } from "@iom/core/errors";
import type { Context } from "../../context";
import { applyStockChanges, type MoveValues, type StockLine } from "../stock/move-stock";
import { findOverbookedProduct, listReservations } from "../stock/reservations";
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
    orderNumber: lastOrder.orderNumber,
    storeName: lastOrder.storeName,
    ...(lastOrder.deliveryDate && { deliveryDate: lastOrder.deliveryDate }),
  });
}

interface Invoice {
  id: string;
  lines: readonly NewSalesLine[];
  takesReservedStock: boolean;
}

function listOutgoingLines({ lines }: Invoice): StockLine[] {
  return lines.filter(movesStock).map(({ productId, qty }) => ({ productId, qty: -qty }));
}

/** Takes the invoices' goods out of stock, in order. Returns the values of the moves by invoice id. */
export async function issueStock(
  ctx: Context,
  invoices: readonly Invoice[],
): Promise<Map<string | null, MoveValues>> {
  const moveValues = await applyStockChanges(
    ctx,
    invoices.map((invoice) => ({
      kind: "sale",
      refId: invoice.id,
      lines: listOutgoingLines(invoice),
    })),
  );
  const checkedLines = invoices
    .filter((invoice) => !invoice.takesReservedStock)
    .flatMap(listOutgoingLines);
  if (checkedLines.length > 0) await assertReservationsKept(ctx, checkedLines);
  return moveValues;
}
