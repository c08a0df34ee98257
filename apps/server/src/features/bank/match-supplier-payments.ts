import { randomUUID } from "node:crypto";
import { getRequired, groupBy, indexById, listUnique } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import { SupplierPayment } from "@iom/core/contract/supplier-payments";
import { toMoneyString } from "@iom/core/money/currency";
import { sumDecimals, toDecimal, type DecimalString } from "@iom/core/money/decimal";
import type { MatchKind } from "@iom/core/rules/bank/match-targets";
import { isRefund } from "@iom/core/rules/import-balance";
import type { z } from "zod";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { recordStages } from "../imports/import-stages";
import { listSupplierPayments, type ImportPayment } from "../supplier-payments/import-account";
import {
  deleteSupplierPayments,
  insertSupplierPayments,
  overwriteSupplierPayments,
} from "../supplier-payments/write-payments";
import {
  insertMatches,
  isConvertedByBank,
  listMatchesByRecord,
  type MatchRow,
  type RecordedMatch,
  type StoredMatch,
} from "./match-rows";
import type { PlannedMatch } from "./plan-matches";

/** What was typed before the first match. Null for a payment that a match created. */
const TypedValues = SupplierPayment.pick({
  amount: true,
  baseAmount: true,
  fee: true,
  proofFileKey: true,
}).nullable();
type TypedValues = z.output<typeof TypedValues>;

/** A match's amounts are positive, whereas those of a refund are negative. */
function applySign(amount: DecimalString, isNegative: boolean): DecimalString {
  return isNegative ? `-${amount}` : amount;
}

/** From an account in a foreign currency, a typed cost is better than the day's reference rate. */
function getTransferAmounts(
  ctx: Context,
  payment: ImportPayment,
  transfer: StoredMatch,
  typed: TypedValues,
): Record<"amount" | "baseAmount", DecimalString> {
  const amount = applySign(transfer.amount, isRefund(payment));
  if (
    typed?.baseAmount &&
    !isConvertedByBank(ctx, transfer) &&
    toDecimal(amount).eq(typed.amount)
  ) {
    return { amount, baseAmount: typed.baseAmount };
  }
  return { amount, baseAmount: applySign(transfer.baseAmount, isRefund(payment)) };
}

/** The bank's fees, inside the transfer and on their own lines, replace a typed fee. */
function sumFees(ctx: Context, matches: readonly StoredMatch[]): DecimalString | null {
  const feeLines = matches.filter((match) => match.kind === "transfer_fee");
  const total = sumDecimals([
    ...matches.map((match) => match.baseFee),
    ...feeLines.map((match) => match.baseAmount),
  ]);
  return total.gt(0) ? toMoneyString(total, ctx.company.baseCurrency) : null;
}

/** Deleting a deposit steps its import back, unless that stage was set before the matches. */
async function deleteCreatedPayments(
  ctx: Context,
  payments: readonly ImportPayment[],
): Promise<void> {
  if (payments.length === 0) return;
  const earlierStages = await ctx.db
    .selectFrom("supplierPayments as payment")
    .innerJoin("imports", "imports.id", "payment.importId")
    .innerJoin("importStages as stage", "stage.importId", "imports.id")
    .select(["stage.importId", "reachedOn"])
    .where("payment.id", "=", anyOf(payments.map((payment) => payment.id)))
    .where("imports.status", "=", "deposit_paid")
    .where("stage.status", "=", "deposit_paid")
    .groupBy(["stage.importId", "reachedOn", "stage.createdAt"])
    .having("stage.createdAt", "<", ({ fn }) => fn.min("payment.createdAt"))
    .execute();
  await deleteSupplierPayments(ctx, payments);
  await recordStages(ctx, "deposit_paid", earlierStages);
}

/** The payment's matches laid over what was typed. Null when neither gives it an amount. */
function computeValues(
  ctx: Context,
  payment: ImportPayment,
  matches: readonly StoredMatch[],
  typed: TypedValues,
): TypedValues {
  const transfer = matches.find((match) => match.kind !== "transfer_fee");
  const amounts = transfer ? getTransferAmounts(ctx, payment, transfer, typed) : typed;
  if (!amounts) return null;
  return {
    ...amounts,
    fee: sumFees(ctx, matches) ?? typed?.fee ?? null,
    proofFileKey: typed?.proofFileKey ?? transfer?.proofFileKey ?? null,
  };
}

/** Brings the payments of matches that were changed or removed in line with those that remain. */
export async function refreshSupplierPayments(
  ctx: Context,
  changedMatches: readonly MatchRow[],
): Promise<void> {
  const ids = listUnique(changedMatches.map((match) => match.supplierPaymentId));
  if (ids.length === 0) return;
  const changesByPayment = groupBy(changedMatches, (match) => match.supplierPaymentId);
  const matchesByPayment = await listMatchesByRecord(ctx, "supplierPaymentId", ids);

  const updated = [];
  const unmatched = [];
  for (const payment of await listSupplierPayments(ctx, "id", ids)) {
    const { id, version, importId, paidOn } = payment;
    const typed = TypedValues.parse(getRequired(changesByPayment, id)[0].replacedValues);
    const values = computeValues(ctx, payment, matchesByPayment.get(id) ?? [], typed);
    if (values) updated.push({ ...values, id, version, importId, paidOn });
    else unmatched.push(payment);
  }
  await overwriteSupplierPayments(ctx, updated);
  await deleteCreatedPayments(ctx, unmatched);
}

function buildPayment({
  line,
  target,
  paidOn,
  figures,
}: PlannedMatch): InputOf<"createSupplierPayment"> {
  return {
    id: randomUUID(),
    importId: target.targetId,
    paidOn,
    amount: applySign(figures.amount, !target.isDebit),
    baseAmount: applySign(figures.baseAmount, !target.isDebit),
    fee: figures.baseFee,
    proofFileKey: line.proofFileKey,
  };
}

async function payImports(ctx: Context, matches: readonly PlannedMatch[]): Promise<void> {
  const payments = [];
  const links = [];
  for (const match of matches) {
    const payment = buildPayment(match);
    payments.push(payment);
    links.push({ ...match, record: { supplierPaymentId: payment.id } });
  }
  await insertSupplierPayments(ctx, payments);
  await insertMatches(ctx, links);
}

async function linkPayments(ctx: Context, matches: readonly PlannedMatch[]): Promise<void> {
  if (matches.length === 0) return;
  const ids = matches.map(({ target }) => target.targetId);
  const earlierMatches = await listMatchesByRecord(ctx, "supplierPaymentId", ids);
  const paymentsById = indexById(await listSupplierPayments(ctx, "id", ids));

  const links = matches.map((match): RecordedMatch => {
    const id = match.target.targetId;
    const earlier = earlierMatches.get(id)?.[0];
    const typed = earlier ? earlier.replacedValues : getRequired(paymentsById, id);
    return {
      ...match,
      record: { supplierPaymentId: id, replacedValues: TypedValues.parse(typed) },
    };
  });
  await refreshSupplierPayments(ctx, await insertMatches(ctx, links));
}

export async function matchSupplierPayments(
  ctx: Context,
  matches: readonly PlannedMatch[],
): Promise<void> {
  const selectMatches = (...kinds: MatchKind[]): PlannedMatch[] =>
    matches.filter(({ target }) => kinds.includes(target.kind));
  await payImports(ctx, selectMatches("import"));
  await linkPayments(ctx, selectMatches("supplier_payment", "transfer_fee"));
}
