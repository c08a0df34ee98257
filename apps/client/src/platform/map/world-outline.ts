import type { MultiPolygon } from "geojson";
import coordinates from "./country-polygons.json";

/** Natural Earth's countries at 1:110m, to a tenth of a degree. */
export const WORLD_OUTLINE: MultiPolygon = { type: "MultiPolygon", coordinates };
