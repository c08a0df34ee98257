import type { paybackEndpoints } from "@iom/core/contract/paybacks";
import type { Routes } from "../../http/handler";
import { getContainerPayback } from "./get-container-payback";

export const paybackRoutes: Routes<typeof paybackEndpoints> = {
  getContainerPayback: (ctx, { id }) => getContainerPayback(ctx, id),
};
