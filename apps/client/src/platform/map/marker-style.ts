import { RADIUS, type Theme } from "../../ui/theme";
import type { MapMarker } from "./map-props";

const SIZES = { place: 12, vehicle: 18, badged: 26 };

export const MARKER_FONT_SIZE = 12;
export const MARKER_BORDER_WIDTH = 2;
export const LINE_WIDTH = 2;

export interface MarkerStyle {
  size: number;
  radius: number;
  color: string;
}

export function getMarkerStyle({ kind, badge, tone }: MapMarker, { colors }: Theme): MarkerStyle {
  const size = SIZES[badge === undefined ? kind : "badged"];
  return { size, radius: kind === "vehicle" ? size / 2 : RADIUS, color: colors[tone ?? "text"] };
}
