import { expect } from "@playwright/test";
import { addImport, addProduct } from "../../apps/server/test/support/builders";
import { test, VIEWPORTS } from "./support/browser-test";
import { clickButton, getGroup } from "./support/page-actions";

const LINE_COUNT = 40;

test.use({ viewport: VIEWPORTS.phone });

async function addLongImport(api) {
  const productId = await addProduct(api);
  const lines = Array.from({ length: LINE_COUNT }, (_, index) => ({
    productId,
    supplierCode: `CODE-${index + 1}`,
  }));
  return addImport(api, { lines });
}

test("find in page reaches the last line of a long record", async ({ page, api }) => {
  await page.goto(`/imports/${await addLongImport(api)}`);
  await expect(getGroup(page, "Lines").getByRole("listitem")).toHaveCount(LINE_COUNT);

  expect(await page.evaluate((text) => window.find(text), `CODE-${LINE_COUNT}`)).toBe(true);
});

test("going back to a long record keeps its scroll position", async ({ page, api }) => {
  await page.goto(`/imports/${await addLongImport(api)}`);
  const lastLine = getGroup(page, "Lines").getByRole("link", { name: `CODE-${LINE_COUNT}` });
  await lastLine.click();
  await expect(page).toHaveURL(/\/products\//);

  await clickButton(page, "Back");

  await expect(lastLine).toBeInViewport();
});
