import { z } from "zod";
import { LIMITS } from "../limits";
import { MATCH_KINDS } from "../rules/bank/match-targets";
import { AMOUNT_FITS } from "../rules/bank/propose-amounts";
import { MATCH_CLUES } from "../rules/bank/suggest-matches";
import { COST_TYPES } from "../rules/cost-sharing";
import { defineEndpoints } from "./endpoint";
import {
  ById,
  CurrencyCode,
  DateText,
  DecimalText,
  Id,
  NoInput,
  NonNegativeAmount,
  NoOutput,
  optional,
  PositiveAmount,
  Version,
} from "./fields";
import { StoredFile } from "./files";
import { definePage, PageQuery, SearchQuery } from "./paging";
import { AllowsOverpayment } from "./payments";

export const BANK_LINE_STATUSES = ["unmatched", "matched", "set_aside"] as const;

/** `available`: the bank names a proof, which is copied when the line is matched or on request. */
const PROOF_STATUSES = ["none", "available", "pending", "failed", "stored"] as const;

const LineIds = z.array(Id).min(1).max(LIMITS.selectionSize);

/** Only members who may read a target's figures receive it. See `Payable` for the amounts. */
export const MatchTarget = z.object({
  /** Unique across kinds. */
  id: z.string(),
  kind: z.enum(MATCH_KINDS),
  targetId: Id,
  /** An invoice's or a container's number, or an import's reference. */
  label: z.string().nullable(),
  party: z.string().nullable(),
  costType: z.enum(COST_TYPES).nullable(),
  date: DateText,
  currency: CurrencyCode,
  isDebit: z.boolean(),
  balance: DecimalText,
  depositDue: DecimalText.nullable(),
  expectedRate: DecimalText.nullable(),
  /** The record on whose page the target shows. */
  ownerKind: z.enum(["invoice", "import", "container"]),
  ownerId: Id,
});
export type MatchTarget = z.output<typeof MatchTarget>;

export const MatchSuggestion = z.object({
  clue: z.enum(MATCH_CLUES),
  fit: z.enum(AMOUNT_FITS),
  fee: DecimalText,
  parts: z.array(z.object({ target: MatchTarget, amount: DecimalText.nullable() })),
});
export type MatchSuggestion = z.output<typeof MatchSuggestion>;

export const BankMatch = z.object({
  id: Id,
  target: MatchTarget,
  amount: DecimalText,
  currency: CurrencyCode,
  /** In base currency, like `baseFee`. */
  baseAmount: DecimalText,
  baseFee: DecimalText,
});
export type BankMatch = z.output<typeof BankMatch>;

export const BankLine = z.object({
  id: Id,
  version: Version,
  accountName: z.string(),
  status: z.enum(BANK_LINE_STATUSES),
  date: DateText,
  reference: z.string(),
  counterparty: z.string().nullable(),
  amount: DecimalText,
  unmatchedAmount: DecimalText,
  currency: CurrencyCode,
  fees: DecimalText.nullable(),
  foreignAmount: DecimalText.nullable(),
  foreignCurrency: CurrencyCode.nullable(),
  fxRate: DecimalText.nullable(),
  matches: z.array(BankMatch),
  /** Whether `matches` leaves out some that the member may not read. */
  hasHiddenMatches: z.boolean(),
  suggestions: z.array(MatchSuggestion),
});
export type BankLine = z.output<typeof BankLine>;

export const BankLineDetails = BankLine.extend({
  proofStatus: z.enum(PROOF_STATUSES),
  proofFile: StoredFile.nullable(),
  nextUnmatchedId: Id.nullable(),
});
export type BankLineDetails = z.output<typeof BankLineDetails>;

export const MatchFields = z.object({
  /** The bank's fee inside the line's amount, in the account's currency. */
  fee: optional(NonNegativeAmount),
  /** Each amount is in its target's currency. That of a `transfer_fee` is in the account's. */
  parts: z
    .array(z.object({ kind: z.enum(MATCH_KINDS), targetId: Id, amount: PositiveAmount }))
    .min(1)
    .max(LIMITS.matchPartCount),
  /** Lets a part exceed what is due on its invoice, which then owes the store the excess. */
  allowsOverpayment: AllowsOverpayment,
  /** Lets a part pay an invoice again. Without it, one that was paid meanwhile is refused. */
  allowsPaidInvoices: z.boolean().default(false),
});

export const LineMatchInput = MatchFields.extend({ id: Id, version: Version });
export type LineMatchInput = z.output<typeof LineMatchInput>;

export const bankLineEndpoints = defineEndpoints({
  listBankLines: {
    summary: "List bank lines with their matches or suggestions, the latest first.",
    method: "GET",
    path: "/api/bank-lines",
    access: ["cash"],
    input: PageQuery.extend({
      filter: z.enum([...BANK_LINE_STATUSES, "all"]).default("unmatched"),
      sort: z.enum(["latest", "date", "amount"]).default("latest"),
    }),
    output: definePage(BankLine),
  },
  getBankLine: {
    summary: "Get a bank line with its proof, its matches and its suggestions.",
    method: "GET",
    path: "/api/bank-lines/:id",
    access: ["cash"],
    input: ById,
    output: BankLineDetails,
  },
  listMatchTargets: {
    summary: "Search what a bank line could settle, the nearest amount first.",
    method: "GET",
    path: "/api/bank-lines/:lineId/targets",
    access: ["cash"],
    input: SearchQuery.extend({ lineId: Id }),
    output: definePage(MatchTarget),
  },
  listCertainMatches: {
    summary: "List the lines whose one suggestion has the reference and the exact amount.",
    method: "GET",
    path: "/api/bank-matches/certain",
    access: ["cash"],
    input: NoInput,
    /** `lines` holds as many as one request can confirm, the oldest first. */
    output: z.object({ count: z.int(), lines: z.array(BankLine) }),
  },
  confirmBankMatches: {
    summary: "Match bank lines, all or none: record or link their payments, rates and fees.",
    method: "POST",
    path: "/api/bank-matches",
    access: ["cash"],
    isOnlineOnly: true,
    input: z.object({
      lines: z.array(LineMatchInput).min(1).max(LIMITS.matchLineCount),
    }),
    output: NoOutput,
  },
  undoBankMatches: {
    summary: "Undo every match of these lines, and restore what they changed.",
    method: "POST",
    path: "/api/bank-matches/undo",
    access: ["cash"],
    isOnlineOnly: true,
    input: z.object({ lineIds: LineIds.max(LIMITS.matchLineCount) }),
    output: NoOutput,
  },
  setBankLinesAside: {
    summary: "Set aside what is unmatched of these lines, or bring it back.",
    method: "POST",
    path: "/api/bank-lines/set-aside",
    access: ["cash"],
    isOnlineOnly: true,
    input: z.object({ lineIds: LineIds, isSetAside: z.boolean() }),
    output: NoOutput,
  },
  fetchBankProof: {
    summary: "Copy the proof that the bank names for a line, in the background.",
    method: "POST",
    path: "/api/bank-lines/:id/proof/fetch",
    access: ["cash"],
    isOnlineOnly: true,
    input: ById,
    output: NoOutput,
  },
  attachBankProof: {
    summary: "Attach an uploaded proof to a line, and to the supplier payments that it matches.",
    method: "PUT",
    path: "/api/bank-lines/:id/proof",
    access: ["cash"],
    input: z.object({ id: Id, fileKey: Id }),
    output: NoOutput,
  },
});
