import { roundDecimal, toDecimal, type DecimalString } from "@iom/core/money/decimal";
import { createReading, doubtIf, type Reading } from "../../evidence";
import { listSpans, type Layout } from "../../layout/build-layout";
import { findLabels, listValueSpans, readLabelledValues } from "../../layout/labels";
import { findInSpan, sliceMatch, type Span } from "../../layout/span";
import { findBest } from "../../statistics";
import { findFigures, type Figure } from "../../table/figures";
import { parseMeasure } from "../../text/numbers";
import { findMatches } from "../../text/terms";
import {
  ADVANCE,
  BEFORE_SHIPMENT,
  DEPOSIT,
  FULL_PREPAYMENT,
  HALF,
  OTHER_RATE,
  PAYMENT_LABEL,
  REMAINDER,
} from "./payment-vocabulary";

const PERCENTAGE = /(?<!\d[.,]?)\d{1,3}(?:[.,]\d{1,2})? ?(?:%|PCT|PER ?CENT)|% ?\d{1,3}/;
const CLAUSE_BREAK = /[,;+&] ?|\. | (?:AND|ET|UND|Y|E) /;
/** "T/T 30/70". */
const SPLIT = /(?<![\d/])([1-9][05]) ?\/ ?([1-9][05])(?![\d/])/;

interface Candidate {
  reading: Reading<number>;
  score: number;
}

/** The percentage due before production: 100 for full prepayment, undefined for credit terms. */
export function readDeposit(
  layout: Layout,
  total: DecimalString | undefined,
): Reading<number> | undefined {
  const paymentSpans = findLabels(layout.rows, PAYMENT_LABEL).flatMap((label) =>
    listValueSpans(layout, label),
  );
  const spans = listSpans(layout.rows);
  const candidates = [
    ...spans.flatMap((span) => findPercentages(span, 0)),
    ...paymentSpans.flatMap((span) => findPercentages(span, 1)),
  ];
  const best = findBest(candidates, ({ score }) => score);
  if (best && best.score > 0) return doubtIf(best.score < 2, best.reading);
  return (
    paymentSpans.map(readSplit).find(Boolean) ??
    deriveFromAmount(layout, total) ??
    paymentSpans.map(readHalf).find(Boolean) ??
    readFullPrepayment(spans)
  );
}

function findPercentages(span: Span, baseScore: number): Candidate[] {
  const matches = findMatches(span.folded, PERCENTAGE);
  const contexts = span.folded.split(PERCENTAGE);
  const values = matches.map(([text]) => parseMeasure(text.replace(/[^\d.,]/g, "")));
  return matches.map((match, index) => {
    const value = values[index] ?? 0;
    const clausesBefore = contexts[index]?.split(CLAUSE_BREAK) ?? [];
    // Without a break, the words between two percentages belong to the first.
    const before = index > 0 && clausesBefore.length === 1 ? "" : (clausesBefore.at(-1) ?? "");
    const after = contexts[index + 1]?.split(CLAUSE_BREAK)[0] ?? "";
    const isFirstInstalment =
      index === 0 && (value + (values[1] ?? NaN) === 100 || REMAINDER.test(contexts[1] ?? ""));
    const score =
      baseScore + scoreClause(`${before} % ${after}`, value) + Number(isFirstInstalment);
    return { reading: createReading(value, sliceMatch(span, match)), score: value > 0 ? score : 0 };
  });
}

function scoreClause(clause: string, percentage: number): number {
  if (OTHER_RATE.test(clause) || percentage > 100) return -4;
  const isAdvance = ADVANCE.test(clause) || (percentage === 100 && BEFORE_SHIPMENT.test(clause));
  if (isAdvance) return REMAINDER.test(clause) ? 2 : 4;
  const isDueLater = REMAINDER.test(clause) || BEFORE_SHIPMENT.test(clause);
  const isUnusualDeposit = percentage === 100 || percentage < 10;
  return isDueLater || isUnusualDeposit ? -4 : 0;
}

function readSplit(span: Span): Reading<number> | undefined {
  const match = SPLIT.exec(span.folded);
  if (!match || Number(match[1]) + Number(match[2]) !== 100) return undefined;
  return createReading(Number(match[1]), sliceMatch(span, match));
}

function readHalf(span: Span): Reading<number> | undefined {
  const half = findInSpan(span, HALF);
  return half && ADVANCE.test(span.folded) ? createReading(50, half) : undefined;
}

/** A deposit given as a sum of money is doubtful unless it is a whole percentage. */
function deriveFromAmount(
  layout: Layout,
  total: DecimalString | undefined,
): Reading<number> | undefined {
  if (!total) return undefined;
  const findAmount = (span: Span): Figure | undefined =>
    findFigures(span, layout.numberStyle).find(
      ({ value, currencyMark, isStandalone, isPercent }) =>
        !isPercent &&
        (currencyMark ?? isStandalone) &&
        toDecimal(total).gt(value) &&
        toDecimal(total).div(50).lt(value),
    );
  const labels = findLabels(layout.rows, DEPOSIT);
  // "USD 3,000.00 as deposit".
  const leadingPhrases = labels
    .map(({ before }) => before)
    .filter(({ folded }) => / AS(?: AN?| THE)?$/.test(folded));
  const deposit =
    leadingPhrases.map(findAmount).find(Boolean) ??
    readLabelledValues(layout, labels, findAmount)[0];
  if (!deposit) return undefined;
  const percentage = roundDecimal(toDecimal(deposit.value).times(100).div(total), 2).toNumber();
  return doubtIf(!Number.isInteger(percentage), createReading(percentage, deposit.span));
}

function readFullPrepayment(spans: Span[]): Reading<number> | undefined {
  const span = spans.find(({ folded }) => FULL_PREPAYMENT.test(folded) && !REMAINDER.test(folded));
  const phrase = span && findInSpan(span, FULL_PREPAYMENT);
  return phrase && createReading(100, phrase);
}
