import { expect, test } from "vitest";
import { readAccounts, readText } from "./read-text";

/** `text` starts at position 46, and `amount` ends at position 104. */
function buildRecord(code: string, text: string, amount = "") {
  const start = `${code}99999    00001EUR2 00000000042  040326     ${text}`.padEnd(90);
  return (start + (amount && amount.padStart(14, "0"))).padEnd(120);
}

const RECORDS = [
  buildRecord("01", "", "60000{"),
  buildRecord("04", "   VIR ETRANGER", "50851P"),
  buildRecord("05", "LCCPI-77 DEPOSIT"),
  buildRecord("05", "NBENINGBO TRADING"),
  buildRecord("05", "MMOUSD2000000005531250400000009142"),
  buildRecord("05", "FEEEUR200000000002850"),
  buildRecord("07", "", "9148C"),
];

test.for(["\r\n", ""])("reads records separated by %j", (separator) => {
  expect(readAccounts(RECORDS.join(separator))).toMatchObject([
    {
      accountNumber: "999990000100000000042",
      balanceGap: "0",
      lines: [
        {
          date: "2026-03-04",
          amount: "-5085.17",
          reference: "VIR ETRANGER PI-77 DEPOSIT",
          counterparty: "NINGBO TRADING",
          foreignAmount: "5531.25",
          fxRate: "0.9142",
          fees: "28.5",
        },
      ],
    },
  ]);
});

test("an amount without its sign fails with its line", () => {
  expect(readText(RECORDS.join("\n").replace("50851P", "508517"))).toMatchObject({
    failure: { reason: "invalid_amount", lineNumber: 2 },
  });
});

test("a cut file fails", () => {
  expect(readText(RECORDS.slice(0, 3).join("\n"))).toEqual({
    failure: { reason: "truncated", lineNumber: 3 },
  });
});
