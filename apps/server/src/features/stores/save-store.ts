import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { Context } from "../../context";
import { insertRecord, updateVersioned } from "../../db/records";
import { formatAddress, toNameKey, type PostalAddress } from "../addresses/address-text";
import { locateStores } from "../addresses/save-pins";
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
