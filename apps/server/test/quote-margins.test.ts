import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { addImport, addInvoice, addProduct, receiveAll } from "./support/builders";
import { addSale } from "./support/sales-builders";

test("a quote's margin follows the product's average cost", async ({ api }) => {
  const { id, productId } = await addSale(api, {}, { kind: "quote" });
  expect((await api.getSalesDoc({ id })).margin).toMatchObject({ amount: "60.00", pct: "60.0" });

  await receiveAll(api, await addImport(api, { lines: [{ productId, unitPrice: "6" }] }));

  expect(await api.getSalesDoc({ id })).toMatchObject({
    margin: { amount: "50.00" },
    lines: [{ margin: { amount: "50.00" } }],
  });
});

test("a quoted product that never had a cost stays out of the margin", async ({ api }) => {
  const id = await addInvoice(api, [{ productId: await addProduct(api), qty: 1 }], {
    kind: "quote",
  });
  expect((await api.getSalesDoc({ id })).margin).toMatchObject({
    amount: null,
    missingCostCount: 1,
  });
});

test("a converted quote leaves the margin to its invoice", async ({ api }) => {
  const { id } = await addSale(api, {}, { kind: "quote" });
  await api.convertQuote({ id: randomUUID(), quoteId: id });
  expect((await api.getSalesDoc({ id })).margin).toBeNull();
});
