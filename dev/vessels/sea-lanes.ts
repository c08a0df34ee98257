import type { Coordinates } from "@iom/core/contract/maps";

function parseLane(text: string): Coordinates[] {
  return text
    .trim()
    .split(/\s+/)
    .map((point) => {
      const [lat = 0, lng = 0] = point.split(",").map(Number);
      return { lat, lng };
    });
}

/** From the Bohai Sea to the Elbe, through Malacca, Suez and Gibraltar. */
const TRUNK = parseLane(`
  38.6,119.5 37.8,123 35,123 31,123 29.5,123 26,120.8 23.5,118.3 21.5,115 16,111 10,110 4,106
  1.2,104.4 1.2,103.4 3,100.6 6.2,97 6.2,94.5 5.5,80.6 7.4,77 8.3,73 13.2,54 12.4,45 12.5,43.4
  15,42 21,38.3 27.5,34.1 29.9,32.55 31.6,32.3 33.8,25 36.3,15 37.4,11.6 37.9,8.5 37.3,1.5 36.2,-2.5
  35.95,-5.6 36.7,-9.5 39,-10 43.3,-9.9 48.7,-5.7 49.9,-2.8 50,-0.4 50.9,1.4 52,3 53.6,4.8 54,8.2
`);

/** Each leads from a coast to the trunk. */
const BRANCHES = [
  "20.3,107.2 17.5,108.2",
  "12.5,100.7 8,104",
  "21.3,91 12,86 6.2,82.3",
  "13,81 9,82.2 6.2,82.3",
  "24.2,66.5 21,69 18.7,72 12,74.2",
  "25.6,55 26.5,56.5 22.8,60.3 17,58",
  "38.8,26.6 38.7,25.7 37.4,25.8 35.3,26.6 34.6,26.4",
  "43.8,8.6 42.3,7.6 39,7.6",
  "42.9,5.1 39,7.6",
  "40.8,2 39,0.6",
].map(parseLane);

/** In degrees of latitude, of 60 nautical miles each. Close enough over one leg of a lane. */
export function measureDistance(start: Coordinates, end: Coordinates): number {
  const meanLatitude = ((start.lat + end.lat) / 2) * (Math.PI / 180);
  return Math.hypot(end.lat - start.lat, (end.lng - start.lng) * Math.cos(meanLatitude));
}

function findNearest(points: readonly Coordinates[], target: Coordinates): Coordinates {
  return points.reduce((a, b) =>
    measureDistance(a, target) <= measureDistance(b, target) ? a : b,
  );
}

/** The waypoints from `port` to the trunk, and the index at which they join it. */
function findApproach(port: Coordinates): { points: Coordinates[]; trunkIndex: number } {
  const entry = findNearest([...TRUNK, ...BRANCHES.flat()], port);
  const branch = BRANCHES.find((lane) => lane.includes(entry)) ?? [];
  const junction = findNearest(TRUNK, branch.at(-1) ?? entry);
  return {
    points: [port, ...branch.slice(branch.indexOf(entry))],
    trunkIndex: TRUNK.indexOf(junction),
  };
}

/** Stays at sea between Asia, the Mediterranean and northern Europe. Elsewhere it may cross land. */
export function planSeaRoute(origin: Coordinates, destination: Coordinates): Coordinates[] {
  const { points: departure, trunkIndex: start } = findApproach(origin);
  const { points: arrival, trunkIndex: end } = findApproach(destination);
  const crossing =
    start <= end ? TRUNK.slice(start, end + 1) : TRUNK.slice(end, start + 1).reverse();
  return [...departure, ...crossing, ...arrival.reverse()];
}
