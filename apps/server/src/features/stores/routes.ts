import type { storeEndpoints } from "@iom/core/contract/stores";
import { setArchived } from "../../db/records";
import type { Routes } from "../../http/handler";
import { getStore, listStores } from "./read-stores";
import { createStore, updateStore } from "./save-store";

export const storeRoutes: Routes<typeof storeEndpoints> = {
  listStores,
  getStore: (ctx, { id }) => getStore(ctx, id),
  createStore,
  updateStore,
  archiveStore: (ctx, input) => setArchived(ctx, "stores", input),
};
