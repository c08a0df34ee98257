import { z } from "zod";
import { LANGUAGES } from "../language";
import { LIMITS } from "../limits";
import { CURRENCIES } from "../money/currency";
import { toDecimal, UNIT_PRICE_SCALE } from "../money/decimal";
import { RATE_SCALE } from "../rules/exchange-rates";
import { toIssue } from "./field-errors";

export const Id = z.uuid().toLowerCase();
/** The next version must fit 32 bits too. */
export const Version = z
  .int32()
  .positive()
  .lt(2 ** 31 - 1);
export const CurrencyCode = z.enum(CURRENCIES);
export const LanguageCode = z.enum(LANGUAGES);
export const CountryCode = z.string().regex(/^[A-Z]{2}$/);

export const NoInput = z.object({});
export const NoOutput = z.null();
export const ById = z.object({ id: Id });
export const Saved = z.object({ id: Id });
export type Saved = z.output<typeof Saved>;
export const ArchiveInput = z.object({ id: Id, isArchived: z.boolean() });

/** A decimal in a response. Inputs use the bounded schemas below. */
export const DecimalText = z.string();
export const DateText = z.string();

export const CalendarDateInput = z.iso
  .date(toIssue("invalid_date"))
  .refine((date) => date >= "1999" && date < "2100", toIssue("invalid_date"));

export const ClockTimeInput = z.iso.time({ precision: z.TimePrecision.Minute });

export const Email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, toIssue("invalid_email"));

export const Name = z.string().trim().min(1).max(LIMITS.nameLength);
export const Code = z.string().trim().min(1).max(LIMITS.codeLength);
export const LongText = z.string().trim().min(1).max(LIMITS.textLength);

export const Quantity = z.int().min(1).max(LIMITS.quantity);
export const QuantityOrZero = z.int().min(0).max(LIMITS.quantity);
export const CartonCm3 = z.int().min(1).max(LIMITS.cartonCm3);
export const UnloadMinutes = z.int().min(0).max(LIMITS.unloadMinutes);

function defineDecimal(scale: number): z.ZodString {
  return z
    .string(toIssue("invalid_number"))
    .regex(/^-?\d{1,13}(\.\d{1,24})?$/, { ...toIssue("invalid_number"), abort: true })
    .refine(
      (value) => toDecimal(value).round(scale).eq(value),
      toIssue("too_many_decimals", { maximum: scale }),
    );
}

function requirePositive(schema: z.ZodString): z.ZodString {
  return schema.refine((value) => toDecimal(value).gt(0), toIssue("not_positive"));
}

function requireRange(schema: z.ZodString, minimum: number, maximum: number): z.ZodString {
  return schema
    .refine((value) => toDecimal(value).gte(minimum), toIssue("too_small", { minimum }))
    .refine((value) => toDecimal(value).lte(maximum), toIssue("too_large", { maximum }));
}

/** Up to three decimals. `assertWholeMinorUnits` checks it against its currency. */
export const SignedAmount = defineDecimal(3);
export const PositiveAmount = requirePositive(SignedAmount);
export const NonNegativeAmount = requireRange(SignedAmount, 0, 1e13);
export const UnitPrice = requireRange(defineDecimal(UNIT_PRICE_SCALE), 0, 1e10);
export const DecimalQuantity = requirePositive(defineDecimal(3));
export const Percent = requireRange(defineDecimal(2), 0, 100);
export const MarkupPercent = requireRange(defineDecimal(2), 0, 10_000);
export const ExchangeRate = requirePositive(defineDecimal(RATE_SCALE));

/** An input field that may be null or left out. */
export function optional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return z._default(z.nullable(schema), null as never);
}
