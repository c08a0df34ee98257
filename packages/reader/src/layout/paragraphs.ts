import type { Layout, Row } from "./build-layout";
import { getCenterX, getRight } from "./geometry";
import { appendSpan, mergeNeighbours, type Span } from "./span";

/** A shorter line was ended by its author, not wrapped. */
const MIN_WRAPPED_LENGTH = 28;
const MAX_PARAGRAPH_LENGTH = 1000;
/** In line heights. */
const MAX_LINE_PITCH = 1.7;
/** In character widths. */
const MAX_TYPED_SPACE_WIDTH = 1.7;
const MAX_GROUP_SPACE_WIDTH = 3;
const MAX_GROUP_LENGTH = 6;
/** A bullet, a number or a label. */
const NEW_ITEM = /^(?:[-•*·] |\(?\d{1,2}[.)] ?[^\d ]|(?![a-z])[^:]{1,40}:)/;
/** Ends a line that cannot stand alone, however short: "Port of", "Vessel /". */
const BROKEN_PHRASE = /\S (?:OF|ON|AND|[/&=])$|\([^)]*$/;
/** A whole label, though it ends like a broken phrase: "In favour of". */
const PREPOSITIONAL_LABEL = /^(?:IN|ON|FOR) (?:THE )?[A-Z/]+ OF$/;
const COMPANY_NAME_END = /^(?:\S+ CO\W*|CO\W*|PVT\W*)?(?:LTD|LIMITED)\.?$/;
const CODE_LABEL = /^(?:BANK|BRANCH|SORT|ROUTING|CLEARING|POST\w*|ZIP) (?:CODE|NO|NUMBER)\W*$/;
const UNFINISHED_LINE =
  /(?:[,&%]|\b(?:AND|OF|BY|IN|AS|AT|ON|THE|TO|WITH|FROM|BEFORE|AFTER|AGAINST|CO\.))$/;

/**
 * Joins the wrapped lines of each sentence into one span, so that a phrase can be matched across
 * a line break. The span keeps the position of its first line.
 */
export function joinParagraphs(source: Layout): Layout {
  const layout = { ...source, rows: source.rows.map(joinSpacedWords) };
  const absorbedLines = new Set<Span>();
  const rows = layout.rows.map((row) => {
    const spans = row.spans
      .filter((span) => !absorbedLines.has(span))
      .map((span) => {
        const lines = listContinuations(layout, row, span);
        for (const line of lines) absorbedLines.add(line);
        const paragraph = lines.reduce((joined, line) => appendSpan(joined, line), span);
        return { ...paragraph, y: span.y, height: span.height };
      });
    return { ...row, spans, folded: spans.map((span) => span.folded).join(" ") };
  });
  return { ...layout, rows };
}

/** Joins the groups of a long number, and typewritten words that recognition took for cells. */
function joinSpacedWords(row: Row): Row {
  const spans = mergeNeighbours(row.spans, (left, right) => {
    const text = left.text + right.text;
    const gap = (right.x - getRight(left)) / ((left.width + right.width) / text.length);
    const isTypedSpace =
      left.origin === "ocr" && !/[a-z]/.test(text) && gap < MAX_TYPED_SPACE_WIDTH;
    const isWholeNumber = right.origin === "sheet" && right.text.length > MAX_GROUP_LENGTH;
    const isGroupSpace =
      continuesNumber(left, right) && !isWholeNumber && gap < MAX_GROUP_SPACE_WIDTH;
    return isTypedSpace || isGroupSpace ? " " : undefined;
  });
  return { ...row, spans };
}

function continuesNumber(first: Span, second: Span): boolean {
  return /\d{3}-?$/.test(first.text) && /^\d[\d -]*$/.test(second.text);
}

function listContinuations(layout: Layout, firstRow: Row, firstLine: Span): Span[] {
  const lines: Span[] = [];
  let length = firstLine.text.length;
  for (let index = firstRow.index + 1; length < MAX_PARAGRAPH_LENGTH; index++) {
    const row = layout.rows[index];
    const line = lines.at(-1) ?? firstLine;
    if (row?.pageIndex !== line.pageIndex || row.y - line.y > MAX_LINE_PITCH * line.height) break;

    const nextLine = row.spans.find(
      (span) =>
        Math.min(Math.abs(span.x - line.x), Math.abs(getCenterX(span) - getCenterX(line))) <
        line.height,
    );
    if (!nextLine) continue;
    if (!continuesOn(line, nextLine) || hasCodeLabel(row, nextLine)) break;
    lines.push(nextLine);
    length += nextLine.text.length;
  }
  return lines;
}

/** A bank code in the cell under an account number is not the end of that number. */
function hasCodeLabel({ spans }: Row, span: Span): boolean {
  return CODE_LABEL.test(spans[spans.indexOf(span) - 1]?.folded ?? "");
}

function continuesOn(line: Span, nextLine: Span): boolean {
  if (BROKEN_PHRASE.test(line.folded)) return !PREPOSITIONAL_LABEL.test(line.folded);
  if (continuesNumber(line, nextLine)) {
    const groupedNumber = /(?:\d{3,6}[ -]){2,8}\d*$/.exec(line.text)?.[0] ?? "";
    return nextLine.text.length < groupedNumber.length - 2;
  }
  if (line.text.length < MIN_WRAPPED_LENGTH || NEW_ITEM.test(nextLine.text)) return false;
  if (COMPANY_NAME_END.test(nextLine.folded)) return !/LTD|LIMITED|\d/.test(line.folded);
  const isProse = line.text.length > 70 && (line.text.match(/ [a-z]{2}/g)?.length ?? 0) >= 4;
  return (isProse && !/[.:]$/.test(line.text)) || continuesPhrase(line, nextLine);
}

/** Whether the wording alone shows that `nextLine` goes on from `line`. */
export function continuesPhrase(line: Span, nextLine: Span): boolean {
  return /^[a-z]/.test(nextLine.text) || UNFINISHED_LINE.test(line.folded);
}
