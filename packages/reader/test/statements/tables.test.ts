import { utils, write } from "@e965/xlsx";
import { LIMITS } from "@iom/core/limits";
import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";
import { readAccounts, readAmounts, readLines, readText } from "./read-text";

const EXPECTED_LINES = [
  { date: "2026-03-04", amount: "-1234.5", reference: expect.stringContaining("PI-77") },
  { date: "2026-03-05", amount: "80", reference: expect.stringContaining("INV-10") },
];

const LAYOUTS = {
  "a preamble and a column in francs": [
    "Date;31/03/2026",
    "Solde (EUROS);900,00",
    "",
    "Date;Libellé;Montant(EUROS);Montant(FRANCS)",
    "04/03/2026;VIR PI-77;-1 234,50;-8097,79",
    "05/03/2026;VIR INV-10;+80,00;524,77",
  ],
  "debit and credit columns, a wrapped label and a total": [
    "Date;Libellé;Débit euros;Crédit euros;",
    '04/03/2026;"VIREMENT\nPI-77";1234,50;;',
    "05/03/2026;INV-10;;80,00;",
    ";Total;1234,50;80,00;",
  ],
  "no headings, and balance rows": [
    "01/03/2026;2000,00;;09999 000042Z",
    "04/03/2026;-1234,5;Virement;;PI-77;;;",
    "05/03/2026;80;Virement;;;INV-10;;",
  ],
  "a direction column and compact dates": [
    "Datum,Af Bij,Bedrag (EUR),Mededelingen",
    '20260304,Af,"1234,50",PI-77',
    '20260305,Bij,"80,00",INV-10',
  ],
  "an untitled direction column and a closing balance": [
    "Buchungstag;Valuta;Verwendungszweck;Umsatz; ",
    "04.03.26;01.03.26;PI-77;1.234,50;S",
    "05.03.26;01.03.26;INV-10;80,00;H",
    "31.03.26;;Endsaldo;900,00;H",
  ],
  "signed debits and apostrophes": [
    "Datum;Avisierungstext;Gutschrift in CHF;Lastschrift in CHF",
    "04.03.2026;PI-77;;-1'234.50",
    "05.03.2026;INV-10;80.00;",
  ],
  "currency signs and month names": [
    "Date,Description,Paid out,Paid in",
    '04 Mar 2026,PI-77,"£1,234.50",',
    "05 Mar 2026,INV-10,,£80.00",
  ],
  "an unknown heading over its labels": [
    "Data;Annotazione;Valuta;Importo",
    "04/03/2026;PI-77;EUR;-1.234,50",
    "05/03/2026;INV-10;EUR;80,00",
  ],
  "tabs and currency suffixes": [
    "Concepto\tFecha\tImporte",
    "PI-77\t04/03/2026\t-1.234,50EUR",
    "INV-10\t05/03/2026\t80,00EUR",
  ],
  "fees outside the amount, and a declined line": [
    "Started Date,Completed Date,Description,Amount,Fee,State",
    "2026-03-03 09:00:00,2026-03-04 10:00:00,PI-77,-1230,4.50,COMPLETED",
    "2026-03-04 09:00:00,2026-03-04 10:00:00,Taxi,-15,0,DECLINED",
    "2026-03-05 09:00:00,2026-03-05T10:00:00Z,INV-10,80,0,COMPLETED",
  ],
};

function buildCsv(...rows: string[]) {
  return ["Date;Description;Amount;Balance", ...rows].join("\n");
}

test.for(Object.entries(LAYOUTS))("reads a CSV file with %s", ([, rows]) => {
  expect(readLines(rows.join("\r\n"))).toMatchObject(EXPECTED_LINES);
});

test.for(["windows-1252", "utf-16"])("reads %s", (encoding) => {
  const text =
    "Date de l'opération;Libellé;Débit;Crédit\n04/03/2026;Prélèvement de la société;9,00;";
  expect(readLines(iconv.encode(text, encoding))).toMatchObject([
    { amount: "-9", reference: "Prélèvement de la société" },
  ]);
});

test("reads UTF-8 whose only accents are in the headings", () => {
  const csv = "Date;Date de valeur;Libellé;Débit;Crédit\n04/03/2026;;VIREMENT DE LA POSTE;12,00;";
  expect(readAmounts(csv)).toEqual(["-12"]);
});

test("a workbook's debit keeps the sign that its format shows only in red", () => {
  const sheet = utils.aoa_to_sheet([
    ["Date", "Description", "Amount"],
    [{ t: "n", v: 46085, z: "m/d/yy" }, "PI-77", { t: "n", v: -1234.5, z: "0.00;[Red]0.00" }],
    [],
    ["2026-03-05", "INV-10", 80],
  ]);
  expect(readLines(write(utils.book_new(sheet), { type: "buffer" }))).toMatchObject(EXPECTED_LINES);
});

test("a payment labelled as a balance is a line", () => {
  expect(readAmounts(buildCsv("2026-03-04;Solde;-70;", "2026-03-05;Total;-5;"))).toEqual([
    "-70",
    "-5",
  ]);
});

test("a negative among unsigned debits is a reversal", () => {
  const csv = "Date;Debit;Credit\n2026-03-04;5;\n2026-03-04;7;\n2026-03-05;-7;";
  expect(readAmounts(csv)).toEqual(["-5", "-7", "7"]);
});

test("a first debit after a hundred credits keeps its sign", () => {
  const csv = `Date;Kind;Amount\n${"2026-03-04;C;5\n".repeat(100)}2026-03-05;D;7`;
  expect(readAmounts(csv).at(-1)).toBe("-7");
});

test("each currency is an account of its own", () => {
  const accounts = readAccounts("Date;Amount;Currency\n2026-03-04;5;EUR\n2026-03-04;7;USD");
  expect(accounts.map((account) => account.currency)).toEqual(["EUR", "USD"]);
});

test("a fee that has its own row is not also inside the transfer", () => {
  const lines = readLines(
    [
      "TransferWise ID,Date,Amount,Description,Total fees",
      "T-1,04-03-2026,-100,PI-77,2",
      "FEE-T-1,04-03-2026,-2,Wise Charges for: T-1,0",
    ].join("\n"),
  );
  expect(lines.map((line) => line.fees)).toEqual([null, null]);
});

describe("running balances", () => {
  const ROWS = [
    "2026-03-01;A;10;110",
    "2026-03-02;B;-4;106",
    "2026-03-03;C;-7;99",
    "2026-03-04;E;2;101",
  ];

  test.for([
    ["oldest first", ROWS, "0"],
    ["newest first", [...ROWS].reverse(), "0"],
    ["with one missing", [ROWS[0], ROWS[1], ROWS[3]], "-7"],
  ] as const)("check rows %s", ([, rows, balanceGap]) => {
    expect(readAccounts(buildCsv(...rows))).toMatchObject([{ balanceGap }]);
  });
});

describe("an ambiguity", () => {
  test("of day and month is asked about", () => {
    const csv = buildCsv("04/03/2026;A;5.00;");
    expect(readText(csv)).toEqual({
      question: {
        kind: "dateOrder",
        lineNumber: 2,
        value: "04/03/2026",
        readings: { dayFirst: "2026-03-04", monthFirst: "2026-04-03" },
      },
    });
    expect(readLines(csv, { dateOrder: "monthFirst" })).toMatchObject([{ date: "2026-04-03" }]);
  });

  test("of day and month is settled by another row", () => {
    expect(readLines(buildCsv("04/03/2026;A;5;", "04/13/2026;B;5;"))[0].date).toBe("2026-04-03");
  });

  test("of decimal mark is asked about", () => {
    const csv = buildCsv("2026-03-04;A;-1,250;");
    expect(readText(csv)).toMatchObject({ question: { readings: { ".": "-1250", ",": "-1.25" } } });
    expect(readAmounts(csv, { decimalMark: "." })).toEqual(["-1250"]);
  });

  test("of decimal mark is settled by another row", () => {
    expect(readAmounts(buildCsv("2026-03-04;A;1.250;", "2026-03-04;B;3,10;"))).toEqual([
      "1250",
      "3.1",
    ]);
  });

  test("of columns is asked about", () => {
    const csv = "2026-03-04,PI-77,1234.50,,765.50\n2026-03-05,INV-10,,80.00,845.50";
    expect(readText(csv)).toMatchObject({ question: { kind: "columns" } });
    expect(
      readLines(csv, { columns: { date: 0, reference: 1, debit: 2, credit: 3 } }),
    ).toMatchObject(EXPECTED_LINES);
  });
});

test.for([
  ["2026-03-05;B;12 apples;", { reason: "invalid_amount", value: "12 apples" }],
  ["31/02/2026;B;5;", { reason: "invalid_date", value: "31/02/2026" }],
  ["2026-03-05;B;;", { reason: "missing_amount" }],
  [";B;5;", { reason: "invalid_date", value: "" }],
  ["2026-03-05;B;7;5;100", { reason: "misaligned_columns" }],
  ["2026-03-05;B", { reason: "misaligned_columns" }],
] as const)("the row %j fails with its line in the file", ([row, failure]) => {
  expect(readText(buildCsv('2026-03-04;"Two\nlines";5;', row))).toEqual({
    failure: { ...failure, lineNumber: 4 },
  });
});

test.for(["", "%PDF-1.4", "Dear customer,\nthank you."])("%j is not a statement", (content) => {
  expect(readText(content)).toEqual({ failure: { reason: "not_a_statement" } });
});

test("a statement past the limit is refused", () => {
  const csv = buildCsv("2026-03-04;A;5;\n".repeat(LIMITS.statementLineCount + 1));
  expect(readText(csv)).toEqual({ failure: { reason: "too_many_lines" } });
});
