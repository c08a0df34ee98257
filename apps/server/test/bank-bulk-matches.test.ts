import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { addBankLine, addInvoiceOf, matchLine } from "./support/bank-builders";
import {
  addContainer,
  addCost,
  addImport,
  addProduct,
  addSupplierPayment,
  getDate,
  receiveAll,
} from "./support/builders";
import { countQueries } from "./support/count-queries";

async function addDollarImport(api) {
  const lines = [{ productId: await addProduct(api), pricedQty: "100", unitPrice: "10" }];
  return addImport(api, { currency: "USD", depositPct: "30", lines });
}

async function addLineFor(api, part, fields) {
  const id = await addBankLine(api, fields);
  return { id, version: 1, parts: [part], fee: fields.fees };
}

/** One line for each kind of target, with fees and bank rates, on goods that were received. */
async function addLinesOfEveryKind(api, date: string) {
  const importId = await addDollarImport(api);
  const containerId = await addContainer(api, [importId]);
  const billId = await addCost(api, containerId, "100", { currency: "USD", fxRate: "0.8" });
  const transferId = await addSupplierPayment(api, importId, "300");
  await receiveAll(api, importId);
  const invoiceId = await addInvoiceOf(api, "50");
  const paid = await api.getSalesDoc({ id: await addInvoiceOf(api, "60") });
  const payment = await api.recordPayment({
    id: randomUUID(),
    storeId: paid.storeId,
    method: "cheque",
    paidOn: date,
    amount: "60",
    allocations: [{ invoiceId: paid.id, amount: "60" }],
  });

  const cases = [
    ["invoice", invoiceId, "50", { amount: "50" }],
    ["payment", payment.id, "60", { amount: "60" }],
    ["import", importId, "700", { amount: "-640", fees: "10" }],
    ["supplier_payment", transferId, "300", { amount: "-270" }],
    ["transfer_fee", transferId, "5", { amount: "-5" }],
    ["bill", billId, "100", { amount: "-92", fees: "2" }],
  ] as const;
  const lines = [];
  for (const [kind, targetId, amount, fields] of cases) {
    lines.push(await addLineFor(api, { kind, targetId, amount }, { ...fields, date }));
  }
  return { importId, lines };
}

async function addBatches(api, batchCount: number) {
  const batches = [];
  for (let index = 0; index < batchCount; index++) {
    batches.push(await addLinesOfEveryKind(api, getDate(-index)));
  }
  return batches;
}

test("confirming and undoing run as many queries for 18 lines as for 6", async ({ server }) => {
  async function countMatchQueries(batchCount: number) {
    const { api } = await server.createCompany();
    const lines = (await addBatches(api, batchCount)).flatMap((batch) => batch.lines);
    const lineIds = lines.map((line) => line.id);
    return [
      await countQueries(() => api.confirmBankMatches({ lines })),
      await countQueries(() => api.undoBankMatches({ lineIds })),
    ];
  }

  expect(await countMatchQueries(3)).toEqual(await countMatchQueries(1));
});

test("lines confirmed together give each import its own landed cost", async ({ api }) => {
  const batches = await addBatches(api, 2);
  await api.confirmBankMatches({ lines: batches.flatMap((batch) => batch.lines) });

  // The goods cost 630 + 270, the bill 90, and the fees 10 + 5 + 2.
  for (const { importId } of batches) {
    expect(await api.getImportCostSheet({ id: importId })).toMatchObject({ total: "1007.00" });
  }
  expect(await api.getDashboard({})).toMatchObject({ stockValue: "2014.00" });
});

test("two lines confirmed together settle one invoice in parts", async ({ api }) => {
  const targetId = await addInvoiceOf(api, "100");
  const lines = [
    await addLineFor(api, { kind: "invoice", targetId, amount: "70" }, { amount: "70" }),
    await addLineFor(api, { kind: "invoice", targetId, amount: "30" }, { amount: "30" }),
  ];
  await api.confirmBankMatches({ lines });

  expect((await api.getSalesDoc({ id: targetId })).settlement).toMatchObject({ status: "paid" });
});

test("a deposit confirmed with its balance dates its stage", async ({ api }) => {
  const targetId = await addDollarImport(api);
  const deposit = { amount: "-270", date: getDate(-20) };
  const lines = [
    await addLineFor(api, { kind: "import", targetId, amount: "700" }, { amount: "-630" }),
    await addLineFor(api, { kind: "import", targetId, amount: "300" }, deposit),
  ];
  await api.confirmBankMatches({ lines });

  const { stages } = await api.getImport({ id: targetId });
  expect(stages).toContainEqual({ status: "deposit_paid", reachedOn: deposit.date });
});

test("undoing a deposit with its later balance makes the import a quote again", async ({ api }) => {
  const targetId = await addDollarImport(api);
  const depositId = await addBankLine(api, { amount: "-270" });
  const balanceId = await addBankLine(api, { amount: "-630" });
  await matchLine(api, depositId, [{ kind: "import", targetId, amount: "300" }]);
  await matchLine(api, balanceId, [{ kind: "import", targetId, amount: "700" }]);
  await api.undoBankMatches({ lineIds: [depositId, balanceId] });

  expect(await api.getImport({ id: targetId })).toMatchObject({ status: "quoted" });
});
