import type { Coordinates } from "./contract/maps";

const EARTH_RADIUS_KM = 6371;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function measureDistanceKm(start: Coordinates, end: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(end.lat - start.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(end.lng - start.lng) / 2) ** 2;
  const scale = Math.cos(toRadians(start.lat)) * Math.cos(toRadians(end.lat));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latitudeTerm + scale * longitudeTerm));
}

/** In radians from north, on a flat map: good enough within a day's drive. */
export function measureBearing(start: Coordinates, end: Coordinates): number {
  return Math.atan2((end.lng - start.lng) * Math.cos(toRadians(start.lat)), end.lat - start.lat);
}

const COORDINATES_PATTERN = /^\(?(-?\d+[.,]\d+)[\s,;]+(-?\d+[.,]\d+)\)?$/;

/** Reads "48.86512, 2.37764", as map apps copy it, with decimal commas too. */
export function parseCoordinates(text: string): Coordinates | null {
  const parts = COORDINATES_PATTERN.exec(text.trim())?.slice(1) ?? [];
  const [lat = NaN, lng = NaN] = parts.map((part) => Number(part.replace(",", ".")));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Five decimals are about a metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
