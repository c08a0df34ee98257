import { parseProforma } from "@iom/reader/proforma/parse-proforma";
import { describe, expect, test } from "vitest";
import { drawPage } from "./draw-page";

function parseTotals(...rows: [label: string, amount: string][]) {
  const lines = [
    "Description     Qty     Price   Amount",
    "Stoneware mug   2,000   $0.50   $1,000.00",
    "",
    ...rows.map(([label, amount]) => label.padEnd(32) + amount),
  ];
  return parseProforma([drawPage(lines.join("\n"))]);
}

describe("the lines as a whole", () => {
  test("are doubted when they do not make the total", () => {
    expect(parseTotals(["Total", "1,450.00"]).doubts).toContain("lines");
  });

  test("are doubted when a large charge of no known kind makes the total", () => {
    const { doubts } = parseTotals(["Salad bowl", "450.00"], ["Total", "1,450.00"]);
    expect(doubts).toContain("lines");
  });

  test("are not doubted when a known charge makes the total", () => {
    const { doubts } = parseTotals(["Sea freight", "450.00"], ["Total", "1,450.00"]);
    expect(doubts).not.toContain("lines");
  });
});

test("a sample fee that was paid earlier is a deduction", () => {
  const { charges } = parseTotals(["Less sample fee paid", "120.00"], ["Total", "880.00"]);
  expect(charges).toMatchObject([{ amount: "-120.00" }]);
});

test("the balance due is the total where no other is printed", () => {
  const draft = parseTotals(
    ["Subtotal", "1,000.00"],
    ["Pallets", "90.00"],
    ["Balance due", "1,090.00"],
  );
  expect(draft.total).toBe("1090.00");
});

test("the balance due after a deposit is not the total", () => {
  const draft = parseTotals(
    ["Subtotal", "1,000.00"],
    ["Deposit", "200.00"],
    ["Balance due", "800.00"],
  );
  expect(draft.total).toBe("1000.00");
});

test("a total without a label is doubted when a larger figure follows it", () => {
  const { doubts } = parseTotals(["", "1,000.00"], ["", "90.00"], ["", "1,090.00"]);
  expect(doubts).toContain("total");
});

test("the balance after a deduction is the total", () => {
  const draft = parseTotals(
    ["Total", "1,000.00"],
    ["Less compensation", "40.00"],
    ["Balance", "960.00"],
  );
  expect(draft.total).toBe("960.00");
});

test("a bare amount takes its label from the heading above it", () => {
  const { charges } = parseTotals(["Freight cost", ""], ["Amount", "90.00"], ["Total", "1,090.00"]);
  expect(charges).toEqual([{ label: "Freight cost", amount: "90.00" }]);
});
