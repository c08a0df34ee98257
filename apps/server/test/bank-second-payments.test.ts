import { expect } from "vitest";
import { test } from "./support/api-test";
import { addBankLine, addInvoiceOf, addMatchedLine, matchLine } from "./support/bank-builders";

/** An invoice of 100 that one line has paid, and a second line like the first. */
async function addSecondPayment(api) {
  const id = await addInvoiceOf(api, "100");
  await addMatchedLine(api, { reference: "INV-0001" });
  const lineId = await addBankLine(api, { reference: "INV-0001" });
  return { id, lineId, parts: [{ kind: "invoice", targetId: id, amount: "100" }] };
}

async function getBalance(api, id: string) {
  return (await api.getSalesDoc({ id })).settlement.balance;
}

test.for([
  { search: "INV-0001", expected: [{ label: "INV-0001", balance: "0.00" }] },
  { search: "corner", expected: [{ label: "INV-0001", balance: "0.00" }] },
  { search: "", expected: [] },
])("searching $search for a second payment", async ({ search, expected }, { api }) => {
  const { lineId } = await addSecondPayment(api);
  expect((await api.listMatchTargets({ lineId, search })).items).toMatchObject(expected);
});

test("a debit is not offered a paid invoice", async ({ api }) => {
  await addSecondPayment(api);
  const lineId = await addBankLine(api, { amount: "-100" });
  expect((await api.listMatchTargets({ lineId, search: "INV-0001" })).items).toEqual([]);
});

test("a second payment of a paid invoice is owed to the store", async ({ api }) => {
  const { id, lineId, parts } = await addSecondPayment(api);
  await matchLine(api, lineId, parts, { allowsPaidInvoices: true });
  expect(await getBalance(api, id)).toBe("-100.00");
});

test("undoing a second payment leaves its invoice paid", async ({ api }) => {
  const { id, lineId, parts } = await addSecondPayment(api);
  await matchLine(api, lineId, parts, { allowsPaidInvoices: true });
  await api.undoBankMatches({ lineIds: [lineId] });
  expect(await getBalance(api, id)).toBe("0.00");
});

test("allowing an overpayment does not allow an invoice paid meanwhile", async ({ api }) => {
  const { lineId, parts } = await addSecondPayment(api);
  await expect(matchLine(api, lineId, parts, { allowsOverpayment: true })).rejects.toMatchObject({
    fields: { "parts.0.amount": { code: "exceeds_balance" } },
  });
});
