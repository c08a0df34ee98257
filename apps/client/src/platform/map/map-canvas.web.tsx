import type { ComponentType, ReactNode } from "react";
import useSWRImmutable from "swr/immutable";
import type { MapCanvasProps } from "./map-props";

const STYLESHEET_PATH = "/vendor/leaflet/leaflet.css";

function loadStylesheet(): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const link = document.createElement("link");
    link.rel = "stylesheet";
    link.href = STYLESHEET_PATH;
    link.addEventListener("load", resolve);
    link.addEventListener("error", () => {
      link.remove();
      reject(new Error(`GET ${STYLESHEET_PATH} failed`));
    });
    document.head.append(link);
  });
}

/** Without its stylesheet, a map outgrows its element at every resize, and the page hangs. */
async function loadLeaflet(): Promise<{ LeafletCanvas: ComponentType<MapCanvasProps> }> {
  const [canvas] = await Promise.all([import("./leaflet-canvas.web"), loadStylesheet()]);
  return canvas;
}

/** Leaflet and the outline load only where a map shows, and a failed download is retried. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { data: canvas } = useSWRImmutable("leaflet-canvas", loadLeaflet, {
    shouldRetryOnError: true,
  });
  return canvas && <canvas.LeafletCanvas {...props} />;
}
