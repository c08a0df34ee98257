import type { DecimalString } from "@iom/core/money/decimal";
import { sliceMatch, sliceSpan, type Span } from "../layout/span";
import { CURRENCY_MARK_SOURCE } from "../text/currencies";
import { restoreCurrencySign } from "../text/lookalikes";
import { parseNumber, type NumberStyle } from "../text/numbers";
import { embedTerms, findMatches, terms } from "../text/terms";
import { UNITS, VOLUME_UNITS } from "../text/units";

/** A printed number with its sign, currency and unit: "-US$412.53", "4,200 PCS", "1.39/pc". */
export interface Figure {
  span: Span;
  /** The character range within the span that it was found in. */
  startIndex: number;
  endIndex: number;
  /** The magnitude in the document's number style. */
  value: DecimalString;
  /** `value`, then its other reading if it has one: "1.560" is 1560 or 1.56. */
  values: DecimalString[];
  /** `values` as floats, for searching only. */
  approximations: number[];
  isNegative: boolean;
  isPercent: boolean;
  currencyMark: string | undefined;
  unit: string | undefined;
  /** False for a number within a phrase, such as "set of 3". */
  isStandalone: boolean;
}

const MAX_DIGIT_COUNT = 18;
const CURRENCY = `(?:${CURRENCY_MARK_SOURCE})`;
const UNIT = embedTerms(terms`${VOLUME_UNITS}, ${UNITS}`);

function compileFigurePattern(number: string): RegExp {
  return new RegExp(
    [
      String.raw`(?<=^|[ :=]|[A-Z.](?=[$€£¥]))`,
      String.raw`(?<opening>\(-\) ?|^- |[-(+@] ?(?=\D)|[-(+@])?`,
      String.raw`(?:(?<prefix>${CURRENCY}) ?[$€£¥]?(?<minus>(?<![A-Z])[-(])?)?`,
      String.raw`(?<percentBefore>%)?(?<number>${number})(?:[.,]-{1,2})?`,
      String.raw`(?: ?(?:(?<suffix>${CURRENCY})(?! ?\d)|(?<percent>%)|(?<unit>${UNIT})(?:\(S\))?\.?))?`,
      String.raw`(?: ?(?:/|PER) ?(?:1000? ?)?(?<pricedUnit>${UNIT})\.?)?`,
      // QuickBooks marks a taxable amount with a T.
      String.raw`(?<closing>[-)])?(?:(?<=\.\d\d)T)?(?= |$)`,
    ].join(""),
  );
}

const PLAIN_NUMBER = String.raw`\d+(?:[.,']\d+)*`;
const PLAIN_FIGURE = compileFigurePattern(PLAIN_NUMBER);
const SPACED_FIGURE = compileFigurePattern(
  String.raw`[1-9]\d{0,2}(?: \d{3}){1,4}(?:[.,]\d+)?|${PLAIN_NUMBER}`,
);

/** A word that is not itself the content of a numeric column. */
const PROSE_WORD = new RegExp(String.raw`(?:^| )(?!(?:${UNIT}|${CURRENCY})\.?(?: |$))[^\d ]{2}`);

/** Locating, splitting and reading a table each visit the same cells. */
const figuresBySpan = new WeakMap<Span, Figure[]>();

export function findFigures(span: Span, style: NumberStyle): Figure[] {
  const figures = figuresBySpan.get(span) ?? parseFigures(span, style);
  figuresBySpan.set(span, figures);
  return figures;
}

function parseFigures(span: Span, style: NumberStyle): Figure[] {
  const text = span.origin === "ocr" ? restoreCurrencySign(span.folded) : span.folded;
  const matches = findMatches(text, style.groupsWithSpaces ? SPACED_FIGURE : PLAIN_FIGURE).filter(
    (match) => !isDimension(text, match),
  );
  const remainder = matches.reduce((rest, [matched]) => rest.replace(matched, ""), text);
  const isStandalone = !PROSE_WORD.test(remainder);
  return matches.flatMap((match) => createFigure(span, match, style, isStandalone) ?? []);
}

function isDimension(text: string, match: RegExpExecArray): boolean {
  const before = text.slice(0, match.index);
  const after = text.slice(match.index + match[0].length);
  return /\d ?[X*] $/.test(before) || /^ [X*] ?\d/.test(after);
}

function createFigure(
  span: Span,
  match: RegExpExecArray,
  style: NumberStyle,
  isStandalone: boolean,
): Figure | undefined {
  const marks = match.groups ?? {};
  const { opening = "", minus = "", closing = "", number = "" } = marks;
  const values = number.length > MAX_DIGIT_COUNT ? [] : parseNumber(number, style.decimalMark);
  if (values[0] === undefined) return undefined;
  return {
    span: sliceMatch(span, match),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
    value: values[0],
    values,
    approximations: values.map(Number),
    isNegative: /-|\(.*\)/.test(opening + minus + closing),
    isPercent: Boolean(marks.percent ?? marks.percentBefore),
    currencyMark: marks.prefix ?? marks.suffix,
    unit: marks.unit ?? marks.pricedUnit,
    isStandalone,
  };
}

/** Cuts a span into the given figures of it and the text between them. */
export function splitAtFigures(
  span: Span,
  figures: readonly Pick<Figure, "startIndex" | "endIndex">[],
): Span[] {
  const cuts = [0, ...figures.flatMap(({ startIndex, endIndex }) => [startIndex, endIndex])];
  return cuts
    .map((startIndex, index) => sliceSpan(span, startIndex, cuts[index + 1]))
    .filter((part) => part.text !== "");
}
