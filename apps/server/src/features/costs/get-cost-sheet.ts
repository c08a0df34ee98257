import type { CostSheet } from "@iom/core/contract/costs";
import type { Context } from "../../context";
import { assertExists } from "../../db/records";
import { buildCostSheet } from "./build-cost-sheet";
import { loadCostFacts } from "./load-cost-facts";

export async function getContainerCostSheet(ctx: Context, id: string): Promise<CostSheet> {
  await assertExists(ctx, "containers", id);
  const facts = await loadCostFacts(ctx, { containerIds: [id] });
  return buildCostSheet(facts, (record) => record.containerId === id, ctx.company.baseCurrency);
}

export async function getImportCostSheet(ctx: Context, id: string): Promise<CostSheet> {
  await assertExists(ctx, "imports", id);
  const facts = await loadCostFacts(ctx, { importIds: [id] });
  return buildCostSheet(facts, (record) => record.importId === id, ctx.company.baseCurrency);
}
