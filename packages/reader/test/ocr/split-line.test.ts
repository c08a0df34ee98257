import { expect, test } from "vitest";
import { splitLine } from "../../src/ocr/split-line";

const CHARACTER_WIDTH = 10;

/** Splits a typewritten line, in which each character and space takes half a line height. */
function splitTypedLine(line: string, rulePositions: number[] = []) {
  const width = CHARACTER_WIDTH * line.length;
  const characters = line
    .split("")
    .map((text, index) => ({
      text,
      probability: text === "?" ? 0.25 : 1,
      position: (index + 0.5) / line.length,
      followsSpace: line[index - 1] === " ",
    }))
    .filter(({ text }) => text !== " ");
  const box = { center: { x: width / 2, y: 0 }, angle: 0, width, height: 2 * CHARACTER_WIDTH };
  return splitLine(box, characters, rulePositions);
}

test("a wide gap separates cells", () => {
  expect(splitTypedLine("1200    0.85")).toMatchObject([
    { text: "1200", box: { center: { x: expect.closeTo(20) }, width: expect.closeTo(40) } },
    { text: "0.85", box: { center: { x: expect.closeTo(100) }, width: expect.closeTo(40) } },
  ]);
});

test("a space between words does not separate cells", () => {
  expect(splitTypedLine("GLASS JAR")).toMatchObject([{ text: "GLASS JAR" }]);
});

test("a vertical rule separates cells that touch", () => {
  expect(splitTypedLine("2448", [0.5])).toMatchObject([{ text: "24" }, { text: "48" }]);
});

test("a rule that was read as a bar separates cells", () => {
  expect(splitTypedLine("24|48")).toMatchObject([{ text: "24" }, { text: "48" }]);
});

test("a weak character lowers the confidence of its own cell only", () => {
  expect(splitTypedLine("2?    48")).toMatchObject([{ confidence: 0.25 }, { confidence: 1 }]);
});
