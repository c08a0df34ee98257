import { expect, test } from "vitest";
import { listPossibleAccounts } from "../../src/features/statements/match-account";

const NUMBERED = { accountNumber: "FR76 9999 9000 0100 0000 0004 218" };
const UNNUMBERED = { accountNumber: null };

test("a national number finds the account whose IBAN contains it", () => {
  expect(listPossibleAccounts([UNNUMBERED, NUMBERED], "00000000042")).toEqual([NUMBERED]);
});

test("another number rules that account out", () => {
  expect(listPossibleAccounts([UNNUMBERED, NUMBERED], "00000000043")).toEqual([UNNUMBERED]);
});

test("a file without a number may belong to any account", () => {
  expect(listPossibleAccounts([UNNUMBERED, NUMBERED], null)).toEqual([UNNUMBERED, NUMBERED]);
});
