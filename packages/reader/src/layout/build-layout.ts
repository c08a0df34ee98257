import { groupBy } from "@iom/core/collections";
import type { TextBox, TextPage } from "../positioned-text";
import { computeMedian, computeSum, sortBy } from "../statistics";
import { foldText } from "../text/fold-text";
import { repairLookalikes } from "../text/lookalikes";
import { detectNumberStyle, type NumberStyle } from "../text/numbers";
import { restoreSpaces } from "../text/restore-spaces";
import { getCenterY, getRight, measureOverlap } from "./geometry";
import { mergeNeighbours, type Span } from "./span";
import { joinWrappedAmounts } from "./wrapped-amounts";

/** The spans that share a line of a page, from left to right. */
export interface Row {
  /** The index in `Layout.rows`. */
  index: number;
  pageIndex: number;
  y: number;
  height: number;
  spans: Span[];
  /** The folded text of all spans. */
  folded: string;
}

/** A document as rows in reading order, however its source split the text. */
export interface Layout {
  rows: Row[];
  numberStyle: NumberStyle;
}

/** These bound the work per row. No printed line comes close to either. */
const MAX_SPAN_LENGTH = 1000;
const MAX_SPANS_PER_ROW = 60;

/** A recognised box has a margin around its text. */
const FONT_SIZE_PER_BOX_HEIGHT = 0.9;

/** In line heights. */
const ROW_TOLERANCE = 0.4;
const MAX_LETTER_GAP = 0.12;
const MAX_WORD_GAP = 0.42;

/** Rules drawn with characters, and the runs of spaces that separate typewritten columns. */
const CELL_SEPARATOR = /\s{2,}|\t|[|\u2500-\u257F]|[-=_*~]{3,}|\.{4,}|$/g;
const LETTER_SPACED_TEXT = /^(?:\p{L} ){2,}\p{L}$/u;

export function buildLayout(pages: readonly TextPage[]): Layout {
  const rows = pages
    .map((page, pageIndex) => page.boxes.flatMap((box) => convertBox(box, page.origin, pageIndex)))
    .flatMap((spans) => joinWrappedAmounts(groupByLine(spans).map(mergeFragments)))
    .map(createRow);
  const texts = rows.flatMap((row) => row.spans.map((span) => span.text));
  return { rows, numberStyle: detectNumberStyle(texts) };
}

export function listSpans(rows: readonly Row[]): Span[] {
  return rows.flatMap((row) => row.spans);
}

export function groupByPage(rows: readonly Row[]): Row[][] {
  return [...groupBy(rows, (row) => row.pageIndex).values()];
}

function convertBox(box: TextBox, origin: TextPage["origin"], pageIndex: number): Span[] {
  const { x, width, confidence } = box;
  const height = origin === "ocr" ? FONT_SIZE_PER_BOX_HEIGHT * box.height : box.height;
  const y = getCenterY(box) - height / 2;
  if (!Number.isFinite(x + y + width + height) || width <= 0 || height <= 0) return [];

  const boxText = normalizeText(box.text, origin);
  // Text that draws its own columns is monospaced.
  const characterWidth = width / boxText.length;
  const spans: Span[] = [];
  let startIndex = 0;
  for (const separator of boxText.matchAll(CELL_SEPARATOR)) {
    const part = boxText.slice(startIndex, separator.index);
    const text = part.replace(/\s/g, " ").trim();
    const extent = { x: x + startIndex * characterWidth, width: part.length * characterWidth };
    const folded = foldText(text);
    if (text) spans.push({ text, folded, ...extent, y, height, pageIndex, confidence, origin });
    startIndex = separator.index + separator[0].length;
  }
  return box.characterConfidences ? assignConfidences(spans, box.characterConfidences) : spans;
}

/** Assigns none if normalising the text added or removed a character other than a space. */
function assignConfidences(spans: Span[], boxConfidences: number[]): Span[] {
  const characterCount = computeSum(spans.map(({ text }) => text.replace(/ /g, "").length));
  if (characterCount !== boxConfidences.length) return spans;
  const queue = [...boxConfidences];
  const takeConfidence = (character: string): number =>
    character === " " ? 1 : (queue.shift() ?? 0);
  return spans.map((span) => ({
    ...span,
    characterConfidences: span.text.split("").map(takeConfidence),
  }));
}

function normalizeText(rawText: string, origin: TextPage["origin"]): string {
  const text = rawText.slice(0, MAX_SPAN_LENGTH).normalize("NFKC");
  if (origin === "ocr") return restoreSpaces(repairLookalikes(text));
  // A worksheet cell is one cell, whatever it contains.
  return origin === "sheet" ? text.replace(/[\s|]+/g, " ") : text;
}

function groupByLine(spans: Span[]): Span[][] {
  const lines: Span[][] = [];
  for (const span of sortBy(spans, getCenterY)) {
    const line = lines.at(-1);
    if (line && belongsToLine(span, line)) line.push(span);
    else lines.push([span]);
  }
  return lines.map((line) => sortBy(line, (span) => span.x));
}

function belongsToLine(span: Span, line: Span[]): boolean {
  const middleSpan = line[Math.floor(line.length / 2)] ?? span;
  const tolerance = (ROW_TOLERANCE * (span.height + middleSpan.height)) / 2;
  return getCenterY(span) - getCenterY(middleSpan) <= tolerance;
}

function mergeFragments(fragments: Span[]): Span[] {
  return mergeNeighbours(fragments, chooseSeparator)
    .slice(0, MAX_SPANS_PER_ROW)
    .map(removeLetterSpacing);
}

/** What joins two neighbours into one phrase, or undefined if they are separate. */
function chooseSeparator(left: Span, right: Span): string | undefined {
  if (left.origin === "sheet" || left.text.length >= MAX_SPAN_LENGTH) return undefined;
  const height = Math.min(left.height, right.height);
  const isOverprinted = measureOverlap(left, right) > height && right.text.length > 2;
  if (isOverprinted || Math.max(left.height, right.height) > 1.6 * height) return undefined;

  const gap = right.x - getRight(left);
  if (left.origin === "pdf" && gap < MAX_LETTER_GAP * height) return "";
  return gap < MAX_WORD_GAP * height || isMonospacedSpace(left, right, gap) ? " " : undefined;
}

function isMonospacedSpace(left: Span, right: Span, gap: number): boolean {
  return [left, right].every((span) => Math.abs(span.width / span.text.length - gap) < 0.02 * gap);
}

/** "P R O F O R M A" becomes "PROFORMA". "L W H" is three headings and stays. */
function removeLetterSpacing(span: Span): Span {
  if (!LETTER_SPACED_TEXT.test(span.text) || /^L (X )?[WB] /.test(span.folded)) return span;
  const text = span.text.replace(/ /g, "");
  return {
    ...span,
    text,
    folded: foldText(text),
    parts: undefined,
    characterConfidences: undefined,
  };
}

function createRow(spans: Span[], index: number): Row {
  const height = computeMedian(spans.map((span) => span.height));
  return {
    index,
    pageIndex: spans[0]?.pageIndex ?? 0,
    y: computeMedian(spans.map(getCenterY)) - height / 2,
    height,
    spans,
    folded: spans.map((span) => span.folded).join(" "),
  };
}
