import { findBest } from "../statistics";
import { classifyText } from "../text/terms";
import { listSpans, type Row } from "./build-layout";

const HEAD_ROW_COUNT = 25;
const MAX_TITLE_LENGTH = 60;
/** "Invoice No." on a packing list cites another document. */
const CITATION = /\b(?:NO|NR|NUMBER|DATE|REF|TO|VALUE)\b|:/;

/** The kind of the largest title among the first rows. */
export function findTitle<Kind extends string>(
  rows: readonly Row[],
  titles: Record<Kind, RegExp>,
): Kind | undefined {
  const candidates = listSpans(rows.slice(0, HEAD_ROW_COUNT)).filter(
    ({ folded }) =>
      folded.length <= MAX_TITLE_LENGTH && !CITATION.test(folded) && classifyText(folded, titles),
  );
  const title = findBest(candidates, (span) => span.height);
  return title && classifyText(title.folded, titles);
}
