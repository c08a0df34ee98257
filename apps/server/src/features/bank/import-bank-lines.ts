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

interface IncomingStatement {
  bankAccountId: string;
  format?: string | null;
  lines: readonly IncomingLine[];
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
  { bankAccountId, format = null, lines }: IncomingStatement,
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
    .select((eb) => eb.fn.coalesce("proofProvider", "statementFormat").as("source"))
    .where("bankAccountId", "=", bankAccountId)
    .where("date", "=", anyOf([...new Set(lines.map((line) => line.date))]))
    .execute();
  const incomingLines = lines.map((line) => ({ ...line, source: line.proofProvider ?? format }));
  const newLines = selectNewLines(incomingLines, storedLines);

  await insertRows(
    ctx,
    "bankLines",
    newLines.map(({ id, source: _source, ...line }) => ({
      ...line,
      bankAccountId,
      externalId: id,
      statementFormat: format,
      amount: toMoneyString(line.amount, currency),
    })),
  );
  return { addedLineCount: newLines.length };
}
