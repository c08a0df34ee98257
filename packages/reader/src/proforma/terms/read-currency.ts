import type { Currency } from "@iom/core/money/currency";
import { createReading, doubtIf, type Reading } from "../../evidence";
import { listSpans, type Layout } from "../../layout/build-layout";
import { findLabels, readLabelledValues } from "../../layout/labels";
import { hasWording, sliceMatch, type Span } from "../../layout/span";
import { computeSum, findBest } from "../../statistics";
import { CURRENCY_MARK, isAmbiguousCurrencyMark, parseCurrencyMark } from "../../text/currencies";
import { classifyText, findMatches, terms } from "../../text/terms";

interface Mention {
  currency: Currency;
  span: Span;
  /** "$" and "¥" stand for several currencies. */
  ambiguousMark?: string;
}

const CURRENCY_LABEL = terms`
  CURRENCY, DEVISE, MONNAIE, WAHRUNG, VALUTA, DIVISA, MONEDA, MOEDA, WALUTA, PARA BIRIMI
  (?:PRICES|AMOUNTS) (?:ARE )?IN, 币种, 币别, 货币, 通貨
`;

const CURRENCY_NAMES: Partial<Record<Currency, RegExp>> = {
  USD: terms`(?:U S|UNITED STATES|AMERICAN) DOLLARS?, DOLLARS? (?:US|AMERICAINS?)`,
  HKD: terms`(?:HONG KONG|HK) DOLLARS?`,
  CAD: terms`CANADIAN DOLLARS?`,
  AUD: terms`AUSTRALIAN DOLLARS?`,
  SGD: terms`SINGAPORE DOLLARS?`,
  GBP: terms`POUNDS? STERLING`,
  CNY: terms`RENMINBI, CHINESE YUAN`,
  INR: terms`INDIAN RUPEES?`,
};

const CURRENCIES_BY_SHARED_MARK: Record<string, Currency[]> = {
  $: ["USD", "HKD", "CAD", "AUD", "SGD", "NZD", "TWD", "MXN"],
  "¥": ["CNY", "JPY"],
  RS: ["INR", "PKR", "LKR"],
  "RS.": ["INR", "PKR", "LKR"],
};

/** The country, its ports, its calling code and its SWIFT codes. */
const JAPAN = terms`
  JAPAN\w*, TOKYO, YOKOHAMA, NAGOYA, OSAKA, KOBE, \+81, [A-Z]{4}JPJ[A-Z\d]{1,4}, 株式会社
`;

/** Bank details and conversions name other currencies, so the goods table outweighs the rest. */
const TABLE_WEIGHT = 10;
const LABEL_WEIGHT = 15;

export function readCurrency(layout: Layout, tableSpans: Span[]): Reading<Currency> | undefined {
  const allMentions = listSpans(layout.rows).flatMap(findMentions);
  const tableMentions = tableSpans
    .flatMap(findMentions)
    .map((mention) => resolveMark(mention, allMentions, layout));
  const labels = findLabels(layout.rows, CURRENCY_LABEL);
  const labelledMentions = readLabelledValues(
    layout,
    labels,
    (span) => findMentions(span)[0],
  ).slice(0, 1);

  const lastTableSpan = tableSpans.at(-1);
  if (lastTableSpan?.origin === "ocr" && tableMentions.length + labelledMentions.length === 0) {
    return doubtIf(true, createReading(guessUnreadCurrency(allMentions), lastTableSpan));
  }

  const weightedMentions: [Mention[], number][] = [
    [labelledMentions, LABEL_WEIGHT],
    [tableMentions, TABLE_WEIGHT],
    [allMentions.filter((mention) => !mention.ambiguousMark), 1],
  ];
  const scores = new Map<Currency, number>();
  for (const [mentions, weight] of weightedMentions) {
    for (const { currency } of mentions) scores.set(currency, (scores.get(currency) ?? 0) + weight);
  }

  const getScore = ({ currency }: Mention): number => scores.get(currency) ?? 0;
  const best = findBest([...labelledMentions, ...tableMentions, ...allMentions], getScore);
  if (!best) return undefined;
  const isNamed = allMentions.some(
    (other) => other.currency === best.currency && !other.ambiguousMark,
  );
  const isDoubtful = !isNamed || getScore(best) <= (2 / 3) * computeSum([...scores.values()]);
  return { ...createReading(best.currency, best.span), isDoubtful };
}

/** The browser's recognition model has no € or £, so a table that seems to have no sign had one. */
function guessUnreadCurrency(mentions: Mention[]): Currency {
  const currencies = mentions.map((mention) => mention.currency);
  return currencies.includes("EUR") ? "EUR" : (currencies[0] ?? "EUR");
}

function findMentions(span: Span): Mention[] {
  if (!hasWording(span)) return [];
  const namedCurrency = classifyText(span.folded, CURRENCY_NAMES);
  if (namedCurrency) return [{ currency: namedCurrency, span }];

  return findMatches(span.folded, CURRENCY_MARK).flatMap((match) => {
    const [mark] = match;
    const currency = parseCurrencyMark(mark);
    const markSpan = sliceMatch(span, match);
    if (!currency || isPartOfName(span, match)) return [];
    return {
      currency,
      span: markSpan,
      ambiguousMark: isAmbiguousCurrencyMark(mark) ? mark : undefined,
    };
  });
}

/** "RM-01534" is a product code, and "Euro pallet" and "try" are words. */
function isPartOfName(span: Span, match: RegExpExecArray): boolean {
  const [mark] = match;
  if (!/^[A-Z.]+$/.test(mark)) return false;
  const rest = span.folded.slice(match.index + mark.length);
  const remainder = span.folded.replace(mark, "").trim();
  const isAmount = /^[\d ]+[.,][\d., ]+$/.test(remainder);
  if (isAmbiguousCurrencyMark(mark)) return !isAmount && !rest.startsWith(")");
  const isUpperCase = span.text.startsWith(mark, match.index);
  return /^-[A-Z\d]/.test(rest) || (!isUpperCase && /^ [A-Z]/.test(rest));
}

/** Reads a shared sign as the one currency of that sign that the document names. */
function resolveMark(mention: Mention, allMentions: Mention[], layout: Layout): Mention {
  const candidates = CURRENCIES_BY_SHARED_MARK[mention.ambiguousMark ?? ""] ?? [];
  const namedCurrency = candidates.find((currency) =>
    allMentions.some((other) => other.currency === currency && !other.ambiguousMark),
  );
  if (namedCurrency) return { ...mention, currency: namedCurrency };
  const isYen = mention.ambiguousMark === "¥" && layout.rows.some((row) => JAPAN.test(row.folded));
  return isYen ? { ...mention, currency: "JPY" } : mention;
}
