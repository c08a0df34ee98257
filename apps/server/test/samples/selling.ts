import { randomUUID } from "node:crypto";
import { addInvoice, addStockedProduct, addStore, STORE_FIELDS } from "../support/builders";

const PRICE_LIST_FIELDS = { name: "Key accounts", markupPct: "25" };

async function addPriceList(api) {
  return (await api.createPriceList({ id: randomUUID(), ...PRICE_LIST_FIELDS })).id;
}

async function prepareStoreFields(api) {
  return { ...STORE_FIELDS, priceListId: await addPriceList(api) };
}

async function prepareInvoiceFields(api) {
  const line = { productId: await addStockedProduct(api, 10), qty: 2, unitPrice: "3" };
  return { storeId: await addStore(api), lines: [line], shouldIssue: true };
}

async function addDraft(api) {
  const { lines } = await prepareInvoiceFields(api);
  return { id: await addInvoice(api, lines, { shouldIssue: false }) };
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

  listInvoices: (api) => addDraft(api).then(() => ({})),
  getInvoice: async (api) => api.issueInvoice(await addDraft(api)),
  createInvoice: async (api) => ({ id: randomUUID(), ...(await prepareInvoiceFields(api)) }),
  updateInvoice: async (api) => ({
    ...(await addDraft(api)),
    version: 1,
    ...(await prepareInvoiceFields(api)),
  }),
  issueInvoice: addDraft,
  voidInvoice: addDraft,
};
