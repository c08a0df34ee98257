import { expect } from "@playwright/test";
import {
  addInvoice,
  addProduct,
  addStockedProduct,
  addStore,
  getDate,
} from "../../apps/server/test/support/builders";
import { setSessionCookie, test, VIEWPORTS } from "./support/browser-test";
import { captureDownload } from "./support/document-actions";
import {
  chooseOption,
  clickButton,
  clickOption,
  expectAccessible,
  getGroup,
  getRow,
} from "./support/page-actions";

for (const [name, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(name, () => {
    test.use({ viewport });

    test("an edit reads as a sentence that links to its record", async ({ page, api, company }) => {
      const id = await addProduct(api, { name: "Mug 33 cl", threshold: 20 });
      await api.updateProduct({ ...(await api.getProduct({ id })), threshold: 48 });
      await page.goto("/activity");

      const event = getRow(page, `${company.email} changed the product Mug 33 cl`);
      await expect(event).toContainText("Alert threshold 20 → 48");
      await event.getByRole("link").click();
      await expect(page).toHaveURL(`/products/${id}`);
    });

    test("an invoice unfolds to its lines and stock moves", async ({ page, api }) => {
      await addInvoice(api, [{ productId: await addStockedProduct(api, 10, "1.25"), qty: 4 }]);
      await page.goto("/activity");

      const event = getRow(page, "issued the invoice");
      await event.getByRole("button", { name: "Details" }).click();
      await expect(event).toContainText("Value -€5.00");
      await expectAccessible(page);
    });
  });
}

test("filters narrow the log to one record, and survive a reload", async ({ page, api }) => {
  await addProduct(api, { name: "Teapot" });
  await addProduct(api, { name: "Bowl" });
  await addStore(api);
  await page.goto("/activity");

  await page.getByRole("button", { name: "Type, " }).click();
  await clickButton(page.getByRole("dialog"), "Product");
  await chooseOption(page, "Record", "Teapot");
  await chooseOption(page, "Action", "Creation");
  await expect(page).toHaveURL(/action=create/);
  await page.reload();

  await expect(getRow(page, "created the")).toHaveText([/the product Teapot/]);
  await expect(page.getByRole("button", { name: "Record, Teapot" })).toBeVisible();
});

test("a period without events can be cleared", async ({ page, api }) => {
  await addProduct(api);
  await page.goto("/activity");

  await page.getByRole("button", { name: "Period, " }).click();
  await page.getByLabel("To", { exact: true }).fill(getDate(-2));
  await clickButton(page, "Apply");
  await expect(page.getByText("Nothing matches")).toBeVisible();

  await clickButton(page, "Clear the filters");
  await expect(getRow(page, "created the product Mug")).toBeVisible();
});

test("a member sees a dash for a cost in a history", async ({
  page,
  context,
  server,
  company,
  api,
}) => {
  const id = await addStockedProduct(api, 10, "7.31");
  const { token } = await server.addMember(company, ["stock"]);
  await setSessionCookie(context, server, token);
  await page.goto(`/products/${id}`);

  const history = getGroup(page, "History");
  await clickButton(history, "Show");
  await expect(getRow(history, "received the goods")).toContainText("Value —");
});

test("a price list's history opens over its prices", async ({ page, api }) => {
  const [priceList] = (await api.listPriceLists({})).items;
  await api.updatePriceList({ ...priceList, markupPct: "55" });
  await page.goto(`/price-lists/${priceList.id}`);

  await clickButton(page, "History");
  await expect(page.getByRole("dialog")).toContainText("Markup 40% → 55%");
});

test("on a phone, the filters take one row", async ({ page, api }) => {
  await addProduct(api);
  await page.setViewportSize(VIEWPORTS.phone);
  await page.goto("/activity");

  const first = await page.getByRole("button", { name: "Person" }).boundingBox();
  const last = await page.getByRole("button", { name: "Period" }).boundingBox();
  expect(last.y).toBeLessThan(first.y + first.height);
});

test("the export keeps the filters", async ({ page, api }) => {
  await addProduct(api, { name: "Teapot" });
  await addStore(api, { name: "Corner Shop" });
  await page.goto("/activity?kind=products");

  await clickButton(page, "Export");
  const { bytes } = await captureDownload(page, () => clickOption(page, "CSV file"));

  expect(bytes.toString()).toContain("Teapot");
  expect(bytes.toString()).not.toContain("Corner Shop");
});
