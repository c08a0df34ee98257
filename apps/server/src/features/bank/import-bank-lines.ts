import type { OutputOf } from "@iom/core/contract/api";
import type { BankLineFields } from "@iom/core/contract/bank-accounts";
import { AppError } from "@iom/core/errors";
import { assertWholeMinorUnits, toMoneyString, type Currency } from "@iom/core/money/currency";
import { selectNewLines } from "@iom/core/rules/bank/new-lines";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { insertRows } from "../../db/records";

/** Only a sync names proofs: the endpoint's schema has no such fields. */
export interface IncomingLine extends BankLineFields {
  proofProvider?: string;
  proofUrl?: string | null;
}

function assertLinesFit(lines: readonly BankLineFields[], currency: Currency): void {
  for (const [index, line] of lines.entries()) {
    if (line.currency !== currency) {
      throw new AppError("bank_currency_differs", { expected: currency, actual: line.currency });
    }
    assertWholeMinorUnits(line.amount, currency, `lines.${index}.amount`);
  }
}

export async function importBankLines(
  ctx: Context,
  { bankAccountId, lines }: { bankAccountId: string; lines: readonly IncomingLine[] },
): Promise<OutputOf<"importBankLines">> {
  // The lock makes a concurrent import of the same statement see these lines.
  const { currency } = await ctx.db
    .selectFrom("bankAccounts")
    .select("currency")
    .where("id", "=", bankAccountId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  assertLinesFit(lines, currency);

  const storedLines = await ctx.db
    .selectFrom("bankLines")
    .select(["externalId as id", "date", "amount", "reference", "counterparty"])
    .where("bankAccountId", "=", bankAccountId)
    .where("date", "=", anyOf([...new Set(lines.map((line) => line.date))]))
    .execute();
  const newLines = selectNewLines(lines, storedLines);

  await insertRows(
    ctx,
    "bankLines",
    newLines.map(({ id, ...line }) => ({
      ...line,
      bankAccountId,
      externalId: id,
      amount: toMoneyString(line.amount, currency),
    })),
  );
  return { addedLineCount: newLines.length };
}
