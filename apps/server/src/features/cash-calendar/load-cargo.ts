import { getRequired, listUnique } from "@iom/core/collections";
import { addDays, type CalendarDate } from "@iom/core/dates";
import type { ImportStatus } from "@iom/core/lifecycles/import-lifecycle";
import type { Currency } from "@iom/core/money/currency";
import { sumIfKnown, type Decimal } from "@iom/core/money/decimal";
import type { CashFlow } from "@iom/core/rules/cash-calendar";
import { findExpectedArrival, type ExpectedArrival } from "@iom/core/rules/expected-arrival";
import { CM3_PER_M3, computeVolumeCm3 } from "@iom/core/rules/import-totals";
import { sql } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { loadLeadTimes, orderDate } from "../suppliers/lead-times";

/** The lots of one import that travel in one container, or that have none yet. */
export interface Cargo {
  importId: string;
  ref: string;
  status: ImportStatus;
  currency: Currency;
  incoterm: string | null;
  supplierName: string;
  containerId: string | null;
  containerLabel: string | null;
  isBySea: boolean;
  /** Past the quote, or a quote whose deposit's transfer is prepared. */
  isCommitted: boolean;
  volumeM3: Decimal | null;
  arrival: ExpectedArrival | null;
}

type Packing = Parameters<typeof computeVolumeCm3>[0];

const packings = sql<Packing[]>`json_agg(json_build_object(
  'qty', lots.qty, 'unitsPerCarton', units_per_carton, 'cartonCm3', carton_cm3
))`;

const isCommitted = sql<boolean>`
  status <> 'quoted' or exists (select from payment_drafts draft where draft.import_id = imports.id)
`;

/** An import may arrive without a container. */
const arrivalDate = sql<CalendarDate | null>`coalesce(arrived_on, (
  select min(reached_on) from import_stages stage
  where stage.import_id = imports.id and stage.status in ('arrived', 'received')
))`;

/** Of `importIds`, of the imports still to be received, and of those received since `receivedSince`. */
export async function loadCargo(
  ctx: Context,
  { importIds, receivedSince }: { importIds: readonly string[]; receivedSince: CalendarDate },
): Promise<Cargo[]> {
  const recentIds = ctx.db
    .selectFrom("receipts")
    .select("importId")
    .where("receivedOn", ">=", receivedSince);
  const openImports = ctx.db
    .selectFrom("imports")
    .select("id")
    .where((eb) =>
      eb.or([
        eb("status", "<", "received"),
        eb("id", "=", anyOf(importIds)),
        eb("id", "in", recentIds),
      ]),
    );
  // As an array, since the planner overestimates their count and would read every lot.
  const cargo = ctx.db
    .selectFrom("importLines")
    .innerJoin("lots", "importLineId", "importLines.id")
    .select(["importId", "containerId", packings.as("packings")])
    .where("importId", "=", sql<string>`any(array${openImports})`)
    .groupBy(["importId", "containerId"]);
  const rows = await ctx.db
    .selectFrom(cargo.as("cargo"))
    .innerJoin("imports", "imports.id", "importId")
    .leftJoin("containers", "containers.id", "containerId")
    .select(["importId", "ref", "status", "currency", "incoterm", "supplierId"])
    .select(["containerId", "packings", "mode", "eta", arrivalDate.as("arrivedOn")])
    .select([orderDate.as("orderedOn"), isCommitted.as("isCommitted")])
    .select((eb) => eb.fn.coalesce("number", "billOfLadingNumber").as("containerLabel"))
    .orderBy("imports.seq")
    .orderBy("containers.createdAt")
    .execute();

  const leadTimes = await loadLeadTimes(ctx, listUnique(rows.map((row) => row.supplierId)));
  return rows.map((row) => {
    const { supplierName, leadDays } = getRequired(leadTimes, row.supplierId);
    const orderedOn = row.status === "quoted" ? ctx.today : row.orderedOn;
    return {
      ...row,
      supplierName,
      isBySea: row.mode !== "air" && row.mode !== "road",
      volumeM3: sumIfKnown(row.packings.map(computeVolumeCm3))?.div(CM3_PER_M3) ?? null,
      arrival: row.isCommitted ? findExpectedArrival({ ...row, orderedOn }, leadDays) : null,
    };
  });
}

/** Dates a payment that falls `advanceDays` before the first of `arrivals`. */
export function dateByArrival(
  arrivals: readonly (ExpectedArrival | null)[],
  advanceDays = 0,
): Required<Pick<CashFlow, "date" | "notes">> {
  const [first] = arrivals
    .filter((arrival) => arrival !== null)
    .sort((a, b) => a.date.localeCompare(b.date));
  if (!first) return { date: null, notes: [] };
  return {
    date: addDays(first.date, -advanceDays),
    notes: first.source === "arrival" ? [] : [first.source],
  };
}
