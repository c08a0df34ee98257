import type { Layout } from "../layout/build-layout";
import {
  findLabels,
  findSpanBeside,
  listSpansBelow,
  trimLabelTail,
  type Label,
} from "../layout/labels";
import { truncateSpan, type Span } from "../layout/span";
import { computeSum } from "../statistics";
import { ANY_LABEL } from "./vocabulary";

/** A transport document, with what its captions reveal about where their values are. */
export interface Form {
  layout: Layout;
  /** Positive where values are under their captions, negative where they are beside them. */
  votes: { rowIndex: number; direction: number }[];
}

/** Longer spans are the carrier's terms, which mention every field. */
const MAX_CAPTION_LENGTH = 60;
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
  if (!span || span.text.endsWith(":")) return false;
  return /[A-Z\d]{2}/.test(truncateSpan(span, ANY_LABEL).folded);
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
  if (
    label.span.text.length > MAX_CAPTION_LENGTH &&
    /[a-z] [a-z]+ [a-z]+ [a-z]/.test(label.span.text)
  ) {
    return [label.after];
  }
  const direction = computeSum(
    votes.map((vote) => vote.direction / (1 + Math.abs(vote.rowIndex - label.row.index)) ** 2),
  );
  const beside = findSpanBeside(layout, label);
  // A caption may continue on a second line, in another script or in parentheses.
  const below = listSpansBelow(layout, label, 2).find(({ folded }) =>
    /^(?!\(.*\)$).*[A-Z\d]/.test(folded),
  );
  const neighbours = direction > 0 ? [below, beside] : [beside, below];
  return [label.after, ...neighbours.filter(mayBeValue).map(trimLabelTail)];
}
