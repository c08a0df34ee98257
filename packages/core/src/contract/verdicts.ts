import { z } from "zod";
import { LIMITS } from "../limits";
import { LANDED_COST_RIGHTS } from "../permissions";
import { PRICE_SOURCES } from "../rules/pricing";
import { defineEndpoints } from "./endpoint";
import { toIssue } from "./field-errors";
import {
  ById,
  CurrencyCode,
  DateText,
  DecimalText,
  ExchangeRate,
  Id,
  NoInput,
  NonNegativeAmount,
  optional,
  Percent,
  Saved,
  UnitPrice,
} from "./fields";

/** What a member typed for a whole quote, in base currency. Null takes the default. */
export const OrderAssumptions = z
  .object({
    exchangeRate: optional(ExchangeRate),
    /** `exchangeRate` applies only while the quote is in this currency. */
    rateCurrency: optional(CurrencyCode),
    freightPerM3: optional(NonNegativeAmount),
    feesPerM3: optional(NonNegativeAmount),
    /** For the lines that have no duty rate. */
    dutyPct: optional(Percent),
    /** A share of the selling price. */
    targetMarginPct: optional(Percent),
    ft20Cost: optional(NonNegativeAmount),
    ft40Cost: optional(NonNegativeAmount),
    ft40HighCubeCost: optional(NonNegativeAmount),
  })
  .refine((order) => order.exchangeRate === null || order.rateCurrency !== null, {
    ...toIssue("required"),
    path: ["rateCurrency"],
  });
export type OrderAssumptions = z.output<typeof OrderAssumptions>;

/** Null takes the product's own. */
export const LineAssumptions = z.object({
  importLineId: Id,
  /** Of one stock unit, before VAT. */
  sellingPrice: optional(UnitPrice),
  dutyPct: optional(Percent),
});
export type LineAssumptions = z.output<typeof LineAssumptions>;

export const TypedAssumptions = z.object({
  order: optional(OrderAssumptions),
  lines: z.array(LineAssumptions).max(LIMITS.documentLineCount).default([]),
});
export type TypedAssumptions = z.output<typeof TypedAssumptions>;

const PastCost = z
  .object({ amount: DecimalText, containerCount: z.int(), from: DateText, to: DateText })
  .nullable();

export const VerdictDefaults = z.object({
  pastCosts: z.object({
    freightPerM3: PastCost,
    feesPerM3: PastCost,
    customsPerM3: PastCost,
    containerCosts: z.object({ ft20: PastCost, ft40: PastCost, ft40HighCube: PastCost }),
  }),
  /** That of the default price list. */
  markupPct: DecimalText.nullable(),
});
export type VerdictDefaults = z.output<typeof VerdictDefaults>;

export const VerdictProduct = z.object({
  id: Id,
  dutyPct: DecimalText.nullable(),
  cartonKg: DecimalText.nullable(),
  /** Today's, on the default price list. */
  price: DecimalText.nullable(),
  priceSource: z.enum(PRICE_SOURCES).nullable(),
});
export type VerdictProduct = z.output<typeof VerdictProduct>;

export const verdictEndpoints = defineEndpoints({
  getVerdictDefaults: {
    summary: "Get what past containers cost per cubic metre and whole, and the default markup.",
    method: "GET",
    path: "/api/verdict-defaults",
    access: LANDED_COST_RIGHTS,
    input: NoInput,
    output: VerdictDefaults,
  },
  findVerdictProducts: {
    summary: "Get the duty rate, weight and selling price of a supplier's products, and of others.",
    method: "POST",
    isReadOnly: true,
    path: "/api/verdict-products",
    access: LANDED_COST_RIGHTS,
    input: z.object({
      supplierId: optional(Id),
      productIds: z.array(Id).max(LIMITS.documentLineCount).default([]),
    }),
    output: z.array(VerdictProduct),
  },
  getImportAssumptions: {
    summary: "Get the assumptions typed for an import's verdict.",
    method: "GET",
    path: "/api/imports/:id/assumptions",
    access: LANDED_COST_RIGHTS,
    input: ById,
    output: TypedAssumptions,
  },
  setImportAssumptions: {
    summary: "Replace the assumptions of the order, if given, and those of each line given.",
    method: "POST",
    path: "/api/imports/:id/assumptions",
    access: LANDED_COST_RIGHTS,
    isOnlineOnly: true,
    input: TypedAssumptions.extend({ id: Id }),
    output: Saved,
  },
});
