import type { LegalDetails } from "../contract/company";
import type { Language } from "../language";
import { salesPrint } from "../locales/sales-print";

export const MENTION_NAMES = ["latePenalty", "recoveryCharge", "discountTerms"] as const;

export type MentionName = (typeof MENTION_NAMES)[number];

export type Mentions = Record<MentionName, string | null>;

const REQUIRED_DETAILS = ["street", "postalCode", "city", "vatNumber"] as const;
const REQUIRED_FRENCH_DETAILS = ["legalForm", "registry", "siret"] as const;

type RequiredDetail = (typeof REQUIRED_DETAILS | typeof REQUIRED_FRENCH_DETAILS)[number];

/** What the law wants on an invoice and the company has not entered. */
export function listMissingDetails(company: LegalDetails): RequiredDetail[] {
  const frenchDetails = company.country === "FR" ? REQUIRED_FRENCH_DETAILS : [];
  return [...frenchDetails, ...REQUIRED_DETAILS].filter((detail) => company[detail] === null);
}

/** The company's own wording, else for a French company the standard one. */
export function resolveMentions(
  { country, mentions }: Pick<LegalDetails, "country" | "mentions">,
  language: Language,
): Mentions {
  const resolveMention = (name: MentionName): string | null =>
    mentions[language][name] ?? (country === "FR" ? salesPrint[language].mentions[name] : null);
  return {
    latePenalty: resolveMention("latePenalty"),
    recoveryCharge: resolveMention("recoveryCharge"),
    discountTerms: resolveMention("discountTerms"),
  };
}
