import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { PendingWrites } from "../../src/data/pending-writes";

const COMPANY = { id: "company", baseCurrency: "EUR", defaultVatPct: "20", timeZone: "UTC" };
const STORE = { id: "1", version: 3, name: "Old", city: "Paris" };
const RENAMING = { endpointName: "updateStore", input: { id: "1", version: 3, name: "New" } };
const CREATION = { endpointName: "createStore", input: { id: "2", name: "Épicerie" } };

function applyEntries(entries, name: string, input, data?) {
  const context = { company: COMPANY, findRecord: () => undefined };
  return new PendingWrites(entries, context).applyTo({ name, input }, data);
}

test("successive edits are laid over a record in order", () => {
  const moving = { ...RENAMING, input: { id: "1", version: 4, city: "Lyon" } };
  expect(applyEntries([RENAMING, moving], "getStore", { id: "1" }, STORE)).toEqual({
    id: "1",
    version: 5,
    name: "New",
    city: "Lyon",
    isUnsent: true,
  });
});

test("an edit is laid over its own row of a page", () => {
  const page = { items: [STORE, { id: "2", name: "Other" }] };
  expect(applyEntries([RENAMING], "listStores", {}, page).items).toMatchObject([
    { name: "New" },
    { name: "Other" },
  ]);
});

test("a parked edit still shows, with its own version and not the colleague's", () => {
  const parked = { ...RENAMING, refusal: { code: "version_conflict" } };
  const theirs = { ...STORE, version: 7, name: "Theirs" };
  expect(applyEntries([parked], "getStore", { id: "1" }, theirs)).toMatchObject({
    name: "New",
    version: 4,
  });
});

test("a new record has a page", () => {
  expect(applyEntries([CREATION], "getStore", { id: "2" })).toMatchObject({
    name: "Épicerie",
    version: 1,
    isUnsent: true,
  });
});

test.each([
  [{}, 1],
  [{ search: "epic" }, 1],
  [{ search: "bazar" }, 0],
  [{ filter: "archived" }, 0],
])("a list with %o has %i new record", (input, expectedCount) => {
  const { items } = applyEntries([CREATION], "listStores", input, { items: [] });
  expect(items).toHaveLength(expectedCount);
});

test("a supplier that an unsent import creates can be chosen for the next one", () => {
  const input = { id: "import", supplierId: "3", newSupplier: { name: "Yiwu" } };
  const entries = [{ endpointName: "createImport", input }];
  expect(applyEntries(entries, "getSupplierDirectory", {}, [])).toMatchObject([
    { id: "3", name: "Yiwu", accounts: [] },
  ]);
});

test("an unsent quote is listed with its totals", () => {
  const lines = [{ description: "Delivery", qty: 3, unitPrice: "3.335" }];
  const input = { id: "4", kind: "quote", storeId: randomUUID(), lines };
  const entries = [{ endpointName: "createSalesDoc", input }];
  const { items } = applyEntries(entries, "listSalesDocs", { kind: "quote" }, { items: [] });
  expect(items).toMatchObject([{ netTotal: "10.01", total: "12.01" }]);
});

test("a draft's edit is not laid over the invoice that a colleague has issued", () => {
  const entries = [{ endpointName: "updateSalesDoc", input: { id: "4", version: 1, lines: [] } }];
  const invoice = { id: "4", version: 2, status: "sent", total: "12.00" };
  expect(applyEntries(entries, "getSalesDoc", { id: "4" }, invoice)).toEqual(invoice);
});
