import type { companyEndpoints } from "@iom/core/contract/company";
import type { Routes } from "../../http/handler";
import { getCompany, updateCompany, updateLegalDetails } from "./company-settings";
import { createCompany } from "./create-company";

export const companyRoutes: Routes<typeof companyEndpoints> = {
  createCompany,
  getCompany,
  updateCompany,
  updateLegalDetails,
};
