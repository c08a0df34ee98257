import { HIDDEN } from "@iom/core/permissions";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { addProduct, addStockedProduct, addStore } from "./support/builders";
import { addCatalogueLink, addPriceList } from "./support/stock-builders";

test("a price is the override, else the markup, else the base price, else on request", async ({
  api,
}) => {
  const priceListId = await addPriceList(api, "25");
  const productId = await addStockedProduct(api, 10, "4", { name: "A", basePrice: "9" });
  await addStockedProduct(api, 10, "4", { name: "B", basePrice: "9" });
  await addProduct(api, { name: "C", basePrice: "9" });
  await addProduct(api, { name: "D" });
  await api.setPriceOverride({ priceListId, productId, price: "4.5" });

  expect((await api.listPrices({ priceListId })).items).toMatchObject([
    { price: "4.5", source: "override" },
    { price: "5", source: "markup" },
    { price: "9", source: "basePrice" },
    { price: null, source: null },
  ]);
});

test("an override applies only to the stores of its list", async ({ api }) => {
  const priceListId = await addPriceList(api);
  const productId = await addStockedProduct(api, 10, "4");
  await api.setPriceOverride({ priceListId, productId, price: "4.5" });
  const findOffers = async (store) =>
    api.findOffers({ storeId: await addStore(api, store), productIds: [productId] });

  expect(await findOffers({ priceListId })).toMatchObject([{ price: "4.5" }]);
  expect(await findOffers({})).toMatchObject([{ price: "5.6" }]);
});

test("removing an override restores the markup", async ({ api }) => {
  const key = {
    priceListId: await addPriceList(api, "25"),
    productId: await addStockedProduct(api, 10, "4"),
  };
  await api.setPriceOverride({ ...key, price: "4.5" });
  await api.setPriceOverride({ ...key, price: null });
  expect((await api.listPrices(key)).items).toMatchObject([{ price: "5" }]);
});

test("a seller without cost rights sees prices but no cost", async ({ server, company, api }) => {
  await addStockedProduct(api, 10, "4");
  const member = await server.addMember(company, ["sell"]);
  const { items } = await member.api.listPrices({ priceListId: await addPriceList(api, "25") });
  expect(items).toMatchObject([{ price: "5", unitCost: HIDDEN }]);
});

test("an archived list leaves the active ones", async ({ api }) => {
  const id = await addPriceList(api);
  await api.archivePriceList({ id, isArchived: true });
  expect((await api.listPriceLists({})).items).toMatchObject([{ isDefault: true }]);
  expect((await api.listPriceLists({ filter: "archived" })).items).toMatchObject([{ id }]);
});

test("the default list, a store's and a link's cannot be archived", async ({ api }) => {
  await addStore(api, { priceListId: await addPriceList(api) });
  await addCatalogueLink(api, await addPriceList(api));
  const { items: priceLists } = await api.listPriceLists({});

  expect(priceLists).toHaveLength(3);
  for (const { id } of priceLists) {
    await expect(api.archivePriceList({ id, isArchived: true })).rejects.toMatchObject({
      code: "price_list_in_use",
    });
  }
});
