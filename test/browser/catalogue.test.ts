import { expect } from "@playwright/test";
import { addProduct, addStockedProduct } from "../../apps/server/test/support/builders";
import {
  addCatalogueLink,
  addPhoto,
  addPriceList,
} from "../../apps/server/test/support/stock-builders";
import { test, VIEWPORTS } from "./support/browser-test";
import {
  chooseOption,
  clickButton,
  clickOption,
  expectAccessible,
  measureFirstLoad,
} from "./support/page-actions";

test("a link is created with prices, copied, opened and revoked", async ({
  page,
  context,
  api,
}) => {
  await addStockedProduct(api, 10, "4");
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto("/catalogue");
  await clickButton(page, "New link");
  await chooseOption(page, "Price list", "Standard");
  await clickButton(page, "Create the link");
  await clickButton(page, "Copy");
  await expect(page.getByText("Link copied")).toBeVisible();
  const url = new URL(await page.evaluate(() => navigator.clipboard.readText()));

  const portal = await context.newPage();
  await portal.goto(url.pathname);
  await expect(portal.getByText("€5.60")).toBeVisible();

  await clickButton(page, "Revoke");
  await clickOption(page, "Revoke");
  await expect(page.getByText("Share your catalogue")).toBeVisible();
  await portal.reload();
  await expect(portal.getByText("Link no longer valid")).toBeVisible();
});

for (const [name, viewport] of Object.entries(VIEWPORTS)) {
  test(`a visitor browses by family and search, on a ${name}`, async ({ page, server }) => {
    const { api } = await server.createCompany();
    const key = await addPhoto(api);
    await addProduct(api, {
      name: "Théière",
      family: "Tableware",
      barcode: "96385074",
      photoFileKey: key,
      thumbnailFileKey: key,
    });
    await addProduct(api, { name: "Pan", family: "Cookware" });
    await page.setViewportSize(viewport);
    await page.goto((await addCatalogueLink(api, await addPriceList(api))).path);
    const tiles = page.getByRole("main").getByRole("button");
    await expect(tiles).toContainText(["Pan", "Théière"]);
    await expect(page).toHaveTitle("Test Imports");
    await expectAccessible(page);

    await page.getByRole("tab", { name: "Cookware" }).click();
    await expect(tiles).toHaveText([/Pan/]);
    await page.getByRole("tab", { name: "All" }).click();
    await page.getByRole("searchbox").fill("theiere");
    await expect(tiles).toHaveText([/Théière/]);

    await tiles.click();
    await expect(page.getByRole("dialog")).toContainText("96385074");
    await expect(page.getByRole("img", { name: "Théière" })).toHaveJSProperty("naturalWidth", 4);
  });
}

test("a catalogue of 2,000 products renders only those near the viewport", async ({
  page,
  server,
  company,
  api,
}) => {
  await server.query(
    `insert into products (company_id, sku, name, vat_pct)
     select $1, 'P-' || n, 'Product ' || n, 20 from generate_series(1, 2000) n`,
    [company.id],
  );
  await page.goto((await addCatalogueLink(api)).path);
  const tiles = page.getByRole("main").getByRole("button");
  await expect(tiles.first()).toBeVisible();
  expect(await tiles.count()).toBeLessThan(150);

  await page.getByRole("searchbox").fill("P-1999");
  await expect(tiles).toHaveText([/Product 1999/]);
});

test("a portal's first load is under 310 kB", async ({ page, api }) => {
  await addProduct(api);
  expect(await measureFirstLoad(page, (await addCatalogueLink(api)).path)).toBeLessThan(310);
});
