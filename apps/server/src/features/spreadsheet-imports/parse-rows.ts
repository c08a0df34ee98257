import { toFieldErrors } from "@iom/core/contract/field-errors";
import { toDecimal } from "@iom/core/money/decimal";
import type { SpreadsheetField, SpreadsheetRow } from "@iom/core/spreadsheets";
import { z } from "zod";
import { iterateInTimeSlices } from "../../time-slices";
import type { NumberedRow, RowLog } from "./row-log";
import { ROWS_PER_BATCH } from "./write-steps";

export function fromIntegerText(schema: z.ZodInt): z.ZodType<number> {
  return z.string().trim().min(1).transform(Number).pipe(schema);
}

/** Without trailing zeros, like `trim_scale`, so that equal decimals are equal strings. */
export function fromDecimalText(schema: z.ZodString): z.ZodType<string> {
  return schema.transform((value) => toDecimal(value).toString());
}

/** The rows that `schema` accepts. The errors of the others go to `log`. */
export async function* parseRows<Values extends object>(
  schema: z.ZodType<Values>,
  rows: readonly SpreadsheetRow[],
  log: RowLog,
): AsyncGenerator<Values & NumberedRow> {
  let readCount = 0;
  for await (const row of iterateInTimeSlices(rows)) {
    if (++readCount % ROWS_PER_BATCH === 0) await log.reportReadRows(readCount);
    const result = schema.safeParse(row.values, { reportInput: true });
    if (result.success) {
      yield Object.assign(result.data, { rowNumber: row.rowNumber });
      continue;
    }
    for (const [field, { code, params }] of Object.entries(toFieldErrors(result.error))) {
      log.addError(row, field as SpreadsheetField, code, params);
    }
  }
}

/** Logs `required` for each of `fields` that `row` lacks. */
export function requireFields<Row extends NumberedRow, Field extends keyof Row & SpreadsheetField>(
  row: Row,
  fields: readonly Field[],
  log: RowLog,
): row is Row & Required<Pick<Row, Field>> {
  const missingFields = fields.filter((field) => row[field] === undefined);
  for (const field of missingFields) log.addError(row, field, "required");
  return missingFields.length === 0;
}

/** Returns a check that is true for the first row with a key, and logs an error on later ones. */
export function createUniqueCheck(
  field: SpreadsheetField,
  log: RowLog,
): (row: NumberedRow, key: string) => boolean {
  const firstRowNumbers = new Map<string, number>();
  return (row, key) => {
    const rowNumber = firstRowNumbers.get(key);
    if (rowNumber === undefined) firstRowNumbers.set(key, row.rowNumber);
    else log.addError(row, field, "duplicate_row", { rowNumber });
    return rowNumber === undefined;
  };
}
