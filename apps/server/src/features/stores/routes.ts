import type { storeEndpoints } from "@iom/core/contract/stores";
import { insertRecord, setArchived, updateVersioned } from "../../db/records";
import type { Routes } from "../../http/handler";
import { getStore, listStores } from "./read-stores";

export const storeRoutes: Routes<typeof storeEndpoints> = {
  listStores,
  getStore: (ctx, { id }) => getStore(ctx, id),
  createStore: (ctx, input) => insertRecord(ctx, "stores", input),
  updateStore: (ctx, input) => updateVersioned(ctx, "stores", input),
  archiveStore: (ctx, input) => setArchived(ctx, "stores", input),
};
