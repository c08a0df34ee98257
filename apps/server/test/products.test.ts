import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { test } from "./support/api-test";
import {
  addContainer,
  addCost,
  addFile,
  addImport,
  addProduct,
  receiveAll,
} from "./support/builders";
import { addPhoto, editProduct } from "./support/stock-builders";

/** Two imports of 100 units at 1.00 that share a container and a customs bill of 100. */
async function receiveSharedBill(api, basis: string, firstProductFields = {}) {
  const factors = { dutyPct: "5", cartonKg: "10" };
  const ids = [
    await addProduct(api, { ...factors, name: "A", ...firstProductFields }),
    await addProduct(api, { ...factors, name: "B" }),
  ];
  const importIds = [];
  for (const productId of ids) importIds.push(await addImport(api, { lines: [{ productId }] }));
  await addCost(api, await addContainer(api, importIds), "100", { type: "customs", basis });
  for (const importId of importIds) await receiveAll(api, importId);
  return ids[0];
}

async function listUnitCosts(api) {
  return (await api.listProducts({})).items.map((product) => product.unitCost);
}

describe.for([
  { basis: "duty", factor: "dutyPct", tripledValue: "15" },
  { basis: "weight", factor: "cartonKg", tripledValue: "30" },
])("with a received bill shared by $basis", ({ basis, factor, tripledValue }) => {
  test("a new factor leaves the costs as they were", async ({ api }) => {
    const id = await receiveSharedBill(api, basis);
    await editProduct(api, id, { [factor]: "1" });
    await editProduct(api, id, { [factor]: tripledValue });
    expect(await listUnitCosts(api)).toEqual(["1.5", "1.5"]);
  });

  test("a correction reshares the bill over both imports", async ({ api }) => {
    const id = await receiveSharedBill(api, basis);
    await editProduct(api, id, { [factor]: tripledValue });
    await editProduct(api, id, { isCorrection: true });
    expect(await listUnitCosts(api)).toEqual(["1.75", "1.25"]);
  });

  test("a factor that was missing completes the costs", async ({ api }) => {
    const id = await receiveSharedBill(api, basis, { [factor]: null });
    await editProduct(api, id, { [factor]: tripledValue });
    expect(await listUnitCosts(api)).toEqual(["1.75", "1.25"]);
  });
});

test("a bulk change of duty rate leaves received costs as they were", async ({ api }) => {
  await api.updateProducts({ ids: [await receiveSharedBill(api, "duty")], dutyPct: "15" });
  expect(await listUnitCosts(api)).toEqual(["1.5", "1.5"]);
});

test("a new duty rate applies to goods not yet received", async ({ api }) => {
  const ids = [
    await addProduct(api, { dutyPct: "5", name: "A" }),
    await addProduct(api, { dutyPct: "5", name: "B" }),
  ];
  const importId = await addImport(api, { lines: ids.map((productId) => ({ productId })) });
  await addCost(api, await addContainer(api, [importId]), "100", {
    type: "customs",
    basis: "duty",
  });

  await editProduct(api, ids[0], { dutyPct: "15" });
  await receiveAll(api, importId);

  expect(await listUnitCosts(api)).toEqual(["1.75", "1.25"]);
});

test("a bulk edit changes only the given fields of the given products", async ({ api }) => {
  const fields = { family: "Cups", threshold: 5, basePrice: "2" };
  const [id, otherId] = [await addProduct(api, fields), await addProduct(api, fields)];

  await api.updateProducts({ ids: [id], family: "Mugs", threshold: null });

  expect(await api.getProduct({ id })).toMatchObject({
    family: "Mugs",
    threshold: null,
    basePrice: "2",
    version: 2,
  });
  expect(await api.getProduct({ id: otherId })).toMatchObject(fields);
});

test("a bulk edit with an unknown product changes none", async ({ api }) => {
  const id = await addProduct(api);
  await expect(
    api.updateProducts({ ids: [id, randomUUID()], family: "Mugs" }),
  ).rejects.toMatchObject({ code: "not_found" });
  expect(await api.getProduct({ id })).toMatchObject({ family: null });
});

test("two products cannot share a barcode", async ({ api }) => {
  await addProduct(api, { barcode: "036000291452" });
  await expect(addProduct(api, { barcode: "0036000291452" })).rejects.toMatchObject({
    fields: { barcode: { code: "already_used" } },
  });
});

test.for([
  { code: "036000291452", matchCount: 1 },
  { code: "0036000291452", matchCount: 1 },
  { code: "mug-10", matchCount: 1 },
  { code: "MUG-1", matchCount: 0 },
])("the code $code finds $matchCount product", async ({ code, matchCount }, { api }) => {
  await addProduct(api, { sku: "MUG-10", barcode: "036000291452" });
  expect((await api.listProducts({ code })).items).toHaveLength(matchCount);
});

test("families are found without their accents", async ({ api }) => {
  for (const family of ["Éclairage", "Éclairage", "Cuisson", null])
    await addProduct(api, { family });
  expect((await api.listFamilies({ search: "ecl" })).items).toEqual([
    { id: "Éclairage", productCount: 2 },
  ]);
});

test.for(["photoFileKey", "thumbnailFileKey"])(
  "a proforma cannot be a product's %s",
  async (field, { api }) => {
    await expect(addProduct(api, { [field]: await addFile(api) })).rejects.toMatchObject({
      code: "invalid_reference",
    });
  },
);

test.for([
  { kind: "product_photo", cacheControl: "private, max-age=31536000, immutable" },
  { kind: "proforma", cacheControl: "no-store" },
])(
  "an image of kind $kind is sent with $cacheControl",
  async ({ kind, cacheControl }, { server, company, api }) => {
    const response = await fetch(`${server.url}/api/files/${await addPhoto(api, kind)}`, {
      headers: company.headers,
    });
    expect(response.headers.get("cache-control")).toBe(cacheControl);
  },
);
