import { expect, test } from "vitest";
import { createRotation, transformPoint } from "../../src/ocr/geometry";
import { convertMlKitLine } from "../../src/ocr/ml-kit-lines";
import { findTextArea } from "../../src/ocr/text-area";

function createLine(angle: number) {
  const rotatePoint = (x: number, y: number) => transformPoint(createRotation(angle), { x, y });
  const listCorners = (left: number, right: number) =>
    [
      rotatePoint(left, 200),
      rotatePoint(right, 200),
      rotatePoint(right, 220),
      rotatePoint(left, 220),
    ] as const;
  return {
    cornerPoints: listCorners(0, 200),
    elements: [
      { text: "Glass", cornerPoints: listCorners(0, 50) },
      { text: "jar", cornerPoints: listCorners(58, 90) },
      { text: "1200", cornerPoints: listCorners(160, 200) },
    ],
  };
}

test.each([0, Math.PI / 2, 3])("a line at %d radians is split at its wide gap", (angle) => {
  expect(convertMlKitLine(createLine(angle))).toMatchObject([
    { text: "Glass jar", box: { angle: expect.closeTo(angle), width: expect.closeTo(91) } },
    { text: "1200", box: { angle: expect.closeTo(angle), width: expect.closeTo(41) } },
  ]);
});

test("the text area has a margin that stops at the image's edge", () => {
  const area = findTextArea(convertMlKitLine(createLine(0)), { width: 1000, height: 1000 });
  expect(area).toEqual({
    x: 0,
    y: expect.closeTo(0.12),
    width: expect.closeTo(0.28),
    height: expect.closeTo(0.18),
  });
});
