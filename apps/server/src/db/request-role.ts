import { sql } from "kysely";
import { StartupError } from "../run-process";
import type { Database } from "./database";

/** A dump holds no roles, so a restore on a new cluster can lose the role or its privileges. */
export async function assertRequestRoleUsable(database: Database): Promise<void> {
  try {
    await database.transaction().execute(async (db) => {
      await sql`set local role iom_app`.execute(db);
      await db.selectFrom("companies").select("id").execute();
    });
  } catch (error) {
    throw new StartupError(
      `Cannot run requests as the role iom_app (${(error as Error).message}). ` +
        "Create and grant it before restoring a backup, as docs/deployment.md shows.",
    );
  }
}
