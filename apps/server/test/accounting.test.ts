import { groupBy } from "@iom/core/collections";
import { sumDecimals, toDecimal } from "@iom/core/money/decimal";
import fc from "fast-check";
import { unzipSync } from "fflate";
import { expect } from "vitest";
import { test } from "./support/api-test";
import {
  addCreditNote,
  addInvoice,
  addPayment,
  addProduct,
  addStockedProduct,
  addStore,
  getDate,
  TIME_ZONE,
} from "./support/builders";
import { readCsv, readText } from "./support/read-exports";
import { readPdf } from "./support/read-pdf";
import { setLegalDetails } from "./support/sales-builders";
import { addCarriedInvoice, importRecords } from "./support/spreadsheet-builders";

/** 3 × 33.33 = 99.99, and 20% of it is 19.998. 7 × 1.45 = 10.15, and 5.5% of it is 0.55825. */
const TWO_RATE_LINES = [
  { description: "Mugs", qty: 3, unitPrice: "33.33", vatPct: "20" },
  { description: "Tea", qty: 7, unitPrice: "1.45", vatPct: "5.5" },
];

/** 100.00, and 120.00 with VAT. */
const ONE_RATE_LINES = [{ description: "Mugs", qty: 10, unitPrice: "10", vatPct: "20" }];

function getDay(daysFromToday = 0) {
  return { from: getDate(daysFromToday), to: getDate(daysFromToday) };
}

async function readJournal(api, period = getDay()) {
  return readCsv(await api.exportJournal(period), "\t");
}

function toPosting({ JournalCode, EcritureNum, CompteNum, Debit, Credit }) {
  return [JournalCode, EcritureNum, CompteNum, Debit, Credit].join(" ");
}

function sumColumn(lines, column: string) {
  return sumDecimals(lines.map((line) => line[column].replace(",", "."))).toFixed(2);
}

test("the journal has the FEC's name, columns and notation", async ({ api }) => {
  await setLegalDetails(api, { siret: "73282932000074" });
  const invoiceId = await addInvoice(api, ONE_RATE_LINES, {
    storeId: await addStore(api, { name: "Épicerie" }),
  });
  const { number } = await api.getSalesDoc({ id: invoiceId });
  const date = getDate().replaceAll("-", "");

  const file = await api.exportJournal(getDay());

  expect(file.name).toBe(`732829320FEC${date}.txt`);
  expect(readText(file).replaceAll("\t", "|").split("\r\n").slice(0, 2)).toEqual([
    "JournalCode|JournalLib|EcritureNum|EcritureDate|CompteNum|CompteLib|CompAuxNum|CompAuxLib|PieceRef|PieceDate|EcritureLib|Debit|Credit|EcritureLet|DateLet|ValidDate|Montantdevise|Idevise",
    `VE|Ventes|1|${date}|411000|Clients|C00001|Épicerie|${number}|${date}|Facture Épicerie|120,00|0,00|||${date}||`,
  ]);
});

test("an invoice and its credit note post sales and VAT rate by rate", async ({ api }) => {
  await addCreditNote(api, await addInvoice(api, TWO_RATE_LINES), [{ qty: 1 }]);

  expect((await readJournal(api)).map(toPosting)).toEqual([
    "VE 1 411000 130,70 0,00",
    "VE 1 707100 0,00 99,99",
    "VE 1 707100 0,00 10,15",
    "VE 1 445710 0,00 20,00",
    "VE 1 445710 0,00 0,56",
    "VE 2 411000 0,00 40,00",
    "VE 2 707100 33,33 0,00",
    "VE 2 445710 6,67 0,00",
  ]);
});

test.for([
  ["intra_eu", "707200"],
  ["export", "707300"],
])(
  "an %s sale and its credit note post to %s, without VAT",
  async ([vatTreatment, account], { api }) => {
    await setLegalDetails(api);
    const storeId = await addStore(api, { country: "DE", vatNumber: "DE136695976", vatTreatment });
    await addCreditNote(api, await addInvoice(api, ONE_RATE_LINES, { storeId }), [{ qty: 1 }]);

    expect((await readJournal(api)).map(toPosting)).toEqual([
      "VE 1 411000 100,00 0,00",
      `VE 1 ${account} 0,00 100,00`,
      "VE 2 411000 0,00 10,00",
      `VE 2 ${account} 10,00 0,00`,
    ]);
  },
);

test.for([
  ["transfer", "BQ", "512000"],
  ["cheque", "CH", "511200"],
  ["cash", "CA", "530000"],
  ["other", "OD", "471000"],
])(
  "a carried-over invoice is no sale, but its payment by %s is posted",
  async ([method, journal, account], { api }) => {
    const { id } = await addCarriedInvoice(api, { issuedOn: getDate() });
    await addPayment(api, id, "120", { method });

    const lines = await readJournal(api);

    expect(lines.map(toPosting)).toEqual([
      `${journal} 1 ${account} 120,00 0,00`,
      `${journal} 1 411000 0,00 120,00`,
    ]);
    expect(lines[1]).toMatchObject({ PieceRef: "FA-141", EcritureLet: "" });
  },
);

test("drafts and quotes are not posted", async ({ api }) => {
  await addInvoice(api, ONE_RATE_LINES, { shouldIssue: false });
  await addInvoice(api, ONE_RATE_LINES, { kind: "quote" });
  expect(await readJournal(api)).toEqual([]);
});

test("a reversal is posted on its own day, and leaves the payment's day as it was", async ({
  api,
  clock,
}) => {
  const paymentId = await addPayment(api, await addInvoice(api, ONE_RATE_LINES), "50");
  const linesBefore = await readJournal(api);
  clock.moveToDay(2, TIME_ZONE);

  await api.reversePayment({ id: paymentId });

  expect(await readJournal(api)).toEqual(linesBefore);
  const laterLines = await readJournal(api, { from: getDate(1), to: getDate(3) });
  expect(laterLines.map(toPosting)).toEqual(["BQ 1 512000 0,00 50,00", "BQ 1 411000 50,00 0,00"]);
});

test("only an invoice that is settled in full is lettered", async ({ api }) => {
  const storeId = await addStore(api);
  const addStoreInvoice = () => addInvoice(api, ONE_RATE_LINES, { storeId });
  const [partPaidId, creditedId, paidId] = [
    await addStoreInvoice(),
    await addStoreInvoice(),
    await addStoreInvoice(),
  ];
  await addPayment(api, partPaidId, "119.99");
  await addCreditNote(api, creditedId, [{ qty: 1 }]);
  await addPayment(api, creditedId, "108");
  await api.reversePayment({ id: await addPayment(api, paidId, "7") });
  await addPayment(api, paidId, "120");

  const letteredLines = (await readJournal(api)).filter((line) => line.EcritureLet !== "");

  expect(
    letteredLines.map((line) => `${line.EcritureLet} ${line.Debit} ${line.Credit}`).toSorted(),
  ).toEqual(["A 0,00 108,00", "A 0,00 12,00", "A 120,00 0,00", "B 0,00 120,00", "B 120,00 0,00"]);
});

test("a name can add neither a column nor a formula to the journal", async ({ api }) => {
  await addInvoice(api, ONE_RATE_LINES, {
    storeId: await addStore(api, { name: '"=1+1"\tA|B\nC' }),
  });
  const [line] = await readJournal(api);
  expect(line.CompAuxLib).toBe("'=1+1 A B C");
});

const toMoney = (cents: number) => toDecimal(cents).div(100).toFixed(2);

const saleArbitrary = fc.record({
  lines: fc.array(
    fc.record({
      description: fc.constant("Goods"),
      qty: fc.integer({ min: 1, max: 40 }),
      unitPrice: fc.integer({ min: 100, max: 99_999 }).map(toMoney),
      discountPct: fc.constantFrom(null, "3", "12.5"),
      vatPct: fc.constantFrom("0", "2.1", "5.5", "10", "20"),
    }),
    { minLength: 1, maxLength: 5 },
  ),
  method: fc.constantFrom("transfer", "cheque", "cash", "other"),
  isPaidInFull: fc.boolean(),
  isReversed: fc.boolean(),
  isCredited: fc.boolean(),
});

async function recordSale(
  api,
  storeId: string,
  { lines, method, isPaidInFull, isReversed, isCredited },
) {
  const id = await addInvoice(api, lines, { storeId });
  const { total } = await api.getSalesDoc({ id });
  const paymentId = await addPayment(api, id, isPaidInFull ? total : "0.37", { method });
  if (isReversed) await api.reversePayment({ id: paymentId });
  if (isCredited) await addCreditNote(api, id, [{ qty: 1 }]);
  const { balance } = (await api.getSalesDoc({ id })).settlement;
  if (toDecimal(balance).lt(0)) await addPayment(api, id, balance, { method });
}

test("every entry and every letter balances, and the customers' account is what stores owe", async ({
  api,
}) => {
  const storeId = await addStore(api);
  for (const sale of fc.sample(saleArbitrary, { seed: 47, numRuns: 30 }))
    await recordSale(api, storeId, sale);

  const lines = await readJournal(api);

  const entries = groupBy(lines, (line) => line.EcritureNum);
  const letters = groupBy(
    lines.filter((line) => line.EcritureLet),
    (line) => line.EcritureLet,
  );
  expect(letters.size).toBeGreaterThan(3);
  for (const group of [...entries.values(), ...letters.values()]) {
    expect(sumColumn(group, "Debit")).toBe(sumColumn(group, "Credit"));
  }
  const customerLines = lines.filter((line) => line.CompteNum === "411000");
  const [debit, credit] = [sumColumn(customerLines, "Debit"), sumColumn(customerLines, "Credit")];
  const { accountTotals } = await api.getAccountingSummary(getDay());
  expect(accountTotals[0]).toEqual({ account: "customers", debit, credit });
  expect(toDecimal(debit).minus(credit).toFixed(2)).toBe(
    (await api.listStoreBalances({})).items[0].balance,
  );
});

test("VAT by rate adds up each document's rounded VAT, less credit notes", async ({ api }) => {
  await addInvoice(api, TWO_RATE_LINES);
  await addInvoice(api, TWO_RATE_LINES);
  await addCreditNote(api, await addInvoice(api, TWO_RATE_LINES), [{ qty: 1 }]);
  await addInvoice(api, ONE_RATE_LINES, {
    storeId: await addStore(api, { country: "CH", vatTreatment: "export" }),
  });
  await addCarriedInvoice(api, { issuedOn: getDate(), number: "OLD-1" });

  const rows = readCsv(await api.exportVat(getDay())).map(Object.values);

  expect(rows).toEqual([
    ["Sales of goods", "20", "266.64", "53.33"],
    ["Sales of goods", "5.5", "30.45", "1.68"],
    ["Export sales", "0", "100.00", "0.00"],
    ["Total", "", "397.09", "55.01"],
  ]);
});

test("a period that ends before it starts is refused", async ({ api }) => {
  await expect(api.exportVat({ from: getDate(), to: getDate(-1) })).rejects.toMatchObject({
    fields: { to: { code: "invalid_date" } },
  });
});

test("stock is valued as it stood at the end of the day", async ({ api, clock }) => {
  const productId = await addStockedProduct(api, 10, "2.5");
  clock.moveToDay(2, TIME_ZONE);
  await addInvoice(api, [{ productId, qty: 4 }]);

  const summaries = await Promise.all(
    [-1, 0, 3].map((day) => api.getAccountingSummary(getDay(day))),
  );

  expect(summaries.map(({ stock }) => stock.value)).toEqual(["0.00", "25.00", "15.00"]);
});

test("a product without a cost is named, and has no value", async ({ api }) => {
  await addStockedProduct(api, 10, "2.5", { sku: "MUG" });
  await importRecords(api, "products", { sku: "BOWL", name: "Bowl", openingQty: "7" });
  await addProduct(api, { name: "Never stocked" });

  const rows = readCsv(await api.exportStockValue({ date: getDate() })).map(Object.values);
  const { stock } = await api.getAccountingSummary(getDay());

  expect(rows).toEqual([
    ["BOWL", "Bowl", "", "7", "", "", "Cost missing"],
    ["MUG", "Mug", "", "10", "2.5", "25.00", ""],
    ["", "Total", "", "", "", "25.00", "Without the products whose cost is missing"],
  ]);
  expect(stock).toMatchObject({ missingCostCount: 1, missingCostProducts: [{ sku: "BOWL" }] });
});

test("a rounding line makes the stock's lines add up to the dashboard's total", async ({
  server,
  company,
  api,
}) => {
  await addStockedProduct(api, 1);
  await addStockedProduct(api, 1);
  await server.query("update stock_moves set stock_value_after = 1.004 where company_id = $1", [
    company.id,
  ]);

  const rows = readCsv(await api.exportStockValue({ date: getDate() }));

  expect(rows.map((row) => row["Stock value"])).toEqual(["1.00", "1.00", "0.01", "2.01"]);
});

test("the archive holds the Factur-X PDF of each invoice and credit note of the period", async ({
  api,
  clock,
}) => {
  await addCreditNote(api, await addInvoice(api, ONE_RATE_LINES), [{ qty: 1 }]);
  await addCarriedInvoice(api, { issuedOn: getDate(), number: "OLD-1" });
  clock.moveToDay(2, TIME_ZONE);
  await addInvoice(api, ONE_RATE_LINES);

  const files = unzipSync((await api.exportInvoiceArchive(getDay())).bytes);

  const pdfs = await Promise.all(Object.values(files).map((bytes) => readPdf({ bytes })));
  const totals = pdfs.map(({ xml }) => /GrandTotalAmount>([\d.]+)/.exec(xml)[1]);
  expect(totals.toSorted()).toEqual(["12.00", "120.00"]);
});
