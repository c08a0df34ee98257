import { expect } from "@playwright/test";
import { addStockedProduct } from "../../apps/server/test/support/builders";
import { addSubmittedOrder } from "../../apps/server/test/support/order-builders";
import { test } from "./support/browser-test";
import { reopenOffline } from "./support/offline-actions";
import { clickButton, getField } from "./support/page-actions";

test("a header's disabled buttons give their common reason once", async ({ page, api }) => {
  const { id } = await addSubmittedOrder(api);
  await reopenOffline(page, `/orders/${id}`);

  await expect(page.getByRole("button", { name: "Confirm", exact: true })).toBeDisabled();
  await expect(page.getByRole("button", { name: "Reject", exact: true })).toBeDisabled();
  await expect(page.getByText("Needs a connection.")).toHaveCount(1);
});

test("an unsent new product omits the option that its form does not show", async ({
  page,
  api,
}) => {
  await addStockedProduct(api, 1, "1");
  await reopenOffline(page, "/products/new");
  await getField(page, "SKU").fill("TEA-1");
  await getField(page, "Name").fill("Teapot");
  await clickButton(page, "Save");

  await page.getByRole("link", { name: "1 change to send" }).click();

  const entry = page.getByRole("group", { name: "New product" });
  await expect(entry).toContainText("TEA-1");
  await expect(entry).not.toContainText("Correct the goods");
});
