import type { storeLinkEndpoints } from "@iom/core/contract/store-links";
import type { Routes } from "../../http/handler";
import { loadStoreContact } from "./store-contacts";
import { createStoreLink, sendStoreLink } from "./store-links";

export const storeLinkRoutes: Routes<typeof storeLinkEndpoints> = {
  getStoreLink: (ctx, { storeId }) => loadStoreContact(ctx, storeId),
  createStoreLink,
  sendStoreLink,
};
