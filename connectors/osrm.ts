// https://github.com/Project-OSRM/osrm-backend/blob/master/docs/http.md#table-service
import type { Routing } from "@iom/server/ports";
import { z } from "zod";
import { fetchJson } from "./fetch-json";

/** OSRM's own precision. A fixed count also rules out exponent notation near longitude 0. */
const COORDINATE_DIGITS = 6;

const TableResponse = z.object({
  code: z.string(),
  /** Seconds. Null where no road leads from one point to the other. */
  durations: z.array(z.array(z.number().nullable())).optional(),
});

/** A round has at most 26 points, so it fits OSRM's default limit of 100 in one request. */
export function createOsrmRouting(baseUrl: string): Routing {
  return {
    isApproximate: false,
    async fetchDurations(points, signal) {
      // OSRM refuses a table of one point, which is what a round with no stop asks for.
      if (points.length === 1) return [[0]];

      const coordinates = points.map(
        ({ lat, lng }) => `${lng.toFixed(COORDINATE_DIGITS)},${lat.toFixed(COORDINATE_DIGITS)}`,
      );
      const { code, durations } = await fetchJson({
        serviceName: "OSRM",
        url: `${baseUrl}/table/v1/driving/${coordinates.join(";")}`,
        schema: TableResponse,
        statuses: [200, 400],
        signal,
      });
      if (code !== "Ok" || !durations) throw new Error(`OSRM sent no durations (code ${code})`);

      return durations.map((row, from) =>
        row.map((seconds, to) => {
          if (seconds === null) throw new Error(`OSRM found no route from point ${from} to ${to}`);
          return Math.round(seconds);
        }),
      );
    },
  };
}
