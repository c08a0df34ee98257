import { expect } from "@playwright/test";
import { addBankAccount, addBankLine } from "../../apps/server/test/support/bank-builders";
import {
  addContainer,
  addCost,
  addImport,
  addSupplier,
  addSupplierPayment,
  getDate,
} from "../../apps/server/test/support/builders";
import { test } from "./support/browser-test";
import { chooseOption, clickButton, getGroup, pickSamples } from "./support/page-actions";

test("a currency is picked by its name", async ({ page, api }) => {
  await page.goto(`/suppliers/${await addSupplier(api)}/edit`);
  await clickButton(page, "Currency, USD");
  await page.getByRole("dialog").getByRole("searchbox").fill("turkish");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("button", { name: "Currency, TRY" })).toBeVisible();
});

test("a rate's field says which currency is per which", async ({ page, api }) => {
  await page.goto(`/containers/${await addContainer(api, [])}`);
  await clickButton(page, "Add a cost");
  await chooseOption(page, "Currency", "GBP");
  await expect(page.getByRole("dialog")).toContainText("EUR per GBP");
});

test("a currency with a typed rate is listed first", async ({ page, api }) => {
  await api.setRate({ currency: "ZAR", date: getDate(), rate: "0.05" });
  await page.goto("/rates");
  await expect(getGroup(page, "Your currencies")).toContainText("ZAR · South African Rand");
});

test("imports at one reference rate share one note", async ({ page, api }) => {
  const importIds = [
    await addImport(api, { ref: "PI-A", currency: "USD" }),
    await addImport(api, { ref: "PI-B", currency: "USD" }),
  ];
  await page.goto(`/containers/${await addContainer(api, importIds)}`);
  await expect(page.getByText("not yet debited")).toHaveText([/^PI-A, PI-B: USD/]);
});

test("a real bill at the reference rate is not called an estimate", async ({ page, api }) => {
  const id = await addContainer(api, [await addImport(api)]);
  await addCost(api, id, "100", { currency: "USD" });
  await addCost(api, id, "50", { type: "customs", isEstimate: true });
  await page.goto(`/containers/${id}`);
  await expect(page.getByText("Still estimates: Customs.")).toBeVisible();
  await expect(page.getByText("until the real one is known: Freight.")).toBeVisible();
});

test("a load above the usable volume reads as full", async ({ page, api }) => {
  const importId = await addImport(api, { lines: [{ pricedQty: "12000" }] });
  await page.goto(`/containers/${await addContainer(api, [importId])}`);
  await expect(page.getByText("60 m³: a full 40′ container")).toBeVisible();
});

test("an import without a proforma does not blame the reading", async ({ page, api }) => {
  await page.goto(`/imports/${await addImport(api)}`);
  await expect(page.getByText("No bank account was entered")).toBeVisible();
});

test("a new account is said to replace only one in its currency", async ({ page, api }) => {
  const id = await addSupplier(api, { account: { accountNumber: "3370609182309380" } });
  await page.goto(`/suppliers/${id}`);
  await clickButton(page, "Add");
  const hint = page.getByText("It replaces the usual account");
  await expect(hint).toBeVisible();

  await chooseOption(page, "Currency", "CNY");
  await expect(hint).toBeHidden();
});

test("a statement's accounts of one name are told apart by number", async ({ page, api }) => {
  await addBankAccount(api, { accountNumber: "11112222" });
  await addBankAccount(api, { accountNumber: "33334444" });
  await page.goto("/bank/import");
  await pickSamples(page, "Choose a file", "statement.csv");
  await clickButton(page, "Import into, Choose");
  await expect(page.getByRole("dialog")).toContainText("Current account3333 4444");
});

test("a bank line without a counterparty shows its reference once", async ({ page, api }) => {
  await page.goto(`/bank/${await addBankLine(api, { reference: "PRLV LOYER" })}`);
  await expect(page.getByText("PRLV LOYER")).toHaveCount(1);
});

test("a telex release after the arrival is proposed for today", async ({ page, api }) => {
  const importId = await addImport(api);
  const id = await addContainer(api, [importId]);
  await api.setImportStage({ id: importId, status: "arrived", reachedOn: getDate() });
  await page.goto(`/containers/${id}`);
  await clickButton(page, /^Telex released/);
  await clickButton(page, "Mark as reached");

  await expect
    .poll(() => api.getImport({ id: importId }))
    .toMatchObject({
      status: "arrived",
      stages: expect.arrayContaining([{ status: "telex_released", reachedOn: getDate() }]),
    });
});

test("a cancelled import says what the supplier owes back", async ({ page, api }) => {
  const id = await addImport(api);
  await addSupplierPayment(api, id, "30");
  await api.cancelImport({ id });
  await page.goto(`/imports/${id}`);
  await expect(getGroup(page, "Payments")).toContainText("To get back€30.00");
});
