import { listUnique } from "@iom/core/collections";
import type { CalendarDate } from "@iom/core/dates";
import type { Currency } from "@iom/core/money/currency";
import type { BillScope } from "@iom/core/rules/cost-sharing";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { revalueReceipts } from "../costs/value-receipts";
import type { RateRequest } from "./load-reference-rates";

export interface RateChange {
  currencies: readonly Currency[];
  since: CalendarDate;
}

/** The bills that take their reference rate from the changed period. */
export function listConvertedBills(
  ctx: Context,
  { currencies, since }: RateChange,
): Promise<(BillScope & RateRequest)[]> {
  return ctx.db
    .selectFrom("costEntries")
    .select(["containerId", "importId", "importLineId", "currency", "billedOn as date"])
    .where("currency", "=", anyOf(currencies))
    .where("billedOn", ">=", since)
    .where("fxRate", "is", null)
    .execute();
}

export async function revalueConversions(ctx: Context, change: RateChange): Promise<void> {
  const earlierImportIds = ctx.db
    .selectFrom("receipts")
    .select("importId")
    .where("receivedOn", "<", change.since);
  // Imports still to receive count too: their value sets the others' part of a bill shared by value.
  const imports = await ctx.db
    .selectFrom("imports")
    .select("id as importId")
    .where("currency", "=", anyOf(change.currencies))
    .where("id", "not in", earlierImportIds)
    .execute();
  const bills = await listConvertedBills(ctx, change);
  await revalueReceipts(ctx, {
    importIds: listUnique([...imports, ...bills].map((row) => row.importId)),
    containerIds: listUnique(bills.map((bill) => bill.containerId)),
  });
}
