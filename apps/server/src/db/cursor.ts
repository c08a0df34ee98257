import { randomUUID } from "node:crypto";
import { sql, type Expression, type Transaction } from "kysely";
import type { DB } from "./schema.generated";

/** Few enough rows to convert without stalling other requests. */
export const BATCH_SIZE = 200;

/** Runs one query once, and returns its rows in batches. It closes with the transaction. */
export class Cursor {
  private readonly name = sql.id(randomUUID());
  private isDeclared = false;

  constructor(private readonly db: Transaction<DB>) {}

  /** Every call must pass the same `query`. */
  async fetchRows<Row>(query: Expression<Row>, rowCount: number): Promise<Row[]> {
    if (!this.isDeclared) {
      // The planner otherwise assumes that only a tenth of the rows will be fetched.
      await sql`set local cursor_tuple_fraction = 1`.execute(this.db);
      await sql`declare ${this.name} no scroll cursor for ${query}`.execute(this.db);
      this.isDeclared = true;
    }
    const result = await sql<Row>`fetch ${sql.lit(rowCount)} from ${this.name}`.execute(this.db);
    return result.rows;
  }
}

/** Yields the rows of `query` through `mapRow`, with one batch in memory at a time. */
export async function* readBatches<Row, Result>(
  db: Transaction<DB>,
  query: Expression<Row>,
  mapRow: (row: Row) => Result,
): AsyncGenerator<Result[]> {
  const cursor = new Cursor(db);
  let rows: Row[];
  do {
    rows = await cursor.fetchRows(query, BATCH_SIZE);
    yield rows.map(mapRow);
  } while (rows.length === BATCH_SIZE);
}
