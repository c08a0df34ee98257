import type { accountingEndpoints } from "@iom/core/contract/accounting";
import type { Routes } from "../../http/handler";
import { exportJournal } from "./export-journal";
import { exportInvoiceArchive } from "./invoice-archive";
import { listAccountTotals } from "./journal";
import { exportStockValue, getStockSummary } from "./stock-value";
import { exportVat, getVatReport } from "./vat";

export const accountingRoutes: Routes<typeof accountingEndpoints> = {
  getAccountingSummary: async (ctx, period) => ({
    ...(await getVatReport(ctx, period)),
    accountTotals: await listAccountTotals(ctx, period),
    stock: await getStockSummary(ctx, period.to),
  }),
  exportJournal,
  exportVat,
  exportStockValue,
  exportInvoiceArchive,
};
