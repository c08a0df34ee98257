import { indexById, listUnique } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { AppError, createFieldError } from "@iom/core/errors";
import { SALES_LIFECYCLES } from "@iom/core/lifecycles/sales-lifecycle";
import { assertWholeMinorUnits, toMoneyString } from "@iom/core/money/currency";
import { sumDecimals, toDecimal } from "@iom/core/money/decimal";
import { fitsBalance, isOverpayment } from "@iom/core/rules/receivables";
import type { Selectable } from "kysely";
import { assertNotFuture, type Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { assertExists, insertRows } from "../../db/records";
import type { SalesDocs } from "../../db/schema.generated";
import { assertNotMatched } from "../bank/matched-records";
import { lockInvoices, settleInvoices } from "../sales/settle-invoices";

export interface PaymentInput extends InputOf<"recordPayment"> {
  /** For a bank line, which proves that the store has paid an invoice a second time. */
  allowsPaidInvoices?: boolean;
}

/** Takes each allocation off its invoice's balance, so that the next payment is checked against the rest. */
function applyAllocations(
  ctx: Context,
  payment: PaymentInput,
  invoices: ReadonlyMap<string, Selectable<SalesDocs>>,
): void {
  const invoiceIds = payment.allocations.map((allocation) => allocation.invoiceId);
  for (const [index, { invoiceId, amount }] of payment.allocations.entries()) {
    const invoice = invoices.get(invoiceId);
    if (invoice?.storeId !== payment.storeId) throw new AppError("invalid_reference");
    SALES_LIFECYCLES[invoice.kind].assertAction(invoice.status, "settle");
    if (invoiceIds.indexOf(invoiceId) < index) {
      throw createFieldError(`allocations.${index}.invoiceId`, "already_used");
    }

    const path = `allocations.${index}.amount`;
    assertWholeMinorUnits(amount, ctx.company.baseCurrency, path);
    const isAllowedExcess = toDecimal(invoice.balance).eq(0)
      ? payment.allowsPaidInvoices && toDecimal(amount).gt(0)
      : payment.allowsOverpayment && isOverpayment(amount, invoice.balance);
    if (!isAllowedExcess && !fitsBalance(amount, invoice.balance)) {
      throw createFieldError(path, "exceeds_balance");
    }
    invoice.balance = toDecimal(invoice.balance).minus(amount).toString();
  }
}

/** An allocation of zero is skipped, so that a form can send a share for every open invoice. */
function listShares({ allocations, amount }: PaymentInput): PaymentInput["allocations"] {
  const shares = allocations.filter((allocation) => !toDecimal(allocation.amount).eq(0));
  if (!sumDecimals(shares.map((share) => share.amount)).eq(amount)) {
    throw createFieldError("amount", "allocations_differ");
  }
  if (shares.length === 0) throw createFieldError("amount", "not_positive");
  return shares;
}

export async function recordPayments(ctx: Context, inputs: readonly PaymentInput[]): Promise<void> {
  if (inputs.length === 0) return;
  const currency = ctx.company.baseCurrency;
  const citedIds = inputs.flatMap((input) => input.allocations).map(({ invoiceId }) => invoiceId);
  const invoices = indexById(await lockInvoices(ctx, citedIds));

  const payments = [];
  const allocations = [];
  for (const input of inputs) {
    const { id, storeId, method, paidOn, reference } = input;
    assertNotFuture(ctx, paidOn, "paidOn");
    applyAllocations(ctx, input, invoices);
    for (const { invoiceId, amount } of listShares(input)) {
      allocations.push({
        paymentId: id,
        salesDocId: invoiceId,
        amount: toMoneyString(amount, currency),
      });
    }
    const amount = toMoneyString(input.amount, currency);
    payments.push({ id, storeId, method, paidOn, reference, amount });
  }

  await insertRows(ctx, "payments", payments);
  await insertRows(ctx, "paymentAllocations", allocations);
  await settleInvoices(ctx, listUnique(allocations.map((allocation) => allocation.salesDocId)));
}

export async function recordPayment(ctx: Context, input: PaymentInput): Promise<Saved> {
  await recordPayments(ctx, [input]);
  return { id: input.id };
}

/** Locks in id order. A payment cannot be reversed and linked to a bank line at once. */
export async function lockPayments(ctx: Context, ids: readonly string[]): Promise<void> {
  await ctx.db
    .selectFrom("payments")
    .select("id")
    .where("id", "=", anyOf(ids))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}

export async function reversePayments(ctx: Context, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await lockPayments(ctx, ids);
  const reversed = await ctx.db
    .updateTable("payments")
    .set({ reversedAt: ctx.now })
    .where("id", "=", anyOf(ids))
    .where("reversedAt", "is", null)
    .returning("id")
    .execute();
  if (reversed.length < ids.length) throw new AppError("invalid_transition");
  await assertNotMatched(ctx, "paymentId", ...ids);

  const allocations = await ctx.db
    .selectFrom("paymentAllocations")
    .select("salesDocId")
    .where("paymentId", "=", anyOf(ids))
    .execute();
  const invoiceIds = allocations.map((allocation) => allocation.salesDocId);
  await lockInvoices(ctx, invoiceIds);
  await settleInvoices(ctx, invoiceIds);
}

export async function reversePayment(ctx: Context, id: string): Promise<Saved> {
  await assertExists(ctx, "payments", id);
  await reversePayments(ctx, [id]);
  return { id };
}
