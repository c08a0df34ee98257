import {
  control,
  map as createMap,
  type Layer,
  type LeafletMouseEvent,
  type Map as LeafletMap,
} from "leaflet";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "../../ui/theme";
import {
  createContentLayer,
  createOutlineLayer,
  createTileLayer,
  OUTLINE_PANE,
} from "./leaflet-layers.web";
import { computeBounds, FIT_PADDING, getFitKey } from "./map-geometry";
import type { MapCanvasProps } from "./map-props";

/** Below Leaflet's tile pane, so that the outline shows wherever a tile is missing. */
const OUTLINE_Z_INDEX = "100";

/** Kept clear on the left, so that the control covers no marker's label. */
const ZOOM_CONTROL_WIDTH = 34;

/** Returns the effect's clean-up. */
function showLayer(map: LeafletMap | null, layer: Layer): () => void {
  map?.addLayer(layer);
  return () => void layer.remove();
}

export function LeafletCanvas(props: MapCanvasProps): ReactNode {
  const { tiles, markers, lines, onPress } = props;
  const { t } = useTranslation();
  const theme = useTheme();
  const elementRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<LeafletMap>(null);
  const tileUrl = tiles?.url;
  const fitKey = getFitKey(props);

  const fitContent = useEffectEvent(() => {
    // A screen covered by another measures zero.
    if (!elementRef.current?.clientWidth) return;
    const { west, south, east, north } = computeBounds(props);
    mapRef.current?.invalidateSize().fitBounds(
      [
        [south, west],
        [north, east],
      ],
      {
        paddingTopLeft: [FIT_PADDING + ZOOM_CONTROL_WIDTH, FIT_PADDING],
        paddingBottomRight: [FIT_PADDING, FIT_PADDING],
        animate: false,
      },
    );
  });
  const handleClick = useEffectEvent(({ latlng }: LeafletMouseEvent) => {
    const { lat, lng } = latlng.wrap();
    onPress?.({ lat, lng });
  });

  useEffect(() => {
    if (!elementRef.current) return undefined;
    // The wheel is left to the page, which scrolls.
    const map = createMap(elementRef.current, {
      attributionControl: false,
      zoomControl: false,
      scrollWheelZoom: false,
      zoomSnap: 0.25,
    });
    map.createPane(OUTLINE_PANE).style.zIndex = OUTLINE_Z_INDEX;
    map.on("click", (event) => handleClick(event));
    mapRef.current = map;
    const observer = new ResizeObserver(() => fitContent());
    observer.observe(elementRef.current);
    return () => {
      observer.disconnect();
      map.remove();
    };
  }, []);

  useEffect(() => {
    const zoomControl = control.zoom({
      position: "bottomleft",
      zoomInTitle: t("common.zoomIn"),
      zoomOutTitle: t("common.zoomOut"),
    });
    mapRef.current?.addControl(zoomControl);
    if (theme.isDark) zoomControl.getContainer()?.style.setProperty("filter", "invert(0.9)");
    return () => void zoomControl.remove();
  }, [t, theme.isDark]);
  useEffect(() => fitContent(), [fitKey]);
  useEffect(() => showLayer(mapRef.current, createOutlineLayer(theme)), [theme]);
  useEffect(
    () => (tileUrl ? showLayer(mapRef.current, createTileLayer(tileUrl)) : undefined),
    [tileUrl],
  );
  useEffect(
    () => showLayer(mapRef.current, createContentLayer(markers, lines, theme)),
    [markers, lines, theme],
  );

  return <div ref={elementRef} style={{ flex: 1, zIndex: 0, background: "none" }} />;
}
