import { findBest } from "../statistics";
import { findMatches } from "../text/terms";
import type { Layout, Row } from "./build-layout";
import { getBottom, getCenterY, getRight, measureOverlap, type Extent } from "./geometry";
import { getLastPart, hasWording, removePrefix, sliceMatch, sliceSpan, type Span } from "./span";

/** An occurrence of a field's label. */
export interface Label {
  row: Row;
  /** The span that contains the label. */
  span: Span;
  /** The matched words, and the text of the span on either side of them. */
  term: Span;
  before: Span;
  after: Span;
}

/** In line heights. A value is often centred beside a label of two lines. */
const MAX_BESIDE_OFFSET = 0.85;
const MAX_GAP_BELOW = 2.4;
/** Side-by-side blocks interleave their rows, so a neighbour can be several rows away. */
const MAX_ROW_DISTANCE = 8;

/** Punctuation, a translation or a parenthesis between a label and its value. */
const LABEL_TAIL =
  /^(?:\.? ?\/[^\d:]*(?::|$))?(?:[ :.#°=>,/\u0370-\u0E7F\u2E80-\uD7AF-]|\((?! ?\S*\d\S* ?\))[^)]*\)|[()])*/;

/** A short last word, unless it is a label that is often written against its value. */
const CODE_PREFIX = /\b(?!(?:NO|NR|IBAN|BIC|ET[AD]|VOY|IMO|DATE|CODE|ACCT)$)[A-Z]{2,4}$/;

export function findLabels(rows: readonly Row[], pattern: RegExp): Label[] {
  return rows.flatMap((row) =>
    row.spans.filter(hasWording).flatMap((span) =>
      findMatches(span.folded, pattern)
        .filter((match) => !isWithinCode(span, match))
        .map((match) => createLabel(row, span, match)),
    ),
  );
}

/** "VSL" is no label in "VSL/DEL/9143", nor is "SO" in "SO7654". */
function isWithinCode({ folded }: Span, match: RegExpExecArray): boolean {
  const rest = folded.slice(match.index + match[0].length);
  return CODE_PREFIX.test(match[0]) && /^(?:[/-][A-Z/-]*)?\d/.test(rest);
}

function createLabel(row: Row, span: Span, match: RegExpExecArray): Label {
  return {
    row,
    span,
    term: sliceMatch(span, match),
    before: sliceSpan(span, 0, match.index),
    after: removePrefix(sliceSpan(span, match.index + match[0].length), LABEL_TAIL),
  };
}

/** Where a label's value may be, most likely first: after it, then beside or below it. */
export function listValueSpans(layout: Layout, label: Label): Span[] {
  const beside = findSpanBeside(layout, label);
  const [below] = listSpansBelow(layout, label, 1);
  const neighbours = isCaption(label, beside, below) ? [below, beside] : [beside, below];
  return [label.after, ...neighbours]
    .filter((span) => span !== undefined)
    .map(trimLabelTail)
    .filter((span) => span.text !== "");
}

/** Whether a label heads a box of a form, rather than starting a line of a list. */
function isCaption(label: Label, beside: Span | undefined, below: Span | undefined): boolean {
  if (!beside || !below) return !beside;
  if (beside.text.startsWith(":") || below.text.endsWith(":")) return false;
  const hasLargerTextBelow = below.height > 1.12 * Math.max(label.span.height, beside.height);
  const isBesideDistant = beside.x - getRight(label.span) > 14 * label.span.height;
  return (hasLargerTextBelow && below.origin === "pdf") || isBesideDistant;
}

/** A colon that is aligned with the values belongs to their span. */
export function trimLabelTail(span: Span): Span {
  return removePrefix(span, /^[:#]/);
}

/** The nearest span to the right of a label, on about the same line. */
export function findSpanBeside(layout: Layout, { row, span }: Label): Span | undefined {
  const getOffset = (other: Span): number => Math.abs(getCenterY(other) - getCenterY(span));
  // Worksheet cells are aligned at the top, so a value is level with the first line of its label.
  const maxOffset = (span.origin === "sheet" ? 1.3 : MAX_BESIDE_OFFSET) * span.height;
  const candidates = layout.rows
    .slice(Math.max(0, row.index - 2), row.index + 3)
    .flatMap((other) => (other.pageIndex === row.pageIndex ? other.spans : []))
    .filter((other) => other.x > getRight(span) - span.height && other.x > span.x)
    .filter((other) => other.text.length > 1 && getOffset(other) < maxOffset);
  return findBest(candidates, (other) => -other.x - 4 * getOffset(other));
}

/** The consecutive lines of text under a label. */
export function listSpansBelow(layout: Layout, label: Label, maxCount: number): Span[] {
  const { row, span, term } = label;
  const column = estimateBox(layout, label);

  const spans: Span[] = [];
  for (const other of layout.rows.slice(row.index + 1, row.index + MAX_ROW_DISTANCE * maxCount)) {
    const gap = other.y - getBottom(getLastPart(spans.at(-1) ?? span));
    const isTooFar = gap > MAX_GAP_BELOW * Math.max(span.height, other.height);
    if (isTooFar || other.pageIndex !== row.pageIndex || spans.length === maxCount) break;
    if (gap < -0.45 * other.height) continue;

    const candidates = other.spans.filter(
      (candidate) => measureOverlap(candidate, spans[0] ?? column) > 0,
    );
    const nearest = findBest(candidates, (candidate) =>
      Math.min(0, measureOverlap(candidate, term)),
    );
    if (nearest) spans.push(nearest);
  }
  return spans;
}

/** A value may stand out on either side of its caption, but not as far as the next caption. */
function estimateBox(layout: Layout, label: Label): Extent {
  const { row, span } = label;
  const previous = row.spans[row.spans.indexOf(span) - 1];
  const nextX = findSpanBeside(layout, label)?.x ?? Infinity;
  const x = Math.max(span.x - 1.5 * span.height, previous ? (getRight(previous) + span.x) / 2 : 0);
  const right = Math.min(getRight(span) + 4 * span.height, nextX - span.height);
  return { x, width: Math.max(getRight(span), right) - x };
}

/** For each label, the first of its possible values that `parseValue` accepts. */
export function readLabelledValues<Value>(
  layout: Layout,
  labels: readonly Label[],
  parseValue: (span: Span, label: Label) => Value | undefined,
): Value[] {
  return labels.flatMap((label) => {
    const values = listValueSpans(layout, label).map((span) => parseValue(span, label));
    return values.filter((value) => value !== undefined).slice(0, 1);
  });
}
