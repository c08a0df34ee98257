import type { CurrencyRate } from "@iom/core/contract/rates";
import type { CalendarDate } from "@iom/core/dates";
import { isCurrency } from "@iom/core/money/currency";
import { sql } from "kysely";
import type { Context } from "../../context";
import { loadReferenceRates } from "./load-reference-rates";

export async function listRates(ctx: Context, date: CalendarDate): Promise<CurrencyRate[]> {
  const { rows } = await sql<{ currency: string; isUsed: boolean }>`
    select currency, bool_or(is_used) as is_used
    from (
      select currency::text, true as is_used from suppliers where not is_archived
      union select currency, true from imports
      union select currency, true from cost_entries
      union select base, false from exchange_rates
      union select jsonb_object_keys(rates), false from exchange_rates
      union select jsonb_object_keys((select rates from ecb_rates order by date desc limit 1)), false
    ) currencies
    where currency <> ${ctx.company.baseCurrency}
    group by currency
    order by currency
  `.execute(ctx.db);

  const requests = rows.flatMap(({ currency, isUsed }) =>
    isCurrency(currency) ? { currency, date, isUsed } : [],
  );
  const findRate = await loadReferenceRates(ctx, requests);
  return requests
    .map((request) => ({ ...request, reference: findRate(request) }))
    .filter(({ isUsed, reference }) => isUsed || reference);
}
