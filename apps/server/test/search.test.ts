import { expect } from "vitest";
import { test } from "./support/api-test";
import { addInvoiceOf } from "./support/bank-builders";
import { addProduct, addStore } from "./support/builders";
import { importRecords } from "./support/spreadsheet-builders";

async function searchProductNames(api, search: string) {
  return (await api.listProducts({ search })).items.map((product) => product.name);
}

test.for([
  { search: "THEIERE", name: "Théière en fonte" },
  { search: "fonte éièr", name: "Théière en fonte" },
  { search: "100%", name: "Coton 100% bio" },
  { search: "ref_a", name: "Bol ref_a" },
  { search: "lot\\2", name: "Tasse lot\\2" },
  { search: "铸铁茶", name: "铸铁茶壶" },
])("searching for $search finds $name alone", async ({ search, name }, { api }) => {
  await addProduct(api, { sku: "A", name });
  await addProduct(api, { sku: "B", name: "Coton 1000 refxa lot2 fonte" });
  expect(await searchProductNames(api, search)).toEqual([name]);
});

test("a word that is too common for the index still finds its products", async ({ api }) => {
  const records = Array.from({ length: 600 }, (_, index) => ({
    sku: `P${index}`,
    name: `Bowl ${1000 + index}`,
  }));
  await importRecords(api, "products", ...records);

  expect((await api.listProducts({ search: "bowl", offset: 590 })).items).toHaveLength(10);
  expect(await searchProductNames(api, "bowl 1599")).toEqual(["Bowl 1599"]);
});

test("the words of a search may span an invoice and its store", async ({ api }) => {
  const storeId = await addStore(api, { name: "Market Hall", city: "Pantin" });
  await addInvoiceOf(api, "10", { storeId });
  const id = await addInvoiceOf(api, "20", { storeId });
  await addInvoiceOf(api, "30");

  expect((await api.listSalesDocs({ search: "pantin 0002" })).items).toMatchObject([{ id }]);
  expect((await api.listSalesDocs({ search: "pantin" })).items).toHaveLength(2);
});

test("a code finds its product, whatever its leading zeros and case", async ({ api }) => {
  const id = await addProduct(api, { sku: "007-Théière", barcode: "036000291452" });
  await addProduct(api, { sku: "007-Théière-2", barcode: "1036000291452" });

  for (const code of ["007-théière", "0036000291452"]) {
    expect((await api.listProducts({ code })).items).toMatchObject([{ id }]);
  }
});

test("the search function returns the current company's ids only", async ({ server, company }) => {
  const id = await addProduct(company.api, { name: "Lantern" });
  await addProduct((await server.createCompany()).api, { name: "Lantern" });

  const rows = await server.query(
    `with scope as materialized (select set_config('app.company_id', $1, true))
     select find_search_matches('products', 'lantern', 10) as ids from scope`,
    [company.id],
  );
  expect(rows).toEqual([{ ids: [id] }]);
});
