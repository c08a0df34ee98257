import { expect } from "@playwright/test";
import { addImport, addSupplier, receiveAll } from "../../apps/server/test/support/builders";
import { test } from "./support/browser-test";
import { saveImport } from "./support/document-actions";
import { chooseOption, clickButton, clickOption, getField } from "./support/page-actions";

test("an import can be typed by hand at any stage", async ({ page, api }) => {
  await addSupplier(api);
  await page.goto("/imports/new");
  await clickButton(page, "Type it by hand");
  await chooseOption(page, "Supplier", "Ningbo Trading");
  await getField(page, "Reference").fill("PI-7");
  await chooseOption(page, "Stage", "In production");
  await getField(page, "Code").focus();
  const texts = {
    Code: "SP-1",
    Description: "Tea spoon",
    Quantity: "10",
    Unit: "doz",
    "Unit price": "4.20",
  };
  for (const [label, text] of Object.entries(texts)) {
    await expect(getField(page, label)).toBeFocused();
    await page.keyboard.type(`${text}\n`);
  }

  expect(await api.getImport({ id: await saveImport(page) })).toMatchObject({
    status: "production",
    total: "42.00",
    lines: [{ supplierCode: "SP-1", description: "Tea spoon", pricedUnit: "doz", qty: 120 }],
  });
});

test("a repeated import keeps the products but not the bank details", async ({ page, api }) => {
  const earlier = await api.getImport({
    id: await addImport(api, { ref: "PI-1", bank: { accountNumber: "1234" } }),
  });
  await page.goto("/imports/new");
  await clickButton(page, "Repeat an earlier import");
  await clickOption(page, "PI-1");
  await getField(page, "Reference").fill("PI-2");

  expect(await api.getImport({ id: await saveImport(page) })).toMatchObject({
    bank: { accountNumber: null },
    lines: [{ productId: earlier.lines[0].productId, unitsPerCarton: 10, cartonCm3: 50_000 }],
  });
});

test("correcting a received price revalues the product", async ({ page, api }) => {
  const id = await addImport(api);
  await receiveAll(api, id);
  await page.goto(`/imports/${id}/edit`);
  await getField(page, "Unit price").fill("1.25");

  const { lines } = await api.getImport({ id: await saveImport(page) });
  expect(Number((await api.getProduct({ id: lines[0].productId })).unitCost)).toBe(1.25);
});

test("an edit asks before it replaces a colleague's", async ({ page, api }) => {
  const id = await addImport(api);
  await page.goto(`/imports/${id}/edit`);
  await getField(page, "Reference").fill("MINE");
  await api.updateImport({ ...(await api.getImport({ id })), ref: "THEIRS" });
  await clickButton(page, "Save the import");
  await clickButton(page, "Replace");

  await expect(page.getByRole("heading", { name: "MINE" })).toBeVisible();
});
