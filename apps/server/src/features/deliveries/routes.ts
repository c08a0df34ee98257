import type { deliveryEndpoints } from "@iom/core/contract/deliveries";
import type { LinkContext } from "../../context";
import type { Routes } from "../../http/handler";
import { savePosition } from "../rounds/advance-round";
import { getLinkStoreId } from "../store-portal/link-store";
import { endStop, getDriverRound, startLinkRound } from "./drive-round";
import { getDelivery } from "./get-delivery";
import { getRoundId } from "./link-round";
import { getPickList, validatePick } from "./pick-orders";
import { printDeliveryNote } from "./print-delivery-note";

/** Another store's order is `not_found`. */
async function assertOwnOrder(ctx: LinkContext, orderId: string): Promise<void> {
  await ctx.db
    .selectFrom("storeOrders")
    .select("id")
    .where("id", "=", orderId)
    .where("storeId", "=", getLinkStoreId(ctx))
    .executeTakeFirstOrThrow();
}

export const deliveryRoutes: Routes<typeof deliveryEndpoints> = {
  getPickList,
  validatePick,
  getDriverRound,
  startRound: startLinkRound,
  endStop,
  reportPosition: (ctx, { position }) => savePosition(ctx, getRoundId(ctx), position),
  async getStoreDelivery(ctx, { orderId }) {
    await assertOwnOrder(ctx, orderId);
    return getDelivery(ctx, orderId);
  },
  async downloadStoreDeliveryNote(ctx, { orderId }) {
    await assertOwnOrder(ctx, orderId);
    return printDeliveryNote(ctx, orderId);
  },
  getDelivery: (ctx, { orderId }) => getDelivery(ctx, orderId),
  downloadDeliveryNote: (ctx, { orderId }) => printDeliveryNote(ctx, orderId),
};
