import { randomUUID } from "node:crypto";
import { getRequired, groupBy, indexById } from "@iom/core/collections";
import { SupplierPayment } from "@iom/core/contract/supplier-payments";
import { toMoneyString } from "@iom/core/money/currency";
import { sumDecimals, toDecimal, type DecimalString } from "@iom/core/money/decimal";
import type { z } from "zod";
import type { Context } from "../../context";
import { recordStage } from "../imports/import-stages";
import { getImportId, loadImportAccount } from "../supplier-payments/import-account";
import {
  createSupplierPayment,
  deleteSupplierPayment,
  overwriteSupplierPayment,
} from "../supplier-payments/supplier-payments";
import { insertMatches, isConvertedByBank, listMatches, type StoredMatch } from "./match-rows";
import type { PlannedMatch } from "./plan-matches";

/** What was typed before the first match. Null for a payment that a match created. */
const TypedValues = SupplierPayment.pick({
  amount: true,
  baseAmount: true,
  fee: true,
  proofFileKey: true,
}).nullable();
type TypedValues = z.output<typeof TypedValues>;

async function getPayment(ctx: Context, id: string): Promise<SupplierPayment> {
  const account = await loadImportAccount(ctx, await getImportId(ctx, "supplierPayments", id));
  return getRequired(indexById(account.payments), id);
}

/** From an account in a foreign currency, a typed cost is better than the day's reference rate. */
function getBaseAmount(ctx: Context, transfer: StoredMatch, typed: TypedValues): DecimalString {
  if (isConvertedByBank(ctx, transfer) || !typed?.baseAmount) return transfer.baseAmount;
  return toDecimal(typed.amount).eq(transfer.amount) ? typed.baseAmount : transfer.baseAmount;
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

/** Deleting a deposit steps the import back, unless that stage was set before the match. */
async function deleteCreatedPayment(ctx: Context, id: string): Promise<void> {
  const earlierStage = await ctx.db
    .selectFrom("supplierPayments as payment")
    .innerJoin("imports", "imports.id", "payment.importId")
    .innerJoin("importStages as stage", "stage.importId", "imports.id")
    .select(["stage.importId", "stage.status", "reachedOn"])
    .where("payment.id", "=", id)
    .where("imports.status", "=", "deposit_paid")
    .where("stage.status", "=", "deposit_paid")
    .whereRef("stage.createdAt", "<", "payment.createdAt")
    .executeTakeFirst();
  await deleteSupplierPayment(ctx, id);
  if (earlierStage) await recordStage(ctx, earlierStage);
}

/** Lays the payment's current matches over what was typed. */
async function refreshPayment(ctx: Context, id: string, typed: TypedValues): Promise<void> {
  const matches = await listMatches(ctx, "supplierPaymentId", [id]);
  const transfer = matches.find((match) => match.kind !== "transfer_fee");
  const amounts = transfer
    ? { amount: transfer.amount, baseAmount: getBaseAmount(ctx, transfer, typed) }
    : typed;
  if (!amounts) return deleteCreatedPayment(ctx, id);

  const { version, paidOn } = await getPayment(ctx, id);
  await overwriteSupplierPayment(ctx, {
    ...amounts,
    id,
    version,
    paidOn,
    fee: sumFees(ctx, matches) ?? typed?.fee ?? null,
    proofFileKey: typed?.proofFileKey ?? transfer?.proofFileKey ?? null,
  });
}

/** Brings the payments of matches that were changed or removed in line with those that remain. */
export async function refreshSupplierPayments(
  ctx: Context,
  matches: readonly StoredMatch[],
): Promise<void> {
  for (const [id, [first]] of groupBy(matches, (match) => match.supplierPaymentId)) {
    if (id) await refreshPayment(ctx, id, TypedValues.parse(first.replacedValues));
  }
}

async function payImport(ctx: Context, match: PlannedMatch): Promise<void> {
  const { line, target, paidOn, figures } = match;
  const { id: supplierPaymentId } = await createSupplierPayment(ctx, {
    id: randomUUID(),
    importId: target.targetId,
    paidOn,
    amount: figures.amount,
    baseAmount: figures.baseAmount,
    fee: figures.baseFee,
    proofFileKey: line.proofFileKey,
  });
  await insertMatches(ctx, [match], { supplierPaymentId });
}

async function linkPayment(ctx: Context, match: PlannedMatch): Promise<void> {
  const id = match.target.targetId;
  const [earlier] = await listMatches(ctx, "supplierPaymentId", [id]);
  const typed = TypedValues.parse(earlier ? earlier.replacedValues : await getPayment(ctx, id));
  await insertMatches(ctx, [match], { supplierPaymentId: id, replacedValues: typed });
  await refreshPayment(ctx, id, typed);
}

export async function matchSupplierPayments(
  ctx: Context,
  matches: readonly PlannedMatch[],
): Promise<void> {
  for (const match of matches) {
    const { kind } = match.target;
    if (kind === "import") await payImport(ctx, match);
    if (kind === "supplier_payment" || kind === "transfer_fee") await linkPayment(ctx, match);
  }
}
