import { expect } from "@playwright/test";
import { addContainer, addImport, getDate } from "../../apps/server/test/support/builders";
import { test, VIEWPORTS } from "./support/browser-test";
import {
  chooseOption,
  clickButton,
  clickOption,
  getField,
  getGroup,
  getRow,
  pickSamples,
} from "./support/page-actions";

test.use({ viewport: VIEWPORTS.phone });

test("an import leads from its deposit to its balance", async ({ page, api }) => {
  await api.setRate({ currency: "USD", date: getDate(), rate: "0.93" });
  const lines = [{ pricedQty: "5900", unitPrice: "3.125" }];
  await page.goto(`/imports/${await addImport(api, { currency: "USD", depositPct: "30", lines })}`);
  await expect(getGroup(page, "Next step")).toContainText("Deposit due: USD 5,531.25");

  await clickButton(page, "Record the deposit");
  await getField(page, "Amount debited").fill("5,056.67");
  await getField(page, "Bank fee").fill("28.50");
  await pickSamples(page, "Attach the transfer proof", "proforma-changed-iban.pdf");
  await expect(page.getByRole("dialog")).toContainText("proforma-changed-iban.pdf");
  await clickButton(page, "Save");
  await expect(getGroup(page, "Payments")).toContainText("€5,056.67 at 0.9142 · fee €28.50");
  await expect(getGroup(page, "Landed total")).toContainText("€17,087.98");

  await clickButton(page, "Shipped");
  await clickButton(page, "Mark as reached");
  await expect(getRow(page, "In production")).toContainText("Skipped");
  await expect(getGroup(page, "Next step")).toContainText("Balance due: USD 12,906.25");
});

test("factory photos are added, browsed and removed", async ({ page, api }) => {
  await page.goto(`/imports/${await addImport(api)}`);
  await pickSamples(page, "Add photos", "bill-of-lading.jpg", "bill-of-lading.jpg");

  await clickButton(page, "Photo 2 of 2");
  await clickButton(page, "Previous photo");
  await expect(page.getByRole("heading", { name: "Photo 1 of 2" })).toBeVisible();
  await clickButton(page, "Delete");

  await expect(page.getByRole("button", { name: "Photo 1 of 1" })).toBeVisible();
});

test("receiving a split import is prefilled with the container that is due first", async ({
  page,
  api,
}) => {
  const id = await addImport(api);
  await addContainer(api, [id], { number: "TQLU3657988", typedEta: getDate() });
  await page.goto(`/imports/${id}`);
  await clickButton(page, "More actions");
  await clickOption(page, "Split between containers");
  await chooseOption(page, "Move to", "New container");
  await getField(page, "Container number").fill("MSKU1234565");
  await clickButton(page, "Save");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await getField(page, "Units to move").fill("40");
  await clickButton(page, "Move the units");

  await clickButton(page, "Receive the goods");

  await expect(getField(getGroup(page, "Mug · TQLU3657988"), "Good")).toHaveValue("60");
  await expect(getField(getGroup(page, "Mug · MSKU1234565"), "Good")).toHaveValue("0");
});
