import { sql, type Expression, type SqlBool } from "kysely";
import type { Context } from "../context";
import { toSnakeCase } from "./column-names";

/** The tables whose `search_text` has a trigram index. */
const INDEXED_TABLES = ["products", "stores", "sales_docs", "store_orders", "bank_lines"];

const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;

/** With more matches than this, a scan in the list's order fills a page sooner. */
const MAX_CANDIDATE_COUNT = 500;

interface SearchSource {
  table: string;
  /** The column of the listed table that holds this table's id. */
  idColumn: string;
}

/** A condition that every result meets, and that spares a rare word a scan of the whole table. */
async function buildCandidateCondition(
  ctx: Context,
  words: readonly string[],
  sources: readonly SearchSource[],
): Promise<Expression<SqlBool>> {
  const tableNames = sources.map(({ table }) => toSnakeCase(table));
  const indexedWords = words.filter((word) => TRIGRAM_PATTERN.test(word));
  const isIndexed = tableNames.every((name) => INDEXED_TABLES.includes(name));
  if (!isIndexed || indexedWords.length === 0) return sql`true`;

  const matches = tableNames.map(
    (name) => sql`find_search_matches(${name}, word, ${MAX_CANDIDATE_COUNT})`,
  );
  const { rows } = await sql<{ idLists: (string[] | null)[] }>`
    select json_build_array(${sql.join(matches)}) as id_lists
    from unnest(${indexedWords}::text[]) word
  `.execute(ctx.db);
  const rareWord = rows.find(({ idLists }) => !idLists.includes(null));
  if (!rareWord) return sql`true`;

  const conditions = sources.map(
    ({ idColumn }, index) => sql`${sql.ref(idColumn)} = any(${rareWord.idLists[index]})`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/** A joined table is searched once, and not once for each listed row. */
function buildWordCondition(
  word: string,
  table: string,
  joined: readonly SearchSource[],
): Expression<SqlBool> {
  const hasWord = (name: string): Expression<SqlBool> =>
    sql`strpos(${sql.ref(`${name}.searchText`)}, normalize_search(${word})) > 0`;
  const joinedConditions = joined.map(
    (source) => sql`${sql.ref(source.idColumn)} in (
      select id from ${sql.table(source.table)} where ${hasWord(source.table)}
    )`,
  );
  return sql`(${sql.join([hasWord(table), ...joinedConditions], sql` or `)})`;
}

/** True when each word of `search` occurs in the `search_text` of `table`, or of the `joined` one. */
export async function buildSearchCondition(
  ctx: Context,
  search: string,
  table: string,
  ...joined: SearchSource[]
): Promise<Expression<SqlBool>> {
  const words = search.split(/\s+/).filter(Boolean);
  const sources = [{ table, idColumn: `${table}.id` }, ...joined];
  const conditions = [
    await buildCandidateCondition(ctx, words, sources),
    ...words.map((word) => buildWordCondition(word, table, joined)),
  ];
  return sql`(${sql.join(conditions, sql` and `)})`;
}
