import { expect } from "@playwright/test";
import { addStockedProduct, addSupplier } from "../../apps/server/test/support/builders";
import { test, VIEWPORTS } from "./support/browser-test";

const CURRENT_TAB = "nav [aria-current=page]";

test.use({ viewport: VIEWPORTS.phone });

test("a record opened from its URL highlights the tab of its list", async ({ page, api }) => {
  await page.goto(`/products/${await addStockedProduct(api, 5)}`);
  await expect(page.locator(CURRENT_TAB)).toHaveText("Stock");
});

test("a record whose list has no tab highlights More", async ({ page, api }) => {
  await page.goto(`/suppliers/${await addSupplier(api)}`);
  await expect(page.locator(CURRENT_TAB)).toHaveText("More");
});
