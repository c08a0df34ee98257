import { expect, type Page } from "@playwright/test";
import { addInvoiceOf } from "../../apps/server/test/support/bank-builders";
import { addProduct } from "../../apps/server/test/support/builders";
import { test, VIEWPORTS } from "./support/browser-test";
import { captureDownload, createFile, pickFiles } from "./support/document-actions";
import {
  chooseOption,
  clickButton,
  expectAccessible,
  getField,
  getGroup,
  getRow,
  pickSamples,
} from "./support/page-actions";

async function reviewSample(page: Page, step: string, fileName: string) {
  await page.getByRole("link", { name: step }).click();
  await pickSamples(page, "Choose a file", fileName);
}

async function confirmRows(page: Page, rowCount: number) {
  await clickButton(page, `Bring in ${rowCount} rows`);
  await clickButton(page, "Continue");
}

async function pickCsv(page: Page, kind: string, ...lines: string[]) {
  await page.goto(`/settings/moving-in/spreadsheet?kind=${kind}`);
  await pickFiles(page, createFile("export.csv", lines.join("\n"), "text/csv"));
}

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test(`move in from untidy files, and the totals agree, on a ${device}`, async ({ page, api }) => {
    await page.setViewportSize(viewport);
    await page.goto("/");

    await reviewSample(page, "Bring in products and stock", "old-products.csv");
    await expect(getGroup(page, "Units in stock")).toContainText("4,002");
    await expect(getGroup(page, "Stock value")).toContainText("6,174.08");
    await expectAccessible(page);
    await confirmRows(page, 6);

    await reviewSample(page, "Bring in suppliers", "old-suppliers.csv");
    await confirmRows(page, 3);
    await reviewSample(page, "Bring in stores", "old-stores-and-prices.xlsx");
    await confirmRows(page, 4);
    await reviewSample(page, "Bring in fixed prices", "old-stores-and-prices.xlsx");
    await confirmRows(page, 3);

    await reviewSample(page, "Bring in unpaid invoices", "old-invoices.csv");
    await expect(getGroup(page, "Amount due")).toContainText("4,455.13");
    await confirmRows(page, 5);

    await page.getByRole("button", { name: "Set the next invoice number" }).click();
    await getField(page, "Next invoice number").fill("FA-2026-0153");
    await clickButton(page, "Save");
    await expect(page.getByText("6 of 8 done")).toBeVisible();
    await expect(getGroup(page, "Moving in").getByRole("listitem")).toHaveCount(2);

    await expect(page.getByRole("link", { name: "Stock value" })).toContainText("6,174.08");
    const { items: balances } = await api.listStoreBalances({});
    expect(balances.map(({ balance }) => balance).sort()).toEqual([
      "2410.08",
      "348.00",
      "784.60",
      "912.45",
    ]);
    const invoice = await api.getSalesDoc({ id: await addInvoiceOf(api, "60") });
    expect(invoice.number).toBe("FA-2026-0153");
  });
}

test("the bar follows the progress that the server reports", async ({ page, api }) => {
  await addProduct(api, { sku: "A", name: "Cup" });
  await pickCsv(page, "products", "SKU;Name", "A;Mug", "B;Bowl");
  await page.route("**/api/spreadsheet-imports/products", () => {});
  await page.route("**/api/spreadsheet-progress", (route) =>
    route.fulfill({ json: { percent: 62 } }),
  );

  await clickButton(page, "Bring in 2 rows");

  const bar = page.getByRole("progressbar", { name: "Saving the rows…" });
  await expect(bar).toHaveAttribute("aria-valuenow", "62");
});

test("a barcode in scientific notation is refused by row and column", async ({ page, api }) => {
  await pickCsv(page, "products", "Stock list", "SKU;Name;EAN", "A;Mug;3,76E+12");

  await expect(getRow(page, "Row 3, column C · EAN")).toContainText("3,76E+12");
  await expect(getGroup(page, "Errors")).toContainText("digits are lost");
  await expect(page.getByRole("button", { name: /Bring in/ })).toBeHidden();
  await expectAccessible(page);
  expect((await api.listProducts({})).items).toEqual([]);
});

test("unknown columns and ambiguous numbers are asked about", async ({ page, api }) => {
  const productId = await addProduct(api, { sku: "A" });
  await pickCsv(page, "prices", "SKU;Retail;Wholesale", "A;2;1.250");

  await chooseOption(page, "Price list", "For every row");
  await chooseOption(page, "Fixed price", "C · Wholesale");
  await clickButton(page, "1.25");
  await clickButton(page, "Bring in 1 row");

  await expect(page.getByText("Everything is saved.")).toBeVisible();
  expect(await api.findOffers({ productIds: [productId] })).toMatchObject([{ price: "1.25" }]);
});

test("a hidden checklist stays in Settings, and offers templates", async ({ page, api }) => {
  await page.goto("/");
  await clickButton(page, "Hide");
  await expect(getGroup(page, "Moving in")).toBeHidden();
  expect(await api.getChecklist({})).toMatchObject({ isDismissed: true });

  await page.goto("/settings");
  await clickButton(getGroup(page, "Moving in"), "Open");
  await page.getByRole("link", { name: "Bring in stores" }).click();
  const download = await captureDownload(page, () => clickButton(page, "Blank template"));
  expect(download.name).toBe("stores.xlsx");
});
