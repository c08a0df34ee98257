import type { pricingEndpoints } from "@iom/core/contract/pricing";
import { omitHidden } from "@iom/core/permissions";
import { insertRecord, updateVersioned } from "../../db/records";
import type { Routes } from "../../http/handler";
import { findOffers } from "./find-offers";
import { listPrices, setPriceOverride } from "./listed-prices";
import { archivePriceList, getPriceList, listPriceLists } from "./price-lists";

export const pricingRoutes: Routes<typeof pricingEndpoints> = {
  listPriceLists,
  getPriceList: (ctx, { id }) => getPriceList(ctx, id),
  createPriceList: (ctx, input) =>
    insertRecord(ctx, "priceLists", { ...input, markupPct: omitHidden(input.markupPct) }),
  updatePriceList: (ctx, input) =>
    updateVersioned(ctx, "priceLists", { ...input, markupPct: omitHidden(input.markupPct) }),
  archivePriceList,
  listPrices,
  setPriceOverride,
  findOffers,
};
