import { expect } from "@playwright/test";
import { addStockedProduct, addSupplier } from "../../apps/server/test/support/builders";
import { test, VIEWPORTS } from "./support/browser-test";

const CURRENT_TAB = "nav [aria-current=page]";

test.use({ viewport: VIEWPORTS.phone });

test("a record opened from its URL highlights the tab of its list", async ({ page, api }) => {
  await page.goto(`/products/${await addStockedProduct(api, 5)}`);
  await expect(page.locator(CURRENT_TAB)).toHaveText("Stock");
});

test("a record whose list has no tab highlights the tab of its menu group", async ({
  page,
  api,
}) => {
  await page.goto(`/suppliers/${await addSupplier(api)}`);
  await expect(page.locator(CURRENT_TAB)).toHaveText("Imports");
});

test("a screen whose menu group has no tab highlights More", async ({ page, api }) => {
  await addSupplier(api);
  await page.goto("/team");
  await expect(page.locator(CURRENT_TAB)).toHaveText("More");
});

test("a tab under the current one is hidden from the keyboard and from find in page", async ({
  page,
  api,
}) => {
  await addStockedProduct(api, 5);
  await page.goto("/products");
  const row = page.locator("main li a");
  await expect(row).toBeVisible();

  await page.getByRole("link", { name: "More" }).click();

  await expect(row).toBeAttached();
  await expect(row).toBeHidden();
});
