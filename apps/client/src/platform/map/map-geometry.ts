import type { Coordinates } from "@iom/core/contract/maps";
import type { MapCanvasProps } from "./map-props";

export const FIT_PADDING = 48;

const WORLD_BOUNDS = { west: -120, south: -40, east: 140, north: 60 };

export type Bounds = typeof WORLD_BOUNDS;

function computeRange(values: readonly number[], minSpan: number): [start: number, end: number] {
  const start = Math.min(...values);
  const end = Math.max(...values);
  const margin = Math.max(minSpan - (end - start), 0) / 2;
  return [start - margin, end + margin];
}

export function computeBounds({ markers, lines, minSpan }: MapCanvasProps): Bounds {
  const points = [...markers, ...lines.flatMap((line) => line.points)];
  if (points.length === 0) return WORLD_BOUNDS;
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  const [south, north] = computeRange(latitudes, minSpan);
  const [west, east] = computeRange(longitudes, minSpan);
  return { west, south, east, north };
}

/** Changes when the view should be fitted again. */
export function getFitKey({ markers, onPress }: MapCanvasProps): string {
  return onPress ? "" : markers.map((marker) => marker.id).join();
}

/** The copy of `point`, a multiple of 360° away, that is nearest to `reference`. */
export function alignLongitude(point: Coordinates, reference: Coordinates = point): Coordinates {
  return { lat: point.lat, lng: point.lng + 360 * Math.round((reference.lng - point.lng) / 360) };
}

/** Lets a path cross the antimeridian instead of jumping back across the map. */
export function unwrapPath(points: readonly Coordinates[]): Coordinates[] {
  const path: Coordinates[] = [];
  for (const point of points) path.push(alignLongitude(point, path.at(-1)));
  return path;
}
