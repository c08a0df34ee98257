import type { StyleSpecification } from "@maplibre/maplibre-react-native";
import type { Theme } from "../../ui/theme";
import { WORLD_OUTLINE } from "./world-outline";

/** The tiles lie over the outline, which therefore shows wherever one is missing. */
export function buildMapStyle(tileUrl: string | undefined, { colors }: Theme): StyleSpecification {
  const style: StyleSpecification = {
    version: 8,
    sources: { outline: { type: "geojson", data: WORLD_OUTLINE } },
    layers: [
      { id: "sea", type: "background", paint: { "background-color": colors.infoSurface } },
      { id: "land", type: "fill", source: "outline", paint: { "fill-color": colors.background } },
      {
        id: "borders",
        type: "line",
        source: "outline",
        paint: { "line-color": colors.borderStrong, "line-width": 0.5 },
      },
    ],
  };
  if (tileUrl) {
    style.sources.tiles = { type: "raster", tiles: [tileUrl], tileSize: 256, maxzoom: 18 };
    style.layers.push({ id: "tiles", type: "raster", source: "tiles" });
  }
  return style;
}
