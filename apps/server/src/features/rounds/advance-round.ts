import type { Saved } from "@iom/core/contract/fields";
import type { Coordinates } from "@iom/core/contract/maps";
import { ROUND_LINK_KINDS } from "@iom/core/contract/rounds";
import { AppError } from "@iom/core/errors";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { updateRecord, updateRows } from "../../db/records";
import { returnUndelivered, startDelivery } from "../orders/fulfil-orders";
import { listOrderIds, lockRound } from "./load-rounds";
import { createRoundLink, scheduleLinkExpiry } from "./round-links";
import { rescheduleRound } from "./schedule-round";

export const NO_POSITION = { driverLat: null, driverLng: null, driverLocatedAt: null };

export async function publishRound(ctx: Context, { id }: Saved): Promise<Saved> {
  const round = await lockRound(ctx, id, "publish");
  if (round.stops.length === 0) throw new AppError("nothing_to_plan");
  // An order may have been cancelled since the draft was timed.
  await rescheduleRound(ctx, id);
  await updateRecord(ctx, "rounds", { id, status: "published" });
  for (const kind of ROUND_LINK_KINDS) await createRoundLink(ctx, round, kind);
  return { id };
}

/** From here on, the round holds exactly the orders that are in the van. */
export async function startRound(ctx: Context, id: string, startedAt: Date): Promise<Saved> {
  const orderIds = listOrderIds((await lockRound(ctx, id, "start")).stops);
  await ctx.db
    .deleteFrom("stopOrders")
    .where("stopId", "in", ctx.db.selectFrom("stops").select("id").where("roundId", "=", id))
    .where((eb) => eb.not(eb("storeOrderId", "=", anyOf(orderIds))))
    .execute();
  await startDelivery(ctx, orderIds);
  await updateRecord(ctx, "rounds", { id, status: "active", startedAt });
  return { id };
}

/** Only the latest position is kept. */
export function savePosition(ctx: Context, id: string, point: Coordinates | null): Promise<Saved> {
  const position = point && {
    driverLat: point.lat,
    driverLng: point.lng,
    driverLocatedAt: ctx.now,
  };
  return ctx.db
    .updateTable("rounds")
    .set(position ?? NO_POSITION)
    .where("id", "=", id)
    .where("status", "=", "active")
    .returning("id")
    .executeTakeFirstOrThrow(() => new AppError("invalid_transition"));
}

export async function endRound(ctx: Context, { id }: Saved): Promise<Saved> {
  const round = await lockRound(ctx, id, "end");
  const openStops = round.stops.filter((stop) => stop.outcome === null);
  const rows = openStops.map((stop) => ({
    id: stop.id,
    outcome: "skipped" as const,
    endedAt: ctx.now,
  }));
  await returnUndelivered(ctx, listOrderIds(openStops));
  await updateRows(ctx, "stops", rows);
  await updateRecord(ctx, "rounds", {
    id,
    ...NO_POSITION,
    status: "done",
    endedAt: ctx.now,
    durations: null,
  });
  await scheduleLinkExpiry(ctx, id);
  return { id };
}
