import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { Formatter } from "../src/format";
import { toMoneyString } from "../src/money/currency";
import { toDecimal } from "../src/money/decimal";
import { parseTypedDecimal, parseTypedInteger } from "../src/money/parse-number";

test.each([
  ["1.005", "EUR", "1.01"],
  ["-1.005", "EUR", "-1.01"],
  ["-0.004", "EUR", "0.00"],
  ["10.5", "JPY", "11"],
  ["1.0005", "TND", "1.001"],
])("%s %s rounds to %s", (value, currency, expected) => {
  expect(toMoneyString(value, currency)).toBe(expected);
});

describe.each(["en", "fr"])("typed in %s", (language) => {
  test.each([
    "1 234,56",
    "1,234.56",
    "1.234,56",
    "1234.56",
    "1234,56",
    "1\u202f234,56",
    "1'234.56",
  ])("%s is 1234.56", (text) => {
    expect(parseTypedDecimal(text, language)).toBe("1234.56");
  });

  test("0,125 is a fraction", () => {
    expect(parseTypedDecimal("0,125", language)).toBe("0.125");
  });

  test.each(["", "abc", "1,2,3", "1.2.3", "12 34", "1e3", "--1", "."])(
    "%j is not a number",
    (text) => {
      expect(parseTypedDecimal(text, language)).toBeNull();
    },
  );

  test("what a field shows parses back to its value", () => {
    const property = fc.property(fc.integer(), fc.nat(6), (digits, scale) => {
      const value = toDecimal(`${digits}e-${scale}`).toString();
      expect(parseTypedDecimal(new Formatter(language).formatEditableNumber(value), language)).toBe(
        value,
      );
    });
    fc.assert(property, { seed: 1 });
  });
});

test.each([
  ["en", "3485"],
  ["fr", "3.485"],
])("3,485 in %s is %s", (language, expected) => {
  expect(parseTypedDecimal("3,485", language)).toBe(expected);
});

test.each([
  ["1.000", 1000],
  ["1,000", 1000],
  ["1 000", 1000],
  ["1.5", null],
])("the integer %s is %s", (text, expected) => {
  expect(parseTypedInteger(text)).toBe(expected);
});

test.each([
  ["en", "12906.25", "USD", "USD 12,906.25"],
  ["en", "-1000", "EUR", "-€1,000.00"],
  ["fr", "-1234567.5", "EUR", "-1 234 567,50 €"],
  ["en", "9007199254740993.01", "EUR", "€9,007,199,254,740,993.01"],
])("in %s, %s %s reads %s", (language, value, currency, expected) => {
  expect(new Formatter(language).formatMoney(value, currency)).toBe(
    expected.replaceAll(" ", "\u00a0"),
  );
});
