import { expect, type Page } from "@playwright/test";
import { test, VIEWPORTS } from "./support/browser-test";
import { createFile, pickFiles } from "./support/document-actions";
import {
  chooseOption,
  clickButton,
  expectAccessible,
  getGroup,
  getRow,
  pickSamples,
} from "./support/page-actions";

async function pickCsv(page: Page, ...rows: string[]) {
  await page.goto("/bank/import");
  await pickFiles(page, createFile("export.csv", rows.join("\n"), "text/csv"));
}

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test(`a statement imported twice adds its lines once, on a ${device}`, async ({ page, api }) => {
    await page.setViewportSize(viewport);
    for (const expected of ["6 new, 0 already known", "0 new, 6 already known"]) {
      await page.goto("/bank/import");
      await pickSamples(page, "Choose a file", "statement.csv");
      await expect(getGroup(page, "Money out")).toContainText("7,021.29");
      await expect(page.getByText("The lines agree with the statement’s balances")).toBeVisible();
      await expectAccessible(page);

      await clickButton(page, "Import 6 lines");
      await expect(page.getByText(expected)).toBeVisible();
    }
    expect(await api.listBankAccounts({})).toMatchObject([
      { name: "Current account", currency: "EUR" },
    ]);
  });
}

test("a dropped statement is read", async ({ page, api }) => {
  await page.goto("/bank/import");
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(["Date;Libellé;Montant\n25/01/2025;LOYER;-900,00"], "export.csv"));
    return transfer;
  });

  await page.getByRole("button", { name: "Choose a file" }).dispatchEvent("drop", { dataTransfer });
  await clickButton(page, "Import 1 line");

  await expect.poll(() => api.listBankLines({})).toMatchObject({ items: [{ amount: "-900.00" }] });
});

test("ambiguous columns and dates are asked about", async ({ page, api }) => {
  await pickCsv(page, "04/03/2026,Rent,-900.00,100.00");
  await chooseOption(page, "Signed amount", "Column 3");
  await clickButton(page, "Show the lines");
  await page.getByRole("button", { name: /Apr.*2026/ }).click();
  await expect(getRow(page, "Rent")).toContainText("900.00");

  await clickButton(page, "Import 1 line");
  await expect(page.getByText("1 new")).toBeVisible();
  expect(await api.listBankAccounts({})).toMatchObject([{ lastLineOn: "2026-04-03" }]);
});

test("each currency of a file goes to its own account", async ({ page, api }) => {
  await pickCsv(page, "Date,Amount,Currency", "2026-03-04,5,EUR", "2026-03-04,7,USD");
  await clickButton(page, "Import 1 line");
  await clickButton(page, "Next account");
  await clickButton(page, "Import 1 line");

  await expect(page.getByRole("button", { name: "Match the lines" })).toBeVisible();
  expect(await api.listBankAccounts({})).toMatchObject([{ currency: "EUR" }, { currency: "USD" }]);
});

test("a file with a bad line names it and adds nothing", async ({ page, api }) => {
  await pickCsv(page, "Date,Description,Amount", "2026-03-04,Rent,-900", "2026-03-05,Fuel,8O.10");

  await expect(page.getByRole("alert")).toContainText("Line 3: “8O.10” is not an amount.");
  expect(await api.listBankAccounts({})).toEqual([]);
});
