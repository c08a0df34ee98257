import { getRequired, groupBy, listUnique } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import {
  RecordKey,
  type ActivityFilters,
  type AuditChange,
  type AuditEvent,
} from "@iom/core/contract/audit";
import type { Page } from "@iom/core/contract/paging";
import type { Language } from "@iom/core/language";
import { sql } from "kysely";
import type { Context } from "../../context";
import { slicePage } from "../../db/paging";
import { listReferences, SHOWN_TABLES, type RowKey } from "./audited-tables";
import { findActorKey } from "./describe-actor";
import { describeChange } from "./describe-change";
import { describeEvent, outlineEvent } from "./describe-event";
import {
  buildChangeCondition,
  buildEventCondition,
  buildRecordCondition,
  joinConditions,
} from "./entry-conditions";
import { createLogReader } from "./log-reader";
import { mergeEntries } from "./merge-entries";
import { sortByImportance } from "./rank-entries";
import {
  findCompanyEventIds,
  findRecordEventIds,
  listEventEntries,
  listRecordIds,
  sampleEntries,
  type Entry,
} from "./read-entries";

interface EventQuery extends Partial<ActivityFilters> {
  language: Language;
  offset: number;
  limit: number;
}

function listCitedRows(entry: Entry): RowKey[] {
  const table = getRequired(SHOWN_TABLES, entry.entity);
  return [entry, ...listReferences(table, entry.before), ...listReferences(table, entry.after)];
}

export async function listEvents(ctx: Context, query: EventQuery): Promise<Page<AuditEvent>> {
  const { recordId, action, offset, limit } = query;
  const recordIds = recordId ? await listRecordIds(ctx, recordId) : null;
  // A record's history includes its parts, which are of other kinds.
  const changeCondition = buildChangeCondition(recordIds ? { action } : query);
  const condition = joinConditions([changeCondition, buildEventCondition(ctx, query)]);
  const search = { condition, offset, limit: limit + 1 };
  const foundIds = recordIds
    ? await findRecordEventIds(ctx, recordIds, search)
    : await findCompanyEventIds(ctx, search);
  const eventIds = foundIds.slice(0, limit);

  const isMatch = recordIds
    ? joinConditions([changeCondition, buildRecordCondition(recordIds)])
    : changeCondition;
  const entries = mergeEntries(await sampleEntries(ctx, eventIds, isMatch));
  const entriesByEvent = groupBy(entries, (entry) => entry.eventId);
  const outlines = eventIds.flatMap(
    (eventId) => outlineEvent(entriesByEvent.get(eventId) ?? [], ctx.actor.permissions) ?? [],
  );

  const shownEntries = listUnique(outlines.flatMap(({ headline, preview }) => [headline, preview]));
  const reader = await createLogReader(ctx, query.language, [
    ...shownEntries.flatMap(listCitedRows),
    ...shownEntries.flatMap((entry) => findActorKey(entry) ?? []),
  ]);
  const record = RecordKey.safeParse(query).data;
  return {
    items: outlines.map((outline) => describeEvent(outline, reader, record)),
    nextOffset: foundIds[limit] ?? null,
  };
}

/** With a `recordId`, only the changes to that record and its parts. */
export async function listChanges(
  ctx: Context,
  query: InputOf<"listActivityChanges"> & { recordId?: string },
): Promise<Page<AuditChange>> {
  const { eventId, recordId, language, offset } = query;
  const condition = recordId ? buildRecordCondition(await listRecordIds(ctx, recordId)) : sql`true`;
  const entries = mergeEntries(await listEventEntries(ctx, eventId, condition));

  const page = slicePage(sortByImportance(entries, ctx.actor.permissions), query);
  const reader = await createLogReader(ctx, language, page.items.flatMap(listCitedRows));
  const items = page.items.map((entry, index) => ({
    ...describeChange(entry, reader),
    id: String(offset + index),
  }));
  return { ...page, items };
}
