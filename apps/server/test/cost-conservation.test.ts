import { randomUUID } from "node:crypto";
import { sumDecimals, toDecimal } from "@iom/core/money/decimal";
import fc from "fast-check";
import { expect } from "vitest";
import { test } from "./support/api-test";
import {
  addContainer,
  addCost,
  addImport,
  addInvoice,
  addProduct,
  addStore,
  addSupplierCredit,
  addSupplierPayment,
} from "./support/builders";

const amounts = fc
  .integer({ min: 1, max: 500_000 })
  .map((cents) => toDecimal(cents).div(100).toString());

const orders = fc.record({
  qty: fc.integer({ min: 10, max: 900 }),
  cartonCm3: fc.integer({ min: 1000, max: 99_000 }),
  lostPct: fc.constantFrom(0, 0, 7, 100),
  baseAmount: amounts,
  fee: amounts,
});

const EVENT_COUNT = 12;

const scenarios = fc.record({
  orders: fc.tuple(orders, orders),
  bills: fc.array(fc.record({ amount: amounts, basis: fc.constantFrom("volume", "value") }), {
    minLength: 3,
    maxLength: 3,
  }),
  soldPcts: fc.array(fc.constantFrom(13, 50, 100), { minLength: 3, maxLength: 3 }),
  sequence: fc.shuffledSubarray([...Array(EVENT_COUNT).keys()], { minLength: EVENT_COUNT }),
});

/** An import at USD 2 a unit, with the three events that complete it. */
async function prepareImport(api, productId, { qty, cartonCm3, lostPct, baseAmount, fee }) {
  const lines = [{ productId, pricedQty: String(qty), unitPrice: "2", cartonCm3 }];
  const importId = await addImport(api, { currency: "USD", lines });
  const [lot] = await api.listLots({ importId });
  const damagedQty = Math.floor((qty * lostPct) / 100);
  const receiptLine = { lotId: lot.id, goodQty: qty - damagedQty, damagedQty };
  return {
    importId,
    events: [
      () => api.receiveImport({ id: randomUUID(), importId, lines: [receiptLine] }),
      () => addSupplierCredit(api, importId, "5"),
      () => addSupplierPayment(api, importId, String(2 * qty - 5), { baseAmount, fee }),
    ],
  };
}

async function sellStock(api, storeId, productId, soldPct) {
  const { onHand } = await api.getProduct({ id: productId });
  const qty = Math.ceil((onHand * soldPct) / 100);
  if (qty > 0) await addInvoice(api, [{ productId, qty }], { storeId });
}

test(
  "goods sold, stock and losses equal all that was spent, in any order of events",
  { timeout: 120_000 },
  async ({ api }) => {
    const storeId = await addStore(api);

    const property = fc.asyncProperty(scenarios, async ({ orders, bills, soldPcts, sequence }) => {
      const productId = await addProduct(api);
      const imports = [
        await prepareImport(api, productId, orders[0]),
        await prepareImport(api, productId, orders[1]),
      ];
      const containerId = await addContainer(
        api,
        imports.map(({ importId }) => importId),
      );
      const events = [
        ...imports.flatMap((order) => order.events),
        ...bills.map((bill) => () => addCost(api, containerId, bill.amount, bill)),
        ...soldPcts.map((soldPct) => () => sellStock(api, storeId, productId, soldPct)),
      ];

      for (const index of sequence) await events[index]();

      const { stockValue } = await api.getProduct({ id: productId });
      const { loss } = await api.getContainerCostSheet({ id: containerId });
      const { items: moves } = await api.listStockMoves({ productId });
      const sales = moves.filter((move) => move.kind === "sale");
      const goodsSold = sumDecimals(sales.map((move) => move.value)).neg();
      const spent = sumDecimals([
        ...orders.flatMap(({ baseAmount, fee }) => [baseAmount, fee]),
        ...bills.map((bill) => bill.amount),
      ]);
      expect(sumDecimals([goodsSold, stockValue, loss]).toString()).toBe(spent.toString());
    });
    await fc.assert(property, { seed: 1, numRuns: 12, endOnFailure: true });
  },
);
