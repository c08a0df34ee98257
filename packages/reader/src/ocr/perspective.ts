import {
  chainTransforms,
  createRotation,
  createScaling,
  createTranslation,
  transformBox,
  transformPoint,
  wrapAngle,
  type Homography,
  type Point,
  type RotatedBox,
  type Size,
} from "./geometry";
import { ANGLE_TOLERANCE, findDominantAngle, isElongated } from "./text-angle";

// The fits work in coordinates centred on the image, whose longer side has length 1.

/** Each pass of the row fit ignores the lines that deviate by more than this, in radians. */
const OUTLIER_THRESHOLDS = [2 * ANGLE_TOLERANCE, 0.04, 0.015, 0.008];
/** Pulls the convergence towards zero when all the lines lie at about the same height. */
const CONVERGENCE_DAMPING = 0.0002;
const MAX_CONVERGENCE = 0.4;
const MAX_SHEAR = 0.12;
const SHEAR_STEP = 0.004;
const CONVERGENCE_STEP = 0.02;
const ALIGNMENT_BIN_WIDTH = 0.003;
/** Columns are corrected only when that aligns clearly more edges than chance would. */
const MIN_ALIGNMENT_GAIN = 1.08;
const MIN_COLUMN_BOX_COUNT = 20;

/** The transform of an image that makes its lines of text horizontal and its columns vertical. */
export function estimatePerspective(boxes: RotatedBox[], image: Size): Homography {
  const length = Math.max(image.width, image.height);
  const normalization = chainTransforms(
    createTranslation(-image.width / 2, -image.height / 2),
    createScaling(1 / length, 1 / length),
  );
  const levelRows = fitRows(boxes, normalization);
  return chainTransforms(levelRows, fitColumns(boxes, levelRows), createScaling(length, length));
}

/** Rows meet at a vanishing point, so their slope is a linear function of their height. */
function fitRows(boxes: RotatedBox[], normalization: Homography): Homography {
  const textAngle = findDominantAngle(boxes, 2 * Math.PI);
  const rotation = chainTransforms(normalization, createRotation(-textAngle));
  const samples = boxes.filter(isElongated).map((box) => {
    const { x, y } = transformPoint(rotation, box.center);
    const slope = wrapAngle(box.angle - textAngle, 2 * Math.PI);
    return { x: y - slope * x, y: slope, weight: (box.width / box.height) ** 2 };
  });

  let fit = { intercept: 0, slope: 0 };
  for (const threshold of OUTLIER_THRESHOLDS) {
    const { intercept, slope } = fit;
    const inliers = samples.filter(({ x, y }) => Math.abs(intercept + slope * x - y) < threshold);
    if (inliers.length > 0) fit = fitLine(inliers);
  }
  const convergence = Math.min(Math.max(fit.slope, -MAX_CONVERGENCE), MAX_CONVERGENCE);
  const keystone: Homography = [1, 0, 0, 0, 1, 0, convergence, 0, 1];
  return chainTransforms(rotation, createRotation(-fit.intercept), keystone);
}

/** Weighted ridge regression of y on x. */
function fitLine(samples: (Point & { weight: number })[]): { intercept: number; slope: number } {
  const totalWeight = samples.reduce((sum, { weight }) => sum + weight, 0);
  const computeMean = (getValue: (sample: Point) => number): number =>
    samples.reduce((sum, sample) => sum + sample.weight * getValue(sample), 0) / totalWeight;

  const meanX = computeMean(({ x }) => x);
  const meanY = computeMean(({ y }) => y);
  const covariance = computeMean(({ x, y }) => (x - meanX) * (y - meanY));
  const variance = computeMean(({ x }) => (x - meanX) ** 2);
  const slope = covariance / (variance + CONVERGENCE_DAMPING);
  return { intercept: meanY - slope * meanX, slope };
}

/** Searches for the shear and convergence that best align the boxes' edges and centres. */
function fitColumns(boxes: RotatedBox[], levelRows: Homography): Homography {
  const rectangles = boxes.map((box) => transformBox(levelRows, box));
  const anchorSets = [0, 0.5, 1].map((fraction) =>
    rectangles.map(({ x, y, width }) => ({ x: x + fraction * width, y })),
  );
  const scoreCandidate = (shear: number, convergence: number): number =>
    anchorSets
      .map((anchors) => anchors.map(({ x, y }) => (x + shear * y) / (1 + convergence * y)))
      .reduce((sum, positions) => sum + scoreAlignment(positions), 0);

  let best = { shear: 0, convergence: 0, score: MIN_ALIGNMENT_GAIN * scoreCandidate(0, 0) };
  if (boxes.length >= MIN_COLUMN_BOX_COUNT) {
    for (const shear of listSteps(MAX_SHEAR, SHEAR_STEP)) {
      for (const convergence of listSteps(MAX_CONVERGENCE, CONVERGENCE_STEP)) {
        const score = scoreCandidate(shear, convergence);
        if (score > best.score) best = { shear, convergence, score };
      }
    }
  }
  return [1, best.shear, 0, 0, 1, 0, 0, best.convergence, 1];
}

function listSteps(limit: number, step: number): number[] {
  const stepCount = Math.round(limit / step);
  return Array.from({ length: 2 * stepCount + 1 }, (_, index) => (index - stepCount) * step);
}

/** Counts the pairs of positions that share a bin, and at half weight those in adjacent bins. */
function scoreAlignment(positions: number[]): number {
  const counts = new Uint16Array(Math.ceil(2 / ALIGNMENT_BIN_WIDTH));
  let score = 0;
  for (const position of positions) {
    const bin = Math.floor((position + 1) / ALIGNMENT_BIN_WIDTH);
    const count = counts[bin] ?? 0;
    score += count + ((counts[bin - 1] ?? 0) + (counts[bin + 1] ?? 0)) / 2;
    counts[bin] = count + 1;
  }
  return score;
}
