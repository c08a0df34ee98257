// https://api.vesselfinder.com/docs/vessels.html
import type { VesselReport, VesselTracker } from "@iom/server/ports";
import { z } from "zod";
import { fetchJson } from "./fetch-json";

export interface VesselFinderSettings {
  baseUrl: string;
  key: string;
  /** Satellite positions cover the open sea, and cost more credits. */
  usesSatellite: boolean;
}

/** As in "2017-08-11 11:17:37 UTC". An ETA is in UTC too, without the suffix. */
const Timestamp = z
  .string()
  .transform((text) => `${text.replace(" UTC", "").replace(" ", "T")}Z`)
  .pipe(z.iso.datetime());

const AisRecord = z.object({
  IMO: z.int(),
  TIMESTAMP: Timestamp,
  LATITUDE: z.number(),
  LONGITUDE: z.number(),
  DESTINATION: z.string().nullish(),
  LOCODE: z.string().nullish(),
  // The crew types it. An invalid one must not cost the position.
  ETA: Timestamp.nullable().catch(null),
});

/** Errors come with status 200. */
const VesselsResponse = z.union([
  z.array(z.object({ AIS: AisRecord })),
  z.object({ error: z.string() }),
]);

function toReport(record: z.output<typeof AisRecord>): VesselReport {
  // Crews often write "origin > destination".
  const destination = record.LOCODE || record.DESTINATION?.split(">").at(-1)?.trim();
  // An ETA before the position's own time was not updated after the last port.
  const isEtaCurrent = record.ETA !== null && record.ETA >= record.TIMESTAMP;
  return {
    imo: String(record.IMO),
    lat: record.LATITUDE,
    lng: record.LONGITUDE,
    updatedAt: record.TIMESTAMP,
    eta: destination && isEtaCurrent ? record.ETA : null,
    destination,
  };
}

export function createVesselFinderTracker(settings: VesselFinderSettings): VesselTracker {
  const { baseUrl, key, usesSatellite } = settings;
  return {
    async fetchReport({ imo }, signal) {
      const query = new URLSearchParams({ userkey: key, imo });
      if (usesSatellite) query.set("sat", "1");
      const body = await fetchJson({
        serviceName: "VesselFinder",
        url: `${baseUrl}/vessels?${query.toString()}`,
        schema: VesselsResponse,
        signal,
      });
      if ("error" in body) {
        throw new Error(`VesselFinder refused the request: ${body.error.replaceAll(key, "[key]")}`);
      }
      const vessel = body.find(({ AIS }) => String(AIS.IMO) === imo);
      return vessel ? toReport(vessel.AIS) : null;
    },
  };
}
