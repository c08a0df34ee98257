import { sql, type RawBuilder } from "kysely";

/** `where(column, "=", anyOf(values))`: unlike IN, it takes one parameter and accepts no values. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}
