import { acceptSuggestion } from "@iom/core/contract/bank-suggestions";
import { LIMITS } from "@iom/core/limits";
import { HIDDEN } from "@iom/core/permissions";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { addBankLine, addInvoiceOf, addMatchedLine, matchLine } from "./support/bank-builders";
import { addCreditNote, addPayment, addStore, getDate } from "./support/builders";
import { getBalance } from "./support/sales-builders";

async function listPayments(api) {
  return (await api.listPayments({})).items.filter((payment) => !payment.isReversed);
}

function toPart(targetId, amount) {
  return { kind: "invoice", targetId, amount };
}

test("one line settles several invoices with one payment", async ({ api }) => {
  const storeId = await addStore(api);
  await addInvoiceOf(api, "60", { storeId });
  await addInvoiceOf(api, "40", { storeId });

  const lineId = await addMatchedLine(api, {
    reference: "VIR inv 1 et INV0002",
    date: getDate(-1),
  });

  expect(await listPayments(api)).toMatchObject([
    {
      amount: "100.00",
      paidOn: getDate(-1),
      bankLineId: lineId,
      allocations: [{ amount: "60.00" }, { amount: "40.00" }],
    },
  ]);
});

test("a payment's reference is truncated before an emoji that straddles its limit", async ({
  api,
}) => {
  const invoiceId = await addInvoiceOf(api, "100");
  const prefix = "x".repeat(LIMITS.nameLength - 1);
  const lineId = await addBankLine(api, { reference: `${prefix}😀` });

  await matchLine(api, lineId, [toPart(invoiceId, "100")]);

  expect(await listPayments(api)).toMatchObject([{ reference: prefix }]);
});

test("a line settles part of an invoice, until it is undone", async ({ api }) => {
  const invoiceId = await addInvoiceOf(api, "250");

  const lineId = await addMatchedLine(api, { reference: "INV-0001" });
  expect(await getBalance(api, invoiceId)).toBe("150.00");

  await api.undoBankMatches({ lineIds: [lineId] });
  expect(await getBalance(api, invoiceId)).toBe("250.00");
});

test("what an invoice leaves of a line stays to match", async ({ api }) => {
  await addInvoiceOf(api, "70");
  const id = await addMatchedLine(api, { reference: "INV-0001" });
  expect(await api.getBankLine({ id })).toMatchObject({
    status: "unmatched",
    unmatchedAmount: "30.00",
  });

  await matchLine(api, id, [toPart(await addInvoiceOf(api, "30"), "30")]);
  expect(await api.getBankLine({ id })).toMatchObject({ status: "matched" });
});

test("a fee taken from a credit does not leave the invoice short", async ({ api }) => {
  const invoiceId = await addInvoiceOf(api, "112");
  await addMatchedLine(api, { reference: "INV-0001", fees: "12" });
  expect(await getBalance(api, invoiceId)).toBe("0.00");
});

test("a debit refunds an invoice that was paid and then credited", async ({ api }) => {
  const invoiceId = await addInvoiceOf(api, "100");
  await addPayment(api, invoiceId, "100");
  await addCreditNote(api, invoiceId, [{ qty: 1 }]);

  await addMatchedLine(api, { reference: "INV-0001", amount: "-100" });

  expect(await getBalance(api, invoiceId)).toBe("0.00");
});

test("a typed payment is linked, not doubled, and outlives the match", async ({ api }) => {
  const invoiceId = await addInvoiceOf(api, "200");
  const paymentId = await addPayment(api, invoiceId, "100");
  const lineId = await addBankLine(api);

  await matchLine(api, lineId, [toPart(invoiceId, "100")]);
  expect(await listPayments(api)).toMatchObject([{ id: paymentId, bankLineId: lineId }]);

  await api.undoBankMatches({ lineIds: [lineId] });
  expect(await listPayments(api)).toMatchObject([{ id: paymentId, bankLineId: null }]);
});

test("a transfer is not taken for a cash payment of the same amount", async ({ api }) => {
  const invoiceId = await addInvoiceOf(api, "200");
  await addPayment(api, invoiceId, "100", { method: "cash" });
  await matchLine(api, await addBankLine(api), [toPart(invoiceId, "100")]);
  expect(await getBalance(api, invoiceId)).toBe("0.00");
});

test("a matched payment cannot be reversed", async ({ api }) => {
  await addInvoiceOf(api, "100");
  await addMatchedLine(api, { reference: "INV-0001" });
  const [{ id }] = await listPayments(api);
  await expect(api.reversePayment({ id })).rejects.toMatchObject({ code: "bank_matched" });
});

test.for([
  { title: "more than the line", amount: "100", paid: "101", code: "match_exceeds_line" },
  { title: "more than the invoice", amount: "900", paid: "501", code: "invalid_input" },
  { title: "an invoice with a debit", amount: "-100", paid: "100", code: "match_not_convertible" },
])("matching $title is refused", async ({ amount, paid, code }, { api }) => {
  const part = toPart(await addInvoiceOf(api, "500"), paid);
  const lineId = await addBankLine(api, { amount });
  await expect(matchLine(api, lineId, [part])).rejects.toMatchObject({ code });
});

test("two people who confirm the same line record one payment", async ({ api }) => {
  const parts = [toPart(await addInvoiceOf(api, "500"), "40")];
  const lines = [{ id: await addBankLine(api), version: 1, parts }];

  await Promise.allSettled([api.confirmBankMatches({ lines }), api.confirmBankMatches({ lines })]);

  expect(await listPayments(api)).toHaveLength(1);
});

test("certain matches are confirmed together or not at all", async ({ api }) => {
  await addInvoiceOf(api, "100");
  const secondId = await addInvoiceOf(api, "100");
  await addBankLine(api, { reference: "INV-0001" });
  await addBankLine(api, { reference: "INV-0002" });
  const lines = (await api.listCertainMatches({})).lines.map(acceptSuggestion);

  const paymentId = await addPayment(api, secondId, "1");
  await expect(api.confirmBankMatches({ lines })).rejects.toMatchObject({ code: "invalid_input" });
  expect(await api.getCashSummary({})).toMatchObject({ unmatchedLineCount: 2 });

  await api.reversePayment({ id: paymentId });
  await api.confirmBankMatches({ lines });
  expect(await api.getCashSummary({})).toMatchObject({ unmatchedLineCount: 0 });
});

test("a line set aside leaves the count, and stays in the cash figures", async ({ api }) => {
  await addBankLine(api, { amount: "70" });
  await addBankLine(api, { amount: "5", date: getDate(-30) });
  const lineIds = [await addBankLine(api, { amount: "-20" })];

  await api.setBankLinesAside({ lineIds, isSetAside: true });

  expect((await api.getDashboard({})).cash).toEqual({
    unmatchedLineCount: 2,
    totals: [{ currency: "EUR", balance: null, moneyIn: "70.00", moneyOut: "20.00" }],
  });
});

test("the dashboard hides the cash figures without the cash right", async ({ server, company }) => {
  const member = await server.addMember(company, ["sell"]);
  expect(await member.api.getDashboard({})).toMatchObject({ cash: HIDDEN });
});

test("an account is deleted with its lines only once none is matched", async ({ api }) => {
  await addInvoiceOf(api, "100");
  const lineIds = [await addMatchedLine(api, { reference: "INV-0001" })];
  const [{ id }] = await api.listBankAccounts({});
  await expect(api.deleteBankAccount({ id })).rejects.toMatchObject({
    code: "bank_account_in_use",
  });

  await api.undoBankMatches({ lineIds });
  await api.deleteBankAccount({ id });
  expect(await api.listBankLines({ filter: "all" })).toMatchObject({ items: [] });
});

test("a line overpays an invoice only when that is allowed", async ({ api }) => {
  const id = await addInvoiceOf(api, "90");
  const lineId = await addBankLine(api, { amount: "100" });
  await expect(matchLine(api, lineId, [toPart(id, "100")])).rejects.toMatchObject({
    fields: { "parts.0.amount": { code: "exceeds_balance" } },
  });

  await matchLine(api, lineId, [toPart(id, "100")], { allowsOverpayment: true });

  expect(await getBalance(api, id)).toBe("-10.00");
});
