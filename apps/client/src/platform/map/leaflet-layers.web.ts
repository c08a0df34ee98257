import {
  divIcon,
  geoJSON,
  latLng,
  layerGroup,
  marker as createMarker,
  polyline,
  tileLayer,
  type Layer,
} from "leaflet";
import type { Theme } from "../../ui/theme";
import { FONT_FAMILIES } from "../fonts";
import type { MapLine, MapMarker } from "./map-props";
import { getMarkerStyle, LINE_WIDTH, MARKER_BORDER_WIDTH, MARKER_FONT_SIZE } from "./marker-style";
import { WORLD_OUTLINE } from "./world-outline";

export const OUTLINE_PANE = "outline";

/** A track may cross the antimeridian, onto the next copy of the world. */
const WORLD_OFFSETS = [-360, 0, 360];

export function createOutlineLayer({ colors }: Theme): Layer {
  const style = {
    color: colors.borderStrong,
    weight: 0.5,
    fillColor: colors.background,
    fillOpacity: 1,
  };
  const copies = WORLD_OFFSETS.map((offset) =>
    geoJSON(WORLD_OUTLINE, {
      style,
      pane: OUTLINE_PANE,
      interactive: false,
      coordsToLatLng: ([lng, lat]) => latLng(lat, lng + offset),
    }),
  );
  return layerGroup(copies);
}

/** OpenStreetMap requires a Referer. Only the origin is sent, since a path may hold a link token. */
export function createTileLayer(url: string): Layer {
  return tileLayer(url, { referrerPolicy: "strict-origin" });
}

function createElement(text: string | undefined, style: Partial<CSSStyleDeclaration>): HTMLElement {
  const element = document.createElement("div");
  element.textContent = text ?? "";
  Object.assign(element.style, style);
  return element;
}

function createMarkerLayer(marker: MapMarker, theme: Theme): Layer {
  const { colors } = theme;
  const { size, radius, color } = getMarkerStyle(marker, theme);
  const shape = createElement(marker.badge, {
    display: "grid",
    placeItems: "center",
    height: "100%",
    boxSizing: "border-box",
    border: `${MARKER_BORDER_WIDTH}px solid ${colors.background}`,
    borderRadius: `${radius}px`,
    background: color,
    color: colors.background,
    font: `${MARKER_FONT_SIZE}px ${FONT_FAMILIES.semibold}`,
  });
  const label = createElement(marker.label, {
    position: "absolute",
    // On opposite sides, so that both can be read as a vehicle nears a place.
    [marker.kind === "vehicle" ? "top" : "bottom"]: "100%",
    left: "50%",
    transform: "translateX(-50%)",
    whiteSpace: "nowrap",
    background: colors.background,
    color,
  });
  shape.append(label);
  const icon = divIcon({ html: shape, className: "", iconSize: [size, size] });
  return createMarker(marker, { icon, interactive: false, keyboard: false });
}

export function createContentLayer(
  markers: readonly MapMarker[],
  lines: readonly MapLine[],
  theme: Theme,
): Layer {
  const lineStyle = { color: theme.colors.info, weight: LINE_WIDTH, interactive: false };
  return layerGroup([
    ...lines.map((line) => polyline([...line.points], lineStyle)),
    ...markers.map((marker) => createMarkerLayer(marker, theme)),
  ]);
}
