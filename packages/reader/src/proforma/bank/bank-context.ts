import type { Currency } from "@iom/core/money/currency";
import type { Layout } from "../../layout/build-layout";
import { getCenterY, getRight, measureOverlap } from "../../layout/geometry";
import { sliceMatch, type Span } from "../../layout/span";
import type { PageRegion } from "../../positioned-text";
import { findBest } from "../../statistics";
import { CURRENCY_MARK, parseCurrencyMark } from "../../text/currencies";
import { findMatches } from "../../text/terms";
import { BUYER_BLOCK, OWN_PARTY, SELLER_BLOCK, THIRD_PARTY } from "./bank-vocabulary";

/** The buyer's address block may hold the buyer's account, or merely stand above the seller's. */
export type Party = "seller" | "thirdParty" | "buyerBlock";

/** Whose account a code belongs to, and in which currency, by the text that leads up to it. */
export interface BankContext {
  /** The nearest party that the text names. */
  party: Party | undefined;
  currency: Currency | undefined;
  /** Where `currency` is printed. */
  currencyMark: Span | undefined;
}

/** Elsewhere on an invoice, "sterling" describes silver. */
const ACCOUNT_CURRENCY = new RegExp(`${CURRENCY_MARK.source}|STERLING`);

/** In line heights. */
const MAX_BLOCK_HEIGHT = 9;
const MAX_LINE_PITCH = 3;

export function readBankContext(layout: Layout, region: PageRegion): BankContext {
  const lines = listLeadingLines(layout, region);
  const currencyMark = lines.map((line) => findNearestCurrencyMark(line, region)).find(Boolean);
  return {
    party: lines.map((line) => findParty(line, region)).find(Boolean),
    currency: currencyMark && parseCurrencyMark(currencyMark.folded.replace("STERLING", "GBP")),
    currencyMark,
  };
}

/** The region's own line, then the lines above it in the same block of text. */
function listLeadingLines(layout: Layout, region: PageRegion): Span[][] {
  const rows = layout.rows.filter((row) => {
    const distance = (getCenterY(region) - getCenterY(row)) / region.height;
    return row.pageIndex === region.pageIndex && distance > -0.5 && distance < MAX_BLOCK_HEIGHT;
  });
  const [ownRow, ...rowsAbove] = rows.reverse();
  if (!ownRow) return [];

  const leadingSpans = ownRow.spans.filter((span) => span.x < getRight(region));
  const hasInlineLabel = (leadingSpans.at(-1)?.x ?? region.x) < region.x - region.height;
  const ownSpans = leadingSpans.slice(hasInlineLabel ? -1 : -2);
  // Where nothing else precedes the code, the block may have its heading in the margin.
  const left = ownSpans.length < leadingSpans.length ? (ownSpans[0]?.x ?? 0) : 0;
  const block = { x: left, width: getRight(region) - left };

  const lines = [ownRow.spans];
  let previousY = ownRow.y;
  for (const row of rowsAbove) {
    const spans = row.spans.filter((span) => measureOverlap(span, block) > 0);
    if (previousY - row.y > MAX_LINE_PITCH * region.height) break;
    if (spans.length === 0) continue;
    lines.push(spans);
    previousY = row.y;
  }
  return lines;
}

/** Undefined if the line names no party before the region. */
function findParty(line: Span[], region: PageRegion): Party | undefined {
  const findLastMention = (pattern: RegExp): Span | undefined =>
    listMentions(line, pattern)
      .filter((mention) => mention.x <= region.x || mention.y < region.y - region.height / 2)
      .at(-1);
  const thirdParty = findLastMention(THIRD_PARTY);
  const ownParty = findLastMention(OWN_PARTY);
  // "Intermediary bank details" is one phrase, not a change of party.
  if (thirdParty && (!ownParty || ownParty.x < getRight(thirdParty) + 2 * region.height))
    return "thirdParty";
  if (ownParty ?? findLastMention(SELLER_BLOCK)) return "seller";
  return findLastMention(BUYER_BLOCK) && "buyerBlock";
}

function findNearestCurrencyMark(line: Span[], region: PageRegion): Span | undefined {
  const spansWithoutAmounts = line.filter((span) => !/\d[.,]\d\d(?![\d.])/.test(span.text));
  const marks = listMentions(spansWithoutAmounts, ACCOUNT_CURRENCY);
  const marksBefore = marks.filter((mark) => mark.x < getRight(region));
  return findBest(marksBefore.length > 0 ? marksBefore : marks, (each) =>
    measureOverlap(each, region),
  );
}

function listMentions(spans: Span[], pattern: RegExp): Span[] {
  return spans.flatMap((span) =>
    findMatches(span.folded, pattern).map((match) => sliceMatch(span, match)),
  );
}
