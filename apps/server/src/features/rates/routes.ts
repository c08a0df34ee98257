import type { rateEndpoints } from "@iom/core/contract/rates";
import type { Routes } from "../../http/handler";
import { importEcbRates } from "./import-ecb-rates";
import { listRates } from "./list-rates";
import { loadReferenceRates } from "./load-reference-rates";
import { deleteRate, setRate } from "./typed-rates";

export const rateRoutes: Routes<typeof rateEndpoints> = {
  listRates: (ctx, { date }) => listRates(ctx, date),
  async getReferenceRate(ctx, request) {
    const findRate = await loadReferenceRates(ctx, [request]);
    return findRate(request);
  },
  setRate,
  deleteRate,
  importEcbRates: (ctx, { bytes }) => importEcbRates(ctx, bytes),
};
