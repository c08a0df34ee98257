import { groupBy, listUnique } from "@iom/core/collections";
import type { OutputOf } from "@iom/core/contract/api";
import type { BankLineFields } from "@iom/core/contract/bank-accounts";
import { AppError } from "@iom/core/errors";
import { assertWholeMinorUnits, toMoneyString, type Currency } from "@iom/core/money/currency";
import { toDecimal } from "@iom/core/money/decimal";
import type { LineIdentity, StatementPeriod } from "@iom/core/rules/bank/line-identity";
import { selectNewLines } from "@iom/core/rules/bank/new-lines";
import type { Context } from "../../context";
import { insertRows } from "../../db/records";
import { iterateInTimeSlices, mapInTimeSlices } from "../../time-slices";

/** Only a sync names proofs: the endpoint's schema has no such fields. */
export interface IncomingLine extends BankLineFields {
  proofProvider?: string;
  proofUrl?: string | null;
}

interface IncomingStatement {
  bankAccountId: string;
  format?: string | null;
  lines: readonly IncomingLine[];
}

function assertLineFits(line: BankLineFields, index: number, currency: Currency): void {
  if (line.currency !== currency) {
    throw new AppError("bank_currency_differs", { expected: currency, actual: line.currency });
  }
  assertWholeMinorUnits(line.amount, currency, `lines.${index}.amount`);
}

function findPeriod(lines: readonly BankLineFields[]): StatementPeriod | null {
  const dates = listUnique(lines.map((line) => line.date)).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return from && to ? { from, to } : null;
}

function getAmountKey(line: LineIdentity): string {
  return toDecimal(line.amount).toString();
}

/** Lines pair within an amount only, so the amounts can be compared in time slices. */
async function findNewLines<Line extends LineIdentity>(
  incoming: readonly Line[],
  stored: readonly LineIdentity[],
  period: StatementPeriod,
): Promise<Line[]> {
  const storedByAmount = groupBy(stored, getAmountKey);
  const newLines = new Set<Line>();
  for await (const [amount, lines] of iterateInTimeSlices(groupBy(incoming, getAmountKey))) {
    const storedLines = storedByAmount.get(amount) ?? [];
    for (const line of selectNewLines(lines, storedLines, period)) newLines.add(line);
  }
  return incoming.filter((line) => newLines.has(line));
}

export async function importBankLines(
  ctx: Context,
  { bankAccountId, format = null, lines }: IncomingStatement,
): Promise<OutputOf<"importBankLines">> {
  // The lock makes a concurrent import of the same statement see these lines.
  const { currency } = await ctx.db
    .selectFrom("bankAccounts")
    .select("currency")
    .where("id", "=", bankAccountId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const incomingLines = await mapInTimeSlices(lines, (line, index) => {
    assertLineFits(line, index, currency);
    return { source: line.proofProvider ?? format, ...line };
  });

  const period = findPeriod(lines);
  if (!period) return { addedLineCount: 0 };

  const storedLines = await ctx.db
    .selectFrom("bankLines")
    .select(["externalId as id", "date", "amount", "reference", "counterparty"])
    .select((eb) => eb.fn.coalesce("proofProvider", "statementFormat").as("source"))
    .where("bankAccountId", "=", bankAccountId)
    .where((eb) => eb.between("date", period.from, period.to))
    .execute();
  const newLines = await findNewLines(incomingLines, storedLines, period);

  const rows = await mapInTimeSlices(newLines, ({ id, source: _source, amount, ...line }) => ({
    bankAccountId,
    externalId: id,
    statementFormat: format,
    amount: toMoneyString(amount, currency),
    ...line,
  }));
  await insertRows(ctx, "bankLines", rows);
  return { addedLineCount: newLines.length };
}
