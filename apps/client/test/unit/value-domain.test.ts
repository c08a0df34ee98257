import { expect, test } from "vitest";
import { computeValueDomain } from "../../src/ui/chart/value-domain";

test("the domain spans the negative and positive stacks separately", () => {
  const bars = [
    { label: "A", values: [5, -2, 3] },
    { label: "B", values: [-1, -3, 4] },
  ];
  expect(computeValueDomain(bars)).toEqual([-4, 8]);
});

test("bars of zeros get a domain that is not empty", () => {
  expect(computeValueDomain([{ label: "A", values: [0] }])).toEqual([0, 1]);
});
