import type { Coordinates, MapTiles } from "@iom/core/contract/maps";
import type { Tone } from "../../ui/theme";

export interface MapMarker extends Coordinates {
  id: string;
  /** A place is a square, a vehicle a disc. */
  kind: "place" | "vehicle";
  label?: string;
  /** One or two characters inside the marker, such as a stop's number. */
  badge?: string;
  tone?: Tone;
}

export interface MapLine {
  id: string;
  points: readonly Coordinates[];
}

/** The view fits the markers and lines when it opens, and again when the set of markers changes. */
export interface MapCanvasProps {
  /** The bundled outline shows without them, and wherever one fails to load. */
  tiles: MapTiles | null;
  markers: readonly MapMarker[];
  lines: readonly MapLine[];
  /** Degrees that the fitted view spans at least: about 0.01 for a street, 20 for a sea. */
  minSpan: number;
  /** A tap on the map, to place a pin. The view is then fitted only when it opens. */
  onPress?: (point: Coordinates) => void;
}
