import type { CalendarDate } from "@iom/core/dates";
import { toDecimal, type DecimalString } from "@iom/core/money/decimal";
import type { Context } from "../../context";

interface Transfer {
  id: string;
  importId: string;
  paidOn: CalendarDate;
}

/** Keeps exactly one cost entry for a transfer's fee, or none. The caller locks and revalues. */
export async function setTransferFee(
  ctx: Context,
  transfer: Transfer,
  fee: DecimalString | null,
): Promise<void> {
  const { id: supplierPaymentId, importId, paidOn } = transfer;
  if (fee === null || toDecimal(fee).eq(0)) {
    await ctx.db
      .deleteFrom("costEntries")
      .where("supplierPaymentId", "=", supplierPaymentId)
      .execute();
    return;
  }

  const bill = { amount: fee, billedOn: paidOn, currency: ctx.company.baseCurrency };
  await ctx.db
    .insertInto("costEntries")
    .values({ ...bill, supplierPaymentId, importId, type: "bank_fee" })
    .onConflict((conflict) =>
      conflict.columns(["companyId", "supplierPaymentId"]).doUpdateSet(bill),
    )
    .execute();
}
