import type { OutputOf } from "@iom/core/contract/api";
import type { CalendarDate } from "@iom/core/dates";
import { CURRENCIES } from "@iom/core/money/currency";
import { parseEcbRates, type EcbDay } from "@iom/reader/rates/parse-ecb-rates";
import { sql } from "kysely";
import type { Context } from "../../context";
import { lockCosts } from "../costs/cost-lock";
import { revalueConversions } from "./revalue-conversions";

/** Returns the dates that were new or had other rates, in order. */
async function saveDays(ctx: Context, days: readonly EcbDay[]): Promise<CalendarDate[]> {
  const { rows } = await sql<{ date: CalendarDate }>`
    insert into ecb_rates (date, rates)
    select distinct on (date) date, rates
    from jsonb_to_recordset(${JSON.stringify(days)}) as days (date date, rates jsonb)
    on conflict (company_id, date) do update set rates = ecb_rates.rates || excluded.rates
      where not ecb_rates.rates @> excluded.rates
    returning date
  `.execute(ctx.db);
  return rows.map((row) => row.date).sort();
}

export async function importEcbRates(
  ctx: Context,
  bytes: Uint8Array,
): Promise<OutputOf<"importEcbRates">> {
  const days = parseEcbRates(bytes, ctx.today);
  const lastDate = days.map((day) => day.date).reduce((a, b) => (a > b ? a : b));

  await lockCosts(ctx);
  const savedDates = await saveDays(ctx, days);
  const [firstDate] = savedDates;
  if (firstDate) {
    const currencies = CURRENCIES.filter((currency) => currency !== ctx.company.baseCurrency);
    await ctx.db
      .insertInto("rateImports")
      .values({ firstDate, lastDate, dayCount: savedDates.length })
      .execute();
    await revalueConversions(ctx, { currencies, since: firstDate });
  }
  return { addedDayCount: savedDates.length, lastDate };
}
