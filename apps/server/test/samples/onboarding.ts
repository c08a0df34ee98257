import { createCode } from "../support/builders";
import { addCarriedInvoice, importRecords, toSpreadsheet } from "../support/spreadsheet-builders";

const PRODUCT = { sku: "MOVED-IN", name: "Mug", openingQty: "10", unitCost: "2" };

export const onboardingSamples = {
  async checkSpreadsheet(api) {
    await importRecords(api, "products", PRODUCT);
    return toSpreadsheet("products", [PRODUCT]);
  },
  getSpreadsheetProgress: () => ({}),
  importSpreadsheet: () => toSpreadsheet("products", [{ ...PRODUCT, sku: createCode() }]),
  async getChecklist(api) {
    await addCarriedInvoice(api, { number: createCode() });
    return {};
  },
  dismissChecklist: () => ({ isDismissed: true }),
  setNextInvoiceNumber: () => ({ nextNumber: `${createCode()}-0001` }),
};
