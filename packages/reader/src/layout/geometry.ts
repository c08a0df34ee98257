import type { Rectangle } from "../positioned-text";

/** A horizontal interval. */
export type Extent = Pick<Rectangle, "x" | "width">;

type VerticalExtent = Pick<Rectangle, "y" | "height">;

export function getRight({ x, width }: Extent): number {
  return x + width;
}

export function getCenterX({ x, width }: Extent): number {
  return x + width / 2;
}

export function getBottom({ y, height }: VerticalExtent): number {
  return y + height;
}

export function getCenterY({ y, height }: VerticalExtent): number {
  return y + height / 2;
}

/** The width that two extents share. Negative when a gap separates them. */
export function measureOverlap(first: Extent, second: Extent): number {
  return Math.min(getRight(first), getRight(second)) - Math.max(first.x, second.x);
}

export function isOverlapping(first: Extent, second: Extent): boolean {
  return measureOverlap(first, second) > 0;
}

export function uniteExtents(first: Extent, second: Extent): Extent {
  const x = Math.min(first.x, second.x);
  return { x, width: Math.max(getRight(first), getRight(second)) - x };
}

export function uniteRectangles(first: Rectangle, second: Rectangle): Rectangle {
  const y = Math.min(first.y, second.y);
  const height = Math.max(getBottom(first), getBottom(second)) - y;
  const { x, width } = uniteExtents(first, second);
  return { x, y, width, height };
}
