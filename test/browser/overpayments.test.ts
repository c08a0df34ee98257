import { expect } from "@playwright/test";
import { addBankLine, addInvoiceOf } from "../../apps/server/test/support/bank-builders";
import {
  addImport,
  addSupplierCredit,
  addSupplierPayment,
} from "../../apps/server/test/support/builders";
import { test } from "./support/browser-test";
import { clickButton, getField, getGroup } from "./support/page-actions";

test("a store's typed overpayment is announced, then owed to it", async ({ page, api }) => {
  await page.goto(`/invoices/${await addInvoiceOf(api, "100")}`);
  await clickButton(page, "Record a payment");

  await getField(page, "Amount received").fill("110");
  await expect(page.getByText("€10.00 more than is due")).toBeVisible();
  await clickButton(page, "Save");

  await expect(getGroup(page, "Refund due")).toContainText("€10.00");
});

test("the rest of a bank line is counted as overpaid", async ({ page, api }) => {
  const id = await addInvoiceOf(api, "100");
  const lineId = await addBankLine(api, { reference: "INV-0001", amount: "104.40" });
  await page.goto(`/bank/${lineId}`);

  await clickButton(page, "Count the rest as overpaid");
  await clickButton(page, "Confirm the match");

  await expect.poll(() => api.getBankLine({ id: lineId })).toMatchObject({ status: "matched" });
  expect((await api.getSalesDoc({ id })).settlement).toMatchObject({ balance: "-4.40" });
});

test("a supplier's refund is typed and edited as a positive amount", async ({ page, api }) => {
  const id = await addImport(api);
  await addSupplierPayment(api, id, "100");
  await addSupplierCredit(api, id, "15");
  await page.goto(`/imports/${id}`);

  await clickButton(page, "Record a refund");
  await clickButton(page, "Save");
  await clickButton(page, /^Refund of/);
  await expect(getField(page, "Amount")).toHaveValue("15.00");
  await getField(page, "Amount").fill("10");
  await clickButton(page, "Save");

  await expect.poll(() => api.getImportBalance({ id })).toMatchObject({ balance: "-5.00" });
});
