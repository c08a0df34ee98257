import { BankAccountFields, BankLineFields } from "@iom/core/contract/bank-accounts";
import { Name, optional, SignedAmount } from "@iom/core/contract/fields";
import { LIMITS } from "@iom/core/limits";
import { isCurrency } from "@iom/core/money/currency";
import { roundDecimal } from "@iom/core/money/decimal";
import { RATE_SCALE } from "@iom/core/rules/exchange-rates";
import type { z } from "zod";
import type { ProvidedAccount, ProvidedLine } from "../../ports";
import { truncateText } from "../../truncate-text";
import type { IncomingLine } from "./import-bank-lines";

const CheckedAccount = BankAccountFields.extend({ id: Name, balance: optional(SignedAmount) });
export type CheckedAccount = z.output<typeof CheckedAccount>;

/** Leaves out the accounts in a currency that the app does not support. */
export function parseAccounts(accounts: readonly ProvidedAccount[]): CheckedAccount[] {
  return accounts
    .filter((account) => isCurrency(account.currency))
    .map((account) => CheckedAccount.parse(account));
}

function parseLine(line: ProvidedLine): BankLineFields {
  // A card payment in an unsupported currency must not stop the sync.
  const hasForeignAmount = isCurrency(line.foreignCurrency ?? "");
  return BankLineFields.parse({
    ...line,
    reference: truncateText(line.reference, LIMITS.textLength),
    counterparty: truncateText(line.counterparty?.trim() ?? "", LIMITS.nameLength) || null,
    foreignAmount: hasForeignAmount ? line.foreignAmount : null,
    foreignCurrency: hasForeignAmount ? line.foreignCurrency : null,
    fxRate: line.fxRate && roundDecimal(line.fxRate, RATE_SCALE).toString(),
  });
}

/** Keeps the booked lines, and throws on one that is malformed. */
export function parseLines(lines: readonly ProvidedLine[], providerName: string): IncomingLine[] {
  return lines
    .filter(({ status = "booked" }) => status === "booked")
    .map((line) => ({ ...parseLine(line), proofProvider: providerName, proofUrl: line.proofUrl }));
}
