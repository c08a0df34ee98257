import { CurrencyCode } from "@iom/core/contract/fields";
import type { Context } from "../../context";
import bundledRecords from "./bundled-rates.json" with { type: "json" };

export async function insertBundledRates(ctx: Context): Promise<void> {
  const rows = bundledRecords.map(({ base, date, rates }) => ({
    base: CurrencyCode.parse(base),
    date,
    source: "bundled" as const,
    rates: Object.fromEntries(Object.entries(rates).map(([code, rate]) => [code, String(rate)])),
  }));
  await ctx.db.insertInto("exchangeRates").values(rows).execute();
}
