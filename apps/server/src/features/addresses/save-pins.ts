import type { Pin } from "@iom/core/contract/addresses";
import type { InputOf } from "@iom/core/contract/api";
import { parseAddressLine, type PostalAddress } from "@iom/core/rules/postal-address";
import type { Context } from "../../context";
import { assertExists, updateRecord, updateRows } from "../../db/records";
import { runAsJob } from "../../jobs/company-scope";
import type { Job } from "../../jobs/job";
import { mapInTimeSlices } from "../../time-slices";
import { rescheduleRounds } from "../rounds/schedule-round";
import { geocodeAddresses } from "./geocode";
import { getDepot, type PinColumns } from "./read-places";

function toPinColumns(pin: Pin | null): PinColumns {
  return { lat: pin?.lat ?? null, lng: pin?.lng ?? null, pinPrecision: pin?.precision ?? null };
}

async function saveDepotPin(ctx: Context, pin: Pin | null): Promise<void> {
  const { lat, lng, pinPrecision } = toPinColumns(pin);
  await updateRecord(ctx, "companies", {
    id: ctx.company.id,
    depotLat: lat,
    depotLng: lng,
    depotPinPrecision: pinPrecision,
  });
  await rescheduleRounds(ctx);
}

async function saveStorePins(
  ctx: Context,
  stores: readonly (PinColumns & { id: string })[],
): Promise<void> {
  const rows = stores.map(({ id, lat, lng, pinPrecision }) => ({ id, lat, lng, pinPrecision }));
  const storeIds = stores.map((store) => store.id);
  await updateRows(ctx, "stores", rows);
  await rescheduleRounds(ctx, storeIds);
}

/** Each store with the pin of its address. Saves nothing. */
export async function attachPins<Store extends PostalAddress>(
  ctx: Context,
  stores: readonly Store[],
): Promise<(Store & PinColumns)[]> {
  const pins = await geocodeAddresses(ctx, stores, (await getDepot(ctx)).pin);
  return mapInTimeSlices(stores, (store, index) => ({
    ...store,
    ...toPinColumns(pins[index] ?? null),
  }));
}

/** Replaces the pin, even one placed by hand: call it when the address has changed. */
export async function locateDepot(ctx: Context): Promise<void> {
  const { address, country } = await getDepot(ctx);
  const [pin = null] = await geocodeAddresses(ctx, [parseAddressLine(address, country)], null);
  await saveDepotPin(ctx, pin);
}

/** Replaces the pins, even those placed by hand: call it when the addresses have changed. */
export async function locateStores(
  ctx: Context,
  stores: readonly (PostalAddress & { id: string })[],
): Promise<void> {
  await saveStorePins(ctx, await attachPins(ctx, stores));
}

export async function setPin(
  ctx: Context,
  { storeId, ...point }: InputOf<"setPin">,
): Promise<void> {
  const pin: Pin = { ...point, precision: "manual" };
  if (storeId === null) return saveDepotPin(ctx, pin);
  await assertExists(ctx, "stores", storeId);
  await saveStorePins(ctx, [{ id: storeId, ...toPinColumns(pin) }]);
}

/** After new street data is loaded. Pins placed by hand stay. */
export const refreshPinsJob: Job<{ companyId: string }> = {
  name: "refresh-pins",
  retryCount: 3,
  callsConnector: true,
  run: (services, { companyId }) =>
    runAsJob(services, companyId, "geocoding", async (ctx) => {
      if ((await getDepot(ctx)).pin?.precision !== "manual") await locateDepot(ctx);
      const stores = await ctx.db
        .selectFrom("stores")
        .select(["id", "street", "postalCode", "city", "country"])
        .where("pinPrecision", "is distinct from", "manual")
        .forNoKeyUpdate()
        .execute();
      await locateStores(ctx, stores);
    }),
};
