// What bank matches change of bills. The caller holds the cost lock, and then calls `revalueBills`.
import { getRequired } from "@iom/core/collections";
import type { CalendarDate } from "@iom/core/dates";
import { createFieldError } from "@iom/core/errors";
import type { DecimalString } from "@iom/core/money/decimal";
import type { BillScope } from "@iom/core/rules/cost-sharing";
import type { Selectable } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { insertRows, updateRows } from "../../db/records";
import type { CostEntries } from "../../db/schema.generated";
import { loadReferenceRates } from "../rates/load-reference-rates";

export type Bill = Selectable<CostEntries>;

export interface BillFee {
  id: string;
  bill: BillScope;
  paidOn: CalendarDate;
  amount: DecimalString;
}

export function listBills(ctx: Context, ids: readonly string[]): Promise<Bill[]> {
  return ctx.db.selectFrom("costEntries").selectAll().where("id", "=", anyOf(ids)).execute();
}

/** The fee of a bill's transfer falls on the same goods as the bill. */
export function insertBillFees(ctx: Context, fees: readonly BillFee[]): Promise<void> {
  const entries = fees.map(({ id, bill, paidOn, amount }) => ({
    id,
    containerId: bill.containerId,
    importId: bill.importId,
    importLineId: bill.importLineId,
    type: "bank_fee" as const,
    billedOn: paidOn,
    amount,
    currency: ctx.company.baseCurrency,
  }));
  return insertRows(ctx, "costEntries", entries);
}

export function deleteBillFees(ctx: Context, ids: readonly string[]): Promise<BillScope[]> {
  return ctx.db.deleteFrom("costEntries").where("id", "=", anyOf(ids)).returningAll().execute();
}

/** A null rate goes back to the reference rate, which must exist. */
export async function setBillRates(
  ctx: Context,
  bills: readonly Bill[],
  ratesByBill: ReadonlyMap<string, DecimalString | null>,
): Promise<void> {
  const requests = bills
    .filter((bill) => getRequired(ratesByBill, bill.id) === null)
    .map(({ currency, billedOn }) => ({ currency, date: billedOn }));
  const findRate = await loadReferenceRates(ctx, requests);
  if (!requests.every(findRate)) throw createFieldError("fxRate", "rate_missing");

  const changes = bills.map(({ id, version }) => ({
    id,
    version: version + 1,
    fxRate: getRequired(ratesByBill, id),
  }));
  await updateRows(ctx, "costEntries", changes);
}
