import type { storePortalEndpoints } from "@iom/core/contract/store-portal";
import type { Routes } from "../../http/handler";
import { getLinkStoreId } from "../links/link-subject";
import { submitOrder } from "../orders/create-order";
import { deleteWatch, openWatch } from "../restock-watches/restock-watches";
import { getStoreCatalogue } from "./get-store-catalogue";
import { downloadPortalInvoice, listPortalInvoices } from "./portal-invoices";
import { getPortalOrder, listPortalOrders, withdrawOrder } from "./portal-orders";

export const storePortalRoutes: Routes<typeof storePortalEndpoints> = {
  getStoreCatalogue,
  setRestockWatch(ctx, { productId, isWatched }) {
    const key = { storeId: getLinkStoreId(ctx), productId };
    return isWatched ? openWatch(ctx, key) : deleteWatch(ctx, key);
  },
  submitOrder: (ctx, { id, notes, lines }) =>
    submitOrder(ctx, { id, notes, lines, storeId: getLinkStoreId(ctx) }),
  withdrawOrder: (ctx, { id }) => withdrawOrder(ctx, id),
  listPortalOrders,
  getPortalOrder: (ctx, { id }) => getPortalOrder(ctx, id),
  listPortalInvoices,
  downloadPortalInvoice: (ctx, { id }) => downloadPortalInvoice(ctx, id),
};
