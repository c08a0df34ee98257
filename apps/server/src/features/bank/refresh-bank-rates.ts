import { groupBy } from "@iom/core/collections";
import type { Context } from "../../context";
import { setBankRates } from "../rates/set-bank-rates";
import { computeBankRate, isConvertedByBank, listMatches, type StoredMatch } from "./match-rows";

function getRateKey({ currency, date }: StoredMatch): string {
  return `${currency}/${date}`;
}

/** Brings the table of rates in line with the matches, on the dates of those added or removed. */
export async function refreshBankRates(
  ctx: Context,
  changedMatches: readonly StoredMatch[],
): Promise<void> {
  // A rate that took effect later would change costs with no write to revalue the stock.
  const changed = changedMatches.filter(
    (match) => isConvertedByBank(ctx, match) && match.date <= ctx.today,
  );
  const dates = changed.map((match) => match.date);
  const currentMatches = groupBy(await listMatches(ctx, "date", dates), getRateKey);

  const bankRates = [...groupBy(changed, getRateKey)].map(([key, [{ currency, date }]]) => ({
    currency,
    date,
    rate: computeBankRate(ctx, currentMatches.get(key) ?? []),
  }));
  await setBankRates(ctx, bankRates);
}
