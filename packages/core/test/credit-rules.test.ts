import fc from "fast-check";
import { expect, test } from "vitest";
import { sumDecimals, toDecimal } from "../src/money/decimal";
import { computeCreditTotals, priceCreditLine, subtractVatGroups } from "../src/rules/credit-notes";
import { spreadPayment } from "../src/rules/receivables";
import { computeLineNet, computeSalesTotals } from "../src/rules/sales-totals";

test("however a line is credited in parts, none is negative and they add up to its total", () => {
  const sales = fc.record({
    quantities: fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 12 }),
    unitPrice: fc
      .integer({ min: 1, max: 9000 })
      .map((mills) => toDecimal(mills).div(1000).toString()),
    discountPct: fc.constantFrom(null, "3", "12.5"),
    vatPct: fc.constantFrom("20", "5.5"),
  });
  const property = fc.property(sales, ({ quantities, vatPct, ...price }) => {
    const qty = quantities.reduce((a, b) => a + b);
    const net = computeLineNet({ ...price, qty }, "EUR");
    const invoice = computeSalesTotals([{ net, vatPct }], "EUR");

    let remainingQty = qty;
    let remainingGroups = invoice.vatGroups;
    const credits = quantities.map((creditedQty) => {
      const line = {
        ...price,
        remainingQty,
        remainingNet: remainingGroups[0].net,
        hasPriceCredit: false,
      };
      const credit = priceCreditLine(line, { qty: creditedQty, reason: "returned" }, "EUR");
      const totals = computeCreditTotals([{ ...credit, vatPct }], remainingGroups, "EUR");
      remainingQty -= creditedQty;
      remainingGroups = subtractVatGroups(remainingGroups, totals.vatGroups, "EUR");
      return totals;
    });

    expect(JSON.stringify(credits)).not.toContain("-");
    expect(sumDecimals(credits.map((credit) => credit.total)).toFixed(2)).toBe(invoice.total);
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});

test.each([
  ["150", ["100", "80", "20"], ["100.00", "50.00", "0.00"]],
  ["90", ["100", "-10", "20"], ["100.00", "-10.00", "0.00"]],
  ["500", ["100"], ["100.00"]],
])("a payment of %s over balances %j is spread as %j", (amount, balances, expected) => {
  expect(spreadPayment(amount, balances, "EUR")).toEqual(expected);
});
