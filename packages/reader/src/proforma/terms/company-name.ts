import { removePrefix, sliceSpan, type Span } from "../../layout/span";
import { findMatches, terms } from "../../text/terms";
import { PROFORMA_TITLE } from "../titles";
import { BANK, BUYER, HONORIFIC, LEGAL_FORM, SELLER, TRADE_WORD } from "./party-vocabulary";

const NOT_A_NAME = terms`
  ${PROFORMA_TITLE}, INVOICE, CONFIRMATION, CONTRACT, QUOTATION, PACKING LIST, ORIGINAL, PAGE, DATE
  TEL, PHONE, E MAIL, WWW, ADDRESS, ROAD, STREET, ORDER, NO\W*$, ^(?:COMPANY )?NAME$, ^COMPANY$
  ^(?:THE )?${SELLER}$, ${BUYER}$, @, \d[.,]?\d{3}
`;
/** A label or "For and on behalf of" before a name. */
const NAME_PREFIX = /^(?:[^:]{0,40}: ?|FOR (?:AND ON BEHALF OF )?)/;
/** What separates a name from the address that follows it on the same line. */
const NAME_END =
  / ?\((?:HEAD OFFICE|\D{0,14}\d{4})| ?- | \. |·|•|(?:,|\.(?= ?[A-Z]{4})| ADD\b| TEL\b).*\d/;

export function isCompanyName({ folded }: Span): boolean {
  return LEGAL_FORM.test(folded) || TRADE_WORD.test(folded);
}

export function extractName(span: Span): Span | undefined {
  const unlabelled = removePrefix(span, NAME_PREFIX);
  const name = trimName(unlabelled);
  const isName = /\p{L}{3}/u.test(name.text) && name.text.length <= 100;
  return isName && !NOT_A_NAME.test(name.folded) && !BANK.test(name.folded) ? name : undefined;
}

/** Cuts off an honorific before a company's name, and an address after it. */
export function trimName(line: Span): Span {
  const span = removePrefix(line, HONORIFIC);
  const legalForm = findMatches(span.folded, LEGAL_FORM).at(-1);
  const nameLength = legalForm ? legalForm.index + legalForm[0].length : 0;
  const endOffset = span.folded.slice(nameLength).search(NAME_END);
  return endOffset < 0 ? span : sliceSpan(span, 0, nameLength + endOffset);
}
