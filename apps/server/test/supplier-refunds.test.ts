import { describe, expect } from "vitest";
import { test } from "./support/api-test";
import { addBankLine, addMatchedLine, matchLine } from "./support/bank-builders";
import {
  addImport,
  addProduct,
  addSupplierCredit,
  addSupplierPayment,
  getDate,
  receiveAll,
} from "./support/builders";
import { addDraft, addPayableImport } from "./support/draft-builders";

const REFUND_LINE = {
  reference: "REFUND PI-88",
  amount: "880",
  foreignAmount: "1000",
  foreignCurrency: "USD",
};

/** USD 10,000 paid at 0.90 and received, then a credit of 1,000: the goods cost 8,100. */
async function addOverpaidImport(api) {
  await api.setRate({ currency: "USD", date: getDate(), rate: "0.93" });
  const productId = await addProduct(api);
  const lines = [{ productId, pricedQty: "1000", unitPrice: "10" }];
  const id = await addImport(api, { ref: "PI-88", currency: "USD", lines });
  const paymentId = await addSupplierPayment(api, id, "10000", { baseAmount: "9000" });
  await receiveAll(api, id);
  await addSupplierCredit(api, id, "1000");
  return { id, productId, paymentId };
}

async function readFigures(api, { id, productId }) {
  const { balance, payments } = await api.getImportBalance({ id });
  const { stockValue } = await api.getProduct({ id: productId });
  return { balance, stockValue, amounts: payments.map((payment) => payment.amount) };
}

describe("a typed refund", () => {
  test("settles the import, which then costs what really left the bank", async ({ api }) => {
    const order = await addOverpaidImport(api);
    await addSupplierPayment(api, order.id, "-1000", { baseAmount: "-880" });
    expect(await readFigures(api, order)).toMatchObject({ balance: "0.00", stockValue: "8120" });
  });

  test.for([
    ["-10000.01", null, { code: "refund_exceeds_payments" }],
    ["-1000", "-9000", { code: "refund_exceeds_payments" }],
    ["-1000", "880", { fields: { baseAmount: { code: "not_positive" } } }],
    ["0", null, { fields: { amount: { code: "not_positive" } } }],
  ])("of USD %s for EUR %s is refused", async ([amount, baseAmount, expected], { api }) => {
    const { id } = await addOverpaidImport(api);
    await expect(addSupplierPayment(api, id, amount, { baseAmount })).rejects.toMatchObject(
      expected,
    );
  });

  test("keeps the payment that it refunds from being deleted", async ({ api }) => {
    const { id, paymentId } = await addOverpaidImport(api);
    await addSupplierPayment(api, id, "-1000");
    await expect(api.deleteSupplierPayment({ id: paymentId })).rejects.toMatchObject({
      code: "refund_exceeds_payments",
    });
  });

  test("leaves a paid draft paid", async ({ api }) => {
    const importId = await addPayableImport(api);
    const id = await addDraft(api, importId);
    await addSupplierPayment(api, importId, "30");
    await addSupplierPayment(api, importId, "-10");
    expect(await api.getPaymentDraft({ id })).toMatchObject({ status: "paid" });
  });
});

describe("a refund's bank line", () => {
  test("is suggested for the overpaid import, and records the refund", async ({ api }) => {
    const order = await addOverpaidImport(api);
    await addMatchedLine(api, REFUND_LINE);
    expect(await readFigures(api, order)).toEqual({
      balance: "0.00",
      stockValue: "8120",
      amounts: ["10000", "-1000.00"],
    });
  });

  test("restores the figures when its match is undone", async ({ api }) => {
    const order = await addOverpaidImport(api);
    const before = await readFigures(api, order);
    await api.undoBankMatches({ lineIds: [await addMatchedLine(api, REFUND_LINE)] });
    expect(await readFigures(api, order)).toEqual(before);
  });

  test("links a typed refund, and gives it the bank's amount", async ({ api }) => {
    const order = await addOverpaidImport(api);
    await addSupplierPayment(api, order.id, "-1000");
    await addMatchedLine(api, REFUND_LINE);
    expect(await readFigures(api, order)).toMatchObject({
      stockValue: "8120",
      amounts: ["10000", "-1000.00"],
    });
  });

  test("cannot take more than was overpaid", async ({ api }) => {
    const { id } = await addOverpaidImport(api);
    const lineId = await addBankLine(api, { amount: "900" });
    const match = matchLine(api, lineId, [{ kind: "import", targetId: id, amount: "1000.01" }]);
    await expect(match).rejects.toMatchObject({
      fields: { "parts.0.amount": { code: "exceeds_balance" } },
    });
  });

  test("returns the deposit of a cancelled import", async ({ api }) => {
    const id = await addImport(api, { ref: "PI-88", depositPct: "50" });
    await addSupplierPayment(api, id, "30");
    await api.cancelImport({ id });

    await addMatchedLine(api, { reference: "REFUND PI-88", amount: "30" });

    const { payments } = await api.getImportBalance({ id });
    expect(payments).toMatchObject([{ amount: "30" }, { amount: "-30.00" }]);
  });
});

test("an overpayment can be deducted from the transfer for another import", async ({ api }) => {
  const overpaid = await addOverpaidImport(api);
  const lines = [{ pricedQty: "300", unitPrice: "10" }];
  const id = await addImport(api, { currency: "USD", lines });

  await matchLine(api, await addBankLine(api, { amount: "-1800" }), [
    { kind: "import", targetId: id, amount: "3000" },
    { kind: "import", targetId: overpaid.id, amount: "1000" },
  ]);

  expect(await readFigures(api, overpaid)).toMatchObject({ balance: "0.00", stockValue: "8100" });
  expect((await api.getImportBalance({ id })).payments).toMatchObject([{ baseAmount: "2700.00" }]);
});
