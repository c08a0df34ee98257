import { expect, test } from "vitest";
import { readAccounts, readAmounts, readLines, readText } from "./read-text";

const ENTRY = ":61:2603040304DR10,NTRFNONREF//B1";

function buildMt940(...textLines: string[]) {
  return [
    ":20:S1",
    ":25:0042",
    ":60F:C260301EUR4,00",
    ...textLines,
    ":62F:D260305EUR6,00",
    "-",
    "",
  ].join("\r\n");
}

test("the daily statements of an account are merged and checked", () => {
  expect(readAccounts(buildMt940(ENTRY).repeat(2))).toMatchObject([
    {
      accountNumber: "0042",
      currency: "EUR",
      balanceGap: "0",
      lines: [{ amount: "-10" }, { amount: "-10" }],
    },
  ]);
});

test.for([
  ["C", "1.5"],
  ["D", "-1.5"],
  ["RC", "-1.5"],
  ["RD", "1.5"],
  ["CR", "1.5"],
])("the mark %s gives %s", ([mark, expected]) => {
  expect(readAmounts(buildMt940(`:61:260304${mark}1,5NTRFNONREF`))).toEqual([expected]);
});

test.for([
  ["2612310102", "2027-01-02"],
  ["2701021231", "2026-12-31"],
  ["260230", "2026-02-28"],
])("the dates %s are booked on %s", ([dates, date]) => {
  expect(readLines(buildMt940(`:61:${dates}D1,NTRFNONREF`))).toMatchObject([{ date }]);
});

test.for([
  ["numbered subfields", [":86:166?20SVWZ+INV", "-10?32Maison Durand"]],
  ["code words", [":86:/EREF/NOTPROVIDED/BENM//NAME/Maison Durand/REMI/INV-10/ISDT/2026-03-04"]],
  ["composite code words", [":86:/CNTP/NL00TEST01/TESTNL2A/Maison Durand///REMI/USTD//INV-10/"]],
] as const)("reads %s", ([, textLines]) => {
  expect(readLines(buildMt940(ENTRY, ...textLines))).toMatchObject([
    { reference: "INV-10", counterparty: "Maison Durand" },
  ]);
});

test("reads the original amount, the rate and the charges", () => {
  expect(
    readLines(buildMt940(ENTRY, ":86:/OCMT/USD10,00//CHGS/EUR1,//EXCH/0,9/PI-77")),
  ).toMatchObject([
    { reference: "PI-77", foreignAmount: "10", foreignCurrency: "USD", fees: "1", fxRate: "0.9" },
  ]);
});

test("a bad entry fails with its line", () => {
  expect(readText(buildMt940(ENTRY, ":61:260304X1,NTRF"))).toMatchObject({
    failure: { reason: "malformed", lineNumber: 5 },
  });
});

test("a cut file fails", () => {
  expect(readText(buildMt940(ENTRY).split(":62F:")[0])).toEqual({
    failure: { reason: "truncated", lineNumber: 4 },
  });
});
