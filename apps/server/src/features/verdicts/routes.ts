import type { verdictEndpoints } from "@iom/core/contract/verdicts";
import type { Routes } from "../../http/handler";
import { getImportAssumptions, setImportAssumptions } from "./import-assumptions";
import { findVerdictProducts, getVerdictDefaults } from "./verdict-defaults";

export const verdictRoutes: Routes<typeof verdictEndpoints> = {
  getVerdictDefaults,
  findVerdictProducts,
  getImportAssumptions: (ctx, { id }) => getImportAssumptions(ctx, id),
  setImportAssumptions,
};
