import { z } from "zod";
import { isTimeZone } from "../dates";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import {
  Code,
  CountryCode,
  CurrencyCode,
  DecimalText,
  Email,
  Id,
  LanguageCode,
  LongText,
  MarkupPercent,
  Name,
  NoInput,
  NoOutput,
  optional,
  Percent,
  UnloadMinutes,
  Version,
} from "./fields";
import { Bic, Iban, Siret, VatNumber } from "./legal-fields";

const CompanyFields = z.object({
  name: Name,
  baseCurrency: CurrencyCode,
  depotAddress: Name,
  timeZone: Code.refine(isTimeZone),
});

/** Null uses the standard wording. */
const Mentions = z.object({
  latePenalty: optional(LongText),
  recoveryCharge: optional(LongText),
  discountTerms: optional(LongText),
});

export const MentionsByLanguage = z.object({ en: Mentions, fr: Mentions });

/** What sales documents print about the company. */
export const LegalDetails = z.object({
  legalForm: optional(Code),
  shareCapital: optional(Code),
  registry: optional(Code),
  siret: optional(Siret),
  vatNumber: optional(VatNumber),
  street: optional(Name),
  postalCode: optional(Code),
  city: optional(Name),
  country: CountryCode,
  email: optional(Email),
  phone: optional(Code),
  iban: optional(Iban),
  bic: optional(Bic),
  logoFileKey: optional(Id),
  mentions: MentionsByLanguage,
});
export type LegalDetails = z.output<typeof LegalDetails>;

export const Company = LegalDetails.extend({
  id: Id,
  version: Version,
  name: z.string(),
  baseCurrency: CurrencyCode,
  isBaseCurrencyLocked: z.boolean(),
  depotAddress: z.string(),
  timeZone: z.string(),
  defaultVatPct: DecimalText,
  /** The time at each stop that a new round starts with. */
  unloadMinutes: UnloadMinutes,
});
export type Company = z.output<typeof Company>;

export const companyEndpoints = defineEndpoints({
  createCompany: {
    summary: "Create a company owned by the signed-in person. No effect if they have one.",
    method: "POST",
    path: "/api/company",
    access: "signedIn",
    input: CompanyFields.extend({ language: LanguageCode, markupPct: MarkupPercent }),
    output: NoOutput,
  },
  getCompany: {
    summary: "Get the company's settings.",
    method: "GET",
    path: "/api/company",
    access: ANY_MEMBER,
    input: NoInput,
    output: Company,
  },
  updateCompany: {
    summary: "Change the company's settings.",
    method: "PUT",
    path: "/api/company",
    access: ["owner"],
    input: CompanyFields.extend({
      version: Version,
      defaultVatPct: Percent,
      unloadMinutes: UnloadMinutes,
    }),
    output: NoOutput,
  },
  updateLegalDetails: {
    summary: "Change what future sales documents print about the company.",
    method: "PUT",
    path: "/api/company/legal-details",
    access: ["owner"],
    input: LegalDetails.extend({ version: Version }),
    output: NoOutput,
  },
});
