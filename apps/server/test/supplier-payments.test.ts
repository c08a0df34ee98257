import { randomUUID } from "node:crypto";
import { HIDDEN } from "@iom/core/permissions";
import { describe, expect } from "vitest";
import { test } from "./support/api-test";
import {
  addImport,
  addProduct,
  addSupplierCredit,
  addSupplierPayment,
  getDate,
  receiveAll,
} from "./support/builders";

describe("5,900 units at USD 3.125, with 2,150.00 of other costs", () => {
  async function payDeposit(api) {
    await api.setRate({ currency: "USD", date: getDate(), rate: "0.93" });
    const productId = await addProduct(api);
    const lines = [{ productId, pricedQty: "5900", unitPrice: "3.125" }];
    const id = await addImport(api, { currency: "USD", depositPct: "30", lines });
    await api.createCostEntry({
      id: randomUUID(),
      importId: id,
      type: "other",
      amount: "2150",
      currency: "EUR",
      billedOn: getDate(),
    });
    await addSupplierPayment(api, id, "5531.25", { baseAmount: "5056.67", fee: "28.50" });
    return { id, productId };
  }

  function payBalance(api, id) {
    return addSupplierPayment(api, id, "12906.25", { baseAmount: "12115.10", fee: "41.20" });
  }

  test("the deposit leaves the balance due", async ({ api }) => {
    const { id } = await payDeposit(api);
    expect(await api.getImportBalance({ id })).toMatchObject({
      deposit: "5531.25",
      depositDue: "0.00",
      balance: "12906.25",
    });
  });

  test("the landed total is estimated after the deposit", async ({ api }) => {
    const { id } = await payDeposit(api);
    expect(await api.getImportCostSheet({ id })).toMatchObject({
      total: "19237.98",
      isEstimated: true,
    });
  });

  test("the balance makes the rate and the cost final", async ({ api }) => {
    const { id } = await payDeposit(api);
    await payBalance(api, id);

    const sheet = await api.getImportCostSheet({ id });

    expect(sheet).toMatchObject({
      total: "19391.47",
      isEstimated: false,
      lines: [{ unitCost: "3.286690" }],
    });
    expect(Number(sheet.orders[0].rate).toFixed(6)).toBe("0.931350");
  });

  test("a balance paid after the receipt revalues the stock", async ({ api }) => {
    const { id, productId } = await payDeposit(api);
    await receiveAll(api, id);
    await payBalance(api, id);
    expect(await api.getProduct({ id: productId })).toMatchObject({ stockValue: "19391.47" });
  });

  test("deleting a payment restores every figure", async ({ api }) => {
    const { id, productId } = await payDeposit(api);
    await receiveAll(api, id);
    const readFigures = () =>
      Promise.all([
        api.getImportCostSheet({ id }),
        api.getImportBalance({ id }),
        api.getProduct({ id: productId }),
      ]);
    const before = await readFigures();

    await api.deleteSupplierPayment({ id: await payBalance(api, id) });

    expect(await readFigures()).toEqual(before);
  });
});

test("USD 10,000, less a credit of 1,000, settled at 0.90, costs 8,100", async ({ api }) => {
  const id = await addImport(api, { currency: "USD", lines: [{ unitPrice: "100" }] });
  await addSupplierCredit(api, id, "1000");
  await addSupplierPayment(api, id, "9000", { baseAmount: "8100" });
  expect(await api.getImportCostSheet({ id })).toMatchObject({
    total: "8100.00",
    isEstimated: false,
    orders: [{ rate: "0.9" }],
  });
});

test("a payment without its base amount settles the balance and leaves the rate estimated", async ({
  api,
}) => {
  const id = await addImport(api, { currency: "USD" });
  await addSupplierPayment(api, id, "100");
  expect(await api.getImportBalance({ id })).toMatchObject({ balance: "0.00" });
  expect(await api.getImportCostSheet({ id })).toMatchObject({ isEstimated: true });
});

describe("a transfer's fee", () => {
  async function payWithFee(api) {
    const id = await addImport(api);
    const paymentId = await addSupplierPayment(api, id, "30", { fee: "10" });
    return {
      listEntries: async () => (await api.getImportCostSheet({ id })).entries,
      changeFee: (fee) =>
        api.updateSupplierPayment({
          id: paymentId,
          version: 1,
          amount: "30",
          paidOn: getDate(),
          fee,
        }),
    };
  }

  test("stays one cost entry when it changes", async ({ api }) => {
    const { listEntries, changeFee } = await payWithFee(api);
    await changeFee("12.5");
    expect(await listEntries()).toMatchObject([{ type: "bank_fee", cost: "12.50" }]);
  });

  test.for([null, "0"])("leaves no cost entry when it becomes %s", async (fee, { api }) => {
    const { listEntries, changeFee } = await payWithFee(api);
    await changeFee(fee);
    expect(await listEntries()).toEqual([]);
  });

  test("cannot be deleted apart from its payment", async ({ api }) => {
    const [{ id }] = await (await payWithFee(api)).listEntries();
    await expect(api.deleteCostEntry({ id })).rejects.toMatchObject({
      code: "fee_belongs_to_payment",
    });
  });
});

test.for([
  ["29.99", "quoted"],
  ["30", "deposit_paid"],
])("paying %s of a deposit of 30 leaves the import %s", async ([amount, status], { api }) => {
  const id = await addImport(api, { depositPct: "30" });
  await addSupplierPayment(api, id, amount);
  expect(await api.getImport({ id })).toMatchObject({ status });
});

test("deleting the deposit returns the import to quoted", async ({ api }) => {
  const id = await addImport(api, { depositPct: "30" });
  await api.deleteSupplierPayment({ id: await addSupplierPayment(api, id, "30") });
  expect(await api.getImport({ id })).toMatchObject({
    status: "quoted",
    stages: [{ status: "quoted" }],
  });
});

test("a payment in fractions of a cent is refused", async ({ api }) => {
  await expect(addSupplierPayment(api, await addImport(api), "10.005")).rejects.toMatchObject({
    fields: { amount: { code: "too_many_decimals" } },
  });
});

describe("a supplier credit", () => {
  async function addTwoLines(api) {
    const id = await addImport(api, { lines: [{}, { description: "Bowl" }] });
    return { id, importLineId: (await api.getImport({ id })).lines[0].id };
  }

  test("cannot exceed its line", async ({ api }) => {
    const { id, importLineId } = await addTwoLines(api);
    await expect(addSupplierCredit(api, id, "100.01", { importLineId })).rejects.toMatchObject({
      fields: { amount: { code: "credit_exceeds_goods" } },
    });
  });

  test("cannot cite a line of another import", async ({ api }) => {
    const { importLineId } = await addTwoLines(api);
    await expect(
      addSupplierCredit(api, await addImport(api), "1", { importLineId }),
    ).rejects.toMatchObject({ code: "invalid_reference" });
  });

  test("on the whole order skips a line already credited in full", async ({ api }) => {
    const { id, importLineId } = await addTwoLines(api);
    await addSupplierCredit(api, id, "100", { importLineId });
    await addSupplierCredit(api, id, "10");
    expect((await api.getImportCostSheet({ id })).lines).toMatchObject([
      { goods: "0.00" },
      { goods: "90.00" },
    ]);
  });
});

test.for([
  { rights: ["cash"], deposit: HIDDEN, balance: HIDDEN, payments: HIDDEN },
  { rights: ["purchasePrices"], deposit: "30.00", balance: HIDDEN, payments: HIDDEN },
  { rights: ["cash", "purchasePrices"], deposit: "30.00", balance: "100.00", payments: [] },
])(
  "a member with rights $rights reads the balance as $balance",
  async ({ rights, ...expected }, { server, company, api }) => {
    const id = await addImport(api, { depositPct: "30" });
    const member = await server.addMember(company, rights);
    expect(await member.api.getImportBalance({ id })).toMatchObject(expected);
  },
);
