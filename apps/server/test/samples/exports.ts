import { EXPORTED_LIST_NAMES, getExportName } from "@iom/core/contract/exports";
import { addFile, addInvoice, addPayment, addStockedProduct, getDate } from "../support/builders";

async function addPeriodOfSales(api) {
  const invoiceId = await addInvoice(api, [
    { productId: await addStockedProduct(api, 10), qty: 1 },
  ]);
  await addPayment(api, invoiceId, "1");
  return { from: getDate(-30), to: getDate() };
}

/** A list's export takes the list's own sample, which `prepareSample` returns. */
export function createExportSamples(prepareSample) {
  const listSamples = EXPORTED_LIST_NAMES.map((name) => [
    getExportName(name),
    (api, context) => prepareSample(name, api, context),
  ]);
  return {
    ...Object.fromEntries(listSamples),
    getAccountingSummary: addPeriodOfSales,
    exportJournal: addPeriodOfSales,
    exportVat: addPeriodOfSales,
    exportInvoiceArchive: addPeriodOfSales,
    exportStockValue: async (api) => ({ date: (await addPeriodOfSales(api)).to }),
    async exportCompany(api, { server }) {
      await addPeriodOfSales(api);
      await addFile(api);
      await server.drainJobs();
      return {};
    },
  };
}
