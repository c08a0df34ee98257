import { randomUUID } from "node:crypto";
import { getRequired, groupBy, indexById, listUnique } from "@iom/core/collections";
import { LIMITS } from "@iom/core/limits";
import { sumDecimals } from "@iom/core/money/decimal";
import type { Context } from "../../context";
import { recordPayment, reversePayment } from "../payments/record-payment";
import { insertMatches, type StoredMatch } from "./match-rows";
import type { PlannedMatch } from "./plan-matches";

async function payInvoices(
  ctx: Context,
  storeId: string,
  matches: readonly [PlannedMatch, ...PlannedMatch[]],
): Promise<void> {
  const [{ line, paidOn }] = matches;
  const allocations = matches.map(({ target, figures }) => ({
    invoiceId: target.targetId,
    amount: target.isDebit ? `-${figures.amount}` : figures.amount,
  }));
  const { id: paymentId } = await recordPayment(ctx, {
    id: randomUUID(),
    storeId,
    paidOn,
    method: "transfer",
    reference: line.reference.slice(0, LIMITS.nameLength) || null,
    amount: sumDecimals(allocations.map((allocation) => allocation.amount)).toString(),
    allocations,
  });
  await insertMatches(ctx, matches, { paymentId });
}

/** Records one payment per line and store, and links those that were typed. */
export async function matchStorePayments(
  ctx: Context,
  matches: readonly PlannedMatch[],
  invoices: readonly { id: string; storeId: string }[],
): Promise<void> {
  const invoicesById = indexById(invoices);
  const getStoreId = ({ target }: PlannedMatch): string =>
    getRequired(invoicesById, target.targetId).storeId;

  const invoiceMatches = matches.filter(({ target }) => target.kind === "invoice");
  const groups = groupBy(invoiceMatches, (match) => `${match.line.id}/${getStoreId(match)}`);
  for (const group of groups.values()) await payInvoices(ctx, getStoreId(group[0]), group);

  for (const match of matches.filter(({ target }) => target.kind === "payment")) {
    await insertMatches(ctx, [match], { paymentId: match.target.targetId });
  }
}

/** Reverses the payments that the removed matches recorded. A typed one stays. */
export async function undoStorePayments(
  ctx: Context,
  removedMatches: readonly StoredMatch[],
): Promise<void> {
  const recorded = removedMatches.filter((match) => match.kind === "invoice");
  for (const paymentId of listUnique(recorded.map((match) => match.paymentId))) {
    await reversePayment(ctx, paymentId);
  }
}
