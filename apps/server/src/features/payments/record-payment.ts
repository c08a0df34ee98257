import { indexById } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { AppError, createFieldError } from "@iom/core/errors";
import { SALES_LIFECYCLES } from "@iom/core/lifecycles/sales-lifecycle";
import { assertWholeMinorUnits, toMoneyString } from "@iom/core/money/currency";
import { sumDecimals, toDecimal } from "@iom/core/money/decimal";
import { fitsBalance } from "@iom/core/rules/receivables";
import { assertNotFuture, type Context } from "../../context";
import { assertExists, insertRecord } from "../../db/records";
import { assertNotMatched } from "../bank/matched-records";
import { lockInvoices, settleInvoices } from "../sales/settle-invoices";

type PaymentInput = InputOf<"recordPayment">;

async function assertAllocations(ctx: Context, payment: PaymentInput): Promise<void> {
  const invoiceIds = payment.allocations.map((allocation) => allocation.invoiceId);
  const invoices = indexById(await lockInvoices(ctx, invoiceIds));

  for (const [index, { invoiceId, amount }] of payment.allocations.entries()) {
    const invoice = invoices.get(invoiceId);
    if (invoice?.storeId !== payment.storeId) throw new AppError("invalid_reference");
    SALES_LIFECYCLES[invoice.kind].assertAction(invoice.status, "settle");
    if (invoiceIds.indexOf(invoiceId) < index) {
      throw createFieldError(`allocations.${index}.invoiceId`, "already_used");
    }

    const path = `allocations.${index}.amount`;
    assertWholeMinorUnits(amount, ctx.company.baseCurrency, path);
    if (!fitsBalance(amount, invoice.balance)) throw createFieldError(path, "exceeds_balance");
  }
}

/** An allocation of zero is skipped, so that a form can send a share for every open invoice. */
export async function recordPayment(ctx: Context, input: PaymentInput): Promise<Saved> {
  const { allocations, ...payment } = input;
  const currency = ctx.company.baseCurrency;
  assertNotFuture(ctx, payment.paidOn, "paidOn");
  await assertAllocations(ctx, input);

  const shares = allocations.filter(({ amount }) => !toDecimal(amount).eq(0));
  if (!sumDecimals(shares.map((share) => share.amount)).eq(payment.amount)) {
    throw createFieldError("amount", "allocations_differ");
  }
  if (shares.length === 0) throw createFieldError("amount", "not_positive");

  const rows = shares.map(({ invoiceId, amount }) => ({
    paymentId: payment.id,
    salesDocId: invoiceId,
    amount: toMoneyString(amount, currency),
  }));
  const amount = toMoneyString(payment.amount, currency);
  const invoiceIds = shares.map((share) => share.invoiceId);
  await insertRecord(ctx, "payments", { ...payment, amount });
  await ctx.db.insertInto("paymentAllocations").values(rows).execute();
  await settleInvoices(ctx, invoiceIds);
  return { id: payment.id };
}

export async function reversePayment(ctx: Context, id: string): Promise<Saved> {
  await assertExists(ctx, "payments", id);
  await ctx.db
    .updateTable("payments")
    .set({ reversedAt: ctx.now })
    .where("id", "=", id)
    .where("reversedAt", "is", null)
    .returning("id")
    .executeTakeFirstOrThrow(() => new AppError("invalid_transition"));
  // After the update, whose row lock waits for a match in progress.
  await assertNotMatched(ctx, "paymentId", id);

  const allocations = await ctx.db
    .selectFrom("paymentAllocations")
    .select("salesDocId")
    .where("paymentId", "=", id)
    .execute();
  const invoiceIds = allocations.map((allocation) => allocation.salesDocId);
  await lockInvoices(ctx, invoiceIds);
  await settleInvoices(ctx, invoiceIds);
  return { id };
}
