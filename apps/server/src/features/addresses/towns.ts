import { readFile } from "node:fs/promises";
import { groupBy } from "@iom/core/collections";
import type { Coordinates } from "@iom/core/contract/maps";
import { measureDistanceKm } from "@iom/core/geography";
import { strFromU8, unzipSync } from "fflate";
import { resolvePackagePath } from "../../package-path";
import { yieldToEventLoop } from "../../time-slices";

/** An entry per country, with a line `key;postalPrefix;lat;lng` per town. See dev/build-towns.ts. */
export const TOWNS_PATH = resolvePackagePath("data/towns.zip");

/** Namesakes that lie this close are parts of one town. */
const TOWN_RADIUS_KM = 15;

export interface Town extends Coordinates {
  /** Known in France only: the département, or the whole code of a city's district. */
  postalPrefix: string;
}

export interface TownQuery {
  postalCode: string | null;
  /** Settles namesakes that the postal code does not. */
  near: Coordinates | null;
}

type TownName = { country: string; townKey: string };

/**
 * Returns a search for the towns called by one of `names`. The file is read at every call, which
 * keeps it out of the server's memory, and each country is scanned once whatever the names' count.
 */
export async function loadNamesakes(
  names: readonly TownName[],
): Promise<(name: TownName) => Town[]> {
  const countries = new Set(names.map(({ country }) => country));
  const townKeys = new Set(names.map(({ townKey }) => townKey));
  const entries = unzipSync(await readFile(TOWNS_PATH), {
    filter: ({ name }) => countries.has(name),
  });
  const towns = [];
  for (const [country, bytes] of Object.entries(entries)) {
    await yieldToEventLoop();
    for (const line of strFromU8(bytes).split("\n")) {
      if (line === "" || !townKeys.has(line.slice(0, line.indexOf(";")))) continue;
      const [townKey, postalPrefix = "", lat, lng] = line.split(";");
      towns.push({
        name: `${country}/${townKey}`,
        postalPrefix,
        lat: Number(lat),
        lng: Number(lng),
      });
    }
  }
  const townsByName = groupBy(towns, ({ name }) => name);
  return ({ country, townKey }) => townsByName.get(`${country}/${townKey}`) ?? [];
}

/** Null when no town has the name, or when nothing says which of several is meant. */
export function findTown(namesakes: readonly Town[], { postalCode, near }: TownQuery): Town | null {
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
