import { randomUUID } from "node:crypto";
import { getRequired, listUnique } from "@iom/core/collections";
import type { SalesLineInput } from "@iom/core/contract/sales";
import { AppError } from "@iom/core/errors";
import { getTranslator } from "@iom/core/locales/translator";
import type { Context } from "../../context";
import { issueDrafts } from "../sales/save-sales-doc";
import { loadStoreContacts } from "../store-links/store-contacts";
import { applyOrderAction, assertNotInvoiced, lockOrders, type StoredOrder } from "./order-rows";

function toSalesLines({ number, lines }: StoredOrder): SalesLineInput[] {
  return lines
    .filter((line) => line.qty > 0)
    .map(({ productId, name, qty, unitPrice }) => {
      if (unitPrice === null) throw new AppError("price_missing", { number, name });
      return { productId, qty, unitPrice, description: null, discountPct: null, vatPct: null };
    });
}

export async function invoiceOrders(ctx: Context, ids: readonly string[]): Promise<void> {
  const orders = await lockOrders(ctx, ids, "invoice");
  assertNotInvoiced(orders);
  const stores = await loadStoreContacts(ctx, listUnique(orders.map((order) => order.storeId)));

  const invoicedOrders = orders.map((order) => ({ ...order, invoiceId: randomUUID() }));
  const drafts = invoicedOrders.map((order) => {
    const t = getTranslator(getRequired(stores, order.storeId).language);
    return {
      id: order.invoiceId,
      storeId: order.storeId,
      dueOn: null,
      notes: t("orders.invoiceNote", { number: order.number }),
      lines: toSalesLines(order),
      // It takes exactly the units that its own order reserves.
      takesReservedStock: true,
    };
  });
  await issueDrafts(ctx, "invoice", drafts);
  await applyOrderAction(ctx, invoicedOrders, "invoice");
}
