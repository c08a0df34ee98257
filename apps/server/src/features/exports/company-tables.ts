import { groupBy } from "@iom/core/collections";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";
import { readBatches } from "../../db/cursor";
import type { Cell, Table } from "../../tabular/table";

/** Stored responses can hold a link's URL. */
const OMITTED_TABLES = ["idempotency_keys"];
/** A proof's URL can be signed by the bank, and then opens without credentials. */
const OMITTED_COLUMNS = ["company_id", "search_text", "proof_url"];
const SECRET_COLUMN_PATTERN = "token|credential|secret|password";

interface CatalogueColumn {
  tableName: string;
  name: string;
  isNumeric: boolean;
  isIdentity: boolean;
  isKey: boolean;
}

/** Only tables under row-level security, which is what keeps other companies' rows out. */
async function listCatalogueColumns(ctx: Context): Promise<CatalogueColumn[]> {
  const { rows } = await sql<CatalogueColumn>`
    select relname as table_name, attname as name,
      typcategory = 'N' as is_numeric,
      attidentity <> '' as is_identity,
      coalesce(attnum = any(indkey), false) as is_key
    from pg_class
    join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped
    join pg_type on pg_type.oid = atttypid
    left join pg_index on indrelid = pg_class.oid and indisprimary
    where relnamespace = 'public'::regnamespace and relrowsecurity
      and relname <> all(${OMITTED_TABLES}) and attname <> all(${OMITTED_COLUMNS})
      and attname !~ ${SECRET_COLUMN_PATTERN}
    order by relname, attnum
  `.execute(ctx.db);
  return rows;
}

/** A sequence is shared by all companies, so its gaps would tell how busy the others are. */
function selectText({ name, isIdentity }: CatalogueColumn): RawBuilder<string> {
  return isIdentity
    ? sql`(row_number() over (order by ${sql.id(name)}))::text`
    : sql`${sql.id(name)}::text`;
}

function readTable(ctx: Context, tableName: string, columns: CatalogueColumn[]): Table {
  const sortColumns = [
    ...columns.filter(({ isIdentity }) => isIdentity),
    ...columns.filter(({ isKey }) => isKey),
  ];
  const sortNames = ["company_id", ...sortColumns.map(({ name }) => name)];
  const query = sql<{ cells: Cell[] }>`
    select to_json(array[${sql.join(columns.map(selectText))}]) as cells
    from ${sql.id(tableName)}
    order by ${sql.join(sortNames.map((name) => sql.id(name)))}
  `;
  return {
    columns: columns.map(({ name, isNumeric }) => ({
      heading: name,
      type: isNumeric ? "number" : "text",
    })),
    batches: readBatches(ctx.db, query, ({ cells }) => cells),
  };
}

/** Found in PostgreSQL's catalogue, so that a new table needs no declaration. Rows load lazily. */
export async function listCompanyTables(ctx: Context): Promise<(Table & { name: string })[]> {
  const columnsByTable = groupBy(await listCatalogueColumns(ctx), ({ tableName }) => tableName);
  return [...columnsByTable].map(([name, columns]) => ({ name, ...readTable(ctx, name, columns) }));
}
