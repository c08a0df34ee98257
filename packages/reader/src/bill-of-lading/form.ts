import type { Layout } from "../layout/build-layout";
import { getBottom } from "../layout/geometry";
import {
  findLabels,
  findSpanBeside,
  listSpansBelow,
  trimLabelTail,
  type Label,
} from "../layout/labels";
import { joinWrappedLines, truncateSpan, type Span } from "../layout/span";
import { computeSum } from "../statistics";
import { splitAcrossColumns } from "../table/columns";
import { ANY_LABEL } from "./vocabulary";

/** A transport document, with what its captions reveal about where their values are. */
export interface Form {
  layout: Layout;
  /** Positive where values are under their captions, negative where they are beside them. */
  votes: { rowIndex: number; direction: number }[];
}

/** Longer spans are the carrier's terms, which mention every field. */
const MAX_CAPTION_LENGTH = 60;
const SENTENCE = /(?: [a-z]{2}.*?){4}/;
/** The second line of a caption: its last word, a parenthesis or another script. */
const CAPTION_TAIL = /^(?:(?:(?:FLAG|NO\.?|NUMBER|DATE) ?)+|\(.*\)|[^A-Z\d]*)$/;
const DATED_VALUE = /^DATED?\W+\w+\W+\w+\W+\d/;
const MAX_LABEL_COUNT = 60;

export function analyzeForm(layout: Layout): Form {
  const captions = findLabels(layout.rows, ANY_LABEL).filter(
    ({ span, after }) => after.text === "" && span.text.length <= MAX_CAPTION_LENGTH,
  );
  const votes = captions.map((label) => {
    const beside = findSpanBeside(layout, label);
    const [below] = listSpansBelow(layout, label, 1);
    return {
      rowIndex: label.row.index,
      direction: Number(mayBeValue(below)) - Number(mayBeValue(beside)),
    };
  });
  return { layout, votes };
}

function mayBeValue(span: Span | undefined): span is Span {
  if (!span || span.text.endsWith(":") || SENTENCE.test(span.text)) return false;
  const isCode = /^[A-Z/-]+\d[A-Z\d/-]+$/.test(span.folded);
  return (
    isCode ||
    DATED_VALUE.test(span.folded) ||
    /[A-Z\d]{2}/.test(truncateSpan(span, ANY_LABEL).folded)
  );
}

/** The values that `parseValue` accepts for a label, in reading order. */
export function readFormValues<Value>(
  form: Form,
  pattern: RegExp,
  parseValue: (span: Span, label: Label) => Value | undefined,
): Value[] {
  return findLabels(form.layout.rows, pattern)
    .slice(0, MAX_LABEL_COUNT)
    .flatMap((label) => {
      const values = listCandidates(form, label).map((span) => parseValue(span, label));
      return values.filter((value) => value !== undefined).slice(0, 1);
    });
}

function listCandidates({ layout, votes }: Form, label: Label): Span[] {
  const beside = findSpanBeside(layout, label);
  if (label.span.text.length > MAX_CAPTION_LENGTH && SENTENCE.test(label.span.text)) {
    return beside && DATED_VALUE.test(beside.folded) ? [label.after, beside] : [label.after];
  }
  const direction = computeSum(
    votes.map((vote) => vote.direction / (1 + Math.abs(vote.rowIndex - label.row.index)) ** 2),
  );
  const below = readValueBelow(layout, label);
  const neighbours = direction > 0 ? [below, beside] : [beside, below];
  return [label.after, ...neighbours.filter(mayBeValue).map(trimLabelTail)];
}

function readValueBelow(layout: Layout, label: Label): Span | undefined {
  const [line, nextLine] = listSpansBelow(layout, label, 3)
    .map((span) => removePreviousValue(span, label))
    .filter(({ folded }) => !CAPTION_TAIL.test(folded));
  if (!line || !mayBeValue(line) || !mayBeValue(nextLine)) return line;
  const isWrapped =
    nextLine.y - getBottom(line) < 0.45 * line.height &&
    (/^[A-Z ,.-]+$/.test(line.text + nextLine.text) || /[/-]$| V(?:OY)?\.$/.test(line.folded));
  return isWrapped ? joinWrappedLines([line, nextLine]) : line;
}

/** The source may merge a value with the one under the caption before. */
function removePreviousValue(value: Span, { row, span }: Label): Span {
  const previousCaption = row.spans[row.spans.indexOf(span) - 1];
  if (!previousCaption) return value;
  return splitAcrossColumns(value, [previousCaption, span]).at(-1)?.[1] ?? value;
}
