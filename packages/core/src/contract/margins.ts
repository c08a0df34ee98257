import { z } from "zod";
import { LANDED_COST_RIGHTS } from "../permissions";
import { defineEndpoints } from "./endpoint";
import { CalendarDateInput, DecimalText } from "./fields";
import { definePage, PageRange } from "./paging";

export const MARGIN_GROUPINGS = ["month", "product", "family", "store"] as const;

export type MarginGrouping = (typeof MARGIN_GROUPINGS)[number];

/** Sales of goods before VAT, less credit notes, at today's costs. */
export const MarginGroup = z.object({
  /** A product's or store's id, a family's name (empty for none), or a month's first day. */
  id: z.string(),
  name: z.string(),
  net: DecimalText,
  /** Null when none of the sales has a cost, and nothing was lost. */
  margin: DecimalText.nullable(),
  marginPct: DecimalText.nullable(),
  /** The part of `net` that the margin leaves out, because its cost is missing. */
  uncostedNet: DecimalText,
  /** The cost of lots that were lost entirely, which the margin bears. Zero for a store. */
  loss: DecimalText,
});
export type MarginGroup = z.output<typeof MarginGroup>;

export const marginEndpoints = defineEndpoints({
  listMargins: {
    summary:
      "List a period's sales and margin: by month in order, or else the largest margin first.",
    method: "GET",
    path: "/api/margins",
    access: LANDED_COST_RIGHTS,
    input: PageRange.extend({
      groupBy: z.enum(MARGIN_GROUPINGS),
      from: CalendarDateInput,
      to: CalendarDateInput,
    }),
    output: definePage(MarginGroup),
  },
});
