import { expect, type Page } from "@playwright/test";
import { addInvoiceOf } from "../../apps/server/test/support/bank-builders";
import { addContainer, addImport, addPayment } from "../../apps/server/test/support/builders";
import { test } from "./support/browser-test";
import { clickButton, getField } from "./support/page-actions";

async function saveOffline(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await getField(page, label).fill(value);
  await page.context().setOffline(true);
  await clickButton(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function correctField(page: Page, label: string, value: string) {
  await page.context().setOffline(false);
  await page.getByRole("link", { name: "1 change refused", exact: true }).click();
  await clickButton(page, "Correct it");
  await getField(page, label).fill(value);
  await clickButton(page, "Save");
  await expect(page.getByRole("heading", { name: "Everything is sent" })).toBeVisible();
}

test("a refused cost keeps what was typed", async ({ page, api }) => {
  const id = await addContainer(api, [await addImport(api)]);
  await page.goto(`/containers/${id}`);
  await clickButton(page, "Add a cost");
  await saveOffline(page, { Amount: "2000.005", Label: "Bill 8812" });

  await correctField(page, "Amount", "2000");

  const { entries } = await api.getContainerCostSheet({ id });
  expect(entries).toMatchObject([{ label: "Bill 8812", cost: "2000.00" }]);
});

test("a refused supplier payment keeps what was typed", async ({ page, api }) => {
  const id = await addImport(api);
  await page.goto(`/imports/${id}`);
  await clickButton(page, "Record a payment");
  await saveOffline(page, { Amount: "40", "Bank fee": "1.005" });

  await correctField(page, "Bank fee", "1");

  expect(await api.getImportBalance({ id })).toMatchObject({ balance: "60.00" });
});

test("a payment refused after a colleague's keeps what was typed", async ({ page, api }) => {
  const invoiceId = await addInvoiceOf(api, "100");
  await page.goto(`/invoices/${invoiceId}`);
  await clickButton(page, "Record a payment");
  await saveOffline(page, { Reference: "Cheque 4471" });
  await addPayment(api, invoiceId, "30");

  await correctField(page, "Amount received", "70");

  const { items } = await api.listPayments({ invoiceId });
  expect(items).toMatchObject([{ reference: "Cheque 4471", amount: "70.00" }, { amount: "30.00" }]);
});
