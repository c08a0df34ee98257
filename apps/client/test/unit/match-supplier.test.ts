import { expect, test } from "vitest";
import { matchSupplier } from "../../src/data/match-supplier";

const SUPPLIERS = [
  "Li",
  "Yiwu",
  "Yiwu Hengmiao",
  "Anadolu Cam Sanayi A.Ş.",
  "Ningbo Star Trading Co., Ltd",
].map((name, index) => ({
  name,
  isArchived: false,
  accounts: [{ accountNumber: `1000${index}` }],
}));

test.each([
  ["YIWU HENGMIAO HOUSEHOLD CO.,LTD", null, "Yiwu Hengmiao", false],
  ["ANADOLU CAM SANAYI AS", null, "Anadolu Cam Sanayi A.Ş.", false],
  ["ANADOLU CAN SANAYI A.S.", null, "Anadolu Cam Sanayi A.Ş.", true],
  ["Anadolu Cam", null, "Anadolu Cam Sanayi A.Ş.", true],
  [null, "1000 2", "Yiwu Hengmiao", false],
  ["Yiwu Hengmiao", "10003", "Yiwu Hengmiao", false],
])("%s with account %s is %s", (name, accountNumber, expectedName, isDoubtful) => {
  expect(matchSupplier(SUPPLIERS, { name, accountNumber })).toMatchObject({
    supplier: { name: expectedName },
    isDoubtful,
  });
});

test.each(["Foshan Limited", "Ningbo Ocean Trading Co., Ltd", null])(
  "%s matches no supplier",
  (name) => {
    expect(matchSupplier(SUPPLIERS, { name, accountNumber: null })).toBeNull();
  },
);
