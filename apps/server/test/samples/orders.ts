import { randomUUID } from "node:crypto";
import { addStore } from "../support/builders";
import { addCartonProduct } from "../support/order-builders";

export const orderSamples = {
  createOrder: async (api) => ({
    id: randomUUID(),
    storeId: await addStore(api),
    lines: [{ productId: await addCartonProduct(api), qty: 24 }],
  }),
};
