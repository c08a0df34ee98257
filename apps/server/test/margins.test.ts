import { getMonthStart } from "@iom/core/dates";
import { expect } from "vitest";
import { test } from "./support/api-test";
import {
  addContainer,
  addCost,
  addCreditNote,
  addImport,
  addInvoice,
  addProduct,
  addStockedProduct,
  getDate,
  receiveFirstLot,
  TIME_ZONE,
} from "./support/builders";
import { addSale } from "./support/sales-builders";

async function listMargins(api, groupBy: string) {
  return (await api.listMargins({ groupBy, from: getDate(-100), to: getDate(100) })).items;
}

test.for(["month", "product", "family", "store"])(
  "the margin by %s is net of returns and of damaged goods",
  async (groupBy, { api }) => {
    const { id } = await addSale(api);
    await addCreditNote(api, id, [{ qty: 2 }]);
    await addCreditNote(api, id, [{ qty: 1, reason: "not_returned" }]);
    // 7 units are paid at 10.00, and 8 have left the stock at 4.00.
    expect(await listMargins(api, groupBy)).toMatchObject([
      { net: "70.00", margin: "38.00", marginPct: "54.3" },
    ]);
  },
);

test("families come largest margin first, without charges, quotes or drafts", async ({ api }) => {
  const lines = [
    { productId: await addStockedProduct(api, 10, "1", { family: "Cups" }), qty: 2 },
    { productId: await addStockedProduct(api, 10, "1", { family: "Pans" }), qty: 3 },
    { description: "Delivery", qty: 1 },
  ];
  await addInvoice(api, lines);
  await addInvoice(api, lines, { kind: "quote" });
  await addInvoice(api, lines, { shouldIssue: false });
  expect(await listMargins(api, "family")).toMatchObject([
    { name: "Pans", margin: "3.00" },
    { name: "Cups", margin: "2.00" },
  ]);
});

test("a credit note counts in its own month", async ({ api, clock }) => {
  const { id } = await addSale(api);
  clock.moveToDay(40, TIME_ZONE);
  const creditNote = await api.getSalesDoc({ id: await addCreditNote(api, id, [{ qty: 1 }]) });
  expect(await listMargins(api, "month")).toMatchObject([
    { id: getMonthStart(getDate()), margin: "60.00" },
    { id: getMonthStart(creditNote.issuedOn), margin: "-6.00" },
  ]);
});

test("a sale whose cost is missing stays out of the margin, with its credit notes", async ({
  server,
  api,
}) => {
  const { id, storeId } = await addSale(api);
  await server.query("update stock_moves set value = null where ref_id = $1", [id]);
  await addCreditNote(api, id, [{ qty: 1, reason: "not_returned" }]);
  await addSale(api, {}, { storeId });

  expect(await listMargins(api, "store")).toMatchObject([
    { net: "190.00", margin: "60.00", marginPct: "60.0", uncostedNet: "90.00" },
  ]);
  expect(await listMargins(api, "product")).toMatchObject([{ margin: "60.00" }, { margin: null }]);
});

test("a document of charges alone makes no group", async ({ api }) => {
  await addInvoice(api, [{ description: "Delivery", qty: 1 }]);
  expect(await listMargins(api, "store")).toEqual([]);
});

/** 100 units at 2.00 with 50.00 of freight. Returns a function that receives some of them. */
async function addLot(api) {
  const productId = await addProduct(api);
  const packing = { unitsPerCarton: 10, cartonCm3: 1000 };
  const lines = [{ productId, pricedQty: "100", unitPrice: "2", ...packing }];
  const importId = await addImport(api, { lines });
  await addCost(api, await addContainer(api, [importId]), "50");
  return (quantities) => receiveFirstLot(api, importId, quantities);
}

test.for(["month", "product", "family"])(
  "the margin by %s bears the landed cost of a lot that was lost entirely",
  async (groupBy, { api }) => {
    const receiveLot = await addLot(api);
    await receiveLot({ damagedQty: 40, missingQty: 60 });
    expect(await listMargins(api, groupBy)).toMatchObject([
      { net: "0.00", loss: "250.00", margin: "-250.00", marginPct: null },
    ]);
  },
);

test("a lost lot lowers its month's margin, and no store's", async ({ api }) => {
  await addSale(api);
  const receiveLot = await addLot(api);
  await receiveLot({ missingQty: 100 });

  expect(await listMargins(api, "month")).toMatchObject([{ net: "100.00", margin: "-190.00" }]);
  expect(await listMargins(api, "store")).toMatchObject([{ margin: "60.00", loss: "0.00" }]);
});

test("a lot is lost in the month of the receipt that closes it", async ({ api, clock }) => {
  const receiveLot = await addLot(api);
  await receiveLot({ missingQty: 30 });
  expect(await listMargins(api, "month")).toEqual([]);

  clock.moveToDay(40, TIME_ZONE);
  await receiveLot({ missingQty: 70 });
  expect(await listMargins(api, "month")).toMatchObject([
    { id: getMonthStart(getDate(40)), loss: "250.00" },
  ]);
});

test("a lot with one good unit is no loss, since that unit bears its cost", async ({ api }) => {
  const receiveLot = await addLot(api);
  await receiveLot({ missingQty: 99 });
  await receiveLot({ goodQty: 1 });
  expect(await listMargins(api, "product")).toEqual([]);
});
