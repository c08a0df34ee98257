import { expect } from "vitest";
import { test } from "./support/api-test";
import {
  addContainer,
  addCost,
  addCreditNote,
  addImport,
  addInvoice,
  addPayment,
  addProduct,
  receiveAll,
} from "./support/builders";
import { raceBehindLock } from "./support/race";
import { addSale, addTwoRateSale } from "./support/sales-builders";

async function receiveUnits(api, productId: string, qty: number, unitPrice: string) {
  const importId = await addImport(api, {
    lines: [{ productId, pricedQty: String(qty), unitPrice }],
  });
  const containerId = await addContainer(api, [importId]);
  await receiveAll(api, importId);
  return containerId;
}

test("worked example 4: two VAT rates, a credit note and a part payment", async ({ api }) => {
  const { invoiceId, creditNoteId } = await addTwoRateSale(api);
  await addPayment(api, invoiceId, "200.00");

  expect(await api.getSalesDoc({ id: creditNoteId })).toMatchObject({
    number: "CRN-0001",
    total: "77.43",
  });
  expect(await api.getSalesDoc({ id: invoiceId })).toMatchObject({
    netTotal: "323.37",
    vatGroups: [{ vat: "39.36" }, { vat: "6.96" }],
    total: "369.69",
    lines: [{ onHand: 100 - 24 }, { onHand: 100 - 18 }, { onHand: 100 - 30 + 7 }],
    settlement: { status: "part_paid", balance: "92.26" },
  });
});

test("no more units can be credited than are left", async ({ api }) => {
  const { id } = await addSale(api);
  await addCreditNote(api, id, [{ qty: 6, reason: "not_returned" }]);
  await expect(addCreditNote(api, id, [{ qty: 5 }])).rejects.toMatchObject({
    fields: { "lines.0.qty": { code: "exceeds_creditable_qty", params: { maximum: 4 } } },
  });
});

test("a line cannot be credited twice in one credit note", async ({ api }) => {
  const { lines, id } = await api.getSalesDoc(await addSale(api));
  const line = { invoiceLineId: lines[0].id, qty: 6 };
  await expect(
    api.issueCreditNote({ id: crypto.randomUUID(), invoiceId: id, lines: [line, line] }),
  ).rejects.toMatchObject({
    fields: { "lines.1.invoiceLineId": { code: "already_used" } },
  });
});

test("a price reduction cannot exceed what is left by a cent", async ({ api }) => {
  const { id } = await addSale(api);
  const reduction = { qty: 10, reason: "price_only", unitReduction: "10.001" };
  await expect(addCreditNote(api, id, [reduction])).rejects.toMatchObject({
    fields: { "lines.0.unitReduction": { code: "exceeds_creditable_amount" } },
  });
});

test("goods returned after a price reduction are credited at the reduced price", async ({
  api,
}) => {
  const sale = await addSale(api);
  await addCreditNote(api, sale.id, [{ qty: 10, reason: "price_only", unitReduction: "2" }]);
  const id = await addCreditNote(api, sale.id, [{ qty: 5 }]);
  expect(await api.getSalesDoc({ id })).toMatchObject({
    netTotal: "40.00",
    margin: { amount: "-20.00" },
    lines: [{ unitPrice: "8", onHand: 95 }],
  });
});

test("crediting an invoice one unit at a time gives back exactly its total", async ({ api }) => {
  const { id } = await addSale(api, { qty: 3, unitPrice: "0.335" });
  for (let count = 0; count < 3; count++) await addCreditNote(api, id, [{ qty: 1 }]);
  expect(await api.getSalesDoc({ id })).toMatchObject({
    settlement: { status: "credited", creditedTotal: "1.21", balance: "0.00" },
  });
});

test("of two credit notes racing for the same units, one is issued", async ({ server, api }) => {
  const { id } = await addSale(api);
  const creditSix = () => addCreditNote(api, id, [{ qty: 6 }]);
  const lockSql = `select from sales_docs where id = '${id}' for update`;
  const outcomes = await raceBehindLock(server, lockSql, [creditSix, creditSix]);
  expect(outcomes).toMatchObject([{ status: "fulfilled" }, { reason: { code: "invalid_input" } }]);
});

test("a draft cannot be credited", async ({ api }) => {
  const { id } = await addSale(api, {}, { shouldIssue: false });
  await expect(addCreditNote(api, id, [{ qty: 1 }])).rejects.toThrow("invalid_transition");
});

test("a return comes back at the sale's cost, not at today's average", async ({ api }) => {
  const { id, productId } = await addSale(api, { qty: 100 });
  await receiveUnits(api, productId, 10, "9");
  await addCreditNote(api, id, [{ qty: 10 }]);
  expect(await api.getProduct({ id: productId })).toMatchObject({ onHand: 20, unitCost: "6.5" });
});

test("a late bill revalues the returns with their sale, to the cent", async ({ api }) => {
  const productId = await addProduct(api);
  const containerId = await receiveUnits(api, productId, 3, "1");
  const id = await addInvoice(api, [{ productId, qty: 3 }]);
  for (let count = 0; count < 3; count++) await addCreditNote(api, id, [{ qty: 1 }]);

  await addCost(api, containerId, "1");

  const { items: moves } = await api.listStockMoves({ productId });
  expect(moves.map((move) => move.value)).toEqual(["1.33", "1.34", "1.33", "-4", "4"]);
});
