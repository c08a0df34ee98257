import type { InputOf } from "@iom/core/contract/api";
import type { PickList } from "@iom/core/contract/deliveries";
import type { Saved } from "@iom/core/contract/fields";
import { AppError } from "@iom/core/errors";
import type { LinkContext } from "../../context";
import { getLinkRoundId } from "../links/link-subject";
import { recordPick } from "../orders/fulfil-orders";
import { listOrderIds, loadRound, lockRound } from "../rounds/load-rounds";

export async function getPickList(ctx: LinkContext): Promise<PickList> {
  const round = await loadRound(ctx, getLinkRoundId(ctx));
  const orders = round.stops
    .map((stop, index) =>
      stop.orders.map((order) => ({ ...order, storeName: stop.name, stopNumber: index + 1 })),
    )
    .reverse()
    .flat();
  return { ...round, orders, timeZone: ctx.company.timeZone };
}

export async function validatePick(
  ctx: LinkContext,
  { orderId, lines }: InputOf<"validatePick">,
): Promise<Saved> {
  const round = await lockRound(ctx, getLinkRoundId(ctx), "pick");
  if (!listOrderIds(round.stops).includes(orderId)) throw new AppError("not_found");
  await recordPick(ctx, orderId, lines);
  return { id: orderId };
}
