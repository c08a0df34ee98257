import { getRequired } from "@iom/core/collections";
import {
  RecordKind,
  type AuditChange,
  type AuditField,
  type AuditValue,
} from "@iom/core/contract/audit";
import { hasPermissions, HIDDEN } from "@iom/core/permissions";
import { listShownColumns, SHOWN_TABLES } from "./audited-tables";
import type { Column, Row, View } from "./declaration";
import { getRowName, getRowTitle, type LogReader } from "./log-reader";
import type { Entry } from "./read-entries";

function canReadColumn(column: Column, view: View): boolean {
  return hasPermissions(view.actor.permissions, column.rights ?? []);
}

/** The entry's row, completed with the columns that the entry does not hold. */
export function getEntryRow(entry: Entry, view: View): Row {
  return { ...view.getRow(entry.entity, entry.entityId), ...entry.before, ...entry.after };
}

function createValueReader(
  entry: Entry,
  values: Row,
  view: View,
): (name: string, column: Column) => AuditValue {
  const row = { ...view.getRow(entry.entity, entry.entityId), ...values };
  return (name, column) => {
    // Even when empty: whether a figure is known is hidden too.
    if (!canReadColumn(column, view)) return HIDDEN;
    const value = values[name];
    return value ? column.format(value, row, view) : null;
  };
}

/** A new or deleted row does not list its unset flags, nor the record that it is a part of. */
function isColumnListed(entry: Entry, name: string): boolean {
  if (entry.action === "update") return name in entry.after;
  const isUnsetFlag =
    name.startsWith("is_") && (entry.after[name] ?? entry.before[name]) === "false";
  const isPart = !RecordKind.safeParse(entry.entity).success;
  const isParent = name === getRequired(SHOWN_TABLES, entry.entity).parents?.[0];
  return !isUnsetFlag && !(isPart && isParent);
}

function listFields(entry: Entry, reader: LogReader): AuditField[] {
  const readBefore = createValueReader(entry, entry.before, reader.getView(entry.eventId));
  const readAfter = createValueReader(entry, entry.after, reader.getView(entry.eventId + 1));
  return listShownColumns(getRequired(SHOWN_TABLES, entry.entity))
    .filter(([name]) => isColumnListed(entry, name))
    .map(([name, column]) => ({
      label: reader.getView().t(column.label),
      before: entry.action === "create" ? null : readBefore(name, column),
      after: entry.action === "delete" ? null : readAfter(name, column),
    }))
    .filter(({ before, after }) => before !== null || after !== null);
}

export function describeChange(entry: Entry, reader: LogReader): Omit<AuditChange, "id"> {
  const { entity, action } = entry;
  const view = reader.getView();
  const row = getEntryRow(entry, view);
  const name = getRowName(entity, row, view);
  const repeatsName = ({ before, after }: AuditField): boolean =>
    action !== "update" && (after ?? before) === name;
  return {
    action,
    title: getRowTitle(entity, row, view),
    name,
    fields: listFields(entry, reader).filter((field) => !repeatsName(field)),
  };
}
