import type { Rectangle } from "../positioned-text";

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle whose width runs at `angle`, in clockwise radians from the x axis. */
export interface RotatedBox extends Size {
  center: Point;
  angle: number;
}

/** A projective transform, as a 3 × 3 matrix in row-major order. */
export type Homography = readonly [
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
];

export function transformPoint(matrix: Homography, { x, y }: Point): Point {
  const [a, b, c, d, e, f, g, h, i] = matrix;
  const divisor = g * x + h * y + i;
  return { x: (a * x + b * y + c) / divisor, y: (d * x + e * y + f) / divisor };
}

/** The transform that applies each of the given ones, from first to last. */
export function chainTransforms(first: Homography, ...rest: Homography[]): Homography {
  return rest.reduce((earlier, later) => multiplyMatrices(later, earlier), first);
}

/** Returns the adjugate, which equals the inverse up to a factor that a homography ignores. */
export function invertTransform([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  // prettier-ignore
  return [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
}

export function createTranslation(x: number, y: number): Homography {
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}

export function createScaling(x: number, y: number): Homography {
  return [x, 0, 0, 0, y, 0, 0, 0, 1];
}

export function createRotation(angle: number): Homography {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return [cos, -sin, 0, sin, cos, 0, 0, 0, 1];
}

/** Maps the unit square onto `box`: (0, 0) is its top left corner and (1, 1) its bottom right. */
export function createBoxTransform(box: RotatedBox): Homography {
  return chainTransforms(
    createTranslation(-0.5, -0.5),
    createScaling(box.width, box.height),
    createRotation(box.angle),
    createTranslation(box.center.x, box.center.y),
  );
}

/** The part of `box` between two fractions of its width. */
export function sliceBox(box: RotatedBox, start: number, end: number): RotatedBox {
  const center = transformPoint(createBoxTransform(box), { x: (start + end) / 2, y: 0.5 });
  return { ...box, center, width: box.width * (end - start) };
}

/** The upright rectangle through the midpoints of the sides of `box`, once transformed. */
export function transformBox(matrix: Homography, box: RotatedBox): Rectangle {
  const fromUnitSquare = chainTransforms(createBoxTransform(box), matrix);
  const locate = (x: number, y: number): Point => transformPoint(fromUnitSquare, { x, y });
  const center = locate(0.5, 0.5);
  const width = measureDistance(locate(0, 0.5), locate(1, 0.5));
  const height = measureDistance(locate(0.5, 0), locate(0.5, 1));
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** The bounding rectangle of an image, once transformed. */
export function transformBounds(matrix: Homography, { width, height }: Size): Rectangle {
  const corners = [0, width].flatMap((x) =>
    [0, height].map((y) => transformPoint(matrix, { x, y })),
  );
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** The equivalent of `angle` that lies within half a `period` of zero. */
export function wrapAngle(angle: number, period: number): number {
  return angle - period * Math.round(angle / period);
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function multiplyMatrices(left: Homography, right: Homography): Homography {
  const [a, b, c, d, e, f, g, h, i] = left;
  const [j, k, l, m, n, o, p, q, r] = right;
  // prettier-ignore
  return [
    a * j + b * m + c * p, a * k + b * n + c * q, a * l + b * o + c * r,
    d * j + e * m + f * p, d * k + e * n + f * q, d * l + e * o + f * r,
    g * j + h * m + i * p, g * k + h * n + i * q, g * l + h * o + i * r,
  ];
}
