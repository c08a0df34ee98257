import { DAY_MS, MINUTE_MS } from "@iom/core/dates";
import { expect, test } from "vitest";
import { getOfflineRefusal } from "../../src/data/offline-rules";
import { getWriteContext } from "../../src/data/write-context";

test.each([
  [DAY_MS - MINUTE_MS, null],
  [DAY_MS + MINUTE_MS, "offline_too_long"],
])("an edit %i ms after the last confirmation gives %s", (ageMs, expected) => {
  const edit = { endpointName: "updateStore", input: {} };
  expect(getOfflineRefusal(edit, Date.now() - ageMs)).toBe(expected);
});

test.each([
  ["issueSalesDoc", {}, "unreachable"],
  ["createSalesDoc", { shouldIssue: true }, "unreachable"],
  ["issueCreditNote", {}, "unreachable"],
  ["confirmOrders", {}, "unreachable"],
  ["receiveImport", {}, "unreachable"],
  ["confirmBankMatches", {}, "unreachable"],
  ["addSupplierAccount", {}, "unreachable"],
  ["createSupplier", { account: { accountNumber: "1" } }, "bank_details_offline"],
  ["createSupplier", { account: null }, null],
])("%s with %o gives %s offline", (endpointName, input, expected) => {
  expect(getOfflineRefusal({ endpointName, input }, Date.now())).toBe(expected);
});

test.each([
  ["FR1", null],
  ["FR2", "bank_details_offline"],
])("legal details saved with IBAN %s over FR1 give %s", (iban, expected) => {
  const origin = { fields: { iban: "FR1" } };
  const edit = { endpointName: "updateLegalDetails", input: { iban }, origin };
  expect(getOfflineRefusal(edit, Date.now())).toBe(expected);
});

test.each([
  ["saveCountLine", { productId: "mug" }, "createProduct", { id: "mug" }, ["first"]],
  ["saveCountLine", { productId: "mug" }, "updateProduct", { id: "mug", version: 1 }, []],
  ["saveCountLine", { stockCountId: "c1" }, "saveCountLine", { stockCountId: "c1" }, []],
  ["postStockCount", { id: "c1" }, "saveCountLine", { stockCountId: "c1" }, ["first"]],
  ["receiveImport", { importId: "i1" }, "updateImport", { id: "i1", version: 1 }, ["first"]],
])("%s %o after %s %o depends on %o", (endpointName, input, firstName, firstInput, expected) => {
  const entries = [{ id: "first", endpointName: firstName, input: firstInput, uploads: [] }];
  expect(getWriteContext({ endpointName, input }, entries).prerequisiteIds).toEqual(expected);
});
