import { doubtIf, type Reading } from "../../evidence";
import type { Layout, Row } from "../../layout/build-layout";
import { findLabels, readLabelledValues, type Label } from "../../layout/labels";
import { findIdentifier, readCode } from "../../layout/identifier";
import { NUMBER_WORD } from "../../text/codes";
import { terms } from "../../text/terms";
import { INVOICE, PROFORMA_TITLE } from "../titles";

const NUMBER = terms`${NUMBER_WORD}, N, REFERENCE, REF(?: NO)?, ID, FOLIO, (?<=\s)[C?](?=\.\s?\d)`;
const CONTRACT = terms`
  S C, (?:SALES )?(?:CONTRACT|CONFIRMATION), SALES ORDER, S O, ORDER CONFIRMATION, QUOTATION, QUOTE
  OFFER, DOCUMENTO?, DOC, BELEG, AUFTRAGS?, ANGEBOTS?, DEVIS
`;
const AND_DATE = terms` (?:&|AND|/) (?:DATE|DT|DATUM)`;

/** Labels, from the most to the least specific. */
const REFERENCE_LABELS = [
  terms`
    (?:${PROFORMA_TITLE}|P I(?!N\b)|PFI) ${NUMBER}${AND_DATE}?
    ${NUMBER} (?:DE |DA |DE LA )?${PROFORMA_TITLE}
  `,
  terms`${INVOICE}S? ${NUMBER}${AND_DATE}?, ${NUMBER} (?:DE |DA )?${INVOICE}, 发票号码?, 发票编号`,
  terms`(?:${PROFORMA_TITLE}|${INVOICE}|P I(?= :))(?= :? (?:[A-Z]{2}\s(?=\d{4}\w?/))?\S*\d)`,
  terms`${CONTRACT} ${NUMBER}${AND_DATE}?, ${NUMBER} (?:DE )?${CONTRACT}, 合同号, 合同编号`,
  terms`(?:OUR )?${NUMBER}${AND_DATE}?, 编号, 单号`,
  terms`ORDER ${NUMBER}, ${PROFORMA_TITLE}, ${INVOICE}`,
];

/** Words after which "No." is some other number. */
const OTHER_NUMBER = terms`
  YOUR, BUYER S?, CUSTOMER S?, CUST, CLIENTE?, PURCHASE, P O, VOTRE, IHRE?, TEL, PHONE, FAX, MOBILE
  VAT, TVA, TAX, GST, REG\w*, LICEN[CS]E, A C, ACCOUNT, COMPANY, MERSIS, EORI, IEC, PLOT, ITEM, ART
  PAGE, ADD, ADDRESS, L C, CONTRIB\w*
`;
const STREET = terms`
  ROAD, RD, STREET, ST, LANE, AVENUE, AVE, BUILDING, DISTRICT, ZONE, SOKAK, SOK, CAD\w*, MAH\w*
  JALAN, JL
`;

/** `rows` are the rows above the goods, where a document's own number is printed. */
export function readReference(layout: Layout, rows: Row[]): Reading<string> | undefined {
  for (const [rank, pattern] of REFERENCE_LABELS.entries()) {
    const labels = findLabels(rank === 0 ? layout.rows : rows, pattern).filter(isReferenceLabel);
    const [first, ...others] = readLabelledValues(layout, labels, findIdentifier);
    if (!first) continue;
    const isContested = others.some((other) => other.folded !== first.folded);
    return doubtIf(isContested, readCode(first));
  }
  return undefined;
}

function isReferenceLabel({ before, span }: Label): boolean {
  const lastWords = before.folded.split(" ").slice(-2).join(" ");
  const isAddress =
    STREET.test(span.folded.replace(/\S*\d\S*/g, "")) && !PROFORMA_TITLE.test(span.folded);
  return !OTHER_NUMBER.test(lastWords) && !isAddress;
}
