import type { ImportStatus } from "../lifecycles/import-lifecycle";

/** A task, or the stage that comes next. */
export type ImportStep =
  | "pay_deposit"
  | "pay_balance"
  | "assign_container"
  | "receive"
  | "production"
  | "shipped"
  | "telex_released"
  | "arrived";

export interface ImportProgress {
  status: ImportStatus;
  isDepositDue: boolean;
  isBalanceDue: boolean;
  hasContainer: boolean;
  /** Some units that are still to receive are in a container that has arrived. */
  hasGoodsAtPort: boolean;
}

/** Null when nothing is left to do. The balance falls due on shipment, before the telex release. */
export function findNextStep(progress: ImportProgress): ImportStep | null {
  const { status, isDepositDue, isBalanceDue, hasContainer, hasGoodsAtPort } = progress;
  if (status === "cancelled") return null;
  if (status === "arrived" || hasGoodsAtPort) return "receive";
  if (status === "quoted" && isDepositDue) return "pay_deposit";
  if (status === "quoted" || status === "deposit_paid") return "production";
  if (status === "production") return hasContainer ? "shipped" : "assign_container";
  if (isBalanceDue) return "pay_balance";
  if (status === "received") return null;
  if (!hasContainer) return "assign_container";
  return status === "shipped" ? "telex_released" : "arrived";
}
