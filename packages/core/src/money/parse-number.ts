import type { Language } from "../language";
import { LIMITS } from "../limits";
import { toDecimal, type DecimalString } from "./decimal";

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const SPACE_GROUPED = /^\d{1,3}([\s'’]\d{3})+([.,]\d*)?$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DOT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

function removeGrouping(digits: string, groupSeparators: string): string | null {
  if (SPACE_GROUPED.test(digits)) return digits.replace(/[\s'’]/g, "");

  // "1,234" and "1.234" are both plain and grouped: groupSeparators decides.
  const isPlain = PLAIN.test(digits);
  if (COMMA_GROUPED.test(digits) && (!isPlain || groupSeparators.includes(","))) {
    return digits.replaceAll(",", "");
  }
  if (DOT_GROUPED.test(digits) && (!isPlain || groupSeparators.includes("."))) {
    return digits.replaceAll(".", "");
  }
  return isPlain ? digits : null;
}

function parseNumber(text: string, groupSeparators: string): DecimalString | null {
  const trimmed = text.trim();
  if (trimmed.length > LIMITS.numberTextLength) return null;
  const digits = removeGrouping(trimmed.replace(/^[-−+]\s*/, ""), groupSeparators);
  if (digits === null) return null;
  const value = toDecimal(digits.replace(",", "."));
  return (/^[-−]/.test(trimmed) ? value.neg() : value).toString();
}

/**
 * Parses "1 234,56", "1,234.56" and "1.234,56" in either language. A lone dot is a decimal point.
 * So is a lone comma, except in English before exactly three digits.
 */
export function parseTypedDecimal(text: string, language: Language): DecimalString | null {
  return parseNumber(text, language === "en" ? "," : "");
}

/** An integer has no decimals, so "1.000" and "1,000" are both a thousand. */
export function parseTypedInteger(text: string): number | null {
  const value = parseNumber(text, ",.");
  return value !== null && Number.isSafeInteger(Number(value)) ? Number(value) : null;
}
