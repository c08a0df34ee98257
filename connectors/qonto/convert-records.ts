import { toCalendarDate } from "@iom/core/dates";
import { toDecimal, type DecimalString } from "@iom/core/money/decimal";
import type { ProvidedAccount, ProvidedLine } from "@iom/server/ports";
import type { Account, Transaction } from "./responses";

const BANK_TIME_ZONE = "Europe/Paris";

const LINE_STATUSES = {
  completed: "booked",
  pending: "pending",
  declined: "refused",
  reversed: "refused",
} as const;

/**
 * Qonto gives each amount as an integer and as a float. The digits come from the integer. The float
 * only gives the scale, which for a currency without cents, such as JPY, could be 0 or 2.
 */
function toAmount(cents: number, approximation: number): DecimalString {
  if (cents === 0) return "0";
  const scale = Math.round(Math.log10(cents / approximation));
  return toDecimal(cents)
    .div(10 ** scale)
    .toString();
}

function getForeignAmount(transaction: Transaction): DecimalString | null {
  const { local_amount_cents: cents, local_amount: approximation } = transaction;
  if (!cents || !approximation || transaction.local_currency === transaction.currency) return null;
  return toAmount(cents, approximation);
}

/** Matching recognises a fee by its wording, where Qonto marks it by its type. */
function getReference({ operation_type: type, reference, label }: Transaction): string {
  if (type === "qonto_fee") return `Commission Qonto ${reference ?? ""}`.trim();
  return reference || label || "";
}

export function toProvidedAccount(account: Account): ProvidedAccount {
  const { id, currency, balance, balance_cents: cents } = account;
  if (!currency) throw new Error("Qonto sent an account without its currency");
  const hasBalance = typeof balance === "number" && typeof cents === "number";
  return {
    id,
    name: account.name || "Qonto",
    currency,
    accountNumber: account.iban || null,
    balance: hasBalance ? toAmount(cents, balance) : null,
  };
}

export function toProvidedLine(transaction: Transaction): ProvidedLine {
  const amount = toAmount(transaction.amount_cents, transaction.amount);
  const foreignAmount = getForeignAmount(transaction);
  const instant = new Date(transaction.settled_at ?? transaction.emitted_at);
  return {
    id: transaction.transaction_id || transaction.id,
    status: LINE_STATUSES[transaction.status],
    date: toCalendarDate(instant, BANK_TIME_ZONE),
    amount: transaction.side === "debit" ? `-${amount}` : amount,
    currency: transaction.currency,
    reference: getReference(transaction),
    counterparty: transaction.label,
    foreignAmount,
    foreignCurrency: foreignAmount === null ? null : transaction.local_currency,
    // A transaction has no field for either. The rate follows from the two amounts.
    fees: null,
    fxRate: null,
    // The attachment's id lasts, where its URL expires.
    proofUrl: transaction.attachment_ids?.[0] ?? null,
  };
}
