import { expect } from "vitest";
import { test } from "./support/api-test";
import { addContainer, addImport, getDate, receiveAll, receiveFirstLot } from "./support/builders";

/** An import of 100 units at 1.00. */
async function prepareReceipt(api) {
  const importId = await addImport(api);
  const [lot] = await api.listLots({ importId });
  return {
    receiveUnits: (quantities) => receiveFirstLot(api, importId, quantities),
    getImport: () => api.getImport({ id: importId }),
    getProduct: () => api.getProduct({ id: lot.productId }),
  };
}

test("receiving everything closes the import", async ({ api }) => {
  const { receiveUnits, getImport } = await prepareReceipt(api);
  await receiveUnits({ goodQty: 100 });
  expect(await getImport()).toMatchObject({ status: "received" });
});

test("an import stays open while units are still to come", async ({ api }) => {
  const { receiveUnits, getImport } = await prepareReceipt(api);
  await receiveUnits({ goodQty: 60 });
  expect((await getImport()).status).not.toBe("received");
});

test("a received import cannot be received again", async ({ api }) => {
  const { receiveUnits } = await prepareReceipt(api);
  await receiveUnits({ goodQty: 100 });
  await expect(receiveUnits({ goodQty: 100 })).rejects.toMatchObject({
    code: "invalid_transition",
  });
});

test("more than is outstanding is refused at its line", async ({ api }) => {
  const { receiveUnits } = await prepareReceipt(api);
  await expect(receiveUnits({ goodQty: 100, damagedQty: 1 })).rejects.toMatchObject({
    fields: { "lines.0.goodQty": { code: "exceeds_outstanding", params: { maximum: 100 } } },
  });
});

test("the cost of damaged and missing units falls on the good ones", async ({ api }) => {
  const { receiveUnits, getProduct } = await prepareReceipt(api);
  await receiveUnits({ goodQty: 80, damagedQty: 15, missingQty: 5 });
  expect(await getProduct()).toMatchObject({ onHand: 80, unitCost: "1.25" });
});

test("closing a line short revalues the part received earlier", async ({ api }) => {
  const { receiveUnits, getProduct } = await prepareReceipt(api);
  await receiveUnits({ goodQty: 50 });
  await receiveUnits({ goodQty: 0, missingQty: 50 });
  expect(await getProduct()).toMatchObject({ onHand: 50, unitCost: "2" });
});

test("receiving marks the container as arrived", async ({ api }) => {
  const importId = await addImport(api);
  const id = await addContainer(api, [importId]);
  await receiveAll(api, importId);
  expect(await api.getContainer({ id })).toMatchObject({ arrivedOn: getDate() });
});
