import type { LegalDetails } from "@iom/core/contract/company";
import { listMissingDetails } from "@iom/core/rules/legal-details";
import type { TFunction } from "i18next";

/** Null when the company's invoices lack nothing. */
export function describeMissingDetails(company: LegalDetails, t: TFunction): string | null {
  const labels = listMissingDetails(company).map((detail) => t(`company.details.${detail}`));
  return labels.length > 0 ? labels.join(", ") : null;
}
