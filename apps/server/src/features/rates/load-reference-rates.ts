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
  lastUpdateDate: CalendarDate;
  baseUnits: DecimalString;
  foreignUnits: DecimalString;
}

function toReferenceRate(row: RateRow): ReferenceRate {
  return {
    rate: roundDecimal(toDecimal(row.baseUnits).div(row.foreignUnits), RATE_SCALE).toString(),
    date: row.rateDate,
    isStale: isRateStale({ ...row, requestedDate: row.date }),
  };
}

/**
 * For each request, takes the latest record that quotes both currencies. A record quotes its own
 * base at 1, so one based on USD gives the cross-rate through USD.
 */
export async function loadReferenceRates(
  ctx: Context,
  requests: readonly RateRequest[],
): Promise<FindRate> {
  const { baseCurrency } = ctx.company;
  const foreignRequests = requests.filter((request) => request.currency !== baseCurrency);
  const currencies = foreignRequests.map((request) => request.currency);
  const dates = foreignRequests.map((request) => request.date);

  const { rows } = await sql<RateRow>`
    select request.currency, request.date, record.date as rate_date,
      record.quotes ->> ${baseCurrency} as base_units,
      record.quotes ->> request.currency as foreign_units,
      (select max(date) from exchange_rates where date <= request.date) as last_update_date
    from (select distinct * from unnest(${currencies}::text[], ${dates}::date[]) r (currency, date)) request,
    lateral (
      select date, quotes
      from exchange_rates, lateral (select rates || jsonb_build_object(base, '1') as quotes) q
      where date <= request.date and quotes ?& array[request.currency, ${baseCurrency}]
      order by date desc, source desc, base desc
      limit 1
    ) record
  `.execute(ctx.db);

  const getKey = ({ currency, date }: RateRequest): string => `${currency}/${date}`;
  const rates = new Map(rows.map((row) => [getKey(row), toReferenceRate(row)]));
  return (request) => rates.get(getKey(request)) ?? null;
}
