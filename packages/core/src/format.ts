import type { CalendarDate } from "./dates";
import type { Language } from "./language";
import { getMinorUnitDigits, type Currency } from "./money/currency";
import { roundDecimal, toDecimal, UNIT_PRICE_SCALE, type DecimalSource } from "./money/decimal";

const NO_BREAK_SPACE = "\u00a0";
const RATE_SIGNIFICANT_DIGITS = 6;

const CONVENTIONS = {
  en: { locale: "en-GB", groupSeparator: ",", decimalSeparator: "." },
  fr: { locale: "fr-FR", groupSeparator: NO_BREAK_SPACE, decimalSeparator: "," },
} as const;

/** Other currencies show their code: "$" and "¥" are ambiguous to an importer. */
const CURRENCY_SYMBOLS: Partial<Record<Currency, string>> = { EUR: "€", GBP: "£" };

/** Formats from the decimal's digits, because Intl on Hermes converts its input to a float. */
export class Formatter {
  private readonly dateFormats = new Map<string, Intl.DateTimeFormat>();

  constructor(readonly language: Language) {}

  formatNumber(value: DecimalSource, minScale = 0, maxScale = UNIT_PRICE_SCALE): string {
    const { groupSeparator, decimalSeparator } = CONVENTIONS[this.language];
    const [integer = "", fraction = ""] = roundDecimal(value, maxScale).toString().split(".");
    const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    const paddedFraction = fraction.padEnd(minScale, "0");
    return paddedFraction ? groupedInteger + decimalSeparator + paddedFraction : groupedInteger;
  }

  /** Unrounded and ungrouped: adding a digit to "1,234" would turn its comma into a decimal mark. */
  formatEditableNumber(value: DecimalSource, minScale = 0): string {
    const decimal = toDecimal(value);
    const text = decimal.round(minScale).eq(decimal)
      ? decimal.toFixed(minScale)
      : decimal.toString();
    return text.replace(".", CONVENTIONS[this.language].decimalSeparator);
  }

  formatMoney(value: DecimalSource, currency: Currency): string {
    const scale = getMinorUnitDigits(currency);
    return this.addCurrency(this.formatNumber(value, scale, scale), currency);
  }

  formatUnitPrice(
    value: DecimalSource,
    currency: Currency,
    minScale = getMinorUnitDigits(currency),
  ): string {
    return this.addCurrency(this.formatNumber(value, minScale), currency);
  }

  formatPercent(value: DecimalSource): string {
    const separator = this.language === "fr" ? NO_BREAK_SPACE : "";
    return `${this.formatNumber(value, 0, 2)}${separator}%`;
  }

  formatRate(rate: DecimalSource): string {
    return this.formatEditableNumber(toDecimal(rate).prec(RATE_SIGNIFICANT_DIGITS));
  }

  formatVolume(volumeCm3: DecimalSource): string {
    return `${this.formatNumber(toDecimal(volumeCm3).times("1e-6"), 0, 3)}${NO_BREAK_SPACE}m³`;
  }

  formatWeight(weightKg: DecimalSource): string {
    return `${this.formatNumber(weightKg, 0, 3)}${NO_BREAK_SPACE}kg`;
  }

  formatDate(date: CalendarDate): string {
    return this.formatInstant(new Date(date), { dateStyle: "medium", timeZone: "UTC" });
  }

  /** For a date whose year is plain: "12 Jan". */
  formatDay(date: CalendarDate): string {
    return this.formatInstant(new Date(date), { day: "numeric", month: "short", timeZone: "UTC" });
  }

  /** For a date close to today: "Tuesday 12 January". */
  formatWeekday(date: CalendarDate): string {
    const options = { weekday: "long", day: "numeric", month: "long", timeZone: "UTC" } as const;
    return this.formatInstant(new Date(date), options);
  }

  /** The date on which `timestamp` falls in `timeZone`. */
  formatDateOf(timestamp: string, timeZone: string): string {
    return this.formatInstant(new Date(timestamp), { dateStyle: "medium", timeZone });
  }

  formatDateTime(timestamp: string, timeZone: string): string {
    const options = { dateStyle: "medium", timeStyle: "short", timeZone } as const;
    return this.formatInstant(new Date(timestamp), options);
  }

  /** Constructing an Intl.DateTimeFormat costs far more than using one. */
  formatInstant(instant: Date, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const format =
      this.dateFormats.get(key) ??
      new Intl.DateTimeFormat(CONVENTIONS[this.language].locale, options);
    this.dateFormats.set(key, format);
    return format.format(instant);
  }

  private addCurrency(amount: string, currency: Currency): string {
    const symbol = CURRENCY_SYMBOLS[currency];
    if (this.language === "fr") return amount + NO_BREAK_SPACE + (symbol ?? currency);
    if (!symbol) return currency + NO_BREAK_SPACE + amount;
    return amount.startsWith("-") ? `-${symbol}${amount.slice(1)}` : symbol + amount;
  }
}
