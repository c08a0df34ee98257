import { expect, test } from "vitest";
import { checkBankDetails } from "../src/rules/bank-check";

const USUAL = {
  accountNumber: "3370609182301234",
  swift: "ZQCBCNBJ",
  beneficiary: "Yiwu Trading Co., Ltd.",
  currency: "USD",
  status: "approved",
};

test.each([
  ["spacing in the number", { accountNumber: "3370 6091-8230.1234" }, "same"],
  ["XXX after the SWIFT code", { swift: "zqcbcnbjxxx" }, "same"],
  ["case and punctuation in the name", { beneficiary: "YIWU TRADING CO LTD" }, "same"],
  ["no printed name or SWIFT code", { swift: null, beneficiary: null }, "same"],
  ["another number", { accountNumber: "3370609182309999" }, "changed"],
  ["another branch", { swift: "ZQCBCNBJ92H" }, "changed"],
  ["another beneficiary", { beneficiary: "Yiwu Trading HK Ltd" }, "changed"],
  ["no number", { accountNumber: null }, "unreadable"],
])("%s (%j) gives the verdict %s", (_, changes, verdict) => {
  expect(checkBankDetails({ ...USUAL, ...changes }, [USUAL], "USD").verdict).toBe(verdict);
});

test("a supplier without an account has new details", () => {
  expect(checkBankDetails(USUAL, [], "USD").verdict).toBe("new");
});

test("an unknown account in another currency is a change, not new details", () => {
  expect(checkBankDetails({ ...USUAL, accountNumber: "999" }, [USUAL], "EUR").verdict).toBe(
    "changed",
  );
});
