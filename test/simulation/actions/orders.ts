import { getDate } from "../../../apps/server/test/support/builders";
import { STORE_PRICE, UNITS_PER_CARTON } from "../seed-company";
import type { Action, Actions } from "./action";

async function drawOrderLines({ random, drawRows }) {
  const products = await drawRows("select id from products order by on_hand desc, id");
  return products.map((product) => ({
    productId: product.id,
    qty: UNITS_PER_CARTON * random.drawInteger(1, 3),
    unitPrice: STORE_PRICE,
  }));
}

/** An action on several of the orders that meet the SQL `condition`. */
function defineBulkAction(weight: number, condition: string, buildFields = () => ({})): Action {
  return {
    weight,
    async buildInput({ drawRows }) {
      const orders = await drawRows(
        `select id from store_orders where ${condition} order by seq desc`,
      );
      return { ids: orders.map((order) => order.id), ...buildFields() };
    },
  };
}

export const orderActions: Actions = {
  submitOrder: {
    weight: 50,
    role: "store",
    insertsInto: "store_orders",
    buildInput: async ({ company, random, drawRows }) => ({
      id: random.drawUuid(),
      token: random.drawItem(company.stores).token,
      lines: await drawOrderLines({ random, drawRows }),
    }),
  },

  withdrawOrder: {
    weight: 10,
    role: "store",
    buildInput: ({ drawRow }) =>
      drawRow(`
        select store_orders.id, token from store_orders join links using (store_id)
        where status = 'submitted' order by seq`),
  },

  setRestockWatch: {
    weight: 14,
    role: "store",
    buildInput: ({ company, random }) => ({
      token: random.drawItem(company.stores).token,
      productId: random.drawItem(company.productIds),
      isWatched: random.drawBoolean(80),
    }),
  },

  createOrder: {
    weight: 20,
    insertsInto: "store_orders",
    buildInput: async ({ company, random, drawRows }) => ({
      id: random.drawUuid(),
      storeId: random.drawItem(company.stores).id,
      deliveryDate: getDate(),
      lines: await drawOrderLines({ random, drawRows }),
    }),
  },

  confirmOrders: defineBulkAction(34, "status = 'submitted'", () => ({ deliveryDate: getDate() })),
  cancelOrders: defineBulkAction(8, "status in ('confirmed', 'prepared')"),
  handOverOrders: defineBulkAction(8, "status in ('confirmed', 'prepared')"),
  invoiceOrders: defineBulkAction(
    22,
    "status in ('prepared', 'out_for_delivery', 'delivered') and invoice_id is null",
  ),
};
