import type { Layout, Row } from "../../layout/build-layout";
import { getBottom, getRight } from "../../layout/geometry";
import { joinSpans, sliceSpan, type Span } from "../../layout/span";
import { areLevel } from "../../table/anchor-rows";
import { findFigures, type Figure } from "../../table/figures";
import { CURRENCY_MARK } from "../../text/currencies";
import { UNITS } from "../../text/units";
import { BALANCE_DUE, classifyAmount, FEE, SERVICE, type AmountKind } from "./amount-vocabulary";

/** A sum of money outside the goods lines, with the words that name it. */
export interface LabelledAmount {
  label: Span;
  kind: AmountKind | undefined;
  figure: Figure;
  rowIndex: number;
}

const MAX_LABEL_LENGTH = 140;
const TOTAL_KINDS: (AmountKind | undefined)[] = ["grandTotal", "total", "subtotal"];
const ADJUSTMENT_KINDS: (AmountKind | undefined)[] = ["charge", "discount", "packaging"];

export function findLabelledAmounts(layout: Layout, rows: Row[]): LabelledAmount[] {
  const amounts = rows.flatMap((row) => readRowAmounts(layout, row));
  return amounts.map((amount) =>
    isUnpaidBalance(amount, amounts) ? { ...amount, kind: "total" } : amount,
  );
}

/** A balance is the total if charges or deductions lead to it, and no payment does. */
function isUnpaidBalance(balance: LabelledAmount, amounts: LabelledAmount[]): boolean {
  if (!BALANCE_DUE.test(balance.label.folded)) return false;
  const earlierKinds = amounts
    .filter(({ figure, rowIndex }) => rowIndex < balance.rowIndex && Number(figure.value) > 0)
    .map(({ kind }) => kind);
  return !earlierKinds.includes("payment") && ADJUSTMENT_KINDS.includes(earlierKinds.at(-1));
}

function readRowAmounts(layout: Layout, row: Row): LabelledAmount[] {
  const amounts = row.spans.flatMap((span) => readAmount(layout, row, span) ?? []);
  // A total's row also sums cartons and weights, all candidates. A charge is its last figure.
  return amounts.filter(
    (amount, index) => isTotal(amount) || amounts[index + 1]?.label.text !== amount.label.text,
  );
}

export function isTotal({ kind }: LabelledAmount): boolean {
  return TOTAL_KINDS.includes(kind);
}

function readAmount(layout: Layout, row: Row, span: Span): LabelledAmount | undefined {
  const figure = findFigures(span, layout.numberStyle).at(-1);
  if (!figure || figure.isPercent || figure.unit) return undefined;
  const endsSpan = figure.endIndex >= span.text.length - 1;
  const isMoney = Boolean(figure.currencyMark) || (endsSpan && /[.,]\d\d|:/.test(span.text));
  if (!figure.isStandalone && !isMoney) return undefined;

  const inlineLabel = figure.isStandalone ? undefined : sliceSpan(span, 0, figure.startIndex);
  const labels = [
    inlineLabel,
    ...listLabelsOnLeft(layout, row, span),
    findLabelAbove(layout, row, span),
  ]
    .filter((label) => label !== undefined)
    .filter(isLabel);
  const label = inlineLabel && isLabel(inlineLabel) ? inlineLabel : chooseLabel(labels, row);
  return label && { label, kind: classifyAmount(label.folded), figure, rowIndex: row.index };
}

/** The nearest known label on the figure's own line, else any text there, else its caption. */
function chooseLabel(labels: Span[], row: Row): Span | undefined {
  const levelLabels = labels.filter((label) => getBottom(label) > row.y);
  const [nearest] = levelLabels;
  if (!nearest) return labels[0];
  if (classifyAmount(nearest.folded) !== undefined) return nearest;

  const otherLabels = labels.slice(levelLabels.length);
  return levelLabels.find(isTotalLabel) ?? otherLabels.find(isTotalLabel) ?? nearest;
}

function isTotalLabel({ folded }: Span): boolean {
  return TOTAL_KINDS.includes(classifyAmount(folded));
}

function isLabel({ folded }: Span): boolean {
  const words = folded.match(/[A-Z]{3,}|[^\x20-\u2E7F]+/g) ?? [];
  const isMeaningful = (word: string): boolean =>
    classifyAmount(word) !== undefined || !(CURRENCY_MARK.test(word) || UNITS.test(word));
  const isMeasurement =
    /^[\d(]+[\d.,]* ?\S+$/.test(folded) && !SERVICE.test(folded) && !FEE.test(folded);
  return folded.length <= MAX_LABEL_LENGTH && !isMeasurement && words.some(isMeaningful);
}

/** Nearest first. A wrapped label has its lines half a line above and below the figure. */
function listLabelsOnLeft(layout: Layout, row: Row, span: Span): Span[] {
  const isOnLeft = (other: Span): boolean => other.x < span.x && isLabel(other);
  const levelLabels = row.spans
    .filter(isOnLeft)
    .map((label) => qualifyLabel(layout, row, label))
    .reverse();
  const wrappedLines = layout.rows
    .slice(Math.max(0, row.index - 1), row.index + 2)
    .filter((other) => other !== row && areLevel(row, other))
    .flatMap((other) => other.spans.filter(isOnLeft).slice(-1))
    .filter((line) => levelLabels.every((label) => line.x > getRight(label)));
  const wrappedLabel = joinSpans(wrappedLines);
  return wrappedLabel ? [wrappedLabel, ...levelLabels] : levelLabels;
}

/** A bare "Amount" takes its meaning from a heading right above it, such as "Freight cost". */
function qualifyLabel(layout: Layout, row: Row, label: Span): Span {
  const rowAbove = layout.rows[row.index - 1];
  if (label.folded !== "AMOUNT" || !rowAbove || /\d/.test(rowAbove.folded)) return label;
  const heading = rowAbove.spans.find(
    ({ x, folded }) => Math.abs(x - label.x) < label.height && FEE.test(folded),
  );
  return heading ?? label;
}

/** The caption of the box that holds a figure: captions start at the left, figures at the right. */
function findLabelAbove(layout: Layout, row: Row, span: Span): Span | undefined {
  const previousSpan = row.spans
    .filter((other) => other.x < span.x && other.text.length > 3)
    .at(-1);
  const minX = previousSpan ? getRight(previousSpan) - span.height : span.x - 20 * span.height;
  const lines: Span[] = [];
  for (const other of layout.rows.slice(Math.max(0, row.index - 6), row.index).reverse()) {
    const maxGap = (lines.length === 0 ? 2 : 0.3) * span.height;
    if (other.pageIndex !== row.pageIndex || (lines[0] ?? span).y - getBottom(other) > maxGap)
      break;
    const line = other.spans.filter(({ x }) => x >= minX && x < getRight(span)).at(-1);
    if (line && !isLabel(line)) break;
    if (line) lines.unshift(line);
  }
  return joinSpans(lines);
}
