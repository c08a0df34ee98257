import type { Place } from "@iom/core/contract/addresses";
import type { Coordinates } from "@iom/core/contract/maps";
import type { Timing } from "@iom/core/contract/rounds";
import { Durations, type DurationMatrix } from "@iom/core/rules/durations";
import { orderStops } from "@iom/core/rules/order-stops";
import { computeEtas } from "@iom/core/rules/round-planning";
import { z } from "zod";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { updateRows } from "../../db/records";
import type { Routing } from "../../ports";
import { getDepot } from "../addresses/read-places";
import { loadRound, type LoadedRound, type LoadedStop } from "./load-rounds";

const ROUTING_TIMEOUT_MS = 5000;

interface Route {
  stops: readonly LoadedStop[];
  timing: Timing;
  /** Index 0 is the depot, and the stops follow in order. */
  durations: DurationMatrix | null;
}

async function fetchDurations(
  routing: Routing,
  points: readonly Coordinates[],
): Promise<DurationMatrix> {
  const answer = await routing.fetchDurations(points, AbortSignal.timeout(ROUTING_TIMEOUT_MS));
  const Row = z.array(z.number().min(0).max(1e7)).length(points.length);
  return z.array(Row).length(points.length).parse(answer);
}

/** A round can be driven without times, so a failure only sets the reason that the screen gives. */
export async function fetchRoute(ctx: Context, stops: readonly LoadedStop[]): Promise<Route> {
  const { routing } = ctx.ports;
  if (!routing) return { stops, timing: "no_routing", durations: null };

  const places: Place[] = [await getDepot(ctx), ...stops];
  const points = places.flatMap(({ pin }) => (pin ? [{ lat: pin.lat, lng: pin.lng }] : []));
  if (points.length < places.length) return { stops, timing: "pin_missing", durations: null };

  try {
    const durations = await ctx.callExternal("routing", points, () =>
      fetchDurations(routing, points),
    );
    return { stops, timing: routing.isApproximate ? "approximate" : "road", durations };
  } catch {
    return { stops, timing: "routing_failed", durations: null };
  }
}

export function optimizeRoute(route: Route): Route {
  const { stops, durations } = route;
  if (durations === null) return route;
  const order = orderStops(durations);
  const points = [0, ...order];
  const legs = new Durations(durations);
  return {
    ...route,
    stops: order.flatMap((point) => stops[point - 1] ?? []),
    durations: points.map((from) => points.map((to) => legs.getLeg(from, to))),
  };
}

/** Saves the sequence and the planned ETAs of a locked round. Stops not in `route` are deleted. */
export async function saveRoute(ctx: Context, round: LoadedRound, route: Route): Promise<void> {
  const { stops, timing, durations } = route;
  const points = [...stops.map((_, index) => index + 1), 0];
  const itinerary = { ...round, points, origin: 0, leavesAt: new Date(round.departsAt) };
  const etas = durations ? computeEtas({ ...itinerary, durations }) : [];

  await ctx.db
    .deleteFrom("stops")
    .where("roundId", "=", round.id)
    .where((eb) => eb.not(eb("id", "=", anyOf(stops.map((stop) => stop.id)))))
    .execute();
  const rows = stops.map(({ id }, position) => ({
    id,
    position,
    plannedEta: etas[position] ?? null,
  }));
  await updateRows(ctx, "stops", rows);
  await ctx.db
    .updateTable("rounds")
    .set({
      timing,
      durations: durations && JSON.stringify(durations),
      returnsAt: etas.at(-1) ?? null,
    })
    .where("id", "=", round.id)
    .execute();
}

/** Times a locked round again, in its current sequence. */
export async function rescheduleRound(ctx: Context, id: string): Promise<void> {
  const round = await loadRound(ctx, id);
  await saveRoute(ctx, round, await fetchRoute(ctx, round.stops));
}

/** After a pin moves: the coming rounds that visit one of `storeIds`, by default all of them. */
export async function rescheduleRounds(ctx: Context, storeIds?: readonly string[]): Promise<void> {
  const visits = ctx.db
    .selectFrom("stops")
    .select("roundId")
    .where("storeId", "=", anyOf(storeIds ?? []));
  const rounds = await ctx.db
    .selectFrom("rounds")
    .select("id")
    .where("date", ">=", ctx.today)
    .where("status", "in", ["draft", "published"])
    .$if(storeIds !== undefined, (all) => all.where("id", "in", visits))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  for (const { id } of rounds) await rescheduleRound(ctx, id);
}
