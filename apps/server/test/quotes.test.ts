import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { getDate } from "./support/builders";
import { addSale } from "./support/sales-builders";

function addQuote(api, line = {}) {
  return addSale(api, line, { kind: "quote" });
}

function convertQuote(api, quoteId: string) {
  return api.convertQuote({ id: randomUUID(), quoteId });
}

test("a quote has its own numbers and moves no stock, whatever its quantity", async ({ api }) => {
  const { id } = await addQuote(api, { qty: 500 });
  expect(await api.getSalesDoc({ id })).toMatchObject({
    number: "QUO-0001",
    dueOn: getDate(30),
    lines: [{ onHand: 100 }],
  });
});

test("a quote becomes an invoice at its own prices", async ({ api }) => {
  const quote = await addQuote(api, { unitPrice: "7.123456", discountPct: "5" });
  const { id } = await api.issueSalesDoc(await convertQuote(api, quote.id));
  expect(await api.getSalesDoc({ id })).toMatchObject({
    number: "INV-0001",
    netTotal: "67.67",
    lines: [{ unitPrice: "7.123456", discountPct: "5", onHand: 90 }],
    relatedDocs: [{ number: "QUO-0001", status: "accepted", isConverted: true }],
  });
});

test("a quote converts once, however many ask at the same time", async ({ api }) => {
  const { id } = await addQuote(api);
  const outcomes = await Promise.allSettled([1, 2, 3].map(() => convertQuote(api, id)));
  const refusals = outcomes.flatMap((outcome) => outcome.reason?.code ?? []);
  expect(refusals).toEqual(["quote_converted", "quote_converted"]);
});

test("discarding the draft invoice frees its quote", async ({ api }) => {
  const { id } = await addQuote(api);
  await api.voidSalesDoc(await convertQuote(api, id));
  await convertQuote(api, id);
  expect((await api.listSalesDocs({})).items).toMatchObject([{ status: "draft" }]);
});

test("a declined quote stays listed and does not convert", async ({ api }) => {
  const { id } = await addQuote(api);
  await api.voidSalesDoc({ id });
  await expect(convertQuote(api, id)).rejects.toMatchObject({ code: "invalid_transition" });
  expect((await api.listSalesDocs({ kind: "quote" })).items).toMatchObject([{ status: "void" }]);
});
