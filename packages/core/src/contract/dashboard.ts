import { z } from "zod";
import { OPEN_IMPORT_STATUSES } from "../lifecycles/import-lifecycle";
import { LANDED_COST_RIGHTS } from "../permissions";
import { CashSummary } from "./bank-accounts";
import { ContainerSummary } from "./containers";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { DecimalText, NoInput } from "./fields";
import { restricted } from "./restricted";

export const Dashboard = z.object({
  hasSupplier: z.boolean(),
  hasImport: z.boolean(),
  importsByStage: z.array(z.object({ status: z.enum(OPEN_IMPORT_STATUSES), count: z.int() })),
  dueContainers: z.array(ContainerSummary),
  unpaidInvoiceCount: restricted(["cash"], z.int()),
  overdueInvoiceCount: restricted(["cash"], z.int()),
  unpaidAmount: restricted(["cash"], DecimalText),
  cash: restricted(["cash"], CashSummary),
  lowStockCount: z.int(),
  stockValue: restricted(LANDED_COST_RIGHTS, DecimalText),
  /** Products in stock that `stockValue` leaves out. */
  missingCostCount: z.int(),
});
export type Dashboard = z.output<typeof Dashboard>;

export const dashboardEndpoints = defineEndpoints({
  getDashboard: {
    summary: "Get the figures of the dashboard's tiles.",
    method: "GET",
    path: "/api/dashboard",
    access: ANY_MEMBER,
    input: NoInput,
    output: Dashboard,
  },
});
