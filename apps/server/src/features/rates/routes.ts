import type { rateEndpoints } from "@iom/core/contract/rates";
import type { Routes } from "../../http/handler";
import { loadReferenceRates } from "./load-reference-rates";
import { setRate } from "./set-rate";

export const rateRoutes: Routes<typeof rateEndpoints> = {
  async getReferenceRate(ctx, request) {
    const findRate = await loadReferenceRates(ctx, [request]);
    return findRate(request);
  },
  setRate,
};
