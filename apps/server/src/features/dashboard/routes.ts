import type { dashboardEndpoints } from "@iom/core/contract/dashboard";
import type { Routes } from "../../http/handler";
import { getDashboard } from "./get-dashboard";

export const dashboardRoutes: Routes<typeof dashboardEndpoints> = { getDashboard };
