import { z } from "zod";
import { ROUND_STATUSES, STOP_OUTCOMES } from "../lifecycles/round-lifecycle";
import { STORE_ORDER_STATUSES } from "../lifecycles/store-order-lifecycle";
import { LIMITS } from "../limits";
import { Place } from "./addresses";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import {
  ById,
  CalendarDateInput,
  ClockTimeInput,
  DateText,
  Id,
  Saved,
  UnloadMinutes,
  Version,
} from "./fields";
import { Coordinates, MapTiles } from "./maps";

export const ROUND_LINK_KINDS = ["picker", "driver"] as const;

/** Where the times come from, or why there are none. */
export const Timing = z.enum([
  "road",
  "approximate",
  "no_routing",
  "routing_failed",
  "pin_missing",
]);
export type Timing = z.output<typeof Timing>;

export const VanPosition = Coordinates.extend({ locatedAt: DateText });
export type VanPosition = z.output<typeof VanPosition>;

export const StopOrder = z.object({
  id: Id,
  number: z.string(),
  status: z.enum(STORE_ORDER_STATUSES),
  cartonCount: z.int(),
});

export const Stop = Place.extend({
  id: Id,
  storeId: Id,
  opensAt: z.string().nullable(),
  closesAt: z.string().nullable(),
  plannedEta: DateText.nullable(),
  /** Only for an open stop, while the driver shares a position. */
  liveEta: DateText.nullable(),
  isOutsideHours: z.boolean(),
  outcome: z.enum(STOP_OUTCOMES).nullable(),
  endedAt: DateText.nullable(),
  signerName: z.string().nullable(),
  driverNote: z.string().nullable(),
  cartonCount: z.int(),
  orders: z.array(StopOrder),
});
export type Stop = z.output<typeof Stop>;

export const Round = z.object({
  id: Id,
  version: Version,
  date: DateText,
  /** Counts the rounds of one date. */
  number: z.int(),
  status: z.enum(ROUND_STATUSES),
  departsAt: DateText,
  returnsAt: DateText.nullable(),
  unloadMinutes: z.int(),
  timing: Timing,
  van: VanPosition.nullable(),
  stops: z.array(Stop),
});
export type Round = z.output<typeof Round>;

/** A store with orders that are due and on no round. */
export const UnplannedStore = Place.extend({
  id: Id,
  cartonCount: z.int(),
  /** The earliest delivery date of its orders. */
  dueOn: DateText,
  orders: z.array(StopOrder),
});
export type UnplannedStore = z.output<typeof UnplannedStore>;

export const RoundFields = z.object({
  departureTime: ClockTimeInput,
  unloadMinutes: UnloadMinutes,
});

const MapSetting = z.object({ depot: Place, mapTiles: MapTiles.nullable() });
const ByStop = ById.extend({ storeId: Id });
const PLANNING = { access: ["sell"], isOnlineOnly: true, output: Saved } as const;

export const roundEndpoints = defineEndpoints({
  getRoundDay: {
    summary: "Get the rounds of a date, and the stores that wait for one.",
    method: "GET",
    path: "/api/rounds",
    access: ANY_MEMBER,
    input: z.object({ date: CalendarDateInput }),
    output: MapSetting.extend({
      rounds: z.array(Round),
      unplannedStores: z.array(UnplannedStore),
      /** The first later date on which an order is due. */
      nextDueOn: DateText.nullable(),
      unloadMinutes: z.int(),
    }),
  },
  getRound: {
    summary: "Get a round with its stops and their ETAs.",
    method: "GET",
    path: "/api/rounds/:id",
    access: ANY_MEMBER,
    input: ById,
    output: Round.extend(MapSetting.shape),
  },
  planRound: {
    ...PLANNING,
    summary: "Draft a round for the stores that wait on a date and have a pin, as many as fit.",
    method: "POST",
    path: "/api/rounds",
    input: RoundFields.extend({ id: Id, date: CalendarDateInput }),
  },
  updateRound: {
    ...PLANNING,
    summary: "Change a round's departure time and its time at each stop.",
    method: "PUT",
    path: "/api/rounds/:id",
    input: RoundFields.extend({ id: Id, version: Version }),
  },
  reorderStops: {
    ...PLANNING,
    summary: "Set the sequence. `storeIds` must list each store of the round once.",
    method: "PUT",
    path: "/api/rounds/:id/stops",
    input: ById.extend({ storeIds: z.array(Id).max(LIMITS.roundStopCount) }),
  },
  optimizeRound: {
    ...PLANNING,
    summary: "Put the stops in the quickest order.",
    method: "POST",
    path: "/api/rounds/:id/optimization",
    input: ById,
  },
  addStop: {
    ...PLANNING,
    summary: "Add a store's unplanned orders to its stop, or to a new last stop.",
    method: "PUT",
    path: "/api/rounds/:id/stops/:storeId",
    input: ByStop,
  },
  removeStop: {
    ...PLANNING,
    summary: "Take a store off a round. Its orders wait for another.",
    method: "DELETE",
    path: "/api/rounds/:id/stops/:storeId",
    input: ByStop,
  },
  publishRound: {
    ...PLANNING,
    summary: "Show the stores their ETAs, and create the picker's and the driver's links.",
    method: "POST",
    path: "/api/rounds/:id/publication",
    input: ById,
  },
  endRound: {
    ...PLANNING,
    summary: "End a round under way. The orders of its open stops can be planned again.",
    method: "POST",
    path: "/api/rounds/:id/end",
    input: ById,
  },
  deleteRound: {
    ...PLANNING,
    summary: "Delete a round that has not started, with its links.",
    method: "DELETE",
    path: "/api/rounds/:id",
    input: ById,
  },
  listRoundLinks: {
    summary: "List a round's valid links.",
    method: "GET",
    path: "/api/rounds/:id/links",
    access: ["sell"],
    input: ById,
    output: z.array(z.object({ id: Id, kind: z.enum(ROUND_LINK_KINDS), url: z.string() })),
  },
  replaceRoundLink: {
    ...PLANNING,
    summary: "Create a new picker's or driver's link, and revoke the previous one.",
    method: "POST",
    path: "/api/rounds/:id/links",
    input: ById.extend({ kind: z.enum(ROUND_LINK_KINDS) }),
  },
});
