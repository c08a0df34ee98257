import { describePaymentTerm } from "@iom/core/locales/describe-payment-term";
import { formatSiret, getSiren } from "@iom/core/rules/legal-identifiers";
import { computeDueDate } from "@iom/core/rules/payment-terms";
import type { TFunction } from "i18next";
import type { IssuedDoc } from "../issued-doc";
import type { Party, Seller } from "../sales-parties";

export function joinTexts(
  texts: readonly (string | null | undefined)[],
  separator = " · ",
): string {
  return texts.filter(Boolean).join(separator);
}

export function listIdentifiers({ siret, vatNumber }: Party, t: TFunction): (string | null)[] {
  const siretKey = siret === getSiren(siret ?? "") ? "salesPrint.siren" : "salesPrint.siret";
  return [
    siret && t(siretKey, { number: formatSiret(siret) }),
    vatNumber && t("salesPrint.vatNumber", { number: vatNumber }),
  ];
}

/** Gives "Dupont Imports, SAS au capital de 50 000 €". */
export function describeLegalForm({ name, legalForm, shareCapital }: Seller, t: TFunction): string {
  const capital = shareCapital && t("salesPrint.capital", { amount: shareCapital });
  return joinTexts([name, joinTexts([legalForm, capital], " ")], ", ");
}

export function getExemptionReason(
  { vatTreatment, seller }: IssuedDoc,
  t: TFunction,
): string | null {
  if (vatTreatment === "domestic") return null;
  return t(
    `salesPrint.${seller.country === "FR" ? "frenchExemption" : "exemption"}.${vatTreatment}`,
  );
}

/** Null for a number of days, which the due date says, and for a due date that was typed. */
export function describeMonthEndTerm(doc: IssuedDoc, t: TFunction): string | null {
  const { kind, buyer, issuedOn, dueOn } = doc;
  if (kind !== "invoice" || !buyer.isEndOfMonthTerm) return null;
  return dueOn === computeDueDate(issuedOn, buyer) ? describePaymentTerm(buyer, t) : null;
}
