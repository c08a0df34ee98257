import type { CostEntry, CostSheet } from "@iom/core/contract/costs";
import { omitHidden } from "@iom/core/permissions";
import type { CostType } from "@iom/core/rules/cost-sharing";
import type { CostOwner } from "./cost-owner";

/** The estimates that a new bill of `type` could replace. */
export function listEstimates(
  sheet: CostSheet,
  owner: CostOwner,
  type: CostType | null | undefined,
): CostEntry[] {
  const entries = omitHidden(sheet.entries) ?? [];
  return entries.filter(
    (entry) => entry.isEstimate && entry.type === type && entry.containerId === owner.containerId,
  );
}

/** A container's bills come in this order, so the next is likely the first that is missing. */
export function suggestType(sheet: CostSheet, { containerId }: CostOwner): CostType {
  if (containerId === null) return "other";
  const bills = (omitHidden(sheet.entries) ?? []).filter((entry) => !entry.isEstimate);
  const isMissing = (type: CostType): boolean => bills.every((bill) => bill.type !== type);
  return (["freight", "forwarder", "customs"] as const).find(isMissing) ?? "other";
}
