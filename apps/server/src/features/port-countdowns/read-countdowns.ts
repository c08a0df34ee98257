import { getRequired, groupBy } from "@iom/core/collections";
import type { PortCountdown, PortOrder } from "@iom/core/contract/port-countdowns";
import { countDaysBetween, type CalendarDate } from "@iom/core/dates";
import { toMoneyString } from "@iom/core/money/currency";
import { toDecimal, type DecimalString } from "@iom/core/money/decimal";
import { countChargedDays, getLastFreeDay } from "@iom/core/rules/port-countdown";
import { sql, type RawBuilder, type Selectable } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { assertExists } from "../../db/records";
import type { Containers } from "../../db/schema.generated";
import { isContainerDue } from "../containers/read-containers";
import { announcedEta } from "../daily-checks/port-alerts";
import { loadAmountsDue } from "../supplier-payments/load-amounts-due";

interface ContainerRow extends Selectable<Containers> {
  startsOn: CalendarDate;
  lastFreeDays: number | null;
  lastDailyCharge: DecimalString | null;
}

const arrivalDate = sql<CalendarDate>`coalesce(arrived_on, eta)`;

/** True or null. It stops at the first lot, since it runs on every past container. */
const hasReceivedLot = sql`(
  select true from lots join receipt_lines on lot_id = lots.id where container_id = containers.id limit 1
)`;

/** A delay does not stop a countdown that an alert has started. Receiving any goods ends it. */
function isCountingDown(ctx: Context): RawBuilder<boolean> {
  return sql`mode <> 'road' and left_port_on is null and case
    when arrived_on is null then (${isContainerDue(ctx)}) or ${announcedEta} is not null
    when ${hasReceivedLot} then false
    else (select count(*) > 0 from lots where container_id = containers.id)
  end`;
}

function selectLastTyped<Column extends "freeDays" | "dailyCharge">(
  column: Column,
): RawBuilder<Containers[Column]> {
  return sql`(
    select ${sql.ref(column)} from containers other
    where other.mode = containers.mode and ${sql.ref(column)} is not null
    order by ${arrivalDate} desc nulls last, created_at desc
    limit 1
  )`;
}

async function loadOrders(
  ctx: Context,
  containerIds: readonly string[],
): Promise<Map<string | null, PortOrder[]>> {
  // The stage's date, and not the status: an import that has arrived may have skipped its release.
  const telexReleasedOn = sql<CalendarDate | null>`(
    select reached_on from import_stages stage
    where stage.import_id = imports.id and stage.status = 'telex_released'
  )`;
  const cargo = ctx.db
    .selectFrom("lots")
    .innerJoin("importLines", "importLines.id", "importLineId")
    .select(["containerId", "importId"])
    .distinct()
    .where("containerId", "=", anyOf(containerIds));
  const rows = await ctx.db
    .selectFrom(cargo.as("cargo"))
    .innerJoin("imports", "imports.id", "importId")
    .innerJoin("suppliers", "suppliers.id", "supplierId")
    .select(["containerId", "imports.id", "ref", "imports.currency", "name as supplierName"])
    .select(telexReleasedOn.as("telexReleasedOn"))
    .where("status", "<>", "cancelled")
    .orderBy("seq")
    .execute();

  const importIds = rows.map((row) => row.id);
  const amountsDue = await loadAmountsDue(ctx, importIds);
  const orders = rows.map((row) => ({
    ...row,
    balance: toMoneyString(getRequired(amountsDue, row.id).balance, row.currency),
  }));
  return groupBy(orders, (order) => order.containerId);
}

function computeTerms(ctx: Context, row: ContainerRow): Pick<PortCountdown, "freeTime" | "charge"> {
  const freeDays = row.freeDays ?? row.lastFreeDays;
  if (freeDays === null) return { freeTime: null, charge: null };

  const endDate = row.leftPortOn ?? ctx.today;
  const lastFreeDay = getLastFreeDay(row.startsOn, freeDays);
  const daysLeft = countDaysBetween(endDate, lastFreeDay);
  const freeTime = { freeDays, isProposed: row.freeDays === null, lastFreeDay, daysLeft };

  const dailyCharge = row.dailyCharge ?? row.lastDailyCharge;
  if (dailyCharge === null) return { freeTime, charge: null };
  const amount = toDecimal(dailyCharge).times(countChargedDays(lastFreeDay, endDate));
  const total = toMoneyString(amount, ctx.company.baseCurrency);
  return { freeTime, charge: { dailyCharge, isProposed: row.dailyCharge === null, total } };
}

async function loadCountdowns(
  ctx: Context,
  condition: RawBuilder<boolean>,
): Promise<PortCountdown[]> {
  const rows = await ctx.db
    .selectFrom("containers")
    .selectAll()
    .select(arrivalDate.as("startsOn"))
    .select(selectLastTyped("freeDays").as("lastFreeDays"))
    .select(selectLastTyped("dailyCharge").as("lastDailyCharge"))
    .where(arrivalDate, "is not", null)
    .where(condition)
    .orderBy(arrivalDate)
    .orderBy("createdAt")
    .execute();
  if (rows.length === 0) return [];

  const containerIds = rows.map((row) => row.id);
  const ordersByContainer = await loadOrders(ctx, containerIds);
  return rows.map((row) => ({
    ...row,
    ...computeTerms(ctx, row),
    container: row,
    orders: ordersByContainer.get(row.id) ?? [],
  }));
}

export function listPortCountdowns(ctx: Context): Promise<PortCountdown[]> {
  return loadCountdowns(ctx, isCountingDown(ctx));
}

export async function findPortCountdown(ctx: Context, id: string): Promise<PortCountdown | null> {
  await assertExists(ctx, "containers", id);
  const condition = sql<boolean>`id = ${id} and (left_port_on is not null or ${isCountingDown(ctx)})`;
  const [countdown] = await loadCountdowns(ctx, condition);
  return countdown ?? null;
}
