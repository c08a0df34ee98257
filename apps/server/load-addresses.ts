// Loads Base Adresse Nationale files into the database at DATABASE_URL.
import { pino } from "pino";
import { connectPool, createDatabase } from "./src/db/database";
import { migrateDatabase } from "./src/db/migrate";
import { loadBanFile, queuePinRefresh } from "./src/features/addresses/load-ban-file";
import { runProcess, StartupError } from "./src/run-process";

await runProcess(async () => {
  const paths = process.argv.slice(2);
  const { DATABASE_URL: databaseUrl } = process.env;
  if (!databaseUrl || paths.length === 0) {
    throw new StartupError("usage: DATABASE_URL=… npm run addresses -- adresses-75.csv.gz…");
  }

  const logger = pino({ level: "warn" });
  const pool = await connectPool(databaseUrl, logger);
  await migrateDatabase(pool, logger);
  const database = createDatabase(pool);
  try {
    for (const path of paths) {
      const addressCount = await loadBanFile(database, path).catch((error: Error) => {
        throw new StartupError(`${path} was not loaded: ${error.message}`);
      });
      console.log(`${path}: ${addressCount} addresses`);
    }
  } finally {
    await queuePinRefresh(database);
    await pool.end();
  }
  return async () => {};
});
