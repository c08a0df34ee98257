import { expect } from "@playwright/test";
import { addBankAccount } from "../../apps/server/test/support/bank-builders";
import {
  addFile,
  addInvoice,
  addPayment,
  addProduct,
  addStockedProduct,
} from "../../apps/server/test/support/builders";
import { readCsv, readXlsx } from "../../apps/server/test/support/read-exports";
import { test, VIEWPORTS } from "./support/browser-test";
import { captureDownload } from "./support/document-actions";
import {
  clickButton,
  clickOption,
  expectAccessible,
  getGroup,
  getRow,
} from "./support/page-actions";

for (const [name, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(name, () => {
    test.use({ viewport });

    test("a list exports with the search and order on screen", async ({ page, api }) => {
      await addProduct(api, { sku: "001", name: "Mug" });
      await addProduct(api, { sku: "002", name: "Mug" });
      await addProduct(api, { sku: "003", name: "Bowl" });
      await page.goto("/products?search=mug&sort=sku&direction=desc");

      await clickButton(page, "Export");
      const file = await captureDownload(page, () => clickOption(page, "Excel workbook"));

      expect(readXlsx(file).map((row) => row.SKU)).toEqual(["002", "001"]);
    });

    test("a list without pages exports from its screen's actions", async ({ page, api }) => {
      await addBankAccount(api, { name: "Savings" });
      await page.goto("/bank/accounts");

      if (name === "phone") await clickButton(page, "More actions");
      await clickButton(page, "Export");
      const file = await captureDownload(page, () => clickOption(page, "CSV file"));

      expect(readCsv(file)).toMatchObject([{ Account: "Savings", Currency: "EUR" }]);
    });

    test("the export button shares a line with the list's filters", async ({ page, api }) => {
      await addProduct(api, { family: "Tableware", threshold: 10 });
      await page.goto("/restock");

      const filter = await page.getByRole("button", { name: /4 months/ }).boundingBox();
      const button = await page.getByRole("button", { name: "Export" }).boundingBox();

      expect(button.y).toBeLessThan(filter.y + filter.height);
    });

    test("the journal adds up to the totals on screen", async ({ page, api }) => {
      const productId = await addStockedProduct(api, 20);
      await addPayment(api, await addInvoice(api, [{ productId, qty: 10, unitPrice: "10" }]), "50");
      await page.goto("/accounting");
      await page.getByRole("tab", { name: "This month" }).click();

      const journal = getGroup(page, "Sales and payments journal");
      await expect(getRow(journal, "Total")).toHaveText("Total€170.00€170.00");
      await expectAccessible(page);
      const file = await captureDownload(page, () => clickButton(journal, "Export"));

      expect(readCsv(file, "\t").map((line) => line.Debit)).toEqual([
        "120,00",
        "0,00",
        "0,00",
        "50,00",
        "0,00",
      ]);
    });
  });
}

test("an archive that is cut short is not saved, and can be retried", async ({
  page,
  api,
  server,
}) => {
  await addFile(api);
  const storage = server.ports.files;
  server.ports.files = {
    ...storage,
    read() {
      server.ports.files = storage;
      return Promise.reject(new Error("storage is down"));
    },
  };
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  await page.goto("/settings");

  await clickButton(getGroup(page, "All your data"), "Export");
  await expect(page.getByRole("dialog")).toContainText("No file was saved.");
  await captureDownload(page, () => clickButton(page.getByRole("dialog"), "Try again"));

  expect(downloads).toHaveLength(1);
});
