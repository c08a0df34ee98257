import type { SpreadsheetReport } from "@iom/core/contract/spreadsheet-imports";
import type { ErrorParams } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import type { RowIssue, RowIssueCode, SpreadsheetField } from "@iom/core/spreadsheets";

export interface NumberedRow {
  rowNumber: number;
}

type RowSummary = Omit<SpreadsheetReport, "openingStock" | "amountDue" | "newPriceListNames">;

function listFirstRows<Item extends NumberedRow>(items: readonly Item[]): Item[] {
  return items.toSorted((a, b) => a.rowNumber - b.rowNumber).slice(0, LIMITS.spreadsheetIssueCount);
}

/** Collects what an import does with each row. */
export class RowLog {
  private readonly errors: RowIssue[] = [];
  private readonly warnings: RowIssue[] = [];
  private readonly updates: SpreadsheetReport["updates"] = [];
  private createdCount = 0;
  private unchangedCount = 0;

  constructor(readonly reportReadRows: (rowCount: number) => Promise<void>) {}

  addError(
    row: NumberedRow,
    field: SpreadsheetField,
    code: RowIssueCode,
    params?: ErrorParams,
  ): void {
    this.errors.push({ rowNumber: row.rowNumber, field, code, params });
  }

  addWarning(row: NumberedRow, field: SpreadsheetField, code: RowIssueCode): void {
    this.warnings.push({ rowNumber: row.rowNumber, field, code });
  }

  addCreatedRow(): void {
    this.createdCount++;
  }

  addExistingRow({ rowNumber }: NumberedRow, changedFields: SpreadsheetField[]): void {
    if (changedFields.length > 0) this.updates.push({ rowNumber, fields: changedFields });
    else this.unchangedCount++;
  }

  summarizeRows(): RowSummary {
    return {
      createdCount: this.createdCount,
      updatedCount: this.updates.length,
      unchangedCount: this.unchangedCount,
      errorCount: this.errors.length,
      errors: listFirstRows(this.errors),
      warningCount: this.warnings.length,
      warnings: listFirstRows(this.warnings),
      updates: listFirstRows(this.updates),
    };
  }
}
