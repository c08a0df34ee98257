import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { LeadTime } from "@iom/core/contract/restock";
import type { CalendarDate } from "@iom/core/dates";
import { sql } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { updateRecord } from "../../db/records";

const SAMPLE_SIZE = 5;

/** Null for an import that was entered after its shipment, whose order has no date. */
export const orderDate = sql<CalendarDate | null>`(
  select min(reached_on) from import_stages stage
  where stage.import_id = imports.id and stage.status in ('deposit_paid', 'production')
)`;

const receiptDate = sql`(
  select reached_on from import_stages stage where stage.import_id = imports.id and stage.status = 'received'
)`;

/** An import whose stages were all entered on one day measures nothing. */
const measuredLeadTime = sql<{ medianDays: number | null; importCount: number }>`(
  select ceil(percentile_cont(0.5) within group (order by day_count))::int as median_days,
    count(*) as import_count
  from (
    select ${receiptDate} - ${orderDate} as day_count from imports
    where supplier_id = suppliers.id and ${receiptDate} > ${orderDate}
    order by seq desc
    limit ${SAMPLE_SIZE}
  ) latest
)`;

/** By supplier id. */
export async function loadLeadTimes(
  ctx: Context,
  supplierIds: readonly string[],
): Promise<Map<string, LeadTime>> {
  const rows = await ctx.db
    .selectFrom("suppliers")
    .crossJoinLateral(measuredLeadTime.as("measured"))
    .select(["id as supplierId", "name as supplierName", "importCount"])
    .select((eb) => eb.fn.coalesce("medianDays", "typedLeadDays").as("leadDays"))
    .where("id", "=", anyOf(supplierIds))
    .execute();
  return new Map(rows.map((row) => [row.supplierId, row]));
}

export function setLeadTime(
  ctx: Context,
  { id, leadDays }: InputOf<"setLeadTime">,
): Promise<Saved> {
  return updateRecord(ctx, "suppliers", { id, typedLeadDays: leadDays });
}
