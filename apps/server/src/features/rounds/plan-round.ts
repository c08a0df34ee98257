import { getRequired } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { UnplannedStore } from "@iom/core/contract/rounds";
import type { CalendarDate } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import { selectSector } from "@iom/core/rules/round-planning";
import { sql } from "kysely";
import { assertNotPast, type Context } from "../../context";
import { acquireLock } from "../../db/advisory-lock";
import { anyOf } from "../../db/any-of";
import { toInstant } from "../../db/to-instant";
import { getDepot } from "../addresses/read-places";
import { applyOrderAction, lockOrders } from "../orders/order-rows";
import { listOrderIds, loadRound, lockRound, type LoadedRound } from "./load-rounds";
import { fetchRoute, optimizeRoute, rescheduleRound, saveRoute } from "./schedule-round";
import { listUnplannedStores } from "./unplanned-stores";

/** Two people planning at once would otherwise put one order on two rounds. */
function lockPlanning(ctx: Context): Promise<void> {
  return acquireLock(ctx.db, `planning ${ctx.company.id}`);
}

/** Gives the orders the round's date, and takes them off the stops of their former dates. */
async function claimOrders(
  ctx: Context,
  orderIds: readonly string[],
  date: CalendarDate,
): Promise<void> {
  const orders = await lockOrders(ctx, orderIds, "schedule");
  const lateOrders = orders.filter((order) => order.deliveryDate !== date);
  await applyOrderAction(ctx, lateOrders, "schedule", { fields: { deliveryDate: date } });
  await ctx.db
    .deleteFrom("stopOrders")
    .using("stops")
    .whereRef("stops.id", "=", "stopId")
    .where("storeOrderId", "=", anyOf(orderIds))
    .where("outcome", "is", null)
    .execute();
}

/** The caller then saves the route, which numbers and times the stops. */
async function insertStops(
  ctx: Context,
  round: Pick<LoadedRound, "id" | "date">,
  stores: readonly UnplannedStore[],
): Promise<void> {
  await claimOrders(ctx, listOrderIds(stores), round.date);
  const rows = stores.map((store, index) => ({
    roundId: round.id,
    storeId: store.id,
    position: LIMITS.roundStopCount + index,
  }));
  const stops = await ctx.db
    .insertInto("stops")
    .values(rows)
    // The update changes nothing, but returns the stop that the store already has.
    .onConflict((conflict) =>
      conflict.columns(["companyId", "roundId", "storeId"]).doUpdateSet({ roundId: round.id }),
    )
    .returning(["id", "storeId"])
    .execute();
  const stopIds = new Map(stops.map((stop) => [stop.storeId, stop.id]));
  const stopOrders = stores.flatMap(({ id, orders }) =>
    orders.map((order) => ({ stopId: getRequired(stopIds, id), storeOrderId: order.id })),
  );
  await ctx.db.insertInto("stopOrders").values(stopOrders).execute();
}

async function selectStores(ctx: Context, date: CalendarDate): Promise<UnplannedStore[]> {
  const stores = (await listUnplannedStores(ctx, date)).flatMap(({ pin, ...store }) =>
    pin ? [{ ...store, pin }] : [],
  );
  if (!stores[0]) throw new AppError("nothing_to_plan");
  return selectSector((await getDepot(ctx)).pin ?? stores[0].pin, stores);
}

export async function planRound(ctx: Context, input: InputOf<"planRound">): Promise<Saved> {
  const { id, date, departureTime, unloadMinutes } = input;
  assertNotPast(ctx, date, "date");
  await lockPlanning(ctx);
  const stores = await selectStores(ctx, date);

  const number = sql<number>`(select coalesce(max(number), 0) + 1 from rounds where date = ${date})`;
  await ctx.db
    .insertInto("rounds")
    .values({ id, date, number, unloadMinutes, departsAt: toInstant(ctx, date, departureTime) })
    .execute();
  await insertStops(ctx, input, stores);

  const round = await loadRound(ctx, id);
  await saveRoute(ctx, round, optimizeRoute(await fetchRoute(ctx, round.stops)));
  return { id };
}

export async function addStop(ctx: Context, { id, storeId }: InputOf<"addStop">): Promise<Saved> {
  await lockPlanning(ctx);
  const round = await lockRound(ctx, id, "edit");
  const store = (await listUnplannedStores(ctx, round.date)).find((other) => other.id === storeId);
  if (!store) throw new AppError("nothing_to_plan");
  const otherStops = round.stops.filter((stop) => stop.storeId !== storeId);
  if (otherStops.length >= LIMITS.roundStopCount) {
    throw new AppError("round_full", { maximum: LIMITS.roundStopCount });
  }

  await insertStops(ctx, round, [store]);
  await rescheduleRound(ctx, id);
  return { id };
}
