import type { Place } from "@iom/core/contract/addresses";
import type { InputOf, OutputOf } from "@iom/core/contract/api";
import type { Selectable } from "kysely";
import type { Context } from "../../context";
import { fetchPage } from "../../db/paging";
import type { Stores } from "../../db/schema.generated";
import { buildSearchCondition } from "../../db/search";
import { formatAddress } from "./address-text";

export const PLACE_COLUMNS = [
  "name",
  "street",
  "postalCode",
  "city",
  "lat",
  "lng",
  "pinPrecision",
] as const;

type PlaceRow = Pick<Selectable<Stores>, (typeof PLACE_COLUMNS)[number]>;

export type PinColumns = Pick<PlaceRow, "lat" | "lng" | "pinPrecision">;

function toPin({ lat, lng, pinPrecision: precision }: PinColumns): Place["pin"] {
  return lat === null || lng === null || precision === null ? null : { lat, lng, precision };
}

export function toPlace(store: PlaceRow): Place {
  return { name: store.name, address: formatAddress(store), pin: toPin(store) };
}

export async function getDepot(ctx: Context): Promise<Place & { country: string }> {
  const depot = await ctx.db
    .selectFrom("companies")
    .select(["name", "country", "depotAddress as address"])
    .select(["depotLat as lat", "depotLng as lng", "depotPinPrecision as pinPrecision"])
    .where("id", "=", ctx.company.id)
    .executeTakeFirstOrThrow();
  return { ...depot, pin: toPin(depot) };
}

export async function getPlace(
  ctx: Context,
  { storeId }: InputOf<"getPlace">,
): Promise<OutputOf<"getPlace">> {
  const depot = await getDepot(ctx);
  const store = ctx.db.selectFrom("stores").select(PLACE_COLUMNS).where("id", "=", storeId);
  const place = storeId === null ? depot : toPlace(await store.executeTakeFirstOrThrow());
  return { ...place, depot, mapTiles: ctx.mapTiles };
}

/** Stores without a pin come first, since they cannot be planned. */
export async function listStorePlaces(
  ctx: Context,
  query: InputOf<"listStorePlaces">,
): Promise<OutputOf<"listStorePlaces">> {
  const stores = ctx.db
    .selectFrom("stores")
    .select(["id", ...PLACE_COLUMNS])
    .where("isArchived", "=", false)
    .where(await buildSearchCondition(ctx, query.search, "stores"))
    .$if(query.filter === "toCheck", (all) =>
      all.where((eb) => eb("pinPrecision", "is", null).or("pinPrecision", "=", "town")),
    )
    .orderBy((eb) => eb("pinPrecision", "is not", null))
    .orderBy("searchText")
    .orderBy("id");
  const page = await fetchPage(stores, query);
  return { ...page, items: page.items.map((store) => ({ id: store.id, ...toPlace(store) })) };
}
