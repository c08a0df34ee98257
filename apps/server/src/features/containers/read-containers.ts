import { groupBy, sumIntegers } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import {
  PORT_ALERT_DAYS,
  type Container,
  type ContainerOrder,
  type ContainerSummary,
} from "@iom/core/contract/containers";
import type { Import } from "@iom/core/contract/imports";
import type { Page } from "@iom/core/contract/paging";
import { addDays } from "@iom/core/dates";
import { sumDecimals } from "@iom/core/money/decimal";
import { computeVolumeCm3 } from "@iom/core/rules/import-totals";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";
import { fetchPage, getSortDirection } from "../../db/paging";
import { buildSearchCondition } from "../../db/search";
import { selectStoredFile } from "../files/select-stored-file";

export function isContainerDue(ctx: Context): RawBuilder<boolean> {
  return sql`arrived_on is null and containers.eta <= ${addDays(ctx.today, PORT_ALERT_DAYS)}`;
}

export async function listContainers(
  ctx: Context,
  query: InputOf<"listContainers">,
): Promise<Page<ContainerSummary>> {
  const filters = {
    all: sql<boolean>`true`,
    underway: sql<boolean>`arrived_on is null`,
    due: isContainerDue(ctx),
    arrived: sql<boolean>`arrived_on is not null`,
  };
  const containers = ctx.db
    .selectFrom("containers")
    .selectAll()
    .where(filters[query.filter])
    .where(await buildSearchCondition(ctx, query.search, "containers"))
    .orderBy(query.sort === "latest" ? "createdAt" : query.sort, getSortDirection(query))
    .orderBy("id");
  return fetchPage(containers, query);
}

const importQty = sql<number>`(select sum(qty) from import_lines line where line.import_id = imports.id)`;

async function listContainerOrders(ctx: Context, containerId: string): Promise<ContainerOrder[]> {
  const lots = await ctx.db
    .selectFrom("lots")
    .innerJoin("importLines", "importLines.id", "lots.importLineId")
    .innerJoin("imports", "imports.id", "importLines.importId")
    .innerJoin("suppliers", "suppliers.id", "imports.supplierId")
    .select(["imports.id", "ref", "status", "suppliers.name as supplierName"])
    .select(["lots.qty", "unitsPerCarton", "cartonCm3"])
    .select(importQty.as("importQty"))
    .where("containerId", "=", containerId)
    .orderBy("imports.seq")
    .execute();

  return [...groupBy(lots, (lot) => lot.id).values()].map((orderLots) => {
    const volumes = orderLots.map(computeVolumeCm3).filter((volume) => volume !== null);
    const volumeCm3 = volumes.length > 0 ? sumDecimals(volumes).toFixed(0) : null;
    const isPartial = sumIntegers(orderLots.map((lot) => lot.qty)) < orderLots[0].importQty;
    return { ...orderLots[0], volumeCm3, isPartial };
  });
}

export async function getContainer(ctx: Context, id: string): Promise<Container> {
  const container = await ctx.db
    .selectFrom("containers")
    .selectAll()
    .select(selectStoredFile("billOfLadingFileKey").as("billOfLadingFile"))
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return { ...container, orders: await listContainerOrders(ctx, id) };
}

export function listImportContainers(
  ctx: Context,
  importId: string,
): Promise<Import["containers"]> {
  const containerIds = ctx.db
    .selectFrom("lots")
    .innerJoin("importLines", "importLines.id", "importLineId")
    .select("containerId")
    .where("importId", "=", importId);
  return ctx.db
    .selectFrom("containers")
    .selectAll()
    .where("id", "in", containerIds)
    .orderBy("createdAt")
    .execute();
}
