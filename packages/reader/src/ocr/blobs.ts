import { createRotation, transformPoint, type Point, type RotatedBox } from "./geometry";
import type { ProbabilityMap } from "./probability-map";

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.55;
const MIN_PIXEL_COUNT = 8;

/** The connected regions of text in a probability map, each as the centres of its pixels. */
export function findBlobs({ probabilities, width }: ProbabilityMap): Point[][] {
  const visited = new Uint8Array(probabilities.length);

  function claimPixel(index: number): boolean {
    if ((probabilities[index] ?? 0) <= MIN_PIXEL_PROBABILITY || visited[index]) return false;
    visited[index] = 1;
    return true;
  }

  const blobs: Point[][] = [];
  for (let seed = 0; seed < probabilities.length; seed++) {
    if (!claimPixel(seed)) continue;
    const indexes = [seed];
    let probabilitySum = 0;
    // Breadth-first search: the loop also visits the indexes that it appends.
    for (const index of indexes) {
      probabilitySum += probabilities[index] ?? 0;
      const column = index % width;
      if (column > 0 && claimPixel(index - 1)) indexes.push(index - 1);
      if (column < width - 1 && claimPixel(index + 1)) indexes.push(index + 1);
      if (claimPixel(index - width)) indexes.push(index - width);
      if (claimPixel(index + width)) indexes.push(index + width);
    }
    if (indexes.length < MIN_PIXEL_COUNT) continue;
    if (probabilitySum / indexes.length < MIN_MEAN_PROBABILITY) continue;
    blobs.push(
      indexes.map((index) => ({ x: (index % width) + 0.5, y: Math.floor(index / width) + 0.5 })),
    );
  }
  return blobs;
}

/** The direction of a blob's principal axis, between -π/2 and π/2. */
export function findPrincipalAngle(pixels: Point[]): number {
  const meanX = pixels.reduce((sum, { x }) => sum + x, 0) / pixels.length;
  const meanY = pixels.reduce((sum, { y }) => sum + y, 0) / pixels.length;
  let covariance = 0;
  let varianceDifference = 0;
  for (const { x, y } of pixels) {
    covariance += (x - meanX) * (y - meanY);
    varianceDifference += (x - meanX) ** 2 - (y - meanY) ** 2;
  }
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

/** The smallest box at `angle` that contains every pixel. */
export function fitBox(pixels: Point[], angle: number): RotatedBox {
  const toBoxAxes = createRotation(-angle);
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const pixel of pixels) {
    const { x, y } = transformPoint(toBoxAxes, pixel);
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const middle = { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 };
  return {
    center: transformPoint(createRotation(angle), middle),
    angle,
    width: max.x - min.x + 1,
    height: max.y - min.y + 1,
  };
}
