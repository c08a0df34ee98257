import { randomUUID } from "node:crypto";
import { addProduct, addStockedProduct, createCode } from "../support/builders";

const createProductFields = () => ({ sku: createCode(), name: "Bowl", vatPct: "20" });

export const stockSamples = {
  listProducts: (api) => addProduct(api).then(() => ({})),
  getProduct: async (api) => ({ id: await addStockedProduct(api, 10) }),
  createProduct: () => ({ id: randomUUID(), ...createProductFields() }),
  updateProduct: async (api) => ({
    id: await addProduct(api),
    version: 1,
    ...createProductFields(),
  }),
  archiveProduct: async (api) => ({ id: await addProduct(api), isArchived: true }),
  listStockMoves: async (api) => ({ productId: await addStockedProduct(api, 10) }),
};
