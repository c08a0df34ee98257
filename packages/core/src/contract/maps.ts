import { z } from "zod";

export const Coordinates = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.output<typeof Coordinates>;

/** A raster tile server. `url` holds the placeholders {z}, {x} and {y}. */
export const MapTiles = z.object({ url: z.string(), attribution: z.string() });
export type MapTiles = z.output<typeof MapTiles>;
