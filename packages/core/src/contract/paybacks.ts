import { z } from "zod";
import { LANDED_COST_RIGHTS } from "../permissions";
import { defineEndpoints } from "./endpoint";
import { ById, DateText, DecimalText, Id } from "./fields";
import { restricted } from "./restricted";

/** The four quantities add up to the units shipped. */
export const PaybackProduct = z.object({
  id: Id,
  sku: z.string(),
  name: z.string(),
  soldQty: z.int(),
  /** Damaged or missing on receipt, or written off since. */
  lostQty: z.int(),
  inStockQty: z.int(),
  incomingQty: z.int(),
  invoiced: DecimalText,
  /** The landed cost of the units in stock or incoming. */
  unsoldCost: DecimalText.nullable(),
  /** The same units at today's price on the default list. Null without a price. */
  unsoldValue: DecimalText.nullable(),
});
export type PaybackProduct = z.output<typeof PaybackProduct>;

export const PaybackCollection = z.object({
  collected: DecimalText,
  /** The cost that is not yet covered. Null while the cost is incomplete. */
  uncoveredCost: DecimalText.nullable(),
  paidBackOn: DateText.nullable(),
});
export type PaybackCollection = z.output<typeof PaybackCollection>;

/** In base currency, before VAT. */
export const ContainerPayback = z.object({
  /** The total of the cost sheet. Null while that is incomplete. */
  cost: DecimalText.nullable(),
  isEstimated: z.boolean(),
  hasBills: z.boolean(),
  /** Less credit notes. */
  invoiced: DecimalText,
  collection: restricted([...LANDED_COST_RIGHTS, "cash"], PaybackCollection),
  /** The largest unsold cost first. */
  products: z.array(PaybackProduct),
});
export type ContainerPayback = z.output<typeof ContainerPayback>;

export const paybackEndpoints = defineEndpoints({
  getContainerPayback: {
    summary: "Get what a container cost, and how much of it is sold, invoiced and collected.",
    method: "GET",
    path: "/api/containers/:id/payback",
    access: LANDED_COST_RIGHTS,
    input: ById,
    output: ContainerPayback,
  },
});
