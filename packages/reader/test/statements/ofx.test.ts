import { expect, test } from "vitest";
import { readAccounts, readLines, readText } from "./read-text";

const FIELDS = "<DTPOSTED>20260304230000[-5:EST]<TRNAMT>-12,50<FITID>A1<NAME>Thé &amp; Co<MEMO>";

function buildOfx(...transactions: string[]) {
  return [
    "<OFX><STMTRS><CURDEF>EUR<BANKACCTFROM><ACCTID>0042</BANKACCTFROM>",
    ...transactions.map((fields) => `<STMTTRN>${fields}</STMTTRN>`),
    "</STMTRS></OFX>",
  ].join("\n");
}

test.for([
  ["SGML", `${FIELDS}INV-10`],
  ["XML", `${FIELDS.replace(/<(\w+)>[^<]+/g, "$&</$1>")}<![CDATA[INV-10]]></MEMO>`],
])("reads %s", ([, fields]) => {
  expect(readAccounts(buildOfx(fields))).toMatchObject([
    {
      accountNumber: "0042",
      currency: "EUR",
      lines: [{ id: "A1", date: "2026-03-04", amount: "-12.5", reference: "Thé & Co INV-10" }],
    },
  ]);
});

test("an id that two lines share is dropped, and both lines stay", () => {
  expect(readLines(buildOfx(FIELDS, FIELDS))).toMatchObject([{ id: null }, { id: null }]);
});

test("an amount in another currency is converted at its rate", () => {
  expect(
    readLines(buildOfx(`${FIELDS}<CURRENCY><CURRATE>0.9142<CURSYM>USD</CURRENCY>`)),
  ).toMatchObject([{ amount: "-11.43", foreignAmount: "12.5", foreignCurrency: "USD" }]);
});

test("a bad date fails with its line", () => {
  expect(readText(buildOfx(FIELDS, "<DTPOSTED>20261341<TRNAMT>1"))).toEqual({
    failure: { reason: "invalid_date", lineNumber: 3, value: "20261341" },
  });
});

test("a cut file fails", () => {
  expect(readText(buildOfx(FIELDS).slice(0, -40))).toEqual({
    failure: { reason: "truncated", lineNumber: 2 },
  });
});

test("unclosed CDATA sections fail as a cut file", () => {
  expect(readText(buildOfx(FIELDS + "<NAME><![CDATA[".repeat(100_000)))).toMatchObject({
    failure: { reason: "truncated" },
  });
});
