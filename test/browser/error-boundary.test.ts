import { expect } from "@playwright/test";
import { addSupplier } from "../../apps/server/test/support/builders";
import { test } from "./support/browser-test";
import { clickButton } from "./support/page-actions";

test("a screen that fails to render keeps the sidebar, and can be retried", async ({
  page,
  api,
}) => {
  const id = await addSupplier(api, { name: "Ningbo Trading" });
  const supplierUrl = `**/api/suppliers/${id}`;
  await page.route(supplierUrl, (route) => route.fulfill({ json: { name: {} } }));
  await page.goto(`/suppliers/${id}`);
  await expect(page.getByText("This page could not be shown")).toBeVisible();
  await expect(page.getByRole("link", { name: "Containers" })).toBeVisible();

  await page.unroute(supplierUrl);
  await clickButton(page, "Try again");

  await expect(page.getByRole("heading", { name: "Ningbo Trading" })).toBeVisible();
});
