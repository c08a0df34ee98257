import type { ReferenceRate } from "@iom/core/contract/rates";
import type { CalendarDate } from "@iom/core/dates";
import type { Currency } from "@iom/core/money/currency";
import { roundDecimal, toDecimal, type DecimalString } from "@iom/core/money/decimal";
import { isRateStale, RATE_SCALE } from "@iom/core/rules/exchange-rates";
import { sql } from "kysely";
import type { Context } from "../../context";

export interface RateRequest {
  currency: Currency;
  date: CalendarDate;
}

/** Null when the table has no rate on or before the date, and for the base currency itself. */
export type FindRate = (request: RateRequest) => ReferenceRate | null;

interface RateRow extends RateRequest {
  rateDate: CalendarDate;
  source: ReferenceRate["source"];
  lastUpdateDate: CalendarDate;
  baseUnits: DecimalString;
  foreignUnits: DecimalString;
}

function toReferenceRate(row: RateRow): ReferenceRate {
  return {
    rate: roundDecimal(toDecimal(row.baseUnits).div(row.foreignUnits), RATE_SCALE).toString(),
    date: row.rateDate,
    source: row.source,
    isStale: isRateStale({ ...row, requestedDate: row.date }),
  };
}

/**
 * For each request, takes the latest record that quotes both currencies. A record quotes its own
 * base at 1, so one based on USD gives the cross-rate through USD. Of the ECB's days only the latest
 * counts: a currency that it has stopped quoting has no usable rate there.
 */
export async function loadReferenceRates(
  ctx: Context,
  requests: readonly RateRequest[],
): Promise<FindRate> {
  const { baseCurrency } = ctx.company;
  const foreignRequests = requests.filter((request) => request.currency !== baseCurrency);
  if (foreignRequests.length === 0) return () => null;
  const currencies = foreignRequests.map((request) => request.currency);
  const dates = foreignRequests.map((request) => request.date);

  const { rows } = await sql<RateRow>`
    select request.currency, request.date, record.date as rate_date, record.source,
      record.quotes ->> ${baseCurrency} as base_units,
      record.quotes ->> request.currency as foreign_units,
      greatest(ecb.date, (select max(date) from exchange_rates where date <= request.date)) as last_update_date
    from (select distinct * from unnest(${currencies}::text[], ${dates}::date[]) r (currency, date)) request
    left join lateral (
      select date, rates from ecb_rates where date <= request.date order by date desc limit 1
    ) ecb on true
    cross join lateral (
      (
        select date, source, quotes
        from exchange_rates, lateral (select rates || jsonb_build_object(base, '1') as quotes) q
        where date <= request.date and quotes ?& array[request.currency, ${baseCurrency}]
        order by date desc, source desc, base desc
        limit 1
      )
      union all
      select ecb.date, 'ecb', quotes from (select ecb.rates || '{"EUR": "1"}' as quotes) q
      where quotes ?& array[request.currency, ${baseCurrency}]
      order by date desc, source desc
      limit 1
    ) record
  `.execute(ctx.db);

  const getKey = ({ currency, date }: RateRequest): string => `${currency}/${date}`;
  const rates = new Map(rows.map((row) => [getKey(row), toReferenceRate(row)]));
  return (request) => rates.get(getKey(request)) ?? null;
}
