import { importLifecycle, type ImportStatus } from "../lifecycles/import-lifecycle";
import type { Currency } from "../money/currency";
import { toDecimal, type DecimalString } from "../money/decimal";
import type { BankDetails } from "./bank-check";
import { areSameBankDetails, type Payee, type PayeeRefusal } from "./payee";

export const DRAFT_PURPOSES = ["deposit", "balance"] as const;

/** "blocked": its bank details no longer pass the check. "outdated": its amount is no longer due. */
export const DRAFT_STATUSES = ["ready", "paid", "blocked", "outdated"] as const;

export type DraftPurpose = (typeof DRAFT_PURPOSES)[number];
export type DraftStatus = (typeof DRAFT_STATUSES)[number];

export interface DraftFacts extends BankDetails {
  amount: DecimalString;
  currency: Currency;
  /** What the import's payments have grown by since the draft was made. */
  paidSince: DecimalString;
  importStatus: ImportStatus;
  importCurrency: Currency;
  importBalance: DecimalString;
}

export function getDraftStatus(draft: DraftFacts, payee: Payee | PayeeRefusal): DraftStatus {
  const paidSince = toDecimal(draft.paidSince);
  if (paidSince.gte(draft.amount)) return "paid";
  if (typeof payee === "string" || !areSameBankDetails(draft, payee)) return "blocked";
  const isStillDue =
    importLifecycle.allowsAction(draft.importStatus, "pay") &&
    draft.currency === draft.importCurrency &&
    paidSince.lte(0) &&
    toDecimal(draft.amount).lte(draft.importBalance);
  return isStillDue ? "ready" : "outdated";
}
