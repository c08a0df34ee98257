import { expect, test } from "vitest";
import { indexById } from "../src/collections";
import { acceptChanges, addOrderToCart, checkCart, setCartQty } from "../src/rules/cart";
import { getOrderableQty } from "../src/rules/store-orders";

const MUG = { id: "mug", name: "Mug", price: "1.4", unitsPerCarton: 24, orderableQty: 72 };
const CART = setCartQty([], MUG, 48);

test.for([
  { available: 82, unitsPerCarton: 24, expected: 72 },
  { available: 5, unitsPerCarton: 24, expected: 5 },
  { available: -3, unitsPerCarton: 24, expected: 0 },
  { available: 82, unitsPerCarton: null, expected: 82 },
])("$available available in cartons of $unitsPerCarton offers $expected", (example) => {
  expect(getOrderableQty(example.available, example.unitsPerCarton)).toBe(example.expected);
});

test("a quantity is capped at what can be ordered", () => {
  expect(setCartQty(CART, MUG, 240)).toMatchObject([{ qty: 72 }]);
});

test("changing a quantity does not accept a new price", () => {
  const repriced = { ...MUG, price: "1.5" };
  const lines = setCartQty(CART, repriced, 24);
  expect(checkCart(lines, indexById([repriced]))).toMatchObject([{ isRepriced: true }]);
});

test("a price written with another scale has not changed", () => {
  expect(checkCart(CART, indexById([{ ...MUG, price: "1.40" }]))).toMatchObject([
    { isRepriced: false },
  ]);
});

test("accepting the changes drops a product that left the catalogue", () => {
  expect(acceptChanges(checkCart(CART, new Map()))).toEqual([]);
});

test("reordering a part carton asks for a whole one, and counts what is missing", () => {
  const orderLines = [
    { productId: "mug", orderedQty: 5 },
    { productId: "bowl", orderedQty: 12 },
  ];
  expect(addOrderToCart([], orderLines, indexById([MUG]))).toMatchObject({
    lines: [{ qty: 24 }],
    shortLineCount: 1,
  });
});
