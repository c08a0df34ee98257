import { expect } from "vitest";
import { test } from "./support/api-test";
import { addInvoiceOf } from "./support/bank-builders";
import { addProduct } from "./support/builders";
import { setLegalDetails } from "./support/sales-builders";
import { addCarriedInvoice } from "./support/spreadsheet-builders";

async function issueNumber(api) {
  return (await api.getSalesDoc({ id: await addInvoiceOf(api, "60") })).number;
}

function expectRefusal(api, nextNumber, code) {
  return expect(api.setNextInvoiceNumber({ nextNumber })).rejects.toMatchObject({
    fields: { nextNumber: { code } },
  });
}

test.for([
  ["FA/2027/099", "FA/2027/100"],
  ["9", "10"],
  ["F2027010153", "F2027010154"],
])("a series continues from %s to %s", async ([nextNumber, following], { api }) => {
  await api.setNextInvoiceNumber({ nextNumber });
  expect([await issueNumber(api), await issueNumber(api)]).toEqual([nextNumber, following]);
});

test.for(["FA-", "FA-000", "FA 12"])("%s is no next number", (nextNumber, { api }) =>
  expectRefusal(api, nextNumber, "invalid_next_number"),
);

test("the next number cannot run into a carried-over invoice", async ({ api }) => {
  await addCarriedInvoice(api, { number: "FA-141" });
  await expectRefusal(api, "FA-0100", "number_repeats");
});

test("an old series with the standard prefix is continued", async ({ api }) => {
  await addCarriedInvoice(api, { number: "INV-0057" });
  expect(await issueNumber(api)).toBe("INV-0058");
});

test.for([
  ["INV-0001", "number_repeats"],
  ["inv-1", "number_repeats"],
  ["INV-0003", "number_leaves_gap"],
  ["FA-0002", "number_leaves_gap"],
])("after an invoice, %s is refused as %s", async ([nextNumber, code], { api }) => {
  await issueNumber(api);
  await expectRefusal(api, nextNumber, code);
});

test("after an invoice, a new series may start at 1", async ({ api }) => {
  await issueNumber(api);
  await api.setNextInvoiceNumber({ nextNumber: "FA-2028-0001" });
  expect(await issueNumber(api)).toBe("FA-2028-0001");
});

test("the checklist follows the data", async ({ api }) => {
  await setLegalDetails(api);
  await addProduct(api);
  await addCarriedInvoice(api);

  expect(await api.getChecklist({})).toEqual({
    isDismissed: false,
    hasLegalDetails: true,
    recordCounts: { products: 1, suppliers: 0, stores: 1, prices: 0, invoices: 1 },
    nextInvoiceNumber: "INV-0001",
    isInvoiceNumberSet: false,
    hasIssuedInvoice: false,
    containerCount: 0,
  });
});
