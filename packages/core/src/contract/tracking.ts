import { z } from "zod";
import { ETA_SOURCES } from "./containers";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { ById, DateText, Id } from "./fields";
import { Coordinates, MapTiles } from "./maps";

export const Tracking = z.object({
  /** False when the server has no vessel tracking service. */
  isConnected: z.boolean(),
  /** True when the last request to the service for this container failed. */
  isUnavailable: z.boolean(),
  mapTiles: MapTiles.nullable(),
  /** Null for a port that is not in the bundled list. */
  portLoading: Coordinates.nullable(),
  portDischarge: Coordinates.nullable(),
  /** The oldest first. */
  positions: z.array(Coordinates.extend({ reportedAt: z.iso.datetime() })),
  /** The latest first. */
  etas: z.array(
    z.object({ id: Id, eta: DateText, source: z.enum(ETA_SOURCES), recordedOn: DateText }),
  ),
});
export type Tracking = z.output<typeof Tracking>;

export const trackingEndpoints = defineEndpoints({
  getTracking: {
    summary: "Get a container's ports, its vessel's track, and the history of its ETA.",
    method: "GET",
    path: "/api/containers/:id/tracking",
    access: ANY_MEMBER,
    input: ById,
    output: Tracking,
  },
});
