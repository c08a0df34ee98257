import { LIMITS } from "@iom/core/limits";
import { CURRENCIES } from "@iom/core/money/currency";
import { CONTAINER_NUMBER_PATTERN } from "@iom/core/rules/container-number";
import { INCOTERMS } from "@iom/core/rules/incoterms";
import { z } from "zod";

/** The bounds of each kind of field in a draft. */
export const FIELD_SCHEMAS = {
  code: z.string().min(1).max(LIMITS.codeLength),
  name: z.string().min(1).max(LIMITS.nameLength),
  text: z.string().min(1).max(LIMITS.textLength),
  quantity: z.number().positive().max(LIMITS.quantity),
  cartonCm3: z.int().positive().max(LIMITS.cartonCm3),
  percentage: z.number().min(0).max(100),
  unitPrice: z.string().regex(/^\d{1,12}(\.\d{1,6})?$/),
  amount: z.string().regex(/^-?\d{1,14}(\.\d{1,3})?$/),
  currency: z.enum(CURRENCIES),
  incoterm: z.enum(INCOTERMS),
  date: z.iso.date(),
  containerNumber: z.string().regex(CONTAINER_NUMBER_PATTERN),
};
