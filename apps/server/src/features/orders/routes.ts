import type { orderEndpoints } from "@iom/core/contract/orders";
import type { Routes } from "../../http/handler";
import { closeOrders, handOverOrders, scheduleOrders } from "./change-orders";
import { confirmOrders, reduceOrder } from "./confirm-orders";
import { createOrder } from "./create-order";
import { invoiceOrders } from "./invoice-orders";
import { orderRemainder } from "./order-remainder";
import { countOrders, getOrder, listOrders } from "./read-orders";

export const orderRoutes: Routes<typeof orderEndpoints> = {
  listOrders,
  countOrders,
  getOrder: (ctx, { id }) => getOrder(ctx, id),
  createOrder,
  confirmOrders,
  reduceOrder,
  scheduleOrders,
  rejectOrders: (ctx, input) => closeOrders(ctx, "reject", input),
  cancelOrders: (ctx, input) => closeOrders(ctx, "cancel", input),
  handOverOrders: (ctx, { ids }) => handOverOrders(ctx, ids),
  invoiceOrders: (ctx, { ids }) => invoiceOrders(ctx, ids),
  orderRemainder,
};
