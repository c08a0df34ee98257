import { expect, test } from "vitest";
import { createTranslation } from "../../src/ocr/geometry";
import { limitImageSize, warpImage } from "../../src/ocr/image";

const TWO_PIXELS = {
  width: 2,
  height: 1,
  data: Uint8ClampedArray.of(0, 200, 255, 255, 100, 0, 55, 255),
};

function samplePixel(x: number) {
  return [...warpImage(TWO_PIXELS, createTranslation(x, 0), { width: 1, height: 1 }).data];
}

test("each channel is interpolated on its own", () => {
  expect(samplePixel(0.25)).toEqual([25, 150, 205, 255]);
});

test("a position outside the image is white", () => {
  expect(samplePixel(2)).toEqual([255, 255, 255, 255]);
});

test("a large image is reduced in proportion", () => {
  expect(limitImageSize({ width: 3000, height: 4000 })).toEqual({ width: 1920, height: 2560 });
});

test("a small image is not enlarged", () => {
  expect(limitImageSize({ width: 700, height: 500 })).toEqual({ width: 700, height: 500 });
});
