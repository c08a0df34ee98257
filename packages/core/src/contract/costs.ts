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
import { StoredFile } from "./files";
import { ReferenceRate } from "./rates";
import { restricted } from "./restricted";

const LandedFigure = restricted(LANDED_COST_RIGHTS, DecimalText.nullable());

export const CostEntryFields = z.object({
  type: z.enum(COST_TYPES),
  label: optional(Name),
  billedOn: CalendarDateInput,
  /** The bill's total. Negative for a credit. */
  amount: SignedAmount,
  /** The recoverable VAT within `amount`, which is not a cost. It takes the sign of `amount`. */
  vatAmount: optional(SignedAmount),
  currency: CurrencyCode,
  /** Null uses the reference rate of `billedOn`. */
  fxRate: optional(ExchangeRate),
  basis: z.enum(COST_BASES).default("volume"),
  /** The order that bears the bill. Null shares it over the whole container. */
  importId: optional(Id),
  /** The line of that order that bears the bill. */
  importLineId: optional(Id),
  isEstimate: z.boolean().default(false),
  fileKey: optional(Id),
});

export const CostEntry = z.object({
  id: Id,
  version: Version,
  containerId: Id.nullable(),
  importId: Id.nullable(),
  importLineId: Id.nullable(),
  /** Set on a transfer's fee, which changes only with that transfer. */
  supplierPaymentId: Id.nullable(),
  type: z.enum(COST_TYPES),
  basis: z.enum(COST_BASES),
  isEstimate: z.boolean(),
  label: z.string().nullable(),
  billedOn: DateText,
  amount: DecimalText,
  vatAmount: DecimalText.nullable(),
  currency: CurrencyCode,
  fxRate: DecimalText.nullable(),
  /** Set when the cost was converted at it, for want of `fxRate`. */
  referenceRate: ReferenceRate.nullable(),
  /** In base currency. */
  cost: DecimalText,
  fileKey: Id.nullable(),
  file: StoredFile.nullable(),
});
export type CostEntry = z.output<typeof CostEntry>;

/** One lot. Amounts are in base currency, and null where something needed is missing. */
export const CostSheetLine = z.object({
  id: Id,
  importId: Id,
  importLineId: Id,
  containerId: Id.nullable(),
  productId: Id,
  sku: z.string(),
  name: z.string(),
  /** Without the lost units, whose cost falls on these. */
  qty: z.int(),
  lostQty: z.int(),
  unitsPerCarton: z.int().nullable(),
  dutyPct: DecimalText.nullable(),
  /** The measures that a bill is shared by and that this lot lacks. */
  missingMeasures: z.array(z.enum(COST_BASES)),
  /** The goods in the import's currency, after charges and supplier credits. */
  netAmount: LandedFigure,
  goods: LandedFigure,
  /** The lot's part of each bill. They add up to `share`. */
  parts: restricted(
    LANDED_COST_RIGHTS,
    z.array(z.object({ entryId: Id, type: z.enum(COST_TYPES), amount: DecimalText.nullable() })),
  ),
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
  /** The date that the reference rate is taken at: today, or that of the first receipt. */
  rateDate: DateText,
  rate: LandedFigure,
  /** Its part of the bills entered on the sheet's containers. */
  share: LandedFigure,
});
export type CostSheetOrder = z.output<typeof CostSheetOrder>;

export const CostSheet = z.object({
  isEstimated: z.boolean(),
  isIncomplete: z.boolean(),
  goods: LandedFigure,
  sharesByType: z.array(z.object({ type: z.enum(COST_TYPES), amount: LandedFigure })),
  total: LandedFigure,
  /** The part of `total` spent on lots of which no unit reached the stock. */
  loss: LandedFigure,
  orders: z.array(CostSheetOrder),
  lines: z.array(CostSheetLine),
  entries: restricted(["costs"], z.array(CostEntry)),
});
export type CostSheet = z.output<typeof CostSheet>;

export const CustomsSplit = CostSheetLine.pick({ id: true, name: true, dutyPct: true }).extend({
  byVolume: DecimalText.nullable(),
  byDuty: DecimalText.nullable(),
});
export type CustomsSplit = z.output<typeof CustomsSplit>;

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
  compareCustomsSplits: {
    summary: "Show how a customs bill would divide by volume and by duty rate, without saving it.",
    method: "POST",
    isReadOnly: true,
    path: "/api/containers/:containerId/customs-splits",
    access: LANDED_COST_RIGHTS,
    input: CostEntryFields.extend({ containerId: Id, replacesId: optional(Id) }),
    output: z.array(CustomsSplit),
  },
  createCostEntry: {
    summary: "Add a bill to a container or an import, and revalue what was already received.",
    method: "POST",
    path: "/api/cost-entries",
    access: ["costs"],
    input: CostEntryFields.extend({
      id: Id,
      containerId: optional(Id),
      /** An estimate to delete in the same transaction. */
      replacesId: optional(Id),
    }),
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
