import { listUnique } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { AppError } from "@iom/core/errors";
import type { Context } from "../../context";
import { toInstant } from "../../db/to-instant";
import { lockRound } from "./load-rounds";
import { fetchRoute, optimizeRoute, rescheduleRound, saveRoute } from "./schedule-round";

export async function updateRound(ctx: Context, input: InputOf<"updateRound">): Promise<Saved> {
  const { id, version, departureTime, unloadMinutes } = input;
  const round = await lockRound(ctx, id, "edit");
  if (round.version !== version) throw new AppError("version_conflict");
  const departsAt = toInstant(ctx, round.date, departureTime);
  await ctx.db
    .updateTable("rounds")
    .set({ departsAt, unloadMinutes, version: version + 1 })
    .where("id", "=", id)
    .execute();
  await rescheduleRound(ctx, id);
  return { id };
}

export async function reorderStops(
  ctx: Context,
  { id, storeIds }: InputOf<"reorderStops">,
): Promise<Saved> {
  const round = await lockRound(ctx, id, "edit");
  const stops = listUnique(storeIds).flatMap((storeId) =>
    round.stops.filter((stop) => stop.storeId === storeId),
  );
  // A colleague added or removed a stop since the caller read the round.
  if (stops.length !== round.stops.length || stops.length !== storeIds.length) {
    throw new AppError("version_conflict");
  }
  await saveRoute(ctx, round, await fetchRoute(ctx, stops));
  return { id };
}

export async function optimizeRound(ctx: Context, { id }: Saved): Promise<Saved> {
  const round = await lockRound(ctx, id, "edit");
  await saveRoute(ctx, round, optimizeRoute(await fetchRoute(ctx, round.stops)));
  return { id };
}

export async function removeStop(
  ctx: Context,
  { id, storeId }: InputOf<"removeStop">,
): Promise<Saved> {
  const round = await lockRound(ctx, id, "edit");
  const stops = round.stops.filter((stop) => stop.storeId !== storeId);
  await saveRoute(ctx, round, await fetchRoute(ctx, stops));
  return { id };
}

export async function deleteRound(ctx: Context, { id }: Saved): Promise<Saved> {
  await lockRound(ctx, id, "delete");
  await ctx.db.deleteFrom("rounds").where("id", "=", id).execute();
  return { id };
}
