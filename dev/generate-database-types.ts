// Writes the TypeScript types of the migrated schema. With --verify, fails if they are out of date.
import { connectPool } from "@iom/server/db/database";
import { migrateDatabase } from "@iom/server/db/migrate";
import { Kysely, PostgresDialect as QueryDialect } from "kysely";
import { generate, PostgresDialect } from "kysely-codegen";
import type pg from "pg";
import { pino } from "pino";
import { createTemporaryDatabase } from "./local-database";

/** The generator reads a domain as its base type, which would make a currency any string. */
async function listCurrencyOverrides(pool: pg.Pool): Promise<Record<string, string>> {
  const { rows } = await pool.query<{ path: string; nullable: boolean }>(`
    select table_name || '.' || column_name as path, is_nullable = 'YES' as nullable
    from information_schema.columns where domain_name = 'currency_code'
  `);
  return Object.fromEntries(
    rows.map(({ path, nullable }) => [path, nullable ? "Currency | null" : "Currency"]),
  );
}

const logger = pino();
const database = await createTemporaryDatabase();
const pool = await connectPool(database.url, logger);
try {
  await migrateDatabase(pool, logger);
  await generate({
    // The server's dialect would rename the aliases in the generator's own queries.
    db: new Kysely({ dialect: new QueryDialect({ pool }) }),
    dialect: new PostgresDialect({ dateParser: "string" }),
    outFile: "apps/server/src/db/schema.generated.ts",
    camelCase: true,
    includePattern: "{public.*,internal.!(company_record)}",
    typeMapping: { int8: "number", numeric: "string" },
    customImports: { Currency: "@iom/core/money/currency" },
    overrides: { columns: await listCurrencyOverrides(pool) },
    verify: process.argv.includes("--verify"),
  });
} finally {
  await pool.end();
  await database.drop();
}
