import { HIDDEN } from "@iom/core/permissions";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { addCreditNote, addPayment, addStore, getDate, TIME_ZONE } from "./support/builders";
import { raceBehindLock } from "./support/race";
import { readPdf } from "./support/read-pdf";
import { addSale } from "./support/sales-builders";
import { createEmail } from "./support/test-server";

async function getSettlement(api, id: string) {
  return (await api.getSalesDoc({ id })).settlement;
}

test("one payment settles an invoice and part of another", async ({ api }) => {
  const first = await addSale(api);
  const second = await addSale(api, {}, { storeId: first.storeId });
  const allocations = [
    { invoiceId: first.id, amount: "120" },
    { invoiceId: second.id, amount: "30.01" },
  ];
  await addPayment(api, first.id, "150.01", { allocations });

  expect(await getSettlement(api, first.id)).toMatchObject({ status: "paid" });
  expect(await getSettlement(api, second.id)).toMatchObject({ status: "part_paid" });
  expect(await api.getDashboard({})).toMatchObject({
    unpaidInvoiceCount: 1,
    unpaidAmount: "89.99",
  });
});

test.for([
  ["120.01", {}, { "allocations.0.amount": { code: "exceeds_balance" } }],
  ["-1", {}, { "allocations.0.amount": { code: "exceeds_balance" } }],
  ["1.005", {}, { "allocations.0.amount": { code: "too_many_decimals" } }],
  ["0", {}, { amount: { code: "not_positive" } }],
  ["10", { amount: "11" }, { amount: { code: "allocations_differ" } }],
  ["10", { paidOn: getDate(2) }, { paidOn: { code: "date_in_future" } }],
])("a payment of %s with %o on 120.00 is refused", async ([amount, changes, fields], { api }) => {
  const { id } = await addSale(api);
  await expect(addPayment(api, id, amount, changes)).rejects.toMatchObject({ fields });
});

test("a store's payment cannot settle another store's invoice", async ({ api }) => {
  const { id } = await addSale(api);
  await expect(addPayment(api, id, "1", { storeId: await addStore(api) })).rejects.toThrow(
    "invalid_reference",
  );
});

test("of two payments racing for one balance, one is recorded", async ({ server, api }) => {
  const { id } = await addSale(api);
  const payInFull = () => addPayment(api, id, "120");
  await raceBehindLock(server, `select from sales_docs where id = '${id}' for update`, [
    payInFull,
    payInFull,
  ]);
  expect(await getSettlement(api, id)).toMatchObject({ paidTotal: "120.00" });
});

test("an allowed overpayment is owed to the store", async ({ api }) => {
  const { id } = await addSale(api);
  await addPayment(api, id, "130", { allowsOverpayment: true });
  expect(await getSettlement(api, id)).toMatchObject({ status: "refund_due", balance: "-10.00" });
});

test("an invoice that is already paid cannot be overpaid", async ({ api }) => {
  const { id } = await addSale(api);
  await addPayment(api, id, "120");
  await expect(addPayment(api, id, "130", { allowsOverpayment: true })).rejects.toMatchObject({
    fields: { "allocations.0.amount": { code: "exceeds_balance" } },
  });
});

test("a reversed payment stays listed, and its invoice is due again", async ({ api }) => {
  const { id: invoiceId } = await addSale(api);
  await api.reversePayment({ id: await addPayment(api, invoiceId, "120") });

  expect(await getSettlement(api, invoiceId)).toMatchObject({
    status: "unpaid",
    balance: "120.00",
  });
  expect((await api.listPayments({ invoiceId })).items).toMatchObject([{ isReversed: true }]);
});

test("a credit note on a paid invoice is owed until it is refunded", async ({ api }) => {
  const { id, storeId } = await addSale(api);
  await addPayment(api, id, "120");
  await addCreditNote(api, id, [{ qty: 1 }]);
  expect(await getSettlement(api, id)).toMatchObject({ status: "refund_due", balance: "-12.00" });

  await addPayment(api, id, "-12");

  expect((await api.listAccountEntries({ storeId })).items).toMatchObject([
    { kind: "refund", amount: "12.00", balance: "0.00" },
    { kind: "payment", amount: "-120.00", balance: "-12.00" },
    { kind: "credit", amount: "-12.00", balance: "108.00" },
    { kind: "invoice", amount: "120.00", balance: "120.00" },
  ]);
});

test("a store deducts what it is owed from its next payment", async ({ api }) => {
  const { id, storeId } = await addSale(api);
  await addPayment(api, id, "120");
  await addCreditNote(api, id, [{ qty: 1 }]);
  const next = await addSale(api, {}, { storeId });
  const allocations = [
    { invoiceId: id, amount: "-12" },
    { invoiceId: next.id, amount: "120" },
  ];
  await addPayment(api, id, "108", { allocations });
  expect(await api.getStatement({ storeId })).toMatchObject({ balance: "0", openInvoices: [] });
});

test.for([
  [0, "notDue"],
  [1, "upTo30"],
  [30, "upTo30"],
  [31, "upTo60"],
  [90, "upTo90"],
  [91, "over90"],
] as const)(
  "an invoice %i days past its due date is in band %s",
  async ([dayCount, band], { server, api }) => {
    const { id } = await addSale(api);
    await server.query("update sales_docs set due_on = $1 where id = $2", [getDate(-dayCount), id]);
    const { ageBands } = await api.getReceivables({});
    expect(ageBands.filter(({ count }) => count > 0)).toEqual([
      { band, count: 1, amount: "120.00" },
    ]);
  },
);

test("a reminder lists what is overdue, with the statement", async ({ server, api, clock }) => {
  const billingEmail = createEmail();
  const storeId = await addStore(api, { email: createEmail(), billingEmail });
  await addPayment(api, (await addSale(api, {}, { storeId })).id, "20");
  clock.moveToDay(40, TIME_ZONE);
  await addSale(api, {}, { storeId });

  const [mail] = await Promise.all([
    server.inbox.waitForMail(billingEmail),
    api.sendReminder({ storeId }),
  ]);

  expect(mail.html).toMatch(/INV-0001, échue le .*100,00\s€/);
  expect(mail.html).not.toContain("INV-0002");
  const statement = await readPdf({ bytes: mail.attachments[0].content });
  expect(statement.text).toContain("En retard 100,00 € Solde 220,00 €");
  expect((await api.listStoreBalances({})).items).toMatchObject([
    { overdue: "100.00", remindedOn: expect.any(String) },
  ]);
});

test("a store with nothing overdue gets no reminder", async ({ api }) => {
  await expect(api.sendReminder(await addSale(api))).rejects.toThrow("nothing_overdue");
});

test("without the cash right, nothing tells whether an invoice is paid", async ({
  server,
  company,
  api,
}) => {
  await addSale(api);
  const member = await server.addMember(company, ["sell"]);

  expect((await member.api.listSalesDocs({})).items).toMatchObject([{ settlement: HIDDEN }]);
  expect(await member.api.getDashboard({})).toMatchObject({
    unpaidInvoiceCount: HIDDEN,
    overdueInvoiceCount: HIDDEN,
  });
  for (const filter of ["unpaid", "overdue"]) {
    await expect(member.api.listSalesDocs({ filter })).rejects.toThrow("forbidden");
  }
});
