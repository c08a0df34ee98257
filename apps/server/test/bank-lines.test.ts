import { LIMITS } from "@iom/core/limits";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { addBankAccount, buildBankLine } from "./support/bank-builders";

async function createImporter(api) {
  const bankAccountId = await addBankAccount(api);
  return async (lines) => {
    const request = { bankAccountId, lines: lines.map(buildBankLine) };
    return (await api.importBankLines(request)).addedLineCount;
  };
}

test.for([
  { title: "the same statement", first: [{}, {}], second: [{}, {}], addedCount: 0 },
  { title: "one more identical payment", first: [{}], second: [{}, {}], addedCount: 1 },
  {
    title: "an overlapping statement",
    first: [{ amount: "1" }, { amount: "2" }],
    second: [{ amount: "2.00" }, { amount: "3" }],
    addedCount: 1,
  },
  { title: "another bank id", first: [{ id: "a" }], second: [{ id: "b" }], addedCount: 1 },
  { title: "another payer", first: [{}], second: [{ counterparty: "Dupont" }], addedCount: 1 },
  {
    title: "a reworded line with the same bank id",
    first: [{ id: "a" }],
    second: [{ id: "a", reference: "VIR DUPONT" }],
    addedCount: 0,
  },
  {
    title: "a bank id repeated for another amount",
    first: [{ id: "1" }],
    second: [{ id: "1", amount: "5" }],
    addedCount: 1,
  },
  { title: "a format without ids", first: [{ id: "a" }], second: [{}], addedCount: 0 },
  { title: "a format with ids", first: [{}], second: [{ id: "a" }], addedCount: 0 },
])("importing $title adds $addedCount lines", async ({ first, second, addedCount }, { api }) => {
  const importLines = await createImporter(api);
  expect(await importLines(first)).toBe(first.length);
  expect(await importLines(second)).toBe(addedCount);
});

test("concurrent imports of one statement add it once", async ({ api }) => {
  const importLines = await createImporter(api);
  const counts = await Promise.all([1, 2, 3].map(() => importLines([{}, {}])));
  expect(counts.sort((a, b) => a - b)).toEqual([0, 0, 2]);
});

test("a line in another currency refuses the whole statement", async ({ api }) => {
  const importLines = await createImporter(api);
  await expect(importLines([{}, { currency: "USD" }])).rejects.toMatchObject({
    code: "bank_currency_differs",
  });
  expect(await api.listBankAccounts({})).toMatchObject([{ lastLineOn: null }]);
});

test("the longest statement fits in one request", async ({ api }) => {
  const importLines = await createImporter(api);
  const lines = Array.from({ length: LIMITS.statementLineCount }, (_, index) => ({
    reference: `VIR SEPA ${index} `.padEnd(140, "X"),
  }));
  expect(await importLines(lines)).toBe(LIMITS.statementLineCount);
});
