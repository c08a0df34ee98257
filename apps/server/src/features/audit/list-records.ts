import type { InputOf, OutputOf } from "@iom/core/contract/api";
import type { RecordKind } from "@iom/core/contract/audit";
import { sql, type Expression } from "kysely";
import type { Context } from "../../context";
import { fetchPage } from "../../db/paging";
import { buildSearchCondition } from "../../db/search";
import { createLogReader, getRowName, getRowTitle } from "./log-reader";

/** For the kinds that have no `search_text` column. */
const SEARCH_TEXTS: Partial<Record<RecordKind, Expression<string>>> = {
  companies: sql`normalize_search(name)`,
  payment_drafts: sql`(select search_text from imports where id = import_id)`,
  rounds: sql`to_char(date, 'DD/MM/YYYY')`,
  stock_counts: sql`to_char(started_on, 'DD/MM/YYYY')`,
};

export async function listActivityRecords(
  ctx: Context,
  query: InputOf<"listActivityRecords">,
): Promise<OutputOf<"listActivityRecords">> {
  const { kind, search, language } = query;
  const records = sql<{ id: string; createdAt: Date }>`(
    select id, created_at, ${SEARCH_TEXTS[kind] ?? sql`search_text`} as search_text from ${sql.table(kind)}
  )`;
  const matches = ctx.db
    .selectFrom(records.as(kind))
    .select("id")
    .where(await buildSearchCondition(ctx, search, kind))
    .orderBy("createdAt", "desc")
    .orderBy("id");
  const page = await fetchPage(matches, query);

  const keys = page.items.map(({ id }) => ({ entity: kind, entityId: id }));
  const view = (await createLogReader(ctx, language, keys)).getView();
  const items = page.items.map(({ id }) => {
    const row = view.getRow(kind, id);
    return { id, name: getRowName(kind, row, view) ?? getRowTitle(kind, row, view) };
  });
  return { ...page, items };
}
