import { getRequired, groupBy } from "@iom/core/collections";
import type { CargoOrder, DriverStop } from "@iom/core/contract/deliveries";
import type { Round, Stop, VanPosition } from "@iom/core/contract/rounds";
import { toClockTime, type CalendarDate } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import { roundLifecycle, type RoundAction } from "@iom/core/lifecycles/round-lifecycle";
import type { DurationMatrix } from "@iom/core/rules/durations";
import { isOutsideHours } from "@iom/core/rules/opening-hours";
import { computeEtas } from "@iom/core/rules/round-planning";
import { countCartons } from "@iom/core/rules/store-orders";
import type { Selectable } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import type { Rounds, Stops } from "../../db/schema.generated";
import { PLACE_COLUMNS, toPlace } from "../addresses/read-places";
import { addOrderLines } from "../orders/order-rows";

export type LoadedStop = DriverStop & Pick<Stop, "storeId">;
export type LoadedRound = Omit<Round, "stops"> & { stops: LoadedStop[]; startedAt: Date | null };

type RoundRow = Selectable<Rounds>;
type StopRow = Selectable<Stops>;

function getVanPosition({ driverLat, driverLng, driverLocatedAt }: RoundRow): VanPosition | null {
  if (driverLat === null || driverLng === null || driverLocatedAt === null) return null;
  return { lat: driverLat, lng: driverLng, locatedAt: driverLocatedAt.toISOString() };
}

/** By stop id, counted from the stop that ended last, which a driver may have taken out of turn. */
function computeLiveEtas(
  round: RoundRow,
  stops: readonly StopRow[],
  now: Date,
): Map<string, Date | undefined> {
  const durations = round.durations as DurationMatrix | null;
  if (!durations || !round.startedAt || !round.driverLocatedAt) return new Map();

  let departure = { origin: 0, leavesAt: round.startedAt };
  for (const { position, endedAt } of stops) {
    if (endedAt && endedAt >= departure.leavesAt) {
      departure = { origin: position + 1, leavesAt: endedAt };
    }
  }
  const openStops = stops.filter((stop) => stop.outcome === null);
  const points = openStops.map((stop) => stop.position + 1);
  const etas = computeEtas({
    ...departure,
    durations,
    unloadMinutes: round.unloadMinutes,
    points,
    now,
  });
  return new Map(openStops.map((stop, index) => [stop.id, etas[index]]));
}

async function loadOrdersByStop(
  ctx: Context,
  roundIds: readonly string[],
): Promise<Map<string, CargoOrder[]>> {
  const rows = await ctx.db
    .selectFrom("plannedOrders")
    .innerJoin("storeOrders", "storeOrders.id", "storeOrderId")
    .select(["id", "stopId", "number", "status", "notes"])
    .where("roundId", "=", anyOf(roundIds))
    .orderBy("seq")
    .$narrowType<{ stopId: string }>()
    .execute();
  const orders = (await addOrderLines(ctx, rows)).map((order) => ({
    ...order,
    lines: order.lines.filter((line) => line.confirmedQty !== 0),
    cartonCount: countCartons(order.lines),
  }));
  return groupBy(orders, (order) => order.stopId);
}

/** A stop whose orders were all cancelled or moved to another date is left out. */
export async function loadRounds(
  ctx: Context,
  filter: { ids: readonly string[] } | { date: CalendarDate },
): Promise<LoadedRound[]> {
  const rounds = await ctx.db
    .selectFrom("rounds")
    .selectAll()
    .where((eb) =>
      "ids" in filter ? eb("id", "=", anyOf(filter.ids)) : eb("date", "=", filter.date),
    )
    .orderBy("number")
    .execute();
  const roundIds = rounds.map((round) => round.id);
  const ordersByStop = await loadOrdersByStop(ctx, roundIds);
  const stopRows = await ctx.db
    .selectFrom("stops")
    .innerJoin("stores", "stores.id", "storeId")
    .selectAll("stops")
    .select([...PLACE_COLUMNS, "opensAt", "closesAt", "contactName", "phone"])
    .where("stops.id", "=", anyOf([...ordersByStop.keys()]))
    .orderBy("position")
    .execute();

  return rounds.map((round) => {
    const rows = stopRows.filter((stop) => stop.roundId === round.id);
    const liveEtas = computeLiveEtas(round, rows, ctx.now);
    const stops = rows.map((stop): LoadedStop => {
      const orders = getRequired(ordersByStop, stop.id);
      const eta = stop.outcome === null ? (liveEtas.get(stop.id) ?? stop.plannedEta) : null;
      return {
        ...stop,
        ...toPlace(stop),
        plannedEta: stop.plannedEta?.toISOString() ?? null,
        liveEta: liveEtas.get(stop.id)?.toISOString() ?? null,
        endedAt: stop.endedAt?.toISOString() ?? null,
        isOutsideHours:
          eta !== null && isOutsideHours(toClockTime(eta, ctx.company.timeZone), stop),
        cartonCount: countCartons(orders.flatMap((order) => order.lines)),
        orders,
      };
    });
    return {
      ...round,
      departsAt: round.departsAt.toISOString(),
      returnsAt: round.returnsAt?.toISOString() ?? null,
      van: getVanPosition(round),
      stops,
    };
  });
}

export async function loadRound(ctx: Context, id: string): Promise<LoadedRound> {
  const [round] = await loadRounds(ctx, { ids: [id] });
  if (!round) throw new AppError("not_found");
  return round;
}

/** Throws `invalid_transition` unless the round's status allows `action`. */
export async function lockRound(
  ctx: Context,
  id: string,
  action: RoundAction,
): Promise<LoadedRound> {
  const { status } = await ctx.db
    .selectFrom("rounds")
    .select("status")
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  roundLifecycle.assertAction(status, action);
  return loadRound(ctx, id);
}

export function listOrderIds(stops: readonly { orders: readonly { id: string }[] }[]): string[] {
  return stops.flatMap((stop) => stop.orders.map((order) => order.id));
}
