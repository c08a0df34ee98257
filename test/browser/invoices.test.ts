import { expect } from "@playwright/test";
import { addStockedProduct, addStore } from "../../apps/server/test/support/builders";
import { test } from "./support/browser-test";
import { clickButton, clickOption, getField } from "./support/page-actions";

test("acceptance 7: an invoice for 12 units with 10 on hand is blocked", async ({ page, api }) => {
  const productId = await addStockedProduct(api, 10);
  await page.goto(`/invoices/new?storeId=${await addStore(api)}`);
  await clickButton(page, "Add a product");
  await clickOption(page, "Mug");
  await getField(page, "Quantity").fill("12");

  await clickButton(page, "Issue the invoice");
  await clickButton(page, "Issue");

  await expect(page.getByRole("alert")).toHaveText(
    "Not enough stock for Mug: 12 asked, 10 on hand.",
  );
  expect(await api.getProduct({ id: productId })).toMatchObject({ onHand: 10 });
});
