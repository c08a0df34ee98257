import { Lifecycle } from "./lifecycle";

export const ROUND_STATUSES = ["draft", "published", "active", "done"] as const;

export type RoundStatus = (typeof ROUND_STATUSES)[number];

const TRANSITIONS = {
  edit: { from: ["draft", "published"] },
  delete: { from: ["draft", "published"] },
  publish: { from: ["draft"], to: "published" },
  share: { from: ["published", "active", "done"] },
  pick: { from: ["published"] },
  start: { from: ["published"], to: "active" },
  // A driver who had no network may report a stop after the office has ended the round.
  drive: { from: ["active", "done"] },
  end: { from: ["active"], to: "done" },
} as const;

export type RoundAction = keyof typeof TRANSITIONS;

export const roundLifecycle = new Lifecycle(ROUND_STATUSES, TRANSITIONS);

export const DRIVER_OUTCOMES = ["delivered", "partly_delivered", "refused", "closed"] as const;

/** A stop is `skipped` when the office ends the round before the driver reaches it. */
export const STOP_OUTCOMES = [...DRIVER_OUTCOMES, "skipped"] as const;

export type DriverOutcome = (typeof DRIVER_OUTCOMES)[number];
export type StopOutcome = (typeof STOP_OUTCOMES)[number];

export function needsSignature(outcome: StopOutcome): boolean {
  return outcome === "delivered" || outcome === "partly_delivered";
}

/** Once a round has ended, only a driver with stops left to report has a use for a new link. */
export function canCreateRoundLink(
  round: { status: RoundStatus; stops: readonly { outcome: StopOutcome | null }[] },
  kind: "picker" | "driver",
): boolean {
  if (round.status !== "done") return roundLifecycle.allowsAction(round.status, "share");
  return kind === "driver" && round.stops.some((stop) => stop.outcome === "skipped");
}
