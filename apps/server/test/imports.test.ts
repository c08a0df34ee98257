import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { addImport, addProduct, addSupplier, SUPPLIER_FIELDS } from "./support/builders";
import { snapshotCompany } from "./support/company-snapshot";

test("an import starts as quoted, with its lines and charges in its total", async ({ api }) => {
  const id = await addImport(api, {
    lines: [{ pricedQty: "333", unitPrice: "0.125" }],
    charges: [{ label: "Mould", amount: "50" }],
  });
  expect(await api.getImport({ id })).toMatchObject({ status: "quoted", total: "91.63" });
});

test("1,850 dozen are 22,200 stock units", async ({ api }) => {
  const line = { pricedQty: "1850", pricedUnit: "DOZ", unitsPerPricedUnit: 12, unitPrice: "4.20" };
  const { lines } = await api.getImport({ id: await addImport(api, { lines: [line] }) });
  expect(lines).toMatchObject([{ qty: 22_200, amount: "7770.00" }]);
});

test("a supplier's code that is already one of our SKUs makes a separate product", async ({
  api,
}) => {
  await addProduct(api, { sku: "a-100" });
  const { lines } = await api.getImport({
    id: await addImport(api, { lines: [{ supplierCode: "A-100" }] }),
  });
  expect(lines[0].sku).toBe("A-100-2");
});

test("lines that share a code but not a description are different products", async ({ api }) => {
  const lines = ["Bowl, red", "Bowl, blue", "Bowl, red"].map((description) => ({
    supplierCode: "B1",
    description,
  }));
  const saved = await api.getImport({ id: await addImport(api, { lines }) });
  expect(saved.lines.map((line) => line.sku)).toEqual(["B1", "B1-2", "B1"]);
});

test("the link between a supplier's code and a product is remembered", async ({ api }) => {
  const [supplierId, productId] = [await addSupplier(api), await addProduct(api)];
  await addImport(api, {
    supplierId,
    lines: [{ productId, supplierCode: "hm 01", unitsPerPricedUnit: 12 }],
  });
  expect(await api.listSupplierProducts({ id: supplierId })).toMatchObject([
    { itemKey: "HM01", productId, unitsPerPricedUnit: 12 },
  ]);
});

test("the same proforma cannot be saved twice", async ({ api }) => {
  const supplierId = await addSupplier(api);
  await addImport(api, { supplierId, ref: "PI-1" });
  await expect(addImport(api, { supplierId, ref: "pi-1" })).rejects.toMatchObject({
    fields: { ref: { code: "already_used" } },
  });
});

test("a refused import leaves no supplier or product behind", async ({ server, company, api }) => {
  const before = await snapshotCompany(server, company.id);
  const refused = addImport(api, {
    supplierId: randomUUID(),
    newSupplier: SUPPLIER_FIELDS,
    charges: [{ label: "Mould", amount: "10.005" }],
  });

  await expect(refused).rejects.toMatchObject({
    fields: { "charges.0.amount": { code: "too_many_decimals" } },
  });
  expect(await snapshotCompany(server, company.id)).toEqual(before);
});

test("an account that is not the supplier's usual one is flagged", async ({ api }) => {
  const supplierId = await addSupplier(api, { account: { accountNumber: "6222 0000 1234" } });
  const id = await addImport(api, { supplierId, bank: { accountNumber: "6222 0000 9999" } });
  expect((await api.getImport({ id })).bankCheck).toMatchObject({
    verdict: "changed",
    changedFields: ["accountNumber"],
  });
});

test("a member's account does not count as usual until an owner approves it", async ({
  server,
  company,
  api,
}) => {
  const member = await server.addMember(company, ["purchasePrices"]);
  const account = { accountNumber: "622200001234" };
  const supplierId = await addSupplier(member.api, { account });
  const id = await addImport(api, { supplierId, bank: account });
  expect((await api.getImport({ id })).bankCheck.verdict).toBe("new");

  await api.approveSupplierAccount((await api.getSupplier({ id: supplierId })).accounts[0]);
  expect((await api.getImport({ id })).bankCheck.verdict).toBe("same");
});

test("going back a stage removes the dates of the later ones", async ({ api }) => {
  const id = await addImport(api);
  await api.setImportStage({ id, status: "shipped" });
  await api.setImportStage({ id, status: "production" });
  expect((await api.getImport({ id })).stages.map((stage) => stage.status)).toEqual([
    "quoted",
    "production",
  ]);
});
