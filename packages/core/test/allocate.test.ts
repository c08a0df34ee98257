import fc from "fast-check";
import { expect, test } from "vitest";
import { allocate } from "../src/money/allocate";
import { sumDecimals, toDecimal } from "../src/money/decimal";

function allocateText(total: string, weights: number[], scale = 2) {
  return allocate(toDecimal(total), weights.map(toDecimal), scale).map((share) =>
    share.toFixed(scale),
  );
}

test("ties go to the earlier weight", () => {
  expect(allocateText("5211.14", [20, 20, 20])).toEqual(["1737.05", "1737.05", "1737.04"]);
});

test("the odd cent goes to the largest remainder", () => {
  expect(allocateText("1.00", [1, 2])).toEqual(["0.33", "0.67"]);
});

test("a credit is shared like the same charge", () => {
  expect(allocateText("-1.00", [1, 1, 1])).toEqual(["-0.34", "-0.33", "-0.33"]);
});

test("a currency without decimals gets whole shares", () => {
  expect(allocateText("100", [1, 1, 1], 0)).toEqual(["34", "33", "33"]);
});

test("weights that sum to zero are refused, not split equally", () => {
  expect(() => allocateText("10", [0, 0])).toThrow(RangeError);
});

test("shares add up to the total, each within a cent of its exact value", () => {
  const amounts = fc.integer().map((cents) => toDecimal(cents).div(100));
  const weightLists = fc.array(fc.integer({ min: 1 }).map(toDecimal), {
    minLength: 1,
    maxLength: 30,
  });
  const property = fc.property(amounts, weightLists, (total, weights) => {
    const shares = allocate(total, weights, 2);
    expect(sumDecimals(shares).eq(total)).toBe(true);
    for (const [index, share] of shares.entries()) {
      const exactShare = total.times(weights[index]).div(sumDecimals(weights));
      expect(share.minus(exactShare).abs().lt("0.01")).toBe(true);
    }
  });
  fc.assert(property, { seed: 1 });
});
