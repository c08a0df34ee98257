import type { Context } from "../../context";
import { applyStockChanges, type MoveValues, type StockLine } from "../stock/move-stock";
import { movesStock } from "./line-costs";
import type { NewSalesLine } from "./sales-lines";
import { assertReservationsKept } from "./taken-reservations";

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
