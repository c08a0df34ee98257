import { z } from "zod";
import { LIMITS } from "../limits";
import { defineEndpoints } from "./endpoint";
import {
  ById,
  CalendarDateInput,
  Code,
  CurrencyCode,
  DateText,
  DecimalText,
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
  /** False for an account that is fed by statement files. */
  isConnected: z.boolean(),
  /** As of the last sync. Only a connected account has one. */
  balance: DecimalText.nullable(),
  lastLineOn: DateText.nullable(),
});
export type BankAccount = z.output<typeof BankAccount>;

export const CASH_FLOW_DAYS = 30;

export const CashSummary = z.object({
  unmatchedLineCount: z.int(),
  /** One per currency of the accounts, the base currency first. */
  totals: z.array(
    z.object({
      currency: CurrencyCode,
      /** Of the connected accounts. Null without any. */
      balance: DecimalText.nullable(),
      /** Over the last `CASH_FLOW_DAYS` days, like `moneyOut`. */
      moneyIn: DecimalText,
      moneyOut: DecimalText,
    }),
  ),
});
export type CashSummary = z.output<typeof CashSummary>;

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
  updateBankAccount: {
    summary: "Change a bank account's name or number.",
    method: "PUT",
    path: "/api/bank-accounts/:id",
    access: ["cash"],
    input: BankAccountFields.omit({ currency: true }).extend({ id: Id, version: Version }),
    output: Saved,
  },
  deleteBankAccount: {
    summary: "Delete an account with its lines, unless it is connected or has a match.",
    method: "DELETE",
    path: "/api/bank-accounts/:id",
    access: ["owner"],
    isOnlineOnly: true,
    input: ById,
    output: Saved,
  },
  getCashSummary: {
    summary: "Get the bank balances, the recent money in and out, and the lines left to match.",
    method: "GET",
    path: "/api/cash",
    access: ["cash"],
    input: NoInput,
    output: CashSummary,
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
      /** Any stable name, such as "ofx". Lines of two formats are compared without their wording. */
      format: optional(Name),
      lines: z.array(BankLineFields).min(1).max(LIMITS.statementLineCount),
    }),
    output: z.object({ addedLineCount: z.int() }),
  },
});
