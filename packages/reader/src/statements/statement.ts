import type { CalendarDate } from "@iom/core/dates";
import { LIMITS } from "@iom/core/limits";
import { isCurrency, type Currency } from "@iom/core/money/currency";
import {
  roundDecimal,
  sumDecimals,
  toDecimal,
  type Decimal,
  type DecimalSource,
  type DecimalString,
} from "@iom/core/money/decimal";
import { RATE_SCALE } from "@iom/core/rules/exchange-rates";

/** A booked line of a bank statement. */
export interface StatementLine {
  /** The bank's own id of the line. */
  id: string | null;
  date: CalendarDate;
  /** What the account's balance moved by: negative for a debit, and net of `fees`. */
  amount: DecimalString;
  /** Any ISO 4217 code. Null when the file names none. */
  currency: string | null;
  reference: string;
  counterparty: string | null;
  /** The principal in `foreignCurrency`, without a sign. */
  foreignAmount: DecimalString | null;
  foreignCurrency: Currency | null;
  /** As the bank quotes it, in either direction. */
  fxRate: DecimalString | null;
  fees: DecimalString | null;
}

export interface AccountStatement {
  accountNumber: string | null;
  currency: string | null;
  lines: StatementLine[];
  /** Pending and refused lines. */
  skippedLineCount: number;
  /** The movement of the printed balances that no line explains. Null without balances. */
  balanceGap: DecimalString | null;
}

export interface LineSource {
  id?: string;
  date: CalendarDate;
  amount: DecimalSource;
  currency: string | null;
  referenceParts: readonly (string | undefined)[];
  counterparty?: string;
  foreignAmount?: DecimalSource;
  foreignCurrency?: string;
  fxRate?: DecimalSource;
  fees?: DecimalSource;
}

const MAX_PART_COUNT = 200;
const PLACEHOLDER = /^(NOT ?PROVIDED|NON ?REF|N\/A|NULL|-+|\*)$/i;

function normalizeText(text: string | undefined): string {
  const normalized = (text ?? "").replace(/[\s\p{Cc}]+/gu, " ").trim();
  return PLACEHOLDER.test(normalized) ? "" : normalized.normalize();
}

/** Banks repeat a short label inside the long one. A part that another contains is left out. */
function joinReference(parts: LineSource["referenceParts"]): string {
  const texts = [...new Set(parts.map(normalizeText))].filter(Boolean).slice(0, MAX_PART_COUNT);
  return texts
    .filter((text) => !texts.some((other) => other !== text && ` ${other} `.includes(` ${text} `)))
    .join(" ")
    .slice(0, LIMITS.textLength);
}

function toMagnitude(value: DecimalSource | undefined): DecimalString | null {
  const magnitude = toDecimal(value ?? 0).abs();
  return magnitude.eq(0) ? null : magnitude.toString();
}

export function buildLine(source: LineSource): StatementLine {
  const { date, currency, foreignCurrency = "" } = source;
  const counterparty = normalizeText(source.counterparty).slice(0, LIMITS.nameLength);
  const fxRate = roundDecimal(source.fxRate ?? 0, RATE_SCALE);
  const foreignAmount = toMagnitude(source.foreignAmount);
  const isForeign =
    foreignAmount !== null && foreignCurrency !== currency && isCurrency(foreignCurrency);
  return {
    id: normalizeText(source.id).slice(-LIMITS.nameLength) || null,
    date,
    amount: toDecimal(source.amount).toString(),
    currency,
    reference: joinReference(source.referenceParts) || counterparty,
    counterparty: counterparty || null,
    foreignAmount: isForeign ? foreignAmount : null,
    foreignCurrency: isForeign ? foreignCurrency : null,
    fxRate: fxRate.eq(1) ? null : toMagnitude(fxRate),
    fees: toMagnitude(source.fees),
  };
}

export function computeBalanceGap(
  opening: Decimal | undefined,
  lines: readonly StatementLine[],
  closing: Decimal | undefined,
): DecimalString | null {
  if (!opening || !closing) return null;
  const movement = sumDecimals(lines.map((line) => line.amount));
  return closing.minus(opening).minus(movement).toString();
}
