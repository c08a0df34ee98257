import { createReading, doubtIf, type Reading } from "../../evidence";
import { listSpans, type Layout, type Row } from "../../layout/build-layout";
import { findLabels, listSpansBelow, listValueSpans, type Label } from "../../layout/labels";
import { removePrefix, sliceSpan, type Span } from "../../layout/span";
import { computeMedian, findBest } from "../../statistics";
import { hasLatinWord, preferLatinScript } from "../../text/fold-text";
import { computeSimilarity } from "../../text/similarity";
import { findMatches, terms } from "../../text/terms";
import { PROFORMA_TITLE } from "../titles";
import { BANK, BUYER, LEGAL_FORM, SELLER, TRADE_WORD } from "./party-vocabulary";

const SELLER_LABEL = terms`(?:THE )?${SELLER}(?: [/&] (?:${SELLER}|BENEFICIARY))*(?: NAME)?(?!'S), ^FROM`;
const NOT_A_NAME = terms`
  ${PROFORMA_TITLE}, INVOICE, CONFIRMATION, CONTRACT, QUOTATION, PACKING LIST, ORIGINAL, PAGE, DATE, TEL, PHONE, E MAIL
  WWW, ADDRESS, ROAD, STREET, ORDER, NO\W*$, ^(?:COMPANY )?NAME$, ^COMPANY$, ^(?:THE )?${SELLER}$, ${BUYER}$, @, \d[.,]?\d{3}
`;
/** A label or "For and on behalf of" before a name. */
const NAME_PREFIX = /^(?:[^:]{0,40}: ?|FOR (?:AND ON BEHALF OF )?)/;
/** What separates a name from the address that follows it on the same line. */
const NAME_END = / ?\(\D{0,14}\d{4}| ?- | \. |·|•|(?:,| ADD\b| TEL\b).*\d/;

/** A name needs this much evidence to pass without a doubt. */
const CONVINCING_SCORE = 4;

/** `rows` are the rows above the goods. The letterhead is rarely labelled, so names are scored. */
export function readSupplierName(
  layout: Layout,
  rows: Row[],
  beneficiary: string | undefined,
): Reading<string> | undefined {
  const buyerNames = listPartyNames(layout, findLabels(rows, BUYER));
  const sellerLabels = findLabels(rows, SELLER_LABEL);
  const sellerNames = listPartyNames(
    layout,
    sellerLabels.filter(({ term }) => term.folded !== "FROM"),
  );
  const senderNames = listPartyNames(layout, sellerLabels).filter(isCompanyName);
  const headNames = listSpans(rows).flatMap((span) => extractName(span) ?? []);
  const otherNames = listSpans(layout.rows.slice(rows.length).slice(-80))
    .flatMap((span) => extractName(span) ?? [])
    .filter((name) => LEGAL_FORM.test(name.folded));
  const textHeight = computeMedian(layout.rows.map((row) => row.height));

  const scoreName = (name: Span): number => {
    const isAmong = (names: Span[]): number =>
      Number(names.some((other) => computeSimilarity(other.text, name.text) > 0.85));
    const rank = headNames.indexOf(name);
    return (
      2 * Number(isCompanyName(name)) +
      Number(LEGAL_FORM.test(name.folded)) +
      5 * isAmong([...sellerNames, ...senderNames]) -
      8 * isAmong(buyerNames) +
      2.5 * Number(computeSimilarity(name.text, beneficiary ?? "") > 0.75) +
      isAmong(otherNames.filter((other) => other !== name)) +
      (rank < 0 ? -3 : 3 / (1 + rank / 2)) +
      Number(name.height > 1.15 * textHeight) -
      4 * Number(!hasLatinWord(name.text))
    );
  };
  const name = findBest([...headNames.slice(0, 80), ...otherNames], scoreName);
  if (!name || scoreName(name) < 2) return undefined;
  return doubtIf(
    scoreName(name) < CONVINCING_SCORE,
    createReading(preferLatinScript(name.text), name),
  );
}

/** The name that each label introduces, preferring one that is plainly a company's. */
function listPartyNames(layout: Layout, labels: Label[]): Span[] {
  return labels.slice(0, 20).flatMap((label) => {
    const names = [...listValueSpans(layout, label), ...listSpansBelow(layout, label, 2)]
      .flatMap((span) => extractName(span) ?? [])
      .filter((name) => hasLatinWord(name.text));
    const inlineName = names.find((name) => label.after.text.includes(name.text));
    return inlineName && isCompanyName(inlineName)
      ? inlineName
      : (names.slice(0, 2).find(isCompanyName) ?? names.slice(0, 1));
  });
}

function isCompanyName({ folded }: Span): boolean {
  return LEGAL_FORM.test(folded) || TRADE_WORD.test(folded);
}

function extractName(span: Span): Span | undefined {
  const unlabelled = removePrefix(span, NAME_PREFIX);
  const name = truncateName(unlabelled);
  const isName = /\p{L}{3}/u.test(name.text) && name.text.length <= 100;
  return isName && !NOT_A_NAME.test(name.folded) && !BANK.test(name.folded) ? name : undefined;
}

/** Cuts off an address that follows a company's name. */
export function truncateName(span: Span): Span {
  const legalForm = findMatches(span.folded, LEGAL_FORM).at(-1);
  const nameLength = legalForm ? legalForm.index + legalForm[0].length : 0;
  const endOffset = span.folded.slice(nameLength).search(NAME_END);
  return endOffset < 0 ? span : sliceSpan(span, 0, nameLength + endOffset);
}
