import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { test } from "./support/api-test";
import {
  addContainer,
  addCost,
  addCreditNote,
  addImport,
  addInvoice,
  addPayment,
  addProduct,
  addStockedProduct,
  getDate,
  receiveAll,
} from "./support/builders";
import { startCount } from "./support/stock-builders";
import { addReceivedContainer } from "./support/verdict-builders";

/** At 10.00 a unit by default, plus 20% of VAT. */
function sellUnits(api, productId: string, qty: number, unitPrice = "10") {
  return addInvoice(api, [{ productId, qty, unitPrice }]);
}

async function getFirstProduct(api, id: string) {
  return (await api.getContainerPayback({ id })).products[0];
}

async function getCollection(api, id: string) {
  return (await api.getContainerPayback({ id })).collection;
}

describe("sales", () => {
  test("leave the rest, at cost and at today's price", async ({ api }) => {
    const { id, productId } = await addReceivedContainer(api);
    const [{ id: priceListId }] = (await api.listPriceLists({})).items;
    await api.setPriceOverride({ priceListId, productId, price: "9" });
    await sellUnits(api, productId, 30);

    expect(await api.getContainerPayback({ id })).toMatchObject({
      cost: "500.00",
      invoiced: "300.00",
      collection: { collected: "0.00", uncoveredCost: "500.00", paidBackOn: null },
      products: [{ soldQty: 30, inStockQty: 70, unsoldCost: "350.00", unsoldValue: "630.00" }],
    });
  });

  test("take the opening stock, then each container in turn", async ({ api }) => {
    const productId = await addProduct(api);
    await api.addOpeningStock({ productId, qty: 40, unitCost: "3" });
    const first = await addReceivedContainer(api, productId);
    await sellUnits(api, productId, 50);
    const second = await addReceivedContainer(api, productId);
    await sellUnits(api, productId, 110, "12");
    await sellUnits(api, productId, 5, "20");

    expect(await getFirstProduct(api, first.id)).toMatchObject({
      soldQty: 100,
      invoiced: "1180.00",
    });
    expect(await getFirstProduct(api, second.id)).toMatchObject({
      soldQty: 25,
      invoiced: "340.00",
    });
  });

  test.for([
    [
      { qty: 5, reason: "returned" },
      { soldQty: 25, inStockQty: 75, invoiced: "250.00" },
    ],
    [
      { qty: 30, reason: "returned" },
      { soldQty: 0, inStockQty: 100, invoiced: "0.00" },
    ],
    [
      { qty: 5, reason: "not_returned" },
      { soldQty: 30, inStockQty: 70, invoiced: "250.00" },
    ],
    [
      { qty: 30, reason: "price_only", unitReduction: "1" },
      { soldQty: 30, invoiced: "270.00" },
    ],
  ])("are lowered by a credit note of %o", async ([creditLine, expected], { api }) => {
    const { id, productId } = await addReceivedContainer(api);
    await addCreditNote(api, await sellUnits(api, productId, 30), [creditLine]);
    expect(await getFirstProduct(api, id)).toMatchObject(expected);
  });

  test("take units returned from an earlier sale before the container's", async ({ api }) => {
    const productId = await addStockedProduct(api, 20);
    const earlierInvoiceId = await sellUnits(api, productId, 20);
    const { id } = await addReceivedContainer(api, productId);
    await addCreditNote(api, earlierInvoiceId, [{ qty: 8 }]);
    await sellUnits(api, productId, 10);
    expect(await getFirstProduct(api, id)).toMatchObject({ soldQty: 2, inStockQty: 98 });
  });

  test("divide between the containers of a split import received at once", async ({ api }) => {
    const productId = await addProduct(api);
    const importId = await addImport(api, { lines: [{ productId }] });
    const [firstId, secondId] = [await addContainer(api, [importId]), await addContainer(api, [])];
    const [lot] = await api.listLots({ importId });
    await api.splitImport({
      id: importId,
      containerId: secondId,
      lines: [{ lotId: lot.id, qty: 40 }],
    });
    await receiveAll(api, importId);
    await sellUnits(api, productId, 70);

    expect(await getFirstProduct(api, firstId)).toMatchObject({ soldQty: 60, inStockQty: 0 });
    expect(await getFirstProduct(api, secondId)).toMatchObject({ soldQty: 10, inStockQty: 30 });
  });
});

describe("losses", () => {
  test("and count shortfalls take units, and bring in nothing", async ({ api }) => {
    const { id, productId } = await addReceivedContainer(api);
    await api.adjustStock({ productId, reason: "damaged", qty: 3 });
    const stockCountId = await startCount(api);
    await api.saveCountLine({ stockCountId, productId, countedQty: 90 });
    await api.postStockCount({ id: stockCountId });
    expect(await getFirstProduct(api, id)).toMatchObject({
      lostQty: 10,
      inStockQty: 90,
      invoiced: "0.00",
    });
  });

  test("of a whole lot stay in the cost, beside units still to receive", async ({ api }) => {
    const importId = await addImport(api, { lines: [{}, { description: "Bowl" }] });
    const id = await addContainer(api, [importId]);
    const [mugs, bowls] = await api.listLots({ importId });
    const lines = [
      { lotId: mugs.id, goodQty: 0, damagedQty: 100 },
      { lotId: bowls.id, goodQty: 60 },
    ];
    await api.receiveImport({ id: randomUUID(), importId, lines });

    expect(await api.getContainerPayback({ id })).toMatchObject({
      cost: "200.00",
      hasBills: false,
      products: [
        { name: "Bowl", inStockQty: 60, incomingQty: 40, unsoldCost: "100.00" },
        { name: "Mug", lostQty: 100, inStockQty: 0, unsoldCost: "0.00" },
      ],
    });
  });
});

describe("collection", () => {
  test("takes a partial payment before VAT, and only for the container's lines", async ({
    api,
  }) => {
    const { id, productId } = await addReceivedContainer(api);
    const invoiceId = await addInvoice(api, [
      { productId, qty: 30, unitPrice: "10" },
      { productId: await addStockedProduct(api, 10), qty: 10, unitPrice: "10" },
    ]);
    // A quarter of the invoice's 480.00.
    await addPayment(api, invoiceId, "120");
    expect(await getCollection(api, id)).toEqual({
      collected: "75.00",
      uncoveredCost: "425.00",
      paidBackOn: null,
    });
  });

  test("dates the payback at the payment that covers the cost", async ({ api }) => {
    const { id, productId } = await addReceivedContainer(api);
    const invoiceId = await sellUnits(api, productId, 80);
    await addPayment(api, invoiceId, "60", { paidOn: getDate(-1) });
    await addPayment(api, invoiceId, "599.99", { paidOn: getDate(-9) });
    await addPayment(api, invoiceId, "0.01", { paidOn: getDate(-5) });
    expect(await getCollection(api, id)).toEqual({
      collected: "550.00",
      uncoveredCost: "0.00",
      paidBackOn: getDate(-5),
    });
  });

  test("ignores a reversed payment", async ({ api }) => {
    const { id, productId } = await addReceivedContainer(api);
    await api.reversePayment({
      id: await addPayment(api, await sellUnits(api, productId, 80), "960"),
    });
    expect(await getCollection(api, id)).toMatchObject({ collected: "0.00", paidBackOn: null });
  });

  test("leaves out what a credit note makes refundable", async ({ api }) => {
    const { id, productId } = await addReceivedContainer(api);
    const invoiceId = await sellUnits(api, productId, 60);
    await addPayment(api, invoiceId, "720");
    await addCreditNote(api, invoiceId, [{ qty: 20 }]);
    expect(await getCollection(api, id)).toMatchObject({ collected: "400.00", paidBackOn: null });
  });

  test("gives no date while the cost is incomplete", async ({ api }) => {
    const productId = await addProduct(api);
    const importId = await addImport(api, {
      lines: [{ productId }, { description: "Bowl", cartonCm3: null }],
    });
    const id = await addContainer(api, [importId]);
    await addCost(api, id, "10");
    await receiveAll(api, importId);
    await addPayment(api, await sellUnits(api, productId, 100), "1200");
    expect(await getCollection(api, id)).toEqual({
      collected: "1000.00",
      uncoveredCost: null,
      paidBackOn: null,
    });
  });
});

test("an estimated bill counts in the cost, and marks it", async ({ api }) => {
  const { id } = await addReceivedContainer(api);
  await addCost(api, id, "40", { type: "customs", isEstimate: true });
  expect(await api.getContainerPayback({ id })).toMatchObject({
    cost: "540.00",
    isEstimated: true,
  });
});

test("what is collected is hidden without the right to cash", async ({ server, company }) => {
  const { id, productId } = await addReceivedContainer(company.api);
  await addPayment(company.api, await sellUnits(company.api, productId, 80), "960");
  const { api } = await server.addMember(company, ["purchasePrices", "costs"]);
  expect(await getCollection(api, id)).toEqual({ hidden: true });
});
