import type { SpreadsheetReport } from "@iom/core/contract/spreadsheet-imports";
import type { SpreadsheetRow } from "@iom/core/spreadsheets";
import type { Context } from "../../context";
import type { RowLog } from "./row-log";

export interface ImportPlan extends Partial<
  Pick<SpreadsheetReport, "openingStock" | "amountDue" | "newPriceListNames">
> {
  /** Writes the plan. Called only when the log has no error. */
  applyChanges: () => Promise<void>;
}

/** One kind of spreadsheet. A dry run and an import share `planRows`, so they cannot disagree. */
export interface Importer {
  /** Locks what `planRows` reads and `applyChanges` writes. */
  lockRecords(ctx: Context): Promise<void>;
  /** Only reads, in a fixed number of queries. */
  planRows(ctx: Context, rows: readonly SpreadsheetRow[], log: RowLog): Promise<ImportPlan>;
}
