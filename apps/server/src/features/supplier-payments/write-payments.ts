// Each function runs a fixed number of queries. Its caller holds the cost lock.
import { getRequired, indexById, listUnique } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { CalendarDate } from "@iom/core/dates";
import { AppError, createFieldError } from "@iom/core/errors";
import { importLifecycle } from "@iom/core/lifecycles/import-lifecycle";
import { assertWholeMinorUnits } from "@iom/core/money/currency";
import { sumDecimals, toDecimal } from "@iom/core/money/decimal";
import { computeAmountsDue, isRefund } from "@iom/core/rules/import-balance";
import { assertNotFuture, type Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { incrementVersions, insertRows, updateRows } from "../../db/records";
import { setTransferFees } from "../costs/set-transfer-fees";
import { revalueReceipts } from "../costs/value-receipts";
import { recordStages, setImportStatus } from "../imports/import-stages";
import { loadImportAccounts, type ImportAccount } from "./import-account";

type Payment = InputOf<"createSupplierPayment">;
type Accounts = ReadonlyMap<string, ImportAccount>;

function loadAccounts(ctx: Context, payments: readonly { importId: string }[]): Promise<Accounts> {
  return loadImportAccounts(ctx, listUnique(payments.map((payment) => payment.importId)));
}

/** Throws at the field that is wrong. The fee is stored as a cost entry. */
function toPaymentRow<Input extends Payment>(
  ctx: Context,
  { fee, ...payment }: Input,
  accounts: Accounts,
): Omit<Input, "fee"> {
  const { baseCurrency } = ctx.company;
  const { currency } = getRequired(accounts, payment.importId);
  assertNotFuture(ctx, payment.paidOn, "paidOn");
  if (toDecimal(payment.amount).eq(0)) throw createFieldError("amount", "not_positive");
  if (payment.baseAmount && toDecimal(payment.baseAmount).times(payment.amount).lte(0)) {
    throw createFieldError("baseAmount", "not_positive");
  }
  assertWholeMinorUnits(payment.amount, currency, "amount");
  if (payment.baseAmount) assertWholeMinorUnits(payment.baseAmount, baseCurrency, "baseAmount");
  if (fee) assertWholeMinorUnits(fee, baseCurrency, "fee");
  return currency === baseCurrency ? { ...payment, baseAmount: payment.amount } : payment;
}

/** The date of the payment that completes the deposit. */
function findDepositDate(account: ImportAccount): CalendarDate | undefined {
  const completingPayment = account.payments.find((_, index) => {
    const payments = account.payments.slice(0, index + 1);
    return computeAmountsDue({ ...account, payments }).depositDue.eq(0);
  });
  return completingPayment?.paidOn;
}

/** Refunds above the payments, in either currency, would give the goods a negative cost. */
function assertRefundsFit({ payments }: ImportAccount): void {
  const converted = payments.filter((payment) => payment.baseAmount !== null);
  const paid = sumDecimals(payments.map((payment) => payment.amount));
  const convertedPaid = sumDecimals(converted.map((payment) => payment.amount));
  const basePaid = sumDecimals(converted.flatMap((payment) => payment.baseAmount ?? []));
  if (paid.lt(0) || (convertedPaid.gt(0) && basePaid.lte(0))) {
    throw new AppError("refund_exceeds_payments");
  }
}

/** Brings the deposit stages and the stock's value in line with the payments as they now are. */
async function applyPayments(ctx: Context, formerAccounts: Accounts): Promise<void> {
  const importIds = [...formerAccounts.keys()];
  const accounts = await loadImportAccounts(ctx, importIds);
  for (const account of accounts.values()) assertRefundsFit(account);

  const paidDeposits = [];
  const unpaidIds = [];
  for (const [importId, former] of formerAccounts) {
    const reachedOn = findDepositDate(getRequired(accounts, importId));
    if (former.status === "quoted" && reachedOn) paidDeposits.push({ importId, reachedOn });
    if (former.status === "deposit_paid" && findDepositDate(former) && !reachedOn) {
      unpaidIds.push(importId);
    }
  }
  await recordStages(ctx, "deposit_paid", paidDeposits);
  await setImportStatus(ctx, unpaidIds, "quoted");
  await revalueReceipts(ctx, { importIds });
}

export async function insertSupplierPayments(
  ctx: Context,
  payments: readonly Payment[],
): Promise<void> {
  if (payments.length === 0) return;
  const accounts = await loadAccounts(ctx, payments);
  for (const { importId } of payments.filter((payment) => !isRefund(payment))) {
    importLifecycle.assertAction(getRequired(accounts, importId).status, "pay");
  }

  const rows = payments.map((payment) => toPaymentRow(ctx, payment, accounts));
  await insertRows(ctx, "supplierPayments", rows);
  await setTransferFees(ctx, payments);
  await applyPayments(ctx, accounts);
}

/** Also changes matched payments, so that their matches can. */
export async function overwriteSupplierPayments(
  ctx: Context,
  payments: readonly (Payment & { version: number })[],
): Promise<void> {
  if (payments.length === 0) return;
  const accounts = await loadAccounts(ctx, payments);
  const rows = payments.map((payment) => toPaymentRow(ctx, payment, accounts));
  const stored = indexById([...accounts.values()].flatMap((account) => account.payments));
  if (rows.some(({ id, version }) => getRequired(stored, id).version !== version)) {
    throw new AppError("version_conflict");
  }

  await updateRows(ctx, "supplierPayments", incrementVersions(rows));
  await setTransferFees(ctx, payments);
  await applyPayments(ctx, accounts);
}

/** A fee's cost entry is deleted with its payment, by its foreign key. */
export async function deleteSupplierPayments(
  ctx: Context,
  payments: readonly Pick<Payment, "id" | "importId">[],
): Promise<void> {
  const accounts = await loadAccounts(ctx, payments);
  await ctx.db
    .deleteFrom("supplierPayments")
    .where("id", "=", anyOf(payments.map((payment) => payment.id)))
    .execute();
  await applyPayments(ctx, accounts);
}
