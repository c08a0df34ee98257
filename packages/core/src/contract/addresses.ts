import { z } from "zod";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { Id, NoOutput, optional } from "./fields";
import { Coordinates, MapTiles } from "./maps";
import { definePage, PageQuery } from "./paging";

/** A `town` pin is provisional: good enough to plan with, and listed for checking. */
export const Pin = Coordinates.extend({ precision: z.enum(["manual", "street", "town"]) });
export type Pin = z.output<typeof Pin>;

/** A store or the depot. `pin` is null when its address was not found. */
export const Place = z.object({ name: z.string(), address: z.string(), pin: Pin.nullable() });
export type Place = z.output<typeof Place>;

/** Null is the depot. */
const ByPlace = z.object({ storeId: optional(Id) });

export const addressEndpoints = defineEndpoints({
  listStorePlaces: {
    summary: "List the stores' pins. `toCheck` keeps those that are missing or provisional.",
    method: "GET",
    path: "/api/places",
    access: ANY_MEMBER,
    input: PageQuery.extend({ filter: z.enum(["toCheck", "all"]).default("toCheck") }),
    output: definePage(Place.extend({ id: Id })),
  },
  getPlace: {
    summary: "Get the pin of a store, or without `storeId` of the depot.",
    method: "GET",
    path: "/api/place",
    access: ANY_MEMBER,
    input: ByPlace,
    output: Place.extend({ depot: Place, mapTiles: MapTiles.nullable() }),
  },
  setPin: {
    summary: "Place the pin of a store, or without `storeId` of the depot, by hand.",
    method: "PUT",
    path: "/api/place",
    access: ["sell"],
    input: ByPlace.extend(Coordinates.shape),
    output: NoOutput,
  },
});
