import { z } from "zod";
import { LANDED_COST_RIGHTS } from "../permissions";
import { COST_BASES, COST_TYPES } from "../rules/cost-sharing";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import {
  ById,
  CalendarDateInput,
  CurrencyCode,
  DateText,
  DecimalText,
  ExchangeRate,
  Id,
  Name,
  optional,
  Saved,
  SignedAmount,
  Version,
} from "./fields";
import { ReferenceRate } from "./rates";
import { restricted } from "./restricted";

const LandedFigure = restricted(LANDED_COST_RIGHTS, DecimalText.nullable());

export const CostEntryFields = z.object({
  type: z.enum(COST_TYPES),
  label: optional(Name),
  billedOn: CalendarDateInput,
  /** Negative for a credit. */
  amount: SignedAmount,
  currency: CurrencyCode,
  /** Null uses the reference rate of `billedOn`. */
  fxRate: optional(ExchangeRate),
});

export const CostEntry = z.object({
  id: Id,
  version: Version,
  containerId: Id.nullable(),
  type: z.enum(COST_TYPES),
  label: z.string().nullable(),
  billedOn: DateText,
  amount: DecimalText,
  currency: CurrencyCode,
  fxRate: DecimalText.nullable(),
  /** Set when the cost was converted at it, for want of `fxRate`. */
  referenceRate: ReferenceRate.nullable(),
  /** In base currency. */
  cost: DecimalText,
});
export type CostEntry = z.output<typeof CostEntry>;

/** One lot. Amounts are in base currency, and null where something needed is missing. */
export const CostSheetLine = z.object({
  id: Id,
  importId: Id,
  productId: Id,
  sku: z.string(),
  name: z.string(),
  qty: z.int(),
  unitsPerCarton: z.int().nullable(),
  /** The measures that a bill is shared by and that this lot lacks. */
  missingMeasures: z.array(z.enum(COST_BASES)),
  goods: LandedFigure,
  share: LandedFigure,
  total: LandedFigure,
  unitCost: LandedFigure,
  cartonCost: LandedFigure,
});
export type CostSheetLine = z.output<typeof CostSheetLine>;

export const CostSheetOrder = z.object({
  id: Id,
  ref: z.string(),
  currency: CurrencyCode,
  referenceRate: ReferenceRate.nullable(),
  rate: LandedFigure,
  share: LandedFigure,
});
export type CostSheetOrder = z.output<typeof CostSheetOrder>;

export const CostSheet = z.object({
  isEstimated: z.boolean(),
  isIncomplete: z.boolean(),
  goods: LandedFigure,
  sharesByType: z.array(z.object({ type: z.enum(COST_TYPES), amount: LandedFigure })),
  total: LandedFigure,
  orders: z.array(CostSheetOrder),
  lines: z.array(CostSheetLine),
  entries: restricted(["costs"], z.array(CostEntry)),
});
export type CostSheet = z.output<typeof CostSheet>;

export const costEndpoints = defineEndpoints({
  getContainerCostSheet: {
    summary: "Get the bills of a container and the landed cost of everything in it.",
    method: "GET",
    path: "/api/containers/:id/cost-sheet",
    access: ANY_MEMBER,
    input: ById,
    output: CostSheet,
  },
  getImportCostSheet: {
    summary: "Get the landed cost of an import, over all its containers.",
    method: "GET",
    path: "/api/imports/:id/cost-sheet",
    access: ANY_MEMBER,
    input: ById,
    output: CostSheet,
  },
  createCostEntry: {
    summary: "Add a bill to a container, and revalue what was already received.",
    method: "POST",
    path: "/api/cost-entries",
    access: ["costs"],
    input: CostEntryFields.extend({ id: Id, containerId: Id }),
    output: Saved,
  },
  updateCostEntry: {
    summary: "Change a bill, and revalue what was already received.",
    method: "PUT",
    path: "/api/cost-entries/:id",
    access: ["costs"],
    input: CostEntryFields.extend({ id: Id, version: Version }),
    output: Saved,
  },
  deleteCostEntry: {
    summary: "Delete a bill, and revalue what was already received.",
    method: "DELETE",
    path: "/api/cost-entries/:id",
    access: ["costs"],
    input: ById,
    output: Saved,
  },
});
