import type { InputOf } from "@iom/core/contract/api";
import type { DriverRound } from "@iom/core/contract/deliveries";
import type { Saved } from "@iom/core/contract/fields";
import { DAY_MS } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import { needsSignature } from "@iom/core/lifecycles/round-lifecycle";
import type { LinkContext } from "../../context";
import { updateRecord } from "../../db/records";
import { getLinkRoundId } from "../links/link-subject";
import { recordDelivery, returnUndelivered } from "../orders/fulfil-orders";
import { lockOrders } from "../orders/order-rows";
import { endRound, startRound } from "../rounds/advance-round";
import { listOrderIds, loadRound, lockRound } from "../rounds/load-rounds";
import { storeSignature } from "./signature-file";

/** A device's clock is believed from `earliestMs` to now. Outside that, it is wrong. */
function resolveDeviceTime(ctx: LinkContext, timestamp: string, earliestMs: number): Date {
  const time = new Date(timestamp);
  return time.getTime() >= earliestMs && time <= ctx.now ? time : ctx.now;
}

export async function getDriverRound(ctx: LinkContext): Promise<DriverRound> {
  return { ...(await loadRound(ctx, getLinkRoundId(ctx))), timeZone: ctx.company.timeZone };
}

export async function startLinkRound(
  ctx: LinkContext,
  { startedAt }: InputOf<"startRound">,
): Promise<Saved> {
  const { id, status, departsAt } = await loadRound(ctx, getLinkRoundId(ctx));
  // The same link may be open in the browser and in the app.
  if (status === "active") return { id };
  return startRound(ctx, id, resolveDeviceTime(ctx, startedAt, Date.parse(departsAt) - DAY_MS));
}

export async function endStop(ctx: LinkContext, report: InputOf<"endStop">): Promise<Saved> {
  const { stopId, outcome, signerName, signature, driverNote, lines } = report;
  const round = await lockRound(ctx, getLinkRoundId(ctx), "drive");
  const stop = round.stops.find(({ id }) => id === stopId);
  if (!stop) throw new AppError("not_found");
  const isLate = stop.outcome === "skipped";
  if (stop.outcome !== null && !isLate) throw new AppError("stop_ended");

  const orderIds = listOrderIds([stop]);
  const isSigned = needsSignature(outcome) && signature !== null;
  // Ending the round put its orders back. They must not have left again, or been closed, since.
  if (isSigned && isLate) await lockOrders(ctx, orderIds, "handOver");
  if (isSigned) await recordDelivery(ctx, orderIds, lines);
  else if (!isLate) await returnUndelivered(ctx, orderIds);

  const proof = isSigned && { signerName, signatureFileKey: await storeSignature(ctx, signature) };
  const endedAt = resolveDeviceTime(ctx, report.endedAt, Number(round.startedAt));
  await updateRecord(ctx, "stops", { id: stopId, ...proof, outcome, endedAt, driverNote });

  const isLastStop = round.stops.every((other) => other === stop || other.outcome !== null);
  if (isLastStop && !isLate) await endRound(ctx, round);
  return { id: stopId };
}
