import { expect, test } from "vitest";
import { findRulePositions } from "../../src/ocr/table-rules";
import { createBox, drawBars } from "./images";

const LINE = createBox(200, 100, 200, 24);

test("a stroke that continues past the line is a rule", () => {
  const image = drawBars(createBox(150, 100, 2, 80));
  expect(findRulePositions(image, LINE)).toContainEqual(expect.closeTo(0.25));
});

test("the stem of a letter is not a rule", () => {
  const image = drawBars(createBox(150, 100, 2, 24));
  expect(findRulePositions(image, LINE)).toEqual([]);
});

test("the edge of a shadow is not a rule", () => {
  const image = drawBars(createBox(100, 100, 100, 80));
  expect(findRulePositions(image, LINE)).toEqual([]);
});
