import { wrapAngle, type RotatedBox } from "./geometry";

/** Lines of one page differ by less than this, in radians, even under perspective. */
export const ANGLE_TOLERANCE = 0.1;
const MIN_ELONGATION = 4;

/** Whether `box` is long enough for its own angle to be reliable. */
export function isElongated(box: RotatedBox): boolean {
  return box.width >= MIN_ELONGATION * box.height;
}

/**
 * The direction of most of the text, weighted by length. `period` is π when the boxes' angles do
 * not distinguish upright text from inverted text, and 2π when they do.
 */
export function findDominantAngle(boxes: RotatedBox[], period: number): number {
  const lines = boxes.filter(isElongated);
  let best = { angle: 0, score: 0 };
  for (const { angle } of lines) {
    let score = 0;
    for (const line of lines) {
      const deviation = Math.abs(wrapAngle(line.angle - angle, period));
      score += line.width * Math.max(0, 1 - deviation / ANGLE_TOLERANCE);
    }
    if (score > best.score) best = { angle, score };
  }
  return best.angle;
}
