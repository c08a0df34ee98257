import type { onboardingEndpoints } from "@iom/core/contract/onboarding";
import type { Routes } from "../../http/handler";
import { dismissChecklist } from "../company/company-settings";
import { getChecklist } from "./get-checklist";

export const onboardingRoutes: Routes<typeof onboardingEndpoints> = {
  getChecklist,
  dismissChecklist,
};
