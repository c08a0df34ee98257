import { expect, test } from "vitest";
import { ERROR_STATUS, FIELD_ERROR_CODES } from "../src/errors";
import { messages } from "../src/locales/messages";
import { getTranslator } from "../src/locales/translator";

/** The tree with each text replaced by the names of its placeholders. */
function mapToPlaceholders(tree) {
  if (typeof tree === "string") return new Set(tree.match(/(?<=\{\{)\w+/g));
  return Object.fromEntries(
    Object.entries(tree).map(([key, child]) => [key, mapToPlaceholders(child)]),
  );
}

test.each(Object.entries(messages))(
  "%s has the same keys and placeholders in both languages",
  (_, { en, fr }) => {
    expect(mapToPlaceholders(fr)).toEqual(mapToPlaceholders(en));
  },
);

test("every error code has a text", () => {
  expect(new Set(Object.keys(messages.errors.en))).toEqual(new Set(Object.keys(ERROR_STATUS)));
});

test("every field error code has a text", () => {
  expect(new Set(Object.keys(messages.fields.en))).toEqual(new Set(FIELD_ERROR_CODES));
});

test("a whole million takes the French plural", () => {
  expect(getTranslator("fr")("common.cartons", { count: 1_000_000 })).toMatch(/000 cartons$/);
});
