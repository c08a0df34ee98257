import { expect } from "vitest";
import { test } from "./support/api-test";
import { addInvoiceOf, addMatchedLine } from "./support/bank-builders";
import { addPayment, addStore, getDate } from "./support/builders";
import { getBalance } from "./support/sales-builders";
import { addCarriedInvoice, checkRecords, importRecords } from "./support/spreadsheet-builders";

test("a carried-over invoice keeps its number, and is due by the store's terms", async ({
  api,
}) => {
  const { storeId } = await addCarriedInvoice(api);
  expect(await api.getStatement({ storeId })).toMatchObject({
    overdue: "120.00",
    openInvoices: [{ number: "FA-141", dueOn: getDate(-10) }],
  });
});

test("what is due is the total less what was paid", async ({ api }) => {
  const { id } = await addCarriedInvoice(api, {
    amountDue: undefined,
    total: "300",
    paidAmount: "99.5",
  });
  expect(await getBalance(api, id)).toBe("200.50");
});

test("a blank amount due does not fall back to the total", async ({ api }) => {
  const { record } = await addCarriedInvoice(api);
  const blank = { ...record, number: "FA-142", amountDue: undefined, total: "300" };

  const { errors } = await checkRecords(api, "invoices", record, blank);

  expect(errors).toMatchObject([{ rowNumber: 3, field: "amountDue", code: "required" }]);
});

test("a carried-over invoice is no sale, and has no VAT", async ({ api }) => {
  const { id } = await addCarriedInvoice(api);

  const margins = await api.listMargins({ from: getDate(-60), to: getDate(), groupBy: "month" });

  expect(margins.items).toEqual([]);
  expect(await api.getSalesDoc({ id })).toMatchObject({
    isCarriedOver: true,
    vatGroups: [],
    margin: null,
  });
});

test("a carried-over invoice is neither printed nor emailed as our own", async ({ api }) => {
  const { id } = await addCarriedInvoice(api);
  await expect(api.downloadSalesDoc({ id })).rejects.toMatchObject({ code: "not_found" });
  await expect(api.sendSalesDoc({ id, to: "a@example.com" })).rejects.toMatchObject({
    code: "invoice_carried_over",
  });
});

test("a carried-over invoice can be reminded", async ({ api }) => {
  const { id, storeId } = await addCarriedInvoice(api);
  await api.sendReminder({ storeId });
  expect((await api.getSalesDoc({ id })).settlement.remindedOn).toBe(getDate());
});

test("a bank line that cites its old number settles it", async ({ api }) => {
  const { id } = await addCarriedInvoice(api);
  await addMatchedLine(api, { reference: "VIR FA 141", amount: "120" });
  expect(await getBalance(api, id)).toBe("0.00");
});

test("an unused credit is deducted from a payment", async ({ api }) => {
  const { id, storeId, record } = await addCarriedInvoice(api);
  await importRecords(api, "invoices", { ...record, number: "AV-12", amountDue: "-20" });
  const [, credit] = (await api.getStatement({ storeId })).openInvoices;

  const allocations = [
    { invoiceId: id, amount: "120" },
    { invoiceId: credit.id, amount: "-20" },
  ];
  await addPayment(api, id, "100", { allocations });

  expect((await api.getStatement({ storeId })).openInvoices).toEqual([]);
});

test("a corrected amount replaces the first", async ({ api }) => {
  const { id, record } = await addCarriedInvoice(api);
  await importRecords(api, "invoices", { ...record, amountDue: "102" });
  expect(await getBalance(api, id)).toBe("102.00");
});

test.for(["120", "70"])(
  "a file that says %s after 50 was paid here changes nothing",
  async (amountDue, { api }) => {
    const { id, record } = await addCarriedInvoice(api);
    await addPayment(api, id, "50");

    await importRecords(api, "invoices", { ...record, amountDue });

    expect(await getBalance(api, id)).toBe("70.00");
  },
);

test("a carried-over invoice's amount is fixed once a payment is recorded", async ({ api }) => {
  const { id, record } = await addCarriedInvoice(api);
  await addPayment(api, id, "50");

  const { errors } = await checkRecords(api, "invoices", { ...record, amountDue: "90" });

  expect(errors).toMatchObject([{ field: "amountDue", code: "already_paid" }]);
});

test("a name that several stores have is not guessed", async ({ api }) => {
  const { record } = await addCarriedInvoice(api);
  await addStore(api, { name: record.store, city: "Lyon" });

  const { errors } = await checkRecords(
    api,
    "invoices",
    { ...record, number: "A" },
    { ...record, number: "B", city: "LYON" },
  );

  expect(errors).toMatchObject([{ rowNumber: 2, code: "ambiguous_store" }]);
});

test("a carried-over invoice cannot take a number that is or will be issued here", async ({
  api,
}) => {
  const { record } = await addCarriedInvoice(api);
  await addInvoiceOf(api, "60");
  const records = ["INV-0001", "INV-0007", "CRN-0001"].map((number) => ({ ...record, number }));

  const { errors } = await checkRecords(api, "invoices", ...records);

  expect(errors.map(({ code }) => code)).toEqual([
    "already_used",
    "number_reserved",
    "number_reserved",
  ]);
});

test("an amount in another currency is refused", async ({ api }) => {
  const { record } = await addCarriedInvoice(api, { currency: "EUR" });
  const { errors } = await checkRecords(api, "invoices", { ...record, currency: "CHF" });
  expect(errors).toMatchObject([{ field: "currency", code: "foreign_currency" }]);
});
