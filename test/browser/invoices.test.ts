import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import {
  addInvoice,
  addStockedProduct,
  addStore,
  getDate,
} from "../../apps/server/test/support/builders";
import { addOrder } from "../../apps/server/test/support/order-builders";
import { addSale } from "../../apps/server/test/support/sales-builders";
import { test } from "./support/browser-test";
import {
  chooseOption,
  clickButton,
  clickOption,
  getField,
  getGroup,
  pickSamples,
} from "./support/page-actions";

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

test("an invoice is typed with the keyboard alone", async ({ page, api }) => {
  await addStockedProduct(api, 100, "1", { name: "Mug", unitsPerCarton: 24 });
  await addStockedProduct(api, 100, "2", { name: "Bowl" });
  await page.goto(`/invoices/new?storeId=${await addStore(api)}`);

  await page.getByRole("button", { name: "Add a product" }).press("Enter");
  for (const [name, keys] of [
    ["Mug", "72\n\n10\n"],
    ["Bowl", "5\n3"],
  ]) {
    await expect(page.getByLabel("Search")).toBeFocused();
    await page.keyboard.type(`${name}\n`);
    await expect(getField(getGroup(page, name), "Quantity")).toBeFocused();
    await page.keyboard.type(keys, { delay: 30 });
  }

  await expect(getGroup(page, "Mug")).toContainText("3 cartons × 24 = 72");
  await expect(getGroup(page, "Total")).toContainText("Total excl. VAT€105.72");
});

test("an invoice that takes reserved stock names the order and asks first", async ({
  page,
  api,
}) => {
  const { id, productId } = await addSale(api, { qty: 40 }, { shouldIssue: false });
  const storeId = await addStore(api, { name: "Bazar" });
  await addOrder(api, { storeId, deliveryDate: getDate(2), lines: [{ productId, qty: 72 }] });
  await page.goto(`/invoices/${id}`);

  await clickButton(page, "Issue the invoice");
  await clickButton(page, "Issue");
  await expect(page.getByRole("dialog")).toContainText(
    /ORD-0001 · Bazar · delivery .+\sMug: takes 12 of the 72 reserved/,
  );
  await clickButton(page, "Invoice anyway");

  await expect(page.getByRole("heading", { name: "INV-0001" })).toBeVisible();
});

test("a new company is told what its invoices lack, and adds it from there", async ({
  page,
  api,
}) => {
  await page.goto("/invoices/new");
  await expect(page.getByRole("note")).toContainText("Legal form, Trade register, SIRET");

  await clickButton(page, "Add your details");
  await getField(page, "SIRET").fill("123 456 782 00010");
  await pickSamples(page, "Choose an image", "bill-of-lading.jpg");
  await expect(page.getByRole("img", { name: "Logo" })).toBeVisible();
  await clickButton(page, "Save");

  await expect(page.getByRole("note")).toContainText("Settings: Legal form, Trade register.");
  expect(await api.getCompany({})).toMatchObject({
    siret: "12345678200010",
    logoFileKey: expect.any(String),
  });
});

test("a product is created on the spot while quoting", async ({ page, api }) => {
  await page.goto(`/quotes/new?storeId=${await addStore(api)}`);
  await clickButton(page, "Add a product");
  await page.getByLabel("Search").fill("Teapot");
  await clickOption(page, "New product");
  await getField(page, "SKU").fill("TEA-1");
  await getField(page, "Base price").fill("12.50");
  await clickButton(page, "Save");

  await expect(getField(getGroup(page, "Teapot"), "Unit price")).toHaveValue("12.50");
});

test("suggested prices follow a change of store, and typed ones stay", async ({ page, api }) => {
  const priceList = await api.createPriceList({
    id: randomUUID(),
    name: "Double",
    markupPct: "100",
  });
  await addStore(api, { name: "Bazar", priceListId: priceList.id });
  await addStockedProduct(api, 10, "1", { name: "Mug" });
  await addStockedProduct(api, 10, "1", { name: "Bowl" });
  await page.goto("/invoices/new");
  for (const name of ["Mug", "Bowl"]) {
    await clickButton(page, "Add a product");
    await clickOption(page, name);
  }
  await getField(getGroup(page, "Bowl"), "Unit price").fill("5");

  await chooseOption(page, "Store", "Bazar");

  await expect(getField(getGroup(page, "Mug"), "Unit price")).toHaveValue("2.00");
  await expect(getGroup(page, "Bowl")).toContainText("suggested €2.00");
  await expect(getGroup(page, "Total")).toContainText("Total excl. VAT€7.00");
});

test("removing a line leaves the others with their own figures", async ({ page, api }) => {
  const lines = [
    { productId: await addStockedProduct(api, 10, "1", { name: "Mug" }), qty: 1 },
    { productId: await addStockedProduct(api, 10, "1", { name: "Bowl" }), qty: 7 },
  ];
  await page.goto(`/invoices/${await addInvoice(api, lines, { shouldIssue: false })}`);

  await clickButton(page, "Remove: Mug");

  await expect(getField(page, "Quantity")).toHaveValue("7");
  await expect(getGroup(page, "Bowl")).toContainText("€14.00");
});
