import { DAY_MS } from "@iom/core/dates";
import { describe, expect } from "vitest";
import { test } from "./support/api-test";
import { listAllChanges, listPredicates, toSentence } from "./support/audit-readers";
import { buildBankLine, connectBank, createTestBank } from "./support/bank-builders";
import {
  addContainer,
  addCost,
  addImport,
  addInvoice,
  addPayment,
  addProduct,
  addStockedProduct,
  addStore,
  addSupplier,
  getDate,
} from "./support/builders";
import { addSubmittedOrder } from "./support/order-builders";
import { addActiveRound, addDraftRound, buildStopReport } from "./support/round-builders";
import { editProduct } from "./support/stock-builders";

async function getLatestEvent(api, query = {}) {
  return (await api.listActivity({ ...query, limit: 1 })).items[0];
}

describe("sentences", () => {
  test("an edit gives its author, its record and both values", async ({ api, company }) => {
    const id = await addProduct(api, { name: "Mug 33 cl", threshold: 20 });
    await editProduct(api, id, { threshold: 48 });

    const event = await getLatestEvent(api);
    expect(toSentence(event)).toBe(`${company.email} changed the product Mug 33 cl`);
    expect(event.preview.fields).toEqual([{ label: "Alert threshold", before: "20", after: "48" }]);
    expect(event.link).toMatchObject({ kind: "products", recordId: id });
  });

  test("French merges the preposition with the article", async ({ api }) => {
    await addCost(api, await addContainer(api, []), "250");
    const { predicate } = await getLatestEvent(api, { language: "fr" });
    expect(predicate).toBe("a ajouté des frais au conteneur");
  });

  test("an invoice with its lines and stock moves is one event", async ({ api }) => {
    const lines = [];
    for (const name of ["Mug", "Bowl"]) {
      lines.push({ productId: await addStockedProduct(api, 10, "1", { name }), qty: 2 });
    }
    await addInvoice(api, lines);

    const page = await api.listActivity({ limit: 2 });
    const { items } = await api.listActivityChanges({ eventId: page.items[0].id });
    expect(listPredicates(page)).toEqual([
      "issued the invoice INV-0001",
      "created the store Corner Shop",
    ]);
    expect(items.map(({ title, name }) => `${title}: ${name}`).sort()).toEqual([
      "Invoice: INV-0001",
      "Numbering: Invoices",
      "Sales line: Bowl",
      "Sales line: Mug",
      "Stock movement: Bowl",
      "Stock movement: Mug",
    ]);
  });

  test("an amount keeps the digits that a float would lose", async ({ api }) => {
    await addProduct(api, { basePrice: "9999999999.999999" });
    const { preview } = await getLatestEvent(api);
    expect(preview.fields.map((field) => field.after)).toContain("€9,999,999,999.999999");
  });

  test("an amount keeps the currency that it had then", async ({ api }) => {
    const containerId = await addContainer(api, []);
    const id = await addCost(api, containerId, "100");
    const bill = { id, containerId, type: "freight", billedOn: getDate() };
    await api.updateCostEntry({ ...bill, version: 1, amount: "200", currency: "EUR" });
    await api.updateCostEntry({
      ...bill,
      version: 2,
      amount: "300",
      currency: "GBP",
      fxRate: "1.2",
    });

    const { items } = await api.listActivity({ limit: 2 });
    expect(items.map(({ preview }) => preview.fields[0])).toMatchObject([
      { before: "€200.00", after: "£300.00" },
      { before: "€100.00", after: "€200.00" },
    ]);
  });

  test("a deleted record keeps its name and loses its link", async ({ api }) => {
    const { id } = await addDraftRound(api);
    await api.deleteRound({ id });

    const event = await getLatestEvent(api, { kind: "rounds", action: "create" });
    expect(event).toMatchObject({ recordName: expect.stringMatching(/^no\. 1 of \d/), link: null });
  });
});

describe("actors", () => {
  test("a store's link writes under the store's name", async ({ api }) => {
    const { id } = await addSubmittedOrder(api);
    const { number } = await api.getOrder({ id });
    const { items } = await api.listActivity({ actor: "store" });
    expect(items.map(toSentence)).toEqual([`The store Corner Shop sent the order ${number}`]);
  });

  test("a driver's link writes under its round", async ({ api }) => {
    await api.endStop(buildStopReport(await addActiveRound(api), 0));
    expect(await getLatestEvent(api, { actor: "driver", language: "fr" })).toMatchObject({
      actor: "Le livreur de la tournée 1",
      predicate: "a terminé un arrêt de la tournée",
    });
  });

  test("a job writes under its own name", async ({ server, api }) => {
    await connectBank(server, api, createTestBank([buildBankLine({ counterparty: "Dupont" })]));
    const event = await getLatestEvent(api, { actor: "bank_sync", kind: "bank_lines" });
    expect(toSentence(event)).toBe("The bank sync imported the bank line Dupont");
  });
});

describe("filters", () => {
  test("by member", async ({ server, company, api }) => {
    const member = await server.addMember(company, []);
    await addSupplier(member.api, { name: "Theirs" });
    await addSupplier(api, { name: "Mine" });

    const { actors } = await api.getActivityOptions({});
    const actor = actors.find(({ label }) => label === member.email).value;
    expect(listPredicates(await api.listActivity({ actor }))).toEqual([
      "created the supplier Theirs",
      `accepted the invitation sent to ${member.email}`,
    ]);
  });

  test("by kind and action", async ({ api }) => {
    await editProduct(api, await addProduct(api), { threshold: 5 });
    await addStore(api);
    const page = await api.listActivity({ kind: "products", action: "create" });
    expect(listPredicates(page)).toEqual(["created the product Mug"]);
  });

  test("by days of the company's time zone", async ({ api, clock }) => {
    const day = getDate(3);
    for (const [name, dayOffset] of [
      ["Before", -1],
      ["Within", 0],
      ["After", 1],
    ]) {
      // Half past 23 in UTC is already the next day in Paris.
      clock.offsetMs = Date.parse(`${getDate(2)}T23:30Z`) + dayOffset * DAY_MS - Date.now();
      await addProduct(api, { name });
    }
    const page = await api.listActivity({ from: day, to: day });
    expect(listPredicates(page)).toEqual(["created the product Within"]);
  });

  test("a record is found by a part of its name", async ({ api }) => {
    const id = await addProduct(api, { name: "Théière" });
    await addProduct(api);
    const { items } = await api.listActivityRecords({ kind: "products", search: "theie" });
    expect(items).toEqual([{ id, name: "Théière" }]);
  });

  test("a write between two pages neither repeats nor skips an event", async ({ api }) => {
    for (const name of ["A", "B", "C"]) await addProduct(api, { name });
    const first = await api.listActivity({ kind: "products", limit: 2 });
    await addProduct(api, { name: "D" });

    const second = await api.listActivity({ kind: "products", offset: first.nextOffset });
    expect([...first.items, ...second.items].map((event) => event.recordName)).toEqual([
      "C",
      "B",
      "A",
    ]);
    expect(second.nextOffset).toBeNull();
  });
});

describe("histories", () => {
  test("a product's tells which invoice moved its stock", async ({ api }) => {
    const productId = await addStockedProduct(api, 10);
    const otherId = await addStockedProduct(api, 10);
    await addInvoice(api, [
      { productId: otherId, qty: 1 },
      { productId, qty: 4 },
    ]);

    const [event] = (await api.listHistory({ kind: "products", recordId: productId })).items;
    expect(event.predicate).toBe("issued the invoice");
    expect(event.preview.fields).toContainEqual({ label: "Quantity", before: null, after: "-4" });
  });

  test("an invoice's includes its payments and their reversal", async ({ api }) => {
    const recordId = await addInvoice(api, [{ description: "Delivery", qty: 1, vatPct: "0" }]);
    await api.reversePayment({ id: await addPayment(api, recordId, "2") });

    expect(listPredicates(await api.listHistory({ kind: "sales_docs", recordId }))).toEqual([
      "reversed a payment of the store Corner Shop",
      "recorded a payment of the store Corner Shop",
      "issued the invoice INV-0001",
    ]);
  });

  test("a container's includes the goods that left it for another", async ({ api }) => {
    const importId = await addImport(api);
    const recordId = await addContainer(api, [importId], { number: "MSKU1234565" });
    await addContainer(api, [importId], { number: "CSQU3054383" });

    const [change] = await listAllChanges(api, { kind: "containers", recordId });
    expect(change.fields).toEqual([
      { label: "Container", before: "MSKU1234565", after: "CSQU3054383" },
    ]);
  });

  test("saving a draft shows only the line that differs", async ({ api }) => {
    const storeId = await addStore(api);
    const line = { qty: 1, unitPrice: "5", vatPct: "0" };
    const lines = [
      { ...line, description: "Delivery" },
      { ...line, description: "Palet" },
    ];
    const id = await addInvoice(api, lines, { storeId, shouldIssue: false });
    lines[1].description = "Pallet";
    await api.updateSalesDoc({ id, version: 1, storeId, lines });

    const { items } = await api.listActivityChanges({ eventId: (await getLatestEvent(api)).id });
    expect(items).toMatchObject([
      { action: "update", fields: [{ before: "Palet", after: "Pallet" }] },
    ]);
  });

  test("a change to a draft's last line is listed, however many lines precede it", async ({
    api,
  }) => {
    const storeId = await addStore(api);
    const lines = Array.from({ length: 8 }, () => ({
      description: "Box",
      qty: 1,
      unitPrice: "5",
      vatPct: "0",
    }));
    const id = await addInvoice(api, lines, { storeId, shouldIssue: false });
    lines[7].description = "Crate";
    await api.updateSalesDoc({ id, version: 1, storeId, lines });

    expect((await getLatestEvent(api)).preview.fields).toMatchObject([{ after: "Crate" }]);
  });
});
