import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { test } from "./support/api-test";
import {
  addContainer,
  addCost,
  addImport,
  addInvoice,
  addProduct,
  getDate,
  receiveAll,
} from "./support/builders";

describe("a container shared by three orders of 20 m³", () => {
  const ORDERS = [
    [
      ["mug", "7200", 36, 54_000, "0.62"],
      ["bowl", "2400", 24, 92_000, "1.15"],
    ],
    [["pan", "3000", 12, 80_000, "3.485"]],
    [
      ["jar", "6000", 24, 48_000, "0.78"],
      ["tray", "1000", 6, 48_000, "2.10"],
    ],
  ];

  async function getSharedCostSheet(api) {
    await api.setRate({ currency: "USD", date: getDate(), rate: "0.9237" });
    const importIds = [];
    for (const rows of ORDERS) {
      const lines = rows.map(([description, pricedQty, unitsPerCarton, cartonCm3, unitPrice]) => {
        return { description, pricedQty, unitsPerCarton, cartonCm3, unitPrice };
      });
      importIds.push(await addImport(api, { currency: "USD", lines }));
    }
    const id = await addContainer(api, importIds);
    await addCost(api, id, "2875.00", { type: "freight", currency: "USD", fxRate: "0.9237" });
    await addCost(api, id, "1184.50", { type: "forwarder" });
    await addCost(api, id, "1327.00", { type: "customs" });
    await addCost(api, id, "44.00", { type: "bank_fee" });
    return api.getContainerCostSheet({ id });
  }

  test("gives the odd cents to the earlier orders", async ({ api }) => {
    const { orders } = await getSharedCostSheet(api);
    expect(orders.map((order) => order.share)).toEqual(["1737.05", "1737.05", "1737.04"]);
  });

  test("gives each line its share, unit cost and carton cost", async ({ api }) => {
    const { lines } = await getSharedCostSheet(api);
    expect(lines.map((line) => [line.name, line.share, line.unitCost, line.cartonCost])).toEqual([
      ["mug", "938.01", "0.702973", "25.31"],
      ["bowl", "799.04", "1.395188", "33.48"],
      ["pan", "1737.05", "3.798111", "45.58"],
      ["jar", "1042.22", "0.894189", "21.46"],
      ["tray", "694.82", "2.634590", "15.81"],
    ]);
  });
});

describe("a late bill of 437.00 on the first of two receipts", () => {
  async function sellBetweenReceipts(api) {
    const productId = await addProduct(api);
    const firstId = await addImport(api, {
      lines: [{ productId, pricedQty: "1200", unitPrice: "4.15" }],
    });
    const containerId = await addContainer(api, [firstId]);
    await receiveAll(api, firstId);
    const invoiceId = await addInvoice(api, [{ productId, qty: 700, unitPrice: "6.90" }]);
    await receiveAll(
      api,
      await addImport(api, { lines: [{ productId, pricedQty: "1800", unitPrice: "4.63" }] }),
    );
    return { productId, containerId, invoiceId };
  }

  test("raises the average cost", async ({ api }) => {
    const { productId: id, containerId } = await sellBetweenReceipts(api);
    expect(await api.getProduct({ id })).toMatchObject({
      unitCost: "4.525652",
      stockValue: "10409",
    });
    await addCost(api, containerId, "437.00");
    expect(await api.getProduct({ id })).toMatchObject({
      unitCost: "4.604817",
      stockValue: "10591.08",
    });
  });

  test("lowers the sale's margin, and keeps its margin at issue", async ({ api }) => {
    const { invoiceId: id, containerId } = await sellBetweenReceipts(api);
    await addCost(api, containerId, "437.00");
    expect(await api.getSalesDoc({ id })).toMatchObject({
      marginAtIssue: { amount: "1925.00" },
      margin: { amount: "1670.08" },
    });
  });

  test("leaves no trace once deleted", async ({ api }) => {
    const { productId, containerId } = await sellBetweenReceipts(api);
    const before = await api.listStockMoves({ productId });
    await api.deleteCostEntry({ id: await addCost(api, containerId, "437.00") });
    expect(await api.listStockMoves({ productId })).toEqual(before);
  });
});

test("order-level charges are spread by line value", async ({ api }) => {
  const id = await addImport(api, {
    lines: [
      { description: "Cheap", unitPrice: "1" },
      { description: "Dear", unitPrice: "3" },
    ],
    charges: [
      { label: "Mould", amount: "100" },
      { label: "Discount", amount: "-20" },
    ],
  });
  const { lines } = await api.getImportCostSheet({ id });
  expect(lines.map((line) => line.goods)).toEqual(["120.00", "360.00"]);
});

test("a line without volume makes the sheet incomplete, and has no cost", async ({ api }) => {
  const importId = await addImport(api, {
    lines: [{}, { description: "Unpacked", cartonCm3: null }],
  });
  const id = await addContainer(api, [importId]);
  await addCost(api, id, "100");

  const sheet = await api.getContainerCostSheet({ id });

  expect(sheet.isIncomplete).toBe(true);
  expect(sheet.lines[1]).toMatchObject({
    name: "Unpacked",
    missingMeasures: ["volume"],
    unitCost: null,
  });
});

test.for([
  ["USD", true],
  ["EUR", false],
])("goods in %s are estimated: %s", async ([currency, isEstimated], { api }) => {
  const id = await addImport(api, { currency });
  expect(await api.getImportCostSheet({ id })).toMatchObject({ isEstimated });
});

test("a foreign bill dated before any known rate asks for its rate", async ({ api }) => {
  const bill = addCost(api, await addContainer(api, []), "100", {
    currency: "USD",
    billedOn: "2001-01-01",
  });
  await expect(bill).rejects.toMatchObject({ fields: { fxRate: { code: "rate_missing" } } });
});

test("taking an order out of a container revalues the one left in it", async ({ api }) => {
  const productId = await addProduct(api);
  const [stayingId, leavingId] = [
    await addImport(api, { lines: [{ productId }] }),
    await addImport(api),
  ];
  await addCost(api, await addContainer(api, [stayingId, leavingId]), "100");
  await receiveAll(api, stayingId);

  await api.assignContainer({ id: leavingId, containerId: null });

  expect(await api.getProduct({ id: productId })).toMatchObject({ unitCost: "2" });
});

test("a typed rate revalues the goods received at the reference rate", async ({ api }) => {
  const productId = await addProduct(api);
  await receiveAll(
    api,
    await addImport(api, { currency: "USD", lines: [{ productId, unitPrice: "10" }] }),
  );

  await api.setRate({ currency: "USD", date: getDate(), rate: "0.5" });

  expect(await api.getProduct({ id: productId })).toMatchObject({ unitCost: "5" });
});

test("a bill saved at the same moment as the receipt is in the stock's value", async ({ api }) => {
  const productId = await addProduct(api);
  const importId = await addImport(api, { lines: [{ productId }] });
  const containerId = await addContainer(api, [importId]);
  const [lot] = await api.listLots({ importId });

  await Promise.all([
    api.receiveImport({ id: randomUUID(), importId, lines: [{ lotId: lot.id, goodQty: 100 }] }),
    addCost(api, containerId, "50"),
  ]);

  expect(await api.getProduct({ id: productId })).toMatchObject({ stockValue: "150" });
});
