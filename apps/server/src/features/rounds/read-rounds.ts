import type { InputOf, OutputOf } from "@iom/core/contract/api";
import type { Context } from "../../context";
import { getDepot } from "../addresses/read-places";
import { loadRound, loadRounds } from "./load-rounds";
import { listUnplannedStores } from "./unplanned-stores";

export async function getRoundDay(
  ctx: Context,
  { date }: InputOf<"getRoundDay">,
): Promise<OutputOf<"getRoundDay">> {
  const nextOrder = ctx.db
    .selectFrom("storeOrders")
    .select("deliveryDate")
    .where("status", "in", ["confirmed", "prepared"])
    .where("deliveryDate", ">", date)
    .where("deliveryDate", ">=", ctx.today)
    .orderBy("deliveryDate")
    .limit(1);
  const { unloadMinutes, nextDueOn } = await ctx.db
    .selectFrom("companies")
    .select(["unloadMinutes", nextOrder.as("nextDueOn")])
    .where("id", "=", ctx.company.id)
    .executeTakeFirstOrThrow();
  return {
    rounds: await loadRounds(ctx, { date }),
    unplannedStores: await listUnplannedStores(ctx, date),
    nextDueOn,
    depot: await getDepot(ctx),
    mapTiles: ctx.mapTiles,
    unloadMinutes,
  };
}

export async function getRound(
  ctx: Context,
  { id }: InputOf<"getRound">,
): Promise<OutputOf<"getRound">> {
  return { ...(await loadRound(ctx, id)), depot: await getDepot(ctx), mapTiles: ctx.mapTiles };
}
