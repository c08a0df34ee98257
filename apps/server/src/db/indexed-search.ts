import { sql, type Expression, type SqlBool } from "kysely";
import type { Context } from "../context";
import { toSnakeCase } from "./column-names";

type IndexedTable = "products" | "stores" | "salesDocs" | "storeOrders" | "bankLines";

const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;

/** With more matches than this, a scan in the list's order fills a page sooner. */
const MAX_CANDIDATE_COUNT = 500;

/**
 * A condition that every result of `matchesSearch` meets, and that spares a rare word a scan of the
 * whole table. `idColumns` names the column of the query that holds each searched table's id.
 */
export async function narrowSearch(
  ctx: Context,
  search: string,
  idColumns: Partial<Record<IndexedTable, string>>,
): Promise<Expression<SqlBool>> {
  const words = search.split(/\s+/).filter((word) => TRIGRAM_PATTERN.test(word));
  if (words.length === 0) return sql`true`;

  const selections = Object.keys(idColumns).map((table) =>
    sql`find_search_matches(${toSnakeCase(table)}, word, ${MAX_CANDIDATE_COUNT})`.as(table),
  );
  const { rows } = await sql<Record<string, string[] | null>>`
    select ${sql.join(selections)} from unnest(${words}::text[]) word
  `.execute(ctx.db);
  const idsByTable = rows.find((row) => !Object.values(row).includes(null));
  if (!idsByTable) return sql`true`;

  const conditions = Object.entries(idColumns).map(
    ([table, column]) => sql`${sql.ref(column)} = any(${idsByTable[table]})`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}
