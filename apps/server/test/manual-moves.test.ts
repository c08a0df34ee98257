import { expect } from "vitest";
import { test } from "./support/api-test";
import { addInvoice, addProduct, addStockedProduct } from "./support/builders";

async function listMoves(api, productId: string, filter = "all") {
  return (await api.listStockMoves({ productId, filter })).items;
}

test.for([
  { reason: "damaged", qty: -3, value: "-7.5" },
  { reason: "found", qty: 3, value: "7.5" },
])("3 units $reason move the stock by $qty at the average cost", async (expected, { api }) => {
  const productId = await addStockedProduct(api, 10, "2.5");
  await api.adjustStock({ productId, reason: expected.reason, qty: 3, note: "Aisle 4" });
  expect((await listMoves(api, productId))[0]).toMatchObject({ ...expected, note: "Aisle 4" });
});

test("an adjustment cannot take the stock below zero", async ({ api }) => {
  const productId = await addStockedProduct(api, 10);
  await expect(api.adjustStock({ productId, reason: "lost", qty: 11 })).rejects.toMatchObject({
    code: "insufficient_stock",
  });
});

test("the cost history lists each arrival's cost and the average after it", async ({ api }) => {
  const productId = await addStockedProduct(api, 100, "2");
  await api.addOpeningStock({ productId, qty: 300, unitCost: "3" });
  await addInvoice(api, [{ productId, qty: 10 }]);

  expect(await listMoves(api, productId, "costs")).toMatchObject([
    { kind: "opening", unitCost: "3", unitCostAfter: "2.75", isCostEditable: true },
    { kind: "receipt", unitCost: "2", unitCostAfter: "2", isCostEditable: false },
  ]);
});

test("opening stock is entered once", async ({ api }) => {
  const opening = { productId: await addProduct(api), qty: 10, unitCost: "1" };
  await api.addOpeningStock(opening);
  await expect(api.addOpeningStock(opening)).rejects.toMatchObject({ code: "already_exists" });
});

test("opening stock needs the rights to read its cost", async ({ server, company, api }) => {
  const member = await server.addMember(company, ["stock", "costs"]);
  const opening = { productId: await addProduct(api), qty: 10, unitCost: "1" };
  await expect(member.api.addOpeningStock(opening)).rejects.toMatchObject({ code: "forbidden" });
});

test("correcting the opening cost revalues the sales since", async ({ api }) => {
  const productId = await addProduct(api);
  await api.addOpeningStock({ productId, qty: 100, unitCost: "25" });
  await addInvoice(api, [{ productId, qty: 40 }]);
  const [opening] = await listMoves(api, productId, "costs");

  await api.setMoveCost({ id: opening.id, unitCost: "2.5" });

  expect(await listMoves(api, productId)).toMatchObject([{ value: "-100" }, { value: "250" }]);
});

test("units found before any receipt have no cost until one is typed", async ({ api }) => {
  const productId = await addProduct(api);
  await api.adjustStock({ productId, reason: "found", qty: 4 });
  const [move] = await listMoves(api, productId, "costs");
  expect(move).toMatchObject({ value: null });

  await api.setMoveCost({ id: move.id, unitCost: "3" });

  expect(await api.getProduct({ id: productId })).toMatchObject({ stockValue: "12" });
});

test("a receipt's cost cannot be typed over", async ({ api }) => {
  const [receipt] = await listMoves(api, await addStockedProduct(api, 10));
  await expect(api.setMoveCost({ id: receipt.id, unitCost: "3" })).rejects.toMatchObject({
    code: "not_found",
  });
});
