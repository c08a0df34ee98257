import type { trackingEndpoints } from "@iom/core/contract/tracking";
import type { Routes } from "../../http/handler";
import { getTracking } from "./get-tracking";

export const trackingRoutes: Routes<typeof trackingEndpoints> = {
  getTracking: (ctx, { id }) => getTracking(ctx, id),
};
