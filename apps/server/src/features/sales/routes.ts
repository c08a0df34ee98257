import type { salesEndpoints } from "@iom/core/contract/sales";
import type { Routes } from "../../http/handler";
import { setNextInvoiceNumber } from "./document-numbers";
import { getCreditable } from "./get-creditable";
import { getSalesDoc } from "./get-sales-doc";
import { issueCreditNote } from "./issue-credit-note";
import { listSalesDocs } from "./list-sales-docs";
import { printSalesDoc } from "./print/print-sales-doc";
import { changeSalesDocStatus, convertQuote } from "./quote-outcomes";
import { issueSalesDoc, saveSalesDoc, updateSalesDoc } from "./save-sales-doc";
import { sendSalesDoc } from "./send-sales-doc";

export const salesRoutes: Routes<typeof salesEndpoints> = {
  listSalesDocs,
  getSalesDoc: (ctx, { id }) => getSalesDoc(ctx, id),
  createSalesDoc: saveSalesDoc,
  updateSalesDoc,
  issueSalesDoc,
  voidSalesDoc: (ctx, { id }) => changeSalesDocStatus(ctx, id, "void"),
  acceptQuote: (ctx, { id }) => changeSalesDocStatus(ctx, id, "accept"),
  convertQuote,
  setNextInvoiceNumber,
  getCreditable: (ctx, { id }) => getCreditable(ctx, id),
  issueCreditNote,
  downloadSalesDoc: (ctx, { id }) => printSalesDoc(ctx, id),
  sendSalesDoc,
};
