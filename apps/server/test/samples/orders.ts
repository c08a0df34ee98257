import { randomUUID } from "node:crypto";
import { addProduct, addStore, getDate } from "../support/builders";
import {
  addCartonProduct,
  addLinkedStore,
  addOrder,
  addSubmittedOrder,
} from "../support/order-builders";
import { addSale } from "../support/sales-builders";

async function prepareConfirmed(api) {
  return { ids: [await addOrder(api)] };
}

async function prepareSubmitted(api) {
  return { ids: [(await addSubmittedOrder(api)).id] };
}

async function prepareStoreId(api) {
  return { storeId: (await addLinkedStore(api)).storeId };
}

async function prepareToken(api) {
  return { token: (await addLinkedStore(api)).token };
}

async function preparePortalOrder(api) {
  const { token, id } = await addSubmittedOrder(api);
  return { token, id };
}

async function preparePortalInvoice(api) {
  const { token, storeId } = await addLinkedStore(api);
  return { token, id: (await addSale(api, {}, { storeId })).id };
}

export const orderSamples = {
  listOrders: (api) => addOrder(api).then(() => ({})),
  countOrders: (api) => addOrder(api).then(() => ({})),
  getOrder: async (api) => ({ id: await addOrder(api) }),
  createOrder: async (api) => ({
    id: randomUUID(),
    storeId: await addStore(api),
    lines: [{ productId: await addCartonProduct(api), qty: 24 }],
  }),
  confirmOrders: prepareSubmitted,
  async reduceOrder(api) {
    const { id, lines } = await api.getOrder({ id: await addOrder(api) });
    return { id, lines: [{ lineId: lines[0].id, qty: 24 }] };
  },
  scheduleOrders: async (api) => ({ ...(await prepareConfirmed(api)), deliveryDate: getDate(2) }),
  rejectOrders: prepareSubmitted,
  cancelOrders: prepareConfirmed,
  handOverOrders: prepareConfirmed,
  async invoiceOrders(api) {
    const input = await prepareConfirmed(api);
    await api.handOverOrders(input);
    return input;
  },
  async orderRemainder(api) {
    const { ids } = await prepareConfirmed(api);
    await api.cancelOrders({ ids });
    return { id: randomUUID(), sourceOrderId: ids[0] };
  },

  getStoreLink: prepareStoreId,
  createStoreLink: async (api) => ({ id: randomUUID(), ...(await prepareStoreId(api)) }),
  sendStoreLink: async (api) => ({ ...(await prepareStoreId(api)), to: "store@example.com" }),

  getStoreCatalogue: (api) => addProduct(api).then(() => prepareToken(api)),
  setRestockWatch: async (api) => ({
    ...(await prepareToken(api)),
    productId: await addProduct(api),
    isWatched: true,
  }),
  submitOrder: async (api) => ({
    ...(await prepareToken(api)),
    id: randomUUID(),
    lines: [{ productId: await addCartonProduct(api), qty: 24, unitPrice: "1.4" }],
  }),
  withdrawOrder: preparePortalOrder,
  listPortalOrders: preparePortalOrder,
  getPortalOrder: preparePortalOrder,
  listPortalInvoices: preparePortalInvoice,
  downloadPortalInvoice: preparePortalInvoice,
};
