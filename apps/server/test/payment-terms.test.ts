import { addDays, getMonthStart } from "@iom/core/dates";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { addInvoiceOf } from "./support/bank-builders";
import { addStore, getDate } from "./support/builders";
import { listXmlValues, readPdf } from "./support/read-pdf";
import { checkRecords, importRecords } from "./support/spreadsheet-builders";

const END_OF_MONTH = { paymentTermDays: 45, isEndOfMonthTerm: true };
const STORE = { name: "Épicerie", street: "1 rue Royale", city: "Lyon" };

async function addEndOfMonthInvoice(api, fields = {}) {
  const storeId = await addStore(api, END_OF_MONTH);
  return { storeId, id: await addInvoiceOf(api, "100", { storeId, ...fields }) };
}

test("an invoice is due at the end of the month that its days reach", async ({ api }) => {
  const { id } = await addEndOfMonthInvoice(api);
  const { dueOn } = await api.getSalesDoc({ id });
  expect(addDays(dueOn, 1)).toBe(getMonthStart(getDate(45), 1));
});

test("the PDF and its XML give the term as it was at issue", async ({ api }) => {
  const { id, storeId } = await addEndOfMonthInvoice(api);
  await api.updateStore({ ...(await api.getStore({ id: storeId })), isEndOfMonthTerm: false });

  const { text, xml } = await readPdf(await api.downloadSalesDoc({ id }));

  expect(text).toMatch(/Conditions de règlement\s: 45 jours fin de mois/);
  expect(listXmlValues(xml, "Description")).toContain("45 jours fin de mois");
});

test("an invoice with a typed due date does not print the store's term", async ({ api }) => {
  const { id } = await addEndOfMonthInvoice(api, { dueOn: getDate(3) });
  const { text } = await readPdf(await api.downloadSalesDoc({ id }));
  expect(text).not.toContain("fin de mois");
});

test("a carried-over invoice without a due date follows an imported term", async ({ api }) => {
  await importRecords(api, "stores", { ...STORE, paymentTermDays: "30 jours fin de mois le 10" });
  const invoice = { number: "FA-1", store: STORE.name, issuedOn: "2026-01-20", amountDue: "10" };
  await importRecords(api, "invoices", invoice);

  const { items } = await api.listSalesDocs({ kind: "invoice" });
  expect(items).toMatchObject([{ dueOn: "2026-03-10" }]);
});

test("an imported number of days replaces an end-of-month term", async ({ api }) => {
  await importRecords(api, "stores", { ...STORE, paymentTermDays: "30 j FDM le 10" });

  const report = await importRecords(api, "stores", { ...STORE, paymentTermDays: "30" });

  expect(report.updates).toMatchObject([{ fields: ["paymentTermDays"] }]);
  expect((await api.listStores({})).items).toMatchObject([
    { paymentTermDays: 30, isEndOfMonthTerm: false, daysAfterMonthEnd: null },
  ]);
});

test.for(["selon accord", "400 jours"])("the term “%s” is an error", async (text, { api }) => {
  const { errors } = await checkRecords(api, "stores", { ...STORE, paymentTermDays: text });
  expect(errors).toMatchObject([{ field: "paymentTermDays", code: "invalid" }]);
});
