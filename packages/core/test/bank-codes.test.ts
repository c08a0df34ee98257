import { expect, test } from "vitest";
import { findForeignBankCountry, isInvalidIban, markDifferences } from "../src/rules/bank-codes";

test.each([
  ["tr65 0006 2000 4170 0009 0712 34", false],
  ["TR650006200041700009071235", true],
  ["TR65000620004170000907123", true],
  ["3370 6091 8230 9380", false],
  ["NRA15602002010590009448", false],
])("isInvalidIban(%s) is %s", (accountNumber, expected) => {
  expect(isInvalidIban(accountNumber)).toBe(expected);
});

test.each([
  ["33706091", "HSBCHKHH", "CN", "HK"],
  ["33706091", "ZQCBCNBJ92H", "CN", null],
  ["GB29NWBK60161331926819", "TGBATRIS", "TR", "GB"],
  ["33706091", null, "CN", null],
])(
  "account %s at %s of a supplier in %s is foreign in %s",
  (accountNumber, swift, country, expected) => {
    expect(findForeignBankCountry({ accountNumber, swift, beneficiary: null }, country)).toBe(
      expected,
    );
  },
);

test.each([
  ["accountNumber", "TR90 0712 99", "TR65071234", "TR[90] 0712 [99]"],
  ["accountNumber", "123945", "12345", "123[9]45"],
  ["swift", "TGBATRIS123", "TGBATRIS", "TGBATRIS[123]"],
  ["beneficiary", "Anadolu Çam Ltd.", "ANADOLU CAN LTD", "Anadolu Ça[m] Ltd."],
])("%s %s against %s is marked %s", (field, value, other, expected) => {
  const segments = markDifferences(field, value, other);
  expect(segments.map(({ text, isDifferent }) => (isDifferent ? `[${text}]` : text)).join("")).toBe(
    expected,
  );
});
