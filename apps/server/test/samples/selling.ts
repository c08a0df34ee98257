import { randomUUID } from "node:crypto";
import { DAY_MS } from "@iom/core/dates";
import {
  addInvoice,
  addPayment,
  addStockedProduct,
  addStore,
  getDate,
  STORE_FIELDS,
} from "../support/builders";
import { addPriceList } from "../support/stock-builders";

const PRICE_LIST_FIELDS = { name: "Key accounts", markupPct: "25" };

async function prepareStoreFields(api) {
  return { ...STORE_FIELDS, priceListId: await addPriceList(api) };
}

async function prepareInvoiceFields(api) {
  const line = { productId: await addStockedProduct(api, 10), qty: 2, unitPrice: "3" };
  return { storeId: await addStore(api), lines: [line], shouldIssue: true };
}

async function addDraftInvoice(api) {
  const { lines } = await prepareInvoiceFields(api);
  return { id: await addInvoice(api, lines, { shouldIssue: false }) };
}

async function addIssuedDoc(api, kind = "invoice") {
  const { lines } = await prepareInvoiceFields(api);
  const storeId = await addStore(api, { email: "store@example.com" });
  return { id: await addInvoice(api, lines, { kind, storeId }), storeId };
}

async function prepareInvoice(api) {
  return { id: (await addIssuedDoc(api)).id };
}

async function prepareDebtor(api) {
  return { storeId: (await addIssuedDoc(api)).storeId };
}

async function preparePayment(api) {
  return { id: await addPayment(api, (await addIssuedDoc(api)).id, "1") };
}

export const sellingSamples = {
  listStores: (api) => addStore(api).then(() => ({})),
  getStore: async (api) => ({ id: await addStore(api) }),
  createStore: async (api) => ({ id: randomUUID(), ...(await prepareStoreFields(api)) }),
  updateStore: async (api) => ({
    id: await addStore(api),
    version: 1,
    ...(await prepareStoreFields(api)),
  }),
  archiveStore: async (api) => ({ id: await addStore(api), isArchived: true }),

  listPriceLists: (api) => addPriceList(api).then(() => ({})),
  createPriceList: () => ({ id: randomUUID(), ...PRICE_LIST_FIELDS }),
  updatePriceList: async (api) => ({
    id: await addPriceList(api),
    version: 1,
    name: "Outlets",
    markupPct: "10",
  }),
  findOffers: async (api) => ({
    storeId: await addStore(api),
    productIds: [await addStockedProduct(api, 10)],
  }),

  listSalesDocs: (api) => addDraftInvoice(api).then(() => ({})),
  getSalesDoc: async (api) => api.issueSalesDoc(await addDraftInvoice(api)),
  createSalesDoc: async (api) => ({ id: randomUUID(), ...(await prepareInvoiceFields(api)) }),
  updateSalesDoc: async (api) => ({
    ...(await addDraftInvoice(api)),
    version: 1,
    ...(await prepareInvoiceFields(api)),
  }),
  issueSalesDoc: addDraftInvoice,
  voidSalesDoc: addDraftInvoice,
  acceptQuote: async (api) => ({ id: (await addIssuedDoc(api, "quote")).id }),
  convertQuote: async (api) => ({
    id: randomUUID(),
    quoteId: (await addIssuedDoc(api, "quote")).id,
  }),
  getCreditable: prepareInvoice,
  async issueCreditNote(api) {
    const invoice = await api.getSalesDoc(await prepareInvoice(api));
    const lines = [{ invoiceLineId: invoice.lines[0].id, qty: 1 }];
    return { id: randomUUID(), invoiceId: invoice.id, lines };
  },
  downloadSalesDoc: prepareInvoice,
  sendSalesDoc: async (api) => ({ ...(await prepareInvoice(api)), to: "store@example.com" }),

  listPayments: (api) => preparePayment(api).then(() => ({})),
  getPayment: preparePayment,
  async recordPayment(api) {
    const { id: invoiceId, storeId } = await addIssuedDoc(api);
    const payment = { method: "cash", paidOn: getDate(), amount: "1" };
    return { ...payment, id: randomUUID(), storeId, allocations: [{ invoiceId, amount: "1" }] };
  },
  reversePayment: preparePayment,
  getReceivables: (api) => prepareDebtor(api).then(() => ({})),
  listStoreBalances: (api) => prepareDebtor(api).then(() => ({})),
  getStatement: prepareDebtor,
  listAccountEntries: prepareDebtor,
  downloadStatement: prepareDebtor,
  async sendReminder(api, { server }) {
    server.clock.offsetMs = -40 * DAY_MS;
    const debtor = await prepareDebtor(api);
    server.clock.offsetMs = 0;
    return debtor;
  },

  async listMargins(api) {
    await addIssuedDoc(api);
    return { groupBy: "product", from: getDate(-1), to: getDate() };
  },
};
