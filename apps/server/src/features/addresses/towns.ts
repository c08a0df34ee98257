import { readFile } from "node:fs/promises";
import type { Coordinates } from "@iom/core/contract/maps";
import { measureDistanceKm } from "@iom/core/geography";
import { strFromU8, unzipSync } from "fflate";
import { resolvePackagePath } from "../../package-path";

/** An entry per country, with a line `key;postalPrefix;lat;lng` per town. See dev/build-towns.ts. */
export const TOWNS_PATH = resolvePackagePath("data/towns.zip");

/** Namesakes that lie this close are parts of one town. */
const TOWN_RADIUS_KM = 15;

export interface Town extends Coordinates {
  /** Known in France only: the département, or the whole code of a city's district. */
  postalPrefix: string;
}

export interface TownQuery {
  townKey: string;
  postalCode: string | null;
  /** Settles namesakes that the postal code does not. */
  near: Coordinates | null;
}

/** The lines of each country. Read at every call, which keeps them out of the server's memory. */
export async function readTownLists(countries: readonly string[]): Promise<Map<string, string>> {
  const entries = unzipSync(await readFile(TOWNS_PATH), {
    filter: ({ name }) => countries.includes(name),
  });
  return new Map(Object.entries(entries).map(([country, bytes]) => [country, strFromU8(bytes)]));
}

function listNamesakes(townList: string, townKey: string): Town[] {
  // A key holds only letters, digits and spaces, so it needs no escaping.
  const lines = townList.matchAll(new RegExp(`^${townKey};(.*);(.*);(.*)$`, "gm"));
  return Array.from(lines, ([, postalPrefix = "", lat, lng]) => ({
    postalPrefix,
    lat: Number(lat),
    lng: Number(lng),
  }));
}

/** Null when no town has the name, or when nothing says which of several is meant. */
export function findTown(townList: string, { townKey, postalCode, near }: TownQuery): Town | null {
  const namesakes = listNamesakes(townList, townKey);
  const district = namesakes.find((town) => town.postalPrefix === postalCode);
  if (district) return district;

  const towns = namesakes.filter(({ postalPrefix }) =>
    postalCode === null ? postalPrefix.length <= 2 : postalCode.startsWith(postalPrefix),
  );
  const [first] = towns;
  if (!first) return null;
  if (towns.every((town) => measureDistanceKm(town, first) < TOWN_RADIUS_KM)) return first;
  if (!near) return null;
  return towns.reduce((a, b) => (measureDistanceKm(a, near) <= measureDistanceKm(b, near) ? a : b));
}
