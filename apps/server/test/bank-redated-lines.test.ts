import { expect } from "vitest";
import { test } from "./support/api-test";
import { addBankAccount, buildBankLine } from "./support/bank-builders";

const BOOKED = { date: "2026-03-06", reference: "VIR SEPA RECU /DE DUPONT /MOTIF FA 12" };
const VALUED = { date: "2026-03-09", counterparty: "Dupont SARL", reference: "Facture 12" };
const FIRST_LINE = { date: "2026-03-02", amount: "1" };
const LAST_LINE = { date: "2026-03-31", amount: "2" };

/** Stores `storedLines` from an OFX file, and returns a function that imports a second file. */
async function createImporter(api, storedLines) {
  const bankAccountId = await addBankAccount(api);
  async function importLines(lines, format = "mt940") {
    const request = { bankAccountId, format, lines: lines.map(buildBankLine) };
    return (await api.importBankLines(request)).addedLineCount;
  }
  await importLines([FIRST_LINE, ...storedLines, LAST_LINE], "ofx");
  return importLines;
}

test.for([
  { title: "a line at its value date", lines: [VALUED], addedCount: 0 },
  { title: "a line valued earlier", lines: [{ ...VALUED, date: "2026-03-05" }], addedCount: 0 },
  { title: "the same text", lines: [{ ...BOOKED, date: VALUED.date }], addedCount: 0 },
  { title: "a second identical payment", lines: [VALUED, VALUED], addedCount: 1 },
  { title: "a payment on both days", lines: [BOOKED, VALUED], addedCount: 1 },
  { title: "a line five days later", lines: [{ ...VALUED, date: "2026-03-11" }], addedCount: 1 },
  { title: "another payer", lines: [{ ...VALUED, counterparty: "Martin SARL" }], addedCount: 1 },
  { title: "another invoice", lines: [{ ...VALUED, reference: "Facture 13" }], addedCount: 1 },
  {
    title: "another payer in the same formula",
    lines: [{ date: VALUED.date, reference: BOOKED.reference.replace("DUPONT", "MARTIN") }],
    addedCount: 1,
  },
])("$title in another format adds $addedCount lines", async ({ lines, addedCount }, { api }) => {
  const importLines = await createImporter(api, [BOOKED]);
  expect(await importLines([FIRST_LINE, ...lines, LAST_LINE])).toBe(addedCount);
});

test("an identical payment is added when the file starts after the stored one", async ({ api }) => {
  const importLines = await createImporter(api, [BOOKED]);
  expect(await importLines([VALUED, LAST_LINE])).toBe(1);
});

test("an identical payment on another day of the same format is added", async ({ api }) => {
  const importLines = await createImporter(api, [BOOKED]);
  const lines = [FIRST_LINE, { ...BOOKED, date: VALUED.date }, LAST_LINE];
  expect(await importLines(lines, "ofx")).toBe(1);
});

test("payments of consecutive days, each valued a day later, add nothing", async ({ api }) => {
  const importLines = await createImporter(api, [{ ...BOOKED, date: "2026-03-05" }, BOOKED]);
  const lines = ["2026-03-06", "2026-03-07"].map((date) => ({ ...VALUED, date }));
  expect(await importLines([FIRST_LINE, ...lines, LAST_LINE])).toBe(0);
});
