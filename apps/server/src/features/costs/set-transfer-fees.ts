import type { CalendarDate } from "@iom/core/dates";
import { toDecimal, type DecimalString } from "@iom/core/money/decimal";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";

interface Transfer {
  id: string;
  importId: string;
  paidOn: CalendarDate;
  fee: DecimalString | null;
}

function hasFee(transfer: Transfer): transfer is Transfer & { fee: DecimalString } {
  return transfer.fee !== null && !toDecimal(transfer.fee).eq(0);
}

/** Keeps exactly one cost entry for each transfer's fee, or none. The caller locks and revalues. */
export async function setTransferFees(ctx: Context, transfers: readonly Transfer[]): Promise<void> {
  const idsWithoutFee = transfers.filter((transfer) => !hasFee(transfer)).map(({ id }) => id);
  await ctx.db
    .deleteFrom("costEntries")
    .where("supplierPaymentId", "=", anyOf(idsWithoutFee))
    .execute();

  const entries = transfers.filter(hasFee).map(({ id, importId, paidOn, fee }) => ({
    supplierPaymentId: id,
    importId,
    type: "bank_fee" as const,
    amount: fee,
    billedOn: paidOn,
    currency: ctx.company.baseCurrency,
  }));
  if (entries.length === 0) return;
  await ctx.db
    .insertInto("costEntries")
    .values(entries)
    .onConflict((conflict) =>
      conflict.columns(["companyId", "supplierPaymentId"]).doUpdateSet((eb) => ({
        amount: eb.ref("excluded.amount"),
        billedOn: eb.ref("excluded.billedOn"),
      })),
    )
    .execute();
}
