import { getRequired, groupBy } from "@iom/core/collections";
import { AppError } from "@iom/core/errors";
import { getTranslator } from "@iom/core/locales/translator";
import { sql } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { lockAvailability } from "../stock/reservations";
import {
  loadStoreContacts,
  mailStores,
  type StoreContact,
  type StoreLetter,
} from "../store-links/store-contacts";

interface WatchKey {
  storeId: string;
  productId: string;
}

/** Does nothing if the product is available, so an open watch always means "none available". */
export async function openWatch(ctx: Context, key: WatchKey): Promise<void> {
  const available = (await lockAvailability(ctx, [key.productId])).get(key.productId);
  if (available === undefined) throw new AppError("invalid_reference");
  if (available > 0) return;
  await ctx.db
    .insertInto("restockWatches")
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteWatch(ctx: Context, key: WatchKey): Promise<void> {
  await ctx.db
    .deleteFrom("restockWatches")
    .where((eb) => eb.and({ ...key }))
    .where("notifiedAt", "is", null)
    .execute();
}

function composeLetter(store: StoreContact, names: readonly string[]): StoreLetter {
  const t = getTranslator(store.language);
  const count = names.length;
  return {
    store,
    subject: t("orderMail.restockSubject", { count, name: names.join(", ") }),
    paragraphs: [t("orderMail.restockBody", { count }), names.join("\n")],
  };
}

/** Most products have none, and this takes a fraction of the time that planning a join does. */
async function hasOpenWatch(ctx: Context, productIds: readonly string[]): Promise<boolean> {
  const { rows } = await sql`
    select from restock_watches where product_id = any(${productIds}) and notified_at is null limit 1
  `.execute(ctx.db);
  return rows.length > 0;
}

/**
 * Closes the watches on those of `productIds` that are now available, with one email per store.
 * Call it after their stock has risen or their reservations have fallen, with the products locked.
 */
export async function notifyWatchers(ctx: Context, productIds: readonly string[]): Promise<void> {
  if (productIds.length === 0 || !(await hasOpenWatch(ctx, productIds))) return;
  const openWatches = await ctx.db
    .selectFrom("restockWatches as watch")
    .innerJoin("products", "products.id", "productId")
    .innerJoin("stores", "stores.id", "storeId")
    .select(["watch.id", "storeId", "productId", "products.name"])
    .where("productId", "=", anyOf(productIds))
    .where("notifiedAt", "is", null)
    .where("products.isArchived", "=", false)
    .where("stores.isArchived", "=", false)
    .orderBy("products.searchText")
    .execute();
  if (openWatches.length === 0) return;

  const availability = await lockAvailability(ctx, productIds);
  const watches = openWatches.filter((watch) => getRequired(availability, watch.productId) > 0);
  await ctx.db
    .updateTable("restockWatches")
    .set({ notifiedAt: ctx.now })
    .where("id", "=", anyOf(watches.map((watch) => watch.id)))
    .execute();

  const watchesByStore = groupBy(watches, (watch) => watch.storeId);
  const stores = await loadStoreContacts(ctx, [...watchesByStore.keys()]);
  const letters = [...watchesByStore].map(([storeId, storeWatches]) => {
    const names = storeWatches.map((watch) => watch.name);
    return composeLetter(getRequired(stores, storeId), names);
  });
  await mailStores(ctx, letters);
}
