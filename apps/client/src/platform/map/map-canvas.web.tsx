import type { ReactNode } from "react";
import useSWRImmutable from "swr/immutable";
import type { MapCanvasProps } from "./map-props";

/** Leaflet and the outline load only where a map shows, and a failed download is retried. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { data: canvas } = useSWRImmutable("leaflet-canvas", () => import("./leaflet-canvas.web"), {
    shouldRetryOnError: true,
  });
  return (
    <>
      <link rel="stylesheet" href="/vendor/leaflet/leaflet.css" precedence="default" />
      {canvas && <canvas.LeafletCanvas {...props} />}
    </>
  );
}
