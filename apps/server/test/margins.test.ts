import { DAY_MS, getMonthStart } from "@iom/core/dates";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { addCreditNote, addInvoice, addStockedProduct, getDate } from "./support/builders";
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
  clock.offsetMs = 40 * DAY_MS;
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
