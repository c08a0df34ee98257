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
import { lockCosts } from "../costs/cost-lock";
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

async function fetchReport(tracker: VesselTracker, voyage: Voyage): Promise<Report | null> {
  const report = await tracker.fetchReport(voyage, AbortSignal.timeout(REPORT_TIMEOUT_MS));
  return Report.nullable().parse(report);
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

async function saveReport(ctx: Context, voyage: TrackedVoyage, report: Report): Promise<void> {
  const { containerId, imo: vesselImo } = voyage;
  const { lat, lng, updatedAt: reportedAt } = report;
  await ctx.db
    .insertInto("vesselPositions")
    .values({ containerId, vesselImo, lat, lng, reportedAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const eta = findDischargeEta(ctx, voyage, report);
  if (eta) await recordEta(ctx, { containerIds: [containerId], source: "tracked", eta });
}

/** Returns false when the service failed. Containers on the same voyage share one request. */
async function trackVoyage(
  ctx: Context,
  tracker: VesselTracker,
  trackedVoyage: TrackedVoyage,
): Promise<boolean> {
  const { containerId, ...voyage } = trackedVoyage;
  let report: Report | null;
  try {
    report = await ctx.callExternal("vessels", voyage, () => fetchReport(tracker, voyage));
  } catch {
    await ctx.db
      .insertInto("trackingFailures")
      .values({ containerId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return false;
  }
  await ctx.db.deleteFrom("trackingFailures").where("containerId", "=", containerId).execute();
  if (report) await saveReport(ctx, trackedVoyage, report);
  return true;
}

/** Tracks every container under way by default. Returns how many of them failed. */
export async function trackVessels(
  ctx: Context,
  containerIds?: readonly string[],
): Promise<number> {
  const tracker = ctx.ports.vessels;
  if (!tracker) return 0;

  // Taken by every write to several containers.
  await lockCosts(ctx);
  let failureCount = 0;
  for (const voyage of await listVoyages(ctx, containerIds)) {
    if (!(await trackVoyage(ctx, tracker, voyage))) failureCount++;
  }
  return failureCount;
}

export const trackVesselsJob: Job<{ companyId: string; containerIds?: readonly string[] }> = {
  name: "track-vessels",
  retryCount: 0,
  callsConnector: true,
  async run(services, { companyId, containerIds }) {
    await runAsJob(services, companyId, "vessel_tracking", (ctx) =>
      trackVessels(ctx, containerIds),
    );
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
