import { CalendarDateInput } from "@iom/core/contract/fields";
import { Coordinates } from "@iom/core/contract/maps";
import { toCalendarDate, type CalendarDate } from "@iom/core/dates";
import { z } from "zod";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { runAsJob } from "../../jobs/company-scope";
import { enqueueJob, type Job } from "../../jobs/job";
import type { VesselTracker, Voyage } from "../../ports";
import { recordEta } from "../containers/record-eta";
import { lockCosts } from "../costs/value-receipts";
import { isSameSeaPort } from "./sea-ports";

const REPORT_TIMEOUT_MS = 10_000;

const Timestamp = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

/** Reports come from outside: AIS, for one, gives latitude 91 for an unknown position. */
const Report = Coordinates.extend({
  eta: z.union([CalendarDateInput, Timestamp]).nullable(),
  updatedAt: Timestamp,
  destination: z.string().optional(),
});
type Report = z.output<typeof Report>;

interface TrackedVoyage extends Voyage {
  containerId: string;
}

/** From departure to arrival: before its ETD, the vessel is on another voyage. */
function listVoyages(ctx: Context, containerIds?: readonly string[]): Promise<TrackedVoyage[]> {
  return ctx.db
    .selectFrom("containers")
    .select(["id as containerId", "vesselImo as imo", "portLoading", "portDischarge", "etd", "eta"])
    .where("vesselImo", "is not", null)
    .where("arrivedOn", "is", null)
    .where((eb) => eb("etd", "is", null).or("etd", "<=", ctx.today))
    .where((eb) => (containerIds ? eb("id", "=", anyOf(containerIds)) : eb.lit(true)))
    .$narrowType<{ imo: string }>()
    .execute();
}

async function fetchReport(
  tracker: VesselTracker,
  voyage: TrackedVoyage,
): Promise<[TrackedVoyage, Report | null]> {
  const report = await tracker.fetchReport(voyage, AbortSignal.timeout(REPORT_TIMEOUT_MS));
  return [voyage, Report.nullable().parse(report)];
}

/** A vessel announces its next call, which is often not where our container is discharged. */
function findDischargeEta(
  ctx: Context,
  { portDischarge }: Voyage,
  { eta, destination }: Report,
): CalendarDate | null {
  if (eta === null || portDischarge === null) return null;
  if (!isSameSeaPort(destination ?? portDischarge, portDischarge)) return null;
  return eta instanceof Date ? toCalendarDate(eta, ctx.company.timeZone) : eta;
}

async function saveReport(
  ctx: Context,
  voyage: TrackedVoyage,
  report: Report | null,
): Promise<void> {
  if (report === null) return;
  const { containerId, imo: vesselImo } = voyage;
  const { lat, lng, updatedAt: reportedAt } = report;
  await ctx.db
    .insertInto("vesselPositions")
    .values({ containerId, vesselImo, lat, lng, reportedAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const eta = findDischargeEta(ctx, voyage, report);
  if (eta) await recordEta(ctx, { containerId, source: "tracked", eta });
}

/** Tracks every container under way by default. Returns the errors of the vessels that failed. */
export async function trackVessels(
  ctx: Context,
  containerIds?: readonly string[],
): Promise<unknown[]> {
  const tracker = ctx.ports.vessels;
  if (!tracker) return [];
  const voyages = await listVoyages(ctx, containerIds);
  const results = await Promise.allSettled(voyages.map((voyage) => fetchReport(tracker, voyage)));

  // Taken once the service has answered, like every write to several containers.
  await lockCosts(ctx);
  const errors: unknown[] = [];
  for (const result of results) {
    if (result.status === "fulfilled") await saveReport(ctx, ...result.value);
    else errors.push(result.reason);
  }
  return errors;
}

export const trackVesselsJob: Job<{ companyId: string; containerIds?: readonly string[] }> = {
  name: "track-vessels",
  retryCount: 0,
  async run(services, { companyId, containerIds }) {
    const errors = await runAsJob(services, companyId, "vessel_tracking", (ctx) =>
      trackVessels(ctx, containerIds),
    );
    for (const err of errors) services.logger.error({ err, companyId }, "vessel tracking failed");
  },
};

/** Gets a first position after the commit, without waiting for the scheduled checks. */
export async function queueVesselTracking(
  ctx: Context,
  containerIds: readonly string[],
): Promise<void> {
  if (!ctx.ports.vessels) return;
  await enqueueJob(ctx.db, trackVesselsJob, { companyId: ctx.company.id, containerIds });
}
