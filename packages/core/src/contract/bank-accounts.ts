import { z } from "zod";
import { LIMITS } from "../limits";
import { defineEndpoints } from "./endpoint";
import {
  CalendarDateInput,
  Code,
  CurrencyCode,
  DateText,
  ExchangeRate,
  Id,
  Name,
  NoInput,
  NonNegativeAmount,
  optional,
  PositiveAmount,
  Saved,
  SignedAmount,
  Version,
} from "./fields";

export const BankAccountFields = z.object({
  name: Name,
  currency: CurrencyCode,
  accountNumber: optional(Code),
});

export const BankAccount = z.object({
  id: Id,
  version: Version,
  name: z.string(),
  currency: CurrencyCode,
  accountNumber: z.string().nullable(),
  lastLineOn: DateText.nullable(),
});
export type BankAccount = z.output<typeof BankAccount>;

/** A booked line, as a statement or the bank port gives it. */
export const BankLineFields = z.object({
  /** The bank's own id of the line. */
  id: optional(Name),
  date: CalendarDateInput,
  /** Negative for a debit, in the account's currency. */
  amount: SignedAmount,
  currency: CurrencyCode,
  reference: z.string().trim().max(LIMITS.textLength),
  counterparty: optional(Name),
  /** The principal in `foreignCurrency`, without a sign. */
  foreignAmount: optional(PositiveAmount),
  foreignCurrency: optional(CurrencyCode),
  /** As the bank quotes it, in either direction. */
  fxRate: optional(ExchangeRate),
  /** In the account's currency, without a sign. */
  fees: optional(NonNegativeAmount),
});
export type BankLineFields = z.output<typeof BankLineFields>;

export const bankAccountEndpoints = defineEndpoints({
  listBankAccounts: {
    summary: "List the company's bank accounts, the oldest first.",
    method: "GET",
    path: "/api/bank-accounts",
    access: ["cash"],
    input: NoInput,
    output: z.array(BankAccount),
  },
  createBankAccount: {
    summary: "Create a bank account that is fed by statement files.",
    method: "POST",
    path: "/api/bank-accounts",
    access: ["cash"],
    input: BankAccountFields.extend({ id: Id }),
    output: Saved,
  },
  importBankLines: {
    summary: "Add a statement's lines to an account, except those that it already has.",
    method: "POST",
    path: "/api/bank-accounts/:bankAccountId/lines",
    access: ["cash"],
    isOnlineOnly: true,
    bodyLimitBytes: LIMITS.statementBodyBytes,
    input: z.object({
      bankAccountId: Id,
      lines: z.array(BankLineFields).min(1).max(LIMITS.statementLineCount),
    }),
    output: z.object({ addedLineCount: z.int() }),
  },
});
