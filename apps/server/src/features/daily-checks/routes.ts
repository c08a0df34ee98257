import type { dailyCheckEndpoints } from "@iom/core/contract/daily-checks";
import type { Routes } from "../../http/handler";
import { runDailyChecks } from "./daily-checks-job";
import { dismissPortAlert, listPortAlerts } from "./port-alerts";

export const dailyCheckRoutes: Routes<typeof dailyCheckEndpoints> = {
  runDailyChecks,
  listPortAlerts,
  dismissPortAlert: (ctx, { id }) => dismissPortAlert(ctx, id),
};
