import type { Tracking } from "@iom/core/contract/tracking";
import { toCalendarDate } from "@iom/core/dates";
import type { Context } from "../../context";
import { findSeaPort } from "./sea-ports";

export async function getTracking(ctx: Context, containerId: string): Promise<Tracking> {
  const container = await ctx.db
    .selectFrom("containers")
    .select(["vesselImo", "portLoading", "portDischarge"])
    .where("id", "=", containerId)
    .executeTakeFirstOrThrow();
  const positions = await ctx.db
    .selectFrom("vesselPositions")
    .select(["lat", "lng", "reportedAt"])
    .where("containerId", "=", containerId)
    .where("vesselImo", "=", container.vesselImo)
    .orderBy("reportedAt")
    .execute();
  const etas = await ctx.db
    .selectFrom("containerEtas")
    .selectAll()
    .where("containerId", "=", containerId)
    .orderBy("createdAt", "desc")
    .execute();
  const failure = await ctx.db
    .selectFrom("trackingFailures")
    .select("id")
    .where("containerId", "=", containerId)
    .executeTakeFirst();

  const isConnected = ctx.ports.vessels !== undefined;
  return {
    isConnected,
    isUnavailable: isConnected && container.vesselImo !== null && failure !== undefined,
    mapTiles: ctx.mapTiles,
    portLoading: findSeaPort(container.portLoading),
    portDischarge: findSeaPort(container.portDischarge),
    positions: positions.map((position) => ({
      ...position,
      reportedAt: position.reportedAt.toISOString(),
    })),
    etas: etas.map((eta) => ({
      ...eta,
      recordedOn: toCalendarDate(eta.createdAt, ctx.company.timeZone),
    })),
  };
}
