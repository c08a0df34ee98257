import { expect, test, vi } from "vitest";
import { detectLines } from "../../src/ocr/detect-lines";
import type { Tensor } from "../../src/ocr/models";
import { createBox, drawBars } from "./images";

vi.setConfig({ testTimeout: 30_000 });

/** Stands in for the detection model: every dark pixel is text. */
async function detectDarkPixels({ data, dims: [, , height, width] }: Tensor) {
  const firstPlane = data.subarray(0, height * width);
  return { data: firstPlane.map((value) => (value < 0 ? 1 : 0)), dims: [1, 1, height, width] };
}

test.each([0, 0.1, 0.7, -1.4])("a line at %d radians is found whole, in place", async (angle) => {
  const lines = await detectLines(drawBars(createBox(180, 160, 200, 10, angle)), detectDarkPixels);
  expect(lines).toMatchObject([
    {
      center: { x: expect.closeTo(180, 0), y: expect.closeTo(160, 0) },
      angle: expect.closeTo(angle),
    },
  ]);
});

test("a single digit takes the direction of the page", async () => {
  const image = drawBars(createBox(200, 60, 200, 10, 0.1), createBox(200, 200, 4, 10, 0.1));
  const lines = await detectLines(image, detectDarkPixels);
  expect(lines.map(({ angle }) => angle)).toEqual([expect.closeTo(0.1), expect.closeTo(0.1)]);
});

test("a blank image has no lines", async () => {
  expect(await detectLines(drawBars(), detectDarkPixels)).toEqual([]);
});
