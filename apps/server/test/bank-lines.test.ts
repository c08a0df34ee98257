import { LIMITS } from "@iom/core/limits";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { addBankAccount, buildBankLine } from "./support/bank-builders";
import { getDate } from "./support/builders";

async function createImporter(api) {
  const bankAccountId = await addBankAccount(api);
  return async (lines, format?: string) => {
    const request = { bankAccountId, format, lines: lines.map(buildBankLine) };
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

const OFX_DUPONT = { id: "9001", reference: "VIR SEPA RECU /DE DUPONT /MOTIF FA 12" };
const OFX_MARTIN = { id: "9002", reference: "VIR SEPA RECU /DE MARTIN /MOTIF FA 13" };
const CAMT_DUPONT = { id: "C-1", counterparty: "Dupont SARL", reference: "Facture 12" };
const CAMT_MARTIN = { id: "C-2", counterparty: "Martin", reference: "Facture 13" };

test.for([
  { title: "the same line", ofx: [OFX_DUPONT], camt: [CAMT_DUPONT], addedCount: 0 },
  {
    title: "a line with no word in common",
    ofx: [{ reference: "COM TRF" }],
    camt: [{ reference: "Frais de virement" }],
    addedCount: 0,
  },
  {
    title: "two identical payments",
    ofx: [OFX_DUPONT, { ...OFX_DUPONT, id: "9003" }],
    camt: [CAMT_DUPONT, { ...CAMT_DUPONT, id: "C-3" }],
    addedCount: 0,
  },
  {
    title: "one more identical payment",
    ofx: [OFX_DUPONT],
    camt: [CAMT_DUPONT, { ...CAMT_DUPONT, id: "C-3" }],
    addedCount: 1,
  },
  { title: "part of a day", ofx: [OFX_MARTIN, OFX_DUPONT], camt: [CAMT_DUPONT], addedCount: 0 },
  {
    title: "another named payer",
    ofx: [{ ...OFX_DUPONT, counterparty: "DUPONT" }],
    camt: [CAMT_MARTIN],
    addedCount: 1,
  },
  {
    title: "the same amount on another day",
    ofx: [OFX_DUPONT],
    camt: [{ ...CAMT_DUPONT, date: getDate(-1) }],
    addedCount: 1,
  },
])(
  "$title in another format adds $addedCount lines",
  async ({ ofx, camt, addedCount }, { api }) => {
    const importLines = await createImporter(api);
    await importLines(ofx, "ofx");
    expect(await importLines(camt, "camt")).toBe(addedCount);
  },
);

test("of two payments of one amount, another format adds the one that is missing", async ({
  api,
}) => {
  const importLines = await createImporter(api);
  await importLines([OFX_DUPONT], "ofx");
  await importLines([CAMT_MARTIN, CAMT_DUPONT], "camt");

  const { items } = await api.listBankLines({});
  expect(items.map((line) => line.reference).toSorted()).toEqual([
    CAMT_MARTIN.reference,
    OFX_DUPONT.reference,
  ]);
});

test("a day that two formats have fed takes either again unchanged", async ({ api }) => {
  const importLines = await createImporter(api);
  await importLines([OFX_DUPONT], "ofx");
  await importLines([CAMT_DUPONT, CAMT_MARTIN], "camt");

  expect(await importLines([OFX_DUPONT, OFX_MARTIN], "ofx")).toBe(0);
  expect(await importLines([CAMT_DUPONT, CAMT_MARTIN], "camt")).toBe(0);
});

test("a later payment of the same amount in the same format is added", async ({ api }) => {
  const importLines = await createImporter(api);
  await importLines([OFX_DUPONT], "ofx");
  expect(await importLines([OFX_MARTIN], "ofx")).toBe(1);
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
