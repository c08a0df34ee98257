import { HIDDEN, RIGHTS } from "@iom/core/permissions";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { listAllChanges, listPredicates } from "./support/audit-readers";
import { addBankLine, addInvoiceOf, matchLine } from "./support/bank-builders";
import {
  addContainer,
  addCost,
  addFile,
  addImport,
  addInvoice,
  addPayment,
  addStockedProduct,
  addSupplierCredit,
  addSupplierPayment,
} from "./support/builders";

const SECRET = "731";

/** Each writes SECRET in a record's history, where reading it needs every one of `rights`. */
const CASES = [
  {
    name: "an import's prices",
    rights: ["purchasePrices"],
    kind: "imports",
    addRecord: (api) =>
      addImport(api, { ref: "PI", lines: [{ pricedQty: "1", unitPrice: SECRET }] }),
  },
  {
    name: "the name of a priced document",
    rights: ["purchasePrices"],
    kind: "imports",
    async addRecord(api) {
      const name = `${SECRET}.pdf`;
      const proformaFileKey = await addFile(api, { name });
      return addImport(api, {
        ref: "PI",
        proformaFileKey,
        packingListFileKeys: [await addFile(api, { name })],
      });
    },
  },
  {
    name: "a supplier's last price",
    rights: ["purchasePrices"],
    kind: "suppliers",
    async addRecord(api) {
      const id = await addImport(api, { ref: "PI", lines: [{ unitPrice: SECRET }] });
      return (await api.getImport({ id })).supplierId;
    },
  },
  {
    name: "a supplier credit",
    rights: ["purchasePrices"],
    kind: "imports",
    async addRecord(api) {
      const id = await addImport(api, { ref: "PI", lines: [{ unitPrice: "10" }] });
      await addSupplierCredit(api, id, SECRET, { label: `Refund of ${SECRET}` });
      return id;
    },
  },
  {
    name: "a supplier payment",
    rights: ["purchasePrices", "cash"],
    kind: "imports",
    async addRecord(api) {
      const id = await addImport(api, { ref: "PI", lines: [{ unitPrice: "10" }] });
      await addSupplierPayment(api, id, SECRET);
      return id;
    },
  },
  {
    name: "a container's bill",
    rights: ["costs"],
    kind: "containers",
    async addRecord(api) {
      const id = await addContainer(api, []);
      await addCost(api, id, SECRET, { label: `Bill of ${SECRET}` });
      return id;
    },
  },
  {
    name: "a stock move's value",
    rights: ["purchasePrices", "costs"],
    kind: "products",
    addRecord: (api) => addStockedProduct(api, 1, SECRET),
  },
  {
    name: "an invoice line's cost",
    rights: ["purchasePrices", "costs"],
    kind: "sales_docs",
    addRecord: async (api) =>
      addInvoice(api, [{ productId: await addStockedProduct(api, 1, SECRET), qty: 1 }]),
  },
  {
    name: "an invoice's payment",
    rights: ["cash"],
    kind: "sales_docs",
    async addRecord(api) {
      const id = await addInvoiceOf(api, "1000");
      await addPayment(api, id, SECRET);
      return id;
    },
  },
  {
    name: "a price list's markup",
    rights: ["purchasePrices", "costs"],
    kind: "price_lists",
    async addRecord(api) {
      const [priceList] = (await api.listPriceLists({})).items;
      return (await api.updatePriceList({ ...priceList, markupPct: SECRET })).id;
    },
  },
  {
    name: "the part of a bank line that paid a bill",
    rights: ["costs"],
    kind: "bank_lines",
    async addRecord(api) {
      const targetId = await addCost(api, await addContainer(api, []), SECRET);
      const id = await addBankLine(api, { amount: "-1000" });
      await matchLine(api, id, [{ kind: "bill", targetId, amount: SECRET }]);
      return id;
    },
  },
];

/** Without the ids, whose digits are arbitrary. */
async function readHistoryText(api, record) {
  const history = [await api.listHistory(record), await listAllChanges(api, record)];
  return JSON.stringify(history, (key, value) => (["id", "at"].includes(key) ? undefined : value));
}

test.for(CASES)(
  "a history shows $name only with $rights",
  async (sample, { server, company, api }) => {
    const record = { kind: sample.kind, recordId: await sample.addRecord(api) };
    const secretPattern = new RegExp(`\\b${SECRET}\\b`);

    const allowed = await server.addMember(company, [...RIGHTS]);
    expect(await readHistoryText(allowed.api, record)).toMatch(secretPattern);
    for (const missing of sample.rights) {
      const member = await server.addMember(
        company,
        RIGHTS.filter((right) => right !== missing),
      );
      expect(await readHistoryText(member.api, record), missing).not.toMatch(secretPattern);
    }
  },
);

test("a hidden field reads the same whether or not it is set", async ({ server, company, api }) => {
  const member = await server.addMember(company, []);
  const [change] = await listAllChanges(member.api, {
    kind: "imports",
    recordId: await addImport(api),
  });
  expect(change.fields).toContainEqual({ label: "Deposit", before: null, after: HIDDEN });
});

test("an unreadable event does not count toward a page's limit", async ({
  server,
  company,
  api,
}) => {
  const recordId = await addContainer(api, [], { number: "MSKU1234565" });
  await addCost(api, recordId, "250");
  const member = await server.addMember(company, []);

  const page = await member.api.listHistory({ kind: "containers", recordId, limit: 1 });
  expect(listPredicates(page)).toEqual(["created the container MSKU1234565"]);
});

test("a bank line's history needs the right to open it", async ({ server, company, api }) => {
  const member = await server.addMember(company, []);
  const request = member.api.listHistory({ kind: "bank_lines", recordId: await addBankLine(api) });
  await expect(request).rejects.toMatchObject({ code: "forbidden" });
});

test("a record asked for under another kind keeps its rights", async ({ server, company, api }) => {
  const member = await server.addMember(company, []);
  const page = await member.api.listHistory({ kind: "products", recordId: await addBankLine(api) });
  expect(page).toEqual({ items: [], nextOffset: null });
});

test("the company's log is for owners", async ({ server, company }) => {
  const member = await server.addMember(company, [...RIGHTS]);
  await expect(member.api.listActivity({})).rejects.toMatchObject({ code: "forbidden" });
});
