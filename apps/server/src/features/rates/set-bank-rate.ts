import type { DecimalString } from "@iom/core/money/decimal";
import type { Context } from "../../context";
import { insertRecord } from "../../db/records";
import { loadReferenceRates, type RateRequest } from "./load-reference-rates";
import { listConvertedBills, revalueConversions } from "./revalue-conversions";

/** Stores the rate that the bank applied on a date. Null removes it. The caller holds the cost lock. */
export async function setBankRate(
  ctx: Context,
  { currency, date }: RateRequest,
  rate: DecimalString | null,
): Promise<void> {
  const key = { base: currency, date, source: "bank" } as const;
  const change = { currencies: [currency], since: date };
  const former = await ctx.db
    .deleteFrom("exchangeRates")
    .where((eb) => eb.and(key))
    .returning("rates")
    .executeTakeFirst();

  if (rate !== null) {
    const rates = { [ctx.company.baseCurrency]: rate };
    await insertRecord(ctx, "exchangeRates", { ...key, rates });
  } else if (former) {
    const bills = await listConvertedBills(ctx, change);
    const findRate = await loadReferenceRates(ctx, bills);
    // A bill entered since may have no other rate.
    if (!bills.every(findRate)) {
      await insertRecord(ctx, "exchangeRates", { ...key, ...former });
    }
  }
  await revalueConversions(ctx, change);
}
