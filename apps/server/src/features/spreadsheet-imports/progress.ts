// No other request sees a row that an import writes before it commits. Its session's name is seen at
// once, from every server, and is reset when the transaction ends.
import type { OutputOf } from "@iom/core/contract/api";
import { sql } from "kysely";
import type { Context } from "../../context";

function getNamePrefix(ctx: Context): string {
  return `spreadsheet ${ctx.actor.userId} `;
}

export async function reportProgress(ctx: Context, fraction: number): Promise<void> {
  const name = getNamePrefix(ctx) + Math.floor(fraction * 100);
  await sql`select set_config('application_name', ${name}, true)`.execute(ctx.db);
}

export async function getSpreadsheetProgress(
  ctx: Context,
): Promise<OutputOf<"getSpreadsheetProgress">> {
  const prefix = getNamePrefix(ctx);
  const { rows } = await sql<{ name: string }>`
    select application_name as name from pg_stat_activity
    where datname = current_database() and starts_with(application_name, ${prefix})
  `.execute(ctx.db);
  return { percent: rows[0] ? Number(rows[0].name.slice(prefix.length)) : null };
}
