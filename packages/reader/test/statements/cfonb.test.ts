import { expect, test } from "vitest";
import { readAccounts, readText } from "./read-text";
import { CFONB_RECORDS } from "./statement-texts";

test.for(["\r\n", ""])("reads records separated by %j", (separator) => {
  expect(readAccounts(CFONB_RECORDS.join(separator))).toMatchObject([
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
  expect(readText(CFONB_RECORDS.join("\n").replace("50851P", "508517"))).toMatchObject({
    failure: { reason: "invalid_amount", lineNumber: 2 },
  });
});

test("a cut file fails", () => {
  expect(readText(CFONB_RECORDS.slice(0, 3).join("\n"))).toEqual({
    failure: { reason: "truncated", lineNumber: 3 },
  });
});
