import { isValidBIC, isValidIBAN } from "ibantools";
import { z } from "zod";
import type { FieldErrorCode } from "../errors";
import { LIMITS } from "../limits";
import { isValidSiret, isValidVatNumber } from "../rules/legal-identifiers";
import { toIssue } from "./field-errors";

/** Takes an identifier as it is printed, and keeps it in capitals without separators. */
function defineIdentifier(isValid: (text: string) => boolean, code: FieldErrorCode): z.ZodString {
  return z
    .string()
    .max(LIMITS.codeLength, { abort: true })
    .overwrite((text) => text.toUpperCase().replace(/[\s.-]/g, ""))
    .refine((text) => isValid(text), toIssue(code));
}

export const Siret = defineIdentifier(isValidSiret, "invalid_siret");
export const VatNumber = defineIdentifier(isValidVatNumber, "invalid_vat_number");
export const Iban = defineIdentifier(isValidIBAN, "invalid_iban");
export const Bic = defineIdentifier(isValidBIC, "invalid_swift");
