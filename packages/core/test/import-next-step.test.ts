import { expect, test } from "vitest";
import { findNextStep } from "../src/rules/import-next-step";

const PROGRESS = {
  isDepositDue: false,
  isBalanceDue: false,
  hasContainer: true,
  hasGoodsAtPort: false,
};

test.for([
  [{ status: "quoted", isDepositDue: true }, "pay_deposit"],
  [{ status: "quoted" }, "production"],
  [{ status: "production", hasContainer: false }, "assign_container"],
  [{ status: "production", isBalanceDue: true }, "shipped"],
  [{ status: "shipped", isBalanceDue: true }, "pay_balance"],
  [{ status: "shipped" }, "telex_released"],
  [{ status: "shipped", hasGoodsAtPort: true }, "receive"],
  [{ status: "telex_released" }, "arrived"],
  [{ status: "received", isBalanceDue: true }, "pay_balance"],
  [{ status: "received" }, null],
  [{ status: "cancelled", isBalanceDue: true }, null],
])("the next step of %j is %s", ([progress, expected]) => {
  expect(findNextStep({ ...PROGRESS, ...progress })).toBe(expected);
});
