import type { salesEndpoints } from "@iom/core/contract/sales";
import type { Routes } from "../../http/handler";
import { getInvoice } from "./get-invoice";
import { createInvoice, updateInvoice, voidInvoice } from "./invoice-drafts";
import { issueInvoice } from "./issue-invoice";
import { listInvoices } from "./list-invoices";

export const salesRoutes: Routes<typeof salesEndpoints> = {
  listInvoices,
  getInvoice: (ctx, { id }) => getInvoice(ctx, id),
  createInvoice,
  updateInvoice,
  issueInvoice: (ctx, { id }) => issueInvoice(ctx, id),
  voidInvoice: (ctx, { id }) => voidInvoice(ctx, id),
};
