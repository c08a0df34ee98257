import type { OutputOf } from "@iom/core/contract/api";
import type { VanPosition } from "@iom/core/contract/rounds";
import { measureDistanceKm } from "@iom/core/geography";
import type { Context } from "../../context";
import { loadRound, type LoadedStop } from "../rounds/load-rounds";

const PRIVACY_RADIUS_KM = 0.5;

/**
 * A van parked at another store would show where that store is. Its position is therefore rounded
 * to about 1 km, unless it is on its way to this stop and clear of the others.
 */
function blurPosition(
  van: VanPosition,
  { stopsBefore, otherStops }: Record<"stopsBefore" | "otherStops", readonly LoadedStop[]>,
): VanPosition {
  const isNearOther = otherStops.some(
    ({ pin }) => pin && measureDistanceKm(pin, van) < PRIVACY_RADIUS_KM,
  );
  if (stopsBefore.length === 0 && !isNearOther) return van;
  return { ...van, lat: Number(van.lat.toFixed(2)), lng: Number(van.lng.toFixed(2)) };
}

/** The order's latest stop on a published round. */
export async function getDelivery(ctx: Context, orderId: string): Promise<OutputOf<"getDelivery">> {
  const planned = await ctx.db
    .selectFrom("plannedOrders")
    .innerJoin("stops", "stops.id", "stopId")
    .select(["stops.id", "stops.roundId"])
    .where("storeOrderId", "=", orderId)
    .where("roundStatus", "!=", "draft")
    .orderBy("endedAt", (order) => order.desc().nullsFirst())
    .executeTakeFirst();
  if (!planned) return null;

  const round = await loadRound(ctx, planned.roundId);
  const index = round.stops.findIndex(({ id }) => id === planned.id);
  const stop = round.stops[index];
  if (!stop) return null;

  const isUnderWay = round.status === "active" && stop.outcome === null;
  const isDelivered = stop.orders.some(
    ({ id, status }) => id === orderId && status === "delivered",
  );
  const stopsBefore = round.stops.slice(0, index).filter(({ outcome }) => outcome === null);
  const otherStops = round.stops.filter((other) => other !== stop);
  return {
    ...stop,
    // At a partly delivered stop, one of the orders may have been refused whole.
    outcome: stop.outcome === "partly_delivered" && !isDelivered ? "refused" : stop.outcome,
    round,
    isUnderWay,
    isApproximate: round.timing === "approximate",
    stopsBeforeCount: stopsBefore.length,
    van: isUnderWay && round.van ? blurPosition(round.van, { stopsBefore, otherStops }) : null,
    destination: stop.pin,
    hasNote: isDelivered && stop.signerName !== null,
    timeZone: ctx.company.timeZone,
    mapTiles: ctx.mapTiles,
  };
}
