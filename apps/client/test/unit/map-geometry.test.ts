import { expect, test } from "vitest";
import { computeBounds, unwrapPath } from "../../src/platform/map/map-geometry";

test("a track across the Pacific keeps going east", () => {
  const track = [170, -175, -120].map((lng) => ({ lat: 40, lng }));
  expect(unwrapPath(track).map(({ lng }) => lng)).toEqual([170, 185, 240]);
});

test("the view of a single marker has the minimum span", () => {
  const bounds = computeBounds({ markers: [{ lat: 48, lng: 2 }], lines: [], minSpan: 4 });
  expect(bounds).toEqual({ west: 0, south: 46, east: 4, north: 50 });
});
