import { CalendarDateInput } from "@iom/core/contract/fields";
import { parseCoordinates } from "@iom/core/geography";
import { LANGUAGES } from "@iom/core/language";
import { LIMITS } from "@iom/core/limits";
import { parseTypedDecimal, parseTypedInteger } from "@iom/core/money/parse-number";
import { expect, test } from "vitest";
import { checkProperty, damageText, FUZZ_OPTIONS } from "./support/damage";

const RUN_COUNT = 300;
const NUMBER_TEXTS = ["1 234,56", "-1,234.56", "1.234.567,8", ".5", "12"];

function isPlainDecimal(value) {
  return /^-?\d+(\.\d+)?$/.test(value);
}

test.for([
  ...LANGUAGES.map((language) => ({
    name: `a decimal in ${language}`,
    texts: NUMBER_TEXTS,
    parseText: (text) => parseTypedDecimal(text, language),
    isValid: isPlainDecimal,
  })),
  {
    name: "an integer",
    texts: NUMBER_TEXTS,
    parseText: parseTypedInteger,
    isValid: Number.isSafeInteger,
  },
  {
    name: "a date",
    texts: ["2026-02-28", "2024-12-31"],
    parseText: (text) => CalendarDateInput.safeParse(text).data ?? null,
    isValid: (date) => new Date(date).toISOString() === `${date}T00:00:00.000Z`,
  },
  {
    name: "a pair of coordinates",
    texts: ["48.86512, 2.37764", "(-33,9; 151,2)"],
    parseText: parseCoordinates,
    isValid: ({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180,
  },
])("$name that is damaged gives a valid value or null", FUZZ_OPTIONS, (parser) =>
  checkProperty(parser.name, RUN_COUNT, (pick) => {
    const text = damageText(pick(parser.texts), pick);
    expect(parser.parseText(text), text).toSatisfy(
      (value) => value === null || parser.isValid(value),
    );
  }),
);

test("a text past the length limit is not a number", () => {
  expect(parseTypedDecimal("1".repeat(LIMITS.numberTextLength + 1), "en")).toBeNull();
});
