import { expect, test } from "vitest";
import { LANGUAGES } from "../src/language";
import { describePaymentTerm } from "../src/locales/describe-payment-term";
import { getTranslator } from "../src/locales/translator";
import { parsePaymentTerm } from "../src/rules/parse-payment-term";
import { computeDueDate } from "../src/rules/payment-terms";

const DUE_DATES = [
  ["45", "2026-03-06"],
  ["30 jours nets", "2026-02-19"],
  ["Virement à 30 j", "2026-02-19"],
  ["30 jours date de facture", "2026-02-19"],
  ["Net 45", "2026-03-06"],
  ["comptant", "2026-01-20"],
  ["Paiement comptant", "2026-01-20"],
  ["à réception", "2026-01-20"],
  ["Chèque à réception de facture", "2026-01-20"],
  ["Fin de mois", "2026-01-31"],
  ["30 jours fin de mois", "2026-02-28"],
  ["45 j FDM", "2026-03-31"],
  ["LCR 45J F.D.M.", "2026-03-31"],
  ["30 jours fin de mois le 10", "2026-03-10"],
  ["30 FDM 15", "2026-03-15"],
  ["fin de mois + 45 jours", "2026-03-17"],
  ["Net 30 EOM", "2026-03-02"],
  ["30 days, then end of month", "2026-02-28"],
];

test.for(DUE_DATES)("an invoice of 20 January at “%s” is due on %s", ([text, dueOn]) => {
  expect(computeDueDate("2026-01-20", parsePaymentTerm(text))).toBe(dueOn);
});

test.for([
  ["2028-01-20", "2028-02-29"],
  ["2026-12-01", "2026-12-31"],
  ["2026-12-02", "2027-01-31"],
])("30 days end of month from %s is %s", ([issuedOn, dueOn]) => {
  expect(computeDueDate(issuedOn, parsePaymentTerm("30 j FDM"))).toBe(dueOn);
});

test.for(["", "virement", "selon accord", "30/60", "1,5", "-30", "2/10 net 30", "FDM le 31"])(
  "“%s” is not a term",
  (text) => expect(parsePaymentTerm(text)).toBeUndefined(),
);

test.for(LANGUAGES)("a term's wording in %s reads back as the same term", (language) => {
  const terms = DUE_DATES.map(([text]) => parsePaymentTerm(text));
  const texts = terms.map((term) => describePaymentTerm(term, getTranslator(language)));
  expect(texts.map(parsePaymentTerm)).toEqual(terms);
});
