import type { catalogueEndpoints } from "@iom/core/contract/catalogue";
import type { Routes } from "../../http/handler";
import { createCatalogueLink, listCatalogueLinks } from "./catalogue-links";
import { getCatalogue, getCatalogueDetails } from "./read-catalogue";

export const catalogueRoutes: Routes<typeof catalogueEndpoints> = {
  listCatalogueLinks,
  createCatalogueLink,
  getCatalogue,
  getCatalogueDetails: (ctx, { id }) => getCatalogueDetails(ctx, id),
};
