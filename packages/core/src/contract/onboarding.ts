import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { NoInput, NoOutput } from "./fields";

export const Checklist = z.object({
  isDismissed: z.boolean(),
  hasLegalDetails: z.boolean(),
  /** By spreadsheet kind. `invoices` counts those carried over. */
  recordCounts: z.object({
    products: z.int(),
    suppliers: z.int(),
    stores: z.int(),
    prices: z.int(),
    invoices: z.int(),
  }),
  nextInvoiceNumber: z.string(),
  isInvoiceNumberSet: z.boolean(),
  hasIssuedInvoice: z.boolean(),
  containerCount: z.int(),
});
export type Checklist = z.output<typeof Checklist>;

export const onboardingEndpoints = defineEndpoints({
  getChecklist: {
    summary: "Get how far the company is in moving in.",
    method: "GET",
    path: "/api/checklist",
    access: ["owner"],
    input: NoInput,
    output: Checklist,
  },
  dismissChecklist: {
    summary: "Hide the checklist from the dashboard, or show it again.",
    method: "PUT",
    path: "/api/checklist/dismissed",
    access: ["owner"],
    input: z.object({ isDismissed: z.boolean() }),
    output: NoOutput,
  },
});
