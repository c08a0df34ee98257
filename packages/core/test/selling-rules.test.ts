import { expect, test } from "vitest";
import { computeMargin } from "../src/rules/margin";
import { computeStorePrice } from "../src/rules/pricing";
import { spreadWholePayment } from "../src/rules/receivables";
import { computeLineNet, computeSalesTotals } from "../src/rules/sales-totals";

test("each line's net is rounded, then VAT once per rate", () => {
  const lines = [
    { qty: 24, unitPrice: "2.49", discountPct: "3", vatPct: "20" },
    { qty: 18, unitPrice: "7.95", discountPct: "3", vatPct: "20.00" },
    { qty: 30, unitPrice: "4.35", discountPct: "3", vatPct: "5.5" },
  ];
  const { netTotal, vatGroups, total } = computeSalesTotals(
    lines.map((line) => ({ ...line, net: computeLineNet(line, "EUR") })),
    "EUR",
  );
  expect([netTotal, ...vatGroups.map(({ vat }) => vat), total]).toEqual([
    "323.37",
    "39.36",
    "6.96",
    "369.69",
  ]);
});

const SOURCES = { override: null, unitCost: "2", markupPct: "40", basePrice: "5" };

test.each([
  ["the override comes first", { override: "9" }, "9"],
  ["then the cost plus the markup", {}, "2.8"],
  ["a markup of zero falls through to the base price", { markupPct: "0" }, "5"],
  ["a missing cost falls through to the base price", { unitCost: null }, "5"],
  ["with nothing, the price is on request", { unitCost: null, basePrice: null }, null],
  ["rounding never removes the markup", { unitCost: "0.01" }, "0.014"],
])("store price: %s", (_, changes, expected) => {
  expect(computeStorePrice({ ...SOURCES, ...changes }, "EUR")).toBe(expected);
});

test("a line without a cost stays out of the margin", () => {
  const lines = [
    { net: "100", cost: "60" },
    { net: "500", cost: null },
  ];
  expect(computeMargin(lines, "EUR")).toEqual({
    amount: "40.00",
    pct: "40.0",
    missingCostCount: 1,
  });
});

test("a payment's excess goes to the last invoice that is owed", () => {
  const shares = spreadWholePayment("100", ["60", "30", "-5"], "EUR");
  expect(shares).toEqual(["60.00", "45.00", "-5.00"]);
});
