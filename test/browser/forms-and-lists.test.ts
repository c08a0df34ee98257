import { expect, type Page } from "@playwright/test";
import {
  addImport,
  addProduct,
  addSupplier,
  SUPPLIER_FIELDS,
} from "../../apps/server/test/support/builders";
import { test } from "./support/browser-test";
import { clickButton, expectAccessible, getField } from "./support/page-actions";

test("a list keeps its search after a reload, and after going back", async ({ page, api }) => {
  for (const name of ["Théière", "Tasse"]) await addProduct(api, { name });
  await page.goto("/products");
  await page.getByRole("searchbox").fill("theiere");
  await expect(page).toHaveURL(/search=theiere/);
  await page.reload();
  await page.getByRole("link", { name: "Théière" }).click();
  await expect(page.getByRole("heading", { name: "Théière" })).toBeVisible();

  await page.goBack();

  await expect(page.getByRole("searchbox")).toHaveValue("theiere");
  await expect(page.getByRole("table").getByRole("link")).toHaveText(["Théière"]);
});

test("a list shows an edit after going back to it", async ({ page, api }) => {
  await addSupplier(api);
  await page.goto("/suppliers");
  await page.getByRole("link", { name: "Ningbo Trading" }).click();
  await clickButton(page, "Edit");
  await getField(page, "Name").fill("Ningbo Export");
  await clickButton(page, "Save");
  await expect(page.getByRole("heading", { name: "Ningbo Export" })).toBeVisible();

  await clickButton(page, "Back");

  await expect(page.getByRole("link", { name: "Ningbo Export" })).toBeVisible();
});

test("archiving can be undone", async ({ page, api }) => {
  await page.goto(`/suppliers/${await addSupplier(api)}`);
  await clickButton(page, "Archive");
  await expect(page.getByText("This record is archived")).toBeVisible();

  await clickButton(page, "Undo");

  await expect(page.getByText("This record is archived")).toBeHidden();
});

test("the server's refusal shows at its field", async ({ page, api }) => {
  await addProduct(api, { sku: "A-1" });
  await page.goto("/products/new");
  await getField(page, "Name").fill("Bowl");
  await getField(page, "SKU").fill("a-1");

  await clickButton(page, "Save");

  await expect(getField(page, "SKU")).toHaveAttribute("aria-invalid", "true");
  await expect(page.getByText("Already in use")).toBeVisible();
});

test("a form's error banner goes once its fields are corrected", async ({ page, api }) => {
  const banner = page.getByText("Some fields need correcting.");
  await page.goto(`/products/${await addProduct(api)}/edit`);
  await getField(page, "Name").clear();
  await getField(page, "SKU").clear();
  await clickButton(page, "Save");

  await getField(page, "Name").fill("Bowl");
  await expect(banner).toBeVisible();
  await getField(page, "SKU").fill("A-1");

  await expect(banner).toBeHidden();
});

test("leaving a form with typed text asks first", async ({ page, api }) => {
  await page.goto(`/suppliers/${await addSupplier(api)}/edit`);
  await getField(page, "Name").fill("Half typed");

  await clickButton(page, "Back");
  await clickButton(page, "Keep editing");

  await expect(getField(page, "Name")).toHaveValue("Half typed");
});

async function closeHalfTypedDialog(page: Page) {
  await page.goto("/price-lists");
  await clickButton(page, "New price list");
  await getField(page, "Name").fill("Half typed");
  await page.keyboard.press("Escape");
}

test("closing a dialog with typed text asks first, and can keep the text", async ({
  page,
  api,
}) => {
  await closeHalfTypedDialog(page);

  await clickButton(page, "Keep editing");
  await clickButton(page, "Save");

  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect((await api.listPriceLists({ search: "Half typed" })).items).toHaveLength(1);
});

test("leaving a dialog with typed text saves nothing", async ({ page, api }) => {
  await closeHalfTypedDialog(page);

  await clickButton(page, "Leave");

  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect((await api.listPriceLists({ search: "Half typed" })).items).toEqual([]);
});

test("after a conflict, saving again keeps both people's changes", async ({ page, api }) => {
  const id = await addSupplier(api);
  await page.goto(`/suppliers/${id}/edit`);
  await getField(page, "Name").fill("Mine");
  await api.updateSupplier({ ...SUPPLIER_FIELDS, id, version: 1, notes: "Theirs" });

  await clickButton(page, "Save");
  await expect(page.getByRole("alert")).toContainText("Someone changed this record");
  await clickButton(page, "Save");

  await expect.poll(() => api.getSupplier({ id })).toMatchObject({ name: "Mine", notes: "Theirs" });
});

test("an edit made offline shows at once, and is sent on reconnection", async ({
  page,
  context,
  api,
}) => {
  const id = await addSupplier(api);
  await page.goto(`/suppliers/${id}`);
  await clickButton(page, "Edit");
  await context.setOffline(true);
  await getField(page, "Name").fill("Offline name");
  await clickButton(page, "Save");
  await expect(page.getByRole("heading", { name: "Offline name" })).toBeVisible();
  await expect(page.getByRole("link", { name: "Offline · 1 change to send" })).toBeVisible();

  await context.setOffline(false);

  await expect.poll(() => api.getSupplier({ id })).toMatchObject({ name: "Offline name" });
});

test("a digit typed before the page's timers run is kept", async ({ page, api }) => {
  await page.clock.install();
  await page.goto(`/products/${await addProduct(api)}/edit`);
  const field = getField(page, "Units per carton");
  await expect(field).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);

  await field.press("1");
  await page.clock.runFor(10);
  await page.keyboard.press("0");

  await expect(field).toHaveValue("10");
});

test("a wide screen's menu opens under its button, and gives the focus back", async ({
  page,
  api,
}) => {
  await page.goto(`/imports/${await addImport(api)}`);
  const button = page.getByRole("button", { name: "More actions" });

  await button.click();

  const buttonBox = await button.boundingBox();
  const rowBox = await page.getByRole("dialog").getByRole("button").first().boundingBox();
  expect(Math.abs(rowBox.y - (buttonBox.y + buttonBox.height))).toBeLessThan(16);
  expect(Math.abs(rowBox.x + rowBox.width - (buttonBox.x + buttonBox.width))).toBeLessThan(16);
  await expectAccessible(page);
  await page.keyboard.press("Escape");
  await expect(button).toBeFocused();
});
