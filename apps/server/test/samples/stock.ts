import { randomUUID } from "node:crypto";
import { addProduct, addStockedProduct, createCode } from "../support/builders";
import { addCatalogueLink, addPhoto, addPriceList, startCount } from "../support/stock-builders";

const createProductFields = () => ({ sku: createCode(), name: "Bowl", vatPct: "20" });

/** Only one count can be in progress, and a test may prepare a request several times. */
async function discardOpenCount(api) {
  const [latest] = (await api.listStockCounts({})).items;
  if (latest?.postedOn === null) await api.discardStockCount(latest);
}

async function prepareCountLine(api) {
  await discardOpenCount(api);
  const productId = await addStockedProduct(api, 10);
  return { stockCountId: await startCount(api), productId, countedQty: 8 };
}

async function addCount(api) {
  const line = await prepareCountLine(api);
  await api.saveCountLine(line);
  return { id: line.stockCountId };
}

const addLowProduct = (api) => addStockedProduct(api, 10, "1", { threshold: 50 });

export const stockSamples = {
  listProducts: (api) => addProduct(api).then(() => ({})),
  getProduct: async (api) => ({ id: await addStockedProduct(api, 10) }),
  createProduct: async (api) => ({
    id: randomUUID(),
    photoFileKey: await addPhoto(api),
    ...createProductFields(),
  }),
  updateProduct: async (api) => ({
    id: await addProduct(api),
    version: 1,
    ...createProductFields(),
  }),
  archiveProduct: async (api) => ({ id: await addProduct(api), isArchived: true }),
  listStockMoves: async (api) => ({ productId: await addStockedProduct(api, 10) }),
  listFamilies: (api) => addProduct(api, { family: createCode() }).then(() => ({})),
  updateProducts: async (api) => ({ ids: [await addStockedProduct(api, 10)], dutyPct: "4" }),
  adjustStock: async (api) => ({
    productId: await addStockedProduct(api, 10),
    reason: "lost",
    qty: 1,
  }),
  addOpeningStock: async (api) => ({ productId: await addProduct(api), qty: 5, unitCost: "2" }),
  async setMoveCost(api) {
    const productId = await addProduct(api);
    await api.addOpeningStock({ productId, qty: 5, unitCost: "2" });
    return { id: (await api.listStockMoves({ productId })).items[0].id, unitCost: "3" };
  },

  listStockCounts: (api) => addCount(api).then(() => ({})),
  async getStockCount(api) {
    const count = await addCount(api);
    await api.postStockCount(count);
    return count;
  },
  listCountLines: async (api) => ({ stockCountId: (await addCount(api)).id }),
  startStockCount: (api) => discardOpenCount(api).then(() => ({ id: randomUUID() })),
  saveCountLine: prepareCountLine,
  postStockCount: addCount,
  discardStockCount: addCount,

  listRestockSuggestions: (api) => addLowProduct(api).then(() => ({})),
  listRestockOrders: (api) => addLowProduct(api).then(() => ({})),
  async getRestockLines(api) {
    await addLowProduct(api);
    return { supplierId: (await api.listRestockOrders({}))[0].supplierId };
  },

  getPriceList: async (api) => ({ id: await addPriceList(api) }),
  archivePriceList: async (api) => ({ id: await addPriceList(api), isArchived: true }),
  listPrices: async (api) => ({ priceListId: await addPriceList(api) }),
  setPriceOverride: async (api) => ({
    priceListId: await addPriceList(api),
    productId: await addProduct(api),
    price: "3",
  }),

  listCatalogueLinks: (api) => addCatalogueLink(api).then(() => ({})),
  createCatalogueLink: async (api) => ({ id: randomUUID(), priceListId: await addPriceList(api) }),
  revokeLink: async (api) => ({ id: (await addCatalogueLink(api)).id }),
};
