import { listUnique } from "@iom/core/collections";
import type { DecimalString } from "@iom/core/money/decimal";
import { sql, type Selectable } from "kysely";
import type { Context } from "../../context";
import { insertRows } from "../../db/records";
import type { ExchangeRates } from "../../db/schema.generated";
import { loadReferenceRates, type RateRequest } from "./load-reference-rates";
import { listConvertedBills, revalueConversions, type RateChange } from "./revalue-conversions";

type RateRecord = Pick<Selectable<ExchangeRates>, "base" | "date" | "source" | "rates">;

export interface BankRate extends RateRequest {
  /** Null removes it. */
  rate: DecimalString | null;
}

function deleteBankRates(ctx: Context, requests: readonly RateRequest[]): Promise<RateRecord[]> {
  const currencies = requests.map((request) => request.currency);
  const dates = requests.map((request) => request.date);
  return ctx.db
    .deleteFrom("exchangeRates")
    .where("source", "=", "bank")
    .where(
      sql<boolean>`(base, date) in (select * from unnest(${currencies}::text[], ${dates}::date[]))`,
    )
    .returning(["base", "date", "source", "rates"])
    .execute();
}

/** A bill entered since may have had no other rate than a deleted one. */
async function restoreNeededRates(
  ctx: Context,
  deletedRecords: readonly RateRecord[],
  change: RateChange,
): Promise<void> {
  const bills = await listConvertedBills(ctx, change);
  const findRate = await loadReferenceRates(ctx, bills);
  const records = deletedRecords.toSorted((a, b) => a.date.localeCompare(b.date));
  const neededRecords = bills
    .filter((bill) => !findRate(bill))
    .flatMap(
      (bill) =>
        records.findLast(({ base, date }) => base === bill.currency && date <= bill.date) ?? [],
    );
  await insertRows(ctx, "exchangeRates", listUnique(neededRecords));
}

/** Stores the rates that the bank applied, one per currency and date. The caller holds the cost lock. */
export async function setBankRates(ctx: Context, bankRates: readonly BankRate[]): Promise<void> {
  const [since] = bankRates.map(({ date }) => date).sort();
  if (!since) return;
  const change = { currencies: listUnique(bankRates.map(({ currency }) => currency)), since };

  const deletedRecords = await deleteBankRates(ctx, bankRates);
  const records = bankRates.flatMap(({ currency: base, date, rate }): RateRecord[] =>
    rate ? [{ base, date, source: "bank", rates: { [ctx.company.baseCurrency]: rate } }] : [],
  );
  await insertRows(ctx, "exchangeRates", records);
  if (records.length < bankRates.length) await restoreNeededRates(ctx, deletedRecords, change);
  await revalueConversions(ctx, change);
}
