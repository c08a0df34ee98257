import { randomUUID } from "node:crypto";
import { getRequired, groupBy, indexById, listUnique } from "@iom/core/collections";
import { LIMITS } from "@iom/core/limits";
import { sumDecimals } from "@iom/core/money/decimal";
import type { Context } from "../../context";
import { truncateText } from "../../truncate-text";
import { recordPayments, reversePayments, type PaymentInput } from "../payments/record-payments";
import { insertMatches, type RecordedMatch, type StoredMatch } from "./match-rows";
import type { PlannedMatch } from "./plan-matches";

function buildPayment(
  storeId: string,
  matches: readonly [PlannedMatch, ...PlannedMatch[]],
): PaymentInput {
  const [{ line, paidOn }] = matches;
  const allocations = matches.map(({ target, figures }) => ({
    invoiceId: target.targetId,
    amount: target.isDebit ? `-${figures.amount}` : figures.amount,
  }));
  return {
    id: randomUUID(),
    storeId,
    paidOn,
    method: "transfer",
    reference: truncateText(line.reference, LIMITS.nameLength) || null,
    amount: sumDecimals(allocations.map((allocation) => allocation.amount)).toString(),
    allocations,
    // `resolveParts` has checked each amount, under the invoices' locks.
    allowsOverpayment: true,
    allowsPaidInvoices: true,
  };
}

function linkToPayment(match: PlannedMatch, paymentId: string): RecordedMatch {
  return { ...match, record: { paymentId } };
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
  const payments = [];
  const links = [];
  for (const group of groups.values()) {
    const payment = buildPayment(getStoreId(group[0]), group);
    payments.push(payment);
    links.push(...group.map((match) => linkToPayment(match, payment.id)));
  }
  const typedLinks = matches
    .filter(({ target }) => target.kind === "payment")
    .map((match) => linkToPayment(match, match.target.targetId));

  await recordPayments(ctx, payments);
  await insertMatches(ctx, [...links, ...typedLinks]);
}

/** Reverses the payments that the removed matches recorded. A typed one stays. */
export function undoStorePayments(
  ctx: Context,
  removedMatches: readonly StoredMatch[],
): Promise<void> {
  const recorded = removedMatches.filter((match) => match.kind === "invoice");
  return reversePayments(ctx, listUnique(recorded.map((match) => match.paymentId)));
}
