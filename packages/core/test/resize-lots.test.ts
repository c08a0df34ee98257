import { expect, test } from "vitest";
import { resizeLots } from "../src/rules/resize-lots";

function createLot(containerId: string | null, outstandingQty = 100) {
  return { containerId, qty: 100, outstandingQty };
}

test("a smaller quantity leaves the units in no container first, then the latest lot", () => {
  const lots = [createLot(null), createLot("first"), createLot("second")];
  expect(resizeLots(lots, 170).changedLots).toMatchObject([
    { containerId: null, qty: 0 },
    { containerId: "second", qty: 70 },
  ]);
});

test("received units stay in their lot", () => {
  expect(resizeLots([createLot("first"), createLot("second", 10)], 150).changedLots).toMatchObject([
    { containerId: "second", qty: 90 },
    { containerId: "first", qty: 60 },
  ]);
});

test("a lot that was fully received does not grow", () => {
  expect(resizeLots([createLot("first", 0)], 130)).toEqual({ changedLots: [], extraQty: 30 });
});
