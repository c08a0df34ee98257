import { expect } from "vitest";
import { test } from "./support/api-test";
import { addProduct } from "./support/builders";
import { checkRecords, importRecords } from "./support/spreadsheet-builders";

const SUPPLIER = {
  name: "Ningbo Co., Ltd",
  country: "CN",
  currency: "USD",
  accountNumber: "0012 34",
};
const STORE = {
  name: "Maison Wu",
  street: "18 avenue Jean Médecin",
  postalCode: "6000",
  city: "Nice",
};

async function listAccounts(api) {
  const [supplier] = await api.getSupplierDirectory({});
  return supplier.accounts.map(({ accountNumber, status }) => `${accountNumber} ${status}`).sort();
}

async function listStores(api) {
  return (await api.listStores({})).items;
}

test("an owner's file approves a supplier's first account, once", async ({ api }) => {
  await importRecords(api, "suppliers", SUPPLIER);
  await importRecords(api, "suppliers", SUPPLIER);
  expect(await listAccounts(api)).toEqual(["001234 approved"]);
});

test("a member's file leaves the account to an owner", async ({ server, company }) => {
  const { api } = await server.addMember(company, []);
  await importRecords(api, "suppliers", SUPPLIER);
  expect(await listAccounts(api)).toEqual(["001234 pending"]);
});

test("even an owner's file never replaces an approved account", async ({ api }) => {
  await importRecords(api, "suppliers", SUPPLIER);
  const changed = { name: "NINGBO CO LTD", accountNumber: "9999" };

  const { warnings } = await importRecords(api, "suppliers", changed);
  await importRecords(api, "suppliers", changed);

  expect(warnings).toMatchObject([{ field: "accountNumber", code: "account_changed" }]);
  expect(await listAccounts(api)).toEqual(["001234 approved", "9999 pending"]);
});

test("a file does not bring back a retired account", async ({ api }) => {
  await importRecords(api, "suppliers", SUPPLIER);
  const [supplier] = await api.getSupplierDirectory({});
  await api.retireSupplierAccount({ id: supplier.accounts[0].id });

  await importRecords(api, "suppliers", SUPPLIER);

  expect(await listAccounts(api)).toEqual([]);
});

test("a store gets its leading zeros back, and a pin", async ({ api, server, company }) => {
  await importRecords(api, "stores", { ...STORE, phone: "465713344" });

  expect(await listStores(api)).toMatchObject([{ postalCode: "06000", phone: "0465713344" }]);
  const [{ lat }] = await server.query("select lat from stores where company_id = $1", [
    company.id,
  ]);
  expect(lat).toBeCloseTo(43.7, 1);
});

test("a price list is found by name, or else created once", async ({ api }) => {
  const { newPriceListNames } = await importRecords(
    api,
    "stores",
    { ...STORE, name: "A", priceList: "Détail" },
    { ...STORE, name: "B", priceList: "DETAIL" },
    { ...STORE, name: "C", priceList: "Détail +" },
  );

  expect(newPriceListNames).toEqual(["Détail", "Détail +"]);
  expect((await listStores(api)).map((store) => store.priceListName)).toEqual([
    "Détail",
    "Détail",
    "Détail +",
  ]);
});

test("the branches of a chain stay apart when imported twice", async ({ api }) => {
  const branches = [
    STORE,
    { ...STORE, street: "2 rue Masséna" },
    { ...STORE, city: "Lyon", postalCode: "69007" },
  ];
  await importRecords(api, "stores", ...branches);

  expect(await importRecords(api, "stores", ...branches)).toMatchObject({ unchangedCount: 3 });
  expect(await listStores(api)).toHaveLength(3);
});

test("a corrected street updates the store", async ({ api }) => {
  await importRecords(api, "stores", { ...STORE, paymentTermDays: "45" });
  await importRecords(api, "stores", { ...STORE, street: "20 avenue Jean Médecin" });
  expect(await listStores(api)).toMatchObject([
    { street: "20 avenue Jean Médecin", paymentTermDays: 45 },
  ]);
});

test("two imports at once create a store once", async ({ api }) => {
  await Promise.all([importRecords(api, "stores", STORE), importRecords(api, "stores", STORE)]);
  expect(await listStores(api)).toHaveLength(1);
});

test("an imported price is the store's price, and can be corrected", async ({ api }) => {
  const productId = await addProduct(api, { sku: "00412" });
  await importRecords(api, "stores", { ...STORE, priceList: "Gros" });
  await importRecords(api, "prices", { sku: "412", priceList: "gros", price: "12.5" });

  const report = await importRecords(api, "prices", { sku: "412", priceList: "Gros", price: "11" });

  const [{ id: storeId }] = await listStores(api);
  expect(report).toMatchObject({ createdCount: 0, updatedCount: 1, newPriceListNames: [] });
  expect(await api.findOffers({ storeId, productIds: [productId] })).toMatchObject([
    { price: "11" },
  ]);
});

test("a price needs a known product", async ({ api }) => {
  const { errors } = await checkRecords(api, "prices", { sku: "X", priceList: "Gros", price: "1" });
  expect(errors).toMatchObject([{ field: "sku", code: "unknown_product" }]);
});
