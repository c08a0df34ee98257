import { getRequired } from "@iom/core/collections";
import {
  RecordKind,
  type AuditEvent,
  type RecordKey,
  type RecordLink,
} from "@iom/core/contract/audit";
import type { Permission } from "@iom/core/permissions";
import { listReferences, SHOWN_TABLES, type RowKey } from "./audited-tables";
import type { Row, View } from "./declaration";
import { describeActor } from "./describe-actor";
import { describeChange, getEntryRow } from "./describe-change";
import { findSalesDocKind, getRowName, type LogReader } from "./log-reader";
import { findVerb, sortByImportance } from "./rank-entries";
import type { Entry, SampledEntry } from "./read-entries";

const PREVIEW_FIELD_COUNT = 3;

export interface EventOutline {
  /** The change that the sentence tells. */
  headline: SampledEntry;
  /** The change whose fields follow the sentence. */
  preview: SampledEntry;
}

/** In a product's history, a sale reads "issued the invoice" and previews the stock movement. */
export function outlineEvent(
  entries: readonly SampledEntry[],
  granted: readonly Permission[],
): EventOutline | null {
  const sorted = sortByImportance(entries, granted);
  const [cause] = sorted;
  const preview = sorted.find((entry) => entry.isMatch);
  if (!cause || !preview) return null;
  const { isSideEffect } = getRequired(SHOWN_TABLES, preview.entity);
  return { headline: isSideEffect ? cause : preview, preview };
}

/** The row itself if it has a page, or else its nearest ancestor that has one. */
function findPage({ entity, entityId }: RowKey, row: Row, view: View): RecordLink | null {
  const kind = RecordKind.options.find((name) => name === entity);
  const salesDocKind = findSalesDocKind(entity, row) ?? null;
  if (kind) return { kind, recordId: entityId, salesDocKind };

  const table = getRequired(SHOWN_TABLES, entity);
  const [parent] = listReferences(table, row, table.parents ?? []);
  return parent ? findPage(parent, view.getRow(parent.entity, parent.entityId), view) : null;
}

function getRecordForms({ kind, salesDocKind }: RecordLink, { t }: View): Record<string, string> {
  const name = kind === "sales_docs" ? (salesDocKind ?? "invoice") : kind;
  return t(`audit.records.${name}`, { returnObjects: true });
}

function buildPredicate(entry: Entry, row: Row, page: RecordLink | null, view: View): string {
  const { t } = view;
  const { noun = "line", creationVerb } = getRequired(SHOWN_TABLES, entry.entity);
  const part = t(`audit.nouns.${typeof noun === "function" ? noun(row) : noun}`);
  const replace = page ? { ...getRecordForms(page, view), part } : { the: part };

  const defaultVerb = entry.action === "create" ? creationVerb : undefined;
  const verb = findVerb(entry, row, view.actor.permissions) ?? defaultVerb;
  if (verb) return t(`audit.verbs.${verb}`, { replace });
  const isPart = page !== null && page.kind !== entry.entity;
  return t(`audit.${isPart ? "partActions" : "recordActions"}.${entry.action}`, { replace });
}

/** `record` is the one whose history lists the event, and whose name needs no repeating. */
export function describeEvent(
  { headline, preview }: EventOutline,
  reader: LogReader,
  record: RecordKey | undefined,
): AuditEvent {
  const view = reader.getView();
  const row = getEntryRow(headline, view);
  const page = findPage(headline, row, view);
  const subject = page ? { entity: page.kind, entityId: page.recordId } : headline;
  const recordName = getRowName(subject.entity, reader.rows.getRow(subject), view);
  const { action, name, fields } = describeChange(preview, reader);
  const knownNames = [recordName, record && view.getName(record.kind, record.recordId)];

  return {
    id: String(headline.eventId),
    at: headline.at.toISOString(),
    actor: describeActor(headline, view),
    predicate: buildPredicate(headline, row, page, view),
    recordName,
    link: reader.rows.exists(subject) ? page : null,
    otherCount: subject.entityId === headline.recordId ? headline.recordCount - 1 : 0,
    preview: {
      action,
      name: preview.entity === subject.entity || knownNames.includes(name) ? null : name,
      fields: fields.slice(0, PREVIEW_FIELD_COUNT),
    },
  };
}
