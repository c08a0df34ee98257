import fc from "fast-check";
import { expect, test } from "vitest";
import {
  chainTransforms,
  createRotation,
  createTranslation,
  invertTransform,
  measureDistance,
  transformPoint,
  type Homography,
} from "../../src/ocr/geometry";
import { rectifyPage } from "../../src/ocr/rectify-page";
import { findBox } from "../sources/page-queries";

const IMAGE = { width: 2000, height: 2000 };
const LINE_HEIGHT = 24;

function generateBetween(min: number, max: number) {
  return fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000);
}

const cameras = fc
  .tuple(
    generateBetween(-Math.PI, Math.PI),
    generateBetween(-1e-4, 1e-4),
    generateBetween(-1e-4, 1e-4),
  )
  .map(([angle, yaw, pitch]) =>
    chainTransforms(
      [1, 0, 0, 0, 1, 0, yaw, pitch, 1],
      createRotation(angle),
      createTranslation(1000, 1000),
    ),
  );

/** A left-aligned table of cells A0 to E9, as seen through `camera`. */
function photographTable(camera: Homography) {
  return ["A", "B", "C", "D", "E"].flatMap((column, columnIndex) =>
    Array.from({ length: 10 }, (_, rowIndex) => {
      const x = 250 * columnIndex - 600;
      const y = 120 * rowIndex - 540;
      const start = transformPoint(camera, { x, y });
      const end = transformPoint(camera, { x: x + 120 + ((rowIndex * 37) % 90), y });
      const box = {
        center: { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 },
        angle: Math.atan2(end.y - start.y, end.x - start.x),
        width: measureDistance(start, end),
        height: LINE_HEIGHT,
      };
      return { text: `${column}${rowIndex}`, confidence: 1, box };
    }),
  );
}

const rectifiedTables = fc
  .sample(cameras, { seed: 1, numRuns: 20 })
  .map((camera) => rectifyPage(photographTable(camera), IMAGE).text);

test("a row has one y across the page from any viewpoint", () => {
  for (const page of rectifiedTables) {
    expect(Math.abs(findBox(page, "A0").y - findBox(page, "E0").y)).toBeLessThan(LINE_HEIGHT / 6);
    expect(Math.abs(findBox(page, "A9").y - findBox(page, "E9").y)).toBeLessThan(LINE_HEIGHT / 6);
  }
});

test("a column has one x down the page from any viewpoint", () => {
  for (const page of rectifiedTables) {
    expect(Math.abs(findBox(page, "A0").x - findBox(page, "A9").x)).toBeLessThan(LINE_HEIGHT / 2);
    expect(Math.abs(findBox(page, "E0").x - findBox(page, "E9").x)).toBeLessThan(LINE_HEIGHT / 2);
  }
});

test("the first cell is at the top left from any viewpoint", () => {
  for (const page of rectifiedTables) {
    expect(findBox(page, "A0").x).toBeLessThan(findBox(page, "E9").x);
    expect(findBox(page, "A0").y).toBeLessThan(findBox(page, "E9").y);
  }
});

test("the inverse transform finds a box in the photo", () => {
  const runs = photographTable(chainTransforms(createRotation(2), createTranslation(1000, 1000)));
  const { text, imageToPage } = rectifyPage(runs, IMAGE);
  const { x, y, width, height } = findBox(text, "A0");
  const center = transformPoint(invertTransform(imageToPage), {
    x: x + width / 2,
    y: y + height / 2,
  });
  expect(measureDistance(center, runs[0].box.center)).toBeCloseTo(0);
});

test("a photo without text keeps its size", () => {
  expect(rectifyPage([], IMAGE).text).toEqual({ origin: "ocr", ...IMAGE, boxes: [] });
});
