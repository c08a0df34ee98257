import { describe, expect } from "vitest";
import { test } from "./support/api-test";
import { addProduct, addStockedProduct, addSupplier, SUPPLIER_FIELDS } from "./support/builders";

async function listNames(api, query) {
  return (await api.listProducts(query)).items.map((product) => product.name);
}

describe("lists", () => {
  test("search ignores accents, case and word order", async ({ api }) => {
    for (const name of ["Théière à œillet", "Tasse"]) await addProduct(api, { name });
    expect(await listNames(api, { search: "OEILLET theiere" })).toEqual(["Théière à œillet"]);
  });

  test("search takes SQL wildcards as text", async ({ api }) => {
    for (const name of ["100% cotton", "100 pegs"]) await addProduct(api, { name });
    expect(await listNames(api, { search: "100%" })).toEqual(["100% cotton"]);
  });

  test("names sort without regard to accents or case", async ({ api }) => {
    for (const name of ["Zeste", "Éponge", "bol"]) await addProduct(api, { name });
    expect(await listNames(api, {})).toEqual(["bol", "Éponge", "Zeste"]);
  });

  test("a page says where the next one starts", async ({ api }) => {
    for (const name of ["A", "B", "C"]) await addProduct(api, { name });
    expect(await api.listProducts({ limit: 2 })).toMatchObject({
      items: [{ name: "A" }, { name: "B" }],
      nextOffset: 2,
    });
    expect(await api.listProducts({ limit: 2, offset: 2 })).toMatchObject({
      items: [{ name: "C" }],
      nextOffset: null,
    });
  });

  test("an archived record shows under its own filter only", async ({ api }) => {
    await api.archiveProduct({ id: await addProduct(api), isArchived: true });
    expect(await listNames(api, {})).toEqual([]);
    expect(await listNames(api, { filter: "archived" })).toEqual(["Mug"]);
  });
});

describe("edits", () => {
  test("an edit made from an outdated version is refused", async ({ api }) => {
    const edit = { ...SUPPLIER_FIELDS, id: await addSupplier(api), version: 1 };
    await api.updateSupplier({ ...edit, name: "First" });
    await expect(api.updateSupplier({ ...edit, name: "Second" })).rejects.toMatchObject({
      code: "version_conflict",
    });
  });

  test("each invalid field gets its own error", async ({ api }) => {
    const fields = { name: " ", unitsPerCarton: 1.5, basePrice: "0.1234567", vatPct: "120" };
    await expect(addProduct(api, fields)).rejects.toMatchObject({
      fields: {
        name: { code: "required" },
        unitsPerCarton: { code: "invalid_integer" },
        basePrice: { code: "too_many_decimals", params: { maximum: 6 } },
        vatPct: { code: "too_large", params: { maximum: 100 } },
      },
    });
  });

  test("text that PostgreSQL cannot store is refused as input", async ({ api }) => {
    await expect(addProduct(api, { name: "Mug\u0000" })).rejects.toMatchObject({
      code: "invalid_input",
    });
  });

  test("a SKU is unique whatever its case", async ({ api }) => {
    await addProduct(api, { sku: "ab-1" });
    await expect(addProduct(api, { sku: "AB-1" })).rejects.toMatchObject({
      fields: { sku: { code: "already_used" } },
    });
  });
});

describe("the base currency", () => {
  test("can change before the first posting", async ({ api }) => {
    await api.updateCompany({ ...(await api.getCompany({})), baseCurrency: "CHF" });
    expect(await api.getCompany({})).toMatchObject({ baseCurrency: "CHF" });
  });

  test("is locked after it", async ({ api }) => {
    await addStockedProduct(api, 1);
    const change = api.updateCompany({ ...(await api.getCompany({})), baseCurrency: "CHF" });
    await expect(change).rejects.toMatchObject({ code: "base_currency_locked" });
  });
});
