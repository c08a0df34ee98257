import { z } from "zod";
import { FIELD_ERROR_CODES } from "../errors";
import { LIMITS } from "../limits";
import { LANDED_COST_RIGHTS } from "../permissions";
import { SPREADSHEET_FIELDS, SPREADSHEET_ISSUE_CODES, SPREADSHEET_KINDS } from "../spreadsheets";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { DecimalText, NoInput } from "./fields";
import { restricted } from "./restricted";

const Field = z.enum(SPREADSHEET_FIELDS);

const SpreadsheetInput = z.object({
  kind: z.enum(SPREADSHEET_KINDS),
  rows: z
    .array(
      z.object({ rowNumber: z.int32().positive(), values: z.partialRecord(Field, z.string()) }),
    )
    .min(1)
    .max(LIMITS.spreadsheetRowCount),
});

const RowIssues = z.array(
  z.object({
    rowNumber: z.int(),
    field: Field.nullable(),
    code: z.enum([...FIELD_ERROR_CODES, ...SPREADSHEET_ISSUE_CODES]),
    params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
);

/** The lists stop at `LIMITS.spreadsheetIssueCount` items. Totals cover the rows without errors. */
export const SpreadsheetReport = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  errorCount: z.int(),
  errors: RowIssues,
  warningCount: z.int(),
  warnings: RowIssues,
  updates: z.array(z.object({ rowNumber: z.int(), fields: z.array(Field) })),
  newPriceListNames: z.array(z.string()),
  openingStock: restricted(
    LANDED_COST_RIGHTS,
    z.object({ qty: z.int(), value: DecimalText, missingCostCount: z.int() }),
  ).nullable(),
  amountDue: restricted(["cash"], DecimalText).nullable(),
});
export type SpreadsheetReport = z.output<typeof SpreadsheetReport>;

export const spreadsheetImportEndpoints = defineEndpoints({
  checkSpreadsheet: {
    summary: "Report what importing the rows would do. Needs the same rights as importing them.",
    method: "POST",
    isReadOnly: true,
    path: "/api/spreadsheet-imports/:kind/dry-run",
    access: ANY_MEMBER,
    bodyLimitBytes: LIMITS.spreadsheetBodyBytes,
    input: SpreadsheetInput,
    output: SpreadsheetReport,
  },
  getSpreadsheetProgress: {
    summary: "Get how far the caller's dry run or import has got. Null while none reports any.",
    method: "GET",
    path: "/api/spreadsheet-progress",
    access: ANY_MEMBER,
    input: NoInput,
    output: z.object({ percent: z.int().nullable() }),
  },
  importSpreadsheet: {
    summary:
      "Create or update a record per row, all or none. A field that is left out does not change. " +
      "Needs the rights that editing those records by hand does.",
    method: "POST",
    path: "/api/spreadsheet-imports/:kind",
    access: ANY_MEMBER,
    isOnlineOnly: true,
    bodyLimitBytes: LIMITS.spreadsheetBodyBytes,
    input: SpreadsheetInput,
    output: SpreadsheetReport,
  },
});
