import type { deliveryEndpoints } from "@iom/core/contract/deliveries";
import type { Routes } from "../../http/handler";
import { getLinkRoundId } from "../links/link-subject";
import { savePosition } from "../rounds/advance-round";
import { assertOwnOrder } from "../store-portal/portal-orders";
import { endStop, getDriverRound, startLinkRound } from "./drive-round";
import { getDelivery } from "./get-delivery";
import { getPickList, validatePick } from "./pick-orders";
import { printDeliveryNote } from "./print-delivery-note";

export const deliveryRoutes: Routes<typeof deliveryEndpoints> = {
  getPickList,
  validatePick,
  getDriverRound,
  startRound: startLinkRound,
  endStop,
  reportPosition: (ctx, { position }) => savePosition(ctx, getLinkRoundId(ctx), position),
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
