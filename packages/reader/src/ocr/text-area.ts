import type { Rectangle } from "../positioned-text";
import { createBoxTransform, transformBounds, type Size } from "./geometry";
import type { RecognizedText } from "./rectify-page";

/** As a fraction of the image: leaves room for small print that a first reading missed. */
const MARGIN = 0.08;
const UNIT_SQUARE = { width: 1, height: 1 };

/** The part of an image around its text, in fractions of the image's width and height. */
export function findTextArea(runs: RecognizedText[], image: Size): Rectangle {
  if (runs.length === 0) return { x: 0, y: 0, ...UNIT_SQUARE };
  const bounds = runs.map(({ box }) => transformBounds(createBoxTransform(box), UNIT_SQUARE));
  const xs = bounds.flatMap(({ x, width }) => [x / image.width, (x + width) / image.width]);
  const ys = bounds.flatMap(({ y, height }) => [y / image.height, (y + height) / image.height]);
  const [left, right] = findPaddedRange(xs);
  const [top, bottom] = findPaddedRange(ys);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function findPaddedRange(fractions: number[]): [number, number] {
  return [
    Math.max(Math.min(...fractions) - MARGIN, 0),
    Math.min(Math.max(...fractions) + MARGIN, 1),
  ];
}
