import { getTranslator } from "@iom/core/locales/translator";
import { expect } from "@playwright/test";
import { addImport, addProduct, receiveAll } from "../../apps/server/test/support/builders";
import {
  addCartonProduct,
  addLinkedStore,
  addOrder,
} from "../../apps/server/test/support/order-builders";
import { test, VIEWPORTS } from "./support/browser-test";
import { captureDownload } from "./support/document-actions";
import {
  clickButton,
  expectAccessible,
  getField,
  getGroup,
  measureFirstLoad,
} from "./support/page-actions";

test("acceptance 6: a sold-out product has a bell and no add button, and a receipt of 5 emails the store", async ({
  page,
  server,
  api,
}) => {
  const productId = await addProduct(api, { unitsPerCarton: 24 });
  const { path, email } = await addLinkedStore(api);
  await page.goto(path);
  const offer = getGroup(page, "Mug");
  await expect(offer.getByRole("button")).toHaveText(["Notify me"]);
  await clickButton(offer, "Notify me");
  await expect(offer.getByRole("button")).toHaveText(["Alert on"]);

  await receiveAll(
    api,
    await addImport(api, { lines: [{ productId, pricedQty: "5", unitsPerCarton: 24 }] }),
  );
  await server.drainJobs();

  expect(server.inbox.listMails(email)).toMatchObject([{ subject: "Back in stock: Mug" }]);
  await page.reload();
  await expect(offer).toContainText("Part carton of 5 left");
  await clickButton(offer, "Add");
  await expect(page.getByRole("complementary")).toContainText("5 units");
});

test.describe("on a phone, in French", () => {
  test.use({ viewport: VIEWPORTS.phone, locale: "fr", colorScheme: "dark" });
  const t = getTranslator("fr");

  test("a cart survives a reload and becomes an order that updates by itself", async ({
    page,
    api,
  }) => {
    await addCartonProduct(api);
    await page.goto((await addLinkedStore(api)).path);
    await clickButton(page, t("storePortal.add"));
    await getField(page, t("storePortal.cartonsOf", { name: "Mug" })).fill("3");
    await expectAccessible(page);

    await page.reload();
    await page.getByRole("button", { name: /Panier.*100,80/ }).click();
    await expect(page.getByRole("dialog")).toContainText("3 cartons × 24 = 72");
    await clickButton(page, t("storePortal.cart.send"));
    await expect(page.getByRole("heading", { name: "ORD-0001" })).toBeVisible();
    await expectAccessible(page);

    await api.confirmOrders({ ids: (await api.listOrders({})).items.map((order) => order.id) });
    await expect(page.getByText(t("storePortal.status.confirmed"))).toBeVisible();
  });
});

test("a changed price must be accepted before the order is sent", async ({ page, api }) => {
  const productId = await addCartonProduct(api);
  await page.goto((await addLinkedStore(api)).path);
  await clickButton(page, "Add");
  const [priceList] = (await api.listPriceLists({})).items;
  await api.setPriceOverride({ priceListId: priceList.id, productId, price: "1.5" });

  await clickButton(page, "Send the order");
  await expect(page.getByText("Price changed from €1.40 to €1.50")).toBeVisible();
  expect((await api.listOrders({})).items).toEqual([]);

  await clickButton(page, "Accept the changes");
  await clickButton(page, "Send the order");
  await expect(page.getByText("Awaiting confirmation")).toBeVisible();
  expect((await api.listOrders({})).items).toMatchObject([{ netTotal: "36.00" }]);
});

test.describe("after the response to a submission is lost", () => {
  test.beforeEach(async ({ page, api }) => {
    await addCartonProduct(api);
    await page.goto((await addLinkedStore(api)).path);
    await page.route(
      "**/api/portals/*/orders",
      (route) => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
    await clickButton(page, "Add");
    await clickButton(page, "Send the order");
    await expect(page.getByRole("alert")).toContainText("it will not be doubled");
  });

  test("reloading and sending again makes no second order", async ({ page, api }) => {
    await page.reload();
    await clickButton(page, "Send the order");
    await expect(page.getByRole("status")).toHaveText("Order sent");
    expect((await api.listOrders({})).items).toHaveLength(1);
  });

  test("sending an edited cart shows the order that did arrive", async ({ page, api }) => {
    await clickButton(page.getByRole("complementary"), "More: Mug");
    await clickButton(page, "Send the order");
    await expect(page.getByRole("status")).toContainText("did reach us");
    await expect(page.getByRole("heading", { name: "ORD-0001" })).toBeVisible();
    expect((await api.listOrders({})).items).toHaveLength(1);
  });
});

test("a past order gives its invoice and fills the cart again", async ({ page, api }) => {
  const { storeId, path } = await addLinkedStore(api);
  const ids = [await addOrder(api, { storeId })];
  await api.handOverOrders({ ids });
  await api.invoiceOrders({ ids });
  await page.goto(`${path}#orders`);
  await page.getByRole("button", { name: "ORD-0001" }).click();

  const download = await captureDownload(page, () => clickButton(page, "Download the invoice"));
  expect(download.name).toBe("INV-0001.pdf");

  await clickButton(page, "Order again");
  await expect(page.getByRole("complementary")).toContainText("2 cartons × 24 = 48");
});

test.describe("with 2,000 products", () => {
  test.beforeEach(async ({ server, company }) => {
    await server.query(
      `insert into products (company_id, sku, name, vat_pct, base_price, on_hand, units_per_carton)
       select $1, 'P-' || n, 'Product ' || n, 20, 2, 240, 24 from generate_series(1, 2000) n`,
      [company.id],
    );
  });

  test("the first load is under 310 kB", async ({ page, api }) => {
    expect(await measureFirstLoad(page, (await addLinkedStore(api)).path)).toBeLessThan(310);
  });

  test("the first products are requested once, before the script has loaded", async ({
    page,
    api,
  }) => {
    await page.goto((await addLinkedStore(api)).path);
    await expect(getGroup(page, "Product 1")).toBeVisible();

    const initiators = await page.evaluate(() =>
      performance
        .getEntriesByType("resource")
        .filter((entry) => entry.name.includes("/api/"))
        .map((entry) => entry.initiatorType),
    );

    expect(initiators).toEqual(["link", "link"]);
  });

  test("scrolling fetches the rest of the catalogue", async ({ page, api }) => {
    await page.goto((await addLinkedStore(api)).path);
    await getGroup(page, "Product 1").hover();
    const [response] = await Promise.all([
      page.waitForResponse("**/products"),
      page.mouse.wheel(0, 600),
    ]);
    expect((await response.json()).products).toHaveLength(2000);
  });

  test("the last product can be found, and stays in the cart over a reload", async ({
    page,
    api,
  }) => {
    await page.goto((await addLinkedStore(api)).path);
    await page.getByRole("searchbox").fill("P-999");
    await clickButton(getGroup(page, "Product 999"), "Add");
    await expect(getGroup(page, "Total excl. VAT")).toContainText("€48.00");

    await page.reload();
    await expect(getGroup(page, "Total excl. VAT")).toContainText("€48.00");
  });
});
