import type { Import } from "@iom/core/contract/imports";
import type { CalendarDate } from "@iom/core/dates";
import {
  OPEN_IMPORT_STATUSES,
  type ImportStatus,
  type OpenImportStatus,
} from "@iom/core/lifecycles/import-lifecycle";

export function findStageDate({ stages }: Import, status: ImportStatus): CalendarDate | undefined {
  return stages.find((stage) => stage.status === status)?.reachedOn;
}

/** The last stage before the current one that was not skipped. */
export function findPreviousStage(order: Import): OpenImportStatus | undefined {
  return OPEN_IMPORT_STATUSES.filter(
    (status) => status !== order.status && findStageDate(order, status),
  ).at(-1);
}
