import { expect } from "vitest";
import { test } from "./support/api-test";
import {
  addContainer,
  addCost,
  addImport,
  addProduct,
  addSupplier,
  IMPORT_LINE,
  receiveAll,
  receiveFirstLot,
} from "./support/builders";

async function editFirstLine(api, id: string, changes: object) {
  const { lines, ...order } = await api.getImport({ id });
  return api.updateImport({ ...order, lines: [{ ...lines[0], ...changes }, ...lines.slice(1)] });
}

async function getUnitCost(api, importId: string) {
  const { lines } = await api.getImport({ id: importId });
  return Number((await api.getProduct({ id: lines[0].productId })).unitCost);
}

async function addPartlyReceivedImport(api, goodQty: number) {
  const importId = await addImport(api);
  await receiveFirstLot(api, importId, { goodQty });
  return importId;
}

test("an edited line keeps its lot and its container", async ({ api }) => {
  const importId = await addImport(api);
  const containerId = await addContainer(api, [importId]);
  const [{ id, importLineId }] = await api.listLots({ importId });
  await editFirstLine(api, importId, { pricedQty: "150" });
  expect(await api.listLots({ importId })).toMatchObject([
    { id, importLineId, containerId, qty: 150 },
  ]);
});

test("a line that replaces another travels in the import's container", async ({ api }) => {
  const importId = await addImport(api);
  const containerId = await addContainer(api, [importId]);
  const lines = [{ ...IMPORT_LINE, description: "Bowl" }];
  await api.updateImport({ ...(await api.getImport({ id: importId })), lines });
  expect(await api.listLots({ importId })).toMatchObject([{ name: "Bowl", containerId }]);
});

test("a corrected price revalues the goods received", async ({ api }) => {
  const id = await addImport(api);
  await receiveAll(api, id);
  await editFirstLine(api, id, { unitPrice: "1.25" });
  expect(await getUnitCost(api, id)).toBe(1.25);
});

test("a corrected carton revalues the other order in the container", async ({ api }) => {
  const [editedId, otherId] = [await addImport(api), await addImport(api)];
  await addCost(api, await addContainer(api, [editedId, otherId]), "400");
  await receiveAll(api, otherId);
  await editFirstLine(api, editedId, { cartonCm3: 150_000 });
  expect(await getUnitCost(api, otherId)).toBe(2);
});

test("a received line keeps its product", async ({ api }) => {
  const id = await addPartlyReceivedImport(api, 60);
  await expect(editFirstLine(api, id, { productId: await addProduct(api) })).rejects.toMatchObject({
    fields: { "lines.0.productId": { code: "fixed_by_receipt" } },
  });
});

test("a line cannot go below what was received", async ({ api }) => {
  const id = await addPartlyReceivedImport(api, 60);
  await expect(editFirstLine(api, id, { pricedQty: "59" })).rejects.toMatchObject({
    fields: { "lines.0.pricedQty": { code: "below_received", params: { minimum: 60 } } },
  });
});

test("a received import takes no more units", async ({ api }) => {
  const id = await addImport(api);
  await receiveAll(api, id);
  await expect(editFirstLine(api, id, { pricedQty: "101" })).rejects.toMatchObject({
    fields: { "lines.0.pricedQty": { code: "fixed_by_receipt" } },
  });
});

test("a received line cannot be removed", async ({ api }) => {
  const id = await addPartlyReceivedImport(api, 60);
  await expect(editFirstLine(api, id, { id: null })).rejects.toMatchObject({
    fields: { lines: { code: "line_received" } },
  });
});

test("removing what was still to come completes the import", async ({ api }) => {
  const id = await addPartlyReceivedImport(api, 60);
  await editFirstLine(api, id, { pricedQty: "60" });
  expect((await api.getImport({ id })).status).toBe("received");
});

test("an edit made from an old version is refused", async ({ api }) => {
  const order = await api.getImport({ id: await addImport(api) });
  await api.updateImport(order);
  await expect(api.updateImport(order)).rejects.toMatchObject({ code: "version_conflict" });
});

test("editing an old import keeps the price remembered from a later one", async ({ api }) => {
  const supplierId = await addSupplier(api);
  const oldId = await addImport(api, { supplierId });
  await addImport(api, { supplierId, lines: [{ unitPrice: "3" }] });
  await editFirstLine(api, oldId, { unitPrice: "2" });
  expect(await api.listSupplierProducts({ id: supplierId })).toMatchObject([
    { lastUnitPrice: "3" },
  ]);
});

test.for([
  { isNewProduct: false, productCount: 1 },
  { isNewProduct: true, productCount: 2 },
])(
  "a known item sent with isNewProduct $isNewProduct leaves $productCount product(s)",
  async ({ isNewProduct, productCount }, { api }) => {
    const supplierId = await addSupplier(api);
    await addImport(api, { supplierId });
    await addImport(api, { supplierId, lines: [{ isNewProduct }] });
    expect((await api.listProducts({})).items).toHaveLength(productCount);
  },
);
