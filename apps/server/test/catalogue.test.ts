import { expect } from "vitest";
import { test } from "./support/api-test";
import { addFile, addProduct, addStockedProduct } from "./support/builders";
import { addCatalogueLink, addPhoto, addPriceList } from "./support/stock-builders";

const NOT_FOUND = { code: "not_found" };

test("a link without a price list shows no price", async ({ api }) => {
  await addStockedProduct(api, 10, "4", { basePrice: "9" });
  const { token } = await addCatalogueLink(api);
  expect(await api.getCatalogue({ token })).toMatchObject({
    hasPrices: false,
    products: [{ price: null }],
  });
});

test.for([
  { markupPct: "25", price: "5" },
  { markupPct: "0", price: null },
])(
  "a list with markup $markupPct shows a cost of 4 as $price",
  async ({ markupPct, price }, { api }) => {
    await addStockedProduct(api, 10, "4");
    const { token } = await addCatalogueLink(api, await addPriceList(api, markupPct));
    expect(await api.getCatalogue({ token })).toMatchObject({
      hasPrices: true,
      products: [{ price }],
    });
  },
);

test("only an owner shares prices", async ({ server, company, api }) => {
  const member = await server.addMember(company, ["sell"]);
  await expect(addCatalogueLink(member.api)).resolves.toBeDefined();
  await expect(addCatalogueLink(member.api, await addPriceList(api))).rejects.toMatchObject({
    code: "forbidden",
  });
});

test("an archived product leaves the catalogue, with its details and photo", async ({ api }) => {
  const key = await addPhoto(api);
  const id = await addProduct(api, { photoFileKey: key });
  const { token } = await addCatalogueLink(api);
  await api.archiveProduct({ id, isArchived: true });

  expect((await api.getCatalogue({ token })).products).toEqual([]);
  await expect(api.getCatalogueDetails({ token, id })).rejects.toMatchObject(NOT_FOUND);
  await expect(api.getPortalImage({ token, key })).rejects.toMatchObject(NOT_FOUND);
});

test("a link serves no file that it does not show", async ({ api }) => {
  const { token } = await addCatalogueLink(api);
  for (const key of [
    await addFile(api),
    await addPhoto(api, "factory_photo"),
    await addPhoto(api),
  ]) {
    await expect(api.getPortalImage({ token, key })).rejects.toMatchObject(NOT_FOUND);
  }
});

test("a link serves the company's logo", async ({ server, company, api }) => {
  const key = await addPhoto(api, "logo");
  await server.query("update companies set logo_file_key = $2 where id = $1", [company.id, key]);
  const { token } = await addCatalogueLink(api);
  expect(await api.getPortalImage({ token, key })).toMatchObject({ contentType: "image/png" });
});

test("the catalogue travels compressed", async ({ server, api }) => {
  await Promise.all(Array.from({ length: 10 }, () => addProduct(api)));
  const { token } = await addCatalogueLink(api);
  const response = await fetch(`${server.url}/api/portals/${token}/catalogue`, {
    headers: { "accept-encoding": "br" },
  });
  expect(response.headers.get("content-encoding")).toBe("br");
  expect((await response.json()).products).toHaveLength(10);
});
