import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { importLifecycle } from "@iom/core/lifecycles/import-lifecycle";
import { assertWholeMinorUnits, type Currency } from "@iom/core/money/currency";
import type { DecimalString } from "@iom/core/money/decimal";
import { computeAmountsDue } from "@iom/core/rules/import-balance";
import { assertNotFuture, type Context } from "../../context";
import { insertRecord, updateVersioned } from "../../db/records";
import { assertNotMatched } from "../bank/matched-records";
import { setTransferFee } from "../costs/set-transfer-fee";
import { lockCosts, revalueReceipts } from "../costs/value-receipts";
import { findStoredFile } from "../files/stored-files";
import { recordStage, setImportStatus } from "../imports/import-stages";
import { getImportId, loadImportAccount, type ImportAccount } from "./import-account";

type PaymentInput = InputOf<"createSupplierPayment"> | InputOf<"updateSupplierPayment">;

async function assertValidPayment(
  ctx: Context,
  payment: PaymentInput,
  currency: Currency,
): Promise<void> {
  const { baseCurrency } = ctx.company;
  assertNotFuture(ctx, payment.paidOn, "paidOn");
  assertWholeMinorUnits(payment.amount, currency, "amount");
  if (payment.baseAmount) assertWholeMinorUnits(payment.baseAmount, baseCurrency, "baseAmount");
  if (payment.fee) assertWholeMinorUnits(payment.fee, baseCurrency, "fee");
  await findStoredFile(ctx, payment.proofFileKey, "proof");
}

function getBaseAmount(
  ctx: Context,
  payment: PaymentInput,
  currency: Currency,
): DecimalString | null {
  return currency === ctx.company.baseCurrency ? payment.amount : payment.baseAmount;
}

function isDepositPaid(account: ImportAccount): boolean {
  return account.payments.length > 0 && computeAmountsDue(account).depositDue.eq(0);
}

/** Brings the deposit stage and the stock's value in line with the payments as they now are. */
async function applyPayments(ctx: Context, before: ImportAccount): Promise<void> {
  const { id: importId, status } = before;
  const after = await loadImportAccount(ctx, importId);
  const lastPayment = after.payments.at(-1);

  if (status === "quoted" && lastPayment && isDepositPaid(after)) {
    await recordStage(ctx, { importId, status: "deposit_paid", reachedOn: lastPayment.paidOn });
  }
  if (status === "deposit_paid" && isDepositPaid(before) && !isDepositPaid(after)) {
    await setImportStatus(ctx, importId, "quoted");
  }
  await revalueReceipts(ctx, { importIds: [importId] });
}

export async function createSupplierPayment(
  ctx: Context,
  input: InputOf<"createSupplierPayment">,
): Promise<Saved> {
  const { fee, ...payment } = input;
  await lockCosts(ctx);
  const account = await loadImportAccount(ctx, payment.importId);
  importLifecycle.assertAction(account.status, "pay");
  await assertValidPayment(ctx, input, account.currency);

  const baseAmount = getBaseAmount(ctx, input, account.currency);
  const saved = await insertRecord(ctx, "supplierPayments", { ...payment, baseAmount });
  await setTransferFee(ctx, payment, fee);
  await applyPayments(ctx, account);
  return saved;
}

/** Also changes a matched payment, so that its match can. The caller holds the cost lock. */
export async function overwriteSupplierPayment(
  ctx: Context,
  input: InputOf<"updateSupplierPayment">,
): Promise<Saved> {
  const { fee, ...payment } = input;
  const importId = await getImportId(ctx, "supplierPayments", payment.id);
  const account = await loadImportAccount(ctx, importId);
  await assertValidPayment(ctx, input, account.currency);

  const baseAmount = getBaseAmount(ctx, input, account.currency);
  const saved = await updateVersioned(ctx, "supplierPayments", { ...payment, baseAmount });
  await setTransferFee(ctx, { ...payment, importId }, fee);
  await applyPayments(ctx, account);
  return saved;
}

export async function updateSupplierPayment(
  ctx: Context,
  input: InputOf<"updateSupplierPayment">,
): Promise<Saved> {
  await lockCosts(ctx);
  await assertNotMatched(ctx, "supplierPaymentId", input.id);
  return overwriteSupplierPayment(ctx, input);
}

/** The fee's cost entry is deleted with the payment, by its foreign key. */
export async function deleteSupplierPayment(ctx: Context, id: string): Promise<Saved> {
  await lockCosts(ctx);
  await assertNotMatched(ctx, "supplierPaymentId", id);
  const account = await loadImportAccount(ctx, await getImportId(ctx, "supplierPayments", id));
  await ctx.db.deleteFrom("supplierPayments").where("id", "=", id).execute();
  await applyPayments(ctx, account);
  return { id };
}
