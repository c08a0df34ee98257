import { DAY_MS, MINUTE_MS } from "@iom/core/dates";
import { expect, type Page } from "@playwright/test";
import { addImport, addProduct, addSupplier } from "../../apps/server/test/support/builders";
import { setSessionCookie, test } from "./support/browser-test";
import { reviewSample } from "./support/document-actions";
import { prepareDevice, readStoredResponses, reopenOffline } from "./support/offline-actions";
import { clickButton, getField, getRow } from "./support/page-actions";

async function renameSupplierOffline(page: Page, id: string) {
  await reopenOffline(page, `/suppliers/${id}`);
  await clickButton(page, "Edit");
  await getField(page, "Name").fill("Renamed");
  await clickButton(page, "Save");
  await expect(page.getByRole("link", { name: "1 change to send" })).toBeVisible();
}

test("products that were never listed are searched and opened offline", async ({ page, api }) => {
  await addProduct(api, { name: "Théière" });
  await addProduct(api);
  await reopenOffline(page, "/");

  await page.getByRole("link", { name: "Products", exact: true }).click();
  await expect(getRow(page, "Mug")).toBeVisible();
  await page.getByRole("searchbox").fill("theiere");
  await expect(getRow(page, "Mug")).toBeHidden();
  await getRow(page, "Théière").click();

  await expect(page.getByRole("heading", { name: "Théière" })).toBeVisible();
});

test("a list that was never loaded needs a connection, and loads when it returns", async ({
  page,
  context,
  api,
}) => {
  await addProduct(api);
  await api.archiveProduct({ id: await addProduct(api, { name: "Vase" }), isArchived: true });
  await reopenOffline(page, "/products");

  await page.getByRole("tab", { name: "Archived" }).click();
  await expect(page.getByRole("heading", { name: "This needs a connection" })).toBeVisible();

  await context.setOffline(false);
  await expect(getRow(page, "Vase")).toBeVisible();
});

test("the app opens from the cache when the server never answers", async ({ page, api }) => {
  await addProduct(api);
  await prepareDevice(page, "/products");
  await page.route("**/api/**", () => {});
  await page.reload();
  await expect(getRow(page, "Mug")).toBeVisible();
});

test("a proforma is read offline once the reader has been loaded", async ({
  page,
  context,
  api,
}) => {
  await addSupplier(api);
  await prepareDevice(page, "/");
  await reviewSample(page, "proforma-changed-iban.pdf");
  await expect(getField(page, "Reference")).not.toBeEmpty();
  await context.setOffline(true);

  const otherPage = await context.newPage();
  await reviewSample(otherPage, "proforma-yiwu.pdf");
  await expect(getField(otherPage, "Reference")).toHaveValue("HM260383-L");
});

test("after 24 hours the app is read-only, and keeps its queue", async ({ page, context, api }) => {
  const id = await addSupplier(api);
  await renameSupplierOffline(page, id);
  await page.clock.setSystemTime(Date.now() + DAY_MS + MINUTE_MS);
  await page.goto(`/suppliers/${id}/edit`);

  const saveButton = page.getByRole("button", { name: "Save" });
  await expect(page.getByRole("link", { name: "read-only · 1 change to send" })).toBeVisible();
  await expect(saveButton).toBeDisabled();

  await context.setOffline(false);
  await expect(saveButton).toBeEnabled();
  await expect.poll(() => api.getSupplier({ id })).toMatchObject({ name: "Renamed" });
});

test("signing out asks about unsent changes, then clears the caches", async ({ page, api }) => {
  await prepareDevice(page, `/suppliers/${await addSupplier(api)}/edit`);
  await page.route("**/api/suppliers/*", (route) =>
    route.fulfill({ status: 500, json: { code: "internal" } }),
  );
  await clickButton(page, "Save");
  await expect(page.getByText("Kept on this device")).toBeVisible();
  await page.goto("/settings");

  await clickButton(page, "Sign out");
  const [response] = await Promise.all([
    page.waitForResponse((candidate) => candidate.request().method() === "DELETE"),
    clickButton(page.getByRole("dialog", { name: "1 change not sent" }), "Sign out"),
  ]);

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  expect(await readStoredResponses(page)).toBe("");
  expect(await response.headerValue("clear-site-data")).toBe('"cache"');
});

test("a revoked session clears the cache, and keeps the queue for the same person", async ({
  page,
  context,
  server,
  api,
}) => {
  const id = await addSupplier(api);
  const { email } = await api.getSession({});
  await renameSupplierOffline(page, id);
  await api.signOut({});
  await context.setOffline(false);
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  expect(await readStoredResponses(page)).toBe("");

  const owner = await server.signIn(email);
  await setSessionCookie(context, server, owner.token);
  await page.reload();
  await expect.poll(() => owner.api.getSupplier({ id })).toMatchObject({ name: "Renamed" });
});

test("a withdrawn right removes its figures from the device", async ({ page, server, company }) => {
  const id = await addImport(company.api, { lines: [{ unitPrice: "77.13" }] });
  await prepareDevice(page, `/imports/${id}`);
  expect(await readStoredResponses(page)).toContain("77.13");

  await server.query("update users set role = 'member' where company_id = $1", [company.id]);
  await page.goto("/stores");

  await expect(page.getByRole("heading", { name: "No stores yet" })).toBeVisible();
  expect(await readStoredResponses(page)).not.toContain("77.13");
});
