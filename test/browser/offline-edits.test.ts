import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import {
  addImport,
  addProduct,
  addStore,
  addSupplier,
  SUPPLIER_FIELDS,
} from "../../apps/server/test/support/builders";
import { test, VIEWPORTS } from "./support/browser-test";
import { reloadOffline, reopenOffline } from "./support/offline-actions";
import {
  clickButton,
  clickOption,
  expectAccessible,
  getField,
  getGroup,
  getRow,
  pickSamples,
} from "./support/page-actions";

async function saveFields(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await getField(page, label).fill(value);
  await clickButton(page, "Save");
  await expect(page.getByRole("button", { name: "Save", exact: true })).toBeHidden();
}

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test(`offline edits survive a reload and merge with a colleague's, on a ${device}`, async ({
    page,
    context,
    server,
    company,
  }) => {
    const id = await addSupplier(company.api);
    const colleague = await server.addMember(company, []);
    await page.setViewportSize(viewport);
    await reopenOffline(page, `/suppliers/${id}/edit`);
    await saveFields(page, { Name: "Ningbo Export", Notes: "Pays in 30 days" });
    await reloadOffline(page);
    await expect(page.getByRole("heading", { name: "Ningbo Export" })).toBeVisible();
    await page.goto(`/suppliers/${id}/edit`);
    await saveFields(page, { Name: "Ningbo Export Ltd" });

    const theirs = { email: "li@ningbo.example", notes: "Pays in 60 days" };
    await colleague.api.updateSupplier({ ...SUPPLIER_FIELDS, ...theirs, id, version: 1 });
    await context.setOffline(false);
    await page.getByRole("link", { name: "1 change refused", exact: true }).click();

    await expect(page.getByRole("radio", { name: "Yours Pays in 30 days" })).toBeVisible();
    await expect(page.getByRole("button", { name: "Save these values" })).toBeDisabled();
    expect(await company.api.getSupplier({ id })).toMatchObject({ ...theirs, version: 2 });
    await expectAccessible(page);
    await page.getByRole("radio", { name: "Theirs Pays in 60 days" }).click();
    await clickButton(page, "Save these values");

    await expect(page.getByRole("heading", { name: "Everything is sent" })).toBeVisible();
    const expected = { ...theirs, name: "Ningbo Export Ltd" };
    expect(await company.api.getSupplier({ id })).toMatchObject(expected);
  });
}

test("a record created offline is listed, opened and edited again", async ({
  page,
  context,
  api,
}) => {
  await reopenOffline(page, "/suppliers");
  await clickButton(page, "New supplier");
  await saveFields(page, { Name: "Yiwu Gifts" });
  await reloadOffline(page);

  await expect(getRow(page, "Yiwu Gifts")).toContainText("Not sent");
  await getRow(page, "Yiwu Gifts").click();
  await clickButton(page, "Edit");
  await saveFields(page, { Name: "Yiwu Toys" });
  await context.setOffline(false);

  await expect
    .poll(async () => (await api.listSuppliers({})).items)
    .toMatchObject([{ name: "Yiwu Toys" }]);
});

test("a refused record is reopened and corrected, and its stock waits with it", async ({
  page,
  context,
  api,
}) => {
  await reopenOffline(page, "/products");
  await clickButton(page, "New product");
  await saveFields(page, { Name: "Teapot", SKU: "TEA" });
  await getRow(page, "Teapot").click();
  await clickButton(page, "Enter opening stock");
  await getField(page, "Units").fill("12");
  await getField(page, "Unit cost").fill("2");
  await clickButton(page, "Add to stock");
  await addProduct(api, { sku: "TEA" });
  await context.setOffline(false);

  await page.getByRole("link", { name: "1 change refused" }).click();
  await expect(getGroup(page, "New product · Teapot").getByRole("alert")).toContainText("SKU");
  await expect(getGroup(page, "Opening stock · Teapot")).toContainText("Waiting for a refused");
  await clickButton(page, "Reopen");
  await saveFields(page, { SKU: "TEA-2" });

  await expect
    .poll(async () => (await api.listProducts({ code: "TEA-2" })).items)
    .toMatchObject([{ name: "Teapot", onHand: 12 }]);
});

test("an edit refused for a withdrawn right says so, and is discarded after a question", async ({
  page,
  context,
  server,
  company,
}) => {
  await reopenOffline(page, `/products/${await addProduct(company.api)}/edit`);
  await saveFields(page, { "Base price": "1234.5" });
  await server.query("update users set role = 'member' where company_id = $1", [company.id]);
  await context.setOffline(false);
  await page.goto("/unsent");

  await expect(page.getByRole("alert")).toContainText("Not allowed");
  await expect(getGroup(page, "Product edited · Mug")).toContainText("Base price€1,234.50");
  await clickButton(page, "Discard");
  await clickButton(page.getByRole("dialog"), "Discard");
  await expect(page.getByRole("heading", { name: "Everything is sent" })).toBeVisible();
});

test("a count that was never opened is scanned offline", async ({ page, context, api }) => {
  await addProduct(api, { name: "Teapot", barcode: "036000291452" });
  await addProduct(api);
  const { id: stockCountId } = await api.startStockCount({ id: randomUUID() });
  await reopenOffline(page, "/");
  await page.goto(`/stock-counts/${stockCountId}`);

  await page.getByRole("searchbox").fill("0036000291452");
  await page.keyboard.press("Enter");
  await saveFields(page, { Units: "7" });
  await page.goto(`/stock-counts/${stockCountId}?filter=counted`);
  await expect(getRow(page, "Teapot")).toContainText("Not sent");
  await expect(getRow(page, "Mug")).toBeHidden();

  await context.setOffline(false);
  await expect
    .poll(async () => (await api.listCountLines({ stockCountId, filter: "counted" })).items)
    .toMatchObject([{ name: "Teapot", countedQty: 7 }]);
});

test("a quote is priced and drafted offline, but not issued", async ({ page, context, api }) => {
  await addProduct(api, { basePrice: "12.50" });
  const storeId = await addStore(api);
  await reopenOffline(page, "/quotes");
  await page.goto(`/quotes/new?storeId=${storeId}`);
  await clickButton(page, "Add a product");
  await clickOption(page, "Mug");

  await expect(getField(page, "Unit price")).toHaveValue("12.50");
  await expect(page.getByRole("button", { name: "Issue the quote" })).toBeDisabled();
  await clickButton(page, "Save as draft");
  await expect(page.getByText("Kept on this device")).toBeVisible();
  await page.goto("/quotes");
  await getRow(page, "€15.00").click();
  await getField(page, "Unit price").fill("10");
  await clickButton(page, "Save as draft");

  await context.setOffline(false);
  await expect
    .poll(async () => (await api.listSalesDocs({ kind: "quote" })).items)
    .toMatchObject([{ status: "draft", total: "12.00" }]);
});

test("an import is repeated offline, then corrected", async ({ page, context, api }) => {
  const id = await addImport(api);
  await reopenOffline(page, `/imports/${id}`);
  await page.goto(`/imports/new?repeatId=${id}`);
  await getField(page, "Reference").fill("PI-2");
  await clickButton(page, "Save the import");
  await expect(page.getByText("Kept on this device")).toBeVisible();

  await page.goto("/imports");
  await getRow(page, "PI-2").click();
  await clickButton(page, "Edit");
  await getField(page, "Reference").fill("PI-3");
  await clickButton(page, "Save the import");
  await expect(page.getByRole("heading", { name: "PI-3" })).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () => (await api.listImports({})).items)
    .toMatchObject([{ ref: "PI-3" }, { id }]);
});

test("a photo stays queued, and in view, while its upload fails", async ({ page, api }) => {
  const importId = await addImport(api);
  await page.route("**/api/files/**", (route) => route.fulfill({ status: 502, body: "" }));
  await page.goto(`/imports/${importId}`);
  await pickSamples(page, "Add photos", "bill-of-lading.jpg");
  await expect(page.getByRole("link", { name: "1 change to send" })).toBeVisible();
  await page.reload();

  const photo = page.getByRole("button", { name: "Photo 1 of 1" }).locator("img");
  await expect(photo).toHaveAttribute("src", /^blob:/);
  await page.unrouteAll();
  await expect.poll(() => api.listImportFiles({ importId })).toHaveLength(1);
});

test("two tabs share one queue, and edit the same record in turn", async ({
  page,
  context,
  api,
}) => {
  const id = await addSupplier(api);
  await reopenOffline(page, `/suppliers/${id}`);
  const otherPage = await context.newPage();
  await otherPage.goto(`/suppliers/${id}/edit`);
  await saveFields(otherPage, { Name: "From the second tab" });

  await expect(page.getByRole("heading", { name: "From the second tab" })).toBeVisible();
  await clickButton(page, "Edit");
  await saveFields(page, { Notes: "From the first tab" });
  await context.setOffline(false);

  await expect
    .poll(() => api.getSupplier({ id }))
    .toMatchObject({ name: "From the second tab", notes: "From the first tab", version: 3 });
});
