import type { linkEndpoints } from "@iom/core/contract/links";
import type { Routes } from "../../http/handler";
import { revokeLink } from "./links";
import { getPortal, getPortalImage } from "./read-portal";

export const linkRoutes: Routes<typeof linkEndpoints> = {
  revokeLink: (ctx, { id }) => revokeLink(ctx, id),
  getPortal,
  getPortalImage: (ctx, { key }) => getPortalImage(ctx, key),
};
