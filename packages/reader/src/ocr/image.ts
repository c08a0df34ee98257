import {
  chainTransforms,
  createBoxTransform,
  createScaling,
  type Homography,
  type RotatedBox,
  type Size,
} from "./geometry";

/** Four bytes per pixel, row by row, as in the DOM's `ImageData`. */
export interface RgbaImage extends Size {
  data: Uint8ClampedArray;
}

export const BYTES_PER_PIXEL = 4;
const COLOR_CHANNEL_COUNT = 3;
const WHITE = 255;

/** About 220 dpi on A4: larger images are no easier to read and take more memory. */
export const MAX_IMAGE_LENGTH = 2560;

/** The size to which an image is reduced before recognition. */
export function limitImageSize({ width, height }: Size, maxLength = MAX_IMAGE_LENGTH): Size {
  const scale = Math.min(maxLength / Math.max(width, height), 1);
  return {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.max(Math.round(height * scale), 1),
  };
}

/**
 * Resamples `source` bilinearly into an image of the given size. `toSource` maps the new image's
 * coordinates to those of `source`; pixels that fall outside it are white.
 */
export function warpImage(source: RgbaImage, toSource: Homography, size: Size): RgbaImage {
  const { width, height } = size;
  const data = new Uint8ClampedArray(width * height * BYTES_PER_PIXEL).fill(WHITE);
  const [a, b, c, d, e, f, g, h, i] = toSource;
  let offset = 0;
  for (let y = 0.5; y < height; y++) {
    for (let x = 0.5; x < width; x++, offset += BYTES_PER_PIXEL) {
      const divisor = g * x + h * y + i;
      const sourceX = (a * x + b * y + c) / divisor;
      const sourceY = (d * x + e * y + f) / divisor;
      if (sourceX < 0 || sourceY < 0 || sourceX > source.width || sourceY > source.height) continue;
      interpolatePixel(source, sourceX, sourceY, data, offset);
    }
  }
  return { width, height, data };
}

/** The content of `box`, upright and stretched to `size`. */
export function cropImage(source: RgbaImage, box: RotatedBox, size: Size): RgbaImage {
  const toUnitSquare = createScaling(1 / size.width, 1 / size.height);
  return warpImage(source, chainTransforms(toUnitSquare, createBoxTransform(box)), size);
}

function interpolatePixel(
  { data, width, height }: RgbaImage,
  x: number,
  y: number,
  target: Uint8ClampedArray,
  targetOffset: number,
): void {
  const column = Math.max(x - 0.5, 0);
  const row = Math.max(y - 0.5, 0);
  const left = Math.floor(column);
  const top = Math.floor(row);
  const rightStep = left + 1 < width ? BYTES_PER_PIXEL : 0;
  const downStep = top + 1 < height ? width * BYTES_PER_PIXEL : 0;

  for (let channel = 0; channel < COLOR_CHANNEL_COUNT; channel++) {
    const upper = (top * width + left) * BYTES_PER_PIXEL + channel;
    const lower = upper + downStep;
    target[targetOffset + channel] = mixValues(
      mixValues(data[upper] ?? 0, data[upper + rightStep] ?? 0, column - left),
      mixValues(data[lower] ?? 0, data[lower + rightStep] ?? 0, column - left),
      row - top,
    );
  }
}

function mixValues(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}
