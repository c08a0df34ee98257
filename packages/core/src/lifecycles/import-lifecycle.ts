import { Lifecycle } from "./lifecycle";

/** The stages before receipt, in order. They can be skipped and corrected. */
export const OPEN_IMPORT_STATUSES = [
  "quoted",
  "deposit_paid",
  "production",
  "shipped",
  "telex_released",
  "arrived",
] as const;

export const IMPORT_STATUSES = [...OPEN_IMPORT_STATUSES, "received", "cancelled"] as const;

export type OpenImportStatus = (typeof OPEN_IMPORT_STATUSES)[number];
export type ImportStatus = (typeof IMPORT_STATUSES)[number];

export const importLifecycle = new Lifecycle(IMPORT_STATUSES, {
  edit: { from: [...OPEN_IMPORT_STATUSES, "received"] },
  setStage: { from: OPEN_IMPORT_STATUSES },
  assignContainer: { from: [...OPEN_IMPORT_STATUSES, "received"] },
  receive: { from: OPEN_IMPORT_STATUSES, to: "received" },
  correctStage: { from: [...OPEN_IMPORT_STATUSES, "received"] },
  pay: { from: [...OPEN_IMPORT_STATUSES, "received"] },
  cancel: { from: OPEN_IMPORT_STATUSES, to: "cancelled" },
  reopen: { from: ["cancelled"] },
});

/** True for the current stage and those before it, skipped ones included. */
export function isStageReached(currentStatus: ImportStatus, stage: ImportStatus): boolean {
  return IMPORT_STATUSES.indexOf(stage) <= IMPORT_STATUSES.indexOf(currentStatus);
}
