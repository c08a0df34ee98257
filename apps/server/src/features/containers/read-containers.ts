import { groupBy } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import {
  PORT_ALERT_DAYS,
  type Container,
  type ContainerOrder,
  type ContainerSummary,
} from "@iom/core/contract/containers";
import type { Page } from "@iom/core/contract/paging";
import { addDays } from "@iom/core/dates";
import { sumDecimals } from "@iom/core/money/decimal";
import { computeVolumeCm3 } from "@iom/core/rules/import-totals";
import { sql } from "kysely";
import type { Context } from "../../context";
import { fetchPage, getSortDirection, matchesSearch } from "../../db/paging";

export function listContainers(
  ctx: Context,
  query: InputOf<"listContainers">,
): Promise<Page<ContainerSummary>> {
  const filters = {
    all: sql<boolean>`true`,
    underway: sql<boolean>`arrived_on is null`,
    due: sql<boolean>`arrived_on is null and eta <= ${addDays(ctx.today, PORT_ALERT_DAYS)}`,
    arrived: sql<boolean>`arrived_on is not null`,
  };
  const containers = ctx.db
    .selectFrom("containers")
    .selectAll()
    .where(filters[query.filter])
    .where(matchesSearch(query.search, "searchText"))
    .orderBy(query.sort === "latest" ? "createdAt" : query.sort, getSortDirection(query))
    .orderBy("id");
  return fetchPage(containers, query);
}

async function listOrders(ctx: Context, containerId: string): Promise<ContainerOrder[]> {
  const lots = await ctx.db
    .selectFrom("lots")
    .innerJoin("importLines", "importLines.id", "lots.importLineId")
    .innerJoin("imports", "imports.id", "importLines.importId")
    .innerJoin("suppliers", "suppliers.id", "imports.supplierId")
    .select(["imports.id", "ref", "status", "suppliers.name as supplierName"])
    .select(["lots.qty", "unitsPerCarton", "cartonCm3"])
    .where("containerId", "=", containerId)
    .orderBy("imports.seq")
    .execute();

  return [...groupBy(lots, (lot) => lot.id).values()].map((orderLots) => {
    const volumes = orderLots.map(computeVolumeCm3).filter((volume) => volume !== null);
    const volumeCm3 = volumes.length > 0 ? sumDecimals(volumes).toFixed(0) : null;
    return { ...orderLots[0], volumeCm3 };
  });
}

export async function getContainer(ctx: Context, id: string): Promise<Container> {
  const container = await ctx.db
    .selectFrom("containers")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return { ...container, orders: await listOrders(ctx, id) };
}
