import type { PageRegion, TextPage } from "../positioned-text";
import { uniteRectangles } from "./geometry";

/** A phrase or a table cell, with where and how reliably it was read. */
export interface Span extends PageRegion {
  text: string;
  /** `text` through `foldText`. Patterns match this. */
  folded: string;
  confidence: number;
  /** The probability at each index of `text`, where the engine reports it. */
  characterConfidences?: number[];
  origin: TextPage["origin"];
  /** The two spans that this one joins, which locate its characters exactly. */
  parts?: [Span, Span];
}

/** Below this character probability, a recognised field needs a second look. */
const MIN_CONFIDENCE = 0.45;

export function hasLowConfidence(span: Span): boolean {
  return span.confidence < MIN_CONFIDENCE;
}

/** The confidence of a span's own letters and digits, whatever else was read on its line. */
export function getCodeConfidence({ parts, text, confidence, characterConfidences }: Span): number {
  if (parts) return Math.min(...parts.map(getCodeConfidence));
  if (!characterConfidences) return confidence;
  return Math.min(...characterConfidences.filter((_, index) => /\w/.test(text.charAt(index))));
}

/** False for a bare number, which most cells are and no vocabulary matches. */
export function hasWording(span: Span): boolean {
  return /[^\d., ]/.test(span.text);
}

/** The trimmed part of a span between two character indexes, with an estimated position. */
export function sliceSpan(span: Span, startIndex: number, endIndex = span.text.length): Span {
  const start = span.text[startIndex] === " " ? startIndex + 1 : startIndex;
  const end = Math.max(start, span.text[endIndex - 1] === " " ? endIndex - 1 : endIndex);
  if (start === 0 && end === span.text.length) return span;

  if (span.parts) return sliceParts(span, span.parts, start, end);

  const text = span.text.slice(start, end);
  const folded = span.folded.slice(start, end);

  const scale = span.width / estimateWidth(span.text);
  const x = span.x + scale * estimateWidth(span.text.slice(0, start));
  const characterConfidences = span.characterConfidences?.slice(start, end);
  return { ...span, text, folded, characterConfidences, x, width: scale * estimateWidth(text) };
}

function sliceParts(span: Span, [first, second]: [Span, Span], start: number, end: number): Span {
  const offset = span.text.length - second.text.length;
  if (start >= offset) return sliceSpan(second, start - offset, end - offset);
  if (end <= offset) return sliceSpan(first, start, Math.min(end, first.text.length));
  const separator = span.text.slice(first.text.length, offset);
  return appendSpan(sliceSpan(first, start), sliceSpan(second, 0, end - offset), separator);
}

export function sliceMatch(span: Span, match: RegExpExecArray): Span {
  return sliceSpan(span, match.index, match.index + match[0].length);
}

/** The first part of a span that `pattern` matches. */
export function findInSpan(span: Span, pattern: RegExp): Span | undefined {
  const match = pattern.exec(span.folded);
  return match ? sliceMatch(span, match) : undefined;
}

/** The part of a span before the first match of `pattern`, or all of it. */
export function truncateSpan(span: Span, pattern: RegExp): Span {
  return sliceSpan(span, 0, pattern.exec(span.folded)?.index);
}

/** `pattern` must be anchored at the start. */
export function removePrefix(span: Span, pattern: RegExp): Span {
  return sliceSpan(span, pattern.exec(span.folded)?.[0].length ?? 0);
}

export function appendSpan(first: Span, second: Span, separator = " "): Span {
  const { x, y, width, height } =
    first.pageIndex === second.pageIndex ? uniteRectangles(first, second) : first;
  return {
    text: first.text + separator + second.text,
    folded: first.folded + separator + second.folded,
    x,
    y,
    width,
    height,
    pageIndex: first.pageIndex,
    confidence: Math.min(first.confidence, second.confidence),
    origin: first.origin,
    parts: [first, second],
  };
}

/** The last line of a span that joins several. */
export function getLastPart(span: Span): Span {
  return span.parts?.[1] ?? span;
}

export function joinSpans(spans: readonly Span[]): Span | undefined {
  return spans.length > 0 ? spans.reduce((joined, span) => appendSpan(joined, span)) : undefined;
}

/** Joins each pair of neighbours for which `chooseSeparator` returns a separator. */
export function mergeNeighbours(
  spans: readonly Span[],
  chooseSeparator: (left: Span, right: Span) => string | undefined,
): Span[] {
  const merged: Span[] = [];
  for (const span of spans) {
    const previous = merged.at(-1);
    const separator = previous && chooseSeparator(previous, span);
    if (!previous || separator === undefined) merged.push(span);
    else merged[merged.length - 1] = appendSpan(previous, span, separator);
  }
  return merged;
}

/** Like `joinSpans`, but a word that was broken at its hyphen gets no space. */
export function joinWrappedLines([first, ...others]: readonly Span[]): Span | undefined {
  return (
    first &&
    others.reduce(
      (joined, line) => appendSpan(joined, line, /\S-$/.test(joined.text) ? "" : " "),
      first,
    )
  );
}

/** In widths of a digit, for a typical proportional font. */
function estimateWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    if (" .,:;'/|()-Iijlfrt".includes(character)) width += 0.55;
    else if ("mwMW%@".includes(character)) width += 1.5;
    else if (character >= "\u2E80") width += 1.8;
    else width += character >= "A" && character <= "Z" ? 1.2 : 1;
  }
  return width;
}
