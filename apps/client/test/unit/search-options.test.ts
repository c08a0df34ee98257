import { currencies } from "@iom/core/locales/currencies";
import { expect, test } from "vitest";
import { searchOptions } from "../../src/ui/search-options";

function searchCurrencies(language: "en" | "fr", search: string) {
  const options = Object.entries(currencies[language]).map(([label, detail]) => ({
    label,
    detail,
  }));
  return searchOptions(options, search).map((option) => option.label);
}

test("a currency is found by its name, without accents", () => {
  expect(searchCurrencies("fr", "etats-unis")).toEqual(["USD"]);
});

test("a currency's code comes before the names that contain it", () => {
  expect(searchCurrencies("en", "ron")).toEqual(["RON", "DKK", "NOK", "SEK"]);
});
