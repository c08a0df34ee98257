import type { pricingEndpoints } from "@iom/core/contract/pricing";
import { omitHidden } from "@iom/core/permissions";
import { insertRecord, updateVersioned } from "../../db/records";
import type { Routes } from "../../http/handler";
import { findOffers } from "./find-offers";
import { listPriceLists } from "./price-lists";

export const pricingRoutes: Routes<typeof pricingEndpoints> = {
  listPriceLists,
  createPriceList: (ctx, input) =>
    insertRecord(ctx, "priceLists", { ...input, markupPct: omitHidden(input.markupPct) }),
  updatePriceList: (ctx, input) =>
    updateVersioned(ctx, "priceLists", { ...input, markupPct: omitHidden(input.markupPct) }),
  findOffers,
};
