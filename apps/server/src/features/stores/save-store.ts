import { getRequired, indexById } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { PostalAddress } from "@iom/core/rules/postal-address";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import {
  incrementVersions,
  insertRecord,
  insertRows,
  updateRows,
  updateVersioned,
  type RowChanges,
} from "../../db/records";
import { formatAddress, toNameKey } from "../addresses/address-text";
import { attachPins, locateStores } from "../addresses/save-pins";
import { getStore } from "./read-stores";

function toAddressKey(address: PostalAddress): string {
  return `${address.country} ${toNameKey(formatAddress(address))}`;
}

export async function createStore(ctx: Context, store: InputOf<"createStore">): Promise<Saved> {
  const saved = await insertRecord(ctx, "stores", store);
  await locateStores(ctx, [store]);
  return saved;
}

/** A new address gets a new pin. A new spelling of the same address keeps it. */
export async function updateStore(ctx: Context, store: InputOf<"updateStore">): Promise<Saved> {
  const previous = await getStore(ctx, store.id);
  const saved = await updateVersioned(ctx, "stores", store);
  if (toAddressKey(store) !== toAddressKey(previous)) await locateStores(ctx, [store]);
  return saved;
}

export interface StoreRow extends Omit<InputOf<"updateStore">, "opensAt" | "closesAt"> {
  isArchived: boolean;
}

/** `createStore` and `updateStore` for many stores, in a fixed number of queries. */
export async function saveStoreRows(
  ctx: Context,
  { created, updated }: RowChanges<StoreRow>,
): Promise<void> {
  const previousStores = await ctx.db
    .selectFrom("stores")
    .select(["id", "street", "postalCode", "city", "country"])
    .where("id", "=", anyOf(updated.map(({ id }) => id)))
    .execute();
  const previousById = indexById(previousStores);
  const movedStores = updated.filter(
    (store) => toAddressKey(store) !== toAddressKey(getRequired(previousById, store.id)),
  );

  await insertRows(ctx, "stores", await attachPins(ctx, created));
  await updateRows(ctx, "stores", incrementVersions(updated));
  await locateStores(ctx, movedStores);
}
