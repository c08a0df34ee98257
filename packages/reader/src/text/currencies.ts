import { CURRENCIES, isCurrency, type Currency } from "@iom/core/money/currency";

/** Folded signs and abbreviations that name one currency. */
const CURRENCY_BY_ALIAS: Record<string, Currency> = {
  US$: "USD",
  "US $": "USD",
  "U.S.$": "USD",
  USD$: "USD",
  U$S: "USD",
  U$: "USD",
  "€": "EUR",
  EUROS: "EUR",
  EURO: "EUR",
  "£": "GBP",
  RMB: "CNY",
  "CN¥": "CNY",
  CNH: "CNY",
  人民币: "CNY",
  美元: "USD",
  美金: "USD",
  欧元: "EUR",
  "JP¥": "JPY",
  YEN: "JPY",
  円: "JPY",
  HK$: "HKD",
  NT$: "TWD",
  NTD: "TWD",
  R$: "BRL",
  AU$: "AUD",
  A$: "AUD",
  CA$: "CAD",
  C$: "CAD",
  NZ$: "NZD",
  S$: "SGD",
  "₹": "INR",
  "₩": "KRW",
  "₺": "TRY",
  "₫": "VND",
  "฿": "THB",
  BAHT: "THB",
  FCFA: "XOF",
};

/** Marks that are shared by currencies or occur in product codes, with their usual meaning. */
const CURRENCY_BY_AMBIGUOUS_MARK: Record<string, Currency> = {
  $: "USD",
  "¥": "CNY",
  元: "CNY",
  "RS.": "INR",
  RS: "INR",
  RP: "IDR",
  RM: "MYR",
  TL: "TRY",
  ZL: "PLN",
  KC: "CZK",
  DHS: "MAD",
  DH: "MAD",
};

export const CURRENCY_MARK_SOURCE = [
  ...Object.keys(CURRENCY_BY_ALIAS),
  ...CURRENCIES,
  ...Object.keys(CURRENCY_BY_AMBIGUOUS_MARK),
]
  .map((mark) => mark.replace(/[$.]/g, "\\$&"))
  .join("|");

export const CURRENCY_MARK = new RegExp(`(?<![A-Z])(?:${CURRENCY_MARK_SOURCE})(?![A-Z])`);

export function parseCurrencyMark(mark: string): Currency | undefined {
  return isCurrency(mark) ? mark : (CURRENCY_BY_ALIAS[mark] ?? CURRENCY_BY_AMBIGUOUS_MARK[mark]);
}

export function isAmbiguousCurrencyMark(mark: string): boolean {
  return mark in CURRENCY_BY_AMBIGUOUS_MARK;
}
