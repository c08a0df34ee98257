import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { Id, NoOutput, Saved } from "./fields";
import { SalesMailFields } from "./sales";

const ByStoreId = z.object({ storeId: Id });

export const StoreLink = z.object({ id: Id, url: z.string() });
export type StoreLink = z.output<typeof StoreLink>;

export const storeLinkEndpoints = defineEndpoints({
  getStoreLink: {
    summary: "Get a store's valid link, if it has one.",
    method: "GET",
    path: "/api/stores/:storeId/link",
    access: ["sell"],
    input: ByStoreId,
    output: z.object({ link: StoreLink.nullable() }),
  },
  createStoreLink: {
    summary: "Give a store a new link, and revoke the one that it had.",
    method: "POST",
    path: "/api/stores/:storeId/link",
    access: ["sell"],
    isOnlineOnly: true,
    input: ByStoreId.extend({ id: Id }),
    output: Saved,
  },
  sendStoreLink: {
    summary: "Email a store its link, in its language.",
    method: "POST",
    path: "/api/stores/:storeId/link/emails",
    access: ["sell"],
    input: ByStoreId.extend(SalesMailFields.shape),
    output: NoOutput,
  },
});
