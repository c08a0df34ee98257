import { CalendarDateInput } from "@iom/core/contract/fields";
import { Coordinates } from "@iom/core/contract/maps";
import { toCalendarDate, type CalendarDate } from "@iom/core/dates";
import { z } from "zod";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { runAsJob } from "../../jobs/company-scope";
import { enqueueJob, type Job } from "../../jobs/job";
import type { VesselTracker, Voyage } from "../../ports";
import { recordEtas } from "../containers/record-etas";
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

interface TrackingResult {
  containerId: string;
  voyage: Voyage;
  /** Null when the service failed, or does not know the vessel. */
  report: Report | null;
  hasFailed: boolean;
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

/** Containers on the same voyage share one request. */
async function trackVoyage(
  ctx: Context,
  tracker: VesselTracker,
  { containerId, ...voyage }: TrackedVoyage,
): Promise<TrackingResult> {
  try {
    const report = await ctx.callExternal("vessels", voyage, () => fetchReport(tracker, voyage));
    return { containerId, voyage, report, hasFailed: false };
  } catch {
    return { containerId, voyage, report: null, hasFailed: true };
  }
}

async function saveFailures(ctx: Context, results: readonly TrackingResult[]): Promise<void> {
  const answeredIds = results.filter(({ hasFailed }) => !hasFailed).map((row) => row.containerId);
  await ctx.db
    .deleteFrom("trackingFailures")
    .where("containerId", "=", anyOf(answeredIds))
    .execute();

  const failures = results.filter(({ hasFailed }) => hasFailed);
  if (failures.length === 0) return;
  await ctx.db
    .insertInto("trackingFailures")
    .values(failures.map(({ containerId }) => ({ containerId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function savePositions(ctx: Context, results: readonly TrackingResult[]): Promise<void> {
  const positions = results.flatMap(({ containerId, voyage, report }) => {
    if (!report) return [];
    const { lat, lng, updatedAt: reportedAt } = report;
    return [{ containerId, vesselImo: voyage.imo, lat, lng, reportedAt }];
  });
  if (positions.length === 0) return;
  await ctx.db
    .insertInto("vesselPositions")
    .values(positions)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

function saveEtas(ctx: Context, results: readonly TrackingResult[]): Promise<void> {
  const etas = results.flatMap(({ containerId, voyage, report }) => {
    const eta = report && findDischargeEta(ctx, voyage, report);
    return eta ? [{ containerId, eta }] : [];
  });
  return recordEtas(ctx, "tracked", etas);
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
  const voyages = await listVoyages(ctx, containerIds);
  const results = await Promise.all(voyages.map((voyage) => trackVoyage(ctx, tracker, voyage)));
  await saveFailures(ctx, results);
  await savePositions(ctx, results);
  await saveEtas(ctx, results);
  return results.filter(({ hasFailed }) => hasFailed).length;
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
