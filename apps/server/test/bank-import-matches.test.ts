import { expect } from "vitest";
import { test } from "./support/api-test";
import { addBankLine, addMatchedLine, matchLine } from "./support/bank-builders";
import {
  addContainer,
  addCost,
  addFile,
  addImport,
  addInvoice,
  addProduct,
  addSupplierPayment,
  getDate,
  receiveAll,
} from "./support/builders";

// Worked example 2. The deposit has the adapter's minimal shape, and the balance an inverted rate.
const DEPOSIT = { reference: "PI-88", amount: "-5085.17", fees: "28.50", fxRate: "0.9142" };
const BALANCE = {
  reference: "SOLDE pi 88",
  amount: "-12156.30",
  fees: "41.20",
  fxRate: "1.0653",
  foreignAmount: "12906.25",
  foreignCurrency: "USD",
};
const BARE_DEPOSIT = { ...DEPOSIT, amount: "-5056.67", fees: null };
const FEE = { reference: "FRAIS VIR ETRANGER", amount: "-28.50" };
const FREIGHT = { reference: "MSKU1234565", amount: "-2667.64", fees: "12", fxRate: "0.9237" };

async function addExample(api) {
  await api.setRate({ currency: "USD", date: getDate(), rate: "0.93" });
  const productId = await addProduct(api);
  const lines = [{ productId, pricedQty: "5900", unitPrice: "3.125" }];
  const id = await addImport(api, { ref: "PI-88", currency: "USD", depositPct: "30", lines });
  const containerId = await addContainer(api, [id], { number: "MSKU1234565" });
  await addCost(api, containerId, "2150", { type: "customs" });
  return { id, containerId, productId };
}

/** Every figure that a match can change, without the versions that count edits. */
async function readFigures(api, { id, productId }) {
  const figures = await Promise.all([
    api.getImport({ id }),
    api.getImportBalance({ id }),
    api.getImportCostSheet({ id }),
    api.getProduct({ id: productId }),
    api.listRates({ date: getDate() }),
    api.listMargins({ groupBy: "product", from: getDate(), to: getDate() }),
  ]);
  return JSON.parse(JSON.stringify(figures, (key, value) => (key === "version" ? null : value)));
}

async function listFees(api, id) {
  const { entries } = await api.getImportCostSheet({ id });
  return entries.filter((entry) => entry.type === "bank_fee").map((entry) => entry.cost);
}

test("worked example 2: the deposit leaves the cost estimated, and the balance settles it", async ({
  api,
}) => {
  const { id } = await addExample(api);

  await addMatchedLine(api, DEPOSIT);
  expect(await api.getImportCostSheet({ id })).toMatchObject({
    total: "19237.98",
    isEstimated: true,
  });

  await addMatchedLine(api, BALANCE);
  const sheet = await api.getImportCostSheet({ id });
  expect(sheet).toMatchObject({ total: "19391.47", isEstimated: false });
  expect(Number(sheet.orders[0].rate).toFixed(6)).toBe("0.931350");
  expect(Number(sheet.lines[0].unitCost).toFixed(6)).toBe("3.286690");
});

test("undoing restores every figure, down to stock and margins", async ({ api }) => {
  const example = await addExample(api);
  await addCost(api, example.containerId, "2875", { currency: "USD" });
  await addSupplierPayment(api, example.id, "5531.25", { baseAmount: "5100", fee: "20" });
  await receiveAll(api, example.id);
  await addInvoice(api, [{ productId: example.productId, qty: 700 }]);
  const before = await readFigures(api, example);

  const lineIds = [];
  for (const line of [DEPOSIT, BALANCE, FREIGHT]) lineIds.push(await addMatchedLine(api, line));
  // 19,391.47 + 2,655.64 of freight + its fee of 12.00, for the 5,200 units left of 5,900.
  expect(await api.getProduct({ id: example.productId })).toMatchObject({ stockValue: "19441.93" });
  await api.undoBankMatches({ lineIds });

  expect(await readFigures(api, example)).toEqual(before);
});

test.for(["quoted", "deposit_paid"])(
  "undoing a deposit leaves the import at its former stage, %s",
  async (status, { api }) => {
    const example = await addExample(api);
    await api.setImportStage({ id: example.id, status });
    const before = await readFigures(api, example);

    await api.undoBankMatches({ lineIds: [await addMatchedLine(api, DEPOSIT)] });

    expect(await readFigures(api, example)).toEqual(before);
  },
);

test("a typed payment takes the bank's figures, even when the import is chosen", async ({
  api,
}) => {
  const { id } = await addExample(api);
  const paymentId = await addSupplierPayment(api, id, "5531.25", { paidOn: getDate(-2) });
  const lineId = await addBankLine(api, DEPOSIT);

  await matchLine(api, lineId, [{ kind: "import", targetId: id, amount: "5531.25" }], {
    fee: "28.50",
  });

  expect((await api.getImportBalance({ id })).payments).toMatchObject([
    { id: paymentId, baseAmount: "5056.67", fee: "28.50", bankLineId: lineId },
  ]);
});

test("fees on their own lines join the transfer's one cost entry", async ({ api }) => {
  const { id } = await addExample(api);
  await addMatchedLine(api, BARE_DEPOSIT);
  await addMatchedLine(api, FEE);
  await addMatchedLine(api, { reference: "COMMISSION DE CHANGE PI-88", amount: "-4" });
  expect(await listFees(api, id)).toEqual(["32.50"]);
});

test("a fee line replaces a typed fee", async ({ api }) => {
  const { id } = await addExample(api);
  await addSupplierPayment(api, id, "5531.25", { fee: "25" });
  await addMatchedLine(api, FEE);
  expect(await listFees(api, id)).toEqual(["28.50"]);
});

test("undoing a transfer frees the line of its fee", async ({ api }) => {
  const { id } = await addExample(api);
  const transferLineId = await addMatchedLine(api, BARE_DEPOSIT);
  const feeLineId = await addMatchedLine(api, FEE);

  await api.undoBankMatches({ lineIds: [transferLineId] });

  expect(await api.getBankLine({ id: feeLineId })).toMatchObject({ status: "unmatched" });
  expect(await listFees(api, id)).toEqual([]);
});

test("one transfer for two imports shares its amount and fee to the cent", async ({ api }) => {
  const firstId = await addImport(api, { ref: "A-1", currency: "USD" });
  const secondId = await addImport(api, { ref: "B-2", currency: "USD" });
  const transfer = { reference: "A-1 B-2", amount: "-195.02", fees: "10.01" };

  await addMatchedLine(api, { ...transfer, foreignAmount: "200", foreignCurrency: "USD" });

  const [first] = (await api.getImportBalance({ id: firstId })).payments;
  const [second] = (await api.getImportBalance({ id: secondId })).payments;
  expect(first).toMatchObject({ amount: "100.00", baseAmount: "92.51", fee: "5.01" });
  expect(second).toMatchObject({ amount: "100.00", baseAmount: "92.50", fee: "5.00" });
});

test("the bank's rate is in the table of rates while its match lasts", async ({ api }) => {
  await addImport(api, { ref: "A-1", currency: "USD" });
  const getRate = async () =>
    (await api.listRates({ date: getDate() })).find((row) => row.currency === "USD").reference;
  const before = await getRate();

  const lineId = await addMatchedLine(api, { reference: "A-1", amount: "-80", fxRate: "1.25" });
  expect(await getRate()).toMatchObject({ rate: "0.8", source: "bank" });

  await api.undoBankMatches({ lineIds: [lineId] });
  expect(await getRate()).toEqual(before);
});

test("a dollar account pays at the reference rate of the day", async ({ api }) => {
  const { id } = await addExample(api);
  await addMatchedLine(api, {
    reference: "PI-88",
    currency: "USD",
    amount: "-5551.25",
    fees: "20",
  });
  expect((await api.getImportBalance({ id })).payments).toMatchObject([
    { amount: "5531.25", baseAmount: "5144.06", fee: "18.60" },
  ]);
});

test("a matched supplier payment can be neither edited nor deleted", async ({ api }) => {
  const { id } = await addExample(api);
  await addMatchedLine(api, DEPOSIT);
  const [payment] = (await api.getImportBalance({ id })).payments;

  const refusal = { code: "bank_matched" };
  await expect(api.updateSupplierPayment({ ...payment, fee: "1" })).rejects.toMatchObject(refusal);
  await expect(api.deleteSupplierPayment(payment)).rejects.toMatchObject(refusal);
});

test("an uploaded proof reaches the matched payment", async ({ api }) => {
  const { id } = await addExample(api);
  const fileKey = await addFile(api, { kind: "proof" });
  await api.attachBankProof({ id: await addMatchedLine(api, DEPOSIT), fileKey });
  expect((await api.getImportBalance({ id })).payments).toMatchObject([{ proofFileKey: fileKey }]);
});

test("a bill paid in two transfers takes their weighted rate", async ({ api }) => {
  const { containerId } = await addExample(api);
  const targetId = await addCost(api, containerId, "3000", { currency: "USD" });

  for (const [debited, amount] of [
    ["-900", "1000"],
    ["-1920", "2000"],
  ]) {
    await matchLine(api, await addBankLine(api, { amount: debited }), [
      { kind: "bill", targetId, amount },
    ]);
  }

  const { entries } = await api.getContainerCostSheet({ id: containerId });
  expect(entries[1]).toMatchObject({ fxRate: "0.94", cost: "2820.00" });
});

async function addMatchedBill(api) {
  const { containerId } = await addExample(api);
  await addCost(api, containerId, "2875", { currency: "USD" });
  await addMatchedLine(api, FREIGHT);
  const [, bill, fee] = (await api.getContainerCostSheet({ id: containerId })).entries;
  return { bill, fee };
}

test("a matched bill keeps its amount and its fee", async ({ api }) => {
  const { bill, fee } = await addMatchedBill(api);

  const refusal = { code: "bank_matched" };
  await expect(api.updateCostEntry({ ...bill, amount: "1" })).rejects.toMatchObject(refusal);
  await expect(api.deleteCostEntry(bill)).rejects.toMatchObject(refusal);
  await expect(api.deleteCostEntry(fee)).rejects.toMatchObject(refusal);
});

test("a matched bill can still be shared differently", async ({ api }) => {
  const { bill } = await addMatchedBill(api);

  await expect(api.updateCostEntry({ ...bill, basis: "value" })).resolves.toEqual({ id: bill.id });
});

test("the cash right alone is offered no import and no bill", async ({ server, company, api }) => {
  const { id, containerId } = await addExample(api);
  await addCost(api, containerId, "2875", { currency: "USD" });
  await addBankLine(api, FREIGHT);
  const lineId = await addBankLine(api, DEPOSIT);
  const member = await server.addMember(company, ["cash"]);

  const { items } = await member.api.listBankLines({});
  expect(items).toMatchObject([{ suggestions: [] }, { suggestions: [] }]);
  expect(await member.api.listMatchTargets({ lineId })).toMatchObject({ items: [] });
  expect(await member.api.listCertainMatches({})).toEqual({ count: 0, lines: [] });
  await expect(
    matchLine(member.api, lineId, [{ kind: "import", targetId: id, amount: "1" }]),
  ).rejects.toMatchObject({ code: "forbidden" });
});

test("the cash right alone can neither read nor undo a purchase's match", async ({
  server,
  company,
  api,
}) => {
  await addExample(api);
  const id = await addMatchedLine(api, DEPOSIT);
  const member = await server.addMember(company, ["cash"]);

  expect(await member.api.getBankLine({ id })).toMatchObject({
    matches: [],
    hasHiddenMatches: true,
  });
  await expect(member.api.undoBankMatches({ lineIds: [id] })).rejects.toMatchObject({
    code: "forbidden",
  });
});
