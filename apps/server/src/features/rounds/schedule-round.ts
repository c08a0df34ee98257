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
import { loadRound, loadRounds, type LoadedRound, type LoadedStop } from "./load-rounds";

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
async function fetchRouteFrom(
  ctx: Context,
  depot: Place,
  stops: readonly LoadedStop[],
): Promise<Route> {
  const { routing } = ctx.ports;
  if (!routing) return { stops, timing: "no_routing", durations: null };

  const places: Place[] = [depot, ...stops];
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

export async function fetchRoute(ctx: Context, stops: readonly LoadedStop[]): Promise<Route> {
  return fetchRouteFrom(ctx, await getDepot(ctx), stops);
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

interface RoutedRound {
  round: LoadedRound;
  route: Route;
}

/** The arrival at each stop, then the return to the depot. Empty without durations. */
function computePlannedEtas({ round, route: { stops, durations } }: RoutedRound): Date[] {
  if (!durations) return [];
  const points = [...stops.map((_, index) => index + 1), 0];
  return computeEtas({
    ...round,
    durations,
    points,
    origin: 0,
    leavesAt: new Date(round.departsAt),
  });
}

async function saveRoutes(ctx: Context, routedRounds: readonly RoutedRound[]): Promise<void> {
  const schedules = routedRounds.map((routedRound) => ({
    id: routedRound.round.id,
    ...routedRound.route,
    etas: computePlannedEtas(routedRound),
  }));
  const stopRows = schedules.flatMap(({ stops, etas }) =>
    stops.map(({ id }, position) => ({ id, position, plannedEta: etas[position] ?? null })),
  );
  const roundRows = schedules.map(({ id, timing, durations, etas }) => ({
    id,
    timing,
    durations: durations?.map((row) => [...row]) ?? null,
    returnsAt: etas.at(-1) ?? null,
  }));

  await ctx.db
    .deleteFrom("stops")
    .where("roundId", "=", anyOf(roundRows.map((round) => round.id)))
    .where((eb) => eb.not(eb("id", "=", anyOf(stopRows.map((stop) => stop.id)))))
    .execute();
  await updateRows(ctx, "stops", stopRows);
  await updateRows(ctx, "rounds", roundRows);
}

/** Saves the sequence and the planned ETAs of a locked round. Stops not in `route` are deleted. */
export function saveRoute(ctx: Context, round: LoadedRound, route: Route): Promise<void> {
  return saveRoutes(ctx, [{ round, route }]);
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
  const lockedRows = await ctx.db
    .selectFrom("rounds")
    .select("id")
    .where("date", ">=", ctx.today)
    .where("status", "in", ["draft", "published"])
    .$if(storeIds !== undefined, (all) => all.where("id", "in", visits))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  if (lockedRows.length === 0) return;

  const rounds = await loadRounds(ctx, { ids: lockedRows.map((row) => row.id) });
  const depot = await getDepot(ctx);
  const routedRounds = await Promise.all(
    rounds.map(async (round) => ({ round, route: await fetchRouteFrom(ctx, depot, round.stops) })),
  );
  await saveRoutes(ctx, routedRounds);
}
