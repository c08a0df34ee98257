import { expect } from "@playwright/test";
import {
  addContainer,
  addCost,
  addImport,
  addProduct,
  addSupplierPayment,
  getDate,
} from "../../apps/server/test/support/builders";
import { test } from "./support/browser-test";
import { createFile } from "./support/document-actions";
import {
  chooseFiles,
  chooseOption,
  clickButton,
  expectAccessible,
  getField,
  getGroup,
  getRow,
} from "./support/page-actions";

test("a customs bill shows both splits, and replaces its estimate", async ({ page, api }) => {
  const lines = [
    { description: "Towel", productId: await addProduct(api, { name: "Towel", dutyPct: "12" }) },
    { description: "Pan", productId: await addProduct(api, { name: "Pan", dutyPct: "3" }) },
  ];
  const id = await addContainer(api, [await addImport(api, { lines })]);
  await addCost(api, id, "20", { type: "customs", isEstimate: true });
  await page.goto(`/containers/${id}`);

  await clickButton(page, "Add a cost");
  await chooseOption(page, "Type of cost", "Customs");
  await expect(
    page.getByRole("checkbox", { name: "Replaces the estimate of €20.00" }),
  ).toBeChecked();
  await getField(page, "Amount").fill("58");
  await getField(page, "Recoverable VAT in it").fill("43");
  await expect(getGroup(page, "Duty rates differ in this container")).toContainText(
    /Towel.*€7\.50€12\.00Pan.*€7\.50€3\.00/,
  );
  await expectAccessible(page);
  await chooseOption(page, "Shared", "By duty rate");
  await clickButton(page, "Save");

  await expect(getRow(getGroup(page, "Landed cost"), "Towel")).toContainText("€1.120000");
  await expect(getGroup(page, "Landed cost")).not.toContainText("Estimated");
});

test("a product's cost opens to its bills and transfers", async ({ page, api }) => {
  const id = await addImport(api, { currency: "USD", lines: [{}, { description: "Bowl" }] });
  await addCost(api, await addContainer(api, [id]), "50");
  await addSupplierPayment(api, id, "200", { baseAmount: "180" });
  await page.goto(`/imports/${id}`);

  await clickButton(getGroup(page, "Landed cost"), "Bowl");

  await expect(page.getByRole("dialog")).toContainText("USD 100.00 × 0.9€90.00");
  await expect(page.getByRole("dialog")).toContainText("By volume · part of €50.00€25.00");
  await expect(page.getByRole("dialog")).toContainText("Payment of");
});

test("the cost chart is drawn, with its values as text", async ({ page, api }) => {
  const id = await addContainer(api, [await addImport(api)]);
  await addCost(api, id, "50");
  await page.goto(`/containers/${id}`);
  const chart = page.getByRole("img", { name: "Mug: Goods €1.00, Freight €0.50" });
  await expect(chart.locator("canvas")).toBeVisible();
});

test("the cost chart is drawn again after going back to it", async ({ page, api }) => {
  const id = await addContainer(api, [await addImport(api)]);
  await addCost(api, id, "50");
  await page.goto(`/containers/${id}`);
  await expect(page.locator("canvas")).toBeVisible();

  await clickButton(page, "Edit");
  await expect(page.locator("canvas")).toHaveCount(0);
  await page.goBack();

  await expect(page.locator("canvas")).toBeVisible();
});

test("a stale rate is replaced from the cost sheet", async ({ page, api }) => {
  await api.setRate({ currency: "USD", date: getDate(-8), rate: "0.8" });
  await page.goto(`/imports/${await addImport(api, { currency: "USD" })}`);
  await expect(getGroup(page, "Landed cost")).toContainText("out of date");

  await clickButton(page, "Enter a rate");
  await getField(page, "Exchange rate").fill("0.85");
  await clickButton(page, "Save");

  await expect(getGroup(page, "Landed total")).toContainText("€85.00");
  await expect(getGroup(page, "Landed cost")).not.toContainText("out of date");
});

test("the ECB's file updates the rates", async ({ page, api }) => {
  await addImport(api, { currency: "USD" });
  await page.goto("/rates");

  const file = createFile("eurofxref.csv", `Date,USD,\n${getDate()},1.25,\n`, "text/csv");
  await chooseFiles(page, "Import the ECB’s file", [file]);

  await expect(getRow(page, "USD").getByRole("cell")).toContainText(["ECB", "Up to date", "0.8"]);
});
