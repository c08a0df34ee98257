// The patterns match a text's comparison key, which has no space, accent or punctuation.
import { toComparisonKey } from "../text";
import type { PaymentTerm } from "./payment-terms";

/** "30/60", "1,5" and "-30", whose digits the comparison key would misread. */
const UNREADABLE_NUMBER = /\d[^\p{L}\d]+\d|^\W*-/u;
/** Every month has these days, so "le 10" is always 10 days after the previous month's end. */
const MAX_DAY_OF_MONTH = 28;

const METHOD =
  "(?:PAR)?(?:VIREMENT|VIRT?|CHEQUE|CHQ|LCR|TRAITE|PRELEVEMENT|PAIEMENT|REGLEMENT|PAYABLE)";
const METHOD_AFFIX = new RegExp(`^(?:${METHOD})+|${METHOD}$`, "g");
const UNIT = "(?:JOURS?|JRS?|J|DAYS?|D)?";
const DAYS = `(?:A|SOUS|NET)?(?<days>\\d+)${UNIT}(?:NETS?)?(?:DATE(?:DE)?FACTURE)?`;
const FRENCH_MONTH_END = "(?:FIN(?:DE|DU)?MOIS|FDM|FM)";
const ENGLISH_MONTH_END = "(?:ENDOF(?:THE)?MONTH|MONTHEND|EOM)";
const EXTRA_DAYS = `(?:PLUS)?(?<extraDays>\\d+)${UNIT}`;
const AFTER_MONTH_END = `(?:LE(?<dayOfMonth>\\d+)|${EXTRA_DAYS})?`;

const IMMEDIATE_TERM =
  /^(?:(?:AU)?COMPTANT|CASH|IMMEDIATE?(?:PAYMENT)?|(?:A|DES)?(?:LA)?RECEPTION\D*|(?:DUE)?(?:UP)?ONRECEIPT)$/;
const NET_TERM = new RegExp(`^${DAYS}$`);
const END_OF_MONTH_TERMS = [
  `(?:${DAYS})?${FRENCH_MONTH_END}${AFTER_MONTH_END}`,
  `(?:${DAYS}THEN)?${ENGLISH_MONTH_END}${AFTER_MONTH_END}`,
  // In English, "Net 30 EOM" counts its days from the end of the month.
  `(?:NET)?${EXTRA_DAYS}(?:AFTER|FROM)?(?:THE)?${ENGLISH_MONTH_END}`,
].map((source) => new RegExp(`^${source}$`));

function buildNetTerm(paymentTermDays: number): PaymentTerm {
  return { paymentTermDays, isEndOfMonthTerm: false, daysAfterMonthEnd: null };
}

/** Reads a term as people type it: "45", "comptant", "30 j FDM", "fin de mois + 45 jours". */
export function parsePaymentTerm(text: string): PaymentTerm | undefined {
  if (UNREADABLE_NUMBER.test(text)) return undefined;
  const key = toComparisonKey(text).replace(METHOD_AFFIX, "");
  if (IMMEDIATE_TERM.test(key)) return buildNetTerm(0);

  const netDays = NET_TERM.exec(key)?.groups?.days;
  if (netDays !== undefined) return buildNetTerm(Number(netDays));

  const groups = END_OF_MONTH_TERMS.map((pattern) => pattern.exec(key)?.groups).find(Boolean);
  if (!groups || Number(groups.dayOfMonth) > MAX_DAY_OF_MONTH) return undefined;
  return {
    paymentTermDays: Number(groups.days ?? 0),
    isEndOfMonthTerm: true,
    daysAfterMonthEnd: Number(groups.dayOfMonth ?? groups.extraDays) || null,
  };
}
