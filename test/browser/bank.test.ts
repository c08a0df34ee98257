import { expect } from "@playwright/test";
import {
  addBankAccount,
  addBankLine,
  addInvoiceOf,
} from "../../apps/server/test/support/bank-builders";
import {
  addContainer,
  addCost,
  addImport,
  addStore,
  getDate,
} from "../../apps/server/test/support/builders";
import { createSimulatedBank } from "../../dev/bank/simulated-bank";
import { test, VIEWPORTS } from "./support/browser-test";
import { createFile, pickFiles } from "./support/document-actions";
import {
  clickButton,
  clickOption,
  expectAccessible,
  getField,
  getGroup,
  getRow,
  pickSamples,
} from "./support/page-actions";

test.beforeEach(({ server }) => {
  server.ports.bank = createSimulatedBank(server.pool, server.clock);
});

async function connectBank(page, buttonName, secretKey) {
  await clickButton(page, buttonName);
  await getField(page, "Login").fill("belleville");
  await page.getByLabel("Secret key").fill(secretKey);
  await clickButton(page, "Connect");
}

for (const [name, viewport] of Object.entries(VIEWPORTS)) {
  test(`acceptance 11: a transfer with an import's reference is suggested, and confirming stores its rate and proof (${name})`, async ({
    page,
    api,
  }) => {
    await api.setRate({ currency: "USD", date: getDate(), rate: "0.9" });
    const id = await addImport(api, {
      ref: "PI-88",
      currency: "USD",
      lines: [{ unitPrice: "50" }],
    });
    await page.setViewportSize(viewport);
    await page.goto("/bank");
    await connectBank(page, "Connect Demo Bank", "secret");

    await expect(getRow(page, "Import PI-88")).toContainText("Reference found, same amount");
    await getRow(page, "Import PI-88").getByRole("link").click();
    await clickButton(page, "Confirm the match");

    await expect(getGroup(page, "Matched with")).toContainText("0.9036");
    await expect(getGroup(page, "Proof")).toContainText("PI-88.pdf");
    await expectAccessible(page);
    await getGroup(page, "Matched with").getByRole("button").click();
    await expect(page.getByText("matched with the bank")).toContainText("€4,518.00");
    expect(await api.getImportCostSheet({ id })).toMatchObject({
      total: "4542.50",
      isEstimated: false,
    });
    expect((await api.getImportBalance({ id })).payments).toMatchObject([
      { proofFile: { contentType: "application/pdf" } },
    ]);
  });
}

test("certain matches are confirmed at once, except those unticked", async ({ page, api }) => {
  for (const number of [1, 2, 3]) {
    await addInvoiceOf(api, "100");
    await addBankLine(api, { reference: `VIR inv ${number}` });
  }
  await page.goto("/");
  await page.getByRole("link", { name: "Bank lines 3" }).click();

  await clickButton(page, "Review 3 certain matches");
  await page.getByRole("checkbox", { name: "Select Invoice INV-0002" }).click();
  await clickButton(page, "Confirm 2 matches");
  await expect(getRow(page, "VIR inv")).toHaveText([/INV-0002/]);

  await clickButton(page, "Undo");
  await expect(getRow(page, "VIR inv")).toHaveCount(3);
});

test("the person chooses where several invoices fit", async ({ page, api }) => {
  await addInvoiceOf(api, "100");
  await addInvoiceOf(api, "100");
  await page.goto(`/bank/${await addBankLine(api)}`);

  await getGroup(page, "Several fit: choose one").getByRole("button", { name: "INV-0002" }).click();
  await clickButton(page, "Confirm the match");

  await expect(getGroup(page, "Matched with")).toContainText("Invoice INV-0002");
});

test("a line is split over invoices found by hand", async ({ page, api }) => {
  const storeId = await addStore(api);
  await addInvoiceOf(api, "30", { storeId });
  const id = await addInvoiceOf(api, "250", { storeId });
  await page.goto(`/bank/${await addBankLine(api)}`);

  await clickButton(page, "Search for what it pays");
  await clickOption(page, "INV-0001");
  await clickButton(page, "Add");
  await clickOption(page, "INV-0002");
  await expect(getField(page, "Invoice INV-0002")).toHaveValue("70.00");
  await getField(page, "Invoice INV-0002").fill("75");
  await clickButton(page, "Count the difference as a fee");
  await expectAccessible(page);
  await clickButton(page, "Confirm the match");

  await expect(getGroup(page, "Matched with")).toContainText(/fee €1.43.*fee €3.57/);
  expect((await api.getSalesDoc({ id })).settlement).toMatchObject({ balance: "175.00" });
});

test("a line is set aside and brought back", async ({ page, api }) => {
  await addBankLine(api, { reference: "RENT", amount: "-900" });
  await page.goto("/bank");

  await page.getByRole("checkbox", { name: "Select RENT" }).click();
  await clickButton(page.getByRole("toolbar"), "Set aside");
  await expect(page.getByText("Everything is matched")).toBeVisible();

  await page.getByRole("tab", { name: "Set aside" }).click();
  await page.getByRole("link", { name: "RENT" }).click();
  await clickButton(page, "Bring back to match");
  await expect(page.getByRole("button", { name: "Search for what it pays" })).toBeVisible();
});

test("a proof is uploaded where the bank gives none", async ({ page, api }) => {
  await page.goto(`/bank/${await addBankLine(api)}`);
  await expect(getGroup(page, "Proof")).toContainText("The bank gave no proof");
  await pickSamples(page, "Upload a proof", "proforma-yiwu.pdf");
  await expect(getGroup(page, "Proof")).toContainText("proforma-yiwu.pdf");
});

test("refused credentials and an outage each show as such", async ({ page, api }) => {
  await page.goto("/bank");
  await connectBank(page, "Connect Demo Bank", "refused");
  await expect(page.getByRole("note")).toContainText("The bank refused the credentials");

  await connectBank(page, "Enter the credentials again", "outage");
  await expect(page.getByRole("note")).toContainText("The bank is not answering");
  expect(await api.listBankAccounts({})).toEqual([]);
});

test("without an adapter, accounts are added by hand", async ({ page, server, api }) => {
  server.ports.bank = undefined;
  await page.goto("/bank/accounts");
  await expect(getGroup(page, "Bank connection")).toContainText("Not connected");

  await clickButton(page, "Add an account");
  await getField(page, "Name").fill("Savings");
  await clickButton(page, "Save");

  await expect(getRow(page, "Savings")).toContainText("Statement files");
  expect(await api.listBankAccounts({})).toMatchObject([{ currency: "EUR" }]);
});

test("a statement imported from the Bank screen comes back with its suggestions", async ({
  page,
  api,
}) => {
  await addInvoiceOf(api, "100");
  await addBankAccount(api);
  const statement = `Date;Libellé;Montant\n${getDate()};VIR inv 1 DUPONT;100,00\n${getDate()};LOYER;-900,00\n`;
  await page.goto("/bank");

  await clickButton(page, "Import a statement");
  await pickFiles(page, createFile("statement.csv", statement, "text/csv"));
  await page.getByRole("button", { name: "Import 2 lines" }).click();
  await clickButton(page, "Match the lines");

  await expect(getRow(page, "Invoice INV-0001")).toContainText("VIR inv 1 DUPONT");
});

test("a debit with no bill becomes a container's cost without retyping", async ({ page, api }) => {
  const id = await addContainer(api, [await addImport(api)], { number: "MSKU1234565" });
  await addCost(api, id, "2875", { type: "freight" });
  const lineId = await addBankLine(api, { reference: "MARTIN MSKU1234565", amount: "-1184.50" });
  await page.goto(`/bank/${lineId}`);

  await clickButton(page, "Enter it as a container’s cost");
  await clickOption(page, "MSKU1234565");
  await clickButton(page, "Save");
  await clickButton(page, "Confirm the match");

  await expect.poll(() => api.getBankLine({ id: lineId })).toMatchObject({ status: "matched" });
  const { entries } = await api.getContainerCostSheet({ id });
  expect(entries[1]).toMatchObject({ label: "MARTIN MSKU1234565", cost: "1184.50" });
});
