import { containerEndpoints } from "@iom/core/contract/containers";
import type { Dashboard } from "@iom/core/contract/dashboard";
import { OPEN_IMPORT_STATUSES } from "@iom/core/lifecycles/import-lifecycle";
import { toMoneyString } from "@iom/core/money/currency";
import { sql } from "kysely";
import type { Context } from "../../context";
import { getCashSummary } from "../bank/get-cash-summary";
import { listContainers } from "../containers/read-containers";
import { summarizeUnpaidInvoices } from "../payments/receivables";
import { isLowOnStock } from "../products/read-products";

async function summarizeImports(
  ctx: Context,
): Promise<Pick<Dashboard, "hasSupplier" | "hasImport" | "importsByStage">> {
  const supplier = await ctx.db.selectFrom("suppliers").select("id").limit(1).executeTakeFirst();
  const counts = await ctx.db
    .selectFrom("imports")
    .select(["status", sql<number>`count(*)`.as("count")])
    .groupBy("status")
    .execute();
  return {
    hasSupplier: supplier !== undefined,
    hasImport: counts.length > 0,
    importsByStage: OPEN_IMPORT_STATUSES.map((status) => ({
      status,
      count: counts.find((row) => row.status === status)?.count ?? 0,
    })),
  };
}

async function summarizeStock(
  ctx: Context,
): Promise<Pick<Dashboard, "lowStockCount" | "stockValue" | "missingCostCount">> {
  const stock = await ctx.db
    .selectFrom("products")
    .select([
      sql<number>`count(*) filter (where ${isLowOnStock} and not is_archived)`.as("lowStockCount"),
      sql<number>`count(*) filter (where stock_value is null)`.as("missingCostCount"),
      sql<string>`coalesce(sum(stock_value), 0)`.as("stockValue"),
    ])
    .executeTakeFirstOrThrow();
  return { ...stock, stockValue: toMoneyString(stock.stockValue, ctx.company.baseCurrency) };
}

export async function getDashboard(ctx: Context): Promise<Dashboard> {
  const dueQuery = containerEndpoints.listContainers.input.parse({ filter: "due", sort: "eta" });
  return {
    ...(await summarizeImports(ctx)),
    ...(await summarizeUnpaidInvoices(ctx)),
    ...(await summarizeStock(ctx)),
    cash: await getCashSummary(ctx),
    dueContainers: (await listContainers(ctx, dueQuery)).items,
  };
}
