import type { DriverRound } from "@iom/core/contract/deliveries";
import type { OutboxEntry } from "../../data/outbox-entry";
import { listPendingWrites } from "../round/round-outbox";

/** The round as it will be once the writes that wait on this device are sent. */
export function applyPendingReports(
  round: DriverRound,
  entries: readonly OutboxEntry[],
): DriverRound {
  const reports = listPendingWrites(entries, "endStop");
  const stops = round.stops.map((stop) => {
    const report = reports.find(({ stopId }) => stopId === stop.id);
    if (!report) return stop;
    const { outcome, endedAt, signerName = null, driverNote = null } = report;
    return { ...stop, outcome, endedAt, signerName, driverNote };
  });

  const isStarting =
    round.status === "published" && listPendingWrites(entries, "startRound").length > 0;
  if (round.status !== "active" && !isStarting) return round;
  return { ...round, stops, status: stops.every((stop) => stop.outcome) ? "done" : "active" };
}
