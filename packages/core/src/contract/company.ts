import { z } from "zod";
import { isTimeZone } from "../dates";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import {
  Code,
  CurrencyCode,
  DecimalText,
  Id,
  LanguageCode,
  MarkupPercent,
  Name,
  NoInput,
  NoOutput,
  Percent,
  Version,
} from "./fields";

const CompanyFields = z.object({
  name: Name,
  baseCurrency: CurrencyCode,
  depotAddress: Name,
  timeZone: Code.refine(isTimeZone),
});

export const Company = z.object({
  id: Id,
  version: Version,
  name: z.string(),
  baseCurrency: CurrencyCode,
  isBaseCurrencyLocked: z.boolean(),
  depotAddress: z.string(),
  timeZone: z.string(),
  defaultVatPct: DecimalText,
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
    input: CompanyFields.extend({ version: Version, defaultVatPct: Percent }),
    output: NoOutput,
  },
});
