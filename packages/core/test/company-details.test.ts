import { expect, test } from "vitest";
import { deriveVatNumber } from "../src/rules/legal-identifiers";
import { parseAddressLine } from "../src/rules/postal-address";

test.each([
  ["12 rue des Docks, 93300 Aubervilliers", "12 rue des Docks", "93300", "Aubervilliers"],
  ["12 rue des Docks 93300 Aubervilliers, France", "12 rue des Docks", "93300", "Aubervilliers"],
  ["1 rue du Port, Aubervilliers", "1 rue du Port", null, "Aubervilliers"],
  ["Aubervilliers", "", null, "Aubervilliers"],
])("%s is split into a street, a postal code and a city", (line, street, postalCode, city) => {
  expect(parseAddressLine(line, "FR")).toEqual({ street, postalCode, city, country: "FR" });
});

test.each([
  ["73282932000074", "FR44732829320"],
  ["552081317", "FR03552081317"],
])("the VAT number of %s is %s", (siret, expected) => {
  expect(deriveVatNumber(siret)).toBe(expected);
});
