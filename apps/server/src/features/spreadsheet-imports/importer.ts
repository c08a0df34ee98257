import type { SpreadsheetReport } from "@iom/core/contract/spreadsheet-imports";
import type { SpreadsheetRow } from "@iom/core/spreadsheets";
import type { Context } from "../../context";
import type { RowLog } from "./row-log";
import type { WriteStep } from "./write-steps";

export interface ImportPlan extends Partial<
  Pick<SpreadsheetReport, "openingStock" | "amountDue" | "newPriceListNames">
> {
  /** Run in order, and only when the log has no error. */
  steps: WriteStep[];
}

/** One kind of spreadsheet. A dry run and an import share `planRows`, so they cannot disagree. */
export interface Importer {
  /** Locks what `planRows` reads and its steps write. */
  lockRecords(ctx: Context): Promise<void>;
  /** Only reads. */
  planRows(ctx: Context, rows: readonly SpreadsheetRow[], log: RowLog): Promise<ImportPlan>;
}
