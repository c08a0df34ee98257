import { groupBy, listUnique } from "@iom/core/collections";
import { toComparisonKey } from "@iom/core/text";
import type { Context } from "../../context";
import { mapInTimeSlices } from "../../time-slices";
import { toTownKey } from "../addresses/address-text";
import type { StoreRow } from "../stores/save-store";

/** The stores of a chain share a name, so the town is part of the key when it is known. */
export function toStoreKey(name: string, city: string | undefined): string {
  return `${toComparisonKey(name)}/${city === undefined ? "" : toTownKey(city)}`;
}

export function loadStores(ctx: Context): Promise<StoreRow[]> {
  return ctx.db
    .selectFrom("stores")
    .select(["id", "version", "name", "street", "postalCode", "city", "country", "isArchived"])
    .select(["contactName", "email", "phone", "language", "billingEmail", "legalName"])
    .select(["siret", "vatNumber", "vatTreatment", "priceListId"])
    .select(["paymentTermDays", "isEndOfMonthTerm", "daysAfterMonthEnd"])
    .execute();
}

/** Returns a search by name, within a town if one is given. */
export async function createStoreSearch(
  stores: readonly StoreRow[],
  nameField: "name" | "legalName",
): Promise<(name: string, city: string | undefined) => StoreRow[]> {
  const entries = await mapInTimeSlices(stores, (store) => {
    const name = store[nameField];
    if (name === null) return [];
    const keys = listUnique([toStoreKey(name, undefined), toStoreKey(name, store.city)]);
    return keys.map((key) => ({ key, store }));
  });
  const entriesByKey = groupBy(entries.flat(), ({ key }) => key);
  return (name, city) => entriesByKey.get(toStoreKey(name, city))?.map(({ store }) => store) ?? [];
}
